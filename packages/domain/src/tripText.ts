/** A trip's flight in words, for mail and shared text. */
import { describeRequest, joinParts, type LabeledValue } from './requestText';
import type { Station } from './station';
import { formatDate, formatDayClock, formatWeekday, formatZulu, toWallClock } from './time';
import type { Trip } from './trip';

type Flight = Pick<Trip, 'reference' | 'tailNumber' | 'aircraftType' | 'originIcao' | 'etaUtc'>;
type Destination = Pick<Station, 'name' | 'icao' | 'timezone'>;

export function describeFlight(flight: Flight, station: Destination): LabeledValue[] {
  const { etaUtc } = flight;
  const wallClock = toWallClock(etaUtc, station.timezone);
  return [
    { label: 'Reference', value: flight.reference },
    { label: 'Station', value: `${station.name} (${station.icao})` },
    { label: 'Aircraft', value: joinParts(flight.tailNumber, flight.aircraftType) },
    { label: 'From', value: flight.originIcao },
    { label: 'ETA', value: `${formatWeekday(etaUtc)} ${formatDate(etaUtc)}, ${formatZulu(etaUtc)}` },
    ...(wallClock ? [{ label: 'Station time', value: formatDayClock(wallClock) }] : []),
  ];
}

/** The flight and the request, one `Label: value` per line. */
export function formatTripText(trip: Trip, station: Destination): string {
  const rows = [...describeFlight(trip, station), ...describeRequest(trip)];
  return rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
}
