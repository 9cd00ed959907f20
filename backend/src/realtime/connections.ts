import type { WebSocket } from '@fastify/websocket';
import { closeCodes, type ServerFrame } from '@porchlight/common/contracts/realtime';
import type { Clock } from '../context';
import type { Serializable } from '../lib/serializable';

/** A client this far behind has stopped reading. It catches up by fetching when it reconnects. */
const MAX_UNSENT_BYTES = 256 * 1024;

const asText = { binary: false };

const encodeFrame = (frame: Serializable<ServerFrame>): Buffer => Buffer.from(JSON.stringify(frame));

/** One signed-in socket. It holds no timer, so an idle one costs only its memory. */
export class Connection {
  /** By the server's clock, as last read from the database. */
  sessionEndsAt = Infinity;
  private wasHeard = true;

  constructor(
    readonly socket: WebSocket,
    readonly userId: string,
    readonly sessionId: string,
    private readonly clock: Clock,
  ) {
    const markAlive = (): void => {
      this.wasHeard = true;
      // The library answers pings by itself, which fills the buffer like any frame of ours.
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    };
    socket.on('message', markAlive).on('ping', markAlive).on('pong', markAlive);
  }

  send(frame: Serializable<ServerFrame>): void {
    this.sendEncoded(encodeFrame(frame));
  }

  sendEncoded(frame: Buffer): void {
    this.closeIfSignedOut();
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(frame, asText);
  }

  closeIfSignedOut(): void {
    if (this.sessionEndsAt <= this.clock.now().getTime()) this.socket.close(closeCodes.signedOut);
  }

  /** Drops the socket if it said nothing since the last beat. */
  beat(): void {
    if (!this.wasHeard) return this.socket.terminate();
    this.wasHeard = false;
    this.socket.ping();
  }
}

const MAX_PER_USER = 200;

/** The sockets open on this server. */
export class Connections {
  private readonly byUser = new Map<string, Set<Connection>>();

  hasRoomFor(userId: string): boolean {
    return (this.byUser.get(userId)?.size ?? 0) < MAX_PER_USER;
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

  has(userId: string): boolean {
    return this.byUser.has(userId);
  }

  of(userId: string): Iterable<Connection> {
    return this.byUser.get(userId) ?? [];
  }

  *all(): Generator<Connection> {
    for (const own of this.byUser.values()) yield* own;
  }

  send(userIds: string[], frame: Serializable<ServerFrame>): void {
    const encoded = encodeFrame(frame);
    for (const userId of userIds) for (const connection of this.of(userId)) connection.sendEncoded(encoded);
  }

  /** For when an event may have been lost: a client that reconnects fetches everything again. */
  makeAllCatchUp(): void {
    for (const { socket } of this.all()) socket.close(closeCodes.tryAgain);
  }
}
