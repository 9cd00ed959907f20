import type { ServerFrame } from '@porchlight/common/contracts/realtime';
import type { WebSocket } from 'ws';

/** A client this far behind has stopped reading. It catches up by fetching when it reconnects. */
const MOST_UNSENT_BYTES = 256 * 1024;

export interface Connection {
  socket: WebSocket;
  userId: string;
  sessionId: string;
}

function sendText(socket: WebSocket, text: string): void {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  else socket.send(text);
}

export const sendFrame = (socket: WebSocket, frame: ServerFrame): void =>
  sendText(socket, JSON.stringify(frame));

/** The sockets open on this server. */
export class Connections {
  private readonly byUser = new Map<string, Set<Connection>>();

  add(connection: Connection): void {
    const own = this.byUser.get(connection.userId) ?? new Set();
    this.byUser.set(connection.userId, own.add(connection));
    connection.socket.once('close', () => {
      own.delete(connection);
      if (own.size === 0) this.byUser.delete(connection.userId);
    });
  }

  get isEmpty(): boolean {
    return this.byUser.size === 0;
  }

  of(userId: string): Iterable<Connection> {
    return this.byUser.get(userId) ?? [];
  }

  *all(): Generator<Connection> {
    for (const own of this.byUser.values()) yield* own;
  }

  send(userIds: string[], frame: ServerFrame): void {
    const text = JSON.stringify(frame);
    for (const userId of userIds) for (const { socket } of this.of(userId)) sendText(socket, text);
  }
}
