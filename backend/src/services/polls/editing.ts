import { randomUUID } from 'node:crypto';
import type { Poll, PollChanges } from '@porchlight/common/contracts/polls';
import { DAY } from '@porchlight/common/durations';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { attendance, pollOptions, votes } from '../../models/polls';
import { recordActivity } from '../activities';
import { dateOf, wallOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';
import { checkDiff, diffPoll, trackEdits, type ChangedOption, type PollDiff } from './changes';
import { reportChanges, type Actor, type ChangeEvent } from './chatEvents';
import { insertOptions, loadOptions, pollSearchWords, timeOf, updateOption, type Option } from './options';
import { getPoll, lockPoll, requirePollAccess, revisePoll, type PollAccess, type PollRow } from './reading';
import { requireRightToSettle } from './settling';

/** Whether a request only adds dates, or corrects those that an earlier try of the same edit added. */
function isSuggestion({ fieldEdits }: PollRow, changes: PollChanges): boolean {
  const { title, note, deadline, addOptions, changeOptions = [], removeOptions = [], editId } = changes;
  const ids = [...changeOptions.map(({ id }) => id), ...removeOptions];
  return (
    !!addOptions &&
    [title, note, deadline].every((field) => field === undefined) &&
    ids.every((id) => editId && fieldEdits[`${id} time`]?.editId === editId)
  );
}

async function checkRight(
  tx: Queries,
  viewer: Viewer,
  access: PollAccess,
  poll: PollRow,
  changes: PollChanges,
  now: Date,
): Promise<void> {
  if (poll.state === 'confirmed') return requireRightToSettle(tx, viewer, access);
  if (access.role !== 'owner' && access.record.authorUserId !== viewer.id) {
    if (!isSuggestion(poll, changes)) throw new HttpError(403, 'authorOnly');
    if (poll.deadline && poll.deadline <= now) throw new HttpError(409, 'votingClosed');
  }
  if (poll.state === 'cancelled') throw new HttpError(409, 'pollSettled');
}

async function changeOpenOptions(
  tx: Queries,
  poll: PollRow,
  { added, changed, removedIds }: PollDiff,
  { profileId, now }: Actor,
): Promise<void> {
  if (removedIds.length > 0) await tx.delete(pollOptions).where(inArray(pollOptions.id, removedIds));
  for (const { after, isMoved } of changed) {
    await updateOption(tx, after, isMoved ? now : undefined);
    if (isMoved) await tx.delete(votes).where(eq(votes.optionId, after.id));
  }
  await insertOptions(tx, poll, added, now);
  if (added.length === 0 && !changed.some(({ isMoved }) => isMoved)) return;
  const { id: pollId, groupId, version } = poll;
  await recordActivity(tx, { kind: 'optionsAdded', groupId, pollId, version, actorProfileId: profileId });
}

function isNewDay({ before, after }: ChangedOption, zone: string | null): boolean {
  // Without a zone, nobody knows where midnight falls.
  if (!zone) return Math.abs(Date.parse(after.start) - Date.parse(before.start)) >= DAY / 2;
  const dayOf = ({ day, start }: Option): string => day ?? dateOf(wallOf(Date.parse(start), zone));
  return dayOf(before) !== dayOf(after);
}

/** Everyone is asked again. The votes stay with the date that they were for, on a copy of the option. */
async function moveToNewDay(
  tx: Queries,
  poll: PollRow,
  { before, after }: ChangedOption,
  now: Date,
): Promise<void> {
  await updateOption(tx, after, now);
  await tx.delete(attendance).where(eq(attendance.pollId, poll.id));
  if ((await tx.$count(votes, eq(votes.optionId, before.id))) === 0) return;
  const voted = { ...before, id: randomUUID() };
  await insertOptions(tx, poll, [voted]);
  await tx.update(votes).set({ optionId: voted.id }).where(eq(votes.optionId, before.id));
}

/** Stores the meetup's option, and gives all that the request changes. */
async function changeMeetup(
  tx: Queries,
  poll: PollRow,
  { fields, changed: [change] }: PollDiff,
  { title = poll.title, zone }: PollChanges,
  now: Date,
): Promise<ChangeEvent[]> {
  const events: ChangeEvent[] = fields.includes('title') ? [{ kind: 'title', title }] : [];
  if (change) {
    const { before, after, isMoved } = change;
    const kind = isNewDay(change, zone ?? poll.zone) ? 'day' : 'time';
    if (kind === 'day') await moveToNewDay(tx, poll, change, now);
    else await updateOption(tx, after);
    if (isMoved) events.push({ kind, ...timeOf(after) });
    if (before.place !== after.place) events.push({ kind: 'place', place: after.place });
  }
  if (fields.includes('note')) events.push({ kind: 'note' });
  return events;
}

/** A meetup's other options and its deadline are the record of its vote, which stays as it was. */
function checkMeetupDiff(poll: PollRow, diff: PollDiff, now: Date): void {
  const { fields, added, changed, removedIds } = diff;
  const changesOthers = changed.some(({ after }) => after.id !== poll.confirmedOptionId);
  if (changesOthers || added.length + removedIds.length > 0 || fields.includes('deadline'))
    throw new HttpError(409, 'pollSettled');
  checkDiff({ ...diff, options: diff.options.filter(({ id }) => id === poll.confirmedOptionId) }, null, now);
}

export async function updatePoll(
  context: Context,
  viewer: Viewer,
  pollId: string,
  changes: PollChanges,
): Promise<Serializable<Poll>> {
  const access = await requirePollAccess(context, viewer, pollId);
  await context.db.transaction(async (tx) => {
    const poll = await lockPoll(tx, pollId);
    const now = context.clock.now();
    await checkRight(tx, viewer, access, poll, changes, now);
    const diff = diffPoll(poll, await loadOptions(tx, pollId), changes);
    if ([diff.fields, diff.added, diff.changed, diff.removedIds].flat().length === 0) return;

    const fieldEdits = trackEdits(poll, diff, changes);
    const { title = poll.title, note = poll.note, deadline = poll.deadline?.toISOString() } = changes;
    const actor = { profileId: access.profileId, language: viewer.language, now };
    const chosen = diff.options.find(({ id }) => id === poll.confirmedOptionId);
    const columns = {
      title,
      note,
      fieldEdits,
      zone: poll.zone ?? changes.zone ?? null,
      searchWords: pollSearchWords({ title, note }, diff.options),
    };
    if (chosen) {
      checkMeetupDiff(poll, diff, now);
      const events = await changeMeetup(tx, poll, diff, changes, now);
      await revisePoll(tx, poll, { ...columns, confirmedStart: new Date(chosen.start), remindersDueAt: now });
      await reportChanges(tx, { ...poll, ...columns }, actor, events);
    } else {
      checkDiff(diff, deadline, now);
      await changeOpenOptions(tx, poll, diff, actor);
      await revisePoll(tx, poll, { ...columns, deadline: deadline ? new Date(deadline) : null });
    }
  });
  return getPoll(context, viewer, pollId);
}
