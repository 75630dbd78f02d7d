import { DIET_TAGS } from '@tableside/core/diet';
import { useTexts } from '../../../../locales/texts';
import { ChipsField } from '../ChipsField';
import { Section } from '../Section';
import { AllergenField } from './AllergenField';
import { useDishForm } from './dish-form-context';

export function DietSection() {
  const { t } = useTexts();
  const { control } = useDishForm();
  return (
    <Section title="Diet and allergens">
      <ChipsField
        control={control}
        name="dietTags"
        label="Diet"
        options={DIET_TAGS.map((tag) => ({
          value: tag,
          label: t(`diet.${tag}`),
        }))}
      />
      <AllergenField name="allergens" label="Allergens" />
    </Section>
  );
}
