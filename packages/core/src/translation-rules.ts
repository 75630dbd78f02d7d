import type { z } from 'zod';
import { IngredientsInput, SlotName, text } from './api';
import { en } from './guest-texts/en';
import { parseIngredients } from './ingredient-list';
import { LIMITS } from './limits';
import type { MenuText, TextKind } from './menu-texts';
import type { Texts } from './translation';

const APP_TEXT_LENGTH = 300;
const ENGLISH: Texts = en;
const Name = text(LIMITS.nameLength);

const SCHEMAS: Record<TextKind, z.ZodType> = {
  category: Name,
  timeSlot: SlotName,
  dish: Name,
  description: text(LIMITS.descriptionLength),
  ingredients: IngredientsInput,
  group: Name,
  choice: Name,
  app: text(APP_TEXT_LENGTH),
};

/** i18n-js fills in both forms. */
const placeholdersOf = (wording: string): string[] =>
  wording.match(/(?:%\{|\{\{).*?\}\}?/g) ?? [];

function placeholderProblem(key: string, typed: string): string | undefined {
  const wanted = placeholdersOf(ENGLISH[key] ?? '');
  const given = placeholdersOf(typed);
  const lost = wanted.find((name) => !given.includes(name));
  if (lost) return `Keep ${lost} as it is: the app puts a value there.`;
  const stray = given.find((name) => !wanted.includes(name));
  return stray && `The app has no value to put in ${stray}.`;
}

/** Why a typed translation cannot be saved, if it cannot. A blank one removes the translation. */
export function translationProblem(
  { kind, id }: Pick<MenuText, 'kind' | 'id'>,
  typed: string,
): string | undefined {
  if (!typed.trim()) return undefined;
  const value = kind === 'ingredients' ? parseIngredients(typed) : typed;
  return (
    SCHEMAS[kind].safeParse(value).error?.issues[0]?.message ??
    (kind === 'app' ? placeholderProblem(id, typed) : undefined)
  );
}
