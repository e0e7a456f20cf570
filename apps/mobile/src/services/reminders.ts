/** When to remind the user that a station has not received something, as the ETA nears. */
import { formatDayZulu, HOUR_MS, MINUTE_MS, toEpochMs } from '@planeside/domain/time';
import { i18n } from '../locales/i18n';
import type { Reminder } from '../platform/platform';
import type { TripView } from './outbox/tripViews';

export const REMINDER_ID_PREFIX = 'reminder:';

const LEAD_TIMES_MS = [6 * HOUR_MS, 90 * MINUTE_MS, 15 * MINUTE_MS];
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

/** While a change of the ETA is unsent, the station still expects the aircraft at the previous one. */
function listEtas({ trip, delivery }: TripView): string[] {
  const stationEta = delivery?.changes.find(({ field }) => field === 'etaUtc')?.from;
  return typeof stationEta === 'string' ? [stationEta, trip.etaUtc] : [trip.etaUtc];
}

/** `showAt` is by the device's clock, which is `clockOffsetMs` behind the server's. */
export function planReminders(unsentTrips: TripView[], clockOffsetMs: number): Reminder[] {
  function planReminder(view: TripView, leadTimeMs: number): Reminder[] {
    const { trip, delivery } = view;
    const futureTimes = listEtas(view)
      .map((eta) => toEpochMs(eta) - leadTimeMs - clockOffsetMs)
      .filter((time) => time > Date.now());
    if (futureTimes.length === 0) return [];
    return [
      {
        id: `${REMINDER_ID_PREFIX}${trip.id}:${leadTimeMs}`,
        tripId: trip.id,
        title: i18n.t(`delivery.reminderTitle.${delivery?.subject ?? 'request'}`, { tail: trip.tailNumber }),
        body: i18n.t('delivery.reminderBody', { eta: formatDayZulu(trip.etaUtc) }),
        showAt: Math.min(...futureTimes),
      },
    ];
  }

  return unsentTrips
    .flatMap((view) => LEAD_TIMES_MS.flatMap((leadTimeMs) => planReminder(view, leadTimeMs)))
    .sort((left, right) => left.showAt - right.showAt)
    .slice(0, MAX_REMINDER_COUNT);
}
