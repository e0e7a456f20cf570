/** The content of a pre-arrival request and its input rules, for the form and the server alike. */
import { z } from 'zod';
import {
  aircraftTypeSchema,
  companySchema,
  MEMBER_NUMBER_MAX_LENGTH,
  personNameSchema,
  phoneSchema,
  tailNumberSchema,
} from './profile';
import { stationIdSchema } from './station';
import {
  allowBlank,
  createCodeSchema,
  createLineSchema,
  createRequiredLineSchema,
  createTextSchema,
  externalIdSchema,
  uuidSchema,
} from './text';
import { instantSchema } from './instant';

export const FUEL_TYPES = ['none', 'JetA', 'JetA1', 'Avgas'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];
export const FUEL_UNITS = ['USG', 'L', 'kg'] as const;
export type FuelUnit = (typeof FUEL_UNITS)[number];

export const COUNT_RANGES = {
  crew: { min: 1, max: 20 },
  pax: { min: 0, max: 50 },
  hotelNights: { min: 1, max: 60 },
  rooms: { min: 1, max: 70 },
} as const;
export const TEXT_LIMITS = { notes: 2000, catering: 1000, carClass: 60, service: 80 } as const;
const MAX_FUEL_QUANTITY = 500_000;

function createCountSchema({ min, max }: { min: number; max: number }) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const airportIcaoSchema = createCodeSchema(/^[A-Z]{4}$/, 'Use the 4-letter ICAO code, such as EHAM.');
const loyaltyNumberSchema = allowBlank(createLineSchema(MEMBER_NUMBER_MAX_LENGTH));

export const travelRequestSchema = z.object({
  hotelNights: createCountSchema(COUNT_RANGES.hotelNights).nullable(),
  rooms: createCountSchema(COUNT_RANGES.rooms).nullable(),
  hotelLoyaltyId: externalIdSchema.nullable(),
  hotelLoyaltyNumber: loyaltyNumberSchema,
  carClass: allowBlank(createLineSchema(TEXT_LIMITS.carClass)),
  carLoyaltyId: externalIdSchema.nullable(),
  carLoyaltyNumber: loyaltyNumberSchema,
  catering: allowBlank(createTextSchema(TEXT_LIMITS.catering)),
});
export type TravelRequest = z.infer<typeof travelRequestSchema>;

/** The rule of each single field. `requestRules.ts` holds the rules that span fields or need the clock. */
export const requestContentSchema = z.object({
  tailNumber: tailNumberSchema,
  aircraftType: aircraftTypeSchema,
  etaUtc: instantSchema,
  originIcao: airportIcaoSchema,
  crew: createCountSchema(COUNT_RANGES.crew),
  pax: createCountSchema(COUNT_RANGES.pax),
  fuelType: z.enum(FUEL_TYPES, 'Choose a fuel type.'),
  fuelQty: z
    .number('Enter the quantity as a number.')
    .positive('Enter a quantity greater than 0.')
    .max(MAX_FUEL_QUANTITY, 'Enter at most 500,000.')
    .nullable(),
  fuelUnit: z.enum(FUEL_UNITS, 'Choose a unit.').nullable(),
  services: z
    .array(createRequiredLineSchema(TEXT_LIMITS.service, 'Name the service.'))
    .max(50, 'Choose at most 50 services.')
    .overwrite((services) => [...new Set(services)]),
  notes: allowBlank(createTextSchema(TEXT_LIMITS.notes)),
  etdUtc: instantSchema.nullable(),
  nextIcao: airportIcaoSchema.nullable(),
  contactName: allowBlank(personNameSchema),
  contactPhone: allowBlank(phoneSchema),
  contactCompany: companySchema,
  travel: travelRequestSchema,
});
export type RequestContent = z.infer<typeof requestContentSchema>;

/** Changed fields only: a field that is left out keeps its value, and `null` clears it. */
export const requestChangesSchema = requestContentSchema
  .extend({ travel: travelRequestSchema.partial() })
  .partial();
export type RequestChanges = z.infer<typeof requestChangesSchema>;

/** The body of `POST /prearrivals`. */
export const submissionSchema = requestChangesSchema
  .required({ tailNumber: true, aircraftType: true, etaUtc: true, originIcao: true, crew: true, pax: true })
  .extend({ id: uuidSchema.optional(), stationId: stationIdSchema });
export type Submission = z.infer<typeof submissionSchema>;

export const tripVersionSchema = z.int32('Give the version of the request that you saw.');

/** The body of `PATCH /prearrivals/:id`. */
export const amendmentSchema = requestChangesSchema.extend({
  changeId: externalIdSchema,
  version: tripVersionSchema,
});
export type Amendment = z.infer<typeof amendmentSchema>;
