import { hash, verify } from '@node-rs/argon2';
import { FairQueue } from '../../db/fairQueue';

/** Hashing is slow by design, so it gets two threads, and one lane cannot take both. */
const hashing = new FairQueue({ slots: 2, share: 1 });

/** The same password typed on two keyboards can differ in its Unicode form. */
const canonical = (password: string): string => password.normalize('NFKC');

/** Argon2id at the library's defaults: 19 MiB, two passes. */
export function hashPassword(lane: string, password: string): Promise<string> {
  return hashing.run(lane, () => hash(canonical(password)));
}

export function passwordMatches(lane: string, password: string, stored: string): Promise<boolean> {
  return hashing.run(lane, () => verify(stored, canonical(password)));
}
