/** The long-lived parts of a server instance that routes and jobs work with. */
import type { Database } from '../core/database';
import type { EventBus } from '../core/eventBus';
import type { JobQueue } from '../core/jobQueue';
import type { Logger } from '../core/logger';
import type { Settings } from '../core/settings';
import type { Catalog } from './catalog';
import type { RateLimiter } from './rateLimiter';
import type { SourceCache } from './sourceCache';

export interface ServerContext {
  settings: Settings;
  logger: Logger;
  database: Database;
  events: EventBus;
  jobs: JobQueue;
  catalog: Catalog;
  sourceCache: SourceCache;
  rateLimiter: RateLimiter;
  getNow: () => Date;
}
