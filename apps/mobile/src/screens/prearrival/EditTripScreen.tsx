/** Edits a trip, sent or not. Only the fields that the user changed are queued. */
import type { RequestContent } from '@planeside/domain/prearrival';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/DiscardGuard';
import { TripLoader, type LoadedTrip } from '../../components/trips/TripLoader';
import { StackHeader } from '../../components/ui/Header';
import { useAccount } from '../../hooks/useAccount';
import { useProfile } from '../../hooks/useProfile';
import type { RootScreenProps } from '../../navigation/routes';
import { listAmendmentChanges } from '../../services/outbox/conflicts';
import { createProfileValues, toEditValues } from '../../services/requestForm/formValues';
import { toFormErrors } from '../../services/requestForm/parseForm';
import { getServerNow } from '../../stores/connection';
import { RequestFormScreen } from './RequestFormScreen';
import { useRequestForm } from './useRequestForm';

function TripEditor({ view, station }: LoadedTrip) {
  const { t } = useTranslation();
  const { outbox, trips } = useAccount();
  const { data: profile } = useProfile();
  // The trip as the user saw it. A later change by someone else then shows up as a conflict.
  const [{ trip, delivery }] = useState(view);
  const [isSaved, setSaved] = useState(false);
  const form = useRequestForm({
    initialValues: toEditValues(createProfileValues(station, profile, getServerNow()), trip),
    initialErrors: delivery?.refusal?.fields && toFormErrors(delivery.refusal.fields),
    previous: delivery?.subject === 'request' ? undefined : trips.get(trip.id),
  });

  async function saveChanges(content: RequestContent): Promise<void> {
    const changes = listAmendmentChanges(trip, content);
    if (changes.length > 0 || delivery?.refusal?.fields) await outbox.amendTrip(trip.id, changes);
    setSaved(true);
  }

  return (
    <RequestFormScreen
      form={form}
      station={station}
      tripId={trip.id}
      header={
        <StackHeader
          title={t('prearrival.editTitle')}
          titleCode={trip.reference}
          code={station.icao}
          subtitle={station.name}
        />
      }
      submitLabel={t(delivery?.subject === 'request' ? 'prearrival.submit' : 'prearrival.sendChanges')}
      onSubmit={saveChanges}
    >
      <DiscardGuard isDirty={form.formState.isDirty} isSaved={isSaved} />
    </RequestFormScreen>
  );
}

export function EditTripScreen({ route }: RootScreenProps<'EditTrip'>) {
  return <TripLoader tripId={route.params.tripId} Component={TripEditor} />;
}
