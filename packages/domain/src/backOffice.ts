/** What the operator's back office sends and receives. */
import { z } from 'zod';
import { requestChangesSchema, travelRequestSchema, tripVersionSchema } from './prearrival';
import { allowBlank, createTextSchema, externalIdSchema } from './text';
import { instantSchema } from './instant';
import { FLIGHT_EVENT_KINDS, timelineEntrySchema, tripSchema } from './trip';

// Strict, because a misspelled field would otherwise be dropped without the station knowing.
const stationChangesSchema = z.strictObject({
  ...requestChangesSchema.shape,
  travel: z.strictObject(travelRequestSchema.shape).partial().optional(),
});

export const stationAnswerSchema = z
  .object({
    id: externalIdSchema,
    version: tripVersionSchema,
    status: z.enum(['confirmed', 'changed', 'completed'], 'Use confirmed, changed or completed.'),
    message: allowBlank(createTextSchema(1000)).optional(),
    changes: stationChangesSchema.optional(),
  })
  .refine(({ status, changes = {} }) => status === 'changed' || Object.keys(changes).length === 0, {
    path: ['changes'],
    error: 'Send changes with the status "changed".',
  });
export type StationAnswer = z.infer<typeof stationAnswerSchema>;

export const flightEventInputSchema = z.object({
  id: externalIdSchema,
  kind: z.enum(FLIGHT_EVENT_KINDS, 'Use departed, enroute, delayed or landed.'),
  time: instantSchema,
  note: allowBlank(createTextSchema(500)).default(null),
});
export type FlightEventInput = z.infer<typeof flightEventInputSchema>;

/** A trip as it stood just after `change`. */
export const tripSnapshotSchema = tripSchema
  .omit({ timeline: true, flightEvents: true })
  .extend({ change: timelineEntrySchema });
export type TripSnapshot = z.infer<typeof tripSnapshotSchema>;
