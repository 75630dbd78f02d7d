import { LRUCache } from 'lru-cache';
import type { Dish, DishChoice, Menu, MenuDish } from '@tableside/core/api';
import { SHIPPED_LANGS } from '@tableside/core/guest-texts/catalogue';
import { LIMITS } from '@tableside/core/limits';
import { DAY_MS } from '@tableside/core/local-time';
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
import { compress, type Compressed } from '../http/compressed';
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
  const {
    id,
    priceMinor,
    photoUrl,
    avgCookMin,
    servings,
    weightG,
    dietTags,
    allergens,
    ratingAvg,
    ratingCount,
  } = dish;
  const translateChoice = ({
    id,
    names,
    priceDeltaMinor,
    isDefault,
    allergens,
  }: DishChoice) => ({
    id,
    name: pickText(names, chain),
    priceDeltaMinor,
    isDefault,
    allergens,
  });
  return {
    id,
    name: pickText(dish.names, chain),
    description: pickText(dish.descriptions, chain),
    ingredients: pickList(dish.ingredients, chain),
    priceMinor,
    photoUrl,
    avgCookMin,
    servings,
    weightG,
    dietTags,
    allergens,
    ratingAvg,
    ratingCount,
    spokenFor: servingsLeft(dish.stockLinks, catalog.stock) < 1,
    recentOrders: catalog.recentOrders.get(id) ?? 0,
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
  const categories = new Map(
    catalog.categories.map(({ id, names }) => [
      id,
      { id, name: pickText(names, chain), dishes: [] as MenuDish[] },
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
  return {
    lang,
    currency: restaurant.currency,
    validUntil: toIso(
      nextSlotChange(timeSlots, at, restaurant.timeZone) ?? inAWeek,
    ),
    restaurant,
    languages: languages
      .filter(({ enabled }) => enabled)
      .map(({ code, name }) => ({ code, name })),
    uiTexts: ownWording(catalog, lang),
    openSlots: timeSlots
      .filter(({ id }) => moment.openSlotIds.has(id))
      .map(({ name, names, end }) => ({
        name: pickText(names, chain) || name,
        end,
      })),
    categories: [...categories.values()].filter(
      ({ dishes }) => dishes.length > 0,
    ),
  };
}

interface BuiltMenu {
  menu: Menu;
  json: Promise<Compressed>;
  from: number;
  until: number;
}
const builtMenus = new WeakMap<Catalog, LRUCache<string, BuiltMenu>>();

/** Every language of an ordinary menu fits, and four of the largest. */
const MOST_BUILT_DISHES = 20_000;

/** The menu as of now, built and compressed once per catalog, language and stretch between slot changes. */
export function currentMenu(
  catalog: Catalog,
  lang: string,
  now: number,
): BuiltMenu {
  const byLang =
    builtMenus.get(catalog) ??
    new LRUCache<string, BuiltMenu>({
      max: Math.min(
        LIMITS.languages,
        Math.ceil(MOST_BUILT_DISHES / (catalog.dishes.size + 1)),
      ),
    });
  const cached = byLang.get(lang);
  if (cached && cached.from <= now && now < cached.until) return cached;
  const menu = buildMenu(catalog, lang, now);
  const built = {
    menu,
    json: compress(JSON.stringify(menu)),
    from: now,
    until: Date.parse(menu.validUntil),
  };
  builtMenus.set(catalog, byLang.set(lang, built));
  return built;
}
