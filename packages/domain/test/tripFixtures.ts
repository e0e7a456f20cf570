/** Trips at a fixed time, for the tests of the trip rules. */
import { randomUUID } from 'node:crypto';
import { buildSubmission } from '../../../test/support/fixtures';
import { applyCommand, createTrip } from '../src/tripLifecycle';

export const NOW = new Date('2027-03-13T12:00:00.000Z');
const ETA = '2027-03-14T02:30:00.000Z';

export const REQUESTER = {
  id: 'user-1',
  fullName: 'Test Captain',
  phone: '+1 201 555 0100',
  company: 'Example Air',
  loyaltyPrograms: [
    { id: 'stay', kind: 'hotel', programName: 'Stay Club', memberNumber: 'SC-1', preference: 'Quiet floor' },
    { id: 'rest', kind: 'hotel', programName: 'Rest Rewards', memberNumber: 'RR-2', preference: null },
    { id: 'drive', kind: 'car', programName: 'Drive Plus', memberNumber: 'DP-3', preference: 'Automatic' },
  ],
};

export function createTestTrip(overrides = {}) {
  return createTrip(buildSubmission({ etaUtc: ETA, ...overrides }), REQUESTER, NOW);
}

export function applyAction(trip, action, { now = NOW, ...command } = {}) {
  return applyCommand(trip, { id: randomUUID(), action, version: trip.version, ...command }, now);
}

export function getTimeFromEta(offsetMs) {
  return new Date(Date.parse(ETA) + offsetMs);
}
