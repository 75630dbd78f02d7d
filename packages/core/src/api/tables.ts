import { z } from 'zod';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { requiredText } from './fields';

export const Table = z.object({
  id: z.string(),
  restaurantId: z.string(),
  label: z.string(),
  code: z.string(),
  seats: z.number(),
});
export type Table = z.infer<typeof Table>;

export const TableInput = z.object({
  label: requiredText(40),
  seats: z
    .int('Enter a whole number.')
    .min(1, 'A table has at least one seat.')
    .max(500),
});

export const tableEndpoints = endpoints({
  'GET /tables': {
    summary: 'Tables, in order of label',
    allow: ROLES,
    reply: z.array(Table),
  },
  'POST /tables': {
    summary: 'Add a table',
    allow: ['admin'],
    body: TableInput,
    reply: Table,
    status: 201,
  },
  'PATCH /tables/:id': {
    summary: 'Edit a table',
    allow: ['admin'],
    body: TableInput.partial(),
    reply: Table,
  },
  'DELETE /tables/:id': { summary: 'Delete a free table', allow: ['admin'] },
  'POST /tables/:id/replace-code': {
    summary: 'Give a table a new code; the old one stops working',
    allow: ['admin'],
    reply: Table,
  },
});
