/** Gives the cards of the pre-arrival form their typed react-hook-form instance. */
import type { RequestContent } from '@planeside/domain/prearrival';
import { useFormContext } from 'react-hook-form';
import type { RequestFormValues } from '../../services/requestForm/formValues';

export function useRequestFormContext() {
  return useFormContext<RequestFormValues, unknown, RequestContent>();
}

export function normalizeCode(text: string): string {
  return text.trim().toUpperCase();
}
