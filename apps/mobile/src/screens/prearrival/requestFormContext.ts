/** Gives the cards their form. Unlike `FormProvider`, it does not re-render them when the form's state changes. */
import { createContext, use } from 'react';
import type { RequestForm } from './useRequestForm';

export const RequestFormContext = createContext<RequestForm | null>(null);

export function useRequestFormContext(): Omit<RequestForm, 'formState'> {
  const form = use(RequestFormContext);
  if (!form) throw new Error('useRequestFormContext was called outside RequestFormContext');
  return form;
}

export function normalizeCode(text: string): string {
  return text.trim().toUpperCase();
}
