import type { Answer, NewAttendance, Poll } from '@porchlight/common/contracts/polls';
import { comingOptions, hasEnded, isSameTime, REMINDER_GAP } from '@porchlight/common/rules/polls';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { attendance, polls } from '../../models/polls';
import { recordActivity } from '../activities';
import { announce, announceChange } from '../announce';
import type { Viewer } from '../sessions';
import { addChatEvents } from './chatEvents';
import { loadConfirmedOption, loadOptions } from './options';
import { getPoll, lockPoll, requirePollAccess } from './reading';
import { remindersReviewed } from './reminders';
import { chosenAtOf, pollWrites } from './voting';

function chatEventOf(before: Answer | undefined, after: Answer): 'droppedOut' | 'rejoined' | undefined {
  if (before === 'yes' && after === 'no') return 'droppedOut';
  return before === 'no' && after === 'yes' ? 'rejoined' : undefined;
}

export async function setAttendance(
  context: Context,
  viewer: Viewer,
  pollId: string,
  { answer, answeredAt, seen }: NewAttendance,
): Promise<Serializable<Poll>> {
  const { profileId } = await requirePollAccess(context, viewer, pollId);
  const [userId, now] = [viewer.id, context.clock.now()];
  const updatedAt = chosenAtOf(answeredAt, now);
  await pollWrites.run(pollId, () =>
    context.db.transaction(async (tx) => {
      const poll = await lockPoll(tx, pollId);
      if (poll.state !== 'confirmed') throw new HttpError(409, 'notConfirmed');
      const option = await loadConfirmedOption(tx, poll);
      if (option.askedAt && (option.askedAt > updatedAt || (seen && !isSameTime(seen, option))))
        throw new HttpError(409, 'timeChanged');
      const [before] = await tx
        .select()
        .from(attendance)
        .where(and(eq(attendance.pollId, pollId), eq(attendance.userId, userId)));
      if (before && before.updatedAt > updatedAt) return;
      await tx
        .insert(attendance)
        .values({ pollId, userId, answer, updatedAt })
        .onConflictDoUpdate({ target: [attendance.pollId, attendance.userId], set: { answer, updatedAt } });
      if (before?.answer === answer) return;

      const [groupId, version] = [poll.groupId, poll.version + 1];
      await tx
        .update(polls)
        .set({ version, ...remindersReviewed(now) })
        .where(eq(polls.id, pollId));
      const frame = { type: 'attendance:update', groupId, pollId, version, userId, answer } as const;
      await announce(tx, { kind: 'frame', to: { groupId }, frame });
      // Everyone's calendar says how many are going.
      await announceChange(
        tx,
        [before?.answer, answer].includes('yes') ? { groupId } : { userId },
        'calendar',
      );
      const kind = chatEventOf(before?.answer, answer);
      if (kind && !hasEnded(option, now.getTime()))
        await addChatEvents(tx, poll, { profileId, language: viewer.language, now }, [{ kind }]);
    }),
  );
  return getPoll(context, viewer, pollId);
}

/** Any member may nudge those who have not answered, and the poll then rests for a day. */
export async function remindUnanswered(
  context: Context,
  viewer: Viewer,
  pollId: string,
): Promise<Serializable<Poll>> {
  const { profileId } = await requirePollAccess(context, viewer, pollId);
  await context.db.transaction(async (tx) => {
    const { groupId, state, confirmedOptionId, deadline, remindedAt, version } = await lockPoll(tx, pollId);
    const now = context.clock.now();
    const options = (await loadOptions(tx, pollId)).filter(({ id }) => id === (confirmedOptionId ?? id));
    if (state === 'cancelled') throw new HttpError(409, 'notConfirmed');
    if (state === 'open' && deadline && deadline <= now) throw new HttpError(409, 'votingClosed');
    if (comingOptions(options, now.getTime()).length === 0) throw new HttpError(409, 'optionPassed');
    if (remindedAt && Number(now) - Number(remindedAt) < REMINDER_GAP)
      throw new HttpError(409, 'remindedToday');

    await tx
      .update(polls)
      .set({ remindedAt: now, version: version + 1 })
      .where(eq(polls.id, pollId));
    await recordActivity(tx, { kind: 'reminderSent', groupId, pollId, version, actorProfileId: profileId });
    await announce(tx, { kind: 'poll', to: { groupId }, id: pollId });
  });
  return getPoll(context, viewer, pollId);
}
