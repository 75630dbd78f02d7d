import { z } from 'zod';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { NamesInput, text, Texts } from './fields';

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
  sort: z.int32().optional(),
  station: text(40).nullish(),
});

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
});
