import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 5;

/** Await it between the steps of a long loop. It costs nothing until a slice of time is used up. */
export type Pause = () => Promise<void> | undefined;

/** Makes the pause for one piece of work, which lets other requests run every few milliseconds. */
export function createPause(wait: () => Promise<unknown> = setImmediate): Pause {
  let sliceStart = performance.now();
  return () => {
    if (performance.now() - sliceStart < SLICE_MS) return undefined;
    return wait().then(() => void (sliceStart = performance.now()));
  };
}
