/** Which edition is in force, and how current it is. */
import { expect, test } from 'vitest';
import { findEditionInForce, getEditionCurrency } from '../src/diagramRules';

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

test('a chart expires exactly at its end', () => {
  expect(getEditionCurrency(decemberChart, '2027-01-21T09:00:59.999Z').state).toBe('valid');
  expect(getEditionCurrency(decemberChart, '2027-01-21T09:01Z').state).toBe('expired');
});

test.each([
  ['2027-01-21T09:00Z', { state: 'undated', ageDays: 0 }],
  ['2027-02-18T09:01Z', { state: 'undated', ageDays: 28 }],
  ['2027-02-18T09:02Z', { state: 'aging', ageDays: 28 }],
])('at %s a chart without an end date is %o', (now, expected) => {
  expect(getEditionCurrency({ ...januaryChart, effectiveUntil: null }, now)).toEqual(expected);
});
