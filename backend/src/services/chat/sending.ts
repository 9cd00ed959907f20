import { randomUUID } from 'node:crypto';
import type { Message, NewMessage } from '@porchlight/common/contracts/chat';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { chatMessages } from '../../models/chat';
import { polls } from '../../models/polls';
import { queueing, type Activity } from '../activities';
import { announcing, type Announcement } from '../announce';
import { requirePollAccess } from '../polls/reading';
import { pollWrites } from '../polls/voting';
import { searchWordsOf } from '../search/words';
import type { Viewer } from '../sessions';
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
    sql`insert into ${chatMessages} (id, poll_id, group_id, profile_id, text, search_words, sent_at)
      select ${given('id')}, poll.id, poll.group_id, ${given('profileId')}, ${given('text')}, ${given('searchWords')}, ${given('sentAt')}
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
  { id = randomUUID(), text }: NewMessage,
): Promise<Serializable<Message>> {
  const { record, profileId } = await requirePollAccess(context, viewer, pollId);
  const { groupId } = record;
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
      searchWords: searchWordsOf(text),
      sentAt: context.clock.now().toISOString(),
      activity: JSON.stringify(activity),
      announcement: JSON.stringify(announcement),
    });
  });
  const message = await findMessage(context, id);
  if (!message) throw new HttpError(404, 'notFound');
  if (message.pollId !== pollId || message.author?.userId !== viewer.id) throw new HttpError(409, 'idTaken');
  return message;
}
