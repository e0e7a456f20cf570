/** Saves the form as a draft on every change. */
import { useEffect, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { usePlatform } from '../../hooks/usePlatform';
import { reportFailure } from '../../services/errorReporting';
import { getServerNow } from '../../stores/connection';
import type { RequestForm } from './useRequestForm';

export type DraftStatus = 'untouched' | 'saved' | 'failed';

export function useDraftSaving(
  { subscribe, getValues }: RequestForm,
  draftId: string,
  stationId: string,
): DraftStatus {
  const platform = usePlatform();
  const { drafts, outbox } = useAccount();
  const [status, setStatus] = useState<DraftStatus>(drafts.get(draftId) ? 'saved' : 'untouched');

  useEffect(() => {
    // The form also reports its values when a field registers, which is no change by the user.
    let previousJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json === previousJson) return;
        previousJson = json;

        const draft = { id: draftId, stationId, values: { ...values }, updatedAt: getServerNow() };
        // A field that loses focus as the screen closes must not bring a filed draft back.
        drafts
          .update([draftId], () => (outbox.isFiled(draftId) ? undefined : draft))
          .then(() => setStatus('saved'))
          .catch((error: unknown) => {
            setStatus('failed');
            reportFailure(platform, 'save draft', error);
          });
      },
    });
  }, [subscribe, getValues, platform, drafts, outbox, draftId, stationId]);
  return status;
}
