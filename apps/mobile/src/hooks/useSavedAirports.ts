/** The airports whose diagrams are on the device. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { sumByteCounts } from '../services/diagrams/editionRules';
import { listSavedAirports, type SavedAirport } from '../services/diagrams/inventory';
import { formatByteCount } from '../utils/byteCount';
import { useAccount } from './useAccount';

/** `summary` reads `3 airports · 2.1 MB`. */
export function useSavedAirports(): { airports: SavedAirport[]; summary: string } {
  const { t } = useTranslation();
  const records = useStore(useAccount().diagrams.store.records);
  return useMemo(() => {
    const airports = listSavedAirports(records);
    const size = formatByteCount(sumByteCounts(airports.flatMap((airport) => airport.editions)));
    return { airports, summary: t('diagram.offline.summary', { count: airports.length, size }) };
  }, [t, records]);
}
