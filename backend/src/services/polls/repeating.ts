import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { pollLimits, type MeetupRepeat, type Poll } from '@porchlight/common/contracts/polls';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { monthlyChoices } from '@porchlight/common/rules/repeatDays';
import { and, eq, exists, gt, inArray, isNull, lte, notExists } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { found, HttpError, invalidField } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { chatMessages } from '../../models/chat';
import { groups } from '../../models/groups';
import { attendance, meetupSeries, polls } from '../../models/polls';
import { posts } from '../../models/posts';
import { recordActivity } from '../activities';
import { announceChange } from '../announce';
import { lockGroup } from '../groups/membership';
import { buildRecurrence } from '../repeats/recurrence';
import { seekSlots } from '../repeats/slots';
import { dateOf, instantOf, wallOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { reportChanges, type Actor } from './chatEvents';
import { confirmedOn, insertOptions, loadOptions, pollSearchWords, wholeDays, type Option } from './options';
import { announcePoll, getPoll, lockPoll, requirePollAccess, revisePoll, type PollRow } from './reading';
import { requireRightToSettle } from './settling';

type Series = typeof meetupSeries.$inferSelect;
type Template = Pick<Series, 'title' | 'note' | 'place' | 'allDay' | 'recurrence'>;

interface RepeatInput {
  repeat: MeetupRepeat;
  zone: string;
}

/** Each occurrence has the same hours on its zone's clock, whatever the clocks do in between. */
function optionAt({ place, allDay, recurrence: { zone, length } }: Series, slot: number): Option {
  const id = randomUUID();
  if (allDay) return { id, place, ...wholeDays(dateOf(slot), length / DAY, zone) };
  const start = instantOf(slot, zone);
  const minutes = Math.round((instantOf(slot + length, zone) - start) / MINUTE);
  const durationMin = Math.min(Math.max(minutes, pollLimits.shortestMin), pollLimits.longestMin);
  return { id, place, start: new Date(start).toISOString(), durationMin, day: null, days: null };
}

/** Call it with the series locked. A skipped or moved occurrence has had its slot, so none is made twice. */
async function makeOccurrences(tx: Queries, series: Series, now: Date): Promise<void> {
  const { id: seriesId, groupId, creatorProfileId, title, note, recurrence } = series;
  const { zone, first, last } = recurrence;
  const coming = seekSlots(recurrence, Math.max(first, now.getTime() - DAY), pollLimits.occurrencesAhead + 1)
    .filter((slot) => instantOf(slot, zone) > now.getTime() && slot <= (last ?? Infinity))
    .slice(0, pollLimits.occurrencesAhead);
  for (const seriesSlot of coming.filter((slot) => slot > series.lastSlot)) {
    const option = optionAt(series, seriesSlot);
    const poll = { id: randomUUID(), groupId, creatorProfileId, title, note, zone, seriesId, seriesSlot };
    await tx.insert(polls).values({
      ...poll,
      ...confirmedOn(option, now),
      searchWords: pollSearchWords(series, [option]),
      createdAt: now,
    });
    await insertOptions(tx, poll, [option]);
    await announcePoll(tx, groupId, poll.id);
  }
  const [dueAt = null] = coming.map((slot) => new Date(instantOf(slot, zone)));
  await tx
    .update(meetupSeries)
    .set({ dueAt, lastSlot: Math.max(series.lastSlot, ...coming) })
    .where(eq(meetupSeries.id, seriesId));
}

export async function makeDueOccurrences({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const liveGroup = db
    .select({ id: groups.id })
    .from(groups)
    .where(and(eq(groups.id, meetupSeries.groupId), isNull(groups.purgeAt)));
  const isDue = and(lte(meetupSeries.dueAt, now), exists(liveGroup));
  for (const { id } of await db.select({ id: meetupSeries.id }).from(meetupSeries).where(isDue)) {
    await db.transaction(async (tx) => {
      const [series] = await tx
        .select()
        .from(meetupSeries)
        .where(and(eq(meetupSeries.id, id), isDue))
        .for('no key update', { skipLocked: true });
      if (series) await makeOccurrences(tx, series, now);
    });
  }
}

/** Coming occurrences after this one go. Those that anyone has answered, changed or written about are cancelled. */
async function endSeries(
  tx: Queries,
  { groupId, seriesId, seriesSlot }: PollRow,
  { profileId, now }: Actor,
): Promise<void> {
  if (!seriesId || seriesSlot === null) return;
  await tx
    .select({ id: meetupSeries.id })
    .from(meetupSeries)
    .where(eq(meetupSeries.id, seriesId))
    .for('update');
  const isLater = and(
    eq(polls.seriesId, seriesId),
    gt(polls.seriesSlot, seriesSlot),
    gt(polls.confirmedStart, now),
    eq(polls.state, 'confirmed'),
  );
  const later = await tx.select({ id: polls.id }).from(polls).where(isLater).for('update');
  const isUntouched = and(
    inArray(
      polls.id,
      later.map(({ id }) => id),
    ),
    eq(polls.revision, 0),
    notExists(tx.select().from(attendance).where(eq(attendance.pollId, polls.id))),
    notExists(tx.select().from(chatMessages).where(eq(chatMessages.pollId, polls.id))),
    notExists(tx.select().from(posts).where(eq(posts.linkedEntryId, polls.id))),
  );
  await tx.delete(polls).where(isUntouched);
  for (const poll of await tx.select().from(polls).where(isLater)) {
    await revisePoll(tx, poll, { state: 'cancelled' });
    await recordActivity(tx, { kind: 'pollCancelled', groupId, pollId: poll.id, actorProfileId: profileId });
  }
  await tx.delete(meetupSeries).where(eq(meetupSeries.id, seriesId));
  await announceChange(tx, { groupId }, 'polls', 'groups');
}

function templateOf(poll: PollRow, option: Option, { repeat, zone }: RepeatInput): Template {
  const { day, days, start, durationMin, place } = option;
  const first = day ? Date.parse(day) : Math.floor(wallOf(Date.parse(start), zone) / MINUTE) * MINUTE;
  if (repeat.monthlyBy && !monthlyChoices(dateOf(first)).includes(repeat.monthlyBy))
    throw invalidField('repeat.monthlyBy', 'badValue');
  const length = days ? days * DAY : wallOf(Date.parse(start) + durationMin * MINUTE, zone) - first;
  const recurrence = buildRecurrence(repeat, { rule: '', zone, first, length, last: null, count: null });
  return { title: poll.title, note: poll.note, place, allDay: !!day, recurrence };
}

async function repeatsLike(
  tx: Queries,
  { seriesId, seriesSlot }: PollRow,
  template: Template,
): Promise<boolean> {
  const [series] = seriesId ? await tx.select().from(meetupSeries).where(eq(meetupSeries.id, seriesId)) : [];
  if (!series) return false;
  const { title, note, place, allDay, recurrence } = series;
  return isDeepStrictEqual(template, {
    title,
    note,
    place,
    allDay,
    recurrence: { ...recurrence, first: seriesSlot },
  });
}

/** Starts a series from a meetup. Gives nothing if the meetup repeats like this already. */
async function startSeries(
  tx: Queries,
  poll: PollRow,
  input: RepeatInput,
  actor: Actor,
): Promise<Series | undefined> {
  const { now } = actor;
  if (poll.state !== 'confirmed') throw new HttpError(409, 'notConfirmed');
  const option = found((await loadOptions(tx, poll.id)).find(({ id }) => id === poll.confirmedOptionId));
  const template = templateOf(poll, option, input);
  if (await repeatsLike(tx, poll, template)) return undefined;
  await endSeries(tx, poll, actor);

  const { groupId, creatorProfileId } = poll;
  const limit = pollLimits.repeatsPerGroup;
  if (
    (await tx.$count(meetupSeries, and(eq(meetupSeries.groupId, groupId), gt(meetupSeries.dueAt, now)))) >=
    limit
  )
    throw new HttpError(409, 'tooManyRepeats', { limit });
  const lastSlot = template.recurrence.first;
  const series = {
    ...template,
    id: randomUUID(),
    groupId,
    creatorProfileId,
    repeat: input.repeat,
    lastSlot,
    dueAt: now,
  };
  await tx.insert(meetupSeries).values(series);
  await makeOccurrences(tx, series, now);
  return series;
}

/** Without an input, it ends the repeat. */
export async function setRepeat(
  context: Context,
  viewer: Viewer,
  pollId: string,
  input?: RepeatInput,
): Promise<Serializable<Poll>> {
  const access = await requirePollAccess(context, viewer, pollId);
  await requireRightToSettle(context.db, viewer, access);
  const actor = { profileId: access.profileId, language: viewer.language, now: context.clock.now() };
  await context.db.transaction(async (tx) => {
    // One group's repeats change in turn, since a change locks several polls and counts towards a limit.
    await lockGroup(tx, access.record.groupId);
    const poll = await lockPoll(tx, pollId);
    const series = input && (await startSeries(tx, poll, input, actor));
    if (input ? !series : !poll.seriesId) return;
    if (!series) await endSeries(tx, poll, actor);
    await reportChanges(tx, poll, actor, [{ kind: series ? 'repeat' : 'repeatEnded' }]);
    await revisePoll(tx, poll, { seriesId: series?.id, seriesSlot: series?.recurrence.first });
  });
  return getPoll(context, viewer, pollId);
}
