import { repeatLimits } from '@porchlight/common/contracts/repeat';
import { DAY, HOUR, MINUTE, SECOND } from '@porchlight/common/durations';
import { factsOf } from '@porchlight/common/rules/repeatDays';
import type { Recurrence } from '../../models/eventShapes';
import { MAX_REPEATED_DURATION } from '../repeats/recurrence';
import { readRule, writeRule, type RuleParts } from '../repeats/ruleText';
import { expandRule, lastOfCount } from '../repeats/slots';
import { dateOf, END_OF_TIME, instantOf, midnightOf, START_OF_TIME } from '../repeats/wallClock';
import { Skip, type Component } from './components';
import { place, wallIn, type Clocks, type Times } from './readTimes';
import { readStamp, type Stamp } from './stamps';

const MAX_RULE_LENGTH = 500;

const listOf = (item: string): RegExp => new RegExp(`^(${item})(,(${item}))*$`);
const weekday = '(SU|MO|TU|WE|TH|FR|SA)';
const positions = listOf('-?[1-9]\\d{0,2}');
const partForms: Record<string, RegExp> = {
  FREQ: /^(SECOND|MINUTE|HOUR|DAI|WEEK|MONTH|YEAR)LY$/,
  INTERVAL: /^[1-9]\d{0,4}$/,
  COUNT: /^[1-9]\d*$/,
  BYSECOND: listOf('[0-5]?\\d'),
  BYMINUTE: listOf('[0-5]?\\d'),
  BYHOUR: listOf('[01]?\\d|2[0-3]'),
  BYDAY: listOf(`(-?[1-9]\\d?)?${weekday}`),
  BYMONTHDAY: positions,
  BYYEARDAY: positions,
  BYWEEKNO: positions,
  BYSETPOS: positions,
  BYMONTH: listOf('([1-9]|1[0-3])L?'),
  WKST: new RegExp(`^${weekday}$`),
  // The library would read any other calendar as the Gregorian one.
  RSCALE: /^(GREGORIAN|CHINESE|HEBREW|INDIAN|COPTIC|ISLAMIC(-UMALQURA|-CIVIL|-TBLA)?)$/,
  SKIP: /^(OMIT|BACKWARD|FORWARD)$/,
};

const shortPeriods: Record<string, number> = { HOURLY: HOUR, MINUTELY: MINUTE, SECONDLY: SECOND };

function timesADay({ FREQ = '', INTERVAL = '1', BYHOUR, BYMINUTE, BYSECOND }: RuleParts): number {
  const periods = Math.ceil(DAY / (shortPeriods[FREQ] ?? DAY) / Number(INTERVAL));
  return [BYHOUR, BYMINUTE, BYSECOND].reduce(
    (times, list) => times * (list?.split(',').length ?? 1),
    periods,
  );
}

/** The library walks most RSCALE rules from their first day, so they are rewritten or held to one day a year. */
function scaledParts(parts: RuleParts, first: number): RuleParts {
  const { RSCALE, SKIP = 'OMIT', ...plain } = parts;
  if (RSCALE === 'GREGORIAN' && SKIP === 'OMIT') return plain;
  const yearly = plain.FREQ === 'YEARLY';
  const namesOneDay = Object.entries(plain).every(
    ([name, value]) => !name.startsWith('BY') || (name.startsWith('BYMONTH') && !value?.includes(',')),
  );
  if (!namesOneDay) throw new Skip('badRepeat');
  if (RSCALE !== 'GREGORIAN') {
    if (!yearly || first < START_OF_TIME) throw new Skip('badRepeat');
    return parts;
  }

  const start = factsOf(dateOf(first));
  const date = Number(plain.BYMONTHDAY ?? start.date);
  const month = plain.BYMONTH ?? (yearly ? String(start.month) : undefined);
  if (date <= 28 || !(yearly ? month === '2' : plain.FREQ === 'MONTHLY')) return plain;
  if (SKIP === 'BACKWARD') {
    return {
      ...plain,
      BYMONTH: month,
      BYMONTHDAY: [28, 29, 30, 31].filter((day) => day <= date).join(),
      BYSETPOS: '-1',
    };
  }
  if (!yearly || date !== 29) throw new Skip('badRepeat');
  // The 60th day is 29 February, or else 1 March.
  return { ...plain, BYMONTH: undefined, BYMONTHDAY: undefined, BYYEARDAY: '60' };
}

