import { z } from 'zod';
import { EXCLUSION_REASONS } from '../order-line';
import { ROLES } from '../roles';
import { Dish, DishChoice } from './dishes';
import { endpoints } from './endpoint';
import { Instant, Texts } from './fields';
import { Restaurant } from './restaurant';

export const MenuChoice = DishChoice.pick({
  id: true,
  priceDeltaMinor: true,
  isDefault: true,
  allergens: true,
}).extend({
  name: z.string(),
});
export type MenuChoice = z.infer<typeof MenuChoice>;

export const MenuGroup = z.object({
  id: z.string(),
  name: z.string(),
  min: z.number(),
  max: z.number(),
  choices: z.array(MenuChoice),
  soldOutChoices: z.array(MenuChoice),
});
export type MenuGroup = z.infer<typeof MenuGroup>;

export const MenuDish = Dish.pick({
  id: true,
  priceMinor: true,
  photoUrl: true,
  avgCookMin: true,
  servings: true,
  weightG: true,
  dietTags: true,
  allergens: true,
  ratingAvg: true,
  ratingCount: true,
}).extend({
  name: z.string(),
  description: z.string(),
  ingredients: z.array(z.string()),
  optionGroups: z.array(MenuGroup),
  /** Its remaining stock is all ordered: the dish is listed but cannot be added. */
  spokenFor: z.boolean(),
  /** Servings among the restaurant's latest orders. */
  recentOrders: z.number(),
});
export type MenuDish = z.infer<typeof MenuDish>;

export const MenuCategory = z.object({
  id: z.string(),
  name: z.string(),
  dishes: z.array(MenuDish),
});
export type MenuCategory = z.infer<typeof MenuCategory>;

export const Menu = z.object({
  lang: z.string(),
  currency: z.string(),
  /** When a time slot next changes this menu. */
  validUntil: Instant,
  restaurant: Restaurant,
  languages: z.array(z.object({ code: z.string(), name: z.string() })),
  /** The restaurant's own wording of the guest app's texts, by key. */
  uiTexts: Texts,
  /** The one that ends soonest comes first. */
  openSlots: z.array(z.object({ name: z.string(), end: z.string() })),
  categories: z.array(MenuCategory),
});
export type Menu = z.infer<typeof Menu>;

export const menuEndpoints = endpoints({
  'GET /menu': {
    summary:
      'The dishes that can be served now. Admin and manager may preview another instant',
    allow: ['guest', ...ROLES],
    query: z.object({
      /** One code, or several in order of preference, separated by commas. */
      lang: z.string().max(200).optional(),
      at: z.iso
        .datetime({ offset: true })
        .or(z.iso.datetime({ offset: true, precision: -1 }))
        .optional(),
    }),
    reply: Menu,
  },
  'GET /menu/dishes/:id/absence': {
    summary: 'Why the menu does not list a dish now',
    allow: ['guest', ...ROLES],
    reply: z.object({ reason: z.enum(EXCLUSION_REASONS).nullable() }),
  },
});
