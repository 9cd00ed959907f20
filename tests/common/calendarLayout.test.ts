import { layOutOverlaps, layOutWeek, stretchBars } from '@porchlight/common/rules/calendarLayout';
import type { Span } from '@porchlight/common/rules/clash';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const holdsFor = <Value>(values: fc.Arbitrary<Value>, check: (value: Value) => void) =>
  fc.assert(fc.property(values, check), { seed: 20270116, numRuns: 300 });

describe("a day's blocks", () => {
  const ROUNDING = 1e-9;
  const spans = fc.array(
    fc
      .tuple(fc.nat(47), fc.integer({ min: 1, max: 12 }))
      .map(([from, length]) => ({ from, to: from + length })),
    { maxLength: 25, size: 'max' },
  );
  const overlap = (a: Span, b: Span) => a !== b && a.from < b.to && b.from < a.to;

  const days = fc.tuple(spans, fc.integer({ min: 1, max: 9 }));

  test('every entry is in one block, inside the day and at least a column wide', () => {
    holdsFor(days, ([items, columns]) => {
      const blocks = layOutOverlaps(items, columns);
      const drawn = blocks.flatMap((block) =>
        block.items.filter(({ from, to }) => block.from <= from && to <= block.to),
      );
      expect([drawn.length, new Set(drawn).size]).toEqual([items.length, items.length]);
      expect(
        blocks.filter(
          ({ left, width }) => left < 0 || width < 1 / columns - ROUNDING || left + width > 1 + ROUNDING,
        ),
      ).toEqual([]);
    });
  });

  test('blocks at the same time never cover each other', () => {
    holdsFor(days, ([items, columns]) => {
      const blocks = layOutOverlaps(items, columns);
      const covered = blocks.filter((a) =>
        blocks.some((b) => overlap(a, b) && a.left <= b.left && b.left < a.left + a.width - ROUNDING),
      );
      expect(covered).toEqual([]);
    });
  });

  test('no entry is narrower than the busiest moment makes it, and one on its own takes the whole width', () => {
    holdsFor(spans, (items) => {
      const busiest = Math.max(
        ...items.map((at) => items.filter(({ from, to }) => from <= at.from && at.from < to).length),
      );
      for (const {
        items: [item, ...piledOn],
        width,
      } of layOutOverlaps(items, busiest)) {
        expect(piledOn).toEqual([]);
        const isAlone = !items.some((other) => overlap(item, other));
        expect(width).toBeGreaterThanOrEqual(isAlone ? 1 : 1 / busiest - ROUNDING);
      }
    });
  });

  test('an entry widens once the ones beside it are over', () => {
    const blocks = layOutOverlaps(
      [
        { from: 9, to: 17 },
        { from: 9, to: 10 },
        { from: 9, to: 10 },
        { from: 12, to: 13 },
      ],
      5,
    );
    expect(blocks.at(-1)).toMatchObject({ left: 1 / 3, width: 2 / 3 });
  });
});

describe("a week's bars", () => {
  const january = (date: number) => `2027-01-${String(date).padStart(2, '0')}`;
  const week = [11, 12, 13, 14, 15, 16, 17].map(january);
  const range = (first: number, extraDays = 0) => ({
    firstDay: january(first),
    lastDay: january(first + extraDays),
  });
  const weeks = fc.record({
    lanes: fc.integer({ min: 1, max: 3 }),
    items: fc.array(
      fc
        .tuple(fc.integer({ min: 6, max: 20 }), fc.oneof(fc.constant(0), fc.nat(10)))
        .map((pair) => range(...pair)),
      { maxLength: 20, size: 'max' },
    ),
  });

  test("each day's bars are its own entries, one to a lane, and +n counts the rest", () => {
    holdsFor(weeks, ({ items, lanes }) => {
      const { bars, leftOut } = layOutWeek(week, items, lanes);
      expect(new Set(bars.map(({ item }) => item)).size).toBe(bars.length);
      expect(bars.filter(({ lane }) => lane < 0 || lane >= lanes)).toEqual([]);
      week.forEach((day, place) => {
        const own = items.filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
        const drawn = bars.filter(({ column, length }) => column <= place && place < column + length);
        expect(drawn).toEqual(bars.filter(({ item }) => own.includes(item)));
        expect(new Set(drawn.map(({ lane }) => lane)).size).toBe(drawn.length);
        expect(leftOut[place]).toBe(own.length - drawn.length);
      });
    });
  });

  test('an entry is left out only when no lane is free on all its days', () => {
    holdsFor(weeks, ({ items, lanes }) => {
      const { bars } = layOutWeek(week, items, lanes);
      const inWeek = items.filter(
        ({ firstDay, lastDay }) => firstDay <= january(17) && lastDay >= january(11),
      );
      for (const left of inWeek.filter((one) => !bars.some(({ item }) => item === one))) {
        const inTheWay = bars.filter(
          ({ item }) => item.firstDay <= left.lastDay && left.firstDay <= item.lastDay,
        );
        expect(new Set(inTheWay.map(({ lane }) => lane)).size).toBe(lanes);
      }
    });
  });

  test('bars grow into spare lanes, and never over another bar or out of the row', () => {
    holdsFor(weeks, ({ items, lanes }) => {
      const room = week.map(() => lanes + 1);
      const bars = stretchBars(layOutWeek(week, items, lanes).bars, room, () => 2);
      week.forEach((_, place) => {
        const own = bars.filter(({ column, length }) => column <= place && place < column + length);
        const taken = own.flatMap((bar) => Array.from({ length: bar.lanes }, (_, step) => bar.lane + step));
        expect(new Set(taken).size).toBe(taken.length);
        expect(Math.max(...taken)).toBeLessThanOrEqual(lanes);
        if (own.at(-1)?.length === 1) expect(taken.length).toBeGreaterThan(own.length);
      });
    });
  });

  test('a trip stays one bar across a full day', () => {
    const trip = range(9, 4);
    const { bars, leftOut } = layOutWeek(week, [range(12), range(12), range(12), trip], 2);
    expect(bars[0]).toEqual({ item: trip, lane: 0, column: 0, length: 3 });
    expect(leftOut).toEqual([0, 2, 0, 0, 0, 0, 0]);
  });
});
