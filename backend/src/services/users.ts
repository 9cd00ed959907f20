import type { User, UserChanges } from '@porchlight/common/contracts/me';
import { nearestLanguage } from '@porchlight/common/locales/languages';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../models/users';
import { announceChange } from './announce';
import type { Outgoing } from './outgoing';
import { premiumAt } from './premiumAt';
import { found } from './refusal';
import type { Viewer } from './sessions';

export async function getUser({ db, clock }: Context, userId: string): Promise<Outgoing<User>> {
  const { id, email, displayName, language, appThemeId, calendarSync, createdAt } = users;
  const [user] = await db
    .select({
      id,
      email,
      displayName,
      language,
      appThemeId,
      calendarSync,
      createdAt,
      isPremium: premiumAt(clock.now()),
    })
    .from(users)
    .where(eq(id, userId));
  return found(user);
}

export async function updateUser(
  context: Context,
  viewer: Viewer,
  changes: UserChanges,
): Promise<Outgoing<User>> {
  await context.db.transaction(async (tx) => {
    const language = nearestLanguage(changes.language ?? viewer.language);
    await tx
      .update(users)
      .set({ ...changes, language })
      .where(eq(users.id, viewer.id));
    await announceChange(tx, { userId: viewer.id }, 'me', 'notifications');
  });
  return getUser(context, viewer.id);
}
