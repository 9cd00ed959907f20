import { randomUUID } from 'node:crypto';
import type { ImportReport } from '@porchlight/common/contracts/calendarFiles';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { calendarImports, personalEvents } from '../../models/events';
import { memberships } from '../../models/groups';
import { polls } from '../../models/polls';
import { changeCalendar, enforceLimits } from '../events/store';
import { supersedeImported } from '../events/followed';
import { meetupUid } from './identity';
import { mergeEvents, type Merge } from './mergeEvents';
import type { ReadCalendar } from './readCalendar.process';
import { reconcileEvent } from './reconcile';
import { pruneSources } from './sources';

export async function meetupsOf(tx: Queries, userId: string): Promise<Merge['meetups']> {
  const rows = await tx
    .select({ id: polls.id, state: polls.state })
    .from(memberships)
    .innerJoin(polls, eq(polls.groupId, memberships.groupId))
    .where(eq(memberships.userId, userId));
  return new Map(rows.map(({ id, state }) => [meetupUid(id), state === 'confirmed']));
}

/** A newer file of the same calendar takes over the earlier import's events, so the list has it once. */
async function takeOverEarlier({ tx, importId, earlierImports }: Merge, name: string): Promise<void> {
  const isEarlier = and(inArray(calendarImports.id, [...earlierImports]), eq(calendarImports.name, name));
  const earlier = tx.select({ id: calendarImports.id }).from(calendarImports).where(isEarlier);
  await tx.update(personalEvents).set({ importId }).where(inArray(personalEvents.importId, earlier));
  await tx.delete(calendarImports).where(isEarlier);
}

/** Brings what was read into a user's calendar as one import: all of it or, past a limit, none. */
export function mergeCalendar(
  context: Context,
  userId: string,
  calendar: ReadCalendar,
): Promise<ImportReport> {
  const { name, uids, batches } = calendar;
  return changeCalendar(context, userId, async (tx) => {
    const [importId, now] = [randomUUID(), context.clock.now()];
    // The transaction may be run again.
    const report = structuredClone(calendar.report);
    await tx.insert(calendarImports).values({ id: importId, userId, name, createdAt: now });
    const merge: Merge = {
      ...{ tx, userId, importId, now, report },
      meetups: await meetupsOf(tx, userId),
      fileUids: new Set(uids),
      earlierImports: new Set(),
      reconcile: reconcileEvent,
    };
    for (const batch of batches) await mergeEvents(merge, JSON.parse(batch.toString()));
    await enforceLimits(tx, userId);
    await pruneSources(tx, userId);
    await supersedeImported(tx, userId);

    if (report.added === 0) {
      await tx.delete(calendarImports).where(eq(calendarImports.id, importId));
      return report;
    }
    await takeOverEarlier(merge, name);
    return { ...report, importId };
  });
}
