import { z } from 'zod';
import { day } from './fields';

export const repeatLimits = { interval: 99, count: 999 } as const;

export const frequencies = ['daily', 'weekly', 'monthly', 'yearly'] as const;

/** 0 is Sunday. */
const weekday = z.int().min(0).max(6);

/** What it leaves open comes from the event's start, in the event's zone. */
export const repeat = z.object({
  frequency: z.enum(frequencies),
  interval: z.int().min(1).max(repeatLimits.interval).optional(),
  weekdays: z.array(weekday).min(1).max(7).optional(),
  /** Decides which days share a week when weeks are skipped. Monday unless given. */
  weekStart: weekday.optional(),
  /** Which day of the month a monthly or yearly event takes. */
  monthlyBy: z.enum(['date', 'weekday', 'lastWeekday', 'lastDay']).optional(),
  /** The last day on which it may start. */
  until: day.optional(),
  count: z.int().min(1).max(repeatLimits.count).optional(),
});
export type Repeat = z.infer<typeof repeat>;
export type Frequency = Repeat['frequency'];
export type MonthlyBy = NonNullable<Repeat['monthlyBy']>;
