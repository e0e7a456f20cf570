/** The subject and body of mail that the user sends to a station. */
import type { Profile } from '@planeside/domain/profile';
import type { Station } from '@planeside/domain/station';
import { formatDayZulu } from '@planeside/domain/time';
import { formatTripText } from '@planeside/domain/tripText';
import { i18n } from '../locales/i18n';
import type { TripView } from './outbox/tripViews';

function composeSubject(station: Station, tripView: TripView | undefined): string {
  const names = { station: station.name, icao: station.icao };
  if (!tripView) return i18n.t('contact.mail.stationSubject', names);
  const { tailNumber, etaUtc, reference } = tripView.trip;
  return i18n.t('contact.mail.tripSubject', {
    ...names,
    tail: tailNumber,
    eta: formatDayZulu(etaUtc),
    reference,
  });
}

/** Spells out whatever the station has not received. Otherwise the user writes the message. */
function composeMessage(station: Station, tripView: TripView | undefined): string {
  if (!tripView?.delivery) return '';
  const { trip, delivery } = tripView;
  const isRefusedRequest = delivery.refusal && delivery.subject !== 'cancellation';
  const introduction = i18n.t(
    isRefusedRequest ? 'contact.mail.refused' : `contact.mail.unsent.${delivery.subject}`,
    {
      reference: trip.reference,
    },
  );
  return `${introduction}\n\n${formatTripText(trip, station)}`;
}

export function composeContactMail(station: Station, profile: Profile | undefined, tripView?: TripView) {
  const trip = tripView?.trip;
  const signature = [
    profile?.fullName || trip?.contactName,
    profile?.company || trip?.contactCompany,
    profile?.phone || trip?.contactPhone,
  ];
  const greeting = i18n.t('contact.mail.greeting', { station: station.name });
  return {
    subject: composeSubject(station, tripView),
    body: [greeting, composeMessage(station, tripView), signature.filter(Boolean).join('\n')].join('\n\n'),
  };
}
