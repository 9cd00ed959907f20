import type { ServerFrame } from '@porchlight/common/contracts/realtime';
import type { QueryClient } from '@tanstack/react-query';
import { noteServerTime } from '../../utils/serverClock';
import { acceptMessage, acceptReadMarker } from '../chat';
import { acceptPoll, acceptVote, pollKeys } from '../pollCache';
import { refresh } from '../queries';
import { markStale } from '../staleness';

/** Keeps the cache in step with one frame. */
export function applyFrame(client: QueryClient, myId: string, frame: ServerFrame): void {
  switch (frame.type) {
    case 'hello':
      noteServerTime(frame.serverTime);
      return void markStale(client);
    case 'pong':
      return noteServerTime(frame.serverTime);
    case 'changed':
      // Only present members' votes count.
      if (frame.topics.includes('members'))
        return void refresh(client, [...frame.topics, 'polls'], frame.groupId);
      return void refresh(client, frame.topics, frame.groupId);
    case 'chat:new':
    case 'chat:ack':
      return acceptMessage(client, myId, frame.message);
    case 'chat:read':
      return acceptReadMarker(client, frame);
    case 'vote:update':
      if (frame.userId === myId) void refresh(client, ['calendar']);
      return acceptVote(client, frame);
    case 'poll:state':
      void client.invalidateQueries({ queryKey: pollKeys.openOptions });
      return acceptPoll(client, frame.poll);
  }
}
