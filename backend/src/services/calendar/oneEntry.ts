import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import { DAY } from '@porchlight/common/durations';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { found } from '../../lib/errors';
import { personalEvents } from '../../models/events';
import type { Recurrence } from '../../models/eventShapes';
import { followOfEvent } from '../events/followed';
import { locate } from '../events/locate';
import { exceptionsWhere, isOwnEvent, wholeEvent } from '../events/store';
import type { Viewer } from '../sessions';
import { linkedPosts } from './eventsInWindow';
import { confirmedMeetups } from './meetupEntries';
import { detailOf } from './personalEntry';

interface EntryName {
  kind: 'personal' | 'meetup';
  id: string;
  occurrenceStart?: string;
}

const parts = sql<Recurrence[] | null>`case when family_id is not null then (
  select json_agg(part.recurrence) from ${personalEvents} part
  where part.family_id = personal_events.family_id and part.user_id = personal_events.user_id
    and part.recurrence is not null) end`;

const named = sql`coalesce(${sql.placeholder('name')}::bigint, personal_events.start)`;
const exceptionsNearby = exceptionsWhere(sql`slot between ${named} - ${DAY} and ${named} + ${DAY}`);

const eventWithPosts = prepared('event_with_posts', (db) =>
  db
    .select({ ...wholeEvent, exceptions: exceptionsNearby, linkedPosts, parts, follow: followOfEvent })
    .from(personalEvents)
    .where(isOwnEvent),
);

/** The reply carries the occurrence's present name, which an edit of its series may have changed. */
export async function getEntry(
  { db }: Context,
  viewer: Viewer,
  { kind, id, occurrenceStart }: EntryName,
): Promise<EntryDetail> {
  if (kind === 'meetup') return found((await confirmedMeetups(db, viewer.id, id))[0]);
  const located = await locate(
    (eventId, name) => eventWithPosts(db).execute({ userId: viewer.id, id: eventId, name }),
    id,
    occurrenceStart,
  );
  return detailOf(located, located.event.linkedPosts, located.event.parts);
}
