/** The durable job queue. Payloads hold ids only, so no personal data is stored with a job. */
import { hash } from 'node:crypto';
import { performance } from 'node:perf_hooks';
import pMap from 'p-map';
import PgBoss from 'pg-boss';
import { acquireLock, runTransaction, type Database, type Transaction } from './database';
import type { Logger } from './logger';
import { startLoop, type Stoppable } from './loop';

export interface TripMailJob {
  tripId: string;
  recipient: 'station' | 'user';
}

interface JobPayloads {
  'trip-mail': TripMailJob;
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
  enqueueDelayed<Name extends JobName>(
    transaction: Transaction,
    name: Name,
    payload: JobPayloads[Name],
    delaySeconds: number,
  ): Promise<void>;
  /** `handler` must be idempotent: a job runs again after a failure or a crash. */
  startWorker<Name extends JobName>(
    name: Name,
    handler: (payload: JobPayloads[Name]) => Promise<void>,
  ): Stoppable;
  stop(): Promise<void>;
}

const POLLING_INTERVAL_MS = 250;
const WORKER_CONCURRENCY = 4;
// Above this event-loop utilization, jobs run one at a time, so that requests come first.
const BUSY_UTILIZATION = 0.7;
// pg-boss sorts the whole backlog for each fetch, so a fetch takes many jobs.
const FETCH_SIZE = 40;
// A fetched job that has not started by then goes back to the queue, well before it would expire.
const START_TIMEOUT_MS = 20_000;
// A killed instance's job runs again within expiry + two maintenance intervals + retry delay = 80 s.
const MAINTENANCE_INTERVAL_SECONDS = 5;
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

/** The returned function judges by the load since its previous call. */
function createConcurrencyChooser(): () => number {
  let previousUsage = performance.eventLoopUtilization();
  return () => {
    const { utilization } = performance.eventLoopUtilization(previousUsage);
    previousUsage = performance.eventLoopUtilization();
    return utilization > BUSY_UTILIZATION ? 1 : WORKER_CONCURRENCY;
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

  /** Runs one batch of due jobs and returns whether any succeeded. */
  async function runNextJobs<Payload>(
    name: JobName,
    handler: (payload: Payload) => Promise<void>,
    concurrency: number,
    signal: AbortSignal,
  ): Promise<boolean> {
    const jobs = await boss.fetch<Payload>(name, { batchSize: FETCH_SIZE });
    const startDeadline = performance.now() + START_TIMEOUT_MS;
    const succeededIds: string[] = [];

    async function runJob(job: PgBoss.Job<Payload>): Promise<void> {
      if (signal.aborted || performance.now() > startDeadline) return;
      try {
        await handler(job.data);
        succeededIds.push(job.id);
      } catch (err) {
        logger.warn({ err, jobName: name, jobId: job.id }, 'job failed and will be retried');
      }
    }
    await pMap(jobs, runJob, { concurrency });

    const retryIds = jobs.map(({ id }) => id).filter((id) => !succeededIds.includes(id));
    if (succeededIds.length > 0) await boss.deleteJob(name, succeededIds);
    if (retryIds.length > 0) await boss.fail(name, retryIds);
    return succeededIds.length > 0;
  }

  return {
    async enqueue(transaction, name, ...payloads) {
      const jobs = payloads.map((data) => ({ name, data }));
      await boss.insert(jobs, { db: toBossConnection(transaction) });
    },

    async enqueueDelayed(transaction, name, data, delaySeconds) {
      await boss.insert([{ name, data, startAfter: `${delaySeconds} seconds` }], {
        db: toBossConnection(transaction),
      });
    },

    // pg-boss's own work() does not await a job's completion and can crash on a lost connection.
    startWorker(name, handler) {
      const chooseConcurrency = createConcurrencyChooser();
      return startLoop(`${name} worker`, POLLING_INTERVAL_MS, logger, async (signal) => {
        let hasProgress = true;
        while (hasProgress && !signal.aborted) {
          hasProgress = await runNextJobs(name, handler, chooseConcurrency(), signal);
        }
      });
    },

    stop: () => boss.stop({ graceful: false }),
  };
}
