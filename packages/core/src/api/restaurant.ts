import { z } from 'zod';
import { currencyDigits } from '../currency';
import { LIMITS } from '../limits';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { Instant, LangCode, requiredText, text, threeDecimals } from './fields';

export const Restaurant = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  currencyDigits: z.number(),
  defaultLang: z.string(),
  taxPct: z.number(),
  pricesIncludeTax: z.boolean(),
  timeZone: z.string(),
  orderingPaused: z.boolean(),
  pauseMessage: z.string(),
  createdAt: Instant,
});
export type Restaurant = z.infer<typeof Restaurant>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const RestaurantInput = z.object({
  name: requiredText(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (code) => currencyDigits(code) !== undefined,
      'Use an ISO 4217 code such as EUR.',
    ),
  defaultLang: LangCode,
  taxPct: threeDecimals(100),
  timeZone: z
    .string()
    .trim()
    .refine(isTimeZone, 'Use a time zone such as Europe/Paris.'),
  pricesIncludeTax: z.boolean().optional(),
});

export const SettingsInput = RestaurantInput.omit({ defaultLang: true });

export const restaurantEndpoints = endpoints({
  'POST /restaurants': {
    summary: 'Create a restaurant; the token then acts for it',
    allow: ['account'],
    body: RestaurantInput,
    reply: Restaurant,
    status: 201,
  },
  'GET /restaurant': {
    summary: "The caller's restaurant",
    allow: [...ROLES, 'guest', 'pastGuest'],
    reply: Restaurant,
  },
  'PATCH /restaurant': {
    summary: 'Change the settings. The currency locks at the first order',
    allow: ['admin'],
    body: SettingsInput.partial(),
    reply: Restaurant,
  },
  'PUT /restaurant/ordering': {
    summary: 'Pause or resume guest ordering',
    allow: ['chef', 'manager'],
    body: z.object({
      paused: z.boolean(),
      message: text(LIMITS.noteLength).default(''),
    }),
    reply: Restaurant,
  },
});
