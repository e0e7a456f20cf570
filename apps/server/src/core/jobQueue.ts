/** The durable job queue. Payloads hold ids only, so no personal data is stored with a job. */
import { hash } from 'node:crypto';
import PgBoss from 'pg-boss';
import { acquireLock, runTransaction, type Database, type Transaction } from './database';
import type { Logger } from './logger';
import { startLoop, type Stoppable } from './loop';

interface JobPayloads {
  'trip-mail': { tripId: string };
  'code-mail': { codeId: string };
}
type JobName = keyof JobPayloads;
const JOB_NAMES: JobName[] = ['trip-mail', 'code-mail'];

export interface JobQueue {
  /** The jobs exist only if `transaction` commits. */
  enqueue<Name extends JobName>(
    transaction: Transaction,
    name: Name,
    ...payloads: JobPayloads[Name][]
  ): Promise<void>;
  /** `handler` must be idempotent: a job runs again after a failure or a crash. */
  startWorker<Name extends JobName>(
    name: Name,
    handler: (payload: JobPayloads[Name]) => Promise<void>,
  ): Stoppable;
  stop(): Promise<void>;
}

const POLL_INTERVAL_MS = 250;
const WORKER_CONCURRENCY = 4;
// A killed instance's job runs again within expiry + maintenance interval + retry delay = 85 s.
const MAINTENANCE_INTERVAL_SECONDS = 15;
const QUEUE_POLICY = {
  expireInSeconds: 60,
  retryDelay: 10,
  retryLimit: 1_000_000,
  retentionMinutes: 90 * 24 * 60,
};

/** Runs pg-boss's SQL on the transaction's connection, as a prepared statement. */
function toBossConnection(transaction: Transaction): PgBoss.Db {
  return {
    executeSql: (text, values) => transaction.$client.query({ name: hash('sha1', text), text, values }),
  };
}

export async function startJobQueue(database: Database, logger: Logger): Promise<JobQueue> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', (err) => logger.error({ err }, 'job queue maintenance failed'));
  // Creating pg-boss's tables from several instances at once deadlocks.
  await runTransaction(database, async (transaction) => {
    await acquireLock(transaction, 'job-queue-setup');
    await boss.start();
    for (const name of JOB_NAMES) await boss.createQueue(name, { name, ...QUEUE_POLICY });
  });

  return {
    async enqueue(transaction, name, ...payloads) {
      const jobs = payloads.map((data) => ({ name, data }));
      await boss.insert(jobs, { db: toBossConnection(transaction) });
    },

    startWorker<Name extends JobName>(name: Name, handler: (payload: JobPayloads[Name]) => Promise<void>) {
      async function runJob(job: PgBoss.Job<JobPayloads[Name]>): Promise<boolean> {
        try {
          await handler(job.data);
          await boss.deleteJob(name, job.id);
          return true;
        } catch (err) {
          logger.warn({ err, jobName: name, jobId: job.id }, 'job failed and will be retried');
          await boss.fail(name, job.id);
          return false;
        }
      }

      // pg-boss's own work() does not await a job's completion and can crash on a lost connection.
      return startLoop(`${name} worker`, POLL_INTERVAL_MS, logger, async (signal) => {
        while (!signal.aborted) {
          const jobs = await boss.fetch<JobPayloads[Name]>(name, { batchSize: WORKER_CONCURRENCY });
          const successes = await Promise.all(jobs.map(runJob));
          if (!successes.includes(true)) return;
        }
      });
    },

    stop: () => boss.stop({ graceful: false }),
  };
}
