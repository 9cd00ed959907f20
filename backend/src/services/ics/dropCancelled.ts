import { setImmediate } from 'node:timers/promises';
import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { personalEvents } from '../../models/events';
import { withException } from '../events/details';
import { loadEvents, saveEvents } from '../events/store';
import { slotNamed } from '../repeats/occurrences';
import type { NameInFile } from './readFile';

/** What an earlier file brought leaves the calendar when a newer one calls it off. */
export async function dropCancelled(tx: Queries, userId: string, cancelled: NameInFile[]): Promise<void> {
  if (cancelled.length === 0) return;
  const isMine = and(eq(personalEvents.userId, userId), isNotNull(personalEvents.importId));
  const isNamed = inArray(
    personalEvents.uid,
    cancelled.map(({ uid }) => uid),
  );
  const families = tx.select({ id: personalEvents.id }).from(personalEvents).where(and(isMine, isNamed));
  await tx.delete(personalEvents).where(and(isMine, or(isNamed, inArray(personalEvents.familyId, families))));

  const occurrences = cancelled.flatMap(({ partOf }) => partOf ?? []);
  for (let series of await loadEvents(
    tx,
    userId,
    inArray(
      personalEvents.uid,
      occurrences.map(({ uid }) => uid),
    ),
  )) {
    if (!series.recurrence || !series.importId) continue;
    for (const { name } of occurrences.filter(({ uid }) => uid === series.uid)) {
      const slot = slotNamed(series, name);
      if (slot !== undefined) series = withException(series, slot, null);
      await setImmediate();
    }
    await saveEvents(tx, [series]);
  }
}
