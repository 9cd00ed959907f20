import type { Span } from './clash';

/** In order, and joined where they touch, so that nobody can tell one event from the next. */
export function mergeSpans(spans: Span[], within: Span): Span[] {
  const merged: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.from - b.from)) {
    const from = Math.max(span.from, within.from);
    const to = Math.min(span.to, within.to);
    const last = merged.at(-1);
    if (to <= from) continue;
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else merged.push({ from, to });
  }
  return merged;
}

const overlap = (a: Span, b: Span): boolean => a.from < b.to && b.from < a.to;

/** `busyTimes` has a list for each member who shares, so nobody else can count. */
export const countFree = (busyTimes: Span[][], wanted: Span): number =>
  busyTimes.filter((busy) => !busy.some((span) => overlap(span, wanted))).length;

export interface Candidate extends Span {
  free: number;
  isWeekend: boolean;
}

/** The most people first, then weekends, then the soonest. None overlaps another, or what is `taken`. */
export function bestCandidates<One extends Candidate>(
  candidates: One[],
  taken: Span[],
  count: number,
): One[] {
  const ranked = candidates
    .filter(({ free }) => free > 0)
    .sort((a, b) => b.free - a.free || Number(b.isWeekend) - Number(a.isWeekend) || a.from - b.from);
  const best: One[] = [];
  for (const candidate of ranked)
    if (best.length < count && ![...taken, ...best].some((span) => overlap(span, candidate)))
      best.push(candidate);
  return best;
}
