import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateFuelWeightLb } from '../src/fuelWeight';
import { parseTypedQuantity, parseTypedTime } from '../src/typedInput';

describe('parseTypedTime', () => {
  it.each(['230', '0230', '02:30', '2:30', '0230z', '02.30', '2h30', ' 02:30 UTC '])(
    'reads %j as 02:30',
    (text) => {
      expect(parseTypedTime(text)).toBe('02:30');
    },
  );

  it.each(['', '2', '23', '2400', '0260', '2:3', '2:30 pm', '0230L', '02:30+01'])('refuses %j', (text) => {
    expect(parseTypedTime(text)).toBeNull();
  });
});

describe('parseTypedQuantity', () => {
  it.each([
    ['1200', 1200],
    ['1,200', 1200],
    ['1 200', 1200],
    ["1'200", 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['12,5', 12.5],
    ['1.200', 'ambiguous'],
    ['1,2000', 'invalid'],
    ['0,500', 'invalid'],
    ['-5', 'invalid'],
    ['1e3', 'invalid'],
    ['1200 lb', 'invalid'],
  ])('reads %j as %j', (text, expected) => {
    expect(parseTypedQuantity(text)).toBe(expected);
  });

  it("never misreads a whole number written in a locale's format", () => {
    const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'nl-NL');
    const property = fc.property(fc.integer({ min: 1, max: 500_000 }), locale, (quantity, localeName) => {
      expect([quantity, 'ambiguous']).toContain(parseTypedQuantity(quantity.toLocaleString(localeName)));
    });
    fc.assert(property, { seed: 1 });
  });
});

it.each([
  ['JetA', 1200, 'USG', 8040],
  ['JetA1', 1000, 'L', 1770],
  ['Avgas', 50, 'USG', 300],
  ['JetA', 1000, 'kg', 2200],
])('estimates %s %d %s at %d lb', (fuelType, quantity, unit, expected) => {
  expect(estimateFuelWeightLb(fuelType, quantity, unit)).toBe(expected);
});
