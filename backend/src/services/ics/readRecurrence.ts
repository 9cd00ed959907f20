import { repeatLimits } from '@porchlight/common/contracts/repeat';
import { DAY, HOUR, MINUTE, SECOND } from '@porchlight/common/durations';
import type { Recurrence } from '../../models/eventShapes';
import { LONGEST_REPEATED } from '../repeats/planning';
import { writeRule } from '../repeats/ruleText';
import { expandRule, lastOfCount } from '../repeats/slots';
import { END_OF_TIME, instantOf, midnightOf } from '../repeats/wallClock';
import { Skip, type Component } from './components';
import { place, wallIn, type Clocks, type Times } from './readTimes';
import { partsOf, timesADay } from './ruleParts';
import { readStamp, type Stamp } from './stamps';

const MOST_A_DAY = 24;
/** A hundred years of days. Apps write larger counts for "forever". */
const MOST_COUNTED = 36_500;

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
  if (timesADay(parts) > MOST_A_DAY || (frequent && count > MOST_COUNTED)) throw new Skip('tooFrequent');
  if (length > (frequent ? DAY : LONGEST_REPEATED)) throw new Skip('badRepeat');

  const series = { ...once, rule: writeRule(parts) };
  try {
    expandRule(series, first, first + DAY);
    const last = UNTIL ? lastOfUntil(readStamp(UNTIL), series, timing.allDay, clocks) : null;
    const counted = count > 0 && count <= MOST_COUNTED ? lastOfCount(series, count) : null;
    if (counted === null || (last !== null && last < counted)) return { ...series, last };
    return { ...series, last: counted, count: count <= repeatLimits.count ? count : null };
  } catch {
    throw new Skip('badRepeat');
  }
}
