/** The unfinished forms saved on this device. */
import { joinParts } from '@planeside/domain/requestText';
import { formatTimestamp } from '@planeside/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RouteRow } from '../../components/trips/TripTitleRow';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStation } from '../../hooks/useNetwork';
import type { Draft } from '../../services/requestForm/formValues';
import { getServerNow } from '../../stores/connection';
import { showToast } from '../../stores/toasts';
import { SPACE } from '../../theme/metrics';

function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useAccount();
  const runAction = useAction();
  const { data: station } = useStation(draft.stationId);

  async function deleteDraft(): Promise<void> {
    await drafts.update([draft.id], () => undefined);
    const restoreDraft = () => runAction('restore draft', () => drafts.update([draft.id], () => draft));
    showToast(t('trips.draftDeleted'), { label: t('common.undo'), onPress: restoreDraft });
  }

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('PreArrival', { stationId: draft.stationId, draftId: draft.id })}
        style={styles.summary}
      >
        <RouteRow
          originIcao={draft.values.originIcao.trim().toUpperCase().slice(0, 4)}
          destinationIcao={station?.icao}
          status="draft"
        />
        <Text variant="detail" color="secondary" numberOfLines={2}>
          {joinParts(
            draft.values.tailNumber,
            station?.name,
            t('trips.draftEdited', { time: formatTimestamp(draft.updatedAt, getServerNow()) }),
          )}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="delete-outline"
        color="secondary"
        label={t('trips.deleteDraft')}
        onPress={() => runAction('delete draft', deleteDraft)}
      />
    </Card>
  );
}

const getDraftKey = (draft: Draft) => draft.id;
const renderDraft = (draft: Draft) => <DraftCard draft={draft} />;

export function DraftList({ drafts }: { drafts: Draft[] }) {
  const { isWide } = useLayoutSize();
  return (
    <CardList
      sections={[{ items: drafts }]}
      getKey={getDraftKey}
      renderItem={renderDraft}
      columnCount={isWide ? 2 : 1}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingRight: 0 },
  summary: { flex: 1, gap: SPACE.sm },
});
