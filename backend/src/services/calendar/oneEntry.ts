import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import type { Context } from '../../context';
import { preparedRows } from '../../database/preparedRows';
import { personalEvents } from '../../models/events';
import { locate } from '../events/locate';
import { isOwnEvent, wholeEvent } from '../events/store';
import { found } from '../refusal';
import type { Viewer } from '../sessions';
import { stories } from './eventsInWindow';
import { confirmedMeetups } from './meetupEntries';
import { detailOf } from './personalEntry';

interface EntryName {
  kind: 'personal' | 'meetup';
  id: string;
  occurrenceStart?: string;
}

const eventWithStories = preparedRows('event_with_stories', (db) =>
  db
    .select({ ...wholeEvent, stories })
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
    (eventId) => eventWithStories(db).execute({ userId: viewer.id, id: eventId }),
    id,
    occurrenceStart,
  );
  return detailOf(located, located.event.stories);
}
