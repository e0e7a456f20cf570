/** Reports a flight event at the current time. */
import { FLIGHT_EVENT_KINDS, type FlightEvent } from '@planeside/domain/trip';
import { useState } from 'react';
import { useTripMutation } from './queries';

export const FLIGHT_EVENT_LABELS: Record<FlightEvent['kind'], string> = {
  departed: 'Departed',
  enroute: 'En route',
  delayed: 'Delayed',
  landed: 'Landed',
};

export function FlightEventForm({ tripId, isUS }: { tripId: string; isUS: boolean }) {
  const [note, setNote] = useState('');
  const { mutate, isPending, isSuccess, error } = useTripMutation(tripId, 'flight-events');

  function sendEvent(kind: FlightEvent['kind']): void {
    mutate({ kind, note, time: new Date().toISOString() }, { onSuccess: () => setNote('') });
  }

  return (
    <fieldset className="stack" aria-label="Flight event" disabled={isPending}>
      <h3>Flight event</h3>
      <label>
        Event note
        <input value={note} onChange={(event) => setNote(event.target.value)} />
      </label>
      {error && <p role="alert">{error.message}</p>}
      <div className="row">
        {FLIGHT_EVENT_KINDS.map((kind) => (
          <button key={kind} onClick={() => sendEvent(kind)}>
            {FLIGHT_EVENT_LABELS[kind]}
          </button>
        ))}
      </div>
      {isSuccess && !isUS && (
        <p className="secondary">Sent, but flight events are recorded for US stations only.</p>
      )}
    </fieldset>
  );
}
