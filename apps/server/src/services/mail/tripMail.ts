/** The wording of mail about a trip: to the station for a user's change, to the user for an answer. */
import type { TripSnapshot } from '@planeside/domain/backOffice';
import { describeChanges, describeRequest, joinParts } from '@planeside/domain/requestText';
import type { Station } from '@planeside/domain/station';
import { formatDayZulu } from '@planeside/domain/time';
import type { TimelineKind } from '@planeside/domain/trip';
import { isStationAnswer } from '@planeside/domain/tripLifecycle';
import { describeFlight } from '@planeside/domain/tripText';
import type { TripMailJob } from '../../core/jobQueue';
import type { MailBody } from './layout';

const HEADINGS: Record<TimelineKind, string> = {
  submitted: 'Pre-arrival request',
  amended: 'Amended request',
  cancelled: 'Cancelled request',
  confirmed: 'Confirmed by the station',
  changed: 'Changed by the station',
  completed: 'Completed trip',
};

export function getMailRecipient(kind: TimelineKind): TripMailJob['recipient'] {
  return isStationAnswer(kind) ? 'user' : 'station';
}

export function composeTripMail(
  trip: TripSnapshot,
  station: Pick<Station, 'name' | 'icao' | 'timezone'>,
): MailBody & { subject: string } {
  const { kind, message, changes } = trip.change;
  const heading = `${HEADINGS[kind]}: ${trip.reference}`;
  if (trip.userId === null) {
    return {
      subject: joinParts(heading, station.icao),
      heading,
      paragraphs: ['The sender has since deleted their account, so only the reference remains.'],
    };
  }

  const changedRows = describeChanges(changes).map(({ label, from, to }) => ({
    label,
    value: `${to} (was ${from})`,
  }));
  return {
    subject: joinParts(heading, trip.tailNumber, `${station.icao} ${formatDayZulu(trip.etaUtc)}`),
    heading,
    paragraphs: message ? [message] : [],
    sections: [
      { title: 'What changed', rows: changedRows },
      { title: 'Flight', rows: describeFlight(trip, station) },
      { title: kind === 'cancelled' ? 'No longer needed' : 'Request', rows: describeRequest(trip) },
    ],
  };
}
