import { globalAgent } from 'node:http';
import { mockSockets } from './native/webSocket';

/** Runs the steps with the phone's network gone: its sockets drop, and no request leaves it. */
export async function whileOffline(steps: () => Promise<unknown>) {
  const connections = jest
    .spyOn(globalAgent as any, 'createConnection')
    .mockImplementation((_, done: any) => void process.nextTick(done, new Error('The network is down.')));
  mockSockets.areCut = true;
  mockSockets.open.forEach((socket) => socket.terminate());
  try {
    await steps();
  } finally {
    mockSockets.areCut = false;
    connections.mockRestore();
  }
}
