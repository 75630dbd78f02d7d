import { ALLERGENS, type Allergen } from '@tableside/core/diet';
import { useController } from 'react-hook-form';
import { Chips, toggled } from '../../../../components/Chip';
import { Field } from '../../../../components/Field';
import { useTexts } from '../../../../locales/texts';
import { useDishForm } from './dish-form-context';

const NONE = 'none';

interface Props {
  name: 'allergens' | `optionGroups.${number}.choices.${number}.allergens`;
  label: string;
}

/** With no chip on, the allergens are not declared, which differs from none. */
export function AllergenField({ name, label }: Props) {
  const { t } = useTexts();
  const { control } = useDishForm();
  const { value, onChange } = useController({ control, name }).field;
  const isNone = value?.length === 0;

  function press(chip: Allergen | typeof NONE) {
    if (chip === NONE) return onChange(isNone ? null : []);
    const chosen = toggled(value ?? [], chip);
    onChange(
      chosen.length > 0
        ? ALLERGENS.filter((one) => chosen.includes(one))
        : null,
    );
  }

  return (
    <Field
      label={label}
      hint={
        value
          ? undefined
          : 'Not declared, so it never passes a guest’s allergy filter.'
      }
    >
      <Chips<Allergen | typeof NONE>
        label={label}
        options={[
          { value: NONE, label: 'None of the 14' },
          ...ALLERGENS.map((one) => ({
            value: one,
            label: t(`allergen.${one}`),
          })),
        ]}
        selected={isNone ? NONE : (value ?? [])}
        onPress={press}
      />
    </Field>
  );
}
