import { randomUUID } from 'node:crypto';
import {
  importLimits,
  importName,
  MOST_IMPORT_BYTES,
  type ImportReport,
} from '@porchlight/common/contracts/calendarFiles';
import { HOUR, SECOND } from '@porchlight/common/durations';
import { and, eq, inArray } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { calendarImports, personalEvents } from '../../models/events';
import { spendAttempt } from '../attempts';
import { confirmedMeetups } from '../calendar/meetupEntries';
import { ChildProcessGaveUp, runInChildProcess } from '../childProcess';
import { changeCalendar, holdToCaps } from '../events/store';
import { Refusal } from '../refusal';
import type { Viewer } from '../sessions';
import { wordsIn } from '../translator';
import { dropCancelled } from './dropCancelled';
import { meetupUid } from './identity';
import { dropSplitParts, mergeEvents, type Merge } from './mergeEvents';
import type { ReadAnswer } from './readCalendar.process';
import type { FileToRead } from './readFile';

const reading = { beside: import.meta.url, name: 'readCalendar', timeout: 30 * SECOND, heapMegabytes: 512 };
const allowance = { name: 'calendar import', attempts: importLimits.perHour, within: HOUR };

/** Each import holds a process and then a database connection, so only two run at once. */
const twoAtOnce = pLimit(2);
const MOST_BYTES_WAITING = 10 * MOST_IMPORT_BYTES;
let bytesWaiting = 0;

function inTurn(file: Buffer, work: () => Promise<ImportReport>): Promise<ImportReport> {
  if (bytesWaiting + file.length > MOST_BYTES_WAITING) throw new Refusal(429, 'tooFast');
  bytesWaiting += file.length;
  return twoAtOnce(work).finally(() => (bytesWaiting -= file.length));
}

async function read(input: FileToRead): Promise<Exclude<ReadAnswer, { refusal: unknown }>> {
  const answer = await runInChildProcess<ReadAnswer>(reading, input).catch((error: unknown) => {
    throw error instanceof ChildProcessGaveUp ? new Refusal(413, 'calendarTooComplex') : error;
  });
  if ('refusal' in answer)
    throw new Refusal(answer.refusal.status, answer.refusal.code, answer.refusal.details);
  return answer;
}

/** A newer file of the same calendar takes over the earlier import's events, so the list has it once. */
async function takeOverEarlier({ tx, importId, earlierImports }: Merge, name: string): Promise<void> {
  const isEarlier = and(inArray(calendarImports.id, [...earlierImports]), eq(calendarImports.name, name));
  const earlier = tx.select({ id: calendarImports.id }).from(calendarImports).where(isEarlier);
  await tx.update(personalEvents).set({ importId }).where(inArray(personalEvents.importId, earlier));
  await tx.delete(calendarImports).where(isEarlier);
}

/** Imports all of a file's events or, when it is refused, none. */
export async function importCalendar(
  context: Context,
  viewer: Viewer,
  file: Buffer,
  { zone, name: fileName }: { zone: string; name?: string },
): Promise<ImportReport> {
  if (file.length === 0) throw new Refusal(400, 'calendarEmpty');
  await spendAttempt(context, allowance, viewer.id);
  const t = wordsIn(viewer.language);
  const userId = viewer.id;

  return inTurn(file, async () => {
    const { batches, cancelled, report, ...calendar } = await read({
      file,
      zone,
      untitled: t('events.untitled'),
    });
    const name = importName.safeParse(calendar.name).data || fileName || t('events.imports.unnamed');
    const meetups = await confirmedMeetups(context.db, userId);

    return changeCalendar(context, userId, async (tx) => {
      const importId = randomUUID();
      await tx.insert(calendarImports).values({ id: importId, userId, name, createdAt: context.clock.now() });
      const merge: Merge = {
        ...{ tx, userId, importId, report },
        meetupUids: new Set(meetups.map(({ id }) => meetupUid(id))),
        matched: new Set(),
        earlierImports: new Set(),
        replacedFamilies: new Map(),
      };
      for (const batch of batches) await mergeEvents(merge, JSON.parse(batch));
      await dropSplitParts(merge);
      await dropCancelled(tx, userId, cancelled);
      await holdToCaps(tx, userId);

      if (report.added === 0) {
        await tx.delete(calendarImports).where(eq(calendarImports.id, importId));
        return report;
      }
      await takeOverEarlier(merge, name);
      return { ...report, importId };
    });
  });
}
