/** Sends a station's answer: confirmed, changed or completed. */
import type { StationAnswer } from '@planeside/domain/backOffice';
import type { RequestChanges } from '@planeside/domain/prearrival';
import type { Trip } from '@planeside/domain/trip';
import { useState } from 'react';
import { ChangeFields } from './ChangeFields';
import { useTripMutation, type TripStation } from './queries';

export function AnswerForm({ trip, station }: { trip: Trip; station: TripStation }) {
  const [message, setMessage] = useState('');
  /** The edited fields only; `null` while the editor is closed. */
  const [changes, setChanges] = useState<RequestChanges | null>(null);
  const { mutate, isPending, error } = useTripMutation(trip.id, 'status');

  function resetForm(): void {
    setMessage('');
    setChanges(null);
  }

  function sendAnswer(status: StationAnswer['status']): void {
    mutate({ version: trip.version, status, message, changes: changes ?? {} }, { onSuccess: resetForm });
  }

  return (
    <fieldset className="stack" aria-label="Answer" disabled={isPending}>
      <h3>Answer</h3>
      <label>
        Message to the crew
        <textarea rows={2} value={message} onChange={(event) => setMessage(event.target.value)} />
      </label>
      {changes && <ChangeFields trip={trip} station={station} changes={changes} onChange={setChanges} />}
      {error && <p role="alert">{error.message}</p>}
      {changes ? (
        <div className="row">
          <button className="primary" onClick={() => sendAnswer('changed')}>
            Send changes
          </button>
          <button onClick={() => setChanges(null)}>Discard changes</button>
        </div>
      ) : (
        <div className="row">
          <button className="primary" onClick={() => sendAnswer('confirmed')}>
            Confirm
          </button>
          <button onClick={() => setChanges({})}>Change</button>
          <button onClick={() => sendAnswer('completed')}>Complete</button>
        </div>
      )}
    </fieldset>
  );
}
