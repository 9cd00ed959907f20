import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@porchlight/common/durations';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { networkOf } from '../routes/networkOf';
import { Refusal } from '../services/refusal';
import { trustedProxies } from '../settings';

/** Stops a runaway client. Counted by each server, for each user or else each network address. */
export async function limitPace(app: FastifyInstance, { settings, log }: Context): Promise<void> {
  if (settings.PUBLIC_URL.startsWith('https:') && !trustedProxies(settings))
    log.warn('TRUST_PROXY is not set, so everyone behind the proxy shares the limits of one network');
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.viewer?.id ?? networkOf(request),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => new Refusal(429, 'tooFast'),
  });
  const reads = app.rateLimit({ max: settings.READS_PER_MINUTE });
  const writes = app.rateLimit({ max: settings.WRITES_PER_MINUTE });
  app.addHook('onRoute', (route) => {
    route.onRequest = [route.onRequest ?? [], route.method === 'GET' ? reads : writes].flat();
  });
}
