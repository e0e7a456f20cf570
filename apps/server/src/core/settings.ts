/** Reads the server's settings from environment variables. */
import { z } from 'zod';
import { OperatorError } from './operatorError';

function createUrlSchema(protocol: RegExp, example: string) {
  return z.string().refine((text) => protocol.test(text), `must be a URL such as ${example}`);
}

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform((url) => url.replace(/\/+$/, ''));

export const databaseSettingsSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'postgresql://user@host/planeside'),
});

const PORT_MESSAGE = 'must be a port number';

export const serverSettingsSchema = databaseSettingsSchema.extend({
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: createUrlSchema(/^smtps?:\/\/./, 'smtps://user:password@host'),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  /** A comma-separated list of proxy addresses or ranges; `true` means any loopback or private address. */
  TRUST_PROXY: z
    .union([z.stringbool().transform((isTrusted) => isTrusted && 'loopback,uniquelocal'), z.string()])
    .default(false),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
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
