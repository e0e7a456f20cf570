/** Runs something that the user asked for, and shows a toast if it fails. */
import { useCallback } from 'react';
import { describeFailure, reportFailure } from '../services/errorReporting';
import { showToast } from '../stores/toasts';
import { usePlatform } from './usePlatform';

/** The returned function takes a fixed label for crash reports, and the action. */
export function useAction(): (operation: string, action: () => Promise<unknown>) => void {
  const platform = usePlatform();
  return useCallback(
    (operation, action) => {
      action().catch((error: unknown) => {
        reportFailure(platform, operation, error);
        showToast(describeFailure(error));
      });
    },
    [platform],
  );
}
