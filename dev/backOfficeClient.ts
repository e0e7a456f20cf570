/** Answers trips through the real back-office routes, for sample data, tests and benchmarks. */
import { randomUUID } from 'node:crypto';
import type { FlightEventInput, StationAnswer } from '@planeside/domain/backOffice';
import type { Trip } from '@planeside/domain/trip';
import { createHttpClient, requireSuccess } from './httpClient';

export function createBackOfficeClient(apiUrl: string, key: string) {
  const client = createHttpClient(`${apiUrl}/backoffice/prearrivals`, key);
  return {
    /** Answers the trip's current version. */
    async answerTrip(tripId: string, answer: Omit<StationAnswer, 'id' | 'version'>): Promise<Trip> {
      const { version } = await requireSuccess(client.get<Trip>(`/${tripId}`));
      return requireSuccess(client.post<Trip>(`/${tripId}/status`, { id: randomUUID(), version, ...answer }));
    },

    reportFlightEvent(tripId: string, event: Partial<FlightEventInput>): Promise<{ recorded: boolean }> {
      const body = { id: randomUUID(), time: new Date().toISOString(), ...event };
      return requireSuccess(client.post(`/${tripId}/flight-events`, body));
    },
  };
}
