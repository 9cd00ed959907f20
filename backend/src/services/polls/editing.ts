import type { Poll, PollChanges } from '@porchlight/common/contracts/polls';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { iso, jsonOf, prepared, type RowOf } from '../../database/sql';
import { HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { profiles } from '../../models/groups';
import { pollOptions, polls, votes } from '../../models/polls';
import { membershipIn, ofMembership, readWithAccess, type Access } from '../access';
import { recordActivity } from '../activities';
import type { Viewer } from '../sessions';
import { changeMeetup } from './changeMeetup';
import { checkDiff, diffPoll, trackEdits, type PollDiff } from './changes';
import type { Actor } from './chatEvents';
import { memberMaySettle } from './conditions';
import { insertOptions, pollSearchWords, updateOption, type Option } from './options';
import { byCreator, getPoll, lockPoll, revisePoll, type PollRow } from './reading';

const pollToEdit = prepared('poll_to_edit', (db) => {
  const { id, start, durationMin, day, days, place } = pollOptions;
  return db
    .select({
      poll: polls,
      options: sql<Option[]>`(
        select json_agg(${jsonOf({ id, start: iso(start), durationMin, day, days, place })})
        from ${pollOptions} where ${pollOptions.pollId} = ${polls.id})`,
      groupId: polls.groupId,
      authorUserId: profiles.userId,
      maySettle: ofMembership<boolean>(polls.groupId, memberMaySettle),
      membership: membershipIn(polls.groupId),
    })
    .from(polls)
    .leftJoin(profiles, byCreator)
    .where(eq(polls.id, sql.placeholder('pollId')));
});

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

function checkRight(
  viewer: Viewer,
  { role, record: { poll, maySettle, authorUserId } }: Access<Omit<RowOf<typeof pollToEdit>, 'membership'>>,
  changes: PollChanges,
  now: Date,
): void {
  if (poll.state === 'confirmed' && !maySettle) throw new HttpError(403, 'ownerOnly');
  if (role !== 'owner' && authorUserId !== viewer.id) {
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
  const isClosed = poll.deadline && poll.deadline <= now;
  if (isClosed || (added.length === 0 && !changed.some(({ isMoved }) => isMoved))) return;
  const { id: pollId, groupId, version } = poll;
  await recordActivity(tx, { kind: 'optionsAdded', groupId, pollId, version, actorProfileId: profileId });
}

/** False if the poll was revised between the read and the write. */
async function tryEdit(
  context: Context,
  viewer: Viewer,
  pollId: string,
  changes: PollChanges,
): Promise<boolean> {
  const access = await readWithAccess(context, viewer, pollToEdit, { pollId });
  const { poll, options } = access.record;
  const now = context.clock.now();
  checkRight(viewer, access, changes, now);
  const diff = diffPoll(poll, options, changes);
  if ([diff.fields, diff.added, diff.changed, diff.removedIds].flat().length === 0) return true;

  const { title = poll.title, note = poll.note, deadline = poll.deadline?.toISOString() } = changes;
  const zone = poll.zone ?? changes.zone ?? viewer.zone;
  const actor = { profileId: access.profileId, language: viewer.language, now, zone };
  const columns = {
    title,
    note,
    fieldEdits: trackEdits(poll, diff, changes),
    zone: poll.zone ?? changes.zone ?? null,
    searchWords: pollSearchWords({ title, note }, diff.options),
  };
  const chosen = diff.options.find(({ id }) => id === poll.confirmedOptionId);
  if (chosen) return changeMeetup(context.db, { ...poll, ...columns }, chosen, diff, actor);

  checkDiff(diff, deadline, now);
  return context.db.transaction(async (tx) => {
    const locked = await lockPoll(tx, pollId);
    if (locked.revision !== poll.revision) return false;
    const revised = { ...columns, deadline: deadline ? new Date(deadline) : null };
    await changeOpenOptions(tx, { ...locked, ...revised }, diff, actor);
    await revisePoll(tx, locked, revised);
    return true;
  });
}

export async function updatePoll(
  context: Context,
  viewer: Viewer,
  pollId: string,
  changes: PollChanges,
): Promise<Serializable<Poll>> {
  for (;;) if (await tryEdit(context, viewer, pollId, changes)) return getPoll(context, viewer, pollId);
}
