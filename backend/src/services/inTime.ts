import { SECOND } from '@porchlight/common/durations';

const LONGEST_SILENCE = 30 * SECOND;

class GatewaySilent extends Error {}

/** Fails a call to a gateway that was handed in, and so may have no time limit of its own. */
export function inTime<Answer>(call: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new GatewaySilent()), LONGEST_SILENCE);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
