import { isDeepStrictEqual } from 'node:util';
import { pollLimits, type MeetupRepeat, type Poll } from '@porchlight/common/contracts/polls';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { isSameTime } from '@porchlight/common/rules/polls';
import { monthlyChoices } from '@porchlight/common/rules/repeatDays';
import { and, eq, gt, or, sql } from 'drizzle-orm';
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
import { hasSlot, slotsBetween } from '../repeats/slots';
import { dateOf, instantOf, midnightOf, wallOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { changeMeetup } from './changeMeetup';
import { diffPoll, trackEdits } from './changes';
import { reportChanges, type Actor } from './chatEvents';
import { makeOccurrences, optionAt, type Series } from './occurrences';
import {
  confirmedOn,
  loadConfirmedOption,
  loadOptions,
  pollSearchWords,
  updateOption,
  type Option,
} from './options';
import { getPoll, lockPoll, requirePollAccess, revisePoll, type PollRow } from './reading';
import { requireRightToSettle } from './settling';

type Template = Pick<Series, 'title' | 'note' | 'place' | 'allDay' | 'recurrence'>;

interface RepeatInput {
  repeat: MeetupRepeat;
  zone: string;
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

function repeatsLike(series: Series, { seriesSlot }: PollRow, template: Template): boolean {
  const { title, note, place, allDay, recurrence } = series;
  return (
    seriesSlot !== null &&
    hasSlot(recurrence, seriesSlot) &&
    isDeepStrictEqual(template, {
      title,
      note,
      place,
      allDay,
      recurrence: { ...recurrence, first: seriesSlot },
    })
  );
}

/** Whether anyone has answered it, changed it, written about it or been told of it. */
async function isKnown(tx: Queries, { id }: PollRow): Promise<boolean> {
  const traces = [attendance.pollId, chatMessages.pollId, posts.linkedEntryId, batches.pollId].map(
    (column) => sql`exists (select from ${column.table} where ${column} = ${id})`,
  );
  return (await tx.$count(polls, and(eq(polls.id, id), or(...traces)))) > 0;
}

const isComing = ({ state, confirmedStart }: PollRow, now: Date): boolean =>
  state === 'confirmed' && Number(confirmedStart) > Number(now);

/** A cancelled one leaves the family, so that a later repeat does not take it for a skipped date. */
async function callOff(tx: Queries, poll: PollRow, { profileId }: Actor): Promise<void> {
  const { id: pollId, groupId } = poll;
  if (!(await isKnown(tx, poll))) return void (await tx.delete(polls).where(eq(polls.id, pollId)));
  await revisePoll(tx, poll, { state: 'cancelled', familyId: null });
  await recordActivity(tx, { kind: 'pollCancelled', groupId, pollId, actorProfileId: profileId });
}

/** The series' coming slot on the day that an occurrence was made for, or else on the day that it was moved to. */
function slotFor(
  { seriesSlot, confirmedStart }: PollRow,
  { recurrence }: Series,
  now: Date,
): number | undefined {
  return [seriesSlot ?? 0, wallOf(Number(confirmedStart), recurrence.zone)]
    .map(midnightOf)
    .flatMap((midnight) => slotsBetween(recurrence, midnight, midnight + DAY))
    .find((slot) => slot > recurrence.first && instantOf(slot, recurrence.zone) > now.getTime());
}

/** Gives an occurrence what its series says, apart from what was changed about it alone. */
async function followSeries(
  tx: Queries,
  poll: PollRow,
  { before, series, slot }: { before?: Series; series: Series; slot: number },
  actor: Actor,
): Promise<void> {
  const options = await loadOptions(tx, poll.id);
  const stored = found(options.find(({ id }) => id === poll.confirmedOptionId));
  // What was changed and then changed back is as the old series had it.
  const follows = (field: string, isAsBefore: boolean): boolean =>
    isAsBefore || !poll.fieldEdits[field] || poll.fieldEdits[field].editId === series.id;
  const isOnTime = !!before && isSameTime(stored, optionAt(before, poll.seriesSlot ?? 0));
  const { start, durationMin, day, days } = optionAt(series, slot);
  const time =
    follows(`${stored.id} time`, isOnTime) && (day && days ? { day, days } : { start, durationMin });
  const { place } = follows(`${stored.id} place`, stored.place === before?.place) ? series : stored;
  const { title } = follows('title', poll.title === before?.title) ? series : poll;
  const { note } = follows('note', poll.note === before?.note) ? series : poll;
  const diff = diffPoll(poll, options, { title, note, changeOptions: [{ id: stored.id, place, ...time }] });
  if (diff.fields.length + diff.changed.length === 0) return;

  const option = diff.changed[0]?.after ?? stored;
  const columns = {
    title,
    note,
    searchWords: pollSearchWords({ title, note }, diff.options),
    fieldEdits: trackEdits(poll, diff, { editId: series.id }),
  };
  if (await isKnown(tx, poll)) {
    await changeMeetup(tx, { ...poll, ...columns }, option, diff, { ...actor, zone: series.recurrence.zone });
  } else {
    await updateOption(tx, option);
    await revisePoll(tx, poll, { ...columns, ...confirmedOn(option, actor.now) });
  }
}

/** Later occurrences on the new series' days keep their answers, or stay skipped. The others are called off. */
async function carryOver(
  tx: Queries,
  later: PollRow[],
  { before, series }: { before?: Series; series?: Series },
  actor: Actor,
): Promise<void> {
  const taken = new Set<number>();
  for (const poll of later) {
    const slot = series && slotFor(poll, series, actor.now);
    const isOn = isComing(poll, actor.now);
    if (series && slot !== undefined && !taken.has(slot)) {
      taken.add(slot);
      await tx.update(polls).set({ seriesId: series.id, seriesSlot: slot }).where(eq(polls.id, poll.id));
      if (isOn) await followSeries(tx, poll, { before, series, slot }, actor);
    } else if (isOn) await callOff(tx, poll, actor);
  }
}

async function insertSeries(
  tx: Queries,
  { groupId, creatorProfileId }: PollRow,
  rules: Template & Pick<Series, 'id' | 'repeat' | 'deletedDays'>,
  now: Date,
): Promise<Series> {
  const limit = pollLimits.repeatsPerGroup;
  const isRunning = and(eq(meetupSeries.groupId, groupId), gt(meetupSeries.dueAt, now));
  if ((await tx.$count(meetupSeries, isRunning)) >= limit)
    throw new HttpError(409, 'tooManyRepeats', { limit });
  const lastSlot = rules.recurrence.first;
  const series = { ...rules, groupId, creatorProfileId, lastSlot, dueAt: now };
  await tx.insert(meetupSeries).values(series);
  return series;
}

async function replaceSeries(
  tx: Queries,
  poll: PollRow,
  input: RepeatInput | undefined,
  actor: Actor,
): Promise<void> {
  const [{ now }, familyId] = [actor, poll.familyId ?? poll.id];
  const isOwnSeries = eq(meetupSeries.id, familyId);
  const [before] = await tx.select().from(meetupSeries).where(isOwnSeries).for('update');
  if (input && poll.state !== 'confirmed') throw new HttpError(409, 'notConfirmed');
  const template = input && templateOf(poll, await loadConfirmedOption(tx, poll), input);
  if (template ? before && repeatsLike(before, poll, template) : !before) return;

  const isLater = and(eq(polls.familyId, familyId), gt(polls.seriesSlot, poll.seriesSlot ?? 0));
  const later = await tx.select().from(polls).where(isLater).orderBy(polls.seriesSlot).for('update');
  await tx.delete(meetupSeries).where(isOwnSeries);
  const deletedDays = before?.deletedDays ?? [];
  const series =
    template &&
    (await insertSeries(tx, poll, { ...template, id: familyId, repeat: input.repeat, deletedDays }, now));
  await carryOver(tx, later, { before, series }, actor);
  await reportChanges(tx, poll, actor, [{ kind: series ? 'repeat' : 'repeatEnded' }]);
  // What was changed about this one is the series' from now on.
  const fieldEdits = Object.fromEntries(
    Object.entries(poll.fieldEdits).map(([field, edit]) => [field, { ...edit, editId: familyId }]),
  );
  const asFirst = series && { familyId, seriesId: familyId, seriesSlot: series.recurrence.first, fieldEdits };
  await revisePoll(tx, poll, asFirst ?? {});
  if (series) await makeOccurrences(tx, series, now);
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
