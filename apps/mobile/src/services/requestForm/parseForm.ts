/** Turns typed form values into a request, checked by the schema and rules that the server also uses. */
import { collectFieldErrors, type FieldErrors } from '@planeside/domain/errors';
import { requestContentSchema, type RequestContent, type TravelRequest } from '@planeside/domain/prearrival';
import { findRequestErrors, isCarRequested, isHotelRequested } from '@planeside/domain/requestRules';
import { parseTypedQuantity, parseTypedTime } from '@planeside/domain/typedInput';
import { i18n } from '../../locales/i18n';
import type { RequestFormValues } from './formValues';

export type FormField = keyof RequestFormValues;
export type FormErrors = Partial<Record<FormField, string>>;

/** The request fields whose errors belong to a form field of another name. */
const FORM_FIELD_BY_NAME: Record<string, FormField> = {
  etaUtc: 'etaTime',
  etdUtc: 'etdTime',
  hotelLoyaltyId: 'hotelLoyaltyNumber',
  carLoyaltyId: 'carLoyaltyNumber',
};

/** Moves errors from request paths, such as `travel.rooms` or `services.2`, to form fields. */
export function toFormErrors(errors: FieldErrors): FormErrors {
  const entries = Object.entries(errors).map(([path, message]): [string, string] => {
    const name = path.replace(/^travel\.|\.\d+$/g, '');
    return [FORM_FIELD_BY_NAME[name] ?? name, message];
  });
  return Object.fromEntries(entries);
}

/** `previous` is kept when it falls in the typed minute, so that reopening a trip does not drop its seconds. */
export function parseUtcInstant(date: string, typedTime: string, previous?: string | null): string | null {
  const time = parseTypedTime(typedTime);
  if (!time) return null;
  return previous?.startsWith(`${date}T${time}`) ? previous : `${date}T${time}:00.000Z`;
}

function parseCount(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

function parseOptionalCount(text: string): number | null {
  return Number(text) === 0 ? null : parseCount(text);
}

function toTravelRequest(values: RequestFormValues): TravelRequest {
  const hotel = {
    rooms: parseOptionalCount(values.rooms),
    hotelNights: parseOptionalCount(values.hotelNights),
  };
  const hasHotel = isHotelRequested(hotel);
  const hasCar = isCarRequested({ carClass: values.carClass });
  return {
    ...hotel,
    hotelLoyaltyId: (hasHotel && values.hotelLoyaltyId) || null,
    hotelLoyaltyNumber: hasHotel ? values.hotelLoyaltyNumber : null,
    carClass: values.carClass,
    carLoyaltyId: (hasCar && values.carLoyaltyId) || null,
    carLoyaltyNumber: hasCar ? values.carLoyaltyNumber : null,
    catering: values.catering,
  };
}

/** `previous` is the request that the station already holds, when the form amends one. */
export function parseRequestForm(
  values: RequestFormValues,
  { now, previous }: { now: number; previous?: RequestContent },
): { content: RequestContent | null; errors: FormErrors } {
  const typingErrors: FormErrors = {};

  const etaUtc = parseUtcInstant(values.etaDate, values.etaTime, previous?.etaUtc) ?? undefined;
  if (!etaUtc) typingErrors.etaTime = i18n.t('prearrival.errors.time');
  const etdUtc = parseUtcInstant(values.etdDate || values.etaDate, values.etdTime, previous?.etdUtc);
  if (!etdUtc && values.etdTime.trim() !== '') typingErrors.etdTime = i18n.t('prearrival.errors.time');

  const hasFuel = values.fuelType !== 'none';
  const quantity = hasFuel && values.fuelQty.trim() !== '' ? parseTypedQuantity(values.fuelQty) : null;
  if (typeof quantity === 'string')
    typingErrors.fuelQty = i18n.t(`prearrival.errors.${quantity}Quantity`, { text: values.fuelQty.trim() });

  if (values.contactName.trim() === '') typingErrors.contactName = i18n.t('prearrival.errors.contactName');
  if (values.contactPhone.trim() === '') typingErrors.contactPhone = i18n.t('prearrival.errors.contactPhone');

  const candidate = {
    ...values,
    etaUtc,
    etdUtc,
    crew: parseCount(values.crew),
    pax: parseCount(values.pax),
    fuelQty: typeof quantity === 'number' ? quantity : null,
    fuelUnit: hasFuel ? values.fuelUnit : null,
    nextIcao: values.nextIcao.trim() || null,
    travel: toTravelRequest(values),
  };
  const result = requestContentSchema.safeParse(candidate);
  const errors = {
    ...toFormErrors(findRequestErrors(candidate, { now, previousEtaUtc: previous?.etaUtc })),
    ...(result.error && toFormErrors(collectFieldErrors(result.error))),
    ...typingErrors,
  };
  return { content: result.success && Object.keys(errors).length === 0 ? result.data : null, errors };
}
