import { domainToASCII, domainToUnicode } from 'node:url';
import { fieldFault } from '@porchlight/common/contracts/errors';
import { MAX_EMAIL_LENGTH } from '@porchlight/common/contracts/signIn';
import { Refusal } from '../refusal';

const domain = /(?<=@)[^@]*$/;

/** An address as it is stored and mailed, so that both spellings of an international domain are one account. */
export function asciiAddress(email: string): string {
  const address = email.replace(domain, (name) => domainToASCII(name));
  if (address.endsWith('@') || address.length > MAX_EMAIL_LENGTH)
    throw new Refusal(400, 'invalid', { fields: { email: fieldFault('badEmail') } });
  return address;
}

/** An address as its owner writes it. */
export const displayAddress = (email: string): string =>
  email.replace(domain, (name) => domainToUnicode(name) || name);
