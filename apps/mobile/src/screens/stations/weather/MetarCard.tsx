/** The latest observation, decoded and raw. */
import type { Metar } from '@planeside/domain/weather';
import { getConfirmedCategory } from '@planeside/domain/weatherConditions';
import { isMetarStale } from '@planeside/domain/weatherRules';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ViewProps } from 'react-native';
import { FactRow } from '../../../components/ui/Card';
import { StatusChip } from '../../../components/ui/Chip';
import { Column, Row } from '../../../components/ui/Stack';
import { CategoryChip } from '../../../components/weather/CategoryChip';
import { UndecodedNotice, type ReportProps } from '../../../components/weather/WeatherNotices';
import { listMainFacts, listOtherFacts, type Fact } from './metarFacts';
import { PartCard, PartMessage, RawReport } from './PartCard';
import { WindDial } from './WindDial';

/** With less room than this beside the dial, the lines move below it. */
const MIN_FACT_WIDTH = 190;

function FactList({ facts, style }: { facts: Fact[] } & Pick<ViewProps, 'style'>) {
  if (facts.length === 0) return null;
  return (
    <Column gap="sm" style={style}>
      {facts.map((fact, index) => (
        <FactRow key={index} {...fact} />
      ))}
    </Column>
  );
}

function Observation({ metar }: { metar: Metar }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="sm">
      <Row wrap gap="md" justify="center">
        <WindDial wind={metar.wind} unit={metar.windUnit} />
        <FactList
          facts={listMainFacts(metar)}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_FACT_WIDTH * fontScale }}
        />
      </Row>
      <FactList facts={listOtherFacts(metar)} />
      <UndecodedNotice groups={metar.undecoded} />
    </Column>
  );
}

export function MetarCard({ report, now }: ReportProps) {
  const { t } = useTranslation();
  const { metar, metarRaw } = report;
  if (!metar || metar.isNil) {
    return (
      <PartCard report={report} now={now} part="metar">
        <PartMessage icon="remove-circle-outline" text={t('weather.metar.none')} />
        <RawReport text={metarRaw} />
      </PartCard>
    );
  }

  const isStale = isMetarStale(metar, now);
  const chip = isStale ? (
    <StatusChip tone="caution" label={t('weather.metar.stale')} />
  ) : (
    <CategoryChip category={getConfirmedCategory(metar)} isPartial={metar.isCategoryPartial} />
  );
  return (
    <PartCard
      report={report}
      now={now}
      part="metar"
      observedAt={metar.observedAt}
      accessory={chip}
      warning={isStale ? t('weather.metar.staleNotice') : undefined}
    >
      <Observation metar={metar} />
      <RawReport text={metarRaw} />
    </PartCard>
  );
}
