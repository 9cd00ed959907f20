import type { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@porchlight/common/durations';
import type { FastifyInstance } from 'fastify';

const READ_PER_TURN = 30;
const MAX_WAIT = SECOND;
/** In milliseconds. Once other work makes turns this long, holding every connection back gains nothing. */
const LONG_TURN = 8;

/**
 * Node accepts one connection in each turn of the event loop, so whoever connects just behind one client's burst
 * would wait for most of its work. Instead, a burst is accepted unread while turns are short, then read from
 * both ends, where those who came just before or after it are.
 */
export function acceptBurstsFirst({ server }: FastifyInstance): void {
  const unread: Socket[] = [];

  async function readInTurns(): Promise<void> {
    const deadline = performance.now() + MAX_WAIT;
    let seen = 0;
    while (unread.length > 0) {
      const turnStart = performance.now();
      await setImmediate();
      const now = performance.now();
      const isBurstOver = unread.length === seen;
      const count =
        now > deadline ? Infinity : isBurstOver ? READ_PER_TURN : Number(now - turnStart > LONG_TURN);
      for (let read = 0; read < count && unread.length > 0; read++)
        (read % 2 ? unread.shift() : unread.pop())?.resume();
      seen = unread.length;
    }
  }

  server.on('connection', (socket: Socket) => {
    // The HTTP server has asked to start reading on the next tick, which would undo an earlier pause.
    process.nextTick(() => socket.pause());
    if (unread.push(socket) === 1) void readInTurns();
  });
}
