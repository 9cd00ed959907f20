import type { Entry } from '@porchlight/common/contracts/calendar';
import type { GroupSummary } from '@porchlight/common/contracts/groups';
import { DAY } from '@porchlight/common/durations';
import { and, eq, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { jsonOf, prepared } from '../../database/sql';
import { groups, memberships, profiles } from '../../models/groups';
import { users } from '../../models/users';
import { profileInUse } from '../authors';
import { wholeDay } from '../calendar/wholeDay';
import type { Window } from '../repeats/occurrences';
import { dateOf, midnightOf } from '../repeats/wallClock';
import { isShown, profilesBlockedBy } from '../visibility';

const NOTICE = 15 * DAY;

/** The first date of each birthday between two wall times, as JSON. In a common year, 29 February's is the 28th. */
function birthdayDates(from: number, to: number): string {
  const dates: Record<string, string> = {};
  for (let wall = midnightOf(from); wall < to; wall += DAY) {
    const date = dateOf(wall);
    dates[date.slice(5)] ??= date;
    if (dateOf(wall + DAY).endsWith('03-01')) dates['02-29'] ??= date;
  }
  return JSON.stringify(dates);
}

/** The placeholder `birthdayDates`, for `comingBirthdays`. */
export const birthdayDatesFrom = (today: string): string =>
  birthdayDates(Date.parse(today), Date.parse(today) + NOTICE);

const friend = {
  userId: memberships.userId,
  name: sql<string>`(select ${profiles.nickname} from ${profiles} where ${profiles.id} = ${profileInUse})`,
  day: sql<string>`(select ${sql.placeholder('birthdayDates')}::jsonb ->> ${users.birthday}
    from ${users} where ${users.id} = ${memberships.userId})`,
};

const hasBirthday = and(
  memberships.sharesBirthday,
  ne(memberships.userId, sql.placeholder('userId')),
  sql`${friend.day} is not null`,
  isShown(memberships.firstProfileId, profilesBlockedBy(sql.placeholder('userId'))),
);

/** For the selected group's card. */
export const comingBirthdays = sql<GroupSummary['birthdays']>`to_json(array(
  select ${jsonOf(friend)} from ${memberships} where ${memberships.groupId} = ${groups.id} and ${hasBirthday}
  order by ${friend.day}, ${memberships.joinedAt} limit 3))`;

const mine = alias(memberships, 'mine');

const birthdaysOfFriends = prepared('birthdays_of_friends', (db) =>
  db
    .select({ ...friend, groupId: groups.id, groupName: groups.name, colour: groups.colour })
    .from(mine)
    .innerJoin(groups, eq(groups.id, mine.groupId))
    .innerJoin(memberships, eq(memberships.groupId, mine.groupId))
    .where(and(eq(mine.userId, sql.placeholder('userId')), hasBirthday))
    .orderBy(mine.joinedAt, mine.groupId),
);

/** A friend's birthday shows once, as in the first of my groups that sees it. */
export async function birthdayEntriesIn(
  { db, clock }: Context,
  userId: string,
  window: Window,
): Promise<Entry[]> {
  const rows = await birthdaysOfFriends(db).execute({
    userId,
    now: clock.now().toISOString(),
    birthdayDates: birthdayDates(window.fromWall, window.toWall),
  });
  const entries = new Map<string, Entry>();
  for (const { userId: id, name, day, ...group } of rows) {
    if (entries.get(id)?.groupIds?.push(group.groupId)) continue;
    entries.set(id, {
      ...{ id, kind: 'birthday', title: name, ...group, groupIds: [group.groupId] },
      ...wholeDay(day),
      hasStory: false,
    });
  }
  return [...entries.values()];
}
