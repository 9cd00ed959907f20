import { eventLimits } from '@porchlight/common/contracts/events';
import type { Changes, EventContent, Recurrence } from '../../models/eventShapes';
import { changesFrom, loneEvent } from '../events/details';
import { MAX_REPEATED_DURATION } from '../repeats/recurrence';
import { hasSlot, slotAt } from '../repeats/slots';
import { END_OF_TIME, instantOf, midnightOf, timeOfDay } from '../repeats/wallClock';
import { Skip, type Component } from './components';
import { readDetails } from './readDetails';
import { nearestMidnight, readRecurrence } from './readRecurrence';
import { readTimes, timesOf, wallIn, type Clocks } from './readTimes';
import { readStamp, stampsOf, type Stamp } from './stamps';

type Series = EventContent & { recurrence: Recurrence };

const isCancelled = (event: Component): boolean =>
  event.is('status', 'CANCELLED') || !!event.parent?.is('method', 'CANCEL');

/** Files name an occurrence in any zone, and by a date where a time is due or the other way round. */
function slotOf(stamp: Stamp, { allDay, recurrence }: Series, clocks: Clocks): number {
  if (allDay) return stamp.tzid === 'UTC' ? nearestMidnight(stamp.wall) : midnightOf(stamp.wall);
  if (stamp.isDate) return stamp.wall + timeOfDay(recurrence.first);
  const wall = wallIn(recurrence.zone, stamp, clocks);
  if (timeOfDay(wall) === timeOfDay(recurrence.first)) return wall;
  return slotAt(recurrence, instantOf(wall, recurrence.zone)) ?? wall;
}

function readExceptions(
  series: Series,
  main: Component,
  overrides: Component[],
  clocks: Clocks,
): Map<number, Changes | null> {
  const [added, excluded] = [stampsOf(main, 'rdate'), stampsOf(main, 'exdate')];
  if (Math.max(added.length, excluded.length) > eventLimits.exceptionsPerSeries) throw new Skip('badRepeat');
  const exceptions = new Map<number, Changes | null>();

  for (const stamp of added) {
    const slot = slotOf(stamp, series, clocks);
    const { periodEnd, tzid } = stamp;
    if (periodEnd) {
      const end = /P/i.test(periodEnd) ? periodEnd : readStamp(periodEnd, tzid);
      exceptions.set(slot, changesFrom(series, slot, { ...series, ...timesOf(stamp, end, clocks).timing }));
    } else if (slot < END_OF_TIME && !hasSlot(series.recurrence, slot)) {
      exceptions.set(slot, {});
    }
  }

  for (const override of overrides) {
    const [named] = stampsOf(override, 'recurrence-id');
    if (!named || override.all('recurrence-id')[0]?.parameters.range) throw new Skip('badRepeat');
    const slot = slotOf(named, series, clocks);
    if (isCancelled(override)) {
      exceptions.set(slot, null);
    } else {
      const { timing } = readTimes(override, clocks);
      exceptions.set(
        slot,
        changesFrom(series, slot, { ...readDetails(override, timing, series.title), ...timing }),
      );
    }
  }

  for (const stamp of excluded) exceptions.set(slotOf(stamp, series, clocks), null);
  return exceptions;
}

/** A VEVENT, with those that override single occurrences of it. */
export function readEvent(
  main: Component,
  overrides: Component[],
  clocks: Clocks,
  untitled: string,
): EventContent {
  if (isCancelled(main)) throw new Skip('cancelled');
  const times = readTimes(main, clocks);
  const once = loneEvent(readDetails(main, times.timing, untitled), times.timing, times.zone.name);
  const recurrence = readRecurrence(main, times, clocks);
  const series = { ...once, recurrence };
  const exceptions = readExceptions(series, main, overrides, clocks);
  if (!recurrence.rule && exceptions.size === 0) return once;

  // Deleting "this and following" from the first occurrence leaves a rule that ends before it starts.
  if (recurrence.last !== null && recurrence.last < recurrence.first) {
    recurrence.last = recurrence.first;
    if (!exceptions.has(recurrence.first)) exceptions.set(recurrence.first, null);
    if (![...exceptions.values()].some(Boolean)) throw new Skip('cancelled');
  }
  if (exceptions.size > eventLimits.exceptionsPerSeries || recurrence.length > MAX_REPEATED_DURATION)
    throw new Skip('badRepeat');
  return {
    ...series,
    exceptions: [...exceptions].map(([slot, changes]) => ({ slot, changes })).sort((a, b) => a.slot - b.slot),
  };
}
