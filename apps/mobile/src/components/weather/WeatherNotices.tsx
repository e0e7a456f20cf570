/** Warnings that a part of the weather is old, or was not fully decoded. */
import { formatTimestamp } from '@planeside/domain/time';
import type { WeatherPart, WeatherReport } from '@planeside/domain/weather';
import { isPartOutdated } from '@planeside/domain/weatherRules';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

export interface ReportProps {
  report: WeatherReport;
  now: number;
}

export function OutdatedNotice({ report, part, now }: ReportProps & { part: WeatherPart }) {
  const { t } = useTranslation();
  const asOf = report.asOf[part];
  if (!asOf || !isPartOutdated(report, part, now)) return null;
  return (
    <Notice
      tone="caution"
      icon="history"
      text={t('weather.outdated', { time: formatTimestamp(asOf, now) })}
    />
  );
}

export function UndecodedNotice({ groups }: { groups: string[] }) {
  const { t } = useTranslation();
  if (groups.length === 0) return null;
  return (
    <Notice tone="neutral" icon="help-outline" text={t('weather.undecoded', { groups: groups.join(' ') })} />
  );
}
