/** The diagram's thumbnail, edition and saved state. Pressing it opens the viewer. */
import type { DiagramEdition } from '@planeside/domain/diagram';
import { getEditionCurrency } from '@planeside/domain/diagramRules';
import { joinParts } from '@planeside/domain/requestText';
import type { StationDetail } from '@planeside/domain/station';
import { formatDate } from '@planeside/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EditionWarning, MissingDiagram } from '../../../components/diagram/DiagramStatus';
import { Card, Divider } from '../../../components/ui/Card';
import { Icon, IconTile } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useStationDiagram, type StationDiagram } from '../../../hooks/useDiagram';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useNow } from '../../../hooks/useNow';
import { i18n } from '../../../locales/i18n';
import { sumByteCounts } from '../../../services/diagrams/editionRules';
import { SPACE } from '../../../theme/metrics';
import { formatByteCount } from '../../../utils/byteCount';
import { DiagramThumbnail } from './DiagramThumbnail';

const THUMBNAIL_HEIGHT = 320;
const WIDE_THUMBNAIL_HEIGHT = 460;

function describeEdition(edition: DiagramEdition, now: number): string {
  const currency = getEditionCurrency(edition, now);
  const from = formatDate(edition.effectiveFrom);
  switch (currency.state) {
    case 'valid':
      return i18n.t('diagram.valid', { from, until: formatDate(currency.effectiveUntil) });
    case 'expired':
      return i18n.t('diagram.wasValid', { from });
    default:
      return i18n.t('diagram.age', { from, count: currency.ageDays });
  }
}

function DiagramCaption({ diagram: { edition, availability } }: { diagram: StationDiagram }) {
  const { t } = useTranslation();
  const now = useNow();
  const isCurrent = availability === 'saved';
  const tone = isCurrent ? 'good' : 'caution';
  return (
    <Row gap="md" style={styles.caption}>
      <Column grow>
        <Text variant="rowTitle">{t(`diagram.kinds.${edition.kind}`)}</Text>
        <Text variant="detail" color="secondary">
          {describeEdition(edition, now)}
        </Text>
        {edition.credit !== null && (
          <Text variant="detail" color="secondary">
            {edition.credit}
          </Text>
        )}
        <Row gap="xs" style={styles.savedState}>
          <Icon name={isCurrent ? 'offline-pin' : 'history'} size={16} color={tone} />
          <Text variant="detail" color={tone}>
            {joinParts(
              t(isCurrent ? 'diagram.saved' : 'diagram.earlierEditionSaved'),
              formatByteCount(sumByteCounts([edition])),
            )}
          </Text>
        </Row>
      </Column>
      <IconTile name="open-in-full" />
    </Row>
  );
}

export function DiagramCard({ station }: { station: StationDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const diagram = useStationDiagram(station);
  const thumbnailHeight = useLayoutSize().isWide ? WIDE_THUMBNAIL_HEIGHT : THUMBNAIL_HEIGHT;

  if (!diagram || diagram.availability === 'unsaved') {
    return (
      <Card style={{ minHeight: thumbnailHeight }}>
        <MissingDiagram icao={station.icao} diagram={diagram} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <EditionWarning diagram={diagram} />
      <Touchable
        accessibilityHint={t('diagram.open')}
        onPress={() => navigation.navigate('Diagram', { stationId: station.id })}
      >
        <DiagramThumbnail key={diagram.edition.id} edition={diagram.edition} maxHeight={thumbnailHeight} />
        <Divider />
        <DiagramCaption diagram={diagram} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  caption: { paddingHorizontal: 14, paddingVertical: SPACE.md },
  savedState: { marginTop: 2 },
});
