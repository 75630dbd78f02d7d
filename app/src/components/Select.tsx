import { foldText, searchFor } from '@tableside/core/search-text';
import { colors, sizes, widths } from '@tableside/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import type { Option } from './Chip';
import { ChoiceRow } from './ChoiceRow';
import { Dialog } from './Dialog';
import { Field, fieldStyles, type FieldProps } from './Field';
import { layout } from './layout';
import { SearchField } from './SearchField';
import { Text } from './Text';
import { useSurface } from './Theme';
import { Touchable } from './Touchable';

const SEARCHABLE_FROM = 12;
const MOST_SHOWN = 60;

export interface SelectProps<T> extends FieldProps {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  placeholder?: string;
}

/** One of a list, picked in a dialog that gains a search when the list is long. For staff screens. */
export function Select<T>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: SelectProps<T>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${chosen ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={[
          layout.spread,
          fieldStyles.box,
          { backgroundColor: useSurface().field },
          !!field.error && fieldStyles.invalid,
        ]}
      >
        <Text
          color={chosen ? colors.ink : colors.placeholder}
          style={layout.shrink}
        >
          {chosen ?? placeholder}
        </Text>
        <ChevronDown size={sizes.smallIcon} color={colors.ink} />
      </Touchable>
      {open && (
        <PickDialog
          title={field.label}
          {...{ options, value, onChange }}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

interface PickProps<T> extends Pick<
  SelectProps<T>,
  'options' | 'value' | 'onChange'
> {
  title: string;
  onClose: () => void;
}

export function PickDialog<T>({
  title,
  options,
  value,
  onChange,
  onClose,
}: PickProps<T>) {
  const [search, setSearch] = useState('');
  const matches = searchFor(search);
  const found = options.filter((option) => matches(foldText(option.label)));
  return (
    <Dialog title={title} onClose={onClose} maxWidth={widths.form}>
      {options.length >= SEARCHABLE_FROM && (
        <SearchField label="Search" value={search} onChange={setSearch} />
      )}
      <View role="radiogroup" aria-label={title}>
        {found.slice(0, MOST_SHOWN).map((option) => (
          <ChoiceRow
            key={String(option.value)}
            kind="radio"
            label={option.label}
            checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
      {found.length === 0 && (
        <Text variant="secondary">Nothing to choose from.</Text>
      )}
      {found.length > MOST_SHOWN && (
        <Text variant="secondary">
          Search to find the other {found.length - MOST_SHOWN}.
        </Text>
      )}
    </Dialog>
  );
}
