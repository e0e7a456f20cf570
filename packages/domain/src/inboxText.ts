/** The wording of inbox messages. */
import type { InboxMessage } from './notification';
import { describeChanges, joinParts } from './requestText';
import type { Station } from './station';
import { formatDayZulu, formatZulu } from './time';
import type { FlightEvent, TimelineEntry, Trip } from './trip';

export type InboxText = Pick<InboxMessage, 'title' | 'body'>;
type Flight = Pick<Trip, 'tailNumber' | 'originIcao' | 'etaUtc'>;
type NamedStation = Pick<Station, 'name' | 'icao'>;

const FLIGHT_EVENT_PHRASES: Record<FlightEvent['kind'], string> = {
  departed: 'departed',
  enroute: 'is en route',
  delayed: 'is delayed',
  landed: 'landed',
};

export function describeStationAnswer(
  flight: Flight,
  station: NamedStation,
  answer: TimelineEntry,
): InboxText {
  const changedLabels = describeChanges(answer.changes).map((change) => change.label);
  const detail = answer.message ?? (changedLabels.length > 0 && `Changed: ${changedLabels.join(', ')}`);
  const summary = joinParts(`${flight.originIcao} to ${station.icao}`, formatDayZulu(flight.etaUtc));
  return {
    title: `${station.name} ${answer.kind} ${flight.tailNumber}`,
    body: detail ? `${detail}\n${summary}` : summary,
  };
}

export function describeFlightEvent(
  flight: Flight,
  station: NamedStation,
  event: Pick<FlightEvent, 'kind' | 'time' | 'note'>,
): InboxText {
  const summary = joinParts(`${flight.originIcao} to ${station.icao}`, formatZulu(event.time));
  return {
    title: `${flight.tailNumber} ${FLIGHT_EVENT_PHRASES[event.kind]}`,
    body: event.note ? `${event.note}\n${summary}` : summary,
  };
}
