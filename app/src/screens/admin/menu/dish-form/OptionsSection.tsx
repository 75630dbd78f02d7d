import { LIMITS } from '@tableside/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { layout } from '../../../../components/layout';
import { Text } from '../../../../components/Text';
import { Section } from '../Section';
import { CopyFromDish } from './CopyFromDish';
import { blankChoice, blankGroup, copiedGroup } from './dish-draft';
import { useDishForm } from './dish-form-context';
import { OptionGroupFields } from './OptionGroupFields';

export function OptionsSection() {
  const { control, getValues, langs, lang } = useDishForm();
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: 'optionGroups',
  });
  const room = LIMITS.optionGroups - fields.length;

  const addGroup = () =>
    append(blankGroup(langs, blankChoice(langs, getValues('allergens'))), {
      focusName: `optionGroups.${fields.length}.names.${lang}`,
    });

  return (
    <Section title="Options">
      {fields.length === 0 && (
        <Text variant="secondary">
          Let guests choose a size, a side or toppings, each with its own price.
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <OptionGroupFields
          key={id}
          count={fields.length}
          {...{ index, move, remove }}
        />
      ))}
      {room > 0 && (
        <View style={layout.wrap}>
          <Button
            look="outlined"
            icon={Plus}
            label="Add option group"
            onPress={addGroup}
          />
          <CopyFromDish
            what="options"
            has={({ optionGroups }) =>
              optionGroups.length > 0 && optionGroups.length <= room
            }
            onPick={({ optionGroups }) =>
              append(
                optionGroups.map((group) => copiedGroup(group, langs)),
                { shouldFocus: false },
              )
            }
          />
        </View>
      )}
    </Section>
  );
}
