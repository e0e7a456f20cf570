/** A TAF's flight categories from now to its end. A span grows with its length but always fits its word. */
import { joinParts } from '@planeside/domain/requestText';
import { formatWeekday, MINUTE_MS } from '@planeside/domain/time';
import type { CategorySpan } from '@planeside/domain/weatherForecast';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { getCategoryTone } from '../../../components/weather/CategoryChip';
import { usePalette } from '../../../hooks/useTheme';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { formatHourRange, formatWeekdayHour, formatZuluHour } from '../../../utils/forecastText';

interface SpanColumnProps {
  span: CategorySpan;
  startLabel: string;
  /** Neighbors that differ only in their temporary category are drawn as one bar. */
  joinsPrevious: boolean;
  joinsNext: boolean;
}

function SpanColumn({ span, startLabel, joinsPrevious, joinsNext }: SpanColumnProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fromMs, toMs, flightCategory, temporaryCategory } = span;
  const tone = getCategoryTone(flightCategory);
  const temporaryTone = getCategoryTone(temporaryCategory);
  const word = flightCategory ?? t('weather.unknown');
  const label = joinParts(
    formatHourRange(fromMs, toMs),
    word,
    temporaryCategory && t('weather.taf.atTimes', { category: temporaryCategory }),
  );
  return (
    <Column
      accessible
      role="group"
      aria-label={label}
      style={[styles.span, { flexGrow: (toMs - fromMs) / MINUTE_MS }]}
    >
      <Text variant="caption" color="secondary" style={styles.startLabel}>
        {startLabel}
      </Text>
      <View
        style={[
          styles.bar,
          joinsPrevious && styles.joinedStart,
          joinsNext && styles.joinedEnd,
          { backgroundColor: palette[`${tone}Tint`] },
        ]}
      >
        <Text variant="caption" color={tone}>
          {joinsPrevious ? '\u00a0' : word}
        </Text>
      </View>
      {temporaryCategory && (
        <View style={[styles.bar, styles.temporaryBar, { borderColor: palette[temporaryTone] }]}>
          <Text variant="caption" color={temporaryTone}>
            {temporaryCategory}
          </Text>
        </View>
      )}
    </Column>
  );
}

export function CategoryTimeline({ spans, now }: { spans: CategorySpan[]; now: number }) {
  const { t } = useTranslation();
  if (spans.length === 0) return null;

  function formatStart({ fromMs }: CategorySpan, previousMs: number): string {
    if (fromMs === now) return t('weather.taf.now');
    return formatWeekday(fromMs) === formatWeekday(previousMs)
      ? formatZuluHour(fromMs)
      : formatWeekdayHour(fromMs);
  }
  return (
    <Column gap="xs">
      <ScrollView
        horizontal
        tabIndex={0}
        role="group"
        aria-label={t('weather.taf.timeline')}
        contentContainerStyle={styles.timeline}
      >
        {spans.map((span, index) => (
          <SpanColumn
            key={span.toMs}
            span={span}
            startLabel={formatStart(span, spans[index - 1]?.fromMs ?? now)}
            joinsPrevious={spans[index - 1]?.flightCategory === span.flightCategory}
            joinsNext={spans[index + 1]?.flightCategory === span.flightCategory}
          />
        ))}
      </ScrollView>
      {spans.some((span) => span.temporaryCategory) && (
        <Text variant="detail" color="secondary" align="right">
          {t('weather.taf.legend')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  timeline: { flexGrow: 1 },
  span: { gap: SPACE.xs },
  startLabel: { paddingRight: 6 },
  bar: { alignItems: 'flex-start', marginRight: 2, padding: 6, borderRadius: RADIUS.chip },
  joinedStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  joinedEnd: { marginRight: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  temporaryBar: { paddingVertical: 1, borderWidth: 1, borderStyle: 'dashed' },
});
