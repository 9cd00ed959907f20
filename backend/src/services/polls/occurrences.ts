import { randomUUID } from 'node:crypto';
import { pollLimits } from '@porchlight/common/contracts/polls';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { and, eq, exists, gt, isNull, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { groups } from '../../models/groups';
import { meetupSeries, polls } from '../../models/polls';
import { seekSlots } from '../repeats/slots';
import { dateOf, instantOf, midnightOf } from '../repeats/wallClock';
import { confirmedOn, insertOptions, pollSearchWords, wholeDays, type Option } from './options';
import { announcePoll } from './reading';

export type Series = typeof meetupSeries.$inferSelect;

/** Each occurrence has the same hours on its zone's clock, whatever the clocks do in between. */
export function optionAt({ place, allDay, recurrence: { zone, length } }: Series, slot: number): Option {
  const id = randomUUID();
  if (allDay) return { id, place, ...wholeDays(dateOf(slot), length / DAY, zone) };
  const start = instantOf(slot, zone);
  const minutes = Math.round((instantOf(slot + length, zone) - start) / MINUTE);
  const durationMin = Math.min(Math.max(minutes, pollLimits.shortestMin), pollLimits.longestMin);
  return { id, place, start: new Date(start).toISOString(), durationMin, day: null, days: null };
}

/** Call it with the series locked. A skipped or moved occurrence has had its slot, so none is made twice. */
export async function makeOccurrences(tx: Queries, series: Series, now: Date): Promise<void> {
  const { id: seriesId, groupId, creatorProfileId, title, note, recurrence } = series;
  const { zone, first, last } = recurrence;
  const coming = seekSlots(recurrence, Math.max(first, now.getTime() - DAY), pollLimits.occurrencesAhead + 1)
    .filter((slot) => instantOf(slot, zone) > now.getTime() && slot <= (last ?? Infinity))
    .slice(0, pollLimits.occurrencesAhead);
  const kept = await tx
    .select({ slot: polls.seriesSlot })
    .from(polls)
    .where(and(eq(polls.seriesId, seriesId), gt(polls.seriesSlot, series.lastSlot)));
  const isNew = (slot: number): boolean =>
    slot > series.lastSlot &&
    !kept.some((each) => each.slot === slot) &&
    !series.deletedDays.includes(midnightOf(slot));
  for (const seriesSlot of coming.filter(isNew)) {
    const option = optionAt(series, seriesSlot);
    const poll = { id: randomUUID(), groupId, creatorProfileId, title, note, zone, seriesId, seriesSlot };
    await tx.insert(polls).values({
      ...poll,
      familyId: seriesId,
      ...confirmedOn(option, now),
      searchWords: pollSearchWords(series, [option]),
      createdAt: now,
    });
    await insertOptions(tx, poll, [option]);
    await announcePoll(tx, groupId, poll.id);
  }
  const [dueAt = null] = coming.map((slot) => new Date(instantOf(slot, zone)));
  await tx
    .update(meetupSeries)
    .set({ dueAt, lastSlot: Math.max(series.lastSlot, ...coming) })
    .where(eq(meetupSeries.id, seriesId));
}

export async function makeDueOccurrences({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const liveGroup = db
    .select({ id: groups.id })
    .from(groups)
    .where(and(eq(groups.id, meetupSeries.groupId), isNull(groups.purgeAt)));
  const isDue = and(lte(meetupSeries.dueAt, now), exists(liveGroup));
  for (const { id } of await db.select({ id: meetupSeries.id }).from(meetupSeries).where(isDue)) {
    await db.transaction(async (tx) => {
      const [series] = await tx
        .select()
        .from(meetupSeries)
        .where(and(eq(meetupSeries.id, id), isDue))
        .for('no key update', { skipLocked: true });
      if (series) await makeOccurrences(tx, series, now);
    });
  }
}
