import type { Page } from '@porchlight/common/contracts/paging';
import type { Poll, SharedPoll } from '@porchlight/common/contracts/polls';
import type { AttendanceFrame, VoteFrame } from '@porchlight/common/contracts/realtime';
import { withAttendance, withVote } from '@porchlight/common/rules/polls';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { allItems, onEachPage, patchCache, type DataKey } from './client/queries';

type PollPages = InfiniteData<Page<Poll>>;

export const pollKeys = {
  list: (groupId: string): DataKey => ['polls', groupId, 'list'],
  one: (groupId: string, pollId: string): DataKey => ['polls', groupId, pollId],
  openOptions: ['polls', null, 'openOptions'] satisfies DataKey,
};

export function listedPoll(client: QueryClient, groupId: string, pollId: string): Poll | undefined {
  const list = client.getQueryData<PollPages>(pollKeys.list(groupId));
  return list && allItems(list).find(({ id }) => id === pollId);
}

/** Changes a poll wherever it is cached. */
export function patchPoll(
  client: QueryClient,
  groupId: string,
  pollId: string,
  change: (poll: Poll) => Poll,
): void {
  patchCache(client, pollKeys.one(groupId, pollId), change);
  patchCache(
    client,
    pollKeys.list(groupId),
    onEachPage<Poll>((polls) => polls.map((poll) => (poll.id === pollId ? change(poll) : poll))),
  );
}

function withNewPoll(list: PollPages, poll: Poll): PollPages {
  const [first, ...rest] = list.pages;
  if (!first || allItems(list).some(({ id }) => id === poll.id)) return list;
  const items = [poll, ...first.items].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  const belongsToLaterPage = first.nextCursor !== null && items.at(-1) === poll;
  return belongsToLaterPage ? list : { ...list, pages: [{ ...first, items }, ...rest] };
}

/** Takes in a poll from a reply or a frame, unless a later version got here first. */
export function acceptPoll(client: QueryClient, poll: SharedPoll | Poll): void {
  patchPoll(client, poll.groupId, poll.id, (known) =>
    known.version > poll.version ? known : { ...known, ...poll },
  );
  patchCache<PollPages>(client, pollKeys.list(poll.groupId), (list) =>
    withNewPoll(list, { readUpTo: null, unreadCount: 0, lastSequence: 0, ...poll }),
  );
}

export function acceptVote(client: QueryClient, vote: VoteFrame): void {
  patchPoll(client, vote.groupId, vote.pollId, (known) =>
    known.version >= vote.version ? known : { ...withVote(known, vote), version: vote.version },
  );
}

export function acceptAttendance(client: QueryClient, frame: AttendanceFrame): void {
  patchPoll(client, frame.groupId, frame.pollId, (known) =>
    known.version >= frame.version ? known : { ...withAttendance(known, frame), version: frame.version },
  );
}
