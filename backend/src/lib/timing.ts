import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@porchlight/common/durations';

const GATEWAY_TIMEOUT = 30 * SECOND;

class GatewayTimeoutError extends Error {}

/** Fails a call to a gateway that was handed in, and so may have no time limit of its own. */
export function withTimeout<Answer>(call: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new GatewayTimeoutError()), GATEWAY_TIMEOUT);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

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
