import websocket from '@fastify/websocket';
import { closeCodes, realtimePath, realtimeProtocol } from '@porchlight/common/contracts/realtime';
import { limits } from '@porchlight/common/limits';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../lib/errors';
import { sessionTokenOf } from '../plugins/auth';
import { RateCounter } from '../plugins/rateLimit';
import { Connection, Connections } from './connections';
import { createFanOut } from './fanOut';
import { refuseAsTooFast, replyToFrame } from './frames';
import { checkSessions, startHeartbeat } from './heartbeat';
import { listenForAnnouncements } from './listener';

/** With this many frames unanswered the socket is not read, so the rest wait on the client's side. */
const MAX_UNANSWERED = 16;

/** Says hello, then answers a socket's frames one at a time, in order. A user's sockets share one rate limit. */
function handleSocket(context: Context, connection: Connection, token: string, frames: RateCounter): void {
  const { socket } = connection;
  const { clock, settings } = context;
  let turn = Promise.resolve();
  let unanswered = 0;

  function inTurn(step: () => Promise<void>): void {
    if (++unanswered === MAX_UNANSWERED) socket.pause();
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
      const answer = excess > 0 ? refuseAsTooFast(text) : await replyToFrame(context, token, text);
      connection.send(answer);
      if (answer.type === 'chat:refused' && answer.status === 401) socket.close(closeCodes.signedOut);
    });
  });
}

export async function serveSockets(app: FastifyInstance, context: Context): Promise<void> {
  const connections = new Connections();
  const frames = new RateCounter();
  const listener = await listenForAnnouncements(context, {
    onAnnouncement: createFanOut(context, connections),
    onBreak: () => connections.makeAllCatchUp(),
  });
  const stopHeartbeat = startHeartbeat(context, connections);
  app.addHook('onClose', async () => {
    stopHeartbeat();
    await listener.stop();
  });

  await app.register(websocket, {
    options: { maxPayload: limits.socketFrameBytes, handleProtocols: () => realtimeProtocol },
    // An oversized or broken frame is the client's fault, and the library has already named it in a close code.
    errorHandler: (_, socket) => socket.close(closeCodes.tryAgain),
  });
  // The library would open a socket on any route, an open one too, before closing it.
  app.addHook('onRequest', (request, _, done) =>
    done(
      request.ws && request.routeOptions.url !== realtimePath ? new HttpError(404, 'notFound') : undefined,
    ),
  );
  app.get(realtimePath, { websocket: true }, (socket, request) => {
    const { viewer } = request;
    const token = sessionTokenOf(request);
    if (!viewer || !token) return socket.close(closeCodes.signedOut);
    if (!listener.isListening()) return socket.close(closeCodes.tryAgain);
    if (!connections.hasRoomFor(viewer.id)) return socket.close(closeCodes.tooMany);
    const connection = new Connection(socket, viewer.id, viewer.sessionId, context.clock);
    connections.add(connection);
    handleSocket(context, connection, token, frames);
  });
}
