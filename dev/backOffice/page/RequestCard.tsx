/** One request: its details, its history and the station's controls. */
import type { TripSnapshot } from '@planeside/domain/backOffice';
import { describeChanges, describeRequest, joinParts } from '@planeside/domain/requestText';
import { formatDayZulu, formatTimestamp } from '@planeside/domain/time';
import type { Trip } from '@planeside/domain/trip';
import { isTripOpen } from '@planeside/domain/tripRules';
import { AnswerForm } from './AnswerForm';
import { FLIGHT_EVENT_LABELS, FlightEventForm } from './FlightEventForm';
import { useCurrentTrip, type TripStation } from './queries';

function listHistory({ timeline, flightEvents }: Trip) {
  const statusEntries = timeline.map(({ time, kind, message, changes }) => ({
    time,
    title: kind,
    detail: joinParts(
      message,
      ...describeChanges(changes).map(({ label, from, to }) => `${label}: ${from} → ${to}`),
    ),
  }));
  const flightEntries = flightEvents.map(({ time, kind, note }) => ({
    time,
    title: FLIGHT_EVENT_LABELS[kind],
    detail: note,
  }));
  return [...statusEntries, ...flightEntries].sort((left, right) => left.time.localeCompare(right.time));
}

export function RequestCard({ snapshot, station }: { snapshot: TripSnapshot; station: TripStation }) {
  const trip = useCurrentTrip(snapshot).data;
  if (!trip) return null;

  return (
    <article aria-label={`Request ${trip.reference}`}>
      <header>
        <span className="icao">{station.icao}</span>
        <div>
          <h2 className="mono">{joinParts(trip.tailNumber, trip.reference)}</h2>
          <p className="secondary">
            {joinParts(
              trip.aircraftType,
              `${trip.originIcao} to ${station.name}`,
              formatDayZulu(trip.etaUtc),
            )}
          </p>
        </div>
        <span className={`chip ${trip.status}`} role="status">
          {trip.status}
        </span>
      </header>
      <div className="columns">
        <div className="stack">
          <h3>Request</h3>
          <dl>
            {describeRequest(trip).map(({ label, value }) => (
              <div key={label}>
                <dt>{label}</dt>
                <dd>{value}</dd>
              </div>
            ))}
          </dl>
          <h3>History</h3>
          <dl>
            {listHistory(trip).map(({ time, title, detail }, index) => (
              <div key={index}>
                <dt>{formatTimestamp(time, Date.now())}</dt>
                <dd>
                  <strong>{title}</strong>
                  {detail}
                </dd>
              </div>
            ))}
          </dl>
        </div>
        {isTripOpen(trip) && (
          <div className="stack">
            <AnswerForm trip={trip} station={station} />
            <FlightEventForm tripId={trip.id} isUS={station.isUS} />
          </div>
        )}
      </div>
    </article>
  );
}
