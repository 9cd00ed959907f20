import { DAY, later } from '@porchlight/common/durations';
import type { Language } from '@porchlight/common/locales/languages';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import { sessions } from '../models/signIn';
import { users } from '../models/users';
import { premiumAt } from './premiumAt';
import { fingerprint, newSecret } from './secrets';

const SESSION_LIFETIME = 90 * DAY;

/** The signed-in user behind a request or socket. */
export interface Viewer {
  id: string;
  sessionId: string;
  language: Language;
  isPremium: boolean;
}

const viewerByToken = prepared((db) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      language: users.language,
      isPremium: premiumAt(sql.placeholder('now')),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('viewer_by_token'),
);

export async function findViewer({ db, clock }: Context, token: string): Promise<Viewer | undefined> {
  const [viewer] = await viewerByToken(db).execute({
    tokenHash: fingerprint(token),
    now: clock.now().toISOString(),
  });
  return viewer;
}

export async function openSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = newSecret();
  const now = clock.now();
  await db
    .insert(sessions)
    .values({
      userId,
      tokenHash: fingerprint(token),
      createdAt: now,
      expiresAt: later(now, SESSION_LIFETIME),
    });
  return token;
}
