import { z } from 'zod';
import { DIET_TAGS } from '../diet';
import { LIMITS } from '../limits';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import {
  Allergens,
  distinct,
  Id,
  NamesInput,
  perLanguage,
  PriceMinor,
  Quantity,
  SortKey,
  text,
  Texts,
} from './fields';

/** Null is "not declared", which differs from none. */
const DeclaredAllergens = Allergens.nullable();

export const DishChoice = z.object({
  id: z.string(),
  names: Texts,
  priceDeltaMinor: z.number(),
  available: z.boolean(),
  isDefault: z.boolean(),
  allergens: DeclaredAllergens,
});
export type DishChoice = z.infer<typeof DishChoice>;

export const OptionGroup = z.object({
  id: z.string(),
  dishId: z.string(),
  names: Texts,
  min: z.number(),
  max: z.number(),
  choices: z.array(DishChoice),
});
export type OptionGroup = z.infer<typeof OptionGroup>;

export const Dish = z.object({
  id: z.string(),
  categoryId: z.string(),
  sort: z.number(),
  names: Texts,
  descriptions: Texts,
  ingredients: z.record(z.string(), z.array(z.string())),
  priceMinor: z.number(),
  photoUrl: z.string().nullable(),
  avgCookMin: z.number().nullable(),
  servings: z.number().nullable(),
  weightG: z.number().nullable(),
  dietTags: z.array(z.enum(DIET_TAGS)),
  allergens: DeclaredAllergens,
  timeSlotIds: z.array(z.string()),
  available: z.boolean(),
  stockLinks: z.array(
    z.object({ stockItemId: z.string(), qtyPerServing: z.number() }),
  ),
  optionGroups: z.array(OptionGroup),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  /** Rises with every edit. */
  rev: z.number(),
});
export type Dish = z.infer<typeof Dish>;

const AllergensInput = Allergens.overwrite(distinct).nullish();

const ChoiceInput = z.object({
  id: Id.optional(),
  names: NamesInput,
  priceDeltaMinor: z
    .int()
    .min(-LIMITS.priceMinor)
    .max(LIMITS.priceMinor)
    .optional(),
  available: z.boolean().optional(),
  isDefault: z.boolean().optional(),
  allergens: AllergensInput,
});

const OptionGroupInput = z
  .object({
    id: Id.optional(),
    names: NamesInput,
    min: z.int().min(0, 'The minimum cannot be negative.'),
    max: z.int().min(0, 'The maximum cannot be negative.'),
    choices: z.array(ChoiceInput).max(LIMITS.choices),
  })
  .refine((group) => group.min <= group.max, {
    path: ['min'],
    message: 'The minimum cannot be above the maximum.',
  })
  .refine((group) => group.max <= group.choices.length, {
    path: ['max'],
    message: 'The maximum cannot be above the number of choices.',
  })
  .refine(
    (group) =>
      group.choices.filter((choice) => choice.isDefault).length <= group.max,
    {
      path: ['max'],
      message: 'More choices are preselected than the maximum allows.',
    },
  );

export const StockLinksInput = z
  .array(
    z.object({
      stockItemId: Id,
      qtyPerServing: Quantity.positive('Use more than zero.'),
    }),
  )
  .max(50)
  .refine(
    (links) =>
      distinct(links.map((link) => link.stockItemId)).length === links.length,
    'Link each stock item once.',
  );

export const IngredientsInput = z
  .array(text(LIMITS.nameLength))
  .max(100, 'List at most 100 ingredients.')
  .overwrite((list) => list.filter(Boolean));

/** Zero and null both leave the field empty. */
const optionalCount = (max: number) =>
  z
    .int()
    .min(0, 'This cannot be negative.')
    .max(max, `Use at most ${max}.`)
    .nullish();

export const DishInput = z.object({
  categoryId: Id,
  names: NamesInput,
  priceMinor: PriceMinor,
  sort: SortKey.optional(),
  descriptions: perLanguage(text(LIMITS.descriptionLength)).optional(),
  ingredients: perLanguage(IngredientsInput).optional(),
  photoUrl: text(200).nullish(),
  avgCookMin: optionalCount(1440),
  servings: optionalCount(1000),
  weightG: optionalCount(1_000_000),
  dietTags: z.array(z.enum(DIET_TAGS)).overwrite(distinct).optional(),
  allergens: AllergensInput,
  timeSlotIds: z.array(Id).max(LIMITS.timeSlots).overwrite(distinct).optional(),
  available: z.boolean().optional(),
  stockLinks: StockLinksInput.optional(),
  optionGroups: z.array(OptionGroupInput).max(LIMITS.optionGroups).optional(),
});
export type DishInput = z.infer<typeof DishInput>;

export const DishPatch = DishInput.partial().extend({
  /** The revision that the editor started from; the edit is refused if the dish has moved on. */
  seenRev: z.int().optional(),
});
export type DishPatch = z.infer<typeof DishPatch>;

export const dishEndpoints = endpoints({
  'GET /dishes': {
    summary: 'Every dish, hidden ones too, in menu order',
    allow: ROLES,
    reply: z.array(Dish),
  },
  'POST /dishes': {
    summary: 'Add a dish',
    allow: ['admin'],
    body: DishInput,
    reply: Dish,
    status: 201,
  },
  'PATCH /dishes/:id': {
    summary:
      'Edit a dish. Chef and manager may set the availability of it or its choices; back office and manager its stock links',
    allow: ['admin', 'chef', 'manager', 'backoffice'],
    body: DishPatch,
    reply: Dish,
  },
  'PATCH /dishes/:id/choices/:choiceId': {
    summary: 'Sell out or restore one choice',
    allow: ['admin', 'chef', 'manager'],
    body: z.object({ available: z.boolean() }),
    reply: Dish,
  },
  'DELETE /dishes/:id': {
    summary: 'Delete a dish; past orders keep their copy',
    allow: ['admin'],
  },
});
