/** Offline diagrams: what is saved on the device, with Save all and Remove. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { IconButton } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { StackHeader } from '../../components/ui/Header';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { ConfirmDialog } from '../../components/ui/Sheet';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSaveReasons } from '../../hooks/useDiagramSync';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useSavedAirports } from '../../hooks/useSavedAirports';
import type { SavedAirport } from '../../services/diagrams/inventory';
import { SaveAllDiagrams } from './SaveAllDiagrams';
import { SavedAirportRow } from './SavedAirportRow';

function getIcao(airport: SavedAirport): string {
  return airport.icao;
}

/** Removal is confirmed because it cannot be undone without a connection. */
function RemovalDialog({ icaos, onClose }: { icaos: string[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { diagrams } = useAccount();
  const runAction = useAction();
  const reasons = useSaveReasons();
  const count = icaos.length;
  return (
    <ConfirmDialog
      isDestructive
      title={t('diagram.offline.confirmTitle', { count, icao: icaos[0] })}
      text={t('diagram.offline.confirmText', { count })}
      confirmLabel={t('diagram.offline.confirm')}
      onConfirm={() => {
        diagrams.cancelSaveAll();
        runAction('remove diagrams', () => diagrams.removeDiagrams(icaos, reasons));
        onClose();
      }}
      onCancel={onClose}
    />
  );
}

export function OfflineDiagramsScreen() {
  const { t } = useTranslation();
  const { store } = useAccount().diagrams;
  const runAction = useAction();
  const { isWide } = useLayoutSize();
  const now = useNow();
  const network = useNetwork();
  const { airports, summary } = useSavedAirports();
  const [icaosToRemove, setIcaosToRemove] = useState<string[] | null>(null);
  useEffect(() => runAction('check diagram files', store.reconcileFiles), [runAction, store]);

  const title = t('diagram.offline.title');
  const stations = network.data;
  if (!stations) return <PendingScreen title={title} state={network} />;

  const removeAllButton = airports.length > 0 && (
    <IconButton
      variant="header"
      icon="delete-sweep"
      label={t('diagram.offline.removeAll')}
      onPress={() => setIcaosToRemove(airports.map(getIcao))}
    />
  );
  return (
    <Screen
      header={<StackHeader title={title} subtitle={summary} accessory={removeAllButton} />}
      footer={
        stations.some((station) => station.diagrams.length > 0) && <SaveAllDiagrams stations={stations} />
      }
    >
      {airports.length === 0 ? (
        <ScrollBody>
          <StateMessage
            drawing="diagram"
            title={t('diagram.offline.emptyTitle')}
            text={t('diagram.offline.explanation')}
          />
        </ScrollBody>
      ) : (
        <CardList
          sections={[{ title: t('diagram.offline.savedHeading'), items: airports }]}
          columnCount={isWide ? 2 : 1}
          getKey={getIcao}
          renderItem={(airport) => (
            <SavedAirportRow
              airport={airport}
              stations={stations.filter((station) => station.icao === airport.icao)}
              now={now}
              onRemove={() => setIcaosToRemove([airport.icao])}
            />
          )}
          onRefresh={network.refetch}
        />
      )}
      {icaosToRemove && <RemovalDialog icaos={icaosToRemove} onClose={() => setIcaosToRemove(null)} />}
    </Screen>
  );
}
