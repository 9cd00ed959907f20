import { fieldError } from '@porchlight/common/contracts/errors';
import type { Repeat } from '@porchlight/common/contracts/repeat';
import { DAY } from '@porchlight/common/durations';
import { followDay } from '@porchlight/common/rules/repeatDays';
import { found, HttpError, invalidField } from '../../lib/errors';
import type { EventContent, Recurrence, Shift, Timing } from '../../models/eventShapes';
import { changeDays, type ChangedPart, type DayChange } from '../repeats/changeDays';
import { countOf, endingOf, withEnding, type Ending } from '../repeats/endings';
import { evenShift } from '../repeats/moves';
import { currentAt, recurrenceOf, ruleSlotOf, timingAt } from '../repeats/occurrences';
import { buildRecurrence, MAX_REPEATED_DURATION } from '../repeats/recurrence';
import { patternOf, ruleOf } from '../repeats/ruleText';
import { expandRule, namesTimes } from '../repeats/slots';
import { dateOf, endOfDay, instantOf, midnightOf, timeOfDay, wallOf } from '../repeats/wallClock';
import type { Selection } from './series';

/** How the user wants one occurrence to be. */
export interface RequestedSchedule {
  timing: Timing;
  zone?: string;
  viewerZone?: string;
  /** Left out, the series keeps its rule, which follows the occurrence to its new day. */
  repeat?: Repeat | null;
}

type Schedule = Pick<EventContent, keyof Timing | 'zone' | 'recurrence'>;
type Edited = { event: EventContent; slot: number };

export interface NewSchedule {
  /** Left out when the part has no occurrence left. */
  schedule?: Schedule;
  shift: Shift;
  hourShift: number;
  skipped: number[];
}

/** What an edit changes about the hours. Each part keeps its own value of whatever is left out. */
interface HourChange {
  allDay?: boolean;
  zone?: string;
  time?: number;
  length?: number;
  /** How far the edited occurrence's slot moves on the clock. */
  by: number;
}

/** The times of an event that does not repeat yet, or will no longer. */
export function scheduleOf(
  event: EventContent,
  { timing, repeat, zone = event.zone }: RequestedSchedule,
): Schedule {
  const once = { ...timing, zone: timing.allDay ? 'UTC' : zone, recurrence: null };
  if (!repeat) return once;
  const recurrence = buildRecurrence(repeat, recurrenceOf({ ...event, ...once }));
  return { ...once, ...timingAt(recurrence, timing.allDay, recurrence.first), recurrence };
}

const inZone = (slot: number, { allDay, zone }: EventContent, other = zone): number =>
  allDay || other === zone ? slot : wallOf(instantOf(slot, zone), other);

/** Compares the wish with the occurrence as it stands, so that one which was moved alone hands on only what is new. */
function changesOf(
  { event, slot }: Edited,
  requested: RequestedSchedule,
): { hours: HourChange; days?: DayChange } {
  const [current, wanted] = [currentAt(event, slot).timing, requested.timing];
  const toggled = wanted.allDay !== current.allDay;
  const zone = wanted.allDay ? event.zone : (requested.zone ?? event.zone);
  const startOf = ({ allDay, start }: Timing, on = zone): number => (allDay ? start : wallOf(start, on));
  const lengthOf = (timing: Timing): number =>
    Math.max(0, startOf({ ...timing, start: timing.end }) - startOf(timing));
  const daysMoved = (on?: string): number =>
    midnightOf(startOf(wanted, on)) - midnightOf(startOf(current, on));

  const before = recurrenceOf(event);
  const ruleSlot = ruleSlotOf(before, slot);
  const rezoned = inZone(ruleSlot, event, zone);
  const time = timeOfDay(startOf(wanted));
  const retimed = toggled || time !== timeOfDay(startOf(current));
  const hours: HourChange = {
    ...(toggled && { allDay: wanted.allDay }),
    ...((toggled || (!event.allDay && zone !== event.zone)) && { zone }),
    ...(retimed && { time }),
    ...((toggled || lengthOf(wanted) !== lengthOf(current)) && { length: lengthOf(wanted) }),
    by: (retimed ? time : timeOfDay(rezoned)) - timeOfDay(ruleSlot),
  };

  const [fromDay, toDay] = [midnightOf(ruleSlot), midnightOf(rezoned) + daysMoved()];
  // Whole weeks move the whole series, and so does a midnight that the user's own clock did not pass.
  const carried = toDay - fromDay - (daysMoved(requested.viewerZone) % (7 * DAY));
  const [from, to] = [dateOf(fromDay), dateOf(toDay)];
  const own = patternOf(before.rule, from);
  const followed = own && followDay(own, from, to, carried / DAY);
  const { repeat } = requested;
  const isRequested = (pattern: Repeat | null, day: string): boolean =>
    !repeat || (!!pattern && ruleOf(repeat, day) === ruleOf(pattern, day));
  const isChosen = !isRequested(own, from) && !isRequested(followed, to);
  if (!isChosen && toDay === fromDay && (carried === 0 || !own)) return { hours };
  const pattern = isChosen ? repeat : followed;
  // Nobody could say what another day means for a rule that the editor has no words for.
  if (!pattern) throw invalidField('start', 'importedRepeatFixed');
  return { hours, days: { fromDay, toDay, carried, pattern, isChosen } };
}

