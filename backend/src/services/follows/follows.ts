import { randomUUID } from 'node:crypto';
import {
  followLimits,
  followName,
  type FollowedCalendar,
  type NewFollow,
} from '@porchlight/common/contracts/follows';
import type { Page } from '@porchlight/common/contracts/paging';
import { HOUR } from '@porchlight/common/durations';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { prepared } from '../../database/sql';
import { found, HttpError, invalidField } from '../../lib/errors';
import { translatorFor } from '../../lib/i18n';
import { FairQueue } from '../../lib/queues';
import type { Serializable } from '../../lib/serializable';
import { calendarFollows, calendarImports, personalEvents } from '../../models/events';
import { announceChange } from '../announce';
import { spendAttempt } from '../attempts';
import { changeCalendar } from '../events/store';
import { readCalendar } from '../ics/importCalendar';
import { removeImport } from '../ics/imports';
import { mirrorCalendar } from '../ics/mirrorCalendar';
import type { Viewer } from '../sessions';
import { digestOf, download, nextRefresh, refreshCalendar, rewordForFollow, skippedIn } from './refresh';

type Follow = Serializable<FollowedCalendar>;

const allowance = { name: 'calendar download', attempts: followLimits.downloadsPerHour, within: HOUR };

/** Each turn may hold a file of the largest size. */
const downloads = new FairQueue({ budget: 10, budgetPerUser: 1, maxJobsPerUser: 2 * followLimits.perUser });

const followsOfUser = prepared('follows_of_user', (db) =>
  db
    .select({
      id: calendarImports.id,
      name: calendarImports.name,
      eventCount: db.$count(personalEvents, eq(personalEvents.importId, calendarImports.id)),
      skipped: calendarFollows.skipped,
      createdAt: calendarImports.createdAt,
      refreshedAt: calendarFollows.refreshedAt,
      problem: calendarFollows.problem,
    })
    .from(calendarImports)
    .innerJoin(calendarFollows, eq(calendarFollows.id, calendarImports.id))
    .where(eq(calendarImports.userId, sql.placeholder('userId')))
    .orderBy(calendarImports.createdAt, calendarImports.id),
);

export async function listFollows({ db }: Context, viewer: Viewer): Promise<Page<Follow>> {
  return { items: await followsOfUser(db).execute({ userId: viewer.id }), nextCursor: null };
}

const getFollow = async (context: Context, viewer: Viewer, id: string): Promise<Follow> =>
  found((await listFollows(context, viewer)).items.find((follow) => follow.id === id));

/** Gives the id under which the user follows this address already. Otherwise there must be room for it. */
async function findOrRequireRoom(queries: Queries, userId: string, url: string): Promise<string | undefined> {
  const follows = await queries
    .select({ id: calendarFollows.id, url: calendarFollows.url })
    .from(calendarImports)
    .innerJoin(calendarFollows, eq(calendarFollows.id, calendarImports.id))
    .where(eq(calendarImports.userId, userId));
  const same = follows.find((follow) => follow.url === url);
  const limit = followLimits.perUser;
  if (!same && follows.length >= limit) throw new HttpError(409, 'tooManyFollows', { limit });
  return same?.id;
}

async function addFollow(
  context: Context,
  viewer: Viewer,
  { url, zone, name: typedName }: NewFollow,
): Promise<string> {
  const [userId, now, t] = [viewer.id, context.clock.now(), translatorFor(viewer.language)];
  await spendAttempt(context, allowance, userId);
  const file = await download(context, url);
  const copy = { digest: await digestOf(file), refreshedAt: now, dueAt: nextRefresh(now) };

  return readCalendar(context, userId, { file, zone, untitled: t('events.untitled') }, (calendar) =>
    changeCalendar(context, userId, async (tx) => {
      const sameId = await findOrRequireRoom(tx, userId, url);
      if (sameId) return sameId;
      // Some feeds give their own address as their name.
      const ownName = calendar.name.includes('://') ? '' : followName.safeParse(calendar.name).data;
      const [id, name] = [randomUUID(), typedName || ownName || t('follows.unnamed')];
      await tx.insert(calendarImports).values({ id, userId, name, createdAt: now });
      await tx.insert(calendarFollows).values({ id, url, zone, ...copy, skipped: skippedIn(calendar) });
      await mirrorCalendar(tx, { id, userId }, calendar, now);
      await announceChange(tx, { userId }, 'follows');
      return id;
    }),
  ).catch(rewordForFollow);
}

/** An address is followed once, so a repeated request gives what the first one made, under the latest name. */
export async function followCalendar(context: Context, viewer: Viewer, input: NewFollow): Promise<Follow> {
  if (!URL.canParse(input.url)) throw invalidField('url', 'badCalendarAddress');
  const url = new URL(input.url).href;
  const id = await downloads.run(
    viewer.id,
    async () =>
      (await findOrRequireRoom(context.db, viewer.id, url)) ?? addFollow(context, viewer, { ...input, url }),
  );
  if (input.name) {
    await context.db.update(calendarImports).set({ name: input.name }).where(eq(calendarImports.id, id));
    await announceChange(context.db, { userId: viewer.id }, 'follows', 'calendar');
  }
  return getFollow(context, viewer, id);
}

export async function refreshFollow(context: Context, viewer: Viewer, id: string): Promise<Follow> {
  await getFollow(context, viewer, id);
  await spendAttempt(context, allowance, viewer.id);
  await downloads.run(viewer.id, () => refreshCalendar(context, id, readCalendar));
  return getFollow(context, viewer, id);
}

export async function unfollow(context: Context, viewer: Viewer, id: string): Promise<void> {
  await getFollow(context, viewer, id);
  await removeImport(context, viewer, id);
  await announceChange(context.db, { userId: viewer.id }, 'follows');
}
