import type { ChatEvent, MeetupChange } from '@porchlight/common/contracts/chat';
import type { Language } from '@porchlight/common/locales/languages';
import { count, sql } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { translatorFor } from '../../lib/i18n';
import { chatMessages } from '../../models/chat';
import { queueing, type Activity } from '../activities';
import { announcing } from '../announce';
import { describeTiming, timingOfOption } from '../dates';
import type { PollRow } from './reading';

/** Who is doing something to a poll, and when. */
export interface Actor {
  profileId: string;
  language: Language;
  now: Date;
}

export type ChangeEvent = ChatEvent & { kind: MeetupChange };

/** For apps that know nothing of events, and show this as its author's message. So it holds no name. */
function textOf(event: ChatEvent, language: Language, zone: string): string {
  const key = event.kind === 'place' && !event.place ? 'noPlace' : event.kind;
  const anyReader = { language, zone: null, dateLocale: null };
  const when = 'start' in event ? describeTiming(timingOfOption(event), anyReader, zone) : '';
  return translatorFor(language)(`chat.eventText.${key}`, { replace: { ...event, when } });
}

/** Call it with the poll locked, so that its messages commit in sequence order. Search passes these lines over. */
export async function addChatEvents(
  tx: Queries,
  { id: pollId, groupId, zone }: PollRow,
  { profileId, language, now }: Actor,
  events: ChatEvent[],
  activity?: Activity,
): Promise<void> {
  const line = { pollId, groupId, profileId, searchWords: '', sentAt: now };
  const added = tx.$with('added').as(
    tx
      .insert(chatMessages)
      .values(events.map((event) => ({ ...line, event, text: textOf(event, language, zone ?? 'UTC') })))
      .returning({ id: chatMessages.id }),
  );
  const announcement = sql`json_build_object(
    'kind', 'message', 'to', json_build_object('groupId', ${groupId}::uuid), 'id', ${added.id})`;
  await tx
    .with(added)
    .select({
      announced: count(announcing(announcement)),
      ...(activity && { job: queueing(JSON.stringify(activity)) }),
    })
    .from(added);
}

/** Tells everyone what changed about a meetup: in its chat, and in one notification. */
export async function reportChanges(
  tx: Queries,
  poll: PollRow,
  actor: Actor,
  events: ChangeEvent[],
): Promise<void> {
  const { id: pollId, groupId, version } = poll;
  const changes = events.map(({ kind }) => kind);
  const actorProfileId = actor.profileId;
  await addChatEvents(tx, poll, actor, events, {
    kind: 'meetupChanged',
    groupId,
    pollId,
    version,
    changes,
    actorProfileId,
  });
}
