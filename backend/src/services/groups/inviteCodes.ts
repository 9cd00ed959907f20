import { randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@porchlight/common/rules/links';

/** Leaves out the characters that look alike: 0 and O, and 1, I and L. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const newInviteCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
