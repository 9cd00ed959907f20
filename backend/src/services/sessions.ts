import type { SignOutScope } from '@porchlight/common/contracts/signIn';
import { DAY, later } from '@porchlight/common/durations';
import type { Language } from '@porchlight/common/locales/languages';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { preparedRows } from '../database/preparedRows';
import { sessions } from '../models/signIn';
import { users } from '../models/users';
import { announce } from './announce';
import { premiumAt } from './premiumAt';
import { fingerprint, newSecret } from './secrets';

/** Counted from a session's last use. */
const SESSION_LIFETIME = 90 * DAY;

/** The signed-in user behind a request or socket. */
export interface Viewer {
  id: string;
  sessionId: string;
  language: Language;
  isPremium: boolean;
}

const viewerByToken = preparedRows('viewer_by_token', (db) =>
  db
    .select({
      viewer: {
        id: users.id,
        sessionId: sessions.id,
        language: users.language,
        isPremium: premiumAt(sql.placeholder('now')),
      },
      // Renewing once a day keeps every other request to this one read.
      needsRenewal: sql<boolean>`${sessions.renewedAt} + interval '24 hours' < ${sql.placeholder('now')}`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    ),
);

const termFrom = (now: Date): { renewedAt: Date; expiresAt: Date } => ({
  renewedAt: now,
  expiresAt: later(now, SESSION_LIFETIME),
});

export async function findViewer({ db, clock }: Context, token: string): Promise<Viewer | undefined> {
  const now = clock.now();
  const [session] = await viewerByToken(db).execute({
    tokenHash: fingerprint(token),
    now: now.toISOString(),
  });
  if (session?.needsRenewal) {
    await db.update(sessions).set(termFrom(now)).where(eq(sessions.id, session.viewer.sessionId));
  }
  return session?.viewer;
}

export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = newSecret();
  const now = clock.now();
  await db
    .insert(sessions)
    .values({ userId, tokenHash: fingerprint(token), createdAt: now, ...termFrom(now) });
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

const sessionEnds = prepared((db) =>
  db
    .select({ id: sessions.id, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('session_ends'),
);

/** When each of these sessions ends, in milliseconds. A revoked one is left out. */
export async function endsOfSessions({ db }: Context, sessionIds: string[]): Promise<Map<string, number>> {
  const rows = await sessionEnds(db).execute({ sessionIds });
  return new Map(rows.map(({ id, expiresAt }) => [id, expiresAt.getTime()]));
}
