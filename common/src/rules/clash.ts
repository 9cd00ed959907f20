import dayjs from 'dayjs';

/** Milliseconds since 1970. The end is exclusive. */
export interface Span {
  from: number;
  to: number;
}

interface Offer {
  start: string;
  durationMin: number;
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

export const spanOfOption = ({ start, durationMin }: Offer): Span => ({
  from: dayjs(start).valueOf(),
  to: dayjs(start).add(durationMin, 'minute').valueOf(),
});

/** What an option of this poll overlaps. Free time, open options and the poll's own meetup do not count. */
export function clashesOf<Entry extends Commitment>(
  option: Offer,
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
