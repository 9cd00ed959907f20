import { isDeepStrictEqual } from 'node:util';
import { pollLimits, type MeetupRepeat, type Poll } from '@porchlight/common/contracts/polls';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { isSameTime } from '@porchlight/common/rules/polls';
import { monthlyChoices } from '@porchlight/common/rules/repeatDays';
import { and, eq, gt, inArray, notExists } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { found, HttpError, invalidField } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { chatMessages } from '../../models/chat';
import { notificationBatches as batches } from '../../models/notifications';
import { attendance, meetupSeries, polls } from '../../models/polls';
import { posts } from '../../models/posts';
import { recordActivity } from '../activities';
import { announceChange } from '../announce';
import { lockGroup } from '../groups/membership';
import { buildRecurrence } from '../repeats/recurrence';
import { slotsBetween } from '../repeats/slots';
import { dateOf, instantOf, midnightOf, wallOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { changeMeetup } from './changeMeetup';
import { diffPoll, trackEdits } from './changes';
import { reportChanges, type Actor } from './chatEvents';
import { makeOccurrences, optionAt, type Series } from './occurrences';
import { loadOptions, pollSearchWords, type Option } from './options';
import { getPoll, lockPoll, requirePollAccess, revisePoll, type PollRow } from './reading';
import { requireRightToSettle } from './settling';

type Template = Pick<Series, 'title' | 'note' | 'place' | 'allDay' | 'recurrence'>;

interface RepeatInput {
  repeat: MeetupRepeat;
  zone: string;
}

async function chosenOption(tx: Queries, { id, confirmedOptionId }: PollRow): Promise<Option> {
  return found((await loadOptions(tx, id)).find((option) => option.id === confirmedOptionId));
}

function templateOf(poll: PollRow, option: Option, input: RepeatInput): Template {
  const [repeat, zone] = [input.repeat, poll.zone ?? input.zone];
  const { day, days, start, durationMin, place } = option;
  const first = day ? Date.parse(day) : Math.floor(wallOf(Date.parse(start), zone) / MINUTE) * MINUTE;
  if (repeat.monthlyBy && !monthlyChoices(dateOf(first)).includes(repeat.monthlyBy))
    throw invalidField('repeat.monthlyBy', 'badValue');
  const length = days ? days * DAY : wallOf(Date.parse(start) + durationMin * MINUTE, zone) - first;
  const recurrence = buildRecurrence(repeat, { rule: '', zone, first, length, last: null, count: null });
  return { title: poll.title, note: poll.note, place, allDay: !!day, recurrence };
}

const repeatsLike = (
  { title, note, place, allDay, recurrence }: Series,
  poll: PollRow,
  template: Template,
): boolean =>
  !!poll.seriesId &&
  isDeepStrictEqual(template, {
    title,
    note,
    place,
    allDay,
    recurrence: { ...recurrence, first: poll.seriesSlot },
  });

/** Deletes the coming occurrences after this one that nobody has touched or been told of, and gives the other later ones. */
async function clearLater(tx: Queries, { familyId, seriesSlot }: PollRow, now: Date): Promise<PollRow[]> {
  if (!familyId || seriesSlot === null) return [];
  const isLater = and(eq(polls.familyId, familyId), gt(polls.seriesSlot, seriesSlot));
  const later = await tx.select({ id: polls.id }).from(polls).where(isLater).for('update');
  const isUntouched = and(
    inArray(
      polls.id,
      later.map(({ id }) => id),
    ),
    gt(polls.confirmedStart, now),
    eq(polls.revision, 0),
    notExists(tx.select().from(attendance).where(eq(attendance.pollId, polls.id))),
    notExists(tx.select().from(chatMessages).where(eq(chatMessages.pollId, polls.id))),
    notExists(tx.select().from(posts).where(eq(posts.linkedEntryId, polls.id))),
    notExists(tx.select().from(batches).where(eq(batches.pollId, polls.id))),
  );
  await tx.delete(polls).where(isUntouched);
  return tx.select().from(polls).where(isLater).orderBy(polls.seriesSlot);
}

const isComing = ({ state, confirmedStart }: PollRow, now: Date): boolean =>
  state === 'confirmed' && Number(confirmedStart) > Number(now);

/** It leaves the family, so that a later repeat does not take it for a skipped date. */
async function callOff(tx: Queries, poll: PollRow, { profileId, now }: Actor): Promise<void> {
  if (!isComing(poll, now)) return;
  await revisePoll(tx, poll, { state: 'cancelled', familyId: null });
  await recordActivity(tx, {
    kind: 'pollCancelled',
    groupId: poll.groupId,
    pollId: poll.id,
    actorProfileId: profileId,
  });
}

/** The series' coming slot on the day of an earlier series' slot. */
function slotOnDayOf({ seriesSlot }: PollRow, { recurrence }: Series, now: Date): number | undefined {
  const midnight = midnightOf(seriesSlot ?? 0);
  return slotsBetween(recurrence, midnight, midnight + DAY).find(
    (slot) => slot > recurrence.first && instantOf(slot, recurrence.zone) > now.getTime(),
  );
}

/** Changes an occurrence as its series has changed, apart from what was changed about it alone. */
async function followChange(
  tx: Queries,
  poll: PollRow,
  { before, after, slot }: { before: Series; after: Series; slot: number },
  actor: Actor,
): Promise<void> {
  const options = await loadOptions(tx, poll.id);
  const stored = found(options.find(({ id }) => id === poll.confirmedOptionId));
  const { start, durationMin, day, days } = optionAt(after, slot);
  const isOnTime = isSameTime(stored, optionAt(before, poll.seriesSlot ?? 0));
  const time = isOnTime && (day && days ? { day, days } : { start, durationMin });
  const title = poll.title === before.title ? after.title : poll.title;
  const note = poll.note === before.note ? after.note : poll.note;
  const place = stored.place === before.place ? after.place : stored.place;
  const diff = diffPoll(poll, options, { title, note, changeOptions: [{ id: stored.id, place, ...time }] });
  if (diff.fields.length + diff.changed.length === 0) return;
  const words = { title, note, searchWords: pollSearchWords({ title, note }, diff.options) };
  const changed = { ...poll, ...words, fieldEdits: trackEdits(poll, diff, {}) };
  await changeMeetup(tx, changed, diff.changed[0]?.after ?? stored, diff, {
    ...actor,
    zone: after.recurrence.zone,
  });
}

async function insertSeries(
  tx: Queries,
  { id, familyId, groupId, creatorProfileId }: PollRow,
  rules: Template & Pick<Series, 'repeat'>,
  now: Date,
): Promise<Series> {
  const limit = pollLimits.repeatsPerGroup;
  const isRunning = and(eq(meetupSeries.groupId, groupId), gt(meetupSeries.dueAt, now));
  if ((await tx.$count(meetupSeries, isRunning)) >= limit)
    throw new HttpError(409, 'tooManyRepeats', { limit });
  const lastSlot = rules.recurrence.first;
  const series = { ...rules, id: familyId ?? id, groupId, creatorProfileId, lastSlot, dueAt: now };
  await tx.insert(meetupSeries).values(series);
  return series;
}

/** Later occurrences on the new series' days keep their answers, or stay skipped. The others are called off. */
async function replaceSeries(
  tx: Queries,
  poll: PollRow,
  input: RepeatInput | undefined,
  actor: Actor,
): Promise<void> {
  const { now } = actor;
  const isOwnSeries = eq(meetupSeries.id, poll.familyId ?? poll.id);
  const [before] = await tx.select().from(meetupSeries).where(isOwnSeries).for('update');
  if (input && poll.state !== 'confirmed') throw new HttpError(409, 'notConfirmed');
  const template = input && templateOf(poll, await chosenOption(tx, poll), input);
  if (template ? before && repeatsLike(before, poll, template) : !poll.seriesId) return;

  const later = await clearLater(tx, poll, now);
  await tx.delete(meetupSeries).where(isOwnSeries);
  const after = template && (await insertSeries(tx, poll, { ...template, repeat: input.repeat }, now));
  const taken = new Set<number>();
  for (const occurrence of later) {
    const slot = after && slotOnDayOf(occurrence, after, now);
    if (!after || slot === undefined || taken.has(slot)) {
      await callOff(tx, occurrence, actor);
      continue;
    }
    taken.add(slot);
    await tx.update(polls).set({ seriesId: after.id, seriesSlot: slot }).where(eq(polls.id, occurrence.id));
    if (before && isComing(occurrence, now))
      await followChange(tx, occurrence, { before, after, slot }, actor);
  }
  if (after) await makeOccurrences(tx, after, now);
  await reportChanges(tx, poll, actor, [{ kind: after ? 'repeat' : 'repeatEnded' }]);
  await revisePoll(tx, poll, {
    familyId: after?.id,
    seriesId: after?.id,
    seriesSlot: after?.recurrence.first,
  });
  await announceChange(tx, { groupId: poll.groupId }, 'polls', 'groups');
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
    await replaceSeries(tx, await lockPoll(tx, pollId), input, actor);
  });
  return getPoll(context, viewer, pollId);
}
