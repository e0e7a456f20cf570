/** Mails a code that confirms an address or resets a password. */
import { randomUUID } from 'node:crypto';
import { CODE_LIFETIME_MINUTES, type CodePurpose } from '@planeside/domain/account';
import { issueCode } from '../services/codes';
import type { ServerContext } from '../services/context';
import type { Mailer } from '../services/mail/mailer';

const WORDING: Record<CodePurpose, { subject: string; instruction: string; closing: string }> = {
  verify: {
    subject: 'Confirm your e-mail address for Planeside',
    instruction: 'In the Planeside app, open Profile and enter this code:',
    closing: 'If you did not create a Planeside account, you can ignore this message.',
  },
  reset: {
    subject: 'Reset your Planeside password',
    instruction: 'Enter this code in the Planeside app to choose a new password:',
    closing: 'If you did not ask for it, you can ignore this message. Your password stays as it is.',
  },
};

export async function sendCodeMail(context: ServerContext, mailer: Mailer, codeId: string): Promise<void> {
  const mailedCode = await issueCode(context, codeId);
  if (!mailedCode) return;
  const { subject, instruction, closing } = WORDING[mailedCode.purpose];
  await mailer.send({
    // A retry carries a new code, so a receiver must not drop it as a duplicate.
    id: randomUUID(),
    to: mailedCode.email,
    subject,
    heading: subject,
    paragraphs: [
      instruction,
      mailedCode.code,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. ${closing}`,
    ],
  });
}
