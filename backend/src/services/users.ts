import type { User, UserChanges } from '@porchlight/common/contracts/me';
import { nearestLanguage } from '@porchlight/common/locales/languages';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/sql';
import { found } from '../lib/errors';
import type { Serializable } from '../lib/serializable';
import { premiumAt, users } from '../models/users';
import { announceChange } from './announce';
import type { Viewer } from './sessions';
import { displayAddress } from './signIn/addresses';
import { lookOfTheme } from './themes';

const userById = prepared('user_by_id', (db) =>
  db
    .select({
      id: users.id,
      email: users.email,
      displayName: users.displayName,
      language: users.language,
      appThemeId: users.appThemeId,
      calendarSync: users.calendarSync,
      createdAt: users.createdAt,
      isPremium: premiumAt(sql.placeholder('now')),
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getUser({ db, clock }: Context, userId: string): Promise<Serializable<User>> {
  const [user] = await userById(db).execute({ userId, now: clock.now().toISOString() });
  const { email, ...rest } = found(user);
  return { ...rest, email: email && displayAddress(email) };
}

export async function updateUser(
  context: Context,
  viewer: Viewer,
  changes: UserChanges,
): Promise<Serializable<User>> {
  if (changes.appThemeId) await lookOfTheme(context, viewer, changes.appThemeId, 'app');
  await context.db.transaction(async (tx) => {
    const language = changes.language ? nearestLanguage(changes.language) : users.language;
    await tx
      .update(users)
      .set({ ...changes, language })
      .where(eq(users.id, viewer.id));
    await announceChange(tx, { userId: viewer.id }, 'me', 'notifications');
  });
  return getUser(context, viewer.id);
}
