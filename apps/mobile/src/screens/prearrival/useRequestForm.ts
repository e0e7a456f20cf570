/** The react-hook-form instance of the pre-arrival form. */
import type { RequestContent } from '@planeside/domain/prearrival';
import { useState } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useProfile } from '../../hooks/useProfile';
import { dropDeletedPrograms, type RequestFormValues } from '../../services/requestForm/formValues';
import { parseRequestForm, type FormErrors } from '../../services/requestForm/parseForm';
import { getServerNow } from '../../stores/connection';

function toFieldErrors(errors: FormErrors): FieldErrors<RequestFormValues> {
  return Object.fromEntries(
    Object.entries(errors).map(([name, message]) => [name, { type: 'validate', message }]),
  );
}

interface RequestFormOptions {
  initialValues: RequestFormValues;
  /** The server's reasons for refusing these values. */
  initialErrors?: FormErrors;
  /** The request that the station already holds, when the form amends one. */
  previous?: RequestContent;
}

export type RequestForm = ReturnType<typeof useRequestForm>;

export function useRequestForm({ initialValues, initialErrors, previous }: RequestFormOptions) {
  const { data: profile } = useProfile();
  // react-hook-form applies `errors` again whenever its identity changes.
  const [serverErrors] = useState(() => initialErrors && toFieldErrors(initialErrors));

  return useForm<RequestFormValues, unknown, RequestContent>({
    defaultValues: initialValues,
    errors: serverErrors,
    mode: 'onTouched',
    // The library's order is that of registration; RequestFormScreen follows the order on the page.
    shouldFocusError: false,
    resolver(values) {
      const currentValues =
        profile && !previous ? dropDeletedPrograms(values, profile.loyaltyPrograms) : values;
      const { content, errors } = parseRequestForm(currentValues, { now: getServerNow(), previous });
      return content ? { values: content, errors: {} } : { values: {}, errors: toFieldErrors(errors) };
    },
  });
}
