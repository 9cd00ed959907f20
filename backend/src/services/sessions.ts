import type { SignOutScope } from '@porchlight/common/contracts/signIn';
import { DAY, later } from '@porchlight/common/durations';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/sql';
import { found } from '../lib/errors';
import { LOWEST_ID } from '../lib/paging';
import { hashSecret, newSecret } from '../lib/secrets';
import { calendarSubscriptions } from '../models/events';
import { sessions } from '../models/signIn';
import { premiumAt, users } from '../models/users';
import { announce } from './announce';
import type { Reader } from './dates';
import { profilesBlockedBy, type Blocker } from './visibility';

/** Counted from a session's last use. */
const SESSION_LIFETIME = 90 * DAY;

/** The signed-in user behind a request or socket. */
export interface Viewer extends Reader, Blocker {
  id: string;
  sessionId: string;
  isPremium: boolean;
}

const givenNow = sql.placeholder('now');

const viewerColumns = {
  id: users.id,
  language: users.language,
  zone: users.zone,
  dateLocale: users.dateLocale,
  isPremium: premiumAt(givenNow),
  blockedProfileIds: profilesBlockedBy(users.id),
};

const viewerByToken = prepared('viewer_by_token', (db) =>
  db
    .select({ ...viewerColumns, sessionId: sessions.id, renewedAt: sessions.renewedAt })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), isNull(users.suspendedAt)))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, givenNow))),
);

const termFrom = (now: Date): { renewedAt: Date; expiresAt: Date } => ({
  renewedAt: now,
  expiresAt: later(now, SESSION_LIFETIME),
});

/** The user behind a token, if it has a live session. */
export async function findViewer({ db, clock }: Context, token: string): Promise<Viewer | undefined> {
  const now = clock.now();
  const [session] = await viewerByToken(db).execute({ tokenHash: hashSecret(token), now: now.toISOString() });
  if (!session) return undefined;
  const { renewedAt, ...viewer } = session;
  // Renewing once a day keeps every other request to the one read.
  if (later(renewedAt, DAY) < now)
    await db.update(sessions).set(termFrom(now)).where(eq(sessions.id, viewer.sessionId));
  return viewer;
}

/** Lets the operator's command do what a user could. */
export async function actingAs({ db, clock }: Context, userId: string): Promise<Viewer> {
  const [user] = await db
    .select(viewerColumns)
    .from(users)
    .where(eq(users.id, userId))
    .execute({ now: clock.now() });
  return { ...found(user), sessionId: LOWEST_ID };
}

export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = newSecret();
  const now = clock.now();
  await db
    .insert(sessions)
    .values({ userId, tokenHash: hashSecret(token), createdAt: now, ...termFrom(now) });
  return token;
}

export async function signOut(
  { db }: Context,
  viewer: Pick<Viewer, 'id' | 'sessionId'>,
  where: SignOutScope,
): Promise<void> {
  const sessionId = where === 'here' ? viewer.sessionId : undefined;
  await db.transaction(async (tx) => {
    await tx.delete(sessions).where(sessionId ? eq(sessions.id, sessionId) : eq(sessions.userId, viewer.id));
    // Whoever held one of those sessions could have made the feed's address.
    if (!sessionId) await tx.delete(calendarSubscriptions).where(eq(calendarSubscriptions.userId, viewer.id));
    await announce(tx, { kind: 'signedOut', userId: viewer.id, sessionId });
  });
}

/** The hash, in hex, opens nothing: ending its session is all that it can do. */
export async function endSession(context: Context, tokenHash: string): Promise<void> {
  const [holder] = await context.db
    .select({ id: sessions.userId, sessionId: sessions.id })
    .from(sessions)
    .where(eq(sessions.tokenHash, Buffer.from(tokenHash, 'hex').toString('base64url')));
  if (holder) await signOut(context, holder, 'here');
}

export async function forgetOldSessions({ db, clock }: Context): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
}

const sessionEnds = prepared('session_ends', (db) =>
  db
    .select({ id: sessions.id, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`),
);

/** When each of these sessions ends, in milliseconds. A revoked one is left out. */
export async function endsOfSessions({ db }: Context, sessionIds: string[]): Promise<Map<string, number>> {
  const rows = await sessionEnds(db).execute({ sessionIds });
  return new Map(rows.map(({ id, expiresAt }) => [id, expiresAt.getTime()]));
}
