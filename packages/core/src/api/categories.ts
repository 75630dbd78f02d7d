import { z } from 'zod';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { distinct, Id, NamesInput, SortKey, text, Texts } from './fields';

export const Category = z.object({
  id: z.string(),
  restaurantId: z.string(),
  names: Texts,
  sort: z.number(),
  /** The kitchen station that makes its dishes. */
  station: z.string().nullable(),
});
export type Category = z.infer<typeof Category>;

export const CategoryInput = z.object({
  names: NamesInput,
  sort: SortKey.optional(),
  station: text(40).nullish(),
});

/** Records that are not named keep their order, after those that are. */
const Order = z.object({ ids: z.array(Id).overwrite(distinct) });

export const categoryEndpoints = endpoints({
  'GET /categories': {
    summary: 'Categories, in menu order',
    allow: ROLES,
    reply: z.array(Category),
  },
  'POST /categories': {
    summary: 'Add a category',
    allow: ['admin'],
    body: CategoryInput,
    reply: Category,
    status: 201,
  },
  'PATCH /categories/:id': {
    summary: 'Edit a category, unless a field in `was` has changed meanwhile',
    allow: ['admin'],
    body: CategoryInput.partial().extend({
      was: Category.partial().optional(),
    }),
    reply: Category,
  },
  'POST /categories/:id/copy': {
    summary: 'Duplicate a category with its dishes',
    allow: ['admin'],
    body: CategoryInput.partial(),
    reply: Category,
    status: 201,
  },
  'PUT /categories/order': {
    summary: 'Put the categories in order',
    allow: ['admin'],
    body: Order,
  },
  'PUT /categories/:id/order': {
    summary: "Put a category's dishes in order",
    allow: ['admin'],
    body: Order,
  },
  'DELETE /categories/:id': {
    summary: 'Delete a category, moving or deleting any dishes in it',
    allow: ['admin'],
    query: z.object({
      moveTo: Id.optional(),
      deleteDishes: z.literal('true').optional(),
    }),
  },
});
