import { DAY } from '@porchlight/common/durations';
import { LRUCache } from 'lru-cache';
import { RRuleTemporal } from 'rrule-temporal';
import type { Recurrence } from '../../models/eventShapes';
import { compactTime, END_OF_TIME, instantOf } from './wallClock';

type Pattern = Pick<Recurrence, 'rule' | 'first'>;

const STRETCH = 128 * DAY;
const MOST_STEPS = 200_000;

/**
 * What a rule gives from `from` up to `to`. It runs on wall times as though they were UTC,
 * since in a real zone the library drops an occurrence whose hour the clocks skip.
 */
export function expandRule({ rule, first }: Pattern, from: number, to: number): number[] {
  if (!rule || to <= from) return [];
  const rruleString = `DTSTART:${compactTime(first)}Z\nRRULE:${rule}`;
  // This cap makes the library several times slower, and only a rule that lists times of day can reach it.
  const cap = /BY(HOUR|MINUTE|SECOND)/.test(rule) && { maxCandidateEvaluations: MOST_STEPS };
  return new RRuleTemporal({ rruleString, maxIterations: MOST_STEPS, ...cap })
    .between(new Date(from), new Date(to - 1), true)
    .map((slot) => slot.epochMilliseconds);
}

const stretches = new LRUCache<string, number[]>({
  maxSize: 16 * 1024 * 1024,
  sizeCalculation: (slots, key) => 200 + key.length + slots.length * 8,
});

function stretchOf(pattern: Pattern, index: number): number[] {
  const key = `${index} ${pattern.first} ${pattern.rule}`;
  let slots = stretches.get(key);
  if (!slots) {
    try {
      slots = expandRule(pattern, index * STRETCH, (index + 1) * STRETCH);
    } catch {
      // A rule that the library gives up on in some far year must not take the rest of the calendar along.
      slots = [];
    }
    stretches.set(key, slots);
  }
  return slots;
}

/** The first slot always counts, as in RFC 5545, even when the rule does not give it. */
export function slotsBetween(recurrence: Recurrence, from: number, to: number): number[] {
  const { first, last } = recurrence;
  const start = Math.max(from, first + 1);
  const end = Math.min(to, last === null ? END_OF_TIME : last + 1);
  const slots = first >= from && first < to ? [first] : [];
  for (let index = Math.floor(start / STRETCH); start < end && index * STRETCH < end; index++) {
    for (const slot of stretchOf(recurrence, index)) if (slot >= start && slot < end) slots.push(slot);
  }
  return slots;
}

export const hasSlot = (recurrence: Recurrence, slot: number): boolean =>
  slotsBetween(recurrence, slot, slot + 1).length > 0;

export const slotAt = (recurrence: Recurrence, instant: number): number | undefined =>
  slotsBetween(recurrence, instant - DAY, instant + DAY).find(
    (slot) => instantOf(slot, recurrence.zone) === instant,
  );

/** Up to `count` of a rule's slots, looking no further than it must. */
export function seekSlots(pattern: Pattern, from: number, count: number, to = END_OF_TIME): number[] {
  let slots: number[] = [];
  for (let start = from, span = STRETCH; slots.length < count && start < to; start += span, span *= 2) {
    slots = slots.concat(expandRule(pattern, start, Math.min(start + span, to)));
  }
  return slots.slice(0, count);
}

export const lastOfCount = (pattern: Pattern, count: number): number =>
  seekSlots(pattern, pattern.first + 1, count - 1).at(-1) ?? pattern.first;
