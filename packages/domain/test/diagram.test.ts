/** The rule that picks the edition in force. */
import { expect, test } from 'vitest';
import { findEditionInForce } from '../src/diagram';

const runwayDiagram = { kind: 'runway', effectiveFrom: '2027-01-05T00:00:00.000Z' };
const decemberChart = {
  kind: 'chart',
  effectiveFrom: '2026-12-24T09:01:00.000Z',
  effectiveUntil: '2027-01-21T09:01:00.000Z',
};
const januaryChart = { kind: 'chart', effectiveFrom: '2027-01-21T09:01:00.000Z' };

test('the next edition takes over exactly at its start', () => {
  const editions = [januaryChart, decemberChart];
  expect(findEditionInForce(editions, '2027-01-21T09:00:59.999Z')).toBe(decemberChart);
  expect(findEditionInForce(editions, '2027-01-21T09:01Z')).toBe(januaryChart);
});

test('an expired chart still outranks a newer runway diagram', () => {
  expect(findEditionInForce([decemberChart, runwayDiagram], '2028-01-01T00:00Z')).toBe(decemberChart);
});

test('a coming chart leaves the runway diagram in force', () => {
  expect(findEditionInForce([runwayDiagram, januaryChart], '2027-01-10T00:00Z')).toBe(runwayDiagram);
});

test('nothing is in force before the first edition begins', () => {
  expect(findEditionInForce([januaryChart], '2027-01-10T00:00Z')).toBeNull();
});
