import websocket from '@fastify/websocket';
import { closeCodes, realtimePath, realtimeProtocol } from '@porchlight/common/contracts/realtime';
import { limits } from '@porchlight/common/limits';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { Connections, sendFrame } from './connections';
import { fanOut } from './fanOut';
import { listenForAnnouncements } from './listener';

export async function serveSockets(app: FastifyInstance, context: Context): Promise<void> {
  const connections = new Connections();
  const makeClientsCatchUp = (): void => {
    for (const { socket } of connections.all()) socket.close(closeCodes.tryAgain);
  };
  const listener = await listenForAnnouncements(context, {
    onAnnouncement: (announcement) =>
      void fanOut(context, connections, announcement).catch(makeClientsCatchUp),
    onBreak: makeClientsCatchUp,
  });
  app.addHook('onClose', () => listener.stop());

  await app.register(websocket, {
    options: { maxPayload: limits.socketFrameBytes, handleProtocols: () => realtimeProtocol },
  });
  app.get(realtimePath, { websocket: true, schema: { hide: true } }, (socket, { viewer }) => {
    if (!viewer || !listener.isListening()) return socket.close(closeCodes.tryAgain);
    connections.add({ socket, userId: viewer.id, sessionId: viewer.sessionId });
    const serverTime = (): string => context.clock.now().toISOString();
    socket.on('message', () => sendFrame(socket, { type: 'pong', serverTime: serverTime() }));
    sendFrame(socket, { type: 'hello', serverTime: serverTime() });
  });
}
