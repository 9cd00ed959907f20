import type { EventContent } from '../../models/eventShapes';
import { fingerprint } from '../secrets';

export const meetupUid = (pollId: string): string => `meetup-${pollId}@porchlight`;

/** For an occurrence that came without its series, as an invitation to a single one does. */
export const occurrenceUid = (seriesUid: string, name: number): string => fingerprint(`${seriesUid} ${name}`);

// A list of keys makes JSON leave out all others, and put these in one order at every depth.
const contentKeys = [
  ...['title', 'place', 'note', 'busy', 'reminderMin', 'allDay', 'start', 'end', 'zone'],
  ...['recurrence', 'rule', 'first', 'length', 'last', 'exceptions', 'slot', 'changes', 'timing'],
];

export const contentHash = (content: EventContent): string =>
  fingerprint(JSON.stringify(content, contentKeys));
