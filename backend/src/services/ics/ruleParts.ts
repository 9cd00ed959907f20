import { DAY, HOUR, MINUTE, SECOND } from '@porchlight/common/durations';
import { factsOf } from '@porchlight/common/rules/repeatDays';
import { readRule, type RuleParts } from '../repeats/ruleText';
import { dateOf, START_OF_TIME } from '../repeats/wallClock';
import { Skip } from './components';

const LONGEST_RULE = 500;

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

export function timesADay({ FREQ = '', INTERVAL = '1', BYHOUR, BYMINUTE, BYSECOND }: RuleParts): number {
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

export function partsOf(written: string, first: number): RuleParts {
  if (written.length > LONGEST_RULE) throw new Skip('badRepeat');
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
