/** The short reference that people quote for a trip. */

// Crockford's base 32 omits I, L, O and U, which are misread on a phone line or a screen.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
// The largest prime below 32^8, so that every bit of the id affects the eight characters.
const MODULUS = 1_099_511_627_689n;

/** Derives `7KQ4-M2XD` from a trip's UUID, so the device knows the reference while offline. */
export function deriveReference(tripId: string): string {
  const remainder = BigInt(`0x${tripId.replaceAll('-', '')}`) % MODULUS;
  const characters = remainder
    .toString(32)
    .padStart(8, '0')
    .replace(/./g, (digit) => ALPHABET.charAt(parseInt(digit, 32)));
  return `${characters.slice(0, 4)}-${characters.slice(4)}`;
}
