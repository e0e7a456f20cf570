/** Bearer secrets: session tokens and back-office keys. Only their hashes are stored. */
import { hash, randomBytes } from 'node:crypto';

export function generateSecret(prefix: string): string {
  return `${prefix}_${randomBytes(32).toString('base64url')}`;
}

/** SHA-256 suffices because a secret has 256 random bits. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
