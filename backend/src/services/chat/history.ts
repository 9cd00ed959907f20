import { chatLimits, type MessagePage, type Quote } from '@porchlight/common/contracts/chat';
import { and, desc, eq, gt, lt, max, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Database } from '../../database/connect';
import { jsonOf, literal, prepared, type RowOf } from '../../database/sql';
import { found } from '../../lib/errors';
import { cursorOf, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { chatMessages, pollReads } from '../../models/chat';
import { profiles } from '../../models/groups';
import { polls } from '../../models/polls';
import { ofMembership, viewerValues } from '../access';
import { announce } from '../announce';
import { authorColumns } from '../authors';
import { requirePollAccess } from '../polls/reading';
import type { Viewer } from '../sessions';
import { isShown, type Blocker } from '../visibility';

const { pageSize } = chatLimits;

/** Read with the reply and never copied into it, so that a deletion shows. */
const replyTo = sql<Quote | null>`case when ${chatMessages.replyToId} is not null then (
  select json_build_object(
    'id', quoted.id,
    'author', (select ${jsonOf(authorColumns)} from ${profiles} where ${profiles.id} = quoted.profile_id),
    'text', case when quoted.event is null then left(quoted.text, ${literal(chatLimits.quote)}) end)
  from ${chatMessages} quoted
  where quoted.id = ${chatMessages.replyToId} and ${isShown(sql`quoted.profile_id`)}) end`;

const messagesWhere = (db: Database, ...conditions: SQL[]) =>
  db
    .select({
      id: chatMessages.id,
      sequence: chatMessages.sequence,
      pollId: chatMessages.pollId,
      groupId: chatMessages.groupId,
      profileId: chatMessages.profileId,
      author: authorColumns,
      text: chatMessages.text,
      event: chatMessages.event,
      replyTo,
      sentAt: chatMessages.sentAt,
    })
    .from(chatMessages)
    .leftJoin(profiles, eq(profiles.id, chatMessages.profileId))
    .where(and(...conditions, isShown(chatMessages.profileId)));

/** For a non-member it matches nothing. */
const inThePoll = sql`${chatMessages.pollId} = ${sql.placeholder('pollId')} and (
  select ${ofMembership(polls.groupId, sql`true`)} from ${polls} where ${polls.id} = ${sql.placeholder('pollId')})`;

const messageById = prepared('message_by_id', (db) =>
  messagesWhere(db, eq(chatMessages.id, sql.placeholder('id'))),
);

const messagesBefore = prepared('messages_before', (db) =>
  messagesWhere(db, inThePoll, lt(chatMessages.sequence, sql.placeholder('sequence')))
    .orderBy(desc(chatMessages.sequence))
    .limit(pageSize + 1),
);

const messagesAfter = prepared('messages_after', (db) =>
  messagesWhere(db, inThePoll, gt(chatMessages.sequence, sql.placeholder('sequence')))
    .orderBy(chatMessages.sequence)
    .limit(pageSize + 1),
);

export async function findMessage(
  { db }: Context,
  id: string,
  { blockedProfileIds }: Blocker,
): Promise<RowOf<typeof messageById> | undefined> {
  const [message] = await messageById(db).execute({ id, blockedProfileIds });
  return message;
}

type Reader = (
  db: Database,
  viewer: Viewer,
  pollId: string,
  sequence: number,
  size: number,
) => Promise<Serializable<MessagePage>>;

const read: Record<'before' | 'after', Reader> = {
  async before(db, viewer, pollId, sequence, size) {
    const rows = await messagesBefore(db).execute({ pollId, sequence, ...viewerValues(viewer) });
    return toPage(rows, size, (last) => ['before', last.sequence]);
  },
  async after(db, viewer, pollId, sequence, size) {
    const rows = await messagesAfter(db).execute({ pollId, sequence, ...viewerValues(viewer) });
    const { items, nextCursor } = toPage(rows, size, (last) => ['after', last.sequence]);
    return {
      items: items.reverse(),
      nextCursor: cursorOf(['before', sequence + 1]),
      newerCursor: nextCursor ?? undefined,
    };
  },
};

const position = z.tuple([z.enum(['before', 'after']), z.coerce.number().int().min(0)]);

export async function listMessages(
  context: Context,
  viewer: Viewer,
  pollId: string,
  { cursor, around }: { cursor?: string; around?: string },
): Promise<Serializable<MessagePage>> {
  const { db } = context;
  if (cursor || !around) {
    const [side, sequence] = readCursor(position, cursor) ?? ['before', Number.MAX_SAFE_INTEGER];
    const page = await read[side](db, viewer, pollId, sequence, pageSize);
    if (page.items.length === 0) await requirePollAccess(context, viewer, pollId);
    return page;
  }
  await requirePollAccess(context, viewer, pollId);
  const middle = await findMessage(context, around, viewer);
  const { sequence } = found(middle?.pollId === pollId ? middle : undefined);
  const [newer, older] = await Promise.all([
    read.after(db, viewer, pollId, sequence, pageSize / 2),
    read.before(db, viewer, pollId, sequence + 1, pageSize / 2),
  ]);
  return { ...newer, items: [...newer.items, ...older.items], nextCursor: older.nextCursor };
}

/** The marker never moves back, nor past the last message. */
export async function markRead(
  context: Context,
  viewer: Viewer,
  pollId: string,
  sequence: number,
): Promise<void> {
  const { record } = await requirePollAccess(context, viewer, pollId);
  await context.db.transaction(async (tx) => {
    const last = tx
      .select({ sequence: max(chatMessages.sequence) })
      .from(chatMessages)
      .where(eq(chatMessages.pollId, pollId));
    const [moved] = await tx
      .insert(pollReads)
      .values({ pollId, userId: viewer.id, lastSequence: sql`least(${sequence}, coalesce(${last}, 0))` })
      .onConflictDoUpdate({
        target: [pollReads.pollId, pollReads.userId],
        set: { lastSequence: sql`excluded.last_sequence` },
        setWhere: sql`excluded.last_sequence > ${pollReads.lastSequence}`,
      })
      .returning({ readUpTo: pollReads.lastSequence });
    if (!moved) return;
    const frame = { type: 'chat:read', groupId: record.groupId, pollId, ...moved } as const;
    await announce(tx, { kind: 'frame', to: { userId: viewer.id }, frame });
  });
}
