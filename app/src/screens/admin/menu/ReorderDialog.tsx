import { colors, radius, space } from '@tableside/design';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Option } from '../../../components/Chip';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { FormDialog } from '../../../components/form/FormDialog';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { Select } from '../../../components/Select';
import { Text } from '../../../components/Text';

/** A longer list shows only the picked entry's neighbours, so that it never moves out of sight. */
const SHOWN = 7;

interface Props {
  title: string;
  /** In their present order. */
  entries: Option<string>[];
  onSave: (ids: string[]) => unknown;
  onClose: () => void;
}

/** Pick an entry, then move it with buttons that stay where they are: this suits thumbs and keyboards alike. */
export function ReorderDialog({ title, entries, onSave, onClose }: Props) {
  const labels = new Map(entries.map(({ value, label }) => [value, label]));
  const form = useForm({ defaultValues: { ids: [...labels.keys()] } });
  const ids = useWatch({ control: form.control, name: 'ids' }).filter((id) =>
    labels.has(id),
  );
  const [picked, setPicked] = useState(ids[0] ?? '');
  const place = ids.indexOf(picked);
  const last = ids.length - 1;
  const firstShown = Math.max(
    0,
    Math.min(place - Math.floor(SHOWN / 2), ids.length - SHOWN),
  );

  function moveTo(to: number) {
    const moved = ids.filter((id) => id !== picked);
    moved.splice(Math.max(0, to), 0, picked);
    form.setValue('ids', moved, { shouldDirty: true });
  }

  return (
    <FormDialog
      title={title}
      form={form}
      saveLabel="Save order"
      onSave={() => onSave(ids)}
      onClose={onClose}
    >
      {ids.length > SHOWN && (
        <Select
          label="Move"
          options={entries}
          value={picked}
          onChange={setPicked}
        />
      )}
      <View style={styles.controls}>
        <Text
          variant="secondary"
          color={colors.ink}
          aria-live="polite"
          style={styles.place}
        >
          Place {place + 1} of {ids.length}
        </Text>
        <IconButton
          icon={ArrowUpToLine}
          label="Move to the top"
          onPress={() => moveTo(0)}
        />
        <IconButton
          icon={ArrowUp}
          label="Move up"
          onPress={() => moveTo(place - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label="Move down"
          onPress={() => moveTo(place + 1)}
        />
        <IconButton
          icon={ArrowDownToLine}
          label="Move to the bottom"
          onPress={() => moveTo(last)}
        />
      </View>
      <View role="radiogroup" aria-label="What to move">
        {ids.slice(firstShown, firstShown + SHOWN).map((id, offset) => (
          <ChoiceRow
            key={id}
            kind="radio"
            label={labels.get(id) ?? ''}
            checked={id === picked}
            onPress={() => setPicked(id)}
            trailing={
              <Text variant="secondary">{firstShown + offset + 1}</Text>
            }
          />
        ))}
      </View>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...layout.wrap,
    gap: 0,
    paddingStart: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.brandTint,
  },
  place: { flexGrow: 1, flexShrink: 1, flexBasis: 60 },
});
