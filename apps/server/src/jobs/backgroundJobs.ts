/** Starts the work that an instance does between requests. */
import { HOUR_MS } from '@planeside/domain/time';
import { lte } from 'drizzle-orm';
import { startLoop, type Stoppable } from '../core/loop';
import { mailedCodes, sessions } from '../models/accounts';
import { rateLimits } from '../models/rateLimits';
import type { ServerContext } from '../services/context';
import { createMailer } from '../services/mail/mailer';
import { endSessions } from '../services/sessions';
import { startNotamWorkers } from './pullNotams';
import { sendCodeMail } from './sendCodeMail';
import { sendTripMail } from './sendTripMail';

async function deleteExpiredRows({ database, getNow }: ServerContext): Promise<void> {
  await endSessions(database, lte(sessions.expiresAt, getNow()));
  await database.delete(mailedCodes).where(lte(mailedCodes.expiresAt, getNow()));
  await database.delete(rateLimits).where(lte(rateLimits.expire, getNow().getTime()));
}

export function startBackgroundJobs(context: ServerContext): Stoppable {
  const { jobs, logger, settings } = context;
  const mailer = createMailer(settings);
  const workers = [
    jobs.startWorker('trip-mail', (job) => sendTripMail(context, mailer, job)),
    jobs.startWorker('code-mail', ({ codeId }) => sendCodeMail(context, mailer, codeId)),
    startLoop('clean-up', HOUR_MS, logger, () => deleteExpiredRows(context)),
    ...startNotamWorkers(context),
  ];
  return {
    async stop() {
      await Promise.all(workers.map((worker) => worker.stop()));
      mailer.close();
    },
  };
}
