import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@porchlight/common/durations';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../lib/errors';
import { networkOf } from '../routes/serve';
import { trustedProxies } from '../settings';

/** Stops a runaway client. Counted by each server, for each user or else each network address. */
export async function registerRateLimit(app: FastifyInstance, { settings, log }: Context): Promise<void> {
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
    errorResponseBuilder: () => new HttpError(429, 'tooFast'),
  });
  const reads = app.rateLimit({ max: settings.READS_PER_MINUTE });
  const writes = app.rateLimit({ max: settings.WRITES_PER_MINUTE });
  app.addHook('onRoute', (route) => {
    route.onRequest = [route.onRequest ?? [], route.method === 'GET' ? reads : writes].flat();
  });
}

/** Counts what each caller does on this server, and starts afresh every minute. */
export class RateCounter {
  private readonly counts = new Map<string, number>();
  private startedAt = 0;

  get isEmpty(): boolean {
    if (this.counts.size > 0 && performance.now() - this.startedAt >= MINUTE) this.counts.clear();
    return this.counts.size === 0;
  }

  of(caller: string): number {
    return this.isEmpty ? 0 : (this.counts.get(caller) ?? 0);
  }

  /** Gives the caller's new count. */
  add(caller: string): number {
    if (this.isEmpty) this.startedAt = performance.now();
    const count = (this.counts.get(caller) ?? 0) + 1;
    this.counts.set(caller, count);
    return count;
  }
}
