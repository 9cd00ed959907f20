import type { Entry } from '@porchlight/common/contracts/calendar';
import type { DayRange } from '@porchlight/common/rules/calendarLayout';
import { spanOf, type Span } from '@porchlight/common/rules/clash';
import { dayRangeOf } from './days';
import type { EntryParams } from './routes';

/** An entry from the server, or from one of the phone's own calendars. */
export interface AnyEntry extends Omit<Entry, 'kind'> {
  kind: Entry['kind'] | 'phone';
}

/** An entry, with where it falls on this device's clock. */
export interface ShownEntry extends AnyEntry, Span, DayRange {
  key: string;
}

export function toShown(entry: AnyEntry): ShownEntry {
  const span = spanOf(entry);
  return {
    ...entry,
    ...span,
    ...dayRangeOf(span),
    key: `${entry.optionId ?? entry.id} ${entry.occurrenceStart}`,
  };
}

export const byStart = (a: ShownEntry, b: ShownEntry): number =>
  a.from - b.from || b.to - a.to || (a.key < b.key ? -1 : 1);

/** Open options, birthdays and the phone's own events have no page, and no post can link to them. */
export const paramsOf = ({ kind, id, occurrenceStart }: AnyEntry): EntryParams | undefined =>
  kind === 'personal' || kind === 'meetup' ? { kind, entryId: id, occurrenceStart } : undefined;

/** My own event, and not one of a calendar that I follow. */
export const isEditable = ({ kind, followId }: AnyEntry): boolean => kind === 'personal' && !followId;
