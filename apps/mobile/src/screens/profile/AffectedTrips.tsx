/** Names the trips that signing out or deleting the account would affect. */
import { joinParts } from '@planeside/domain/requestText';
import { formatDayZulu } from '@planeside/domain/time';
import type { Trip } from '@planeside/domain/trip';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useNetwork } from '../../hooks/useNetwork';

// Few, because the dialog's buttons come after the list.
const MAX_LISTED_TRIPS = 4;

/** Renders nothing without trips. */
export function AffectedTrips({ warning, trips }: { warning: string; trips: Trip[] }) {
  const { t } = useTranslation();
  const { stationById } = useNetwork();
  if (trips.length === 0) return null;
  const sortedTrips = [...trips].sort((left, right) => Date.parse(left.etaUtc) - Date.parse(right.etaUtc));
  return (
    <Card>
      <Notice tone="caution" icon="warning" text={warning} />
      {sortedTrips.slice(0, MAX_LISTED_TRIPS).map((trip) => (
        <Column key={trip.id} accessible>
          <Text variant="bodyStrong">
            {joinParts(stationById.get(trip.stationId)?.name, trip.tailNumber)}
          </Text>
          <Text variant="codeLight" color="secondary">
            {joinParts(trip.reference, formatDayZulu(trip.etaUtc))}
          </Text>
        </Column>
      ))}
      {trips.length > MAX_LISTED_TRIPS && (
        <Text color="secondary">{t('profile.moreTrips', { count: trips.length - MAX_LISTED_TRIPS })}</Text>
      )}
    </Card>
  );
}
