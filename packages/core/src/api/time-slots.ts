import { z } from 'zod';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { distinct, NamesInput, requiredText, Texts } from './fields';

export const TimeSlot = z.object({
  id: z.string(),
  restaurantId: z.string(),
  name: z.string(),
  /** Translations of `name`. */
  names: Texts,
  days: z.array(z.number()),
  start: z.string(),
  end: z.string(),
});
export type TimeSlot = z.infer<typeof TimeSlot>;

const TIME_MESSAGE = 'Use a time such as 07:30.';

export const ClockTime = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE);

export const SlotName = requiredText(60);

const SlotFields = z.object({
  name: SlotName,
  names: NamesInput.optional(),
  days: z
    .array(z.int().min(0).max(6))
    .min(1, 'Pick at least one day.')
    .overwrite((days) => distinct(days).sort()),
  start: ClockTime,
  end: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, TIME_MESSAGE),
});

export const TimeSlotInput = SlotFields.refine(
  (slot) => slot.start !== slot.end,
  {
    path: ['end'],
    message:
      'The end must differ from the start. For a whole day use 00:00 to 24:00.',
  },
);
export type TimeSlotInput = z.infer<typeof TimeSlotInput>;

export const timeSlotEndpoints = endpoints({
  'GET /time-slots': {
    summary: 'Time slots',
    allow: ROLES,
    reply: z.array(TimeSlot),
  },
  'POST /time-slots': {
    summary: 'Add a time slot',
    allow: ['admin'],
    body: TimeSlotInput,
    reply: TimeSlot,
    status: 201,
  },
  'PATCH /time-slots/:id': {
    summary: 'Edit a time slot, unless a field in `was` has changed meanwhile',
    allow: ['admin'],
    body: SlotFields.partial().extend({ was: TimeSlot.partial().optional() }),
    reply: TimeSlot,
  },
  'DELETE /time-slots/:id': {
    summary: 'Delete a time slot that no dish uses',
    allow: ['admin'],
  },
});
