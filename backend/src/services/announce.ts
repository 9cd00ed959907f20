import type { ServerFrame, Topic } from '@porchlight/common/contracts/realtime';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/connect';
import { prepared } from '../database/sql';
import { memberships } from '../models/groups';
import { profilesBlockedBy, type Blocker } from './visibility';

export const ANNOUNCEMENT_CHANNEL = 'porchlight';

export type Audience = { groupId: string } | { userId: string };

/** Crosses between servers by NOTIFY, which holds under 8,000 bytes: send ids, not users' text. */
export type Announcement =
  | { kind: 'frame'; to: Audience; frame: ServerFrame }
  /** Each server reads the record, and sends it whole to the group. */
  | { kind: 'message' | 'poll'; to: { groupId: string }; id: string }
  /** Closes the sockets of one session, or of all the user's. */
  | { kind: 'signedOut'; userId: string; sessionId?: string };

/** Announces from within a statement, for a write that must take one round trip. */
export const announcing = (announcementJson: SQLWrapper | string): SQL =>
  sql`pg_notify(${ANNOUNCEMENT_CHANNEL}, (${announcementJson})::text)`;

const announceAll = prepared('announce', (db: Queries) =>
  db
    .select({ announced: announcing(sql`announcement`) })
    .from(sql`unnest(${sql.placeholder('announcements')}::text[]) as announcement`),
);

/** Inside a transaction, nobody hears of them until the commit. */
export async function announce(queries: Queries, ...announcements: Announcement[]): Promise<void> {
  await announceAll(queries).execute({ announcements: announcements.map((each) => JSON.stringify(each)) });
}

export function changeAnnouncement(to: Audience, topics: Topic[]): Announcement {
  const groupId = 'groupId' in to ? to.groupId : undefined;
  return { kind: 'frame', to, frame: { type: 'changed', topics, groupId } };
}

/** For a prepared statement that takes it through `announcing`. */
export const groupChangeJson = (groupId: string, ...topics: Topic[]): string =>
  JSON.stringify(changeAnnouncement({ groupId }, topics));

/** Tells open apps to fetch these kinds of data again. */
export const announceChange = (queries: Queries, to: Audience, ...topics: Topic[]): Promise<void> =>
  announce(queries, changeAnnouncement(to, topics));

const membersOf = prepared('audience_members', (db) =>
  db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.groupId, sql.placeholder('groupId'))),
);

/** Read for every event, so that a removed member hears nothing more. */
export async function userIdsOf({ db }: Context, audience: Audience): Promise<string[]> {
  if ('userId' in audience) return [audience.userId];
  return (await membersOf(db).execute(audience)).map(({ userId }) => userId);
}

const readersIn = prepared('audience_readers', (db) =>
  db
    .select({ userId: memberships.userId, blockedProfileIds: profilesBlockedBy(memberships.userId) })
    .from(memberships)
    .where(eq(memberships.groupId, sql.placeholder('groupId'))),
);

/** The same with each member's blocks, for an event that carries what someone wrote. */
export const readersOf = (
  { db }: Context,
  audience: { groupId: string },
): Promise<(Blocker & { userId: string })[]> => readersIn(db).execute(audience);
