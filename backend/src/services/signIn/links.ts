import { randomInt } from 'node:crypto';
import {
  signInLimits,
  type LinkRequest,
  type MailedLink,
  type Proof,
  type SignedIn,
} from '@porchlight/common/contracts/signIn';
import { DAY, later, MINUTE } from '@porchlight/common/durations';
import { nearestLanguage } from '@porchlight/common/locales/languages';
import { signInPath } from '@porchlight/common/rules/links';
import { and, eq, gt, isNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { HttpError } from '../../lib/errors';
import { hashSecret, newSecret } from '../../lib/secrets';
import type { Serializable } from '../../lib/serializable';
import { signInLinks } from '../../models/signIn';
import { users } from '../../models/users';
import { refundAttempt, spendAttempt, type Allowance } from '../attempts';
import { signInAs } from './accounts';
import { asciiAddress, displayAddress } from './addresses';
import { signInMail } from './mail';

type Link = typeof signInLinks.$inferSelect;

const LIFETIME = signInLimits.minutes * MINUTE;

const mailsPerAddress: Allowance = { name: 'mail address', attempts: 5, within: LIFETIME };
const mailsPerNetwork: Allowance = { name: 'mail network', attempts: 600, within: LIFETIME };
const codesPerNetwork: Allowance = { name: 'code network', attempts: 600, within: LIFETIME };
/** Stops a patient guesser. Links still work, so it locks nobody out. */
const wrongCodesPerAddress: Allowance = { name: 'code address', attempts: 30, within: DAY };

const newCode = (): string =>
  String(randomInt(10 ** signInLimits.codeDigits)).padStart(signInLimits.codeDigits, '0');
const codeHashOf = (email: string, code: string): string => hashSecret(`${email} ${code}`);

const isOpenTo = (retryKey: string): SQL | undefined =>
  or(isNull(signInLinks.retryKeyHash), eq(signInLinks.retryKeyHash, hashSecret(retryKey)));
const isLive = (now: Date, retryKey: string): SQL | undefined =>
  and(
    gt(signInLinks.expiresAt, now),
    lt(signInLinks.codesTried, signInLimits.wrongCodes),
    isOpenTo(retryKey),
  );
const hasToken = (token: string): SQL => eq(signInLinks.tokenHash, hashSecret(token));

/** Does the same for a known address as for a new one. Earlier mails stay good, as they may arrive late. */
export async function requestLink(context: Context, network: string, request: LinkRequest): Promise<void> {
  const { db, clock, settings, gateways, log } = context;
  const email = asciiAddress(request.email);
  await spendAttempt(context, mailsPerNetwork, network);
  await spendAttempt(context, mailsPerAddress, email);

  const [known] = await db.select({ language: users.language }).from(users).where(eq(users.email, email));
  const language = known?.language ?? nearestLanguage(request.language ?? '');
  const [token, code] = [newSecret(), newCode()];
  await db.insert(signInLinks).values({
    tokenHash: hashSecret(token),
    codeHash: codeHashOf(email, code),
    email,
    language,
    inviteCode: request.inviteCode,
    expiresAt: later(clock.now(), LIFETIME),
  });
  try {
    await gateways.mailer.send(signInMail(email, language, settings.PUBLIC_URL + signInPath(token), code));
  } catch (error) {
    log.error({ err: error }, 'A sign-in mail was not sent');
    await db.delete(signInLinks).where(hasToken(token));
    await refundAttempt(context, mailsPerAddress, email);
    throw new HttpError(503, 'mailFailed');
  }
}

export async function previewLink(
  { db, clock }: Context,
  { token, retryKey = newSecret() }: MailedLink,
): Promise<{ email: string }> {
  const [link] = await db
    .select({ email: signInLinks.email })
    .from(signInLinks)
    .where(and(hasToken(token), isLive(clock.now(), retryKey)));
  if (!link) throw new HttpError(400, 'linkEnded');
  return { email: displayAddress(link.email) };
}

async function spend(queries: Queries, which: SQL | undefined, retryKey: string): Promise<Link | undefined> {
  const [link] = await queries
    .update(signInLinks)
    .set({ retryKeyHash: hashSecret(retryKey), codesTried: 0 })
    .where(which)
    .returning();
  return link;
}

async function spendToken({ db, clock }: Context, token: string, retryKey: string): Promise<Link> {
  const link = await spend(db, and(hasToken(token), isLive(clock.now(), retryKey)), retryKey);
  if (!link) throw new HttpError(400, 'linkEnded');
  return link;
}

async function spendCode(
  context: Context,
  network: string,
  email: string,
  code: string,
  retryKey: string,
): Promise<Link> {
  const { db, clock } = context;
  await spendAttempt(context, codesPerNetwork, network);
  await spendAttempt(context, wrongCodesPerAddress, email);
  // The try is counted before the code is compared, so parallel guesses get no more than five.
  const tried = await db
    .update(signInLinks)
    .set({ codesTried: sql`${signInLinks.codesTried} + 1` })
    .where(and(eq(signInLinks.email, email), isLive(clock.now(), retryKey)))
    .returning();
  const match = tried.find(({ codeHash }) => codeHash === codeHashOf(email, code));
  if (!match) {
    const hasTriesLeft = tried.some(({ codesTried }) => codesTried < signInLimits.wrongCodes);
    throw new HttpError(400, hasTriesLeft ? 'wrongCode' : 'codeEnded');
  }
  const link = await spend(db, and(eq(signInLinks.tokenHash, match.tokenHash), isOpenTo(retryKey)), retryKey);
  if (!link) throw new HttpError(400, 'codeEnded');
  await refundAttempt(context, wrongCodesPerAddress, email);
  return link;
}

export async function verify(
  context: Context,
  network: string,
  proof: Proof,
): Promise<Serializable<SignedIn>> {
  // A caller with no key gets one that nobody knows.
  const { retryKey = newSecret() } = proof;
  const { tokenHash, email, language, inviteCode } = await ('token' in proof
    ? spendToken(context, proof.token, retryKey)
    : spendCode(context, network, asciiAddress(proof.email), proof.code, retryKey));
  const signedIn = await signInAs(context, { email, language });
  await context.db
    .update(signInLinks)
    .set({ sessionHash: hashSecret(signedIn.sessionToken) })
    .where(eq(signInLinks.tokenHash, tokenHash));
  return { ...signedIn, inviteCode: inviteCode ?? undefined };
}

export async function forgetSignInLinks(queries: Queries, email: string): Promise<void> {
  await queries.delete(signInLinks).where(eq(signInLinks.email, email));
}

export async function forgetOldSignInLinks({ db, clock }: Context): Promise<void> {
  await db.delete(signInLinks).where(lte(signInLinks.expiresAt, clock.now()));
}
