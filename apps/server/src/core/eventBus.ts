/** Events between server instances and admin commands, over PostgreSQL's LISTEN and NOTIFY. */
import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS, type Queryable } from './database';
import type { Logger } from './logger';
import { startLoop } from './loop';

const CHANNELS = ['catalog_changed', 'notification_created', 'session_ended'] as const;
type Channel = (typeof CHANNELS)[number];

/** `reconnected` means that events may have been missed. */
export type EventBus = EventEmitter<Record<Channel, [payload: string]> & { reconnected: [] }>;

const HEALTH_CHECK_INTERVAL_MS = 1000;

/** Inside a transaction, the event is delivered on commit. `payload` must be under 8,000 bytes. */
export async function publishEvent(queryable: Queryable, channel: Channel, payload = ''): Promise<void> {
  await queryable.execute(sql`select pg_notify(${channel}, ${payload})`);
}

export async function startEventBus(databaseUrl: string, logger: Logger) {
  const events: EventBus = new EventEmitter();

  async function connectListener(): Promise<pg.Client> {
    const listener = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    listener.on('error', (err) => logger.warn({ err }, 'event listener connection lost'));
    listener.on('notification', ({ channel, payload = '' }) => events.emit(channel as Channel, payload));
    try {
      await listener.connect();
      await listener.query(CHANNELS.map((channel) => `listen ${channel}`).join(';'));
      return listener;
    } catch (error) {
      await listener.end();
      throw error;
    }
  }

  let client = await connectListener();

  // A query also detects a connection that a firewall dropped without closing it.
  async function reconnectIfLost(): Promise<void> {
    try {
      await client.query('select 1');
    } catch (err) {
      logger.warn({ err }, 'reconnecting the event listener');
      await client.end();
      client = await connectListener();
      events.emit('reconnected');
    }
  }
  const loop = startLoop('event listener', HEALTH_CHECK_INTERVAL_MS, logger, reconnectIfLost);

  async function stop(): Promise<void> {
    await loop.stop();
    await client.end();
  }
  return { events, stop };
}
