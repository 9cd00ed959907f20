import { Readable } from 'node:stream';
import { and, eq, gt, inArray, or, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { chatMessages, isMessageKept, pollReads } from '../../models/chat';
import { commentReads, photoComments } from '../../models/comments';
import { flashPhotos, flashReads } from '../../models/flash';
import { memberships, profiles } from '../../models/groups';
import { pollViews } from '../../models/notifications';
import { attendance, pollOptions, polls, votes } from '../../models/polls';
import { postHearts, postPhotos, postReads, posts } from '../../models/posts';
import { meetupReminders } from '../../models/reminders';
import { blocks, reports } from '../../models/safety';
import { themes } from '../../models/themes';
import type { ZipEntry } from './zip';

const ROWS_AT_ONCE = 100;

/** One JSON file: some fields of some of a table's rows. */
interface RecordFile {
  table: PgTable;
  /** Tells the chosen rows apart. */
  key: PgColumn;
  order: PgColumn;
  fields: Record<string, PgColumn>;
  chosen: SQL | undefined;
}

/** Fields are listed one by one, so that a new column never reaches an export unasked. */
function recordFile<Name extends string>(
  table: PgTable & Record<NoInfer<Name>, PgColumn>,
  names: [key: Name, order: Name, ...others: Name[]],
  chosen: SQL | undefined,
): RecordFile {
  const fields = Object.fromEntries(names.map((name) => [name, table[name]]));
  return { table, key: table[names[0]], order: table[names[1]], fields, chosen };
}

async function* jsonOf(
  db: Queries,
  { table, key, order, fields, chosen }: RecordFile,
): AsyncGenerator<string> {
  const keys = (await db.select({ key }).from(table).where(chosen).orderBy(order, key)).map((row) => row.key);
  let separator = '';
  yield '[';
  for (let from = 0; from < keys.length; from += ROWS_AT_ONCE) {
    // Without "is true", the planner may walk all the chosen rows for every batch.
    const batch = and(inArray(key, keys.slice(from, from + ROWS_AT_ONCE)), sql`(${chosen}) is true`);
    const rows = await db.select(fields).from(table).where(batch).orderBy(order, key);
    if (rows.length === 0) continue;
    yield separator + rows.map((row) => `\n${JSON.stringify(row)}`).join();
    separator = ',';
  }
  yield '\n]\n';
}

/** A group that the user has left gives up nothing here, as by every other route. */
export const inGroupsOf = (userId: string | Placeholder, groupId: PgColumn): SQL =>
  sql`${groupId} in (select ${memberships.groupId} from ${memberships} where ${memberships.userId} = ${userId})`;

export function* recordEntries({ db, clock }: Context, userId: string): Generator<ZipEntry> {
  const ownProfile = and(eq(profiles.userId, userId), inGroupsOf(userId, profiles.groupId));
  const byMe = (profileId: PgColumn): SQL =>
    inArray(profileId, db.select({ id: profiles.id }).from(profiles).where(ownProfile));
  const votedIn = inArray(
    polls.id,
    db.select({ id: votes.pollId }).from(votes).where(eq(votes.userId, userId)),
  );
  const answered = inArray(
    polls.id,
    db.select({ id: attendance.pollId }).from(attendance).where(eq(attendance.userId, userId)),
  );
  const tookPart = and(
    inGroupsOf(userId, polls.groupId),
    or(byMe(polls.creatorProfileId), votedIn, answered),
  );

  const myPolls = db.select({ id: polls.id }).from(polls).where(tookPart);
  const inMyGroups = (table: PgTable & Record<'id' | 'groupId', PgColumn>): SQLWrapper =>
    db.select({ id: table.id }).from(table).where(inGroupsOf(userId, table.groupId));
  const photosOfPosts = db
    .select({ id: postPhotos.id })
    .from(postPhotos)
    .where(inArray(postPhotos.postId, inMyGroups(posts)));

  const files = {
    profiles: recordFile(profiles, ['id', 'createdAt', 'groupId', 'nickname', 'avatarMediaId'], ownProfile),
    themes: recordFile(
      themes,
      ['id', 'createdAt', 'name', 'scope', 'colours', 'font', 'cornerStyle', 'decor'],
      eq(themes.ownerUserId, userId),
    ),
    polls: recordFile(
      polls,
      [
        'id',
        'createdAt',
        'groupId',
        'creatorProfileId',
        'title',
        'note',
        'zone',
        'state',
        'confirmedOptionId',
        'deadline',
      ],
      tookPart,
    ),
    'poll-options': recordFile(
      pollOptions,
      ['id', 'start', 'pollId', 'durationMin', 'day', 'days', 'place'],
      inArray(pollOptions.pollId, myPolls),
    ),
    votes: recordFile(
      votes,
      ['optionId', 'updatedAt', 'pollId', 'answer'],
      and(eq(votes.userId, userId), inArray(votes.pollId, myPolls)),
    ),
    attendance: recordFile(
      attendance,
      ['pollId', 'updatedAt', 'answer'],
      and(eq(attendance.userId, userId), inArray(attendance.pollId, myPolls)),
    ),
    'meetup-reminders': recordFile(
      meetupReminders,
      ['pollId', 'pollId', 'minutes'],
      and(eq(meetupReminders.userId, userId), inArray(meetupReminders.pollId, inMyGroups(polls))),
    ),
    messages: recordFile(
      chatMessages,
      ['id', 'sentAt', 'groupId', 'pollId', 'profileId', 'text', 'replyToId'],
      and(byMe(chatMessages.profileId), isMessageKept),
    ),
    posts: recordFile(
      posts,
      [
        'id',
        'createdAt',
        'updatedAt',
        'groupId',
        'authorProfileId',
        'partOf',
        'closed',
        'title',
        'date',
        'plainText',
        'body',
        'look',
        'link',
      ],
      byMe(posts.authorProfileId),
    ),
    comments: recordFile(
      photoComments,
      ['id', 'createdAt', 'postId', 'postPhotoId', 'flashPhotoId', 'profileId', 'text'],
      byMe(photoComments.profileId),
    ),
    hearts: recordFile(postHearts, ['postId', 'createdAt'], byMe(postHearts.profileId)),
    'flash-photos': recordFile(
      flashPhotos,
      ['id', 'createdAt', 'expiresAt', 'groupId', 'mediaId', 'allowsPosts'],
      and(byMe(flashPhotos.uploaderProfileId), gt(flashPhotos.expiresAt, clock.now())),
    ),
    blocks: recordFile(blocks, ['blockedId', 'createdAt', 'name'], eq(blocks.userId, userId)),
    // Those that the user sent. Nobody is told of a report about them.
    reports: recordFile(
      reports,
      ['id', 'createdAt', 'kind', 'subjectId', 'reason'],
      eq(reports.reporterId, userId),
    ),
    'chats-read': recordFile(
      pollReads,
      ['pollId', 'lastSequence'],
      and(eq(pollReads.userId, userId), inArray(pollReads.pollId, inMyGroups(polls))),
    ),
    'meetups-seen': recordFile(
      pollViews,
      ['pollId', 'revision'],
      and(eq(pollViews.userId, userId), inArray(pollViews.pollId, inMyGroups(polls))),
    ),
    'posts-read': recordFile(
      postReads,
      ['postId', 'postId'],
      and(eq(postReads.userId, userId), inArray(postReads.postId, inMyGroups(posts))),
    ),
    'flash-photos-read': recordFile(
      flashReads,
      ['groupId', 'seenAt'],
      and(eq(flashReads.userId, userId), inGroupsOf(userId, flashReads.groupId)),
    ),
    'comments-read': recordFile(
      commentReads,
      ['id', 'seenAt', 'postId', 'postPhotoId', 'flashPhotoId'],
      and(
        eq(commentReads.userId, userId),
        or(
          inArray(commentReads.postId, inMyGroups(posts)),
          inArray(commentReads.postPhotoId, photosOfPosts),
          inArray(commentReads.flashPhotoId, inMyGroups(flashPhotos)),
        ),
      ),
    ),
  };
  for (const [name, file] of Object.entries(files)) {
    yield { path: `${name}.json`, content: Readable.from(jsonOf(db, file), { objectMode: false }) };
  }
}
