import { z } from 'zod';
import { addressIn, codeIn } from '../rules/links';
import { endpoint } from './endpoint';
import { fieldError } from './errors';
import { line } from './fields';
import { inviteCode } from './groups';
import { languageTag, user } from './me';

export const signInLimits = { minutes: 15, codeDigits: 6, wrongCodes: 5 } as const;

export const MAX_EMAIL_LENGTH = 254;

// RFC 5322's dot-atom, at a domain in any script. zod's own patterns refuse some of these, or take lists.
const emailShape =
  /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@(?:[\p{L}\p{N}][\p{L}\p{M}\p{N}·-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

const email = z
  .string()
  .max(1000, { abort: true })
  .overwrite(addressIn)
  .min(1, { abort: true })
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine((address) => emailShape.test(address), fieldError('badEmail'));

const codeShape = /\b\d{3}(?:[ \p{Pd}]?\d{3})+\b/gu;

const code = z
  .string()
  .max(1000, { abort: true })
  .overwrite((typed) => codeIn(typed, codeShape))
  .regex(new RegExp(`^\\d{${signInLimits.codeDigits}}$`), fieldError('badCode', signInLimits.codeDigits));

/** A device's own secret. With it, a link or code that it has spent works again, in case the reply was lost. */
const retryKey = z.uuid().optional();

const mailedLink = z.object({ token: z.string().min(1).max(200), retryKey });
export type MailedLink = z.infer<typeof mailedLink>;
export const typedCode = z.object({ email, code });
const proof = z.union([mailedLink, typedCode.extend({ retryKey })]);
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
  /** Lets the server revoke the sign-in when the account is deleted. */
  authorizationCode: line(1, 2000).optional(),
  /** Apple tells it only the first time. */
  name: line(0, 500).optional(),
  language: languageTag.optional(),
});
export type AppleIdentity = z.infer<typeof appleIdentity>;

const signedIn = z.object({ sessionToken: z.string(), user, inviteCode: z.string().optional() });
export type SignedIn = z.infer<typeof signedIn>;

const signOutScope = z.enum(['here', 'everywhere']);
export type SignOutScope = z.infer<typeof signOutScope>;

/** The half of a browser's session cookie that scripts can see and delete. */
export const READABLE_SESSION_COOKIE = 'porchlight-signed-in';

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
  accountStatus: endpoint({
    method: 'POST',
    path: '/auth/account-status',
    summary:
      "Say whether an account was deleted, by its id's SHA-256, for a device that still holds its drafts",
    open: true,
    body: z.object({ idHash: z.hex().length(64) }),
    response: z.object({ deleted: z.boolean() }),
  }),
  setCookie: endpoint({
    method: 'PUT',
    path: '/auth/cookie',
    summary: 'Set the cookies from which a browser can restore this session',
  }),
  restoreSession: endpoint({
    method: 'POST',
    path: '/auth/cookie/restore',
    summary: 'Give the session that the cookies hold. No other call reads them',
    open: true,
    response: z.object({ session: z.object({ token: z.string(), userId: z.string() }).nullable() }),
  }),
  clearCookie: endpoint({
    method: 'DELETE',
    path: '/auth/cookie',
    summary: 'Remove the session cookies',
    open: true,
  }),
};
