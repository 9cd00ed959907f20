import { randomUUID } from 'node:crypto';
import { DAY } from '@porchlight/common/durations';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import { prepared } from '../../database/sql';
import { HttpError } from '../../lib/errors';
import { attendance, pollOptions, polls, votes } from '../../models/polls';
import { announcing } from '../announce';
import { dateOf, wallOf } from '../repeats/wallClock';
import { checkDiff, type ChangedOption, type PollDiff } from './changes';
import { changeValues, withChatEvents, type Actor, type ChangeEvent } from './chatEvents';
import { insertOptions, timeOf, type Option } from './options';
import { pollAnnouncements, type PollRow } from './reading';
import { remindersReviewed } from './reminders';

const given = (name: string): SQL => sql`${sql.placeholder(name)}`;

/** Saves, tells the chat, queues the activity and announces in one round trip. After another revision, it does nothing. */
const saveChange = prepared('save_meetup_change', (db: Queries) => {
  const revised = db.$with('revised').as(
    db
      .update(polls)
      .set({
        title: given('title'),
        note: given('note'),
        zone: given('zone'),
        fieldEdits: given('fieldEdits'),
        searchWords: given('searchWords'),
        confirmedStart: given('start'),
        ...remindersReviewed(given('now')),
        version: sql`${polls.version} + 1`,
        revision: sql`${polls.revision} + 1`,
      })
      .where(and(eq(polls.id, given('pollId')), eq(polls.revision, given('revision'))))
      .returning({
        optionId: polls.confirmedOptionId,
        poll: announcing(given('poll')).as('poll'),
        elsewhere: announcing(given('elsewhere')).as('elsewhere'),
      }),
  );
  const moved = db.$with('moved').as(
    db
      .update(pollOptions)
      .set({
        start: given('start'),
        durationMin: given('durationMin'),
        day: given('day'),
        days: given('days'),
        place: given('place'),
      })
      .from(revised)
      .where(eq(pollOptions.id, revised.optionId)),
  );
  return withChatEvents(db, revised, moved);
});

function isNewDay({ before, after }: ChangedOption, zone: string | null): boolean {
  // Without a zone, nobody knows where midnight falls.
  if (!zone) return Math.abs(Date.parse(after.start) - Date.parse(before.start)) >= DAY / 2;
  const dayOf = ({ day, start }: Option): string => day ?? dateOf(wallOf(Date.parse(start), zone));
  return dayOf(before) !== dayOf(after);
}

/** Call it with the poll locked. The votes stay with the date that they were for, on a copy of the option. */
async function askAgain(tx: Queries, poll: PollRow, before: Option, now: Date): Promise<void> {
  await tx.update(pollOptions).set({ askedAt: now }).where(eq(pollOptions.id, before.id));
  await tx.delete(attendance).where(eq(attendance.pollId, poll.id));
  if ((await tx.$count(votes, eq(votes.optionId, before.id))) === 0) return;
  const voted = { ...before, id: randomUUID() };
  await insertOptions(tx, poll, [voted]);
  await tx.update(votes).set({ optionId: voted.id }).where(eq(votes.optionId, before.id));
}

/** A meetup's other options and its deadline are the record of its vote, which stays as it was. */
function checkMeetupDiff(chosen: Option, diff: PollDiff, now: Date): void {
  const { fields, added, changed, removedIds } = diff;
  const changesOthers = changed.some(({ after }) => after !== chosen);
  if (changesOthers || added.length + removedIds.length > 0 || fields.includes('deadline'))
    throw new HttpError(409, 'pollSettled');
  checkDiff({ ...diff, options: [chosen] }, null, now);
}

function eventsOf(
  { title }: PollRow,
  { fields, changed: [change] }: PollDiff,
  toNewDay: boolean,
): ChangeEvent[] {
  const events: ChangeEvent[] = fields.includes('title') ? [{ kind: 'title', title }] : [];
  if (change) {
    const { before, after, isMoved } = change;
    if (isMoved) events.push({ kind: toNewDay ? 'day' : 'time', ...timeOf(after) });
    if (before.place !== after.place) events.push({ kind: 'place', place: after.place });
  }
  if (fields.includes('note')) events.push({ kind: 'note' });
  return events;
}

/** Stores a meetup and its option as they now should be. False if it has been revised since it was read. */
export async function changeMeetup(
  db: Queries,
  poll: PollRow,
  chosen: Option,
  diff: PollDiff,
  actor: Actor & { zone: string | null },
): Promise<boolean> {
  checkMeetupDiff(chosen, diff, actor.now);
  const dayChange = diff.changed.find((change) => isNewDay(change, actor.zone));
  const values = {
    ...poll,
    ...chosen,
    ...pollAnnouncements(poll.groupId, poll.id),
    ...changeValues(poll, actor, eventsOf(poll, diff, !!dayChange)),
  };
  const save = async (queries: Queries): Promise<boolean> =>
    (await saveChange(queries).execute(values)).length > 0;
  if (!dayChange) return save(db);
  // One statement would miss the answers that were given while it waited for the lock.
  return db.transaction(async (tx) => {
    const isSaved = await save(tx);
    if (isSaved) await askAgain(tx, poll, dayChange.before, actor.now);
    return isSaved;
  });
}
