import { colors, radius, space } from '@tableside/design';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MoneyField, SwitchField } from '../../../../components/form/fields';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useTexts } from '../../../../locales/texts';
import { formLayout } from '../form-layout';
import { AllergenField } from './AllergenField';
import { useDishForm } from './dish-form-context';
import { EntryButtons, type Entry } from './EntryButtons';
import { TranslatedField } from './TranslatedField';

export function ChoiceFields({ group, ...entry }: Entry & { group: number }) {
  const { t } = useTexts();
  const { control } = useDishForm();
  const path = `optionGroups.${group}.choices.${entry.index}` as const;
  const [isDefault, available, allergens, dishAllergens] = useWatch({
    control,
    name: [
      `${path}.isDefault`,
      `${path}.available`,
      `${path}.allergens`,
      'allergens',
    ],
  });
  const [open, setOpen] = useState(false);
  const name = `choice ${entry.index + 1}`;
  const summary = [
    isDefault && 'Preselected',
    !available && 'Sold out',
    allergens?.map((one) => t(`allergen.${one}`)).join(', '),
    !allergens && dishAllergens && 'Allergens not declared',
  ].filter(Boolean);

  return (
    <View style={styles.choice}>
      <View style={[formLayout.line, styles.fields]}>
        <TranslatedField
          name={`${path}.names`}
          label={`Choice ${entry.index + 1}`}
          hideLabel
          style={styles.name}
        />
        <MoneyField
          control={control}
          name={`${path}.priceDeltaMinor`}
          label={`Extra price of ${name}`}
          hideLabel
          placeholder="+0"
          signed
          style={styles.price}
        />
        <IconButton
          icon={open ? ChevronUp : Sliders}
          label={`More about ${name}`}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open ? (
        <View style={styles.more}>
          <SwitchField
            control={control}
            name={`${path}.isDefault`}
            label="Preselected"
          />
          <SwitchField
            control={control}
            name={`${path}.available`}
            label="Available"
          />
          <AllergenField
            name={`${path}.allergens`}
            label="Allergens that it adds"
          />
          <EntryButtons name={name} {...entry} />
        </View>
      ) : (
        summary.length > 0 && (
          <Text variant="secondary">{summary.join(' · ')}</Text>
        )
      )}
    </View>
  );
}

export const CHOICE_PRICE_WIDTH = 80;

const styles = StyleSheet.create({
  choice: { gap: space.xs },
  fields: { flexWrap: 'nowrap' },
  name: { flex: 1 },
  price: { width: CHOICE_PRICE_WIDTH },
  more: {
    padding: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
