import { once } from 'node:events';
import { realtimePath, type ServerFrame } from '@porchlight/common/contracts/realtime';
import { WebSocket } from 'ws';

export async function openSocket(serverUrl: string, token: string) {
  const ws = new WebSocket(serverUrl.replace('http', 'ws') + realtimePath, {
    headers: { authorization: `Bearer ${token}` },
  });
  /** Received, and not yet taken by `next`. */
  const frames: ServerFrame[] = [];
  ws.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => ws.once('close', resolve));

  async function next<Type extends ServerFrame['type']>(type: Type) {
    for (;;) {
      const index = frames.findIndex((frame) => frame.type === type);
      if (index >= 0) return frames.splice(index, 1)[0] as ServerFrame & { type: Type };
      await once(ws, 'message');
    }
  }

  await next('hello');
  return { ws, frames, closed, next, send: (frame: unknown) => ws.send(JSON.stringify(frame)) };
}
