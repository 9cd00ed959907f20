import { randomUUID } from 'node:crypto';
import { fieldError } from '@porchlight/common/contracts/errors';
import {
  pollLimits,
  type NewOption,
  type NewPoll,
  type Poll,
  type PollChanges,
} from '@porchlight/common/contracts/polls';
import { hasPassed, optionErrors } from '@porchlight/common/rules/polls';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { found, HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { pollReads } from '../../models/chat';
import { profiles } from '../../models/groups';
import { pollOptions, polls, votes } from '../../models/polls';
import { requireAccess } from '../access';
import { recordActivity } from '../activities';
import { searchWordsOf } from '../search/words';
import type { Viewer } from '../sessions';
import { announcePoll, getPoll, requirePollAccess } from './reading';

interface PollInput {
  field: 'options' | 'addOptions' | 'changeOptions';
  added: NewOption[];
  existing: NewOption[];
  deadline?: string | null;
}

function checkPollInput({ field, added, existing, deadline }: PollInput, now: Date): void {
  const fields: Record<string, string> = {};
  optionErrors(added, existing, now.getTime()).forEach((error, index) => {
    if (error) fields[`${field}.${index}.start`] = fieldError(error);
  });
  if (added.length + existing.length > pollLimits.options)
    fields[field] = fieldError('tooMany', pollLimits.options);
  if (hasPassed(deadline, now.getTime())) fields.deadline = fieldError('timePassed');
  if (Object.keys(fields).length > 0) throw new HttpError(400, 'invalid', { fields });
}

const wordsOf = (title: string, options: NewOption[]): string =>
  searchWordsOf(title, ...options.map(({ place }) => place));

const dateOrNull = (moment: string | null | undefined): Date | null => (moment ? new Date(moment) : null);

async function insertOptions(
  tx: Queries,
  groupId: string,
  pollId: string,
  options: NewOption[],
): Promise<void> {
  if (options.length === 0) return;
  const inserted = await tx
    .insert(pollOptions)
    .values(options.map((option) => ({ ...option, pollId, groupId, start: new Date(option.start) })))
    .onConflictDoNothing()
    .returning({ id: pollOptions.id });
  if (inserted.length < options.length) throw new HttpError(409, 'idTaken');
}

async function checkIsRetry(tx: Queries, viewer: Viewer, groupId: string, pollId: string): Promise<void> {
  const [creator] = await tx
    .select({ userId: profiles.userId, groupId: profiles.groupId })
    .from(polls)
    .innerJoin(profiles, eq(profiles.id, polls.creatorProfileId))
    .where(eq(polls.id, pollId));
  if (creator?.userId !== viewer.id || creator.groupId !== groupId) throw new HttpError(409, 'idTaken');
}

export async function createPoll(
  context: Context,
  viewer: Viewer,
  input: NewPoll,
): Promise<Serializable<Poll>> {
  const { id: pollId = randomUUID(), groupId, title, options, deadline } = input;
  const { profileId } = await requireAccess(context, viewer, { groupId });
  const now = context.clock.now();
  await context.db.transaction(async (tx) => {
    const [created] = await tx
      .insert(polls)
      .values({
        id: pollId,
        groupId,
        creatorProfileId: profileId,
        title,
        deadline: dateOrNull(deadline),
        searchWords: wordsOf(title, options),
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning({ id: polls.id });
    if (!created) return checkIsRetry(tx, viewer, groupId, pollId);
    // Checked only now, since a late retry's options may have passed meanwhile.
    checkPollInput({ field: 'options', added: options, existing: [], deadline }, now);
    await insertOptions(tx, groupId, pollId, options);
    await tx.insert(pollReads).values({ pollId, userId: viewer.id, lastSequence: 0 });
    await recordActivity(tx, { kind: 'pollCreated', groupId, pollId, actorProfileId: profileId });
    await announcePoll(tx, groupId, pollId);
  });
  return getPoll(context, viewer, pollId);
}

type StoredOption = NewOption & { id: string };

const isSameTime = (one: NewOption, other: NewOption): boolean =>
  Date.parse(one.start) === Date.parse(other.start) && one.durationMin === other.durationMin;

/** Removes and changes a poll's options, and gives those that remain. */
async function reviseOptions(
  tx: Queries,
  pollId: string,
  { changeOptions = [], removeOptions = [] }: PollChanges,
  now: Date,
): Promise<StoredOption[]> {
  const rows = await tx.select().from(pollOptions).where(eq(pollOptions.pollId, pollId));
  const options = new Map(
    rows.map(({ id, start, durationMin, place }) => [
      id,
      { id, start: start.toISOString(), durationMin, place },
    ]),
  );
  for (const id of removeOptions) options.delete(found(options.get(id)).id);
  if (removeOptions.length > 0) await tx.delete(pollOptions).where(inArray(pollOptions.id, removeOptions));

  const changed: StoredOption[] = [];
  for (const changes of changeOptions) {
    const before = found(options.get(changes.id));
    const after = { ...before, ...changes };
    await tx
      .update(pollOptions)
      .set({ ...after, start: new Date(after.start) })
      .where(eq(pollOptions.id, after.id));
    if (!isSameTime(before, after)) await tx.delete(votes).where(eq(votes.optionId, after.id));
    options.delete(after.id);
    changed.push(after);
  }
  const existing = [...options.values()];
  checkPollInput({ field: 'changeOptions', added: changed, existing }, now);
  return [...existing, ...changed];
}

export async function updatePoll(
  context: Context,
  viewer: Viewer,
  pollId: string,
  changes: PollChanges,
): Promise<Serializable<Poll>> {
  await requirePollAccess(context, viewer, pollId, 'authorOrOwner');
  await context.db.transaction(async (tx) => {
    const [locked] = await tx.select().from(polls).where(eq(polls.id, pollId)).for('no key update');
    const poll = found(locked);
    if (poll.state !== 'open') throw new HttpError(409, 'pollSettled');

    const existing = await reviseOptions(tx, pollId, changes, context.clock.now());
    const { title = poll.title, addOptions = [] } = changes;
    const added = addOptions.filter(({ id }) => !existing.some((option) => option.id === id));
    if (existing.length + added.length === 0)
      throw new HttpError(400, 'invalid', { fields: { removeOptions: fieldError('tooFew', 1) } });
    const deadline = changes.deadline === undefined ? poll.deadline : dateOrNull(changes.deadline);
    const isMoved = deadline?.getTime() !== poll.deadline?.getTime();
    checkPollInput(
      { field: 'addOptions', added, existing, deadline: isMoved ? changes.deadline : null },
      context.clock.now(),
    );

    await insertOptions(tx, poll.groupId, pollId, added);
    await tx
      .update(polls)
      .set({
        title,
        deadline,
        version: poll.version + 1,
        searchWords: wordsOf(title, [...existing, ...added]),
      })
      .where(eq(polls.id, pollId));
    await announcePoll(tx, poll.groupId, pollId);
  });
  return getPoll(context, viewer, pollId);
}
