/** What the TAF forecasts for a trip's ETA. Renders nothing unless the TAF covers it. */
import { formatTimestamp } from '@planeside/domain/time';
import type { Trip } from '@planeside/domain/trip';
import { isTripUpcoming } from '@planeside/domain/tripRules';
import { CONDITION_ELEMENTS } from '@planeside/domain/weatherConditions';
import { getForecastAt } from '@planeside/domain/weatherForecast';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useWeather } from '../../hooks/useWeather';
import { describeChange } from '../../utils/forecastText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CategoryChip } from './CategoryChip';
import { PeriodRow } from './PeriodRow';
import { OutdatedNotice, UndecodedNotice } from './WeatherNotices';

function ArrivalForecast({ trip, now }: { trip: Trip; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useWeather(trip.stationId).data;
  const taf = report?.taf;
  const forecast = taf && getForecastAt(taf, trip.etaUtc);
  if (!forecast) return null;

  const { prevailing, changes, flightCategory } = forecast;
  return (
    <Card
      title={t('weather.arrival.title')}
      accessory={<CategoryChip category={flightCategory} isPartial={prevailing.isCategoryPartial} />}
    >
      <OutdatedNotice report={report} part="taf" now={now} />
      <Text variant="rowTitle">
        {describeChange({ ...prevailing, statedElements: [...CONDITION_ELEMENTS] })}
      </Text>
      {changes.map((period, index) => (
        <PeriodRow key={index} period={period} />
      ))}
      <UndecodedNotice groups={taf.undecoded} />
      <Text variant="detail" color="secondary">
        {t('weather.arrival.source', { time: formatTimestamp(report.asOf.taf ?? report.fetchedAt, now) })}
      </Text>
      <Button
        variant="tint"
        icon="cloud-queue"
        label={t('weather.arrival.open')}
        onPress={() => navigation.navigate('Station', { stationId: trip.stationId, screen: 'Weather' })}
      />
    </Card>
  );
}

/** A past or cancelled trip shows no forecast and fetches none. */
export function ArrivalForecastCard({ trip }: { trip: Trip }) {
  const now = useNow();
  return isTripUpcoming(trip, now) && <ArrivalForecast trip={trip} now={now} />;
}
