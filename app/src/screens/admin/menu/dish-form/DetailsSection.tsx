import type { Dish } from '@tableside/core/api';
import {
  ingredientsText,
  parseIngredients,
} from '@tableside/core/ingredient-list';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { NumberField } from '../../../../components/form/fields';
import { counted } from '../../../counted';
import { formLayout } from '../form-layout';
import { Section } from '../Section';
import { CopyFromDish } from './CopyFromDish';
import { useDishForm } from './dish-form-context';
import { TranslatedField } from './TranslatedField';

const FACTS = [
  ['avgCookMin', 'Cook time (min)'],
  ['servings', 'Servings'],
  ['weightG', 'Weight (g)'],
] as const;

const MOST_LINES = 10;

export function DetailsSection() {
  const { control, getValues, setValue, langs, lang } = useDishForm();
  const typed = useWatch({ control, name: `ingredients.${lang}` });
  const count = parseIngredients(typed).length;

  /** Adds to what is typed, so that a wrong pick loses nothing. */
  function copyIngredients({ ingredients }: Dish) {
    for (const code of langs) {
      const own = parseIngredients(getValues(`ingredients.${code}`));
      const all = new Set([...own, ...(ingredients[code] ?? [])]);
      setValue(`ingredients.${code}`, ingredientsText([...all]));
    }
  }

  return (
    <Section title="Details">
      <View style={formLayout.line}>
        {FACTS.map(([name, label]) => (
          <NumberField
            key={name}
            {...{ control, name, label }}
            style={formLayout.narrowField}
          />
        ))}
      </View>
      <TranslatedField
        name="ingredients"
        label="Ingredients"
        multiline
        numberOfLines={Math.min(typed.split('\n').length + 1, MOST_LINES)}
        hint={
          count > 0
            ? counted(count, 'ingredient')
            : 'Type or paste them, one to a line or with commas.'
        }
      />
      <CopyFromDish
        what="ingredients"
        has={(dish) => Object.keys(dish.ingredients).length > 0}
        onPick={copyIngredients}
      />
    </Section>
  );
}
