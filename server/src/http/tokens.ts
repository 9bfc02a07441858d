import { hash, randomBytes, randomInt } from 'node:crypto';

export const newSecret = (): string => randomBytes(32).toString('base64url');

export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Letters and digits that are not mistaken for each other. */
const READABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

/** A password that can be read out and typed on a phone, such as `k7mq-x2hd-9fpw`. */
export function newPassword(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => READABLE[randomInt(READABLE.length)]).join('');
  return [group(), group(), group()].join('-');
}
