/** The settings of a server that a test or benchmark starts on a free loopback port. */
import type { MailCatcher } from './mailCatcher';
import type { TemporaryDatabase } from './postgres';

export function getTemporarySettings(database: TemporaryDatabase, mail: MailCatcher): Record<string, string> {
  return {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://api.fbo.example',
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'Planeside <no-reply@fbo.example>',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}
