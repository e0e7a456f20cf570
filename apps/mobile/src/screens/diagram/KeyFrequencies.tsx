/** The frequencies used on the ground. Pressing one opens the whole table. */
import { listFrequencyEntries, type FrequencyEntry } from '@planeside/domain/frequencies';
import type { StationDetail } from '@planeside/domain/station';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FrequencyCard } from '../../components/diagram/FrequencyCard';
import { AsOfNotice } from '../../components/FetchStatus';
import { TouchableCard } from '../../components/ui/Card';
import { Sheet } from '../../components/ui/Sheet';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useStation } from '../../hooks/useNetwork';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useIsLandscape } from './useIsLandscape';

/** In order of preference. */
const KEY_KINDS: FrequencyEntry['kind'][] = ['weather', 'tower', 'ground', 'ramp', 'handling', 'delivery'];
const MAX_TILE_COUNT = 3;
const TILE_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** The first frequency of each key kind, with the number of others of that kind. */
function listKeyEntries({ frequencies }: StationDetail) {
  const entries = listFrequencyEntries(frequencies);
  return KEY_KINDS.flatMap((kind) => {
    const [first, ...others] = entries.filter((entry) => entry.kind === kind);
    return first ? { ...first, otherCount: others.length } : [];
  }).slice(0, MAX_TILE_COUNT);
}

export function KeyFrequencies({ station }: { station: StationDetail }) {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const [isTableOpen, setTableOpen] = useState(false);
  const stationState = useStation(station.id);
  const keyEntries = listKeyEntries(station);
  if (keyEntries.length === 0) return null;

  return (
    <View style={isLandscape ? styles.column : styles.row}>
      {keyEntries.map(({ kind, title, qualifier, mhzText, otherCount }) => (
        <TouchableCard
          key={kind}
          accessibilityHint={t('diagram.showFrequencies')}
          onPress={() => setTableOpen(true)}
          style={[styles.tile, !isLandscape && styles.rowTile]}
        >
          <Text variant="detail" color="secondary" {...TILE_TEXT_PROPS}>
            {`${title} ${qualifier}`.trim()}
          </Text>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="code" {...TILE_TEXT_PROPS}>
              {mhzText}
            </Text>
            {otherCount > 0 && (
              <Text variant="caption" color="action" {...TILE_TEXT_PROPS}>{`+${otherCount}`}</Text>
            )}
          </Row>
        </TouchableCard>
      ))}
      {isTableOpen && (
        <Sheet title={station.name} onClose={() => setTableOpen(false)}>
          <FrequencyCard frequencies={station.frequencies} />
          <AsOfNotice state={stationState} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  column: { width: 120, justifyContent: 'center', gap: SPACE.sm },
  tile: { gap: 0, paddingHorizontal: 10, paddingVertical: 6, borderRadius: RADIUS.control },
  rowTile: { flexGrow: 1, flexShrink: 1, minWidth: 90 },
});
