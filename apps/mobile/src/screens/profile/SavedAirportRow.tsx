/** One airport in Offline diagrams: its stations, size and currency, and a Remove button. */
import { getEditionCurrency } from '@planeside/domain/diagramRules';
import { joinParts } from '@planeside/domain/requestText';
import type { StationDetail } from '@planeside/domain/station';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IcaoTile } from '../../components/StationRow';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { selectDiagram, sumByteCounts, type DiagramSelection } from '../../services/diagrams/editionRules';
import type { SavedAirport } from '../../services/diagrams/inventory';
import { SPACE } from '../../theme/metrics';
import { formatByteCount } from '../../utils/byteCount';

interface SavedAirportRowProps {
  airport: SavedAirport;
  /** Empty when no station has the airport's ICAO code any more. */
  stations: StationDetail[];
  now: number;
  onRemove: () => void;
}

function findWarning({ availability, edition }: DiagramSelection, now: number) {
  if (availability !== 'saved') return 'superseded';
  const { state } = getEditionCurrency(edition, now);
  return state === 'expired' || state === 'aging' ? state : null;
}

export function SavedAirportRow({
  airport: { icao, editions },
  stations,
  now,
  onRemove,
}: SavedAirportRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [station] = stations;
  const selection = station && selectDiagram(station, editions, now);
  const warning = selection && findWarning(selection, now);

  const summary = (
    <>
      <IcaoTile icao={icao} />
      <Column grow>
        <Text variant="rowTitle" numberOfLines={2}>
          {station ? stations.map(({ name }) => name).join(', ') : t('diagram.offline.unlisted')}
        </Text>
        <Text variant="detail" color="secondary">
          {joinParts(
            selection && t(`diagram.kinds.${selection.edition.kind}`),
            formatByteCount(sumByteCounts(editions)),
          )}
        </Text>
        {warning && (
          <Text variant="label" color="caution">
            {t(`diagram.offline.states.${warning}`)}
          </Text>
        )}
      </Column>
    </>
  );
  return (
    <Card style={styles.card}>
      {station ? (
        <Touchable
          accessibilityHint={t('diagram.open')}
          onPress={() => navigation.navigate('Diagram', { stationId: station.id })}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      <IconButton
        variant="plain"
        icon="delete-outline"
        color="secondary"
        label={t('diagram.offline.remove', { icao })}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
