/** Keeps the stored NOTAMs current. Every instance runs this loop; the database decides which one pulls. */
import { SECOND_MS } from '@planeside/domain/time';
import { startLoop, type Stoppable } from '../core/loop';
import type { ServerContext } from '../services/context';
import { pullNotamsIfDue } from '../services/weather/notamPull';
import { createFaaNotamSource } from '../sources/faaNotams';

const CHECKS_PER_INTERVAL = 4;

/** Returns no worker when the operator has named no NOTAM source. */
export function startNotamWorkers({ database, logger, settings, getNow }: ServerContext): Stoppable[] {
  const { NOTAM_URL, NOTAM_CLIENT_ID, NOTAM_CLIENT_SECRET } = settings;
  if (!NOTAM_URL || !NOTAM_CLIENT_ID || !NOTAM_CLIENT_SECRET) return [];
  const source = createFaaNotamSource(NOTAM_URL, NOTAM_CLIENT_ID, NOTAM_CLIENT_SECRET);
  const intervalMs = settings.NOTAM_PULL_SECONDS * SECOND_MS;
  const puller = { database, logger, getNow, source, intervalMs };
  const checkIntervalMs = Math.min(intervalMs / CHECKS_PER_INTERVAL, SECOND_MS);
  return [startLoop('NOTAM pull', checkIntervalMs, logger, (signal) => pullNotamsIfDue(puller, signal))];
}
