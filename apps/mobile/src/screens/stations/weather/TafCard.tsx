/** The airport's forecast: a category timeline, its periods in plain words, and the raw text. */
import { joinParts } from '@planeside/domain/requestText';
import { formatTimestamp, toEpochMs } from '@planeside/domain/time';
import type { Taf } from '@planeside/domain/weather';
import { listCategorySpans, listRemainingPeriods } from '@planeside/domain/weatherForecast';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { PeriodRow } from '../../../components/weather/PeriodRow';
import { UndecodedNotice, type ReportProps } from '../../../components/weather/WeatherNotices';
import { formatQuantity } from '../../../utils/conditionText';
import { formatHourRange, formatWeekdayHour } from '../../../utils/forecastText';
import { CategoryTimeline } from './CategoryTimeline';
import { PartCard, PartMessage, RawReport } from './PartCard';

/** Starts each change on a line of its own, as briefings print a TAF. */
function breakAtChanges(raw: string): string {
  return raw.replace(/\s+(FM\d{6}|BECMG|PROB\d\d(?: TEMPO| INTER)?|TEMPO|INTER)\b/g, '\n$1');
}

function DecodedTaf({ taf, now }: { taf: Taf | null; now: number }) {
  const { t } = useTranslation();
  if (!taf || taf.isNil) return <PartMessage icon="remove-circle-outline" text={t('weather.taf.none')} />;
  if (taf.isCancelled) return <Notice tone="caution" icon="warning" text={t('weather.taf.cancelled')} />;
  if (!taf.validFrom || !taf.validTo) return <UndecodedNotice groups={taf.undecoded} />;
  if (toEpochMs(taf.validTo) <= now) {
    return (
      <Notice
        tone="caution"
        icon="warning"
        text={t('weather.taf.expired', { time: formatTimestamp(taf.validTo, now) })}
      />
    );
  }

  const temperatures = taf.temperatures.map(({ kind, tempC, time }) =>
    t(`weather.taf.${kind}`, { temperature: formatQuantity(tempC, '°C'), time: formatWeekdayHour(time) }),
  );
  return (
    <>
      <CategoryTimeline spans={listCategorySpans(taf, now)} now={now} />
      {listRemainingPeriods(taf, now).map((period, index) => (
        <PeriodRow key={index} period={period} />
      ))}
      <UndecodedNotice groups={taf.undecoded} />
      <Text variant="detail" color="secondary">
        {joinParts(
          taf.issuedAt && t('weather.taf.issued', { time: formatTimestamp(taf.issuedAt, now) }),
          t('weather.taf.validity', { range: formatHourRange(taf.validFrom, taf.validTo) }),
          ...temperatures,
        )}
      </Text>
    </>
  );
}

export function TafCard({ report, now }: ReportProps) {
  const { t } = useTranslation();
  const { taf, tafRaw } = report;
  const revision = joinParts(
    taf?.isAmended ? t('weather.taf.amended') : null,
    taf?.isCorrected ? t('weather.taf.corrected') : null,
  );
  return (
    <PartCard
      report={report}
      now={now}
      part="taf"
      accessory={revision !== '' && <StatusChip tone="neutral" label={revision} />}
    >
      <DecodedTaf taf={taf} now={now} />
      <RawReport text={tafRaw && breakAtChanges(tafRaw)} />
    </PartCard>
  );
}
