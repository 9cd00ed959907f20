import { SECOND } from '@porchlight/common/durations';
import type { Context } from '../context';
import { endsOfSessions } from '../services/sessions';
import type { Connection, Connections } from './connections';

export const HEARTBEAT_INTERVAL = 30 * SECOND;

/** Closes those whose session has expired or been revoked, with one query for them all. */
export async function checkSessions(context: Context, connections: Connection[]): Promise<void> {
  const ends = await endsOfSessions(
    context,
    connections.map(({ sessionId }) => sessionId),
  );
  for (const connection of connections) {
    connection.sessionEndsAt = ends.get(connection.sessionId) ?? 0;
    connection.closeIfSignedOut();
  }
}

/** One timer serves every socket. Gives back a function that stops it. */
export function startHeartbeat(context: Context, connections: Connections): () => void {
  const timer = setInterval(() => {
    if (connections.isEmpty) return;
    const all = [...connections.all()];
    for (const connection of all) connection.beat();
    checkSessions(context, all).catch((error: unknown) =>
      context.log.warn({ err: error }, 'The sessions of open sockets could not be checked'),
    );
  }, HEARTBEAT_INTERVAL);
  return () => clearInterval(timer);
}