/** Google leaves a birthday's month to its start. By the letter, such a rule would come round every month. */
function withStartMonth(parts: RuleParts, first: number): RuleParts {
  const { FREQ, RSCALE = 'GREGORIAN', BYMONTH, BYMONTHDAY, BYDAY, BYYEARDAY, BYWEEKNO, BYSETPOS } = parts;
  const namesOnlyTheDate = BYMONTHDAY && !(BYMONTH ?? BYDAY ?? BYYEARDAY ?? BYWEEKNO ?? BYSETPOS);
  return FREQ === 'YEARLY' && RSCALE === 'GREGORIAN' && namesOnlyTheDate
    ? { ...parts, BYMONTH: String(factsOf(dateOf(first)).month) }
    : parts;
}

function partsOf(written: string, first: number): RuleParts {
  if (written.length > MAX_RULE_LENGTH) throw new Skip('badRepeat');
  // Spaces, escapes, and leading plus signs and zeros change no meaning.
  const tidy = written.toUpperCase().replace(/[\s\\]|(?<!\d)\+|(?<=[=,])0+(?=\d)/g, '');
  const parts = Object.entries(readRule(tidy)).filter(([name, value]) => value && !name.startsWith('X-'));
  const wellFormed = parts.every(([name, value]) => name === 'UNTIL' || partForms[name]?.test(value ?? ''));
  const read = withStartMonth(Object.fromEntries(parts), first);
  if (!wellFormed || !read.FREQ) throw new Skip('badRepeat');
  // These belong in yearly rules. In others, the library would walk from the first day.
  if ((read.BYWEEKNO || read.BYYEARDAY) && read.FREQ !== 'YEARLY') throw new Skip('badRepeat');
  return read.RSCALE ? scaledParts(read, first) : read;
}

const MAX_PER_DAY = 24;
/** A hundred years of days. Apps write larger counts for "forever". */
const MAX_COUNTED = 36_500;

export const nearestMidnight = (wall: number): number => midnightOf(wall + DAY / 2 - 1);

function lastOfUntil(until: Stamp, series: Recurrence, allDay: boolean, clocks: Clocks): number | null {
  if (until.wall >= END_OF_TIME) return null;
  if (until.isDate) return until.wall + DAY - SECOND;
  if (allDay) {
    // In UTC, Outlook gives the last day's local midnight, and Google the second before the next one.
    if (!until.tzid) return until.wall;
    return nearestMidnight(until.wall) - (until.wall % (15 * MINUTE) === 0 ? 0 : SECOND);
  }
  const wall = wallIn(series.zone, until, clocks);
  const { instant } = place(until, clocks);
  const followsSkippedHour = until.tzid && instantOf(wall - HOUR, series.zone) >= instant;
  const tooLate = (followsSkippedHour ? expandRule(series, wall - HOUR, wall) : []).find(
    (slot) => instantOf(slot, series.zone) > instant,
  );
  return tooLate === undefined ? wall : tooLate - SECOND;
}

/** Lets through only rules that are cheap to expand for any month, however old they grow. */
export function readRecurrence(
  event: Component,
  { zone, first, length, timing }: Times,
  clocks: Clocks,
): Recurrence {
  const once: Recurrence = { rule: '', zone: zone.name, first, length, last: first, count: null };
  const [written, another] = new Set(event.all('rrule').map(({ value }) => value));
  if (another || event.text('exrule')) throw new Skip('badRepeat');
  if (!written) return once;
  if (!zone.lasts) throw new Skip('unknownZone');

  const { COUNT, UNTIL, ...parts } = partsOf(written, first);
  const count = Number(COUNT ?? 0);
  const frequent = timesADay(parts) > 1;
  if (timesADay(parts) > MAX_PER_DAY || (frequent && count > MAX_COUNTED)) throw new Skip('tooFrequent');
  if (length > (frequent ? DAY : MAX_REPEATED_DURATION)) throw new Skip('badRepeat');

  const series = { ...once, rule: writeRule(parts) };
  try {
    expandRule(series, first, first + DAY);
    const last = UNTIL ? lastOfUntil(readStamp(UNTIL), series, timing.allDay, clocks) : null;
    const counted = count > 0 && count <= MAX_COUNTED ? lastOfCount(series, count) : null;
    if (counted === null || (last !== null && last < counted)) return { ...series, last };
    return { ...series, last: counted, count: count <= repeatLimits.count ? count : null };
  } catch {
    throw new Skip('badRepeat');
  }
}
