import type { SignOutScope } from '@porchlight/common/contracts/signIn';
import { DAY, later } from '@porchlight/common/durations';
import type { Language } from '@porchlight/common/locales/languages';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedRows } from '../database/preparedRows';
import { hashSecret, newSecret } from '../lib/secrets';
import { calendarSubscriptions } from '../models/events';
import { sessions } from '../models/signIn';
import { users } from '../models/users';
import { announce } from './announce';
import { premiumAt } from './premiumAt';

/** Counted from a session's last use. */
const SESSION_LIFETIME = 90 * DAY;

/** The signed-in user behind a request or socket. */
export interface Viewer {
  id: string;
  sessionId: string;
  language: Language;
  isPremium: boolean;
}

/** One row for each token, in their order. */
const viewersByToken = preparedRows('viewers_by_token', (db) => {
  const session = db
    .select({
      userId: sessions.userId,
      id: sessions.id,
      language: users.language,
      isPremium: premiumAt(sql.placeholder('now')).as('is_premium'),
      // Renewing once a day keeps every other request to this one read.
      needsRenewal: sql<boolean>`${sessions.renewedAt} + interval '24 hours' < ${sql.placeholder('now')}`.as(
        'needs_renewal',
      ),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql`asked.hash`), gt(sessions.expiresAt, sql.placeholder('now'))))
    .limit(1)
    .as('session');
  const { userId: id, id: sessionId, language, isPremium, needsRenewal } = session;
  // Inside a subquery their number cannot sway the planner, so PostgreSQL plans this only once.
  const hashes = sql`(select ${sql.placeholder('tokenHashes')}::text[])`;
  return db
    .select({ viewer: { id, sessionId, language, isPremium }, needsRenewal })
    .from(sql`unnest(${hashes}) with ordinality as asked (hash, place)`)
    .leftJoinLateral(session, sql`true`)
    .orderBy(sql`asked.place`);
});

const termFrom = (now: Date): { renewedAt: Date; expiresAt: Date } => ({
  renewedAt: now,
  expiresAt: later(now, SESSION_LIFETIME),
});

/** The user behind each token, or null where it has no live session. */
export async function findViewers({ db, clock }: Context, tokens: string[]): Promise<(Viewer | null)[]> {
  const now = clock.now();
  const rows = await viewersByToken(db).execute({
    tokenHashes: tokens.map(hashSecret),
    now: now.toISOString(),
  });
  const due = rows.flatMap(({ viewer, needsRenewal }) => (viewer && needsRenewal ? viewer.sessionId : []));
  for (const id of new Set(due)) await db.update(sessions).set(termFrom(now)).where(eq(sessions.id, id));
  return rows.map(({ viewer }) => viewer);
}

export const findViewer = async (context: Context, token: string): Promise<Viewer | null | undefined> =>
  (await findViewers(context, [token]))[0];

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

const sessionEnds = preparedRows('session_ends', (db) =>
  db
    .select({ id: sessions.id, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`),
);

/** When each of these sessions ends, in milliseconds. A revoked one is left out. */
export async function endsOfSessions({ db }: Context, sessionIds: string[]): Promise<Map<string, number>> {
  const rows = await sessionEnds(db).execute({ sessionIds });
  return new Map(rows.map(({ id, expiresAt }) => [id, Date.parse(expiresAt)]));
}
