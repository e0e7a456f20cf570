import { expect, test } from './support/fixtures';

/** Signs in with one submitted trip to a US station, and waits until the live channel is connected. */
async function signInWithLiveTrip(app) {
  const user = await app.createUser();
  const trip = await user.submitTrip();
  await app.signIn(user);
  await expect.poll(app.isLiveChannelConnected).toBe(true);
  return { user, trip };
}

test('check 7: a confirmation is pushed, and tapping it opens the confirmed trip', async ({
  app,
  page,
  backOffice,
}) => {
  const { trip } = await signInWithLiveTrip(app);

  await backOffice.answerTrip(trip.id, { status: 'confirmed' });
  await page.getByRole('alert', { name: 'Notification' }).getByText('Teterboro confirmed N123AB').click();

  await expect(app.getText(`Trip ${trip.reference}`)).toBeVisible();
  await expect(app.getText('Confirmed')).toBeVisible();
});

test('messages sent while the connection was down arrive once each', async ({ app, backOffice }) => {
  const { trip } = await signInWithLiveTrip(app);
  await app.openTab('Inbox');
  await app.goOffline();
  await backOffice.answerTrip(trip.id, { status: 'confirmed' });
  await backOffice.reportFlightEvent(trip.id, { kind: 'departed' });

  await app.goOnline();

  await expect(app.getText(/N123AB/)).toHaveText(['N123AB departed', 'Teterboro confirmed N123AB']);
  await app.expectAccessible();
});

test('the inbox fills and links to the trip when notifications are denied', async ({
  app,
  page,
  backOffice,
}) => {
  const { trip } = await signInWithLiveTrip(app);
  await page.evaluate(() => localStorage.setItem('device.notifications', 'denied'));

  await backOffice.answerTrip(trip.id, { status: 'confirmed' });
  await app.openTab('Inbox, 1 unread');
  await app.pressButton(/^Teterboro confirmed/);

  await expect(app.getText(`Trip ${trip.reference}`)).toBeVisible();
});

test('marking all read offline leaves a message that arrives later unread', async ({
  app,
  page,
  backOffice,
}) => {
  const { user, trip } = await signInWithLiveTrip(app);
  await backOffice.answerTrip(trip.id, { status: 'confirmed' });
  await app.pressButton('Dismiss');
  await app.openTab('Inbox, 1 unread');
  await app.goOffline();
  await app.pressButton('Mark all read');
  await expect(app.getText('All read')).toBeVisible();
  await backOffice.reportFlightEvent(trip.id, { kind: 'departed' });

  await app.goOnline();

  await expect
    .poll(async () => (await user.get('/notifications')).body.items)
    .toMatchObject([{ read: false }, { read: true }]);
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
});
