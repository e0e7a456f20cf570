/** What a back office can do with a trip: read it, answer it and report its flight. */
import type { FlightEventInput, StationAnswer } from '@planeside/domain/backOffice';
import { describeFlightEvent, describeStationAnswer } from '@planeside/domain/inboxText';
import type { Trip } from '@planeside/domain/trip';
import { addFlightEvent, applyCommand } from '@planeside/domain/tripLifecycle';
import { inArray } from 'drizzle-orm';
import { runTransaction } from '../../core/database';
import { trips } from '../../models/trips';
import type { BackOfficeKey } from '../backOfficeKeys';
import type { ServerContext } from '../context';
import { addInboxMessage } from '../inbox';
import {
  getLatestChange,
  getTrip,
  getTripStation,
  lockTrip,
  recordChanges,
  saveTrip,
  type TripAccess,
} from './storage';

function toTripAccess({ stationIds }: BackOfficeKey): TripAccess {
  return stationIds ? inArray(trips.stationId, stationIds) : undefined;
}

export function getStationTrip(
  { database }: ServerContext,
  key: BackOfficeKey,
  tripId: string,
): Promise<Trip> {
  return getTrip(database, tripId, toTripAccess(key));
}

export function answerTrip(
  context: ServerContext,
  key: BackOfficeKey,
  tripId: string,
  { status, ...answer }: StationAnswer,
): Promise<Trip> {
  return runTransaction(context.database, async (transaction) => {
    const trip = await lockTrip(transaction, tripId, toTripAccess(key));
    const updatedTrip = applyCommand(trip, { ...answer, action: status }, context.getNow());
    if (updatedTrip === trip) return trip;

    await saveTrip(transaction, updatedTrip);
    await recordChanges(transaction, context.jobs, [updatedTrip]);
    const station = await getTripStation(transaction, trip);
    const text = describeStationAnswer(updatedTrip, station, getLatestChange(updatedTrip));
    await addInboxMessage(transaction, updatedTrip, text, { isLive: station.isUS });
    return updatedTrip;
  });
}

/** Returns whether the trip now holds the event. Events are recorded for US stations only. */
export function recordFlightEvent(
  context: ServerContext,
  key: BackOfficeKey,
  tripId: string,
  event: FlightEventInput,
): Promise<boolean> {
  return runTransaction(context.database, async (transaction) => {
    const trip = await lockTrip(transaction, tripId, toTripAccess(key));
    const station = await getTripStation(transaction, trip);
    if (!station.isUS) return false;

    const updatedTrip = addFlightEvent(trip, event, context.getNow());
    if (updatedTrip === trip) return true;
    await saveTrip(transaction, updatedTrip);
    await addInboxMessage(transaction, updatedTrip, describeFlightEvent(trip, station, event), {
      isLive: true,
    });
    return true;
  });
}
