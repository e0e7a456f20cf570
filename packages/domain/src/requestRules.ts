/** The rules of a request that span several fields or depend on the clock. */
import type { FieldErrors } from './errors';
import type { RequestChanges, TravelRequest } from './prearrival';
import { DAY_MS, toEpochMs, type Instant } from './time';

export const MAX_ETA_DAYS_AHEAD = 365;
export const PAST_ETA_MESSAGE = 'The ETA must be in the future.';

function findEtaError(etaUtc: Instant, now: Instant): string | null {
  const leadTimeMs = toEpochMs(etaUtc) - toEpochMs(now);
  if (leadTimeMs <= 0) return PAST_ETA_MESSAGE;
  if (leadTimeMs > MAX_ETA_DAYS_AHEAD * DAY_MS) return `The ETA must be within ${MAX_ETA_DAYS_AHEAD} days.`;
  return null;
}

export function isHotelRequested(travel: Partial<TravelRequest>): boolean {
  return Boolean(travel.hotelNights ?? travel.rooms);
}

export function isCarRequested(travel: Partial<TravelRequest>): boolean {
  return Boolean(travel.carClass);
}

interface RuleContext {
  now: Instant;
  /** The ETA before an amendment. An unchanged ETA is not checked, so a late flight stays editable. */
  previousEtaUtc?: string;
}

/** Fields that `content` leaves out are not checked, so a partly valid form can be passed in. */
export function findRequestErrors(
  content: RequestChanges,
  { now, previousEtaUtc }: RuleContext,
): FieldErrors {
  const errors: FieldErrors = {};
  const { etaUtc, etdUtc, fuelType } = content;

  const etaError = etaUtc && etaUtc !== previousEtaUtc ? findEtaError(etaUtc, now) : null;
  if (etaError) errors.etaUtc = etaError;
  if (etaUtc && etdUtc && toEpochMs(etdUtc) <= toEpochMs(etaUtc)) {
    errors.etdUtc = 'The departure must be after the ETA.';
  }
  if (fuelType && fuelType !== 'none') {
    if (content.fuelQty === null) errors.fuelQty = 'Enter a quantity greater than 0.';
    if (content.fuelUnit === null) errors.fuelUnit = 'Choose a unit.';
  }
  return errors;
}
