import type { User } from '@porchlight/common/contracts/me';
import { and, eq, isNull, notExists } from 'drizzle-orm';
import type { Context } from '../context';
import { found, HttpError } from '../lib/errors';
import { hashSecret } from '../lib/secrets';
import type { Serializable } from '../lib/serializable';
import { groups, profiles } from '../models/groups';
import { media } from '../models/media';
import { postPhotos } from '../models/posts';
import { reports } from '../models/safety';
import { deletedAccounts } from '../models/signIn';
import { users } from '../models/users';
import { queueDueWork } from './activities';
import { announce, announceChange } from './announce';
import { abandonDeletedGroups } from './groups/deletion';
import { dropMembership } from './groups/membership';
import { deletePostsBy } from './posts/parts';
import type { Viewer } from './sessions';
import { forgetSignInLinks } from './signIn/links';
import { getUser } from './users';

/** Foreign keys do the rest: what was the user's alone goes, and what they wrote loses its author. */
export async function deleteAccount(
  context: Context,
  viewer: Viewer,
  choice: { posts: 'keep' | 'delete' },
): Promise<Serializable<User>> {
  const user = await getUser(context, viewer.id);
  await context.db.transaction(async (tx) => {
    // Only "for update" stops new rows from pointing here. A write under way ends before these locks, and is
    // seen by all that follows, or else fails its foreign key.
    const [row] = await tx.select().from(users).where(eq(users.id, viewer.id)).for('update');
    const { id: userId, email, appleSubject } = found(row);
    if (await tx.$count(groups, and(eq(groups.ownerId, userId), isNull(groups.purgeAt))))
      throw new HttpError(409, 'ownsGroups');
    const own = await tx
      .select()
      .from(profiles)
      .where(eq(profiles.userId, userId))
      .orderBy(profiles.groupId)
      .for('update');
    await tx.select({ id: media.id }).from(media).where(eq(media.uploaderId, userId)).for('update');

    // Groups that they left still show their name.
    for (const groupId of new Set(own.map((profile) => profile.groupId))) {
      await dropMembership(tx, groupId, userId, context.clock.now());
      await announceChange(
        tx,
        { groupId },
        'polls',
        'messages',
        'posts',
        'comments',
        'flash',
        'calendar',
        'notifications',
        'search',
      );
    }

    const profileIds = own.map(({ id }) => id);
    if (choice.posts === 'delete') await deletePostsBy(tx, profileIds);
    const inAPost = tx.select().from(postPhotos).where(eq(postPhotos.mediaId, media.id));
    await tx.delete(media).where(and(eq(media.uploaderId, userId), notExists(inAPost)));

    await abandonDeletedGroups(tx, userId);
    if (email) await forgetSignInLinks(tx, email);
    // These hold a copy of their nickname.
    await tx.delete(reports).where(and(eq(reports.authorId, userId), eq(reports.kind, 'profile')));
    if (appleSubject) await queueDueWork(tx, 'revokeAppleTokens');
    await tx.delete(users).where(eq(users.id, userId));
    await tx.insert(deletedAccounts).values({ idHash: hashSecret(userId) });
    await announce(tx, { kind: 'signedOut', userId });
  });
  return user;
}

/** An account that is merely missing, as before a backup is restored, does not count. */
export const wasAccountDeleted = async ({ db }: Context, idHash: string): Promise<boolean> =>
  (await db.$count(
    deletedAccounts,
    eq(deletedAccounts.idHash, Buffer.from(idHash, 'hex').toString('base64url')),
  )) > 0;
