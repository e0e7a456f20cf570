/** The schema of a time in a request. */
import { z } from 'zod';

const INSTANT_MESSAGE = 'Use an ISO 8601 time with an offset, such as 2027-03-14T02:30Z.';
const MAX_INSTANT_MS = Date.UTC(3000, 0);

/** An ISO 8601 time with an offset and optional seconds, normalised to UTC. */
export const instantSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], INSTANT_MESSAGE)
  .refine((text) => Date.parse(text) >= 0 && Date.parse(text) < MAX_INSTANT_MS, {
    error: INSTANT_MESSAGE,
    abort: true,
  })
  .overwrite((text) => new Date(text).toISOString());
