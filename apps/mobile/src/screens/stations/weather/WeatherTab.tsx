/** Station Detail, Weather: METAR, the next 24 hours, TAF and NOTAMs. */
import type { StationDetail } from '@planeside/domain/station';
import { useTranslation } from 'react-i18next';
import { MissingData } from '../../../components/FetchStatus';
import { Notice } from '../../../components/ui/Notice';
import { CardColumns, ScrollBody } from '../../../components/ui/ScrollBody';
import { useIsPastFirstFrame } from '../../../hooks/useIsPastFirstFrame';
import { useNow } from '../../../hooks/useNow';
import { useWeather } from '../../../hooks/useWeather';
import { HourlyCard } from './HourlyCard';
import { MetarCard } from './MetarCard';
import { NotamCard } from './NotamCard';
import { TafCard } from './TafCard';

export function WeatherTab({ station }: { station: StationDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const weather = useWeather(station.id);
  const isPastFirstFrame = useIsPastFirstFrame();
  const report = weather.data;
  return (
    <ScrollBody onRefresh={weather.refetch}>
      <Notice tone="caution" icon="info" text={t('weather.banner')} />
      {report ? (
        <CardColumns
          first={
            <>
              <MetarCard report={report} now={now} />
              <HourlyCard report={report} now={now} isUS={station.isUS} />
              {isPastFirstFrame && <TafCard report={report} now={now} />}
            </>
          }
          second={isPastFirstFrame && <NotamCard report={report} now={now} />}
        />
      ) : (
        <MissingData state={weather} cardCount={3} lineCount={5} />
      )}
    </ScrollBody>
  );
}
