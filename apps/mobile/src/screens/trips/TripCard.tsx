/** One trip in My Trips, with its latest news. */
import { describeChanges } from '@planeside/domain/requestText';
import { formatStationTime, formatZulu } from '@planeside/domain/time';
import { isTripOpen } from '@planeside/domain/tripRules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TripTitleRow } from '../../components/trips/TripTitleRow';
import { TouchableCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStation } from '../../hooks/useNetwork';
import type { TripView } from '../../services/outbox/tripViews';
import { SPACE } from '../../theme/metrics';
import { EVENT_APPEARANCE } from './eventAppearance';
import { findLatestStationChange } from './stationChange';

function LatestNews({ trip, delivery }: TripView) {
  const { t } = useTranslation();
  if (delivery?.refusal)
    return <Notice tone="danger" icon="error" text={t(`delivery.refused.${delivery.subject}`)} />;
  if (delivery)
    return <Notice tone="caution" icon="schedule-send" text={t(`delivery.pending.${delivery.subject}`)} />;

  const stationChange = findLatestStationChange(trip);
  if (stationChange) {
    const changedLabels = describeChanges(stationChange.changes).map((change) => change.label);
    const summary =
      changedLabels.length > 0
        ? t('trips.changedFields', { fields: changedLabels.join(', ') })
        : t('trips.events.changed');
    return <Notice {...EVENT_APPEARANCE.changed} numberOfLines={2} text={stationChange.message ?? summary} />;
  }

  const event = trip.flightEvents.at(-1);
  if (!event || !isTripOpen(trip)) return null;
  return (
    <Notice
      {...EVENT_APPEARANCE[event.kind]}
      text={`${t(`trips.events.${event.kind}`)} ${formatZulu(event.time)}`}
    />
  );
}

export const TripCard = memo(function TripCard({ view }: { view: TripView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayoutSize();
  const { trip } = view;
  const { data: station } = useStation(trip.stationId);
  const stationTime = station && formatStationTime(trip.etaUtc, station.timezone);
  return (
    <TouchableCard onPress={() => navigation.navigate('Trip', { tripId: trip.id })} style={{ gap: SPACE.sm }}>
      <TripTitleRow
        view={view}
        destinationIcao={station?.icao}
        stationName={isWide ? station?.name : undefined}
      />
      <Row justify="space-between">
        <Text variant="detail" color="secondary">
          <Text variant="code">{formatZulu(trip.etaUtc)}</Text>
          {stationTime && ` · ${t('station.localTime', { time: stationTime })}`}
        </Text>
        <Text variant="codeLight" color="secondary">
          {trip.tailNumber}
        </Text>
      </Row>
      <LatestNews {...view} />
    </TouchableCard>
  );
});
