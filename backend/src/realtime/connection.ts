import type { WebSocket } from '@fastify/websocket';
import { closeCodes, type ServerFrame } from '@porchlight/common/contracts/realtime';
import type { Clock } from '../context';
import type { Outgoing } from '../services/outgoing';

/** A client this far behind has stopped reading. It catches up by fetching when it reconnects. */
const MOST_UNSENT_BYTES = 256 * 1024;

const asText = { binary: false };

export const encodeFrame = (frame: Outgoing<ServerFrame>): Buffer => Buffer.from(JSON.stringify(frame));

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
    const hear = (): void => {
      this.wasHeard = true;
      // The library answers pings by itself, which fills the buffer like any frame of ours.
      if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
    };
    socket.on('message', hear).on('ping', hear).on('pong', hear);
  }

  send(frame: Outgoing<ServerFrame>): void {
    this.sendEncoded(encodeFrame(frame));
  }

  sendEncoded(frame: Buffer): void {
    this.closeIfSignedOut();
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) this.socket.terminate();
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
