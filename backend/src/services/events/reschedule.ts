import { isDeepStrictEqual } from 'node:util';
import type { Repeat } from '@porchlight/common/contracts/repeat';
import { DAY } from '@porchlight/common/durations';
import { followDay } from '@porchlight/common/rules/repeatDays';
import type { EventContent, Recurrence, Timing } from '../../models/eventShapes';
import { refusedField } from '../refusal';
import { currentAt, recurrenceOf, ruleSlotOf, timingAt } from '../repeats/occurrences';
import { LONGEST_REPEATED, planSeries, type Plan } from '../repeats/planning';
import { repeatOf, ruleOf } from '../repeats/ruleText';
import { expandRule, hasSlot } from '../repeats/slots';
import { dateOf, instantOf, midnightOf, timeOfDay, wallOf } from '../repeats/wallClock';

export interface Wish {
  timing: Timing;
  zone?: string;
  /** Left out, the series keeps its rule, which follows the occurrence to its new day. */
  repeat?: Repeat | null;
}

interface Rescheduled {
  schedule: Pick<EventContent, keyof Timing | 'zone' | 'recurrence'>;
  fromSlot: number;
  toSlot: number;
}

type Place = Pick<Recurrence, 'zone' | 'length'> & { allDay: boolean; slot: number };

/** Where the edit puts a slot. An occurrence that was moved alone moves its series only as far as it moves now. */
function placeOf(event: EventContent, slot: number, ruleSlot: number, wish: Wish): Place {
  const before = recurrenceOf(event);
  const current = currentAt(event, slot).timing;
  const untouched = isDeepStrictEqual(wish.timing, current);
  const { allDay } = untouched ? event : wish.timing;
  const zone = allDay ? 'UTC' : (wish.zone ?? event.zone);
  if (untouched) {
    const same = zone === before.zone ? ruleSlot : wallOf(instantOf(ruleSlot, before.zone), zone);
    return { allDay, zone, slot: same, length: before.length };
  }
  const start = wallOf(wish.timing.start, zone);
  const daysMoved =
    midnightOf(start) - midnightOf(wallOf(current.start, current.allDay ? 'UTC' : before.zone));
  const length = Math.max(0, wallOf(wish.timing.end, zone) - start);
  return { allDay, zone, slot: midnightOf(ruleSlot) + daysMoved + timeOfDay(start), length };
}

/** A rule that the editor has no words for can change its hour, but nobody could say what another day means. */
function shiftImportedRule(before: Recurrence, ruleSlot: number, { zone, slot, length }: Place): Plan {
  const shift = slot - ruleSlot;
  const last = before.last === null ? null : before.last + shift;
  const recurrence = { ...before, zone, length, first: before.first + shift, last };
  const day = midnightOf(slot);
  const thatDay = expandRule(recurrence, day, day + DAY);
  const fits =
    day === midnightOf(ruleSlot) && (thatDay.length > 0 ? thatDay.includes(slot) : hasSlot(recurrence, slot));
  if (shift !== 0 && !fits) throw refusedField('start', 'importedRepeatFixed');
  if (length > (thatDay.length > 1 ? DAY : LONGEST_REPEATED)) throw refusedField('end', 'tooLongToRepeat');
  return { recurrence, slot };
}

function planOf(event: EventContent, ruleSlot: number, place: Place, wanted?: Repeat): Plan {
  const before = recurrenceOf(event);
  const staysPut = place.slot === ruleSlot && place.zone === before.zone && place.length === before.length;
  if (staysPut && !wanted) return { recurrence: before, slot: ruleSlot };
  const [oldDay, newDay] = [dateOf(ruleSlot), dateOf(place.slot)];
  const current = event.recurrence && repeatOf(before, oldDay);
  const repeat = wanted ?? (current && followDay(current, oldDay, newDay));
  if (!repeat) return shiftImportedRule(before, ruleSlot, place);
  if (ruleSlot === before.first) return planSeries(repeat, place);
  // A series on several weekdays still begins on its first day when another of its days moves.
  const keepsFirstDay =
    (repeat.weekdays?.length ?? 0) > 1 && (!current || ruleOf(current, oldDay) !== ruleOf(repeat, newDay));
  const shift = keepsFirstDay ? timeOfDay(place.slot) - timeOfDay(ruleSlot) : place.slot - ruleSlot;
  return planSeries(repeat, { ...place, firstNear: before.first + shift });
}

/** The times of a whole event, once the occurrence at `slot` is as wished. */
export function reschedule(event: EventContent, slot: number, wish: Wish): Rescheduled {
  if (wish.repeat === null || (!wish.repeat && !event.recurrence)) {
    const zone = wish.timing.allDay ? 'UTC' : (wish.zone ?? event.zone);
    const toSlot = wallOf(wish.timing.start, zone);
    return { schedule: { ...wish.timing, zone, recurrence: null }, fromSlot: slot, toSlot };
  }
  const fromSlot = ruleSlotOf(recurrenceOf(event), slot);
  const place = placeOf(event, slot, fromSlot, wish);
  const { recurrence, slot: toSlot } = planOf(event, fromSlot, place, wish.repeat);
  const timing = timingAt(recurrence, place.allDay, recurrence.first);
  return { schedule: { ...timing, zone: place.zone, recurrence }, fromSlot, toSlot };
}
