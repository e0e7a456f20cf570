/** Times as METARs and TAFs write them. */

export function roundDown(timeMs: number, stepMs: number): number {
  return timeMs - (timeMs % stepMs);
}

/** `DDHHMM` */
export function formatDayTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(8, 16).replace(/\D/g, '');
}

/** `DDHH/DDHH` */
export function formatDayRange(fromMs: number, toMs: number): string {
  return `${formatDayTime(fromMs).slice(0, 4)}/${formatDayTime(toMs).slice(0, 4)}`;
}
