import { closeCodes, type ServerFrame } from '@porchlight/common/contracts/realtime';
import { SECOND } from '@porchlight/common/durations';
import type { Context } from '../context';
import type { Serializable } from '../lib/serializable';
import { readersOf, userIdsOf, type Announcement } from '../services/announce';
import { findMessage } from '../services/chat/history';
import { findSharedPoll } from '../services/polls/reading';
import { NO_BLOCKS, type Blocker } from '../services/visibility';
import type { Connections } from './connections';

const MAX_WAITING = 10_000;
const MAX_WAIT = 15 * SECOND;

type NotificationInput = Exclude<Announcement, { kind: 'signedOut' }>;

interface Delivery {
  userIds: string[];
  frame: Serializable<ServerFrame> | undefined;
}

async function frameOf(
  context: Context,
  news: Extract<Announcement, { id: string }>,
  reader: Blocker,
): Promise<Delivery['frame']> {
  if (news.kind === 'message') {
    const message = await findMessage(context, news.id, reader);
    return message && { type: 'chat:new', message };
  }
  const poll = await findSharedPoll(context, news.id, reader);
  return poll && { type: 'poll:state', groupId: poll.groupId, pollId: poll.id, state: poll.state, poll };
}

/** A record is read once for all who have blocked nobody, and again for each of the others who is connected. */
async function deliveriesOf(
  context: Context,
  connections: Connections,
  news: NotificationInput,
): Promise<Delivery[]> {
  if (news.kind === 'frame') return [{ userIds: await userIdsOf(context, news.to), frame: news.frame }];
  const [readers, frame] = await Promise.all([
    readersOf(context, news.to),
    frameOf(context, news, NO_BLOCKS),
  ]);
  const shared: Delivery = { userIds: [], frame };
  const own: Promise<Delivery>[] = [];
  for (const reader of readers.filter(({ userId }) => connections.has(userId))) {
    if (reader.blockedProfileIds.length === 0) shared.userIds.push(reader.userId);
    else own.push(frameOf(context, news, reader).then((seen) => ({ userIds: [reader.userId], frame: seen })));
  }
  return [shared, ...(await Promise.all(own))];
}

/**
 * Passes announcements on to the sockets on this server that may hear them. Their reads overlap, but frames
 * leave in the order of the commits, which is the same on every server.
 */
export function createFanOut(
  context: Context,
  connections: Connections,
): (announcement: Announcement) => void {
  const emptyLine = () => ({ last: Promise.resolve(), waiting: 0 });
  let line = emptyLine();

  function dropQueue(error: unknown): void {
    context.log.warn({ err: error }, 'Events could not be passed on, so clients will catch up');
    line = emptyLine();
    connections.makeAllCatchUp();
  }

  async function deliver(news: NotificationInput): Promise<void> {
    const joined = line;
    const fail = (error?: unknown): void => void (line === joined && dropQueue(error));
    const timer = setTimeout(fail, MAX_WAIT).unref();
    joined.waiting += 1;
    try {
      const [deliveries] = await Promise.all([deliveriesOf(context, connections, news), joined.last]);
      for (const { userIds, frame } of deliveries)
        if (frame && line === joined) connections.send(userIds, frame);
    } catch (error) {
      fail(error);
    } finally {
      joined.waiting -= 1;
      clearTimeout(timer);
    }
  }

  return (announcement) => {
    if (connections.isEmpty) return;
    if (announcement.kind === 'signedOut') {
      for (const { socket, sessionId } of connections.of(announcement.userId)) {
        if (sessionId === (announcement.sessionId ?? sessionId)) socket.close(closeCodes.signedOut);
      }
    } else if (line.waiting < MAX_WAITING) {
      line.last = deliver(announcement);
    } else {
      dropQueue(new RangeError('Too many events are waiting.'));
    }
  };
}
