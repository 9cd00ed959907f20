import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context';
import { HttpError } from '../lib/errors';

/** Anyone may ask, so those who ask at the same moment share one query. */
export function healthCheck({ db, log }: Context): () => Promise<{ ok: true }> {
  let ping: Promise<unknown> | undefined;
  return async () => {
    ping ??= setImmediate().then(() => {
      ping = undefined;
      return db.$client.query('select 1');
    });
    try {
      await ping;
      return { ok: true };
    } catch (error) {
      log.error({ err: error }, 'The database failed a health check');
      throw new HttpError(503, 'serverFault');
    }
  };
}
