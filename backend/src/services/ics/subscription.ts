import { subscriptionApi } from '@porchlight/common/contracts/calendarFiles';
import { pathOf } from '@porchlight/common/contracts/endpoint';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { preparedRows } from '../../database/preparedRows';
import { calendarSubscriptions } from '../../models/events';
import { confirmedMeetups } from '../calendar/meetupEntries';
import { changeCalendar } from '../events/store';
import { found } from '../refusal';
import { fingerprint, newSecret } from '../secrets';
import type { Viewer } from '../sessions';
import { CALENDAR_NAME, FILE_END, FILE_START, REFRESH_HOURLY, writeMeetup } from './writeFile';

const subscriptionOfUser = preparedRows('calendar_subscription', (db) =>
  db
    .select({ createdAt: calendarSubscriptions.createdAt })
    .from(calendarSubscriptions)
    .where(eq(calendarSubscriptions.userId, sql.placeholder('userId'))),
);

export async function getSubscription(
  { db }: Context,
  viewer: Viewer,
): Promise<{ createdAt: string | null }> {
  const [subscription] = await subscriptionOfUser(db).execute({ userId: viewer.id });
  return subscription ?? { createdAt: null };
}

export async function createSubscription(
  context: Context,
  viewer: Viewer,
): Promise<{ url: string; createdAt: Date }> {
  const secret = newSecret();
  const fresh = { secretHash: fingerprint(secret), createdAt: context.clock.now() };
  await changeCalendar(context, viewer.id, (tx) =>
    tx
      .insert(calendarSubscriptions)
      .values({ userId: viewer.id, ...fresh })
      .onConflictDoUpdate({ target: calendarSubscriptions.userId, set: fresh }),
  );
  return {
    url: context.settings.PUBLIC_URL + pathOf(subscriptionApi.feed, { secret }),
    createdAt: fresh.createdAt,
  };
}

export async function revokeSubscription(context: Context, viewer: Viewer): Promise<void> {
  await changeCalendar(context, viewer.id, (tx) =>
    tx.delete(calendarSubscriptions).where(eq(calendarSubscriptions.userId, viewer.id)),
  );
}

export async function readFeed({ db, clock }: Context, secret: string): Promise<string> {
  const [subscription] = await db
    .select({ userId: calendarSubscriptions.userId })
    .from(calendarSubscriptions)
    .where(eq(calendarSubscriptions.secretHash, fingerprint(secret)));
  const meetups = await confirmedMeetups(db, found(subscription).userId);
  const events = meetups.map((meetup) => writeMeetup(meetup, clock.now()));
  return [FILE_START, CALENDAR_NAME, REFRESH_HOURLY, ...events, FILE_END].join('');
}
