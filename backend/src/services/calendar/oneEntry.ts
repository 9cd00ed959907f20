import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import type { Context } from '../../context';
import { locate } from '../events/locate';
import { found } from '../refusal';
import type { Viewer } from '../sessions';
import { storiesOf } from './eventsInWindow';
import { confirmedMeetups } from './meetupEntries';
import { detailOf } from './personalEntry';

interface EntryName {
  kind: 'personal' | 'meetup';
  id: string;
  occurrenceStart?: string;
}

/** The reply carries the occurrence's present name, which an edit of its series may have changed. */
export async function getEntry(
  { db }: Context,
  viewer: Viewer,
  { kind, id, occurrenceStart }: EntryName,
): Promise<EntryDetail> {
  if (kind === 'meetup') return found((await confirmedMeetups(db, viewer.id, id))[0]);
  const located = await locate(db, viewer.id, id, occurrenceStart);
  return detailOf(located, await storiesOf(db, located.event.id));
}
