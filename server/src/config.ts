import { z } from 'zod';
import { Email } from '@tableside/core/api';
import { StartupError } from './startup-error';

const list = z
  .string()
  .transform((text) => text.split(/[\s,;]+/).filter(Boolean));
const wholeNumber = (min: number, max: number, error: string) =>
  z.coerce.number({ error }).int(error).min(min, error).max(max, error);
const origin = z
  .url({
    protocol: /^https?$/,
    error: 'must be an address such as https://menu.example.com',
    abort: true,
  })
  .refine(
    (url) => new URL(url).pathname === '/',
    'must be an address with no path',
  )
  .transform((url) => new URL(url).origin);
const proxyAddress = z.union(
  [
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  'must be addresses or ranges, or loopback, linklocal or uniquelocal',
);

const Settings = z.object({
  PORT: wholeNumber(0, 65535, 'must be a port number from 0 to 65535').default(
    3000,
  ),
  HOST: z.string().default('0.0.0.0'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: origin.optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  OWNER_EMAILS: list
    .pipe(
      z.array(
        z.union([z.literal('*'), Email], 'must be email addresses, or *'),
      ),
    )
    .optional(),
  CARD_GATEWAY: z.enum(['test'], 'can only be "test"').optional(),
  ORDER_RATE_LIMIT: wholeNumber(
    1,
    Number.MAX_SAFE_INTEGER,
    'must be a whole number above 0',
  ).default(30),
  TRUST_PROXY: list.pipe(z.array(proxyAddress)).optional(),
  CORS_ORIGIN: origin.optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
  GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  FACEBOOK_APP_ID: z.string().optional(),
  FACEBOOK_APP_SECRET: z.string().optional(),
  SENTRY_DSN: z.url('must be the DSN from Sentry').optional(),
});

export type Config = z.infer<typeof Settings>;

/** `DATA_DIR` for a database that lives only as long as the process. */
export const IN_MEMORY = ':memory:';

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const settings = Settings.safeParse(Object.fromEntries(given));
  if (settings.success) return settings.data;
  // Values stay out of the message: some hold passwords.
  throw new StartupError(
    settings.error.issues
      .map((issue) => `${String(issue.path[0])} ${issue.message}.`)
      .join(' '),
  );
}
