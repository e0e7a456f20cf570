/** An airport's radio frequencies, in the order of use on an arrival and the departure that follows. */
import type { Frequency } from './station';

/** In order of use. The first match decides, so "Departure ATIS" is an ATIS. */
const NAME_PATTERNS = [
  ['weather', /\b(atis|awos|asos|awis)\S*/i],
  ['approach', /\b(app|approach|arr|arrivals?|director|radar|center|centre)\b\S*/i],
  ['tower', /\b(twr|tower|ctaf|afis)\b\S*/i],
  ['ground', /\b(gnd|ground|smc)\b(?! (handling|op|service))\S*/i],
  ['ramp', /\b(apron|ramp)\b\S*/i],
  ['handling', /\b(unicom|handling|ops|operations|arinc|asri|fbo)\b\S*/i],
  ['delivery', /\b(clearance delivery|clearance|clnc del|delivery|del|cld)\b\S*/i],
  ['departure', /\b(dep|departures?)\b\S*/i],
] as const;

export interface FrequencyEntry {
  kind: (typeof NAME_PATTERNS)[number][0] | 'other';
  /** The name up to its service: `Tower` in `Tower 18R/36L`. */
  title: string;
  /** The rest of the name, which may be empty. */
  qualifier: string;
  /** Always with three decimals: `118.280`. */
  mhzText: string;
}

function toEntry({ name, mhz }: Frequency): FrequencyEntry {
  const mhzText = mhz.toFixed(3);
  for (const [kind, pattern] of NAME_PATTERNS) {
    const match = pattern.exec(name);
    if (!match) continue;
    const titleLength = match.index + match[0].length;
    return { kind, title: name.slice(0, titleLength), qualifier: name.slice(titleLength).trim(), mhzText };
  }
  return { kind: 'other', title: name, qualifier: '', mhzText };
}

/** Frequencies of one kind keep the operator's order. Unrecognized names come last. */
export function listFrequencyEntries(frequencies: readonly Frequency[]): FrequencyEntry[] {
  const entries = frequencies.map(toEntry);
  const kinds = [...NAME_PATTERNS.map(([kind]) => kind), 'other'];
  return kinds.flatMap((kind) => entries.filter((entry) => entry.kind === kind));
}
