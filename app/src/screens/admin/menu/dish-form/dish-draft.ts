import { nanoid } from '@reduxjs/toolkit';
import type {
  Dish,
  DishChoice,
  DishInput,
  OptionGroup,
} from '@tableside/core/api';
import type { Allergen } from '@tableside/core/diet';
import {
  ingredientsText,
  parseIngredients,
} from '@tableside/core/ingredient-list';
import { mapTranslated } from '@tableside/core/menu-texts';
import type { Texts } from '@tableside/core/translation';

/** The `categoryId` of a dish whose category is created with it. */
export const NEW_CATEGORY = 'new';

/** A number field holds null while it is empty. */
type Typed<T, Key extends keyof T> = Omit<T, Key> & Record<Key, number | null>;

export type ChoiceDraft = Typed<DishChoice, 'priceDeltaMinor'>;
export type GroupDraft = Omit<
  Typed<OptionGroup, 'min'>,
  'dishId' | 'choices'
> & {
  choices: ChoiceDraft[];
};

/** A dish as its form holds it. Every text has an entry for every language. */
export interface DishDraft extends Omit<
  Typed<Dish, 'priceMinor'>,
  | 'id'
  | 'sort'
  | 'rev'
  | 'ratingAvg'
  | 'ratingCount'
  | 'ingredients'
  | 'optionGroups'
> {
  newCategory: string;
  ingredients: Record<string, string>;
  optionGroups: GroupDraft[];
}

type Langs = readonly string[];

const inEvery = (langs: Langs, texts: Texts = {}) => ({
  ...Object.fromEntries(langs.map((lang) => [lang, ''])),
  ...texts,
});

/** On a dish whose allergens are declared, a new choice starts out as adding none. */
export const blankChoice = (
  langs: Langs,
  dishAllergens: Allergen[] | null,
): ChoiceDraft => ({
  id: nanoid(),
  names: inEvery(langs),
  priceDeltaMinor: null,
  available: true,
  isDefault: false,
  allergens: dishAllergens && [],
});

export const blankGroup = (langs: Langs, choice: ChoiceDraft): GroupDraft => ({
  id: nanoid(),
  names: inEvery(langs),
  min: 1,
  max: 1,
  choices: [choice],
});

function groupDraft(
  { id, names, min, max, choices }: OptionGroup,
  langs: Langs,
): GroupDraft {
  return {
    id,
    names: inEvery(langs, names),
    min,
    max,
    choices: choices.map((choice) => ({
      ...choice,
      names: inEvery(langs, choice.names),
      priceDeltaMinor: choice.priceDeltaMinor || null,
    })),
  };
}

export function copiedGroup(group: OptionGroup, langs: Langs): GroupDraft {
  const { choices, ...draft } = groupDraft(group, langs);
  return {
    ...draft,
    id: nanoid(),
    choices: choices.map((choice) => ({ ...choice, id: nanoid() })),
  };
}

export function toDraft(dish: Partial<Dish>, langs: Langs): DishDraft {
  return {
    categoryId: dish.categoryId ?? NEW_CATEGORY,
    newCategory: '',
    names: inEvery(langs, dish.names),
    descriptions: inEvery(langs, dish.descriptions),
    ingredients: inEvery(
      langs,
      mapTranslated(dish.ingredients ?? {}, ingredientsText),
    ),
    priceMinor: dish.priceMinor ?? null,
    photoUrl: dish.photoUrl ?? null,
    avgCookMin: dish.avgCookMin ?? null,
    servings: dish.servings ?? null,
    weightG: dish.weightG ?? null,
    dietTags: dish.dietTags ?? [],
    allergens: dish.allergens ?? null,
    timeSlotIds: dish.timeSlotIds ?? [],
    available: dish.available ?? true,
    stockLinks: dish.stockLinks ?? [],
    optionGroups: (dish.optionGroups ?? []).map((group) =>
      groupDraft(group, langs),
    ),
  };
}

export function toInput({ newCategory: _, ...draft }: DishDraft) {
  return {
    ...draft,
    priceMinor: draft.priceMinor ?? NaN,
    ingredients: mapTranslated(draft.ingredients, parseIngredients),
    optionGroups: draft.optionGroups.map((group) => ({
      ...group,
      min: group.min ?? 0,
      choices: group.choices.map((choice) => ({
        ...choice,
        priceDeltaMinor: choice.priceDeltaMinor ?? 0,
      })),
    })),
  } satisfies DishInput;
}
