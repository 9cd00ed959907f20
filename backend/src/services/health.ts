import type { Context } from '../context';
import { batched } from '../database/batched';
import { HttpError } from '../lib/errors';

/** Anyone may ask, so those who ask at the same moment share one query. */
export function healthCheck({ db, log }: Context): () => Promise<{ ok: true }> {
  const ping = batched<void, unknown>(async () => (await db.$client.query('select 1')).rows);
  return async () => {
    try {
      await ping();
      return { ok: true };
    } catch (error) {
      log.error({ err: error }, 'The database failed a health check');
      throw new HttpError(503, 'serverFault');
    }
  };
}
