/** A trip's status changes and flight events, newest first. */
import { formatTimestamp } from '@planeside/domain/time';
import type { Trip } from '@planeside/domain/trip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChangeList } from '../../components/trips/ChangeList';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../hooks/useNow';
import { createStyleHook } from '../../hooks/useTheme';
import { SPACE } from '../../theme/metrics';
import { EVENT_APPEARANCE } from './eventAppearance';
import { findLatestStationChange } from './stationChange';

export function TimelineCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const flightEntries = trip.flightEvents.map((event) => ({ ...event, message: event.note, changes: [] }));
  // The latest station change has a card of its own above, with its message and values.
  const stationChange = findLatestStationChange(trip);
  const statusEntries = trip.timeline.map((entry) =>
    entry === stationChange ? { ...entry, message: null, changes: [] } : entry,
  );
  const entries = [...statusEntries, ...flightEntries].sort(
    (left, right) => Date.parse(right.time) - Date.parse(left.time),
  );
  if (entries.length === 0) return null;

  return (
    <Card title={t('trips.timeline')}>
      <View>
        {entries.map(({ id, kind, time, message, changes }, index) => {
          const isLast = index === entries.length - 1;
          return (
            <Row key={`${kind}:${id}`} gap="md" align="stretch">
              <Column align="center">
                <IconTile
                  name={EVENT_APPEARANCE[kind].icon}
                  tone={EVENT_APPEARANCE[kind].tone}
                  size={28}
                  isRound
                />
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column grow gap="xs" style={[styles.entry, isLast && styles.lastEntry]}>
                <Row justify="space-between" wrap style={styles.titleRow}>
                  <Text variant="bodyStrong">{t(`trips.events.${kind}`)}</Text>
                  <Text variant="codeLight" color="secondary">
                    {formatTimestamp(time, now)}
                  </Text>
                </Row>
                {message !== null && (
                  <Text selectable variant="detail" color="secondary">
                    {message}
                  </Text>
                )}
                <ChangeList changes={changes} />
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  connector: { flex: 1, width: 2, backgroundColor: palette.cardBorder },
  entry: { paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  lastEntry: { paddingBottom: 0 },
  titleRow: { rowGap: 0 },
}));