/** A part on the same days at its new hours. An all-day part takes no times from a timed one, nor the reverse. */
function withHours(part: EventContent, change: HourChange, isAllDayEdit: boolean): Recurrence {
  const before = recurrenceOf(part);
  const { allDay = part.allDay } = change;
  const zone = allDay ? 'UTC' : (change.zone ?? part.zone);
  const { time = timeOfDay(inZone(before.first, part, zone)), length = before.length } =
    allDay === isAllDayEdit ? change : {};
  const isHourly = namesTimes(before.rule);
  const shift = isHourly ? change.by : time - timeOfDay(before.first);
  let last = before.last === null ? null : before.last + shift;
  if (last !== null && shift !== 0 && !before.count && !isHourly) last = endOfDay(last - time);
  const after = { ...before, zone, length, first: before.first + shift, last };

  const firstDay = isHourly ? expandRule(after, after.first, after.first + DAY) : [];
  if (isHourly && shift !== 0 && !firstDay.includes(after.first))
    throw invalidField('start', 'importedRepeatFixed');
  if (length > (firstDay.length > 1 ? DAY : MAX_REPEATED_DURATION))
    throw invalidField('end', 'tooLongToRepeat');
  return after;
}

/** A count is of the whole series. Where the rule gives slots that are skipped, only a date can say where it ends. */
function endSeries(earlier: Recurrence[], parts: ChangedPart[], ending: Ending): (Recurrence | undefined)[] {
  const recurrences = parts.map(({ recurrence }) => recurrence);
  if (!ending.count) return withEnding(recurrences, ending);
  const before = countOf(earlier);
  if (ending.count <= before)
    throw new HttpError(400, 'invalid', {
      fields: { 'repeat.count': fieldError('countTooLow', before + 1) },
    });
  const skipped = parts.flatMap((part) => part.skipped).length;
  const ended = withEnding(recurrences, { count: ending.count - before + skipped });
  return skipped ? ended.map((part) => part && { ...part, count: null }) : ended;
}

/** A plan for each selected part, once the edited occurrence is as wished, and the day on which that was wanted. */
export async function reschedule(
  { series, earlier, parts }: Selection<EventContent>,
  edited: Edited,
  requested: RequestedSchedule,
): Promise<{ plans: NewSchedule[]; toDay?: number }> {
  if (requested.repeat === null || !edited.event.recurrence) {
    const schedule = scheduleOf(edited.event, requested);
    const shift = evenShift(recurrenceOf({ ...edited.event, ...schedule }).first - edited.slot);
    const plan = { shift, hourShift: 0, skipped: [] };
    return { plans: parts.map((part) => (part === edited.event ? { ...plan, schedule } : plan)) };
  }

  const { hours, days } = changesOf(edited, requested);
  const shown = endingOf(series.map(recurrenceOf));
  const ending = requested.repeat ?? shown;
  const endsAnew = ending.until !== shown.until || ending.count !== shown.count;
  const retimed = parts.map((part) => {
    const recurrence = withHours(part, hours, requested.timing.allDay);
    return endsAnew && part === parts.at(-1) ? { ...recurrence, last: null, count: null } : recurrence;
  });
  const changed: ChangedPart[] = days
    ? await changeDays(retimed, found(retimed[parts.indexOf(edited.event)]), days)
    : retimed.map((recurrence) => ({ recurrence, shift: evenShift(0), skipped: [] }));

  const needsEnding = endsAnew || (days && (ending.count || changed.at(-1)?.recurrence?.last === null));
  const recurrences = needsEnding
    ? endSeries(earlier.map(recurrenceOf), changed, ending)
    : changed.map(({ recurrence }) => recurrence);
  if (!recurrences.some(Boolean)) throw invalidField('repeat.until', 'repeatEndsEarly');

  const plans = parts.map((part, index): NewSchedule => {
    const [recurrence, { shift, skipped }] = [recurrences[index], found(changed[index])];
    const hourShift = found(retimed[index]).first - recurrenceOf(part).first;
    const timing = recurrence && timingAt(recurrence, hours.allDay ?? part.allDay, recurrence.first);
    return {
      schedule: timing && { ...timing, zone: recurrence.zone, recurrence },
      shift: 'months' in shift ? shift : { byWeekday: shift.byWeekday.map((by) => by + hourShift) },
      hourShift,
      skipped,
    };
  });
  return { plans, toDay: days?.toDay };
}
