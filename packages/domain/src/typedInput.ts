/** Reads times and quantities the way people type them. */

/** `230`, `0230`, `2:30`, `02.30`, `0230z` and `02:30 UTC` all give `02:30`. Anything unclear gives `null`. */
export function parseTypedTime(text: string): string | null {
  const [, hours, minutes] = /^([01]?\d|2[0-3])[:.h ]?([0-5]\d) ?(?:z|utc)?$/i.exec(text.trim()) ?? [];
  return hours && minutes ? `${hours.padStart(2, '0')}:${minutes}` : null;
}

const QUANTITY_FORMATS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/, // 1200, 12.5, 12,5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/, // 1,200 and 1,200.5
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/, // 1 200 and 1'200.5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.200,5
];

/** `1.200` is `ambiguous`: it means 1200 in much of Europe and 1.2 elsewhere. */
export function parseTypedQuantity(text: string): number | 'ambiguous' | 'invalid' {
  const trimmedText = text.trim();
  for (const format of QUANTITY_FORMATS) {
    const [, whole, fraction = '0'] = format.exec(trimmedText) ?? [];
    if (whole) return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  }
  return /^\d{1,3}\.\d{3}$/.test(trimmedText) ? 'ambiguous' : 'invalid';
}
