/** Hashes guessable secrets, namely passwords and mailed codes, with argon2id, the library's default. */
import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

const DECOY_HASH = await hash(randomUUID());

export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a `passwordHash`, so that the response time does not reveal an unknown address. */
export function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  return verify(passwordHash ?? DECOY_HASH, password);
}
