import {
  distinct,
  LanguageInput,
  type Category,
  type Dish,
  type TimeSlot,
} from '@tableside/core/api';
import { nativeName } from '../../menu/language-names';
import type { NewLanguage } from '../../menu/languages';
import type { MenuDraft } from '../drafts';
import type { Problems } from '../problems';
import type { StoredMenu } from '../stored-menu';

/** The languages that the restaurant lacks: those that the file lists, and those that its texts are in. */
export function planLanguages(
  listed: MenuDraft['languages'],
  {
    dishes,
    categories,
    slots,
  }: { dishes: Dish[]; categories: Category[]; slots: TimeSlot[] },
  stored: StoredMenu['languages'],
  problems: Problems,
): NewLanguage[] {
  const options = dishes.flatMap(({ optionGroups }) =>
    optionGroups.flatMap((group) => [group, ...group.choices]),
  );
  const used = [
    ...[...dishes, ...categories, ...slots, ...options].map(
      ({ names }) => names,
    ),
    ...dishes.flatMap(({ descriptions, ingredients }) => [
      descriptions,
      ingredients,
    ]),
  ].flatMap((texts) => Object.keys(texts));
  const described = listed.flatMap(
    ({ place, enabled, ...language }) =>
      problems.attempt(place, language.name, () => ({
        ...LanguageInput.parse(language),
        enabled,
      })) ?? [],
  );
  return distinct([...described.map(({ code }) => code), ...used])
    .filter((code) => !stored.some((language) => language.code === code))
    .map(
      (code) =>
        described.find((language) => language.code === code) ?? {
          code,
          name: nativeName(code),
          enabled: true,
        },
    );
}
