import { hash, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBackOfficeClient } from '../../../../dev/backOfficeClient';
import { requireSuccess } from '../../../../dev/httpClient';
import { buildSubmission } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/serverPerFile';
import { holdTransaction, searchDatabase, sendSimultaneously, waitForBlockedQuery } from './support';

const server = await setUpTestServer();
const backOffice = await server.createBackOffice();
const station = createBackOfficeClient(server.url, backOffice.token);

// Every personal text below contains the marker, so one search finds any of them.
const MARKER = 'ZQXJ';
const PHONE = '201 555 0199';

const submitTrip = (user, overrides) => requireSuccess(user.post('/prearrivals', buildSubmission(overrides)));
const fetchTrip = (trip) => requireSuccess(backOffice.get(`/backoffice/prearrivals/${trip.id}`));

/** Uses every feature that stores something about a user. */
async function createUserWithHistory() {
  const user = await server.signUp();
  const loyaltyPrograms = ['hotel', 'car'].map((kind) => ({
    id: `${MARKER}-${kind}`,
    kind,
    programName: MARKER,
    memberNumber: MARKER,
    preference: MARKER,
  }));
  await requireSuccess(
    user.put('/profile', {
      version: 1,
      fullName: MARKER,
      phone: PHONE,
      company: MARKER,
      preferenceNotes: MARKER,
      aircraft: [{ tailNumber: `N1${MARKER}`, type: 'GLF6' }],
      loyaltyPrograms,
    }),
  );
  const trip = await submitTrip(user, {
    tailNumber: `N1${MARKER}`,
    notes: MARKER,
    services: ['Hangar', `Meet ${MARKER}`],
    travel: {
      hotelNights: 2,
      rooms: 1,
      hotelLoyaltyId: `${MARKER}-hotel`,
      carClass: MARKER,
      carLoyaltyId: `${MARKER}-car`,
      catering: MARKER,
    },
  });
  const amendment = {
    changeId: randomUUID(),
    version: 1,
    tailNumber: `N2${MARKER}`,
    services: ['Hangar', MARKER],
    pax: 6,
  };
  await requireSuccess(user.patch(`/prearrivals/${trip.id}`, amendment));
  await station.answerTrip(trip.id, {
    status: 'changed',
    message: MARKER,
    changes: { notes: `For ${MARKER}` },
  });
  await station.reportFlightEvent(trip.id, { kind: 'departed', note: MARKER });

  await server.anonymous.post('/auth/codes', { email: user.email, purpose: 'reset' });
  await server.anonymous.post('/auth/login', { email: user.email, password: MARKER });
  await user.post('/auth/verify', { code: '000000' });
  await sendSimultaneously(50, () => user.put('/favorites/teb'));
  return { user, trip };
}

describe('DELETE /account', () => {
  it('leaves no trace of the user in the whole database', async () => {
    const { user } = await createUserWithHistory();
    const hashes = [user.email, user.id, user.token].map((value) => hash('sha256', value));
    const patterns = [MARKER, PHONE, user.email, user.id, ...hashes];
    const matchesBefore = (await searchDatabase(server, patterns)).join();
    expect(patterns.filter((pattern) => !matchesBefore.includes(pattern))).toEqual([]);

    await requireSuccess(user.delete('/account'));
    expect(await searchDatabase(server, patterns)).toEqual([]);
  });

  it('has logged no address, name, tail or token along the way', async () => {
    const { user } = await createUserWithHistory();
    await requireSuccess(user.delete('/account'));
    expect(server.logLines.join()).toContain('/auth/login');
    expect(server.logLines.join()).not.toMatch(new RegExp([MARKER, PHONE, user.email, user.token].join('|')));
  });

  it("keeps the trip's operational facts for the station", async () => {
    const { user, trip } = await createUserWithHistory();
    await user.delete('/account');
    expect(await fetchTrip(trip)).toMatchObject({
      userId: null,
      reference: trip.reference,
      status: 'changed',
      etaUtc: trip.etaUtc,
      pax: 6,
      services: ['Hangar'],
      timeline: [{ kind: 'submitted' }, { changes: [{ field: 'pax', from: 4, to: 6 }] }, { kind: 'changed' }],
      flightEvents: [{ kind: 'departed' }],
    });
  });

  it("leaves another user's trip alone", async () => {
    const trip = await submitTrip(await server.signUp(), { notes: 'Two dogs' });
    await (await createUserWithHistory()).user.delete('/account');
    expect(await fetchTrip(trip)).toEqual(trip);
  });

  it('frees the address for a new, empty account', async () => {
    const { user } = await createUserWithHistory();
    await user.delete('/account');
    expect((await (await server.signUp(user.email)).get('/prearrivals')).body.items).toEqual([]);
  });

  it('still mails an unsent cancellation, by reference alone', async () => {
    const user = await server.signUp();
    server.mail.setAvailable(false);
    const trip = await submitTrip(user, { tailNumber: `N1${MARKER}`, contactName: MARKER });
    await user.post(`/prearrivals/${trip.id}/cancel`);
    await user.delete('/account');
    await expect.poll(() => server.querySql(`select from pgboss.job where state = 'active'`)).toHaveLength(0);
    server.mail.setAvailable(true);
    await server.querySql('update pgboss.job set start_after = now()');

    const findMail = () =>
      server.mail.messages.find((mail) => mail.subject.startsWith(`Cancelled request: ${trip.reference}`));
    await expect.poll(findMail).toMatchObject({ recipients: ['teb.ops@fbo.example'], replyTo: null });
    expect(JSON.stringify(findMail())).not.toContain(MARKER);
  });

  it('keeps no text that the station sends afterwards', async () => {
    const { user, trip } = await createUserWithHistory();
    await user.delete('/account');
    await station.answerTrip(trip.id, {
      status: 'changed',
      message: MARKER,
      changes: { contactName: MARKER, services: [MARKER] },
    });
    await station.reportFlightEvent(trip.id, { kind: 'landed', note: MARKER });
    expect(await searchDatabase(server, [MARKER])).toEqual([]);
  });
});

describe('a deletion that races', () => {
  it("a station's answer anonymizes the answer too", async () => {
    const user = await server.signUp();
    const trip = await submitTrip(user);
    const commit = await holdTransaction(server, 'lock table notifications in share mode');
    const answer = station.answerTrip(trip.id, { status: 'confirmed', message: MARKER });
    await waitForBlockedQuery(server, 'notifications');
    const deletion = requireSuccess(user.delete('/account'));
    await waitForBlockedQuery(server, 'for no key update');
    await Promise.all([commit(), answer, deletion]);

    expect(await searchDatabase(server, [MARKER, user.id])).toEqual([]);
  });

  it('a submission refuses the submission with 401', async () => {
    const user = await server.signUp();
    const commit = await holdTransaction(server, 'lock table sessions in share mode');
    const deletion = requireSuccess(user.delete('/account'));
    await waitForBlockedQuery(server, 'delete from "sessions"');
    const submission = user.post('/prearrivals', buildSubmission({ notes: MARKER }));
    await waitForBlockedQuery(server, 'trips');
    await Promise.all([commit(), deletion]);

    expect((await submission).status).toBe(401);
    expect(await searchDatabase(server, [MARKER, user.id])).toEqual([]);
  });
});
