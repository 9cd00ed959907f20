import { DAY, HOUR } from '@porchlight/common/durations';
import { REPEAT_NOTICE } from '@porchlight/common/rules/polls';
import { meetupReminderMinutes, reminderKey, theDayBefore } from '@porchlight/common/rules/reminders';
import { and, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, type RowOf } from '../database/sql';
import type { Timing } from '../models/eventShapes';
import { memberships } from '../models/groups';
import { pollOptions, polls } from '../models/polls';
import { users } from '../models/users';
import { nextTimeOfDay, reminderTimeOf, timingOfOption } from '../services/dates';
import { loadPhoneReminders } from '../services/devices';
import { attendanceOf, mayAttend } from '../services/polls/conditions';
import { chosenReminders } from '../services/polls/reminders';
import { instantOf } from '../services/repeats/wallClock';
import { isShown, profilesBlockedBy } from '../services/visibility';
import { notify, type NotificationInput } from './batches';
import { REMINDER_GRACE } from './kinds';

const MEETUPS_AT_ONCE = 100;

/** An hour before the digest, which then carries it. It makes no sound. */
const MORNING_AFTER = 7 * HOUR;

const OCCURRENCE_NOTICE_TIME = 9 * HOUR;

interface Notice {
  kind: 'confirmed' | 'meetupReminder' | 'morningAfter';
  userId: string;
  at: number;
  /** A person gets one notice for each of these. */
  about: string;
  /** A server that was down gives it late, until then. */
  until: number;
  isMailed: boolean;
}

const dueMeetups = prepared('meetups_with_due_reminders', (db) => {
  const { start, durationMin, day, days } = pollOptions;
  return db
    .select({
      pollId: polls.id,
      groupId: polls.groupId,
      zone: polls.zone,
      creatorProfileId: polls.creatorProfileId,
      // Everyone has been told of one that moved to a new day.
      isUnannounced: sql<boolean | null>`${polls.familyId} <> ${polls.id} and ${pollOptions.askedAt} is null`,
      dueAt: sql`${polls.remindersDueAt}`.mapWith(polls.remindersDueAt),
      option: { start, durationMin, day, days },
    })
    .from(polls)
    .leftJoin(pollOptions, and(eq(pollOptions.id, polls.confirmedOptionId), eq(polls.state, 'confirmed')))
    .where(lte(polls.remindersDueAt, sql.placeholder('now')))
    .orderBy(polls.remindersDueAt)
    .limit(MEETUPS_AT_ONCE);
});
type DueMeetup = RowOf<typeof dueMeetups>;

const attendees = prepared('attendees_to_remind', (db) => {
  const pollId = sql.placeholder('pollId');
  return db
    .select({ userId: users.id, zone: users.zone, chosen: chosenReminders(pollId, users.id) })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.groupId, sql.placeholder('groupId')), mayAttend(pollId, memberships.userId)));
});

const undecided = prepared('members_yet_to_answer', (db) =>
  db
    .select({ userId: users.id, zone: users.zone })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.groupId, sql.placeholder('groupId')),
        isNull(attendanceOf(sql.placeholder('pollId'), users.id)),
        isShown(sql`${sql.placeholder('creatorProfileId')}::uuid`, profilesBlockedBy(users.id)),
      ),
    ),
);

/** Nobody confirms a repeat's occurrence, so it is announced on the first morning that it asks for an answer. */
async function announcementsOf({ db }: Context, meetup: DueMeetup, timing: Timing): Promise<Notice[]> {
  if (!meetup.isUnannounced) return [];
  return (await undecided(db).execute(meetup)).map(({ userId, ...member }): Notice => {
    const zone = member.zone ?? meetup.zone ?? 'UTC';
    const until = reminderTimeOf(timing, 0, zone);
    const at = Math.max(
      nextTimeOfDay(OCCURRENCE_NOTICE_TIME, until - REPEAT_NOTICE, zone),
      Number(meetup.dueAt),
    );
    return { kind: 'confirmed', userId, at, about: meetup.pollId, until, isMailed: true };
  });
}

/** Every reminder, past or coming, for those who are going or might. */
async function remindersOf({ db }: Context, meetup: DueMeetup, timing: Timing): Promise<Notice[]> {
  return (await attendees(db).execute(meetup)).flatMap(({ userId, chosen, ...attendee }): Notice[] => {
    const zone = attendee.zone ?? meetup.zone ?? 'UTC';
    const reminders = meetupReminderMinutes(chosen, timing.allDay).map((minutes, index, all): Notice => {
      const [at, next] = [reminderTimeOf(timing, minutes, zone), all[index + 1]];
      const until =
        next === undefined
          ? Math.max(at + REMINDER_GRACE, reminderTimeOf(timing, 0, zone))
          : reminderTimeOf(timing, next, zone);
      const isMailed = index === 0 || minutes >= theDayBefore(timing.allDay);
      return { kind: 'meetupReminder', userId, at, about: reminderKey(meetup.pollId, at), until, isMailed };
    });
    const at = nextTimeOfDay(MORNING_AFTER, timing.allDay ? instantOf(timing.end, zone) : timing.end, zone);
    const about = reminderKey(meetup.pollId, timing.start);
    return [...reminders, { kind: 'morningAfter', userId, at, about, until: at + DAY, isMailed: true }];
  });
}

async function give(context: Context, { pollId, groupId }: DueMeetup, notices: Notice[]): Promise<void> {
  const ringsOnPhone = await loadPhoneReminders(
    context,
    notices.map(({ userId }) => userId),
  );
  const alike = new Map<string, { news: Omit<NotificationInput, 'audience'>; userIds: string[] }>();
  for (const { kind, userId, at, about, isMailed } of notices) {
    const news = {
      kind,
      groupId,
      pollId,
      about,
      at: new Date(at),
      isMailed,
      wasRung: kind === 'meetupReminder' && ringsOnPhone(userId, about),
    };
    const same = alike.get(JSON.stringify(news));
    if (same) same.userIds.push(userId);
    else alike.set(JSON.stringify(news), { news, userIds: [userId] });
  }
  for (const { news, userIds } of alike.values())
    await notify(context, { ...news, audience: inArray(memberships.userId, userIds) });
}

async function remindOf(context: Context, meetup: DueMeetup, now: number): Promise<void> {
  const timing = meetup.option && timingOfOption(meetup.option);
  const notices = timing
    ? [...(await announcementsOf(context, meetup, timing)), ...(await remindersOf(context, meetup, timing))]
    : [];
  const due = notices.filter(({ at, until }) => at >= Number(meetup.dueAt) && at <= now && now < until);
  if (due.length > 0) await give(context, meetup, due);
  const coming = notices.map(({ at }) => at).filter((at) => at > now);
  await context.db
    .update(polls)
    .set({ remindersDueAt: coming.length > 0 ? new Date(Math.min(...coming)) : null })
    .where(and(eq(polls.id, meetup.pollId), eq(polls.remindersDueAt, meetup.dueAt)));
}

/** Announces repeats' occurrences, reminds of coming meetups, and asks for photos the morning after. */
export async function remindOfMeetups(context: Context): Promise<void> {
  for (;;) {
    const now = context.clock.now();
    const meetups = await dueMeetups(context.db).execute({ now });
    for (const meetup of meetups) await remindOf(context, meetup, now.getTime());
    if (meetups.length < MEETUPS_AT_ONCE) return;
  }
}
