import { z } from 'zod';
import { TEXT_KINDS } from '../menu-texts';
import { endpoints } from './endpoint';
import { Instant, Texts } from './fields';

/** What the restaurant's clock shows, such as "2027-01-15T12:30". */
const LocalTime = z.iso
  .datetime({ local: true, precision: -1 })
  .regex(/^2\d{3}-.*\d$/, 'Use a local time such as 2027-01-15T12:30.');

export const HiddenDish = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('unavailable') }),
  z.object({ kind: z.literal('outOfStock'), stockItemName: z.string() }),
  z.object({ kind: z.literal('choiceUnavailable'), groupName: z.string() }),
  z.object({ kind: z.literal('outOfSlot'), until: z.string().nullable() }),
]);
export type HiddenDish = z.infer<typeof HiddenDish>;

export const Visibility = z.object({
  at: Instant,
  /** `at` on the restaurant's clock, as is a hidden dish's `until`. */
  local: z.string(),
  /** The restaurant's date now, whatever time was asked for. */
  today: z.string(),
  /** By dish id. Guests see every other dish. */
  hidden: z.record(z.string(), HiddenDish),
});
export type Visibility = z.infer<typeof Visibility>;

export const AppText = z.object({
  key: z.string(),
  /** The restaurant's own wording, by language. */
  texts: Texts,
  shipped: Texts,
});
export type AppText = z.infer<typeof AppText>;

export const TranslationEdit = z.object({
  kind: z.enum(TEXT_KINDS),
  /** Several, since "Large" reads the same on every dish that has it. */
  ids: z.array(z.string().max(64)).min(1),
  /** Blank removes the translation. */
  text: z.string(),
  /** The translation that the editor started from; the save is refused if it has changed. */
  was: z.string().optional(),
});
export type TranslationEdit = z.infer<typeof TranslationEdit>;

export const menuEditorEndpoints = endpoints({
  'GET /menu/visibility': {
    summary: 'Why each hidden dish is hidden, now or at a local time',
    allow: ['admin', 'manager'],
    query: z.object({ local: LocalTime.optional() }),
    reply: Visibility,
  },
  'GET /app-texts': {
    summary: "The guest app's buttons, messages and allergen names",
    allow: ['admin'],
    reply: z.array(AppText),
  },
  'PATCH /languages/:code/texts': {
    summary: 'Save translations into one language, all or none',
    allow: ['admin'],
    body: z.object({ edits: z.array(TranslationEdit) }),
  },
  'POST /photos': {
    summary: "Upload a picture, to be set as a dish's photoUrl within a day",
    allow: ['admin'],
    upload: true,
    reply: z.object({ photoUrl: z.string() }),
    status: 201,
  },
  'GET /photos/:id': {
    summary: 'A dish photo, which never changes',
    allow: ['anyone'],
    query: z.object({ size: z.enum(['list', 'detail']).default('detail') }),
    file: 'image/webp',
  },
});
