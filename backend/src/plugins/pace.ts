import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@porchlight/common/durations';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../services/refusal';
import type { Settings } from '../settings';

const isRead = ({ method }: FastifyRequest): boolean => method === 'GET';

/** Stops a runaway client. Counted by each server, for each user or else each network address. */
export async function limitPace(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(rateLimit, {
    timeWindow: MINUTE,
    keyGenerator: (request) => `${isRead(request) ? 'read' : 'write'} ${request.viewer?.id ?? request.ip}`,
    max: (request) => (isRead(request) ? settings.READS_PER_MINUTE : settings.WRITES_PER_MINUTE),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () => new Refusal(429, 'tooFast'),
  });
}
