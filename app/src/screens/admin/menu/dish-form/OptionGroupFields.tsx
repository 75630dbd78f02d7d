import { LIMITS } from '@tableside/core/limits';
import { colors, sizes, space } from '@tableside/design';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { NumberField } from '../../../../components/form/fields';
import { layout } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { formLayout } from '../form-layout';
import { CHOICE_PRICE_WIDTH, ChoiceFields } from './ChoiceFields';
import { blankChoice } from './dish-draft';
import { useDishForm } from './dish-form-context';
import { EntryButtons, type Entry } from './EntryButtons';
import { TranslatedField } from './TranslatedField';

function ruleText(min: number | null, max: number): string {
  if (!max || (min ?? 0) > max) return '';
  if (!min) return `Optional: guests pick up to ${max}`;
  return `Required: guests pick ${min === max ? min : `${min} to ${max}`}`;
}

export function OptionGroupFields(entry: Entry) {
  const { control, getValues, langs, lang } = useDishForm();
  const path = `optionGroups.${entry.index}` as const;
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: `${path}.choices`,
  });
  const [min, max] = useWatch({
    control,
    name: [`${path}.min`, `${path}.max`],
  });
  const title = `Group ${entry.index + 1}`;

  const addChoice = () =>
    append(blankChoice(langs, getValues('allergens')), {
      focusName: `${path}.choices.${fields.length}.names.${lang}`,
    });

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View style={layout.wrap}>
        <View style={layout.fill}>
          <Text weight="semibold" heading={3}>
            {title}
          </Text>
          <Text variant="secondary">{ruleText(min, max)}</Text>
        </View>
        <EntryButtons name={title.toLowerCase()} {...entry} />
      </View>
      <View style={formLayout.line}>
        <TranslatedField
          name={`${path}.names`}
          label="Group name"
          placeholder="Such as Size or Toppings"
          style={styles.name}
        />
        <NumberField
          control={control}
          name={`${path}.min`}
          label="At least"
          style={formLayout.narrowField}
        />
        <NumberField
          control={control}
          name={`${path}.max`}
          label="At most"
          style={formLayout.narrowField}
        />
      </View>
      <View aria-hidden style={layout.row}>
        <Text
          variant="secondary"
          weight="semibold"
          color={colors.ink}
          style={layout.fill}
        >
          Choices
        </Text>
        <Text
          variant="secondary"
          weight="semibold"
          color={colors.ink}
          style={styles.priceHeading}
        >
          Extra price
        </Text>
      </View>
      {fields.map(({ id }, index) => (
        <ChoiceFields
          key={id}
          group={entry.index}
          count={fields.length}
          {...{ index, move, remove }}
        />
      ))}
      {fields.length < LIMITS.choices && (
        <Button
          look="plain"
          icon={Plus}
          label="Add choice"
          onPress={addChoice}
          style={formLayout.hug}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  name: { flexGrow: 8, flexShrink: 1, flexBasis: 240 },
  priceHeading: { width: CHOICE_PRICE_WIDTH + space.sm + sizes.touch },
});
