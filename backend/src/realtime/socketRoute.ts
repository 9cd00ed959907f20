import websocket from '@fastify/websocket';
import { closeCodes, realtimePath, realtimeProtocol } from '@porchlight/common/contracts/realtime';
import { limits } from '@porchlight/common/limits';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { sessionTokenOf } from '../plugins/signedIn';
import { MinuteTally } from '../plugins/tally';
import { Refusal } from '../services/refusal';
import { Connection } from './connection';
import { Connections } from './connections';
import { converse } from './conversation';
import { createFanOut } from './fanOut';
import { startHeartbeat } from './heartbeat';
import { listenForAnnouncements } from './listener';

export async function serveSockets(app: FastifyInstance, context: Context): Promise<void> {
  const connections = new Connections();
  const frames = new MinuteTally();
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
    done(request.ws && request.routeOptions.url !== realtimePath ? new Refusal(404, 'notFound') : undefined),
  );
  app.get(realtimePath, { websocket: true }, (socket, request) => {
    const { viewer } = request;
    const token = sessionTokenOf(request);
    if (!viewer || !token) return socket.close(closeCodes.signedOut);
    if (!listener.isListening()) return socket.close(closeCodes.tryAgain);
    if (!connections.hasRoomFor(viewer.id)) return socket.close(closeCodes.tooMany);
    const connection = new Connection(socket, viewer.id, viewer.sessionId, context.clock);
    connections.add(connection);
    converse(context, connection, token, frames);
  });
}
