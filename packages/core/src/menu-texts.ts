import type { Category, Dish, TimeSlot } from './api';
import { ingredientsText, parseIngredients } from './ingredient-list';
import type { Texts, Translated } from './translation';

/** `app` is the guest app's own wording: its buttons, messages and allergen names. */
export const TEXT_KINDS = [
  'category',
  'timeSlot',
  'dish',
  'description',
  'ingredients',
  'group',
  'choice',
  'app',
] as const;
export type TextKind = (typeof TEXT_KINDS)[number];

/** One translatable text in all its languages. `id` is its record's, or an app text's key. */
export interface MenuText {
  kind: TextKind;
  id: string;
  texts: Texts;
}

/** Each `rewrite…` function shows a record's texts to this, and builds the record from what it returns. */
export type Rewrite = (text: MenuText) => Texts;

export const mapTranslated = <A, B>(
  map: Translated<A>,
  change: (value: A, lang: string) => B,
): Record<string, B> =>
  Object.fromEntries(
    Object.entries(map).map(([lang, value]) => [lang, change(value, lang)]),
  );

/** Blank counts as missing, so it is not kept. */
export function withText(texts: Texts, lang: string, text: string): Texts {
  const next = { ...texts, [lang]: text };
  if (!text.trim()) delete next[lang];
  return next;
}

export function rewriteCategory(
  category: Category,
  rewrite: Rewrite,
): Category {
  const { id, names } = category;
  return {
    ...category,
    names: rewrite({ kind: 'category', id, texts: names }),
  };
}

/** A slot's `name` is its text in the default language, which the rewrite may be changing. */
export function rewriteTimeSlot(
  slot: TimeSlot,
  rewrite: Rewrite,
  defaultLang: string,
  nextDefaultLang = defaultLang,
): TimeSlot {
  const { [nextDefaultLang]: name = slot.name, ...names } = rewrite({
    kind: 'timeSlot',
    id: slot.id,
    texts: { ...slot.names, [defaultLang]: slot.name },
  });
  return { ...slot, name, names };
}

export function rewriteDish(dish: Dish, rewrite: Rewrite): Dish {
  const { id } = dish;
  const names = rewrite({ kind: 'dish', id, texts: dish.names });
  const descriptions = rewrite({
    kind: 'description',
    id,
    texts: dish.descriptions,
  });
  const lists = mapTranslated(dish.ingredients, ingredientsText);
  const rewritten = rewrite({ kind: 'ingredients', id, texts: lists });
  return {
    ...dish,
    names,
    descriptions,
    ingredients: mapTranslated(
      rewritten,
      (text, lang) =>
        (text === lists[lang] && dish.ingredients[lang]) ||
        parseIngredients(text),
    ),
    optionGroups: dish.optionGroups.map((group) => ({
      ...group,
      names: rewrite({ kind: 'group', id: group.id, texts: group.names }),
      choices: group.choices.map((choice) => ({
        ...choice,
        names: rewrite({ kind: 'choice', id: choice.id, texts: choice.names }),
      })),
    })),
  };
}

/** The texts that a rewrite is shown, as in `textsIn((see) => rewriteDish(dish, see))`. */
export function textsIn(walk: (rewrite: Rewrite) => unknown): MenuText[] {
  const found: MenuText[] = [];
  walk((text) => {
    found.push(text);
    return text.texts;
  });
  return found;
}
