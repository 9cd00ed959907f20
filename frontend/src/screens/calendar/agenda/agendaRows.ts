import type { CalendarMonth } from '../../../services/calendar';
import { daysOfMonth, firstDayOf, onDay } from '../../../utils/days';
import type { ShownEntry } from '../../../utils/shownEntry';

export type AgendaRow = { key: string; day: string } & (
  | { type: 'heading' | 'welcome' }
  /** With entries that the filters hide, it only looks free. */
  | { type: 'freeMonth' | 'freeToday'; hidden: number }
  | { type: 'unknown'; error: unknown }
  | { type: 'entry'; entry: ShownEntry; opensDay: boolean }
);

interface AgendaOptions {
  from: string;
  today: string;
  passes(entry: ShownEntry): boolean;
}

/** A month's heading, and its entries day by day. Free days are left out, except for today. */
export function rowsOfMonth(
  month: string,
  { entries, known, error }: CalendarMonth,
  options: AgendaOptions,
): AgendaRow[] {
  const days = daysOfMonth(month).filter((day) => day >= options.from);
  const [first = firstDayOf(month)] = days;
  const heading: AgendaRow = { type: 'heading', key: month, day: first };
  if (!known) return [heading, { type: 'unknown', key: `${month} unknown`, day: first, error }];
  if (!entries.length && first === options.today) return [{ type: 'welcome', key: 'welcome', day: first }];

  const shown = entries.filter(options.passes);
  const hiddenOn = (free: string[]): number => new Set(free.flatMap((day) => onDay(entries, day))).size;
  const rows = days.flatMap((day): AgendaRow[] => {
    const own = onDay(shown, day);
    if (!own.length && day === options.today)
      return [{ type: 'freeToday', key: day, day, hidden: hiddenOn([day]) }];
    return own.map((entry, index) => ({
      type: 'entry',
      key: `${day} ${entry.key}`,
      day,
      entry,
      opensDay: !index,
    }));
  });
  return rows.length
    ? [heading, ...rows]
    : [heading, { type: 'freeMonth', key: `${month} free`, day: first, hidden: hiddenOn(days) }];
}
