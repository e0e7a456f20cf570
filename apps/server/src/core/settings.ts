/** Reads the server's settings from environment variables. */
import { z } from 'zod';
import { OperatorError } from './operatorError';

function createUrlSchema(protocol: RegExp, example: string) {
  // A PostgreSQL URL may have a user and no host (`user@/name?host=/socket`), which `URL` refuses.
  const isUrl = (text: string) => protocol.test(text) && URL.canParse(text.replace('@/', '@localhost/'));
  return z.string().refine(isUrl, `must be a URL such as ${example}, with any password percent-encoded`);
}

function createIntegerSchema(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxyListSchema = z
  .string()
  .refine(
    (list) => list.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success),
    'must be true, false or a comma-separated list of IP addresses and ranges',
  )
  .refine((list) => !/\/0\b/.test(list), 'must not hold a /0 range, which would trust every client');

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));

export const databaseSettingsSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'postgresql://user@host/planeside'),
});

const FACTOR_MESSAGE = 'must be a number above 0';
const PORT_MESSAGE = 'must be a port number';
const PULL_MESSAGE = 'must be a number of seconds, above 0 and at most 3600';

const serverVariablesSchema = databaseSettingsSchema.extend({
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: createUrlSchema(/^smtps?:\/\/./, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', { error: 'must contain an e-mail address' }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  /** A comma-separated list of proxy addresses or ranges; `true` means any loopback or private address. */
  TRUST_PROXY: z
    .union([z.stringbool().transform((isTrusted) => isTrusted && 'loopback,uniquelocal'), proxyListSchema])
    .default(false),
  RATE_LIMIT_FACTOR: z.coerce.number(FACTOR_MESSAGE).positive(FACTOR_MESSAGE).default(1),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
  METAR_TAF_URL: httpUrlSchema.optional(),
  NOTAM_URL: httpUrlSchema.optional(),
  NOTAM_CLIENT_ID: z.string().optional(),
  NOTAM_CLIENT_SECRET: z.string().optional(),
  NOTAM_PULL_SECONDS: z.coerce
    .number(PULL_MESSAGE)
    .positive(PULL_MESSAGE)
    .max(3600, PULL_MESSAGE)
    .default(180),
  FORECAST_URL: httpUrlSchema.optional(),
  FORECAST_KEY: z.string().optional(),
  GUIDE_URL: httpUrlSchema.optional(),
  GUIDE_KEY: z.string().optional(),
  GUIDE_CACHE_MINUTES: createIntegerSchema(0, 525_600).optional(),
  GUIDE_DAILY_CALLS: createIntegerSchema(1, 1_000_000_000).optional(),
});
type SettingName = keyof z.infer<typeof serverVariablesSchema>;

/** Pairs of a source's URL and a setting that is required once that URL is set. */
const SOURCE_REQUIREMENTS: [SettingName, SettingName][] = [
  ['NOTAM_URL', 'NOTAM_CLIENT_ID'],
  ['NOTAM_URL', 'NOTAM_CLIENT_SECRET'],
  ['GUIDE_URL', 'GUIDE_KEY'],
  ['GUIDE_URL', 'GUIDE_CACHE_MINUTES'],
  ['GUIDE_URL', 'GUIDE_DAILY_CALLS'],
];

export const serverSettingsSchema = serverVariablesSchema.superRefine((settings, context) => {
  for (const [urlName, name] of SOURCE_REQUIREMENTS) {
    if (settings[urlName] && settings[name] === undefined) context.addIssue({ code: 'custom', path: [name] });
  }
});
export type Settings = z.infer<typeof serverSettingsSchema>;

/** Throws an `OperatorError` with one line for each missing or invalid variable. Empty means unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values ? `${name} ${message}.` : `${name} is not set.`;
  });
  throw new OperatorError(lines.join('\n'));
}
