import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@porchlight/common/durations';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { networkOf } from '../routes/networkOf';
import { Refusal } from '../services/refusal';

const isRead = ({ method }: FastifyRequest): boolean => method === 'GET';

/** Stops a runaway client. Counted by each server, for each user or else each network address. */
export async function limitPace(app: FastifyInstance, { settings, log }: Context): Promise<void> {
  if (settings.PUBLIC_URL.startsWith('https:') && !settings.TRUST_PROXY)
    log.warn('TRUST_PROXY is not set, so everyone behind the proxy shares the limits of one network');
  await app.register(rateLimit, {
    timeWindow: MINUTE,
    keyGenerator: (request) =>
      `${isRead(request) ? 'read' : 'write'} ${request.viewer?.id ?? networkOf(request)}`,
    max: (request) => (isRead(request) ? settings.READS_PER_MINUTE : settings.WRITES_PER_MINUTE),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => new Refusal(429, 'tooFast'),
  });
}
