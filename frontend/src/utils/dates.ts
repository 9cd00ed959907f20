import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import dayjs, { type Dayjs } from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { i18n } from './i18n';
import { serverNow } from './serverClock';

/** An instant, or a YYYY-MM-DD date, which is read as that day here. */
export type Moment = string | number | Date | Dayjs;

export const deviceZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

/** A browser on Linux may pass on a system locale that is no language tag, such as `C` or `en-US@posix`. */
export function deviceLocale(): string {
  const [{ languageTag }] = getLocales();
  try {
    return Intl.getCanonicalLocales(languageTag)[0] ?? 'en';
  } catch {
    return 'en';
  }
}

export const uses24HourClock = (): boolean =>
  getCalendars()[0].uses24hourClock ??
  !new Intl.DateTimeFormat(deviceLocale(), { hour: 'numeric' }).resolvedOptions().hour12;

export const twoDigits = (count: number): string => String(count).padStart(2, '0');

/** A month of the calendar asks this hundreds of times, for which `format` is too slow. */
export function dayOf(moment: Moment): string {
  const date = dayjs(moment);
  return `${String(date.year()).padStart(4, '0')}-${twoDigits(date.month() + 1)}-${twoDigits(date.date())}`;
}

/** HH:mm on this device's clock, as fields and addresses hold a time. */
export const timeOf = (moment: Moment): string => dayjs(moment).format('HH:mm');

/** Counts midnights here, so 23:59 and the next 00:01 are a day apart. */
export const daysBetween = (from: Moment, to: Moment): number =>
  (Date.parse(dayOf(to)) - Date.parse(dayOf(from))) / DAY;

const shapes = {
  /** 19:00 */
  time: { hour: 'numeric', minute: '2-digit' },
  /** 3 Jan */
  date: { day: 'numeric', month: 'short' },
  /** Sat 16 Jan */
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday 16 January */
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 16 January, whatever the year */
  dayOfYear: { day: 'numeric', month: 'long', year: undefined },
  shortDayOfYear: { day: 'numeric', month: 'short', year: undefined },
  monthName: { month: 'long' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Dates in the app's language and the device's habits. A date in another year shows its year. */
export type DateFormats = Record<keyof typeof shapes, (moment: Moment) => string> & {
  /** A whole hour, briefly: 19:00 or 7 PM */
  hour(moment: Moment): string;
  /** 19:00–22:00 */
  hours(start: Moment, end: Moment): string;
  /** Sat 16 Jan, 19:00–22:00 */
  when(start: Moment, end?: Moment): string;
  /** Today, Tomorrow, Yesterday or Sat 16 Jan */
  nearDay(moment: Moment, now: Moment): string;
  /** 5 min ago, 3 h ago or 3 Jan */
  ago(moment: Moment, now: number): string;
  /** 1 h 30 min */
  length(minutes: number): string;
};

function createDateFormats(language: string): DateFormats {
  const t = i18n.getFixedT(language);
  const deviceTag = deviceLocale();
  const locale = deviceTag.split('-')[0] === language ? deviceTag : language;
  const hourCycle = uses24HourClock() ? 'h23' : 'h12';

  function formatterOf(shape: Intl.DateTimeFormatOptions): (moment: Moment) => string {
    // Formatters are slow to make, so each waits until it is needed.
    const formats = new Map<string, Intl.DateTimeFormat>();
    return (moment) => {
      const date = dayjs(moment).toDate();
      const year =
        shape.day && !('year' in shape) && date.getFullYear() !== new Date(serverNow()).getFullYear()
          ? 'numeric'
          : shape.year;
      // A formatter keeps the zone that it was made in, and a phone may travel.
      const key = `${year} ${date.getTimezoneOffset()}`;
      let format = formats.get(key);
      if (!format) {
        format = new Intl.DateTimeFormat(locale, {
          ...shape,
          year,
          hourCycle,
        });
        formats.set(key, format);
      }
      return format.format(date);
    };
  }

  const plain = Object.fromEntries(
    Object.entries(shapes).map(([name, shape]) => [name, formatterOf(shape)]),
  ) as Pick<DateFormats, keyof typeof shapes>;
  function hours(start: Moment, end: Moment): string {
    const [from, to] = [plain.time(start), plain.time(end)];
    // Korean and Japanese put AM or PM first, and say it once for both times.
    const [period = ''] = /^\D*/.exec(from) ?? [];
    const until = to.startsWith(period) && dayOf(start) === dayOf(end) ? to.slice(period.length) : to;
    // A line may break between the two times, but not between a time and its AM or PM.
    return `${from}–${until}`.replaceAll(' ', '\u00A0');
  }

  return {
    ...plain,
    hour: hourCycle === 'h23' ? plain.time : formatterOf({ hour: 'numeric' }),
    hours,
    when: (start, end) => `${plain.day(start)}, ${end === undefined ? plain.time(start) : hours(start, end)}`,
    nearDay(moment, now) {
      const daysAway = daysBetween(now, moment);
      return (
        [t('general.yesterday'), t('general.today'), t('general.tomorrow')][daysAway + 1] ?? plain.day(moment)
      );
    },
    ago(moment, now) {
      const age = now - dayjs(moment).valueOf();
      if (age < MINUTE) return t('general.justNow');
      if (age < HOUR) return t('general.minutesAgo', { count: Math.floor(age / MINUTE) });
      return age < DAY ? t('general.hoursAgo', { count: Math.floor(age / HOUR) }) : plain.date(moment);
    },
    length(minutes) {
      const whole = minutes >= 60 ? t('general.hours', { count: Math.floor(minutes / 60) }) : '';
      return minutes % 60 || !whole
        ? `${whole} ${t('general.minutes', { count: minutes % 60 })}`.trim()
        : whole;
    },
  };
}

const byLanguage: Record<string, DateFormats> = {};

/** For code outside components, and for helpers that take a `t`. */
export const dateFormats = (language = i18n.language): DateFormats =>
  (byLanguage[language] ??= createDateFormats(language));

export const useDates = (): DateFormats => dateFormats(useTranslation().i18n.language);

/** Rounds down, so that it never promises more time than there is. `minute` is the start of the present one. */
export function describeTimeLeft(expiresAt: string, minute: number, t: TFunction): string {
  const left = Date.parse(expiresAt) - (minute + MINUTE);
  if (left >= HOUR) return t('flash.hoursLeft', { hours: Math.floor(left / HOUR) });
  return t('flash.minutesLeft', { minutes: Math.max(1, Math.floor(left / MINUTE)) });
}

export function describeDeadline(deadline: string, now: number, t: TFunction): string {
  const daysAway = daysBetween(now, deadline);
  if (daysAway === 0) return t('groups.vote.closesToday', { time: dateFormats().time(deadline) });
  if (daysAway === 1) return t('groups.vote.closesTomorrow');
  return t('groups.vote.closesOn', { date: dateFormats().date(deadline) });
}

/** today, tomorrow, in 3 days */
export function describeDaysUntil(moment: Moment, now: number, t: TFunction): string {
  const count = daysBetween(now, moment);
  return count > 1 ? t('meetup.inDays', { count }) : t(count === 1 ? 'meetup.tomorrow' : 'meetup.today');
}
