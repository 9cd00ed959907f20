import { closeCodes } from '@porchlight/common/contracts/realtime';
import type { Context } from '../context';
import type { MinuteTally } from '../plugins/tally';
import { answerFrame, refuseAsTooFast } from './answerFrame';
import type { Connection } from './connection';
import { checkSessions } from './heartbeat';

/** With this many frames unanswered the socket is not read, so the rest wait on the client's side. */
const MOST_UNANSWERED = 16;

/** Says hello, then answers a socket's frames one at a time, in order. A user's sockets share one pace. */
export function converse(context: Context, connection: Connection, token: string, frames: MinuteTally): void {
  const { socket } = connection;
  const { clock, settings } = context;
  let turn = Promise.resolve();
  let unanswered = 0;

  function inTurn(step: () => Promise<void>): void {
    if (++unanswered === MOST_UNANSWERED) socket.pause();
    turn = turn
      .then(() => (socket.readyState === socket.OPEN ? step() : undefined))
      .catch(() => socket.close(closeCodes.tryAgain))
      .then(() => {
        if (--unanswered === 0 && socket.isPaused) socket.resume();
      });
  }

  inTurn(async () => {
    // A sign-out announced during the handshake found no socket to close.
    await checkSessions(context, [connection]);
    connection.send({ type: 'hello', serverTime: clock.now().toISOString() });
  });

  socket.on('message', (data) => {
    const excess = frames.add(connection.userId) - settings.WRITES_PER_MINUTE;
    if (excess > settings.WRITES_PER_MINUTE) return socket.close(closeCodes.tooMany);
    inTurn(async () => {
      const text = String(data);
      const answer = excess > 0 ? refuseAsTooFast(text) : await answerFrame(context, token, text);
      connection.send(answer);
      if (answer.type === 'chat:refused' && answer.status === 401) socket.close(closeCodes.signedOut);
    });
  });
}
