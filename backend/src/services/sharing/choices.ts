import type { BirthdayChoice, Sharing } from '@porchlight/common/contracts/sharing';
import { and, eq, inArray, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { found, HttpError } from '../../lib/errors';
import { phoneBusyTimes } from '../../models/events';
import { memberships, suspendedMemberships } from '../../models/groups';
import { users } from '../../models/users';
import { lockUser } from '../access';
import { announceChange } from '../announce';
import { membershipOf } from '../groups/membership';
import type { Viewer } from '../sessions';
import { forgetUnsharedPhoneTimes } from './phoneTimes';

const me = sql.placeholder('userId');

const myGroupsWhere = (condition: SQLWrapper): SQL<string[]> => sql`to_json(array(
  select group_id from ${memberships} where ${and(eq(memberships.userId, me), condition)} order by joined_at, group_id))`;

const sharingOfUser = prepared('sharing_of_user', (db) =>
  db
    .select({
      freeTimeGroupIds: myGroupsWhere(memberships.sharesFreeTimes),
      phoneCounts: sql<boolean>`exists (
        select from ${phoneBusyTimes} where ${eq(phoneBusyTimes.sessionId, sql.placeholder('sessionId'))})`,
      birthday: users.birthday,
      birthdayGroupIds: myGroupsWhere(memberships.sharesBirthday),
    })
    .from(users)
    .where(eq(users.id, me)),
);

export async function getSharing({ db }: Context, { id, sessionId }: Viewer): Promise<Sharing> {
  return found((await sharingOfUser(db).execute({ userId: id, sessionId }))[0]);
}

export async function shareFreeTimes(
  { db }: Context,
  viewer: Viewer,
  groupId: string,
  shared: boolean,
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockUser(tx, viewer.id);
    const { rowCount } = await tx
      .update(memberships)
      .set({ sharesFreeTimes: shared })
      .where(membershipOf(groupId, viewer.id));
    if (!rowCount) throw new HttpError(404, 'notFound');
    await forgetUnsharedPhoneTimes(tx, viewer.id);
    await announceChange(tx, { groupId }, 'members');
  });
}

/** Without a choice, the birthday is erased. */
export async function setBirthday(
  { db }: Context,
  { id: userId }: Viewer,
  choice?: BirthdayChoice,
): Promise<void> {
  const groupIds = [...new Set(choice?.groupIds)];
  const isMine = eq(memberships.userId, userId);
  const isChosen = sql<boolean>`(${inArray(memberships.groupId, groupIds)})`;
  await db.transaction(async (tx) => {
    await tx
      .update(users)
      .set({ birthday: choice?.birthday ?? null })
      .where(eq(users.id, userId));
    if ((await tx.$count(memberships, and(isMine, isChosen))) < groupIds.length)
      throw new HttpError(404, 'notFound');
    const changed = await tx
      .update(memberships)
      .set({ sharesBirthday: isChosen })
      .where(and(isMine, ne(memberships.sharesBirthday, isChosen)))
      .returning({ groupId: memberships.groupId });
    // A deleted group was not among the choices, and may come back.
    await tx
      .update(suspendedMemberships)
      .set({ sharesBirthday: false })
      .where(eq(suspendedMemberships.userId, userId));

    for (const groupId of new Set([...groupIds, ...changed.map((row) => row.groupId)]))
      await announceChange(tx, { groupId }, 'groups', 'calendar');
    await announceChange(tx, { userId }, 'members');
  });
}
