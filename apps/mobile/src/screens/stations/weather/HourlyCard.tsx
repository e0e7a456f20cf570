/** The forecast strip: temperature, wind and visibility for each of the next 24 hours. */
import { HOUR_MS, toEpochMs } from '@planeside/domain/time';
import type { ForecastHour } from '@planeside/domain/weather';
import type { Conditions } from '@planeside/domain/weatherConditions';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { ReportProps } from '../../../components/weather/WeatherNotices';
import { useAction } from '../../../hooks/useAction';
import { usePlatform } from '../../../hooks/usePlatform';
import { MIN_TARGET_SIZE, SPACE } from '../../../theme/metrics';
import { convertSpeed, formatDirection, formatQuantity } from '../../../utils/conditionText';
import { formatHourlyVisibility, formatZuluHour } from '../../../utils/forecastText';
import { PartCard, PartMessage } from './PartCard';

const HOUR_COUNT = 24;
const ARROW_SIZE = 16;
const MISSING_VALUE = '–';
// The forecast's license requires both links beside it.
const CREDIT_URL = 'https://open-meteo.com/';
const LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

type Units = Pick<Conditions, 'windUnit' | 'visibilityUnit'>;

function HourColumn({ hour, windUnit, visibilityUnit }: { hour: ForecastHour } & Units) {
  const { t } = useTranslation();
  const { tempC, windKt, windDir, visibilityKm } = hour;
  const time = formatZuluHour(hour.time);
  const temperature = tempC === null ? null : `${Math.round(tempC)}°C`;
  const speed = windKt === null ? null : formatQuantity(convertSpeed(windKt, windUnit), windUnit);
  const visibility = visibilityKm === null ? null : formatHourlyVisibility(visibilityKm, visibilityUnit);
  const unknown = t('weather.unknown');
  const label = t('weather.forecast.hour', {
    time,
    temperature: temperature ?? unknown,
    wind: `${windDir === null ? '' : formatDirection(windDir)} ${speed ?? unknown}`,
    visibility: visibility ?? unknown,
  });
  return (
    <Column accessible role="group" aria-label={label} align="center" gap="xs" style={styles.hour}>
      <Text variant="codeLight" color="secondary">
        {time}
      </Text>
      <Text variant="rowTitle">{temperature ?? MISSING_VALUE}</Text>
      {/* The arrow points downwind. */}
      <View style={[styles.arrow, { transform: [{ rotate: `${(windDir ?? 0) + 180}deg` }] }]}>
        {windDir !== null && <Icon name="navigation" size={ARROW_SIZE} />}
      </View>
      <Text variant="detail" color="secondary">
        {speed ?? MISSING_VALUE}
      </Text>
      <Text variant="detail" color="secondary">
        {visibility ?? MISSING_VALUE}
      </Text>
    </Column>
  );
}

function CreditLink({ label, url }: { label: string; url: string }) {
  const platform = usePlatform();
  const runAction = useAction();
  return (
    <Touchable
      role="link"
      onPress={() => runAction('open credit', () => platform.openUrl(url))}
      style={styles.link}
    >
      <Text variant="detail" color="secondary" style={styles.linkText}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `isUS` selects the units when the airport has no report to take them from. */
export function HourlyCard({ report, now, isUS }: ReportProps & { isUS: boolean }) {
  const { t } = useTranslation();
  const hours = (report.forecast ?? [])
    .filter(({ time }) => toEpochMs(time) + HOUR_MS > now)
    .slice(0, HOUR_COUNT);
  const units: Units = {
    windUnit: report.metar?.windUnit ?? 'kt',
    visibilityUnit: report.metar?.visibilityUnit ?? (isUS ? 'SM' : 'm'),
  };
  return (
    <PartCard report={report} now={now} part="forecast">
      {hours.length === 0 ? (
        <PartMessage icon="remove-circle-outline" text={t('weather.forecast.ended')} />
      ) : (
        <View>
          <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
            {hours.map((hour) => (
              <HourColumn key={hour.time} hour={hour} {...units} />
            ))}
          </ScrollView>
          <Row wrap justify="space-between" style={styles.credits}>
            <CreditLink label={t('weather.forecast.credit')} url={CREDIT_URL} />
            <CreditLink label={t('weather.forecast.license')} url={LICENSE_URL} />
          </Row>
        </View>
      )}
    </PartCard>
  );
}

const styles = StyleSheet.create({
  hour: { minWidth: 58, paddingHorizontal: 6 },
  arrow: { width: ARROW_SIZE, height: ARROW_SIZE },
  credits: { rowGap: 0, marginBottom: -SPACE.md },
  link: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  linkText: { fontSize: 12, textDecorationLine: 'underline' },
});
