import { randomUUID } from 'node:crypto';
import type { Message, NewMessage } from '@porchlight/common/contracts/chat';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { HttpError } from '../../lib/errors';
import { translatorFor } from '../../lib/i18n';
import type { Serializable } from '../../lib/serializable';
import { chatMessages } from '../../models/chat';
import { polls } from '../../models/polls';
import { requireAccess } from '../access';
import { queueing, type Activity } from '../activities';
import { announce, announceChange, announcing, type Announcement } from '../announce';
import { requirePollAccess } from '../polls/reading';
import { pollWrites } from '../polls/voting';
import { searchWordsOf } from '../search/words';
import type { Viewer } from '../sessions';
import { NO_BLOCKS } from '../visibility';
import { findMessage } from './history';

const given = sql.placeholder;

/** Saves, queues the activity and announces in one round trip. A repeated id does none of the three. */
const saveMessage = prepared('save_message', (db) => {
  // The poll is locked before a sequence is drawn, so that its messages commit in sequence order.
  const locked = db
    .select({ id: polls.id, groupId: polls.groupId })
    .from(polls)
    .where(eq(polls.id, given('pollId')))
    .for('no key update');
  const saved = db.$with('saved', { id: chatMessages.id }).as(
    sql`insert into ${chatMessages} (id, poll_id, group_id, profile_id, text, reply_to_id, search_words, sent_at)
      select ${given('id')}, poll.id, poll.group_id, ${given('profileId')}, ${given('text')}, ${given('replyToId')}, ${given('searchWords')}, ${given('sentAt')}
      from ${locked} poll
      on conflict do nothing
      returning id`,
  );
  return db
    .with(saved)
    .select({
      job: queueing(given('activity')),
      announced: announcing(given('announcement')),
    })
    .from(saved);
});

export async function sendMessage(
  context: Context,
  viewer: Viewer,
  pollId: string,
  { id = randomUUID(), text, replyToId }: NewMessage,
): Promise<Serializable<Message>> {
  const { record, profileId } = await requirePollAccess(context, viewer, pollId);
  const { groupId } = record;
  if (replyToId && (await findMessage(context, replyToId, NO_BLOCKS))?.pollId !== pollId)
    throw new HttpError(404, 'notFound');
  const activity: Activity = {
    kind: 'chatSent',
    groupId,
    pollId,
    messageId: id,
    actorProfileId: profileId,
  };
  const announcement: Announcement = { kind: 'message', to: { groupId }, id };
  await pollWrites.run(pollId, async () => {
    await saveMessage(context.db).execute({
      id,
      pollId,
      profileId,
      text,
      replyToId: replyToId ?? null,
      searchWords: searchWordsOf(text),
      sentAt: context.clock.now().toISOString(),
      activity: JSON.stringify(activity),
      announcement: JSON.stringify(announcement),
    });
  });
  const message = await findMessage(context, id, viewer);
  if (!message) throw new HttpError(404, 'notFound');
  if (message.pollId !== pollId || message.author?.userId !== viewer.id) throw new HttpError(409, 'idTaken');
  return message;
}

/** The row stays without its words, so that sending it again from an outbox cannot bring them back. */
export async function deleteMessage(context: Context, viewer: Viewer, id: string): Promise<void> {
  const message = await findMessage(context, id, NO_BLOCKS);
  const guarded = message && { ...message, authorUserId: message.author?.userId };
  const { groupId, pollId, event } = (await requireAccess(context, viewer, guarded, 'authorOrOwner')).record;
  if (event?.kind === 'deleted') return;
  const text = translatorFor(viewer.language)('chat.eventText.deleted');
  await context.db.transaction(async (tx) => {
    await tx
      .update(chatMessages)
      .set({ text, event: { kind: 'deleted' }, replyToId: null, searchWords: '' })
      .where(eq(chatMessages.id, id));
    await announce(tx, {
      kind: 'frame',
      to: { groupId },
      frame: { type: 'chat:deleted', groupId, pollId, id },
    });
    await announceChange(tx, { groupId }, 'messages', 'polls', 'search', 'notifications');
  });
}
