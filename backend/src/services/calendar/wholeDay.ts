import type { Entry } from '@porchlight/common/contracts/calendar';
import { DAY } from '@porchlight/common/durations';
import { dateOf } from '../repeats/wallClock';

/** The fields of an entry that only marks a date, and keeps nobody busy. */
export const wholeDay = (
  day: string,
): Pick<Entry, 'occurrenceStart' | 'start' | 'end' | 'allDay' | 'busy' | 'place'> => ({
  occurrenceStart: day,
  start: day,
  end: dateOf(Date.parse(day) + DAY),
  allDay: true,
  busy: false,
  place: '',
});
