/** Shows a failed submission in its form: the server's field errors on their fields, anything else as `root`. */
import { ApiError } from '@planeside/domain/errors';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { describeFailure, reportFailure } from '../services/errorReporting';
import { usePlatform } from './usePlatform';

/** The returned function takes a fixed label for crash reports, and the error. */
export function useFormFailure<Values extends FieldValues>({
  getValues,
  setError,
}: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>): (operation: string, error: unknown) => void {
  const platform = usePlatform();
  return (operation, error) => {
    reportFailure(platform, operation, error);
    const messageByPath = (error instanceof ApiError && error.fields) || { root: describeFailure(error) };
    for (const [path, message] of Object.entries(messageByPath)) {
      // The form of a list entry names its fields by the last segment, as in `aircraft.2.tailNumber`.
      const field = path.slice(path.lastIndexOf('.') + 1);
      if (field in getValues()) setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
      else setError('root', { message });
    }
  };
}
