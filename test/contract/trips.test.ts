import { deriveReference } from '@planeside/domain/reference';
import { MINUTE_MS } from '@planeside/domain/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildSubmission, getTimeFromNow } from '../support/fixtures';
import { setUpBackends } from './backends';

describe.each(await setUpBackends())('trips on $name', (backend) => {
  async function submitAsNewUser(overrides) {
    const user = await backend.signUp();
    return { ...user, trip: await user.api.submitTrip(buildSubmission(overrides)) };
  }

  it('stores a request as submitted, with the reference that its id gives', async () => {
    const { trip } = await submitAsNewUser();
    expect(trip).toMatchObject({ status: 'submitted', version: 1, reference: deriveReference(trip.id) });
  });

  it('answers a repeated id with the stored trip, even when the body is now invalid', async () => {
    const { api, trip } = await submitAsNewUser();
    expect(await api.submitTrip(buildSubmission({ id: trip.id, crew: 0 }))).toEqual(trip);
  });

  it('refuses a past ETA on its field', async () => {
    await expect(submitAsNewUser({ etaUtc: getTimeFromNow(-MINUTE_MS) })).rejects.toMatchObject({
      fields: { etaUtc: 'The ETA must be in the future.' },
    });
  });

  it.each([
    ['read', (api, trip) => api.fetchTrip(trip.id), 'not_found'],
    ['amend', (api, trip) => api.amendTrip(trip.id, { changeId: 'a', version: 1, pax: 1 }), 'not_found'],
    ['cancel', (api, trip) => api.cancelTrip(trip.id), 'not_found'],
    ['resubmit', (api, trip) => api.submitTrip(buildSubmission({ id: trip.id })), 'id_taken'],
  ])("does not let a user %s another user's trip", async (_action, sendRequest, code) => {
    const { trip } = await submitAsNewUser();
    const { api } = await backend.signUp();
    await expect(sendRequest(api, trip)).rejects.toMatchObject({ code });
  });

  it("lists only the user's own trips", async () => {
    await submitAsNewUser();
    const { api, trip } = await submitAsNewUser();
    expect((await api.listTrips({ scope: 'upcoming' })).items).toEqual([trip]);
  });

  it('applies a repeated amendment once', async () => {
    const { api, trip } = await submitAsNewUser();
    const amendment = { changeId: 'a', version: 1, pax: 9 };
    await api.amendTrip(trip.id, amendment);
    expect(await api.amendTrip(trip.id, amendment)).toMatchObject({ pax: 9, version: 2 });
  });

  it('refuses an amendment of a stale version', async () => {
    const { api, trip } = await submitAsNewUser();
    await backend.backOffice.answerTrip(trip.id, { status: 'changed', changes: { pax: 2 } });
    await expect(api.amendTrip(trip.id, { changeId: 'a', version: 1, pax: 9 })).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  it('moves a cancelled trip to the past list', async () => {
    const { api, trip } = await submitAsNewUser();
    await api.cancelTrip(trip.id);
    expect((await api.listTrips({ scope: 'past' })).items).toMatchObject([
      { id: trip.id, status: 'cancelled' },
    ]);
  });

  it('refuses a cancellation in the last hour', async () => {
    const { api, trip } = await submitAsNewUser({ etaUtc: getTimeFromNow(30 * MINUTE_MS) });
    await expect(api.cancelTrip(trip.id)).rejects.toMatchObject({ code: 'cancellation_too_late' });
  });

  it("pushes a US station's confirmation", async () => {
    const { token, trip } = await submitAsNewUser();
    const channel = await backend.connectChannel(token);
    onTestFinished(() => channel.unregister());
    const nextMessage = new Promise((resolve) => channel.onMessage(resolve));

    await backend.backOffice.answerTrip(trip.id, { status: 'confirmed' });

    expect((await nextMessage).notification).toMatchObject({
      preArrivalId: trip.id,
      title: 'Teterboro confirmed N123AB',
    });
  });

  it("puts a non-US station's answer in the inbox", async () => {
    const { api, trip } = await submitAsNewUser({ stationId: 'syd' });
    await backend.backOffice.answerTrip(trip.id, { status: 'confirmed' });
    expect(await api.listNotifications()).toMatchObject({
      items: [{ preArrivalId: trip.id, read: false }],
      unreadCount: 1,
    });
  });

  it.each([
    ['teb', 1],
    ['syd', 0],
  ])('records a departure for station %s %i time(s)', async (stationId, expectedCount) => {
    const { api, trip } = await submitAsNewUser({ stationId });
    await backend.backOffice.reportFlightEvent(trip.id, { kind: 'departed' });
    expect((await api.fetchTrip(trip.id)).flightEvents).toHaveLength(expectedCount);
  });

  it('marks only the given messages read', async () => {
    const { api, trip } = await submitAsNewUser();
    await backend.backOffice.answerTrip(trip.id, { status: 'confirmed' });
    await backend.backOffice.reportFlightEvent(trip.id, { kind: 'departed' });
    const [newestMessage] = (await api.listNotifications()).items;

    await api.markNotificationsRead([newestMessage.id]);

    expect((await api.listNotifications()).items.map((message) => message.read)).toEqual([true, false]);
  });
});
