import type { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@porchlight/common/durations';
import type { FastifyInstance } from 'fastify';

const READ_PER_TURN = 10;
const MAX_WAIT = SECOND;

/**
 * Node accepts one connection in each turn of the event loop, so whoever connects just behind one client's burst
 * would wait for most of its work. Instead, a burst is accepted unread while turns are short, then read newest first.
 */
export function acceptBurstsFirst({ server }: FastifyInstance): void {
  const unread: Socket[] = [];

  async function readInTurns(): Promise<void> {
    const deadline = performance.now() + MAX_WAIT;
    let seen = 0;
    while (unread.length > 0) {
      await setImmediate();
      const isOverdue = performance.now() > deadline;
      if (isOverdue || unread.length === seen)
        for (const socket of unread.splice(isOverdue ? 0 : -READ_PER_TURN)) socket.resume();
      seen = unread.length;
    }
  }

  server.on('connection', (socket: Socket) => {
    // The HTTP server has asked to start reading on the next tick, which would undo an earlier pause.
    process.nextTick(() => socket.pause());
    if (unread.push(socket) === 1) void readInTurns();
  });
}
