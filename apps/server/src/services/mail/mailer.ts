/** Sends mail through the operator's SMTP server. */
import { createTransport } from 'nodemailer';
import { LoggableError } from '../../core/logger';
import type { Settings } from '../../core/settings';
import { renderMailBody, type MailBody } from './layout';

interface OutgoingMail extends MailBody {
  /** Becomes the Message-ID, so that a receiver can drop a copy sent again after a crash. */
  id: string;
  to: string;
  replyTo?: string;
  subject: string;
}

/** The SMTP server is working but refused this one message or its recipient. */
export class MailRefusedError extends LoggableError {
  readonly isPermanent: boolean;

  constructor(responseCode: number) {
    super(`the SMTP server refused the message with code ${responseCode}`);
    this.isPermanent = responseCode >= 500;
  }
}

/** Any failure other than a refusal of the recipient or content affects all mail, and is returned as it is. */
function toSendError(error: unknown): unknown {
  const { command, responseCode } = error as { command?: string; responseCode?: number };
  const isRefusal = responseCode && (command === 'RCPT TO' || command === 'DATA');
  return isRefusal ? new MailRefusedError(responseCode) : error;
}

export interface Mailer {
  send(mail: OutgoingMail): Promise<void>;
  close(): void;
}

// Well below the job queue's expiry, so that a hung SMTP server fails the job instead of outliving it.
const SMTP_TIMEOUT_MS = 15_000;

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    pool: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const { hostname } = new URL(PUBLIC_URL);

  return {
    async send({ id, to, replyTo, subject, ...body }) {
      const messageId = `<${id}@${hostname}>`;
      try {
        await transport.sendMail({
          from: MAIL_FROM,
          to,
          replyTo,
          subject,
          messageId,
          ...renderMailBody(body),
        });
      } catch (error) {
        throw toSendError(error);
      }
    },
    close: () => transport.close(),
  };
}
