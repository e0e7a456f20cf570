/** When to remind the user that a station has not received something, as the ETA nears. */
import { formatDayZulu, HOUR_MS, MINUTE_MS, toEpochMs } from '@planeside/domain/time';
import { i18n } from '../locales/i18n';
import type { Reminder } from '../platform/platform';
import type { TripView } from './outbox/tripViews';

export const REMINDER_ID_PREFIX = 'reminder:';

const LEAD_TIMES_MS = [6 * HOUR_MS, 90 * MINUTE_MS, 15 * MINUTE_MS];
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

/** `showAt` is by the device's clock, which is `clockOffsetMs` behind the server's. */
export function planReminders(unsentTrips: TripView[], clockOffsetMs: number): Reminder[] {
  return unsentTrips
    .flatMap(({ trip, delivery }) =>
      LEAD_TIMES_MS.map((leadTimeMs) => ({
        id: `${REMINDER_ID_PREFIX}${trip.id}:${leadTimeMs}`,
        tripId: trip.id,
        title: i18n.t(`delivery.reminderTitle.${delivery?.subject ?? 'request'}`, { tail: trip.tailNumber }),
        body: i18n.t('delivery.reminderBody', { eta: formatDayZulu(trip.etaUtc) }),
        showAt: toEpochMs(trip.etaUtc) - leadTimeMs - clockOffsetMs,
      })),
    )
    .filter((reminder) => reminder.showAt > Date.now())
    .sort((left, right) => left.showAt - right.showAt)
    .slice(0, MAX_REMINDER_COUNT);
}
