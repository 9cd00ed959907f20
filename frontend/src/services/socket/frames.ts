import type { ServerFrame } from '@porchlight/common/contracts/realtime';

type Listener = (frame: ServerFrame) => void;

const listeners = new Set<Listener>();

/** Hears every frame from the server. Gives back a function that stops listening. */
export function onFrame(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const spreadFrame: Listener = (frame) => listeners.forEach((listener) => listener(frame));
