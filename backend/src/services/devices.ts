import { calendarLimits } from '@porchlight/common/contracts/calendar';
import type { DeviceReport } from '@porchlight/common/contracts/me';
import { DAY } from '@porchlight/common/durations';
import { and, eq, gt, inArray, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { invalidField } from '../lib/errors';
import { calendarSubscriptions, personalEvents } from '../models/events';
import { memberships } from '../models/groups';
import { devices } from '../models/notifications';
import { polls } from '../models/polls';
import { eventReminders } from '../models/reminders';
import { sessions } from '../models/signIn';
import { users } from '../models/users';
import { announceChange } from './announce';
import { remindersReviewed } from './polls/reminders';
import type { Viewer } from './sessions';

async function saveRegion(
  { db, clock }: Context,
  viewer: Viewer,
  region: Pick<Viewer, 'zone' | 'dateLocale'>,
): Promise<void> {
  if (region.zone === viewer.zone && region.dateLocale === viewer.dateLocale) return;
  const now = clock.now();
  await db.transaction(async (tx) => {
    await tx.update(users).set(region).where(eq(users.id, viewer.id));
    if (region.zone === viewer.zone) return;

    // Some reminders go by the user's clocks.
    const myGroups = tx
      .select({ id: memberships.groupId })
      .from(memberships)
      .where(eq(memberships.userId, viewer.id));
    await tx
      .update(polls)
      .set(remindersReviewed(now))
      .where(and(isNotNull(polls.remindersDueAt), inArray(polls.groupId, myGroups)));
    const myWholeDays = tx
      .select({ id: personalEvents.id })
      .from(personalEvents)
      .where(and(eq(personalEvents.userId, viewer.id), personalEvents.allDay));
    await tx
      .update(eventReminders)
      .set({ dueAt: now })
      .where(and(gt(eventReminders.dueAt, now), inArray(eventReminders.eventId, myWholeDays)));
  });
}

function dateLocaleOf(locale: string, uses24HourClock: boolean | undefined): string {
  const hourCycle = uses24HourClock === undefined ? undefined : uses24HourClock ? 'h23' : 'h12';
  try {
    return new Intl.Locale(new Intl.Locale(locale).baseName, { hourCycle }).toString();
  } catch {
    throw invalidField('locale', 'badValue');
  }
}

/** A tap on a reminder opens the app, whose report then lacks it, maybe before the minute's work has come to it. */
const withThoseJustRung = (now: number): SQL => sql`array(
  select unnest(excluded.reminders) union (
    select key from unnest(${devices.reminders}) as key, split_part(key, ' ', 2) as at
    where at between ${String(now - DAY)} and ${String(now)} order by at desc limit ${calendarLimits.reminders}))`;

export async function reportDevice(context: Context, viewer: Viewer, report: DeviceReport): Promise<void> {
  const { zone = viewer.zone, locale, uses24HourClock, ...abilities } = report;
  const dateLocale = locale ? dateLocaleOf(locale, uses24HourClock) : viewer.dateLocale;
  await saveRegion(context, viewer, { zone, dateLocale });
  if (zone !== viewer.zone || dateLocale !== viewer.dateLocale)
    await announceChange(context.db, { userId: viewer.id }, 'notifications');
  if (Object.keys(abilities).length === 0) return;
  const reminders = abilities.reminders && withThoseJustRung(context.clock.now().getTime());
  await context.db
    .insert(devices)
    .values({ ...abilities, sessionId: viewer.sessionId })
    .onConflictDoUpdate({ target: devices.sessionId, set: { ...abilities, reminders } });
}

/** A user none of whose apps reports its device is taken to be in the zone that they read their calendar in. */
export const assumeZone = (context: Context, viewer: Viewer, zone: string): Promise<void> | undefined =>
  viewer.dateLocale ? undefined : saveRegion(context, viewer, { zone, dateLocale: null });

/** Gives a way to ask whether a phone of one of these users will ring a reminder by itself. */
export async function loadPhoneReminders(
  { db, clock }: Context,
  userIds: string[],
): Promise<(userId: string, key: string) => boolean> {
  const phones = await db
    .select({ userId: sessions.userId, keys: devices.reminders })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(and(inArray(sessions.userId, userIds), gt(sessions.expiresAt, clock.now())));
  return (userId, key) => phones.some((phone) => phone.userId === userId && phone.keys.includes(key));
}

/** Whether meetups reach a user's own calendar, through a phone or a subscription. */
export const isCalendarSynced = (userId: SQLWrapper, now: SQLWrapper): SQL<boolean> => sql`(
  exists (select from ${calendarSubscriptions} feed where feed.user_id = ${userId})
  or exists (select from ${devices} phone
    join ${sessions} session on session.id = phone.session_id join ${users} holder on holder.id = session.user_id
    where holder.id = ${userId} and holder.calendar_sync and phone.syncs_calendar and session.expires_at > ${now}))`;
