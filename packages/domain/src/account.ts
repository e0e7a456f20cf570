/** Credentials, mailed codes and the signed-in user. */
import { z } from 'zod';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;
const EMAIL_MESSAGE = 'Enter an e-mail address, such as you@company.com.';

export const emailSchema = z
  .string({ error: EMAIL_MESSAGE })
  .trim()
  .toLowerCase()
  .max(254, { error: 'Use at most 254 characters.', abort: true })
  .check(z.email(EMAIL_MESSAGE));

const passwordSchema = z
  .string({ error: 'Enter a password.' })
  .max(PASSWORD_MAX_LENGTH, `Use at most ${PASSWORD_MAX_LENGTH} characters.`);
const newPasswordSchema = passwordSchema.min(
  PASSWORD_MIN_LENGTH,
  `Use at least ${PASSWORD_MIN_LENGTH} characters.`,
);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type Credentials = z.infer<typeof signInSchema>;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the e-mail.`;

/** Spaces and hyphens, as in a pasted `123 456`, are ignored. */
const mailedCodeSchema = z
  .string({ error: CODE_MESSAGE })
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE);

export const codeRequestSchema = z.object({
  email: emailSchema,
  purpose: z.enum(['verify', 'reset'], 'Use verify or reset.'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodePurpose = CodeRequest['purpose'];

export const emailVerificationSchema = z.object({ code: mailedCodeSchema });

export const passwordResetSchema = signUpSchema.extend({ code: mailedCodeSchema });
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  fullName: z.string(),
  phone: z.string(),
  company: z.string().nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const sessionGrantSchema = z.object({ token: z.string(), user: userSchema });
export type SessionGrant = z.infer<typeof sessionGrantSchema>;
