import { z } from 'zod';
import { ROLES } from '../roles';
import { endpoints } from './endpoint';
import { Email, Id } from './fields';

const RoleName = z.enum(ROLES);

export const Membership = z.object({
  restaurantId: z.string(),
  restaurantName: z.string(),
  roles: z.array(RoleName),
  /** False for an invitation that the person has yet to accept. */
  accepted: z.boolean(),
});
export type Membership = z.infer<typeof Membership>;

export const Account = z.object({
  userId: z.string(),
  email: z.string().nullable(),
  /** The restaurant that this token acts for. */
  restaurantId: z.string().nullable(),
  role: RoleName.nullable(),
  roles: z.array(RoleName),
  memberships: z.array(Membership),
  canCreateRestaurant: z.boolean(),
});
export type Account = z.infer<typeof Account>;

export const SignedIn = Account.extend({ token: z.string() });
export type SignedIn = z.infer<typeof SignedIn>;

export const PROVIDERS = ['google', 'facebook'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const accountEndpoints = endpoints({
  'POST /auth/email-code': {
    summary: 'Send a six-digit sign-in code',
    allow: ['anyone'],
    body: z.object({ email: Email }),
  },
  'POST /auth/verify': {
    summary: 'Exchange a sign-in code for a token',
    allow: ['anyone'],
    body: z.object({
      email: Email,
      code: z
        .string()
        .overwrite((code) => code.replace(/\s/g, ''))
        .regex(/^\d{6}$/, 'The code has six digits.'),
    }),
    reply: SignedIn,
  },
  'POST /auth/social': {
    summary:
      'Exchange a Google ID token or a Facebook access token for a token of ours',
    allow: ['anyone'],
    body: z.object({
      provider: z.enum(PROVIDERS),
      token: z.string().min(1).max(8192),
    }),
    reply: SignedIn,
  },
  'POST /auth/device-link': {
    summary:
      "Exchange a one-time link's code for a token that acts for its one restaurant",
    allow: ['anyone'],
    body: z.object({ code: z.string().max(200) }),
    reply: SignedIn,
  },
  'POST /auth/switch': {
    summary:
      "Make this token act for another of the person's restaurants, accepting its invitation",
    allow: ['account'],
    body: z.object({ restaurantId: Id }),
    reply: Account,
  },
  'POST /auth/decline': {
    summary: "Decline a restaurant's invitation",
    allow: ['account'],
    body: z.object({ restaurantId: Id }),
  },
  'POST /sessions/current/account': {
    summary: "Record a guest's sign-in on their Session",
    allow: ['guest'],
    body: z.object({ accountToken: z.string().max(200) }),
    reply: Account.pick({ email: true }),
  },
  'GET /auth/me': {
    summary: 'The signed-in person and their roles',
    allow: ['account'],
    reply: Account,
  },
  'POST /auth/sign-out': { summary: 'End this token', allow: ['account'] },
});
