import { day } from '@porchlight/common/contracts/fields';
import { MINUTES_A_DAY } from '@porchlight/common/durations';
import { z } from 'zod';
import type { TimeSlot } from './routes';

const clockTime = z.iso.time({ precision: -1 });

export const minuteOfDay = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** A slot comes from an address, so any part may be nonsense, which is left out. `minutes` is its length. */
export function readSlot(slot: TimeSlot): { date?: string; time?: string; minutes?: number } {
  const [time, end] = [slot.start, slot.end].map((text) => clockTime.safeParse(text).data);
  const date = day.safeParse(slot.date).data;
  if (!time || !end) return { date, time };
  const minutes = minuteOfDay(end) - minuteOfDay(time);
  return { date, time, minutes: minutes > 0 ? minutes : minutes + MINUTES_A_DAY };
}
