/** The rough weight of a fuel order, as a check against a wrong unit. */
import type { FuelType, FuelUnit } from './prearrival';

// Standard densities at 15 °C.
const POUNDS_PER_US_GALLON = { JetA: 6.7, JetA1: 6.7, Avgas: 6 };
const LITERS_PER_US_GALLON = 3.78541;
const POUNDS_PER_KILOGRAM = 2.20462;

/** Rounded to three significant digits. */
export function estimateFuelWeightLb(
  fuelType: Exclude<FuelType, 'none'>,
  quantity: number,
  unit: FuelUnit,
): number {
  const poundsPerUnit = {
    USG: POUNDS_PER_US_GALLON[fuelType],
    L: POUNDS_PER_US_GALLON[fuelType] / LITERS_PER_US_GALLON,
    kg: POUNDS_PER_KILOGRAM,
  };
  return Math.round(Number((quantity * poundsPerUnit[unit]).toPrecision(3)));
}
