import { fieldFault } from '@porchlight/common/contracts/errors';
import { isLinkAddress } from '@porchlight/common/contracts/postBody';
import { find } from 'linkifyjs';
import { z } from 'zod';

function withScheme(typed: string): string {
  const [found] = find(typed, { defaultProtocol: 'https' });
  return found?.value === typed ? found.href : typed;
}

/** Takes an address as people type it: "example.com" and "mo@example.com" too. */
export const linkAddress = z
  .string()
  .trim()
  .overwrite(withScheme)
  .refine(isLinkAddress, fieldFault('badLink'));
