/** Every color of the app, by role. */

const LIGHT_PALETTE = {
  headerStart: '#1e3a5f',
  headerEnd: '#2a5080',
  onHeader: '#ffffff',
  onHeaderSecondary: '#cfdcee',
  onHeaderAccent: '#fbbf24',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  brandTile: '#0f2640',

  action: '#1e3a5f',
  onAction: '#ffffff',
  actionTint: '#e8eef6',
  accent: '#f59e0b',
  onAccent: '#0f172a',
  star: '#d97706',

  page: '#f8fafc',
  card: '#ffffff',
  inset: '#f1f5f9',
  cardBorder: '#e2e8f0',
  fieldBorder: '#8593a8',
  scrim: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.18)',
  dayDiagram: '#ffffff',
  nightChart: '#000000',
  nightRunwayDiagram: '#070b14',

  text: '#1e293b',
  secondary: '#5b6b82',

  good: '#047857',
  goodTint: '#e2f7f0',
  caution: '#92400e',
  cautionTint: '#fef3e2',
  info: '#1d4ed8',
  infoTint: '#e7f0fe',
  danger: '#b91c1c',
  dangerTint: '#fde9e9',
  neutral: '#475569',
  neutralTint: '#f1f5f9',
  magenta: '#a21caf',
  magentaTint: '#fae8ff',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorRole = keyof Palette;
export type ColorScheme = 'light' | 'dark';
/** A text color that has a matching `Tint` background. */
export type Tone = 'good' | 'caution' | 'info' | 'danger' | 'neutral' | 'magenta' | 'action';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  headerStart: '#0f2640',
  headerEnd: '#1e3a5f',
  brandTile: '#091829',

  action: '#8db4e6',
  onAction: '#0f172a',
  actionTint: '#263a57',
  accent: '#fbbf24',
  star: '#fbbf24',

  page: '#0f172a',
  card: '#1e293b',
  inset: '#273449',
  cardBorder: '#334155',
  fieldBorder: '#71829b',
  scrim: 'rgba(2, 6, 23, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.45)',

  text: '#f1f5f9',
  secondary: '#a3b1c6',

  good: '#34d399',
  goodTint: '#173d3a',
  caution: '#fbbf24',
  cautionTint: '#40371f',
  info: '#93c5fd',
  infoTint: '#1f3659',
  danger: '#fca5a5',
  dangerTint: '#462733',
  neutral: '#cbd5e1',
  neutralTint: '#273449',
  magenta: '#f0abfc',
  magentaTint: '#452a55',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
