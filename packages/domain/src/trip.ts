/** A trip: a pre-arrival request as the server holds it, with its history. */
import { z } from 'zod';
import { requestContentSchema, travelRequestSchema } from './prearrival';
import { fieldChangeSchema } from './requestChanges';

/** Drafts exist only on the device, so `draft` is not among the server's statuses. */
const TRIP_STATUSES = ['submitted', 'confirmed', 'changed', 'cancelled', 'completed'] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const TIMELINE_KINDS = [...TRIP_STATUSES, 'amended'] as const;
export type TimelineKind = (typeof TIMELINE_KINDS)[number];

export const FLIGHT_EVENT_KINDS = ['departed', 'enroute', 'delayed', 'landed'] as const;

export const timelineEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(TIMELINE_KINDS),
  time: z.string(),
  message: z.string().nullable(),
  changes: z.array(fieldChangeSchema),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const flightEventSchema = z.object({
  id: z.string(),
  preArrivalId: z.string(),
  kind: z.enum(FLIGHT_EVENT_KINDS),
  time: z.string(),
  note: z.string().nullable(),
});
export type FlightEvent = z.infer<typeof flightEventSchema>;

/** The travel request with the details that the server copied from the user's loyalty programs. */
const tripTravelSchema = travelRequestSchema.extend({
  hotelLoyaltyProgram: z.string().nullable(),
  hotelPreference: z.string().nullable(),
  carLoyaltyProgram: z.string().nullable(),
  carPreference: z.string().nullable(),
});
export type TripTravel = z.infer<typeof tripTravelSchema>;

export const NO_LOYALTY_DETAILS = {
  hotelLoyaltyProgram: null,
  hotelPreference: null,
  carLoyaltyProgram: null,
  carPreference: null,
};

export const tripSchema = requestContentSchema.extend({
  id: z.string(),
  /** `null` once the user has deleted the account. */
  userId: z.string().nullable(),
  reference: z.string(),
  version: z.number(),
  status: z.enum(TRIP_STATUSES),
  stationId: z.string(),
  travel: tripTravelSchema,
  createdAt: z.string(),
  updatedAt: z.string(),
  /** Oldest first. */
  timeline: z.array(timelineEntrySchema),
  /** Ordered by each event's own `time`. Empty outside the US. */
  flightEvents: z.array(flightEventSchema),
});
export type Trip = z.infer<typeof tripSchema>;
