import { closeCodes, type ServerFrame } from '@porchlight/common/contracts/realtime';
import type { Outgoing } from '../services/outgoing';
import { encodeFrame, type Connection } from './connection';

const MOST_PER_USER = 200;

/** The sockets open on this server. */
export class Connections {
  private readonly byUser = new Map<string, Set<Connection>>();

  hasRoomFor(userId: string): boolean {
    return (this.byUser.get(userId)?.size ?? 0) < MOST_PER_USER;
  }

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

  send(userIds: string[], frame: Outgoing<ServerFrame>): void {
    const encoded = encodeFrame(frame);
    for (const userId of userIds) for (const connection of this.of(userId)) connection.sendEncoded(encoded);
  }

  /** For when an event may have been lost: a client that reconnects fetches everything again. */
  makeAllCatchUp(): void {
    for (const { socket } of this.all()) socket.close(closeCodes.tryAgain);
  }
}
