import { closeCodes } from '@porchlight/common/contracts/realtime';
import type { Context } from '../context';
import type { Announcement } from '../services/announce';
import { userIdsOf } from '../services/audience';
import type { Connections } from './connections';

/** Passes an announcement on to the sockets on this server that may hear it. */
export async function fanOut(
  context: Context,
  connections: Connections,
  announcement: Announcement,
): Promise<void> {
  if (connections.isEmpty) return;
  if (announcement.kind === 'frame') {
    connections.send(await userIdsOf(context, announcement.to), announcement.frame);
    return;
  }
  for (const { socket, sessionId } of connections.of(announcement.userId)) {
    if (sessionId === (announcement.sessionId ?? sessionId)) socket.close(closeCodes.signedOut);
  }
}
