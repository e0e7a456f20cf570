/** Starts and stops one server instance. */
import { openDatabase, SERVER_TIMEOUTS } from './core/database';
import { startEventBus } from './core/eventBus';
import { startJobQueue } from './core/jobQueue';
import { createLogger } from './core/logger';
import { toListenError } from './core/operatorError';
import type { Settings } from './core/settings';
import { startBackgroundJobs } from './jobs/backgroundJobs';
import { buildHttpServer } from './routes/httpServer';
import { createCatalog } from './services/catalog';
import type { ServerContext } from './services/context';
import { createRateLimiter } from './services/rateLimiter';
import { createSourceCache } from './services/sourceCache';

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

type ServerOptions = Partial<Pick<ServerContext, 'logger' | 'getNow'>>;

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const { logger = createLogger(settings.LOG_LEVEL), getNow = () => new Date() } = options;
  const database = await openDatabase(settings.DATABASE_URL, logger, SERVER_TIMEOUTS);
  const { events, stop: stopEventBus } = await startEventBus(settings.DATABASE_URL, logger);
  const jobs = await startJobQueue(database, logger);
  const catalog = createCatalog({ settings, database, events, getNow });
  const sourceCache = createSourceCache(database, logger, getNow);
  const rateLimiter = createRateLimiter(database, settings.RATE_LIMIT_FACTOR);
  const context: ServerContext = {
    settings,
    logger,
    database,
    events,
    jobs,
    catalog,
    sourceCache,
    rateLimiter,
    getNow,
  };

  const httpServer = await buildHttpServer(context);
  const url = await httpServer
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch((error: unknown) => {
      throw toListenError(error, settings.HOST, settings.PORT);
    });
  const backgroundJobs = startBackgroundJobs(context);

  async function stop(): Promise<void> {
    await Promise.all([httpServer.close(), backgroundJobs.stop()]);
    await Promise.all([jobs.stop(), sourceCache.stop(), stopEventBus()]);
    await database.$client.end();
  }
  return { url, context, stop };
}
