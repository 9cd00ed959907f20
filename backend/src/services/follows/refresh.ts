import { createHash, randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { SkipReason } from '@porchlight/common/contracts/calendarFiles';
import { fieldError } from '@porchlight/common/contracts/errors';
import { HOUR, later, MINUTE, SECOND } from '@porchlight/common/durations';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { HttpError } from '../../lib/errors';
import { translatorFor } from '../../lib/i18n';
import { createPause } from '../../lib/timing';
import { calendarFollows, calendarImports, personalEvents } from '../../models/events';
import { users } from '../../models/users';
import { announceChange } from '../announce';
import { changeCalendar } from '../events/store';
import { readCalendarInBackground, type readCalendar } from '../ics/importCalendar';
import { mirrorCalendar } from '../ics/mirrorCalendar';
import type { ReadCalendar } from '../ics/readCalendar.process';

const DOWNLOADS_AT_ONCE = 10;
/** Without it, calendars that answer at once would crowd out requests. */
const MS_BETWEEN_STARTS = 40;
/** What is still due after this waits for the next minute, so that a server can stop promptly. */
const LONGEST_RUN = 10 * SECOND;

const unreadable: SkipReason[] = ['badDates', 'unknownZone', 'tooFrequent', 'badRepeat'];

/** A little early by chance, which spreads calendars that fell due together. */
export const nextRefresh = (now: Date): Date => later(now, HOUR - randomInt(5 * MINUTE));

export async function download({ gateways }: Context, url: string): Promise<Buffer> {
  if (!gateways.calendars) throw new HttpError(400, 'followUnreachable');
  const file = await gateways.calendars.download(url);
  if (file.length === 0) throw new HttpError(400, 'followEmpty');
  return file;
}

/** Leaves out DTSTAMP, which Google and Outlook set to the time of each download. */
export async function digestOf(file: Buffer): Promise<string> {
  const [hash, pause] = [createHash('sha256'), createPause()];
  for (let from = 0; from >= 0; await pause()) {
    const stamp = file.indexOf('\nDTSTAMP:', from);
    hash.update(file.subarray(from, stamp < 0 ? undefined : stamp));
    from = stamp < 0 ? stamp : file.indexOf('\n', stamp + 1);
  }
  return hash.digest('base64url');
}

export const skippedIn = ({ report }: ReadCalendar): number =>
  report.reasons.reduce((sum, { reason, count }) => sum + (unreadable.includes(reason) ? count : 0), 0);

/** The import's words tell of a file that the user chose. */
export function rewordForFollow(error: unknown): never {
  if (error instanceof HttpError && error.status === 400) throw new HttpError(400, 'followNotACalendar');
  if (error instanceof HttpError && error.status === 413) throw new HttpError(413, 'followTooLarge');
  throw error;
}

/** Fetches a calendar again. A failure is noted on it, and leaves its events as they are. */
export async function refreshCalendar(
  context: Context,
  id: string,
  read: typeof readCalendar,
): Promise<void> {
  const { db, clock } = context;
  const { url, zone, digest, refreshedAt } = calendarFollows;
  const [follow] = await db
    .select({ url, zone, digest, userId: users.id, language: users.language })
    .from(calendarFollows)
    .innerJoin(calendarImports, eq(calendarImports.id, calendarFollows.id))
    .innerJoin(users, eq(users.id, calendarImports.userId))
    .where(eq(calendarFollows.id, id));
  if (!follow) return;
  const { userId } = follow;
  const now = clock.now();

  /** False if the calendar was removed meanwhile, or a later download has overtaken this one. */
  async function note(
    queries: Queries,
    outcome: Partial<typeof calendarFollows.$inferInsert>,
  ): Promise<boolean> {
    const { rowCount } = await queries
      .update(calendarFollows)
      .set(outcome)
      .where(and(eq(calendarFollows.id, id), lte(refreshedAt, now)));
    await announceChange(queries, { userId }, 'follows');
    return !!rowCount;
  }

  try {
    const file = await download(context, follow.url);
    const success = {
      digest: await digestOf(file),
      refreshedAt: now,
      dueAt: nextRefresh(now),
      problem: null,
    };
    if (success.digest === follow.digest) return void (await note(db, success));

    const input = { file, zone: follow.zone, untitled: translatorFor(follow.language)('events.untitled') };
    await read(context, userId, input, (calendar) =>
      changeCalendar(context, userId, async (tx) => {
        if (calendar.uids.length === 0 && (await tx.$count(personalEvents, eq(personalEvents.importId, id))))
          throw new HttpError(409, 'followEmpty');
        if (await note(tx, { ...success, skipped: skippedIn(calendar) }))
          await mirrorCalendar(tx, { id, userId }, calendar, now);
      }),
    ).catch(rewordForFollow);
  } catch (error) {
    if (!(error instanceof HttpError) || error.status === 429) throw error;
    await note(db, { problem: fieldError(error.code, error.details.limit) });
  }
}

/** Takes the calendar that has waited longest, so that no other server does. */
async function claimNext({ db, clock }: Context): Promise<string | undefined> {
  const { id, dueAt } = calendarFollows;
  const now = clock.now();
  const next = db
    .select({ id })
    .from(calendarFollows)
    .where(lte(dueAt, now))
    .orderBy(dueAt)
    .limit(1)
    .for('no key update', { skipLocked: true });
  const [claimed] = await db
    .update(calendarFollows)
    .set({ dueAt: nextRefresh(now) })
    .where(sql`${id} = ${next}`)
    .returning({ id });
  return claimed?.id;
}

export async function refreshFollowedCalendars(context: Context): Promise<void> {
  const end = performance.now() + LONGEST_RUN;
  const running = new Set<Promise<unknown>>();
  while (performance.now() < end) {
    const id = await claimNext(context);
    if (!id) break;
    const refresh: Promise<unknown> = refreshCalendar(context, id, readCalendarInBackground)
      .catch((err: unknown) =>
        context.log.error({ err, followId: id }, 'A followed calendar was not refreshed'),
      )
      .finally(() => running.delete(refresh));
    running.add(refresh);
    await setTimeout(MS_BETWEEN_STARTS);
    if (running.size >= DOWNLOADS_AT_ONCE) await Promise.race(running);
  }
  await Promise.all(running);
}
