import { DAY_MS, HOUR_MS, MINUTE_MS } from '@planeside/domain/time';
import { expect, it } from 'vitest';
import { planReminders } from '../../apps/mobile/src/services/reminders';
import { getTimeFromNow } from '../support/fixtures';
import { createScenario } from './outbox/scenario';

it.each([
  ["the station's ETA when it is the earlier", DAY_MS, 2 * DAY_MS],
  ['the unsent ETA when it is the earlier', 2 * DAY_MS, DAY_MS],
  ["the unsent ETA when the station's is too near", MINUTE_MS, DAY_MS],
])('reminds of an unsent change before %s', async (_case, sentLeadMs, unsentLeadMs) => {
  const { app, submitThenDisconnect } = await createScenario();
  const tripId = await submitThenDisconnect({ etaUtc: getTimeFromNow(sentLeadMs) });
  await app.editTrip(tripId, { etaUtc: getTimeFromNow(unsentLeadMs) });

  const [firstReminder] = planReminders(app.listViews(), 0);

  expect(firstReminder.showAt).toBe(Date.now() + DAY_MS - 6 * HOUR_MS);
});
