/** An edition of an airport diagram, as listed in a station's detail. */
import { z } from 'zod';

const diagramImageSchema = z.object({ url: z.string(), sha256: z.string(), byteCount: z.number() });
export type DiagramImage = z.infer<typeof diagramImageSchema>;

const diagramPinSchema = z.object({ x: z.number(), y: z.number() });
export type DiagramPin = z.infer<typeof diagramPinSchema>;

export const diagramEditionSchema = z.object({
  id: z.string(),
  icao: z.string(),
  /** `chart` is a published file; `runway` is drawn by the server from runway positions. */
  kind: z.enum(['chart', 'runway']),
  effectiveFrom: z.string(),
  effectiveUntil: z.string().nullable(),
  credit: z.string().nullable(),
  widthPx: z.number(),
  heightPx: z.number(),
  /** This station's ramp, as fractions of the width and height. */
  pin: diagramPinSchema.nullable(),
  day: diagramImageSchema,
  night: diagramImageSchema,
  thumbnail: diagramImageSchema,
});
export type DiagramEdition = z.infer<typeof diagramEditionSchema>;
