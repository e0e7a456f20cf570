/** The progress and failure of a request made from a sheet, where a toast would be hidden behind it. */
import { useState } from 'react';
import { describeFailure, reportFailure } from '../services/errorReporting';
import { usePlatform } from './usePlatform';

interface RequestState {
  status: 'idle' | 'sending' | 'succeeded' | 'failed';
  failureMessage?: string;
}

/** `operation` is a fixed label for crash reports. */
export function useRequestState(operation: string, request: () => Promise<unknown>) {
  const platform = usePlatform();
  const [state, setState] = useState<RequestState>({ status: 'idle' });

  function sendRequest(): void {
    setState({ status: 'sending' });
    request().then(
      () => setState({ status: 'succeeded' }),
      (error: unknown) => {
        reportFailure(platform, operation, error);
        setState({ status: 'failed', failureMessage: describeFailure(error) });
      },
    );
  }
  return { ...state, sendRequest };
}
