import type { Readable } from 'node:stream';
import { subscriptionApi } from '@porchlight/common/contracts/calendarFiles';
import { pathOf } from '@porchlight/common/contracts/endpoint';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { found, HttpError } from '../../lib/errors';
import { FairQueue } from '../../lib/queues';
import { hashSecret, newSecret } from '../../lib/secrets';
import { calendarSubscriptions } from '../../models/events';
import { sessions } from '../../models/signIn';
import { changeCalendar } from '../events/store';
import type { Viewer } from '../sessions';
import { meetupEvents, personalFeed } from './exportCalendar';
import { CALENDAR_NAME, FILE_END, fileStart, REFRESH_HOURLY } from './writeFile';

/** Whoever has an address may ask for it, so the work counts against its owner. */
const feeds = new FairQueue({ budget: 4, budgetPerUser: 2, maxJobsPerUser: 100 });

const subscriptionOfUser = prepared('calendar_subscription', (db) =>
  db
    .select({
      createdAt: calendarSubscriptions.createdAt,
      includesPersonal: calendarSubscriptions.includesPersonal,
    })
    .from(calendarSubscriptions)
    .where(eq(calendarSubscriptions.userId, sql.placeholder('userId'))),
);

export async function getSubscription(
  { db }: Context,
  viewer: Viewer,
): Promise<{ createdAt: Date | null; includesPersonal?: boolean }> {
  const [subscription] = await subscriptionOfUser(db).execute({ userId: viewer.id });
  return subscription ?? { createdAt: null };
}

export async function createSubscription(
  context: Context,
  viewer: Viewer,
): Promise<{ url: string; createdAt: Date }> {
  const secret = newSecret();
  const fresh = { secretHash: hashSecret(secret), createdAt: context.clock.now() };
  await changeCalendar(context, viewer.id, async (tx) => {
    // "Sign out everywhere" at the same moment either ends this address too, or refuses it.
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, viewer.sessionId))
      .for('key share');
    if (!session) throw new HttpError(401, 'signedOut');
    await tx
      .insert(calendarSubscriptions)
      .values({ userId: viewer.id, ...fresh })
      .onConflictDoUpdate({ target: calendarSubscriptions.userId, set: fresh });
  });
  return {
    url: context.settings.PUBLIC_URL + pathOf(subscriptionApi.feed, { secret }),
    createdAt: fresh.createdAt,
  };
}

export async function updateSubscription(
  context: Context,
  viewer: Viewer,
  choice: { includesPersonal: boolean },
): Promise<void> {
  await changeCalendar(context, viewer.id, (tx) =>
    tx.update(calendarSubscriptions).set(choice).where(eq(calendarSubscriptions.userId, viewer.id)),
  );
}

export async function revokeSubscription(context: Context, viewer: Viewer): Promise<void> {
  await changeCalendar(context, viewer.id, (tx) =>
    tx.delete(calendarSubscriptions).where(eq(calendarSubscriptions.userId, viewer.id)),
  );
}

export async function readFeed(context: Context, secret: string): Promise<Buffer | Readable> {
  const { db, clock } = context;
  const [subscription] = await db
    .select({
      userId: calendarSubscriptions.userId,
      includesPersonal: calendarSubscriptions.includesPersonal,
    })
    .from(calendarSubscriptions)
    .where(eq(calendarSubscriptions.secretHash, hashSecret(secret)));
  const { userId, includesPersonal } = found(subscription);
  if (includesPersonal) return personalFeed(context, userId);
  return feeds.run(userId, async () => {
    const parts = [fileStart(userId), CALENDAR_NAME, REFRESH_HOURLY];
    for await (const event of meetupEvents(db, userId, clock.now())) parts.push(event);
    return Buffer.from(parts.join('') + FILE_END);
  });
}
