/** The "Save all" button, which gives way to its progress and a way to cancel. */
import type { StationDetail } from '@planeside/domain/station';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { createStyleHook } from '../../hooks/useTheme';
import type { BulkProgress } from '../../services/diagrams/bulkSave';
import { planSaveAll } from '../../services/diagrams/inventory';
import { showToast } from '../../stores/toasts';
import { RADIUS } from '../../theme/metrics';
import { formatByteCount } from '../../utils/byteCount';

function SaveProgress({ progress, onCancel }: { progress: BulkProgress; onCancel: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icao, completedCount, totalCount } = progress;
  return (
    <Row gap="lg" style={styles.progress}>
      <Column grow gap="sm">
        <Text variant="label">
          {t('diagram.offline.progress', { icao, position: completedCount + 1, total: totalCount })}
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label={t('diagram.offline.progressLabel')}
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={completedCount}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${(100 * completedCount) / totalCount}%` }]} />
        </View>
      </Column>
      <Button variant="tint" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

export function SaveAllDiagrams({ stations }: { stations: StationDetail[] }) {
  const { t } = useTranslation();
  const { diagrams } = useAccount();
  const runAction = useAction();
  const now = useNow();
  const records = useStore(diagrams.store.records);
  const progress = useStore(diagrams.progress);
  if (progress) return <SaveProgress progress={progress} onCancel={diagrams.cancelSaveAll} />;

  const { unsavedStations, byteCount } = planSaveAll(stations, records, now);
  if (unsavedStations.length === 0)
    return <Notice tone="good" icon="offline-pin" text={t('diagram.offline.allSaved')} />;

  async function saveAll(): Promise<void> {
    const failure = await diagrams.saveAll(unsavedStations);
    if (failure) showToast(t(`diagram.offline.failures.${failure}`));
  }
  return (
    <Button
      icon="download"
      label={t('diagram.offline.saveAll', { size: formatByteCount(byteCount) })}
      onPress={() => runAction('save all diagrams', saveAll)}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  progress: { minHeight: 48 },
  track: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden', backgroundColor: palette.cardBorder },
  bar: { height: '100%', backgroundColor: palette.action },
}));
