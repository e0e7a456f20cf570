/** An SMTP server on loopback that keeps every message in memory. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  messageId: string;
  recipients: string[];
  replyTo: string | null;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Oldest first. */
  messages: CaughtMail[];
  /** While unavailable, every message is refused with a temporary error. */
  setAvailable(isAvailable: boolean): void;
  /** The SMTP error code with which each listed recipient is refused. */
  refusalCodeByAddress: Map<string, number>;
  stop(): Promise<void>;
}

export async function startMailCatcher(): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const refusalCodeByAddress = new Map<string, number>();
  let isAvailable = true;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom(_address, _session, callback) {
      callback(isAvailable ? null : Object.assign(new Error('Service unavailable'), { responseCode: 451 }));
    },
    onRcptTo({ address }, _session, callback) {
      const responseCode = refusalCodeByAddress.get(address);
      callback(responseCode ? Object.assign(new Error(`Refused ${address}`), { responseCode }) : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream, { skipTextToHtml: true }).then((mail) => {
        messages.push({
          messageId: mail.messageId ?? '',
          recipients: session.envelope.rcptTo.map((recipient) => recipient.address),
          replyTo: mail.replyTo?.text ?? null,
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.warn(`Mail catcher: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    refusalCodeByAddress,
    setAvailable(value) {
      isAvailable = value;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
