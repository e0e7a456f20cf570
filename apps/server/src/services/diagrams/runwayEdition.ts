/** Draws and encodes one edition of an airport's runway diagram. */
import { computeAirportHash, type Airport } from './airports';
import { createRunwayDrawing } from './drawing/runwayDrawing';
import { encodeDrawing, MAX_SIDE_PX } from './images';
import type { NewEdition } from './storage';

type RunwayEditionFields = Pick<NewEdition, 'effectiveFrom' | 'effectiveUntil' | 'credit' | 'groundLayout'>;

/**
 * Nearly one pixel to the point at 8× on a phone. Encoding slows sharply above this size, so only a
 * ground layout, with its small taxiway letters, takes `MAX_SIDE_PX`.
 */
const RUNWAYS_ONLY_SIDE_PX = 2816;

export async function renderRunwayEdition(
  airport: Airport,
  fields: RunwayEditionFields,
): Promise<NewEdition> {
  const drawing = createRunwayDrawing(airport, fields.groundLayout, fields.credit);
  return {
    ...fields,
    ...(await encodeDrawing(drawing, fields.groundLayout ? MAX_SIDE_PX : RUNWAYS_ONLY_SIDE_PX)),
    icao: airport.icao,
    kind: 'runway',
    pins: drawing.pins,
    airportHash: computeAirportHash(airport),
  };
}
