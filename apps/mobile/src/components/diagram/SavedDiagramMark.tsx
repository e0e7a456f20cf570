/** The green mark of a station whose diagram in force is on the device. */
import type { StationDetail } from '@planeside/domain/station';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { selectDiagram } from '../../services/diagrams/editionRules';
import { Icon } from '../ui/Icon';

export function SavedDiagramMark({ station, now }: { station: StationDetail; now: number }) {
  const { t } = useTranslation();
  const record = useStore(useAccount().diagrams.store.records, (records) => records.get(station.icao));
  if (!record || selectDiagram(station, record.editions, now)?.availability !== 'saved') return null;
  return (
    <View role="img" aria-label={t('diagram.savedMark')}>
      <Icon name="offline-pin" size={16} color="good" />
    </View>
  );
}
