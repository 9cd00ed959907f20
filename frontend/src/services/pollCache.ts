import type { GroupSummary } from '@porchlight/common/contracts/groups';
import type { Page } from '@porchlight/common/contracts/paging';
import type { Poll, SharedPoll } from '@porchlight/common/contracts/polls';
import type { AttendanceFrame, VoteFrame } from '@porchlight/common/contracts/realtime';
import { voterIds, withAttendance, withVote } from '@porchlight/common/rules/polls';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { serverNow } from '../utils/serverClock';
import { allItems, onEachPage, patchCache, type DataKey } from './client/queries';
import { groupsKey } from './groups';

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

/** Its place does not matter, since the list is sorted as it is drawn. */
function withNewPoll(list: PollPages, poll: Poll): PollPages {
  const [first, ...rest] = list.pages;
  if (!first || allItems(list).some(({ id }) => id === poll.id)) return list;
  return { ...list, pages: [{ ...first, items: [poll, ...first.items] }, ...rest] };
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

/** Takes in the reply to my vote or attendance, after which Groups no longer asks for it. */
export function acceptMyAnswer(client: QueryClient, myId: string, poll: Poll): void {
  acceptPoll(client, poll);
  const asking = poll.state === 'open' ? 'needsVote' : 'needsAnswer';
  if (asking === 'needsVote' && !voterIds(poll, serverNow()).has(myId)) return;
  patchCache<GroupSummary[]>(client, groupsKey, (groups) =>
    groups.map((group) => ({ ...group, [asking]: group[asking].filter(({ pollId }) => pollId !== poll.id) })),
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
