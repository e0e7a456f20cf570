/** What surrounds the tabs of Station Detail: the header with the star, and the Pre-arrival button. */
import { joinParts } from '@planeside/domain/requestText';
import type { StationDetail } from '@planeside/domain/station';
import { formatStationTime, formatZulu } from '@planeside/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Screen } from '../../components/Screen';
import { Button, IconButton } from '../../components/ui/Button';
import { StackHeader } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { useFavorites } from '../../hooks/useFavorites';
import { useNow } from '../../hooks/useNow';

// In a narrower window, the IATA code would wrap the times onto a second line.
const MIN_WIDTH_FOR_IATA = 360;

function StationHeader({ station }: { station: StationDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const { favoriteIds, setFavorite } = useFavorites();
  const isFavorite = favoriteIds.has(station.id);
  const time = formatStationTime(now, station.timezone);
  const iata = useWindowDimensions().width >= MIN_WIDTH_FOR_IATA ? station.iata : null;
  return (
    <StackHeader
      title={station.name}
      code={station.icao}
      subtitle={joinParts(iata, time && t('station.localTime', { time }), formatZulu(now))}
      accessory={
        <IconButton
          variant="header"
          icon={isFavorite ? 'star' : 'star-border'}
          color={isFavorite ? 'onHeaderAccent' : 'onHeader'}
          label={t(isFavorite ? 'station.removeFavorite' : 'station.addFavorite')}
          onPress={() => setFavorite(station.id, !isFavorite)}
        />
      }
    />
  );
}

export function StationFrame({ station, children }: { station: StationDetail; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = station.retired ? (
    <Notice tone="caution" icon="info" text={t('station.retired')} />
  ) : (
    <Button
      icon="flight-land"
      label={t('station.preArrival')}
      onPress={() => navigation.navigate('PreArrival', { stationId: station.id })}
    />
  );
  return (
    <Screen header={<StationHeader station={station} />} footer={footer}>
      {children}
    </Screen>
  );
}
