import type { Repeat } from '@porchlight/common/contracts/repeat';
import { DAY, SECOND } from '@porchlight/common/durations';
import { weekdayAfter, weekdaysOf } from '@porchlight/common/rules/repeatDays';
import { invalidField } from '../../lib/errors';
import { createPause } from '../../lib/timing';
import type { Recurrence, Shift } from '../../models/eventShapes';
import { evenShift, shifted } from './moves';
import { patternOf, ruleOf } from './ruleText';
import { hasSlot, lastSlotOf, seekSlots, slotsBetween } from './slots';
import {
  dateOf,
  END_OF_TIME,
  endOfDay,
  midnightOf,
  monthNumberOf,
  startOfMonth,
  timeOfDay,
  weekdayOf,
} from './wallClock';

export interface DayChange {
  /** The midnights at which the edited occurrence's day begins, before and after. */
  fromDay: number;
  toDay: number;
  /** The part of that move which every weekday makes. */
  carried: number;
  /** As seen from `toDay`. */
  pattern: Repeat;
  /** The user chose the pattern, rather than it following the day. */
  isChosen: boolean;
}

export interface ChangedPart {
  /** Without a count. Left out when no slot remains. */
  recurrence?: Recurrence;
  shift: Shift;
  /** Slots that the new rule gives although no occurrence moved there. */
  skipped: number[];
}

/** Weekdays that pass one another change the order of slots only this near a series' ends. */
const EDGE = 14 * DAY;

// An imported series may begin on a day that its rule lacks, so its second slot says more.
const patternOfPart = (part: Recurrence): Repeat | null =>
  patternOf(part.rule, dateOf(part.first)) ??
  patternOf(part.rule, dateOf(seekSlots(part, part.first + 1, 1, part.first + 400 * DAY)[0] ?? part.first));

const hasSamePeriod = (own: Repeat | null, { frequency, interval = 1 }: Repeat): own is Repeat =>
  own?.frequency === frequency && own.interval === interval;

const landingOf = (weekday: number, byWeekday: number[]): number =>
  weekdayAfter(weekday, (byWeekday[weekday] ?? 0) / DAY);

/** A weekday that the new pattern lacks goes to one that it adds, in the same week. */
function weekdayShifts(
  own: Repeat | null,
  { fromDay, toDay, carried, pattern, isChosen }: DayChange,
): number[] {
  if (!own?.weekdays || pattern.frequency !== 'weekly') return evenShift(toDay - fromDay).byWeekday;
  const inWeek = (weekday: number): number => weekdayAfter(weekday, -(own.weekStart ?? 1));
  const inOrder = (days: number[]): number[] => days.toSorted((a, b) => inWeek(a) - inWeek(b));
  const [weekdays, wanted] = [inOrder(own.weekdays), inOrder(weekdaysOf(pattern, dateOf(toDay)))];

  let shifts = evenShift(carried).byWeekday.with(weekdayOf(fromDay), toDay - fromDay);
  const landings = (): number[] => weekdays.map((weekday) => landingOf(weekday, shifts));
  if (new Set(landings()).size < weekdays.length) {
    if (!isChosen) throw invalidField('start', 'weekdayTaken');
    shifts = evenShift(carried).byWeekday;
  }
  // A part that was on other weekdays joins the edited one when that takes a new weekday.
  const joins =
    toDay - fromDay !== carried &&
    !weekdays.includes(weekdayOf(fromDay)) &&
    weekdays.length === wanted.length;
  if (!isChosen && !joins) return shifts;

  const added = wanted.filter((weekday) => !landings().includes(weekday));
  const dropped = weekdays.filter((weekday) => !wanted.includes(landingOf(weekday, shifts)));
  return shifts.map((shift, weekday) => {
    const replacement = added[dropped.indexOf(weekday)];
    if (replacement === undefined) return shift;
    return shift + (inWeek(replacement) - inWeek(landingOf(weekday, shifts))) * DAY;
  });
}

/** When weeks are skipped, the moved days must still share a week, which may now start on another day. */
function shiftedWeek(own: Repeat, byWeekday: number[]): Repeat {
  const { weekdays = [], weekStart = 1, interval } = own;
  const places = weekdays.map(
    (weekday) => weekdayAfter(weekday, -weekStart) + (byWeekday[weekday] ?? 0) / DAY,
  );
  const [earliest, latest] = [Math.min(...places), Math.max(...places)];
  const moved = { ...own, weekdays: weekdays.map((weekday) => landingOf(weekday, byWeekday)) };
  if (interval === 1 || Math.floor(earliest / 7) === Math.floor(latest / 7)) return moved;
  if (latest - earliest > 6) throw invalidField('start', 'weekdaysApart');
  return { ...moved, weekStart: weekdayAfter(weekStart, earliest) };
}

/** An end date stays as it was typed, unless that would add or lose an occurrence. */
function endingAt(recurrence: Recurrence, lastSlot: number): Recurrence {
  const { last } = recurrence;
  const stays = last === null || (last >= lastSlot && lastSlotOf(recurrence) === lastSlot);
  return { ...recurrence, last: stays ? last : endOfDay(lastSlot), count: null };
}

