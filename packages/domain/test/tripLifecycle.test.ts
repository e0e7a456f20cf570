import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../src/time';
import { addFlightEvent, MAX_FLIGHT_EVENTS, MAX_TIMELINE_ENTRIES } from '../src/tripLifecycle';
import { isTripUpcoming } from '../src/tripRules';
import { applyAction, createTestTrip, getTimeFromEta, NOW } from './tripFixtures';

const TRANSITIONS = [
  { action: 'confirmed', nextStatus: 'confirmed', options: {} },
  { action: 'changed', nextStatus: 'changed', options: { changes: { pax: 9 } } },
  { action: 'amended', nextStatus: 'submitted', options: { changes: { pax: 9 } } },
  { action: 'cancelled', nextStatus: 'cancelled', options: {} },
  { action: 'completed', nextStatus: 'completed', options: { now: getTimeFromEta(0) } },
];

const trip = createTestTrip();
const matchErrorCode = (code) => expect.objectContaining({ code });

function buildEvent(kind, time = NOW) {
  return { id: kind, kind, time: time.toISOString(), note: null };
}

describe.each(['submitted', 'confirmed', 'changed'])('a %s trip', (status) => {
  it.each(TRANSITIONS)('becomes $nextStatus when $action', ({ action, nextStatus, options }) => {
    expect(applyAction({ ...trip, status }, action, options)).toMatchObject({
      status: nextStatus,
      timeline: [{ kind: 'submitted' }, { kind: action }],
    });
  });
});

describe.each([
  ['cancelled', TRANSITIONS.filter(({ action }) => action !== 'cancelled')],
  ['completed', TRANSITIONS],
])('a %s trip', (status, refusedTransitions) => {
  it.each(refusedTransitions)('cannot be $action', ({ action, options }) => {
    expect(() => applyAction({ ...trip, status }, action, options)).toThrow(matchErrorCode('trip_closed'));
  });

  it('takes no flight event', () => {
    expect(() => addFlightEvent({ ...trip, status }, buildEvent('landed'), NOW)).toThrow(
      matchErrorCode('trip_closed'),
    );
  });

  it('is not upcoming', () => {
    expect(isTripUpcoming({ ...trip, status }, NOW)).toBe(false);
  });
});

describe('cancelling', () => {
  it('is allowed just over an hour before the ETA', () => {
    expect(applyAction(trip, 'cancelled', { now: getTimeFromEta(-HOUR_MS - 1) }).status).toBe('cancelled');
  });

  it.each([-HOUR_MS, -MINUTE_MS, HOUR_MS])('is refused at %i ms from the ETA', (offsetMs) => {
    expect(() => applyAction(trip, 'cancelled', { now: getTimeFromEta(offsetMs) })).toThrow(
      matchErrorCode('cancellation_too_late'),
    );
  });

  it('again changes nothing, even in the last hour', () => {
    const cancelledTrip = applyAction(trip, 'cancelled');
    expect(applyAction(cancelledTrip, 'cancelled', { now: getTimeFromEta(0) })).toBe(cancelledTrip);
  });
});

describe('completing', () => {
  it('is refused before the ETA', () => {
    expect(() => applyAction(trip, 'completed', { now: getTimeFromEta(-1) })).toThrow(
      matchErrorCode('not_arrived'),
    );
  });

  it('is allowed after an early landing', () => {
    expect(applyAction(addFlightEvent(trip, buildEvent('landed'), NOW), 'completed').status).toBe(
      'completed',
    );
  });

  it('is refused while the landing time is in the future', () => {
    const landingTrip = addFlightEvent(trip, buildEvent('landed', getTimeFromEta(-HOUR_MS)), NOW);
    expect(() => applyAction(landingTrip, 'completed')).toThrow(matchErrorCode('not_arrived'));
  });
});

