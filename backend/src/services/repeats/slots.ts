import { DAY } from '@porchlight/common/durations';
import { LRUCache } from 'lru-cache';
import { RRuleTemporal } from 'rrule-temporal';
import type { Recurrence } from '../../models/eventShapes';
import { compactTime, END_OF_TIME, instantOf } from './wallClock';

type Pattern = Pick<Recurrence, 'rule' | 'first'>;

const STRETCH = 128 * DAY;
const HOURLY_STRETCH = 2 * DAY;
const MAX_STEPS = 200_000;

/** The library gave up on a rule, which costs a calendar that one series. Any other error is a bug. */
export class RuleLimitError extends Error {
  override readonly name = 'RuleLimitError';
}

/** Such a rule sets its own times of day, and may have many a day. */
export const namesTimes = (rule: string): boolean => /HOUR|MINUTE|SECOND/.test(rule);

/**
 * What a rule gives from `from` up to `to`. It runs on wall times as though they were UTC,
 * since in a real zone the library drops an occurrence whose hour the clocks skip.
 */
export function expandRule({ rule, first }: Pattern, from: number, to: number): number[] {
  if (!rule || to <= from) return [];
  const rruleString = `DTSTART:${compactTime(first)}Z\nRRULE:${rule}`;
  // This cap makes the library several times slower, and only a rule that lists times of day can reach it.
  const cap = /BY(HOUR|MINUTE|SECOND)/.test(rule) && { maxCandidateEvaluations: MAX_STEPS };
  return new RRuleTemporal({ rruleString, maxIterations: MAX_STEPS, ...cap })
    .between(new Date(from), new Date(to - 1), true)
    .map((slot) => slot.epochMilliseconds);
}

const stretches = new LRUCache<string, number[] | RuleLimitError>({
  maxSize: 16 * 1024 * 1024,
  sizeCalculation: (slots, key) => key.length + (Array.isArray(slots) ? 200 + slots.length * 8 : 4000),
});

// The library's errors have no class or code. Temporal refuses far years of some lunar calendars.
const isLimit = (error: unknown, rule: string): boolean =>
  error instanceof RangeError
    ? rule.includes('RSCALE')
    : error instanceof Error && /^Maximum (iterations|candidate evaluations)/.test(error.message);

function stretchOf(pattern: Pattern, from: number, span: number): number[] {
  const key = `${from / span} ${pattern.first} ${pattern.rule}`;
  let slots = stretches.get(key);
  if (!slots) {
    try {
      slots = expandRule(pattern, from, from + span);
    } catch (cause) {
      if (!isLimit(cause, pattern.rule)) throw cause;
      // Reaching a limit takes long, so the failure is remembered too.
      slots = new RuleLimitError(`Cannot expand ${pattern.rule}`, { cause });
    }
    stretches.set(key, slots);
  }
  if (slots instanceof RuleLimitError) throw slots;
  return slots;
}

const spanOf = (rule: string): number => (namesTimes(rule) ? HOURLY_STRETCH : STRETCH);

/** The first slot always counts, as in RFC 5545, even when the rule does not give it. */
export function slotsBetween(recurrence: Recurrence, from: number, to: number): number[] {
  const { first, last } = recurrence;
  const start = Math.max(from, first + 1);
  const end = Math.min(to, last === null ? END_OF_TIME : last + 1);
  const span = spanOf(recurrence.rule);
  const slots = first >= from && first < to ? [first] : [];
  for (let at = Math.floor(start / span) * span; start < end && at < end; at += span) {
    for (const slot of stretchOf(recurrence, at, span)) if (slot >= start && slot < end) slots.push(slot);
  }
  return slots;
}

/** The same slots a few at a time, for a caller that may stop early or let others run in between. */
export function* slotBatches(recurrence: Recurrence, from: number, to: number): Generator<number[]> {
  const span = spanOf(recurrence.rule);
  const end = Math.min(to, (recurrence.last ?? END_OF_TIME) + 1);
  for (let at = Math.floor(Math.max(from, recurrence.first) / span) * span; at < end; at += span)
    yield slotsBetween(recurrence, Math.max(at, from), Math.min(at + span, end));
}

/** Infinity for a series that never ends. */
export function lastSlotOf(recurrence: Recurrence): number {
  const { first, last, rule } = recurrence;
  if (last === null) return Infinity;
  for (let to = last + 1; to > first; to -= spanOf(rule)) {
    const slot = slotsBetween(recurrence, to - spanOf(rule), to).at(-1);
    if (slot !== undefined) return slot;
  }
  return first;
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
