/** A request in words, the same on screen, in shared text and in mail. */
import type { FuelType, RequestContent } from './prearrival';
import type { FieldChange, FieldValue, RequestField } from './requestChanges';
import { isCarRequested, isHotelRequested } from './requestRules';
import { formatDayZulu } from './time';
import type { TripTravel } from './trip';

export const FUEL_TYPE_LABELS: Record<FuelType, string> = {
  none: 'None',
  JetA: 'Jet A',
  JetA1: 'Jet A-1',
  Avgas: 'Avgas',
};

/** `null` marks an internal id, which is never shown. */
const FIELD_LABELS: Record<RequestField, string | null> = {
  tailNumber: 'Tail number',
  aircraftType: 'Aircraft type',
  etaUtc: 'ETA',
  originIcao: 'Origin',
  crew: 'Crew',
  pax: 'Passengers',
  fuelType: 'Fuel type',
  fuelQty: 'Fuel quantity',
  fuelUnit: 'Fuel unit',
  services: 'Services',
  notes: 'Notes',
  etdUtc: 'Departure',
  nextIcao: 'Next airport',
  contactName: 'Contact name',
  contactPhone: 'Contact phone',
  contactCompany: 'Company',
  'travel.hotelNights': 'Hotel nights',
  'travel.rooms': 'Hotel rooms',
  'travel.hotelLoyaltyId': null,
  'travel.hotelLoyaltyNumber': 'Hotel loyalty number',
  'travel.carClass': 'Car class',
  'travel.carLoyaltyId': null,
  'travel.carLoyaltyNumber': 'Car loyalty number',
  'travel.catering': 'Catering',
};

export interface LabeledValue {
  label: string;
  value: string;
}

export interface LabeledChange {
  field: RequestField;
  label: string;
  from: string;
  to: string;
}

const numberFormat = new Intl.NumberFormat('en-US');

/** `1,200` */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatCount(count: number | null, noun: string): string | null {
  return count === null ? null : `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function formatLoyalty(programName: string | null | undefined, memberNumber: string | null): string | null {
  return memberNumber && `${programName ?? 'Loyalty'} ${memberNumber}`;
}

/** `1,200 USG Jet A`, or `None`. */
export function formatFuel(fuel: Pick<RequestContent, 'fuelType' | 'fuelQty' | 'fuelUnit'>): string {
  const { fuelType, fuelQty, fuelUnit } = fuel;
  if (fuelType === 'none' || fuelQty === null || fuelUnit === null) return FUEL_TYPE_LABELS[fuelType];
  return `${formatNumber(fuelQty)} ${fuelUnit} ${FUEL_TYPE_LABELS[fuelType]}`;
}

/** What is asked of the station, without the aircraft, route and ETA. Empty rows are left out. */
export function describeRequest(content: RequestContent & { travel: Partial<TripTravel> }): LabeledValue[] {
  const { travel } = content;
  const hotel = joinParts(
    formatCount(travel.rooms, 'room'),
    formatCount(travel.hotelNights, 'night'),
    formatLoyalty(travel.hotelLoyaltyProgram, travel.hotelLoyaltyNumber),
    travel.hotelPreference,
  );
  const car = joinParts(
    travel.carClass,
    formatLoyalty(travel.carLoyaltyProgram, travel.carLoyaltyNumber),
    travel.carPreference,
  );
  const departure = joinParts(
    content.etdUtc && formatDayZulu(content.etdUtc),
    content.nextIcao && `to ${content.nextIcao}`,
  );
  return [
    { label: 'On board', value: joinParts(`${content.crew} crew`, formatCount(content.pax, 'passenger')) },
    { label: 'Fuel', value: formatFuel(content) },
    { label: 'Services', value: content.services.join(', ') },
    { label: 'Departure', value: departure },
    { label: 'Hotel', value: isHotelRequested(travel) ? hotel : '' },
    { label: 'Car', value: isCarRequested(travel) ? car : '' },
    { label: 'Catering', value: travel.catering ?? '' },
    { label: 'Notes', value: content.notes ?? '' },
    { label: 'Contact', value: joinParts(content.contactName, content.contactCompany) },
    { label: 'Phone', value: content.contactPhone ?? '' },
  ].filter((row) => row.value !== '');
}

function formatFieldValue(field: RequestField, value: FieldValue): string {
  if (value === null) return 'None';
  if (Array.isArray(value)) return value.join(', ') || 'None';
  if (typeof value === 'number') return formatNumber(value);
  if (field === 'etaUtc' || field === 'etdUtc') return formatDayZulu(value);
  if (field === 'fuelType') return FUEL_TYPE_LABELS[value as FuelType];
  return value;
}

export function describeChanges(changes: readonly FieldChange[]): LabeledChange[] {
  return changes.flatMap(({ field, from, to }) => {
    const label = FIELD_LABELS[field];
    if (label === null) return [];
    return [{ field, label, from: formatFieldValue(field, from), to: formatFieldValue(field, to) }];
  });
}
