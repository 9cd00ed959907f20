import type { ChatEvent, MeetupChange } from '@porchlight/common/contracts/chat';
import type { Language } from '@porchlight/common/locales/languages';
import { sql, type WithSubquery } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { prepared, type PreparedSelect } from '../../database/sql';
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

const given = sql.placeholder;

/**
 * Adds lines to a poll's chat and queues any activity, if `locked` gives a row. The poll must be locked by then,
 * so that its messages commit in sequence order. Search passes these lines over.
 */
export function withChatEvents(
  db: Queries,
  locked: WithSubquery,
  ...writes: WithSubquery[]
): { prepare(name: string): ReturnType<PreparedSelect<unknown>> } {
  const added = db.$with('added', { id: chatMessages.id }).as(
    sql`insert into ${chatMessages} (poll_id, group_id, profile_id, text, event, search_words, sent_at)
      select ${given('pollId')}, ${given('groupId')}, ${given('profileId')}, line.text, line.event, '', ${given('now')}
      from ${locked}, json_to_recordset(${given('lines')}) as line (text text, event json)
      returning id, group_id`,
  );
  const announcement = sql`json_build_object(
    'kind', 'message', 'to', json_build_object('groupId', added.group_id), 'id', added.id)`;
  return db
    .with(locked, ...writes, added)
    .select({
      announced: sql`(select count(${announcing(announcement)}) from ${added})`,
      job: queueing(given('activity')),
    })
    .from(sql`${locked}`);
}

const saveChatEvents = prepared('save_chat_events', (tx: Queries) =>
  withChatEvents(tx, tx.$with('one_row', {}).as(sql`select`)),
);

const valuesOf = (
  { id: pollId, groupId, zone }: PollRow,
  { profileId, language, now }: Actor,
  events: ChatEvent[],
  activity?: Activity,
): Record<string, unknown> => ({
  pollId,
  groupId,
  profileId,
  now: now.toISOString(),
  lines: JSON.stringify(events.map((event) => ({ event, text: textOf(event, language, zone ?? 'UTC') }))),
  activity: activity ? JSON.stringify(activity) : null,
});

/** What `withChatEvents` needs to tell everyone what changed about a meetup: in its chat, and in one notification. */
export function changeValues(poll: PollRow, actor: Actor, events: ChangeEvent[]): Record<string, unknown> {
  const { id: pollId, groupId, version } = poll;
  const changes = events.map(({ kind }) => kind);
  const actorProfileId = actor.profileId;
  return valuesOf(poll, actor, events, {
    kind: 'meetupChanged',
    groupId,
    pollId,
    version,
    changes,
    actorProfileId,
  });
}

export async function addChatEvents(
  tx: Queries,
  poll: PollRow,
  actor: Actor,
  events: ChatEvent[],
): Promise<void> {
  await saveChatEvents(tx).execute(valuesOf(poll, actor, events));
}

export async function reportChanges(
  tx: Queries,
  poll: PollRow,
  actor: Actor,
  events: ChangeEvent[],
): Promise<void> {
  await saveChatEvents(tx).execute(changeValues(poll, actor, events));
}
