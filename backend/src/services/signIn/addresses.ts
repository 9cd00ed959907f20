import { domainToASCII, domainToUnicode } from 'node:url';
import { fieldError } from '@porchlight/common/contracts/errors';
import { MAX_EMAIL_LENGTH } from '@porchlight/common/contracts/signIn';
import { HttpError } from '../../lib/errors';

const domain = /(?<=@)[^@]*$/;

/** An address as it is stored and mailed, so that both spellings of an international domain are one account. */
export function asciiAddress(email: string): string {
  const address = email.replace(domain, (name) => domainToASCII(name));
  if (address.endsWith('@') || address.length > MAX_EMAIL_LENGTH)
    throw new HttpError(400, 'invalid', { fields: { email: fieldError('badEmail') } });
  return address;
}

/** An address as its owner writes it. */
export const displayAddress = (email: string): string =>
  email.replace(domain, (name) => domainToUnicode(name) || name);
