/** The colors of a runway diagram. The night palette inverts the lightness and keeps the hues. */

export const DAY_PALETTE = {
  background: '#ffffff',
  grid: '#edf1f6',
  border: '#dbe3ed',
  text: '#1e3a5f',
  secondaryText: '#5b6b82',
  runway: '#1e293b',
  unpavedRunway: '#8fb89d',
  waterway: '#a9cdf5',
  marking: '#ffffff',
  apron: '#e2e8f0',
  taxiway: '#b9c4d3',
  taxiwayCenterline: '#fde68a',
  pavement: '#8593a8',
  building: '#5f7ca3',
  taxiwaySign: '#fcd34d',
  taxiwaySignText: '#1e293b',
  station: '#f59e0b',
};
export type Palette = typeof DAY_PALETTE;

export const NIGHT_PALETTE: Palette = {
  background: '#070b14',
  grid: '#121a2a',
  border: '#222e43',
  text: '#8db4e6',
  secondaryText: '#a3b1c6',
  runway: '#c3cddb',
  unpavedRunway: '#47705a',
  waterway: '#2c4f7c',
  marking: '#070b14',
  apron: '#1b2536',
  taxiway: '#3a485e',
  taxiwayCenterline: '#8a7426',
  pavement: '#66758c',
  building: '#587399',
  taxiwaySign: '#40371f',
  taxiwaySignText: '#fcd34d',
  station: '#fbbf24',
};