describe('amending', () => {
  it('raises the version and records the old and new value', () => {
    const { version, timeline } = applyAction(trip, 'amended', { changes: { pax: 9, crew: trip.crew } });
    expect([version, timeline[1].changes]).toEqual([2, [{ field: 'pax', from: 4, to: 9 }]]);
  });

  it('with the same values keeps the confirmation', () => {
    const confirmedTrip = applyAction(trip, 'confirmed');
    expect(applyAction(confirmedTrip, 'amended', { changes: { pax: trip.pax } })).toBe(confirmedTrip);
  });

  it('is allowed for a late flight whose ETA stays', () => {
    const changes = { pax: 9, etaUtc: trip.etaUtc };
    expect(applyAction(trip, 'amended', { changes, now: getTimeFromEta(HOUR_MS) }).pax).toBe(9);
  });

  it('refuses a new ETA in the past', () => {
    expect(() => applyAction(trip, 'amended', { changes: { etaUtc: NOW.toISOString() } })).toThrow(
      expect.objectContaining({ fields: { etaUtc: 'The ETA must be in the future.' } }),
    );
  });

  it('clears the quantity and unit with the fuel', () => {
    const fueledTrip = createTestTrip({ fuelType: 'JetA', fuelQty: 900, fuelUnit: 'USG' });
    expect(applyAction(fueledTrip, 'amended', { changes: { fuelType: 'none' } })).toMatchObject({
      fuelQty: null,
      fuelUnit: null,
    });
  });
});

describe('versions and repeats', () => {
  it('keeps the version on a confirmation', () => {
    expect(applyAction(trip, 'confirmed').version).toBe(1);
  });

  it.each(['amended', 'confirmed', 'changed'])('refuses %s with a stale version', (action) => {
    expect(() => applyAction({ ...trip, version: 2 }, action, { version: 1 })).toThrow(
      matchErrorCode('version_conflict'),
    );
  });

  it.each(['amended', 'changed'])('ignores a repeated %s id after the trip has closed', (action) => {
    const command = { id: 'same', version: 1, changes: { pax: 9 } };
    const closedTrip = applyAction(applyAction(trip, action, command), 'cancelled');
    expect(applyAction(closedTrip, action, command)).toBe(closedTrip);
  });

  it("applies a station's answer whose id equals an amendment's", () => {
    const amendedTrip = applyAction(trip, 'amended', { id: '1', changes: { pax: 9 } });
    expect(applyAction(amendedTrip, 'confirmed', { id: '1' }).status).toBe('confirmed');
  });

  it('raises updatedAt when the clock has gone back', () => {
    const { updatedAt } = applyAction(trip, 'confirmed', { now: new Date(NOW.getTime() - MINUTE_MS) });
    expect(Date.parse(updatedAt)).toBe(NOW.getTime() + 1);
  });
});

describe('flight events', () => {
  it('sort by their own time', () => {
    const landedTrip = addFlightEvent(trip, buildEvent('landed', getTimeFromEta(0)), NOW);
    const { flightEvents } = addFlightEvent(landedTrip, buildEvent('departed'), NOW);
    expect(flightEvents.map((event) => event.kind)).toEqual(['departed', 'landed']);
  });

  it('are added once for each id', () => {
    const departedTrip = addFlightEvent(trip, buildEvent('departed'), NOW);
    expect(addFlightEvent(departedTrip, buildEvent('departed'), NOW)).toBe(departedTrip);
  });
});

describe('a trip with a full history', () => {
  const fullTrip = {
    ...trip,
    timeline: Array(MAX_TIMELINE_ENTRIES).fill(trip.timeline[0]),
    flightEvents: Array(MAX_FLIGHT_EVENTS).fill(buildEvent('enroute')),
  };

  it('takes no amendment', () => {
    expect(() => applyAction(fullTrip, 'amended', { changes: { pax: 9 } })).toThrow('at most 200 changes');
  });

  it('takes no flight event', () => {
    expect(() => addFlightEvent(fullTrip, buildEvent('delayed'), NOW)).toThrow('at most 200 flight events');
  });

  it('can still be cancelled', () => {
    expect(applyAction(fullTrip, 'cancelled').status).toBe('cancelled');
  });
});

it.each([
  [12 * HOUR_MS, true],
  [12 * HOUR_MS + 1, false],
])('an open trip %i ms past its ETA is upcoming: %s', (offsetMs, expected) => {
  expect(isTripUpcoming(trip, getTimeFromEta(offsetMs))).toBe(expected);
});
