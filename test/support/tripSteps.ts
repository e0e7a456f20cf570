/** Steps that the server's tests of trips, mail and live updates share. */
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { requireSuccess } from '../../dev/httpClient';
import { buildSubmission } from './fixtures';

export function submitTrip(user, overrides = {}) {
  return requireSuccess(user.post('/prearrivals', buildSubmission(overrides)));
}

/** Confirms `trip.version` unless `answer` says otherwise. Returns the response. */
export function postAnswer(backOffice, trip, answer = {}) {
  const body = { id: randomUUID(), version: trip.version, status: 'confirmed', ...answer };
  return backOffice.post(`/backoffice/prearrivals/${trip.id}/status`, body);
}

export function postFlightEvent(backOffice, trip, event = {}) {
  const body = { id: randomUUID(), kind: 'departed', time: new Date().toISOString(), ...event };
  return backOffice.post(`/backoffice/prearrivals/${trip.id}/flight-events`, body);
}

export function listTripMail(server, trip) {
  return server.mail.messages.filter((mail) => mail.subject.includes(trip.reference));
}

/** Waits until nothing of `trip` is left to mail, and returns its mail. */
export async function waitForTripMail(server, trip) {
  const pendingQuery = 'select from trip_changes where trip_id = $1 and is_mail_pending';
  await expect.poll(() => server.querySql(pendingQuery, [trip.id])).toHaveLength(0);
  return listTripMail(server, trip);
}

/** Waits until an attempt to mail `trip` has failed and its next attempt is scheduled. */
export async function waitForMailRetry(server, trip) {
  const query = `select from pgboss.job where data->>'tripId' = $1 and start_after > created_on and state < 'active'`;
  await expect.poll(() => server.querySql(query, [trip.id])).not.toHaveLength(0);
}

export function skipRetryDelays(server) {
  return server.querySql('update pgboss.job set start_after = now()');
}

/** Returns a connection inside a transaction, which is closed when the test ends. */
export async function beginTransaction(server) {
  const client = await server.context.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  return client;
}

export async function waitForBlockedQuery(server) {
  const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => server.querySql(query)).not.toHaveLength(0);
}

/** Connects to the instance at `url`. `events` collects `[name, payload]` pairs. */
export async function connectSocket(url, token) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false });
  onTestFinished(() => socket.disconnect());
  const events = [];
  socket.onAny((...event) => events.push(event));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return { socket, events };
}
