/** What the pre-arrival form holds, and how it is filled in from the profile or from an earlier trip. */
import type { FuelType, FuelUnit } from '@planeside/domain/prearrival';
import type { LoyaltyProgram, Profile } from '@planeside/domain/profile';
import { isCarRequested, isHotelRequested } from '@planeside/domain/requestRules';
import type { StationDetail } from '@planeside/domain/station';
import { formatClock, formatIsoDate, toEpochMs } from '@planeside/domain/time';
import type { Trip } from '@planeside/domain/trip';

/** Text as typed, valid or not. Dates and times are UTC. Drafts store this shape on the device. */
export interface RequestFormValues {
  tailNumber: string;
  aircraftType: string;
  etaDate: string;
  etaTime: string;
  originIcao: string;
  crew: string;
  pax: string;
  fuelType: FuelType;
  fuelQty: string;
  fuelUnit: FuelUnit;
  services: string[];
  notes: string;
  rooms: string;
  hotelNights: string;
  hotelLoyaltyId: string;
  hotelLoyaltyNumber: string;
  carClass: string;
  carLoyaltyId: string;
  carLoyaltyNumber: string;
  catering: string;
  etdDate: string;
  etdTime: string;
  nextIcao: string;
  contactName: string;
  contactPhone: string;
  contactCompany: string;
  shouldSaveContact: boolean;
}

export interface Draft {
  /** Becomes the trip's id, so a draft can be filed only once. */
  id: string;
  stationId: string;
  values: RequestFormValues;
  updatedAt: number;
}

export function listRequestableServices(station: StationDetail): string[] {
  return station.amenities.filter((amenity) => amenity.requestable).map((amenity) => amenity.label);
}

export function createProfileValues(
  station: StationDetail,
  profile: Profile | undefined,
  now: number,
): RequestFormValues {
  const aircraft = profile?.aircraft.find((entry) => entry.isDefault);
  const hotelProgram = profile?.loyaltyPrograms.find((program) => program.kind === 'hotel');
  const carProgram = profile?.loyaltyPrograms.find((program) => program.kind === 'car');
  return {
    tailNumber: aircraft?.tailNumber ?? '',
    aircraftType: aircraft?.type ?? '',
    etaDate: formatIsoDate(now),
    etaTime: '',
    originIcao: '',
    crew: '2',
    pax: '0',
    fuelType: 'none',
    fuelQty: '',
    fuelUnit: station.isUS ? 'USG' : 'L',
    services: [],
    notes: profile?.preferenceNotes ?? '',
    rooms: '0',
    hotelNights: '0',
    hotelLoyaltyId: hotelProgram?.id ?? '',
    hotelLoyaltyNumber: hotelProgram?.memberNumber ?? '',
    carClass: '',
    carLoyaltyId: carProgram?.id ?? '',
    carLoyaltyNumber: carProgram?.memberNumber ?? '',
    catering: '',
    etdDate: '',
    etdTime: '',
    nextIcao: '',
    contactName: profile?.fullName ?? '',
    contactPhone: profile?.phone ?? '',
    contactCompany: profile?.company ?? '',
    shouldSaveContact: false,
  };
}

/** The form for editing `trip`. Loyalty details come from the profile where the trip asks for no hotel or car. */
export function toEditValues(profileValues: RequestFormValues, trip: Trip): RequestFormValues {
  const { travel } = trip;
  const hotelSource = isHotelRequested(travel) ? travel : profileValues;
  const carSource = isCarRequested(travel) ? travel : profileValues;
  return {
    tailNumber: trip.tailNumber,
    aircraftType: trip.aircraftType,
    etaDate: formatIsoDate(trip.etaUtc),
    etaTime: formatClock(trip.etaUtc),
    originIcao: trip.originIcao,
    crew: String(trip.crew),
    pax: String(trip.pax),
    fuelType: trip.fuelType,
    fuelQty: String(trip.fuelQty ?? ''),
    fuelUnit: trip.fuelUnit ?? profileValues.fuelUnit,
    services: trip.services,
    notes: trip.notes ?? '',
    rooms: String(travel.rooms ?? 0),
    hotelNights: String(travel.hotelNights ?? 0),
    hotelLoyaltyId: hotelSource.hotelLoyaltyId ?? '',
    hotelLoyaltyNumber: hotelSource.hotelLoyaltyNumber ?? '',
    carClass: travel.carClass ?? '',
    carLoyaltyId: carSource.carLoyaltyId ?? '',
    carLoyaltyNumber: carSource.carLoyaltyNumber ?? '',
    catering: travel.catering ?? '',
    etdDate: trip.etdUtc ? formatIsoDate(trip.etdUtc) : '',
    etdTime: trip.etdUtc ? formatClock(trip.etdUtc) : '',
    nextIcao: trip.nextIcao ?? '',
    contactName: trip.contactName ?? profileValues.contactName,
    contactPhone: trip.contactPhone ?? profileValues.contactPhone,
    contactCompany: trip.contactCompany ?? '',
    shouldSaveContact: false,
  };
}

/** "File again": the same request with new times, and only the services that the station still offers. */
export function toRepeatValues(
  profileValues: RequestFormValues,
  trip: Trip,
  station: StationDetail,
): RequestFormValues {
  const { etaDate, etaTime, etdDate, etdTime } = profileValues;
  const services = trip.services.filter((service) => listRequestableServices(station).includes(service));
  return { ...toEditValues(profileValues, trip), etaDate, etaTime, etdDate, etdTime, services };
}

/** "Next leg": the same aircraft and people, starting where and when `previousLeg` ends. */
export function toNextLegValues(
  profileValues: RequestFormValues,
  previousLeg: Trip,
  originIcao: string,
): RequestFormValues {
  const { tailNumber, aircraftType, crew, pax } = toEditValues(profileValues, previousLeg);
  const earliestTime = Math.max(
    toEpochMs(previousLeg.etdUtc ?? previousLeg.etaUtc),
    toEpochMs(profileValues.etaDate),
  );
  return {
    ...profileValues,
    tailNumber,
    aircraftType,
    crew,
    pax,
    originIcao,
    etaDate: formatIsoDate(earliestTime),
  };
}

/** Forgets the id of a program that has been deleted from the profile. Its number is still sent. */
export function dropDeletedPrograms(
  values: RequestFormValues,
  programs: readonly LoyaltyProgram[],
): RequestFormValues {
  const keepIfListed = (programId: string) => (programs.some(({ id }) => id === programId) ? programId : '');
  return {
    ...values,
    hotelLoyaltyId: keepIfListed(values.hotelLoyaltyId),
    carLoyaltyId: keepIfListed(values.carLoyaltyId),
  };
}
