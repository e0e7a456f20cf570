/** The detail of one of the operator's picks or of a guide entry. */
import type { GuideEntry } from '@planeside/domain/guide';
import { formatNumber, joinParts } from '@planeside/domain/requestText';
import type { StationDetail } from '@planeside/domain/station';
import { useTranslation } from 'react-i18next';
import { CopyButton } from '../../../components/CopyButton';
import { AsOfNotice } from '../../../components/FetchStatus';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { Button } from '../../../components/ui/Button';
import { Card, Divider } from '../../../components/ui/Card';
import { StackHeader } from '../../../components/ui/Header';
import { ListRow } from '../../../components/ui/ListRow';
import { CardColumns, ScrollBody } from '../../../components/ui/ScrollBody';
import { StateMessage } from '../../../components/ui/StateMessage';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useGuide } from '../../../hooks/useGuide';
import { useStation } from '../../../hooks/useNetwork';
import { usePlatform } from '../../../hooks/usePlatform';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  formatGroundDistance,
  getCompassPoint,
  listGuidePlaces,
  listPicks,
  type NearbyPlace,
} from '../../../services/nearbyPlaces';
import { showStationContacts } from '../../../stores/contactSheet';
import { BearingPlot } from './BearingPlot';

interface PlaceProps {
  station: StationDetail;
  place: NearbyPlace;
}

function RatingRow({ entry: { rating, reviewCount }, source }: { entry: GuideEntry; source: string }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={rating === null ? 'star-border' : 'star'}
      tone={rating === null ? 'neutral' : 'caution'}
      title={rating === null ? t('local.unrated') : t('local.rating', { rating: rating.toFixed(1) })}
      detail={joinParts(
        reviewCount !== null &&
          t('local.reviews', { count: reviewCount, formattedCount: formatNumber(reviewCount) }),
        t('local.credit', { source }),
      )}
    />
  );
}

function LocationCard({ station, place }: PlaceProps) {
  const { t } = useTranslation();
  const distance = formatGroundDistance(station, place);
  const direction = t(`local.directions.${getCompassPoint(station, place)}`);
  return (
    <Card title={t('local.location')}>
      <BearingPlot station={station} place={place} />
      <ListRow
        icon="near-me"
        title={t('local.direction', { distance, direction })}
        detail={t('local.straightLine')}
      />
      {place.kind === 'guide' && place.address !== null && (
        <>
          <Divider />
          <ListRow icon="place" title={place.address} accessory={<CopyButton value={place.address} />} />
        </>
      )}
    </Card>
  );
}

function SourceButton({ url, source }: { url: string; source: string }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const runAction = useAction();
  return (
    <Button
      icon="open-in-new"
      label={t('local.openSource', { source })}
      onPress={() => runAction('open guide link', () => platform.openUrl(url))}
    />
  );
}

function UnlistedPlace() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('local.place')} />}>
      <ScrollBody>
        <StateMessage drawing="places" title={t('local.missingTitle')} text={t('local.missingText')} />
      </ScrollBody>
    </Screen>
  );
}

function PlaceDetail({ station, placeId }: { station: StationDetail; placeId: string }) {
  const { t } = useTranslation();
  const pick = listPicks(station).find(({ id }) => id === placeId);
  const guide = useGuide(station.id, !pick);
  const place = pick ?? listGuidePlaces(guide.data).find(({ id }) => id === placeId);
  if (!place) {
    const isGuideKnown = guide.data && guide.data.status !== 'pending' && !guide.failure;
    return isGuideKnown ? <UnlistedPlace /> : <PendingScreen title={t('local.place')} state={guide} />;
  }

  const entry = place.kind === 'guide' ? place : null;
  const source = guide.data?.credit ?? '';
  const footer = entry?.url ? (
    <SourceButton url={entry.url} source={source} />
  ) : (
    <Button icon="call" label={t('local.askStation')} onPress={() => showStationContacts(station)} />
  );
  const summaryCard = (
    <Card title={t('local.about')}>
      {entry ? (
        <RatingRow entry={entry} source={source} />
      ) : (
        <ListRow
          icon="thumb-up"
          tone="caution"
          title={t('local.pick')}
          detail={t('local.recommendedBy', { station: station.name })}
        />
      )}
      {place.description ? (
        <Text variant="lead" selectable>
          {place.description}
        </Text>
      ) : null}
    </Card>
  );
  return (
    <Screen
      header={<StackHeader title={place.name} subtitle={joinParts(place.category, entry?.subcategory)} />}
      footer={footer}
    >
      <ScrollBody>
        {entry && <AsOfNotice state={guide} />}
        <CardColumns first={summaryCard} second={<LocationCard station={station} place={place} />} />
      </ScrollBody>
    </Screen>
  );
}

export function PlaceScreen({ route }: RootScreenProps<'Place'>) {
  const { t } = useTranslation();
  const stationState = useStation(route.params.stationId);
  if (!stationState.data) return <PendingScreen title={t('local.place')} state={stationState} />;
  return <PlaceDetail station={stationState.data} placeId={route.params.placeId} />;
}
