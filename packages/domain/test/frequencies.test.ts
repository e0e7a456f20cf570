/** The order and wording of an airport's frequencies. */
import { expect, test } from 'vitest';
import { listFrequencyEntries } from '../src/frequencies';

function getEntry(name, mhz = 118.1) {
  return listFrequencyEntries([{ name, mhz }])[0];
}

test('orders frequencies as an arriving pilot uses them', () => {
  const expected = [
    'ATIS',
    'Approach',
    'Tower',
    'Ground',
    'Apron',
    'UNICOM',
    'Delivery',
    'Departure',
    'Fire',
  ];
  const frequencies = expected.toSorted().map((name) => ({ name, mhz: 118.1 }));

  expect(listFrequencyEntries(frequencies).map((entry) => entry.title)).toEqual(expected);
});

test.each([
  [118.28, '118.280'],
  [121, '121.000'],
  [127.875, '127.875'],
])('shows %d MHz as %s', (mhz, expected) => {
  expect(getEntry('Tower', mhz).mhzText).toBe(expected);
});

test.each([
  ['Tower 18R/36L', 'tower', 'Tower', '18R/36L'],
  ['Schiphol TWR', 'tower', 'Schiphol TWR', ''],
  ['Departure ATIS', 'weather', 'Departure ATIS', ''],
  ['AWOS-3', 'weather', 'AWOS-3', ''],
  ['approach/departure East', 'approach', 'approach/departure', 'East'],
  ['Clearance Delivery', 'delivery', 'Clearance Delivery', ''],
  ['Ground Handling', 'handling', 'Ground Handling', ''],
  ['Appleton Radio', 'other', 'Appleton Radio', ''],
])('reads "%s" as %s', (name, kind, title, qualifier) => {
  expect(getEntry(name)).toMatchObject({ kind, title, qualifier });
});
