import { z } from 'zod';
import { bareCode, plainCharacters } from '../rules/links';
import { endpoint } from './endpoint';
import { fieldFault } from './errors';
import { line } from './fields';
import { inviteCode } from './groups';
import { languageTag, user } from './me';

export const signInLimits = { minutes: 15, codeDigits: 6, wrongCodes: 5 } as const;

const email = z
  .string()
  .max(254, { abort: true })
  .overwrite((typed) => plainCharacters(typed).trim().toLowerCase())
  .min(1, { abort: true })
  .regex(z.regexes.email, fieldFault('badEmail'));

const code = z
  .string()
  .max(40, { abort: true })
  .overwrite(bareCode)
  .regex(new RegExp(`^\\d{${signInLimits.codeDigits}}$`), fieldFault('badCode', signInLimits.codeDigits));

const mailedLink = z.object({ token: z.string().min(1).max(200) });
export const typedCode = z.object({ email, code });
const proof = z.union([mailedLink, typedCode]);
export type Proof = z.infer<typeof proof>;

export const linkRequest = z.object({
  email,
  /** For the mail and the account, when the address is new. */
  language: languageTag.optional(),
  /** An invite that is waiting. It comes back with the session, wherever the link is opened. */
  inviteCode: inviteCode.optional(),
});
export type LinkRequest = z.infer<typeof linkRequest>;

const appleIdentity = z.object({
  idToken: z.string().min(1).max(8000),
  nonce: z.string().min(1).max(200),
  /** Apple tells it only the first time. */
  name: line(0, 500).optional(),
  language: languageTag.optional(),
});
export type AppleIdentity = z.infer<typeof appleIdentity>;

const signedIn = z.object({ sessionToken: z.string(), user, inviteCode: z.string().optional() });
export type SignedIn = z.infer<typeof signedIn>;

const signOutScope = z.enum(['here', 'everywhere']);
export type SignOutScope = z.infer<typeof signOutScope>;

export const signInApi = {
  requestLink: endpoint({
    method: 'POST',
    path: '/auth/link',
    summary: 'Mail a sign-in link and code',
    open: true,
    body: linkRequest,
    status: 202,
  }),
  previewLink: endpoint({
    method: 'POST',
    path: '/auth/link/preview',
    summary: 'Say whose link this is, without spending it',
    open: true,
    body: mailedLink,
    response: z.object({ email: z.string() }),
  }),
  verify: endpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a mailed link or code for a session',
    open: true,
    body: proof,
    response: signedIn,
  }),
  apple: endpoint({
    method: 'POST',
    path: '/auth/apple',
    summary: "Trade Apple's identity token for a session",
    open: true,
    body: appleIdentity,
    response: signedIn,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session, or all of mine',
    body: z.object({ where: signOutScope.optional() }).nullish(),
  }),
  endSession: endpoint({
    method: 'POST',
    path: '/auth/ended-sessions',
    summary: "End a session by its token's SHA-256, for a device that has already destroyed the token",
    open: true,
    body: z.object({ tokenHash: z.hex().length(64) }),
  }),
};
