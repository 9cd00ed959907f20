import type { CalendarMonth } from '../../../services/calendar';
import { addMonths, daysOfMonth, firstDayOf, monthOf, onDay } from '../../../utils/days';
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
function rowsOfMonth(
  month: string,
  { entries, known, error }: CalendarMonth,
  options: AgendaOptions,
): AgendaRow[] {
  const days = daysOfMonth(month).filter((day) => day >= options.from);
  const [first = firstDayOf(month)] = days;
  const heading: AgendaRow = { type: 'heading', key: month, day: first };
  if (!known) return [heading, { type: 'unknown', key: `${month} unknown`, day: first, error }];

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
  if (rows.length > 0) return [heading, ...rows];
  const hidden = hiddenOn(days);
  // A free month is passed over, unless it is the one that was asked for.
  return hidden || first === options.from
    ? [heading, { type: 'freeMonth', key: `${month} free`, day: first, hidden }]
    : [];
}

export interface Agenda {
  rows: AgendaRow[];
  /** How many of the last months are known to be free. */
  freeMonths: number;
}

/** `months` follow each other from the agenda's first day. It goes no further than the first that is missing. */
export function agendaOf(months: CalendarMonth[], options: AgendaOptions): Agenda {
  const missing = months.findIndex(({ known }) => !known);
  const byMonth = months
    .slice(0, missing < 0 ? undefined : missing + 1)
    .map((month, index) => rowsOfMonth(addMonths(monthOf(options.from), index), month, options));
  const freeMonths = byMonth.length - 1 - byMonth.findLastIndex((rows) => rows.length > 0);
  const isNew =
    missing !== 0 && options.from === options.today && months.every(({ entries }) => !entries.length);
  const welcome: AgendaRow = { type: 'welcome', key: 'welcome', day: options.from };
  return { rows: isNew ? [welcome, ...(byMonth[missing] ?? [])] : byMonth.flat(), freeMonths };
}