/** Moves each slot of a daily or weekly rule. A chosen weekday counts from `start` on, in the first week too. */
function shiftDays(part: Recurrence, own: Repeat, change: DayChange, start = Infinity): ChangedPart {
  const byWeekday = weekdayShifts(own, change);
  const movedNear = (slot: number): number[] =>
    slotsBetween(part, slot - EDGE, slot + EDGE).map((near) => shifted(near, byWeekday));
  const rule = own.weekdays ? ruleOf(shiftedWeek(own, byWeekday), dateOf(part.first)) : part.rule;
  const first = Math.min(...movedNear(part.first));
  const lastSlot = part.last === null ? first : Math.max(...movedNear(lastSlotOf(part)));
  const recurrence = endingAt({ ...part, rule, first }, lastSlot);

  const nearEnds = new Set(
    [first, lastSlot].flatMap((end) => slotsBetween(recurrence, end - EDGE, end + EDGE)),
  );
  const skipped = [...nearEnds].filter((slot) => {
    const sources = byWeekday.map((by) => slot - by).filter((source) => shifted(source, byWeekday) === slot);
    return !sources.some((source) => hasSlot(part, source) || (source < part.first && slot >= start));
  });
  return { recurrence, shift: { byWeekday }, skipped };
}

/** Gives each month of a monthly or yearly rule the new day, if it has one. */
function shiftMonths(part: Recurrence, { fromDay, toDay, pattern }: DayChange): ChangedPart {
  const apart =
    pattern.frequency === 'yearly' ? new Date(fromDay).getUTCMonth() - new Date(part.first).getUTCMonth() : 0;
  const months = monthNumberOf(toDay) - monthNumberOf(fromDay) + apart;
  const rule = ruleOf(pattern, dateOf(toDay));
  const from = startOfMonth(monthNumberOf(part.first) + months) + timeOfDay(part.first);
  const to = part.last === null ? END_OF_TIME : startOfMonth(monthNumberOf(lastSlotOf(part)) + months + 1);
  const [first] = seekSlots({ rule, first: from }, from, 1, to);
  if (first === undefined) return { shift: { months }, skipped: [] };
  const lastSlot = part.last === null ? first : lastSlotOf({ ...part, rule, first, last: to - SECOND });
  return { recurrence: endingAt({ ...part, rule, first }, lastSlot), shift: { months }, skipped: [] };
}

/** A day no later than `start` from which a pattern's skipped periods lead to `day`. */
function originOf({ frequency, interval = 1 }: Repeat, day: number, start: number): number {
  const stepBack = (from: number, to: number, step: number): number =>
    from - Math.max(0, Math.ceil((from - to) / step)) * step;
  if (frequency === 'daily') return stepBack(day, start, interval * DAY);
  if (frequency === 'weekly') return stepBack(day, start, interval * 7 * DAY);
  const months = frequency === 'yearly' ? interval * 12 : interval;
  return startOfMonth(stepBack(monthNumberOf(day), monthNumberOf(start), months));
}

function newStartOf(part: Recurrence, change: DayChange): number {
  const own = patternOfPart(part);
  const byWeekday = weekdayShifts(own, change);
  const starts = slotsBetween(part, part.first, part.first + EDGE).map((slot) => shifted(slot, byWeekday));
  if ((own?.weekdays?.length ?? 0) > 1) starts.push(part.first + change.carried);
  return midnightOf(Math.min(...starts));
}

/** Lays a new pattern, in step with the edited occurrence, over the days up to the next part. */
function applyNewPattern(
  part: Recurrence,
  next: Recurrence | undefined,
  edited: Recurrence,
  change: DayChange,
): ChangedPart {
  const { pattern, fromDay, toDay, carried } = change;
  const landed = shifted(fromDay, weekdayShifts(patternOfPart(edited), change));
  const everyPeriod = ruleOf({ ...pattern, interval: 1 }, dateOf(toDay));
  const [day = landed] = seekSlots({ rule: everyPeriod, first: landed }, landed, 1);

  const own = patternOfPart(part);
  const shift = { byWeekday: weekdayShifts(own, change) };
  const rule = ruleOf(pattern, dateOf(toDay));
  const [from, to] = [newStartOf(part, change), next ? newStartOf(next, change) : END_OF_TIME];
  const [first] = seekSlots(
    { rule, first: originOf(pattern, day, from) + timeOfDay(part.first) },
    from,
    1,
    to,
  );
  if (first === undefined) return { shift, skipped: [] };
  const recurrence = { ...part, rule, first, last: next ? to - SECOND : null, count: null };
  // A weekday that stays has already had its turn in the days that the part gains.
  const skipped = slotsBetween(recurrence, first + 1, part.first + carried).filter((slot) =>
    own?.weekdays?.includes(weekdayOf(slot - carried)),
  );
  return { recurrence, shift, skipped };
}

/** Moves the parts of a series to other days. While the pattern keeps its frequency, each occurrence has a counterpart. */
export async function changeDays(
  parts: Recurrence[],
  edited: Recurrence,
  change: DayChange,
): Promise<ChangedPart[]> {
  const { pattern, isChosen, toDay, carried } = change;
  const keepsFrequency = (own: Repeat | null): boolean =>
    hasSamePeriod(own, pattern) &&
    (!own.weekdays || own.weekdays.length === weekdaysOf(pattern, dateOf(toDay)).length);
  const hasNewPattern = isChosen && !parts.map(patternOfPart).every(keepsFrequency);

  function changePart(part: Recurrence, index: number): ChangedPart {
    if (hasNewPattern)
      return {
        ...applyNewPattern(part, parts[index + 1], edited, change),
        ...(index > 0 && { skipped: [] }),
      };
    const own = patternOfPart(part);
    if (!hasSamePeriod(own, pattern)) return { recurrence: part, shift: evenShift(0), skipped: [] };
    if (own.monthlyBy) return shiftMonths(part, change);
    return shiftDays(part, own, change, isChosen && index === 0 ? part.first + carried : undefined);
  }

  const pause = createPause();
  const changed: ChangedPart[] = [];
  for (const part of parts) {
    changed.push(changePart(part, changed.length));
    await pause();
  }
  return changed;
}
