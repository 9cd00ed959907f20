import type { OptionTime } from '@porchlight/common/contracts/polls';
import { DAY, MINUTE } from '@porchlight/common/durations';
import type { Language } from '@porchlight/common/locales/languages';
import { memoize } from '@porchlight/common/memoize';
import type { Timing } from '../models/eventShapes';
import { instantOf, midnightOf, wallOf } from './repeats/wallClock';

/** Whom the server writes a date for. */
export interface Reader {
  language: Language;
  zone: string | null;
  dateLocale: string | null;
}

type StoredTime = Omit<OptionTime, 'start'> & { start: string | Date };

export function timingOfOption({ start, durationMin, day, days }: StoredTime): Timing {
  const from = new Date(day ?? start).getTime();
  return { allDay: !!day, start: from, end: from + (days ? days * DAY : durationMin * MINUTE) };
}

/** As in the app: the device's clock always, and its region if it speaks the same language. */
export function localeOf({ language, dateLocale }: Reader): string {
  if (dateLocale?.split('-')[0] === language) return dateLocale;
  return language + (dateLocale?.match(/-u-.*/)?.[0] ?? '');
}

const DATE = { weekday: 'short', day: 'numeric', month: 'short' } as const;

// An inbox has dozens of dates, and Intl is slow both to set up and to write a range.
const formatOf = memoize(500, (key: string) => {
  const format = new Intl.DateTimeFormat(...(JSON.parse(key) as [string, Intl.DateTimeFormatOptions]));
  return memoize(500, (range: string) => format.formatRange(...(JSON.parse(range) as [number, number])));
});

function formatRange(reader: Reader, options: Intl.DateTimeFormatOptions, from: number, to: number): string {
  const range = formatOf(JSON.stringify([localeOf(reader), options]))(`[${from},${to}]`);
  // Node with CLDR 48 leaves AM and PM in Latin letters in Korean.
  return reader.language === 'ko' ? range.replace(/\bAM\b/g, '오전').replace(/\bPM\b/g, '오후') : range;
}

/** Whole days as dates, and anything else with its hours. A zone that may not be the reader's is named. */
export function describeTiming(
  { allDay, start, end }: Timing,
  reader: Reader,
  ownZone: string | null,
): string {
  if (allDay) return formatRange(reader, { ...DATE, timeZone: 'UTC' }, start, Math.max(start, end - DAY));
  const timeZone = reader.zone ?? ownZone ?? 'UTC';
  const timeZoneName = reader.zone ? undefined : 'short';
  return formatRange(
    reader,
    { ...DATE, hour: 'numeric', minute: '2-digit', timeZone, timeZoneName },
    start,
    end,
  );
}

/** The same without hours. */
export function describeDays(timing: Timing, reader: Reader, ownZone: string | null): string {
  if (timing.allDay) return describeTiming(timing, reader, ownZone);
  const day = midnightOf(wallOf(timing.start, reader.zone ?? ownZone ?? 'UTC'));
  return describeTiming({ allDay: true, start: day, end: day }, reader, ownZone);
}

/** The first moment after this one at which a zone's clocks show a time of day. */
export function nextTimeOfDay(time: number, after: number, zone: string): number {
  return instantOf(midnightOf(wallOf(after, zone) - time) + DAY + time, zone);
}

/** The reminder of whole days goes by the clocks of `zone`, where the user is. */
export function reminderTimeOf({ allDay, start }: Timing, minutes: number, zone: string): number {
  const time = start - minutes * MINUTE;
  return allDay ? instantOf(time, zone) : time;
}
