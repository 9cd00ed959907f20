import dayjs from 'dayjs';
import type { OptionTime } from '../contracts/polls';

/** Milliseconds since 1970. The end is exclusive. */
export interface Span {
  from: number;
  to: number;
}

interface Commitment {
  id: string;
  kind: string;
  start: string;
  end: string;
  busy: boolean;
}

/** dayjs reads a bare date as midnight here, so an all-day entry covers the viewer's own day. */
export const spanOf = ({ start, end }: Pick<Commitment, 'start' | 'end'>): Span => ({
  from: dayjs(start).valueOf(),
  to: dayjs(end).valueOf(),
});

/** Whole days are the viewer's own, as for an all-day entry. */
export function spanOfOption({ start, durationMin, day, days }: OptionTime): Span {
  const from = dayjs(day ?? start);
  return {
    from: from.valueOf(),
    to: (days ? from.add(days, 'day') : from.add(durationMin, 'minute')).valueOf(),
  };
}

/** What an option of this poll overlaps. Free time, open options and the poll's own meetup do not count. */
export function clashesOf<Entry extends Commitment>(
  option: OptionTime,
  entries: Entry[],
  pollId?: string,
): Entry[] {
  const offered = spanOfOption(option);
  return entries.filter((entry) => {
    if (!entry.busy || entry.kind === 'option' || entry.id === pollId) return false;
    const taken = spanOf(entry);
    return offered.from < taken.to && taken.from < offered.to;
  });
}
