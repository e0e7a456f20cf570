/** A ground-handling station and everything the operator publishes about it. */
import { z } from 'zod';
import { diagramEditionSchema } from './diagram';
import { createRequiredLineSchema } from './text';
import { WEEKDAYS } from './time';

export const stationIdSchema = createRequiredLineSchema(64, 'Choose a station.');

export const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  icao: z.string(),
  iata: z.string().nullable(),
  city: z.string(),
  /** ISO 3166-1 alpha-2. */
  country: z.string(),
  countryName: z.string(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
  address: z.string(),
  hours: z.string(),
  isUS: z.boolean(),
  notes: z.string().nullable(),
  diagramUrl: z.string().nullable(),
  updatedAt: z.string(),
});
export type Station = z.infer<typeof stationSchema>;

const contactSchema = z.object({
  role: z.enum(['sales', 'service']),
  /** E.164. */
  phone: z.string(),
  extension: z.string().nullable(),
  /** `phone` in international format, without the extension. */
  phoneDisplay: z.string(),
  email: z.string(),
  afterHoursPhone: z.string().nullable(),
  afterHoursExtension: z.string().nullable(),
  afterHoursPhoneDisplay: z.string().nullable(),
});
export type Contact = z.infer<typeof contactSchema>;

/** Station-local `HH:MM` times. A `closes` at or before `opens` falls on the next day. */
const openingPeriodSchema = z.object({ day: z.enum(WEEKDAYS), opens: z.string(), closes: z.string() });
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

const amenitySchema = z.object({ category: z.string(), label: z.string(), requestable: z.boolean() });
export type Amenity = z.infer<typeof amenitySchema>;

const frequencySchema = z.object({ name: z.string(), mhz: z.number() });
export type Frequency = z.infer<typeof frequencySchema>;

const runwaySchema = z.object({
  end1: z.string(),
  lat1: z.number(),
  lng1: z.number(),
  end2: z.string(),
  lat2: z.number(),
  lng2: z.number(),
  lengthFt: z.number(),
  widthFt: z.number(),
  surface: z.string().nullable(),
});
export type Runway = z.infer<typeof runwaySchema>;

const recommendationSchema = z.object({
  title: z.string(),
  category: z.string(),
  description: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

export const stationDetailSchema = stationSchema.extend({
  /** A retired station takes no new requests and is absent from lists; its detail stays readable. */
  retired: z.boolean(),
  contacts: z.array(contactSchema),
  openingPeriods: z.array(openingPeriodSchema),
  amenities: z.array(amenitySchema),
  frequencies: z.array(frequencySchema),
  runways: z.array(runwaySchema),
  recommendations: z.array(recommendationSchema),
  diagrams: z.array(diagramEditionSchema),
});
export type StationDetail = z.infer<typeof stationDetailSchema>;

export const favoriteSchema = z.object({ stationId: z.string(), createdAt: z.string() });
export type Favorite = z.infer<typeof favoriteSchema>;
