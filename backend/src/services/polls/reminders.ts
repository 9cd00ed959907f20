import type { ReminderChoice } from '@porchlight/common/contracts/reminders';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../database/sql';
import { polls } from '../../models/polls';
import { meetupReminders } from '../../models/reminders';
import { membershipIn, readWithAccess } from '../access';
import { announceChange } from '../announce';
import type { Viewer } from '../sessions';
import { requirePollAccess } from './reading';

/** Has a meetup's next reminder worked out again. The value always changes, so a run under way cannot overwrite it. */
export const remindersReviewed = (now: Date | SQL): { remindersDueAt: SQL } => ({
  remindersDueAt: sql`least(${polls.remindersDueAt} - interval '1 millisecond', ${now})`,
});

const isChoiceOf = (pollId: SQLWrapper | string, userId: SQLWrapper | string): SQL | undefined =>
  and(eq(meetupReminders.pollId, pollId), eq(meetupReminders.userId, userId));

export const chosenReminders = (pollId: SQLWrapper | string, userId: SQLWrapper): SQL<number[] | null> =>
  sql`(select minutes from ${meetupReminders} where ${isChoiceOf(pollId, userId)})`;

const myChoice = prepared('meetup_reminder_choice', (db) =>
  db
    .select({
      groupId: polls.groupId,
      membership: membershipIn(polls.groupId),
      minutes: chosenReminders(polls.id, sql.placeholder('viewerId')),
    })
    .from(polls)
    .where(eq(polls.id, sql.placeholder('pollId'))),
);

export async function getMeetupReminders(
  context: Context,
  viewer: Viewer,
  pollId: string,
): Promise<ReminderChoice> {
  const { record } = await readWithAccess(context, viewer, myChoice, { pollId });
  return { minutes: record.minutes };
}

export async function chooseMeetupReminders(
  context: Context,
  viewer: Viewer,
  pollId: string,
  { minutes }: ReminderChoice,
): Promise<ReminderChoice> {
  await requirePollAccess(context, viewer, pollId);
  await context.db.transaction(async (tx) => {
    await tx.update(polls).set(remindersReviewed(context.clock.now())).where(eq(polls.id, pollId));
    await tx.delete(meetupReminders).where(isChoiceOf(pollId, viewer.id));
    if (minutes) await tx.insert(meetupReminders).values({ pollId, userId: viewer.id, minutes });
    await announceChange(tx, { userId: viewer.id }, 'calendar');
  });
  return { minutes };
}
