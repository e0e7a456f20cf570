/** File sizes in the decimal units that phones use. */

/** `210 kB` or `1.4 MB` */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}
