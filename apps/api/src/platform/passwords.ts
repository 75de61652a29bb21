import { randomInt } from 'node:crypto';
import { fitsPasswordHash } from '@roundbook/contract';
import bcrypt from 'bcrypt';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long with no hash as with one, so that timing does not tell which accounts exist. */
  matches(password: string, hash: string | undefined): Promise<boolean>;
}

export function createPasswords(cost = 12): Passwords {
  const nobodysHash = bcrypt.genSaltSync(cost).padEnd(60, '.');
  return {
    hash: (password) => bcrypt.hash(password, cost),
    matches: async (password, hash) =>
      (await bcrypt.compare(password, hash ?? nobodysHash)) && fitsPasswordHash(password),
  };
}

// Leaves out what is easily misread: i, l, o, 0 and 1.
const READABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Easy to read out over the phone, such as `k7mq-2xrd-9fhw`. */
export function oneTimePassword(): string {
  const group = (): string => Array.from({ length: 4 }, () => READABLE[randomInt(READABLE.length)]).join('');
  return [group(), group(), group()].join('-');
}
