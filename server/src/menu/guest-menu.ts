import type {
  Dish,
  DishChoice,
  Menu,
  MenuCategory,
  MenuDish,
  TimeSlot,
} from '@tableside/core/api';
import { SHIPPED_LANGS } from '@tableside/core/guest-texts/catalogue';
import { DAY_MS } from '@tableside/core/durations';
import { nextSlotChange } from '@tableside/core/slot-schedule';
import {
  fallbackChain,
  matchLang,
  pickList,
  pickText,
  type Texts,
} from '@tableside/core/translation';
import { servingsLeft, whyHidden } from '@tableside/core/visibility';
import { toIso } from '../db/columns';
import { momentAt, type Catalog } from './catalog';

/** The enabled language that best suits a list of wishes such as "pt-BR,en". */
export function servedLang(
  { languages, restaurant }: Catalog,
  wishes = '',
): string {
  const offered = languages
    .filter(({ enabled }) => enabled)
    .map(({ code }) => code);
  if (offered.includes(wishes)) return wishes;
  return matchLang(wishes.split(','), offered) ?? restaurant.defaultLang;
}

/** The default language's wording is a fallback only where the app ships none in the guest's. */
function ownWording({ languages, restaurant }: Catalog, lang: string): Texts {
  const last = matchLang([lang], SHIPPED_LANGS) ? lang : restaurant.defaultLang;
  return fallbackChain(lang, last).reduce<Texts>(
    (nearer, code) => ({
      ...languages.find((language) => language.code === code)?.uiTexts,
      ...nearer,
    }),
    {},
  );
}

function translateDish(
  dish: Dish,
  catalog: Catalog,
  chain: string[],
): MenuDish {
  const translateChoice = (choice: DishChoice) => ({
    id: choice.id,
    name: pickText(choice.names, chain),
    priceDeltaMinor: choice.priceDeltaMinor,
    isDefault: choice.isDefault,
    allergens: choice.allergens,
  });
  return {
    id: dish.id,
    name: pickText(dish.names, chain),
    description: pickText(dish.descriptions, chain),
    ingredients: pickList(dish.ingredients, chain),
    priceMinor: dish.priceMinor,
    photoUrl: dish.photoUrl,
    avgCookMin: dish.avgCookMin,
    servings: dish.servings,
    weightG: dish.weightG,
    dietTags: dish.dietTags,
    allergens: dish.allergens,
    ratingAvg: dish.ratingAvg,
    ratingCount: dish.ratingCount,
    spokenFor: servingsLeft(dish.stockLinks, catalog.stock) < 1,
    recentOrders: catalog.recentOrders.get(dish.id) ?? 0,
    optionGroups: dish.optionGroups.map(({ id, names, min, max, choices }) => ({
      id,
      name: pickText(names, chain),
      min,
      max,
      choices: choices
        .filter((choice) => choice.available)
        .map(translateChoice),
      soldOutChoices: choices
        .filter((choice) => !choice.available)
        .map(translateChoice),
    })),
  };
}

export function buildMenu(catalog: Catalog, lang: string, at: number): Menu {
  const { restaurant, timeSlots, languages } = catalog;
  const chain = fallbackChain(lang, restaurant.defaultLang);
  const moment = momentAt(catalog, at);
  const categories = new Map<string, MenuCategory>(
    catalog.categories.map(({ id, names }) => [
      id,
      { id, name: pickText(names, chain), dishes: [] },
    ]),
  );
  for (const dish of catalog.dishes.values()) {
    if (!whyHidden(dish, moment))
      categories
        .get(dish.categoryId)
        ?.dishes.push(translateDish(dish, catalog, chain));
  }
  // A whole day, so that every process gives an unchanging menu the same ETag.
  const inAWeek = at - (at % DAY_MS) + 7 * DAY_MS;
  const changeOf = (slots: TimeSlot[]) =>
    nextSlotChange(slots, at, restaurant.timeZone) ?? inAWeek;
  return {
    lang,
    currency: restaurant.currency,
    validUntil: toIso(changeOf(timeSlots)),
    restaurant,
    languages: languages
      .filter(({ enabled }) => enabled)
      .map(({ code, name }) => ({ code, name })),
    uiTexts: ownWording(catalog, lang),
    openSlots: timeSlots
      .filter(({ id }) => moment.openSlotIds.has(id))
      .map((slot) => ({ ...slot, endsAt: changeOf([slot]) }))
      .sort((a, b) => a.endsAt - b.endsAt)
      .map(({ name, names, end }) => ({
        name: pickText(names, chain) || name,
        end,
      })),
    categories: [...categories.values()].filter(
      ({ dishes }) => dishes.length > 0,
    ),
  };
}
