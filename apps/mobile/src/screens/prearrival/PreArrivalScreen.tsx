/** A new pre-arrival request: from the profile, a draft, or an earlier trip. */
import type { Profile } from '@planeside/domain/profile';
import { joinParts } from '@planeside/domain/requestText';
import type { StationDetail } from '@planeside/domain/station';
import { formatTimestamp } from '@planeside/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/PendingScreen';
import { Card } from '../../components/ui/Card';
import { StackHeader } from '../../components/ui/Header';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFileRequest } from '../../hooks/useFileRequest';
import { useNetwork, useStation } from '../../hooks/useNetwork';
import { usePlatform } from '../../hooks/usePlatform';
import { useProfile } from '../../hooks/useProfile';
import { useTripView } from '../../hooks/useTrips';
import type { RootScreenProps } from '../../navigation/routes';
import {
  createProfileValues,
  listRequestableServices,
  toNextLegValues,
  toRepeatValues,
  type RequestFormValues,
} from '../../services/requestForm/formValues';
import { getServerNow } from '../../stores/connection';
import { RequestFormScreen } from './RequestFormScreen';
import { useDraftSaving, type DraftStatus } from './useDraftSaving';
import { useRequestForm } from './useRequestForm';

function DraftIndicator({ status }: { status: DraftStatus }) {
  const { t } = useTranslation();
  if (status === 'untouched') return null;
  const color = status === 'saved' ? 'onHeaderSecondary' : 'onHeaderAccent';
  return (
    <Row gap="xs">
      <Icon name={status === 'saved' ? 'check' : 'warning'} size={16} color={color} />
      <Text variant="detail" color={color} maxFontSizeMultiplier={1.2}>
        {t(`prearrival.draft.${status}`)}
      </Text>
    </Row>
  );
}

type NewRequestProps = RootScreenProps<'PreArrival'> & {
  station: StationDetail;
  profile: Profile | undefined;
};

function NewRequest({ navigation, route: { params }, station, profile }: NewRequestProps) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { drafts } = useAccount();
  const { stationById } = useNetwork();
  const fileRequest = useFileRequest();
  const sourceTrip = useTripView(params.templateId ?? params.previousLegId ?? '')?.trip;

  function createInitialValues(): RequestFormValues {
    const values = createProfileValues(station, profile, getServerNow());
    if (!sourceTrip)
      return {
        ...values,
        services: listRequestableServices(station).filter((service) => service === params.service),
      };
    if (params.templateId) return toRepeatValues(values, sourceTrip, station);
    return toNextLegValues(values, sourceTrip, stationById.get(sourceTrip.stationId)?.icao ?? '');
  }

  const [{ id, values }] = useState(
    () => drafts.get(params.draftId ?? '') ?? { id: platform.generateId(), values: createInitialValues() },
  );
  const [earlierDraft] = useState(() =>
    [...drafts.state.getState().values()].filter((draft) => draft.stationId === station.id).at(-1),
  );
  const form = useRequestForm({ initialValues: values });
  const draftStatus = useDraftSaving(form, id, station.id);

  return (
    <RequestFormScreen
      form={form}
      station={station}
      tripId={id}
      header={
        <StackHeader
          title={t('station.preArrival')}
          code={station.icao}
          subtitle={station.name}
          // A second line would shift the form when the draft indicator appears.
          maxSubtitleLines={1}
          accessory={<DraftIndicator status={draftStatus} />}
        />
      }
      submitLabel={t('prearrival.submit')}
      onSubmit={async (content) => {
        await fileRequest({ ...content, id, stationId: station.id });
        navigation.replace('Confirmation', { tripId: id });
      }}
    >
      {station.retired && <Notice tone="caution" icon="info" text={t('station.retired')} />}
      {earlierDraft && !params.draftId && (
        <Card>
          <ListRow
            icon="edit-note"
            tone="info"
            title={t('prearrival.draft.continue')}
            detail={joinParts(
              earlierDraft.values.tailNumber,
              t('trips.draftEdited', { time: formatTimestamp(earlierDraft.updatedAt, getServerNow()) }),
            )}
            onPress={() =>
              navigation.replace('PreArrival', { stationId: station.id, draftId: earlierDraft.id })
            }
          />
        </Card>
      )}
    </RequestFormScreen>
  );
}

export function PreArrivalScreen(props: RootScreenProps<'PreArrival'>) {
  const { t } = useTranslation();
  const stationState = useStation(props.route.params.stationId);
  const profile = useProfile();
  // The form waits for the profile only until the first attempt to fetch it has failed.
  const [hasProfileFailed, setProfileFailed] = useState(false);
  if (profile.failure && !hasProfileFailed) setProfileFailed(true);

  if (!stationState.data || !(profile.data ?? hasProfileFailed)) {
    return (
      <PendingScreen
        title={t('station.preArrival')}
        state={{ ...stationState, failure: stationState.data ? null : stationState.failure }}
      />
    );
  }
  return (
    <NewRequest key={stationState.data.id} {...props} station={stationState.data} profile={profile.data} />
  );
}
