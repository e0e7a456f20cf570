/** What is worth knowing about an ETA but does not block it: a closed station, or a possible duplicate. */
import { getOpeningStatus } from '@planeside/domain/openingHours';
import type { StationDetail } from '@planeside/domain/station';
import { formatZulu, HOUR_MS, toEpochMs } from '@planeside/domain/time';
import { useTranslation } from 'react-i18next';
import { useTripViews } from '../../hooks/useTrips';
import { Notice } from '../ui/Notice';

const DUPLICATE_WINDOW_MS = 3 * HOUR_MS;

interface EtaNoticesProps {
  station: StationDetail;
  tripId: string;
  tailNumber: string;
  etaUtc: string;
}

export function EtaNotices({ station, tripId, tailNumber, etaUtc }: EtaNoticesProps) {
  const { t } = useTranslation();
  const similarTrip = useTripViews().upcoming.find(
    ({ trip }) =>
      trip.id !== tripId &&
      trip.stationId === station.id &&
      trip.tailNumber === tailNumber &&
      Math.abs(toEpochMs(trip.etaUtc) - toEpochMs(etaUtc)) <= DUPLICATE_WINDOW_MS,
  )?.trip;

  return (
    <>
      {getOpeningStatus(station, etaUtc)?.isOpen === false && (
        <Notice tone="caution" icon="bedtime" text={t('prearrival.outsideHours', { hours: station.hours })} />
      )}
      {similarTrip && (
        <Notice
          tone="caution"
          icon="content-copy"
          text={t('prearrival.possibleDuplicate', {
            tail: tailNumber,
            time: formatZulu(similarTrip.etaUtc),
            reference: similarTrip.reference,
          })}
        />
      )}
    </>
  );
}
