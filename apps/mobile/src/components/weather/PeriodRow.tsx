/** One period of a TAF in plain words. */
import type { TafPeriod } from '@planeside/domain/weather';
import { getConfirmedCategory } from '@planeside/domain/weatherConditions';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../hooks/useTheme';
import { SPACE } from '../../theme/metrics';
import { describeChange, describePeriodKind, formatHourRange } from '../../utils/forecastText';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { getCategoryTone } from './CategoryChip';

export function PeriodRow({ period }: { period: TafPeriod }) {
  const { t } = useTranslation();
  const category = getConfirmedCategory(period);
  const tone = getCategoryTone(category);
  const frame = { paddingLeft: SPACE.md, borderLeftWidth: 3, borderLeftColor: usePalette()[tone] };
  return (
    <Column accessible style={frame}>
      <Row align="baseline">
        <Text variant="detail" color="secondary" grow>
          {`${describePeriodKind(period)} · ${formatHourRange(period.from, period.changeEndsAt ?? period.to)}`}
        </Text>
        <Text variant="caption" color={tone}>
          {category ?? t('weather.unknown')}
        </Text>
      </Row>
      <Text variant="bodyStrong">{describeChange(period)}</Text>
    </Column>
  );
}
