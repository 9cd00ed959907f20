import { once } from 'node:events';
import { normalizeIP } from '@fastify/rate-limit';
import {
  IDEMPOTENCY_HEADER,
  takesIdempotencyKey,
  type Endpoint,
  type Parsed,
  type Reply,
} from '@porchlight/common/contracts/endpoint';
import { memoize } from '@porchlight/common/memoize';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { JsonText, Serializable } from '../lib/serializable';
import { runOnce } from '../services/idempotency';
import type { Viewer } from '../services/sessions';
import { defaultCostOf, runAtCost, type RequestCost } from './requestCosts';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
}

type Call<E extends Endpoint> = Parsed<E> & { viewer: E extends { open: true } ? null : Viewer };

type Handler<E extends Endpoint> = (
  call: Call<E>,
  reply: FastifyReply,
  request: FastifyRequest,
) => Promise<E extends { response: unknown } ? Serializable<Reply<E>> | JsonText<Reply<E>> : unknown>;

/** Fastify never settles a reply that was broken off while a file was being sent, which would keep its turn for ever. */
const whileConnected = async ({ raw }: FastifyReply, send: () => Promise<unknown>): Promise<unknown> =>
  raw.destroyed ? undefined : Promise.race([send(), once(raw, 'close').then(() => undefined)]);

/** Serves a contract: its schemas check what comes in, and type what goes out. */
export function serve<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: Handler<E>,
  { cost = defaultCostOf(endpoint) }: { cost?: RequestCost } = {},
): void {
  const { method, path, open, params, query, body, response, bodyLimit } = endpoint;
  const status = endpoint.status ?? (response ? 200 : 204);
  app.route({
    method,
    url: path,
    bodyLimit,
    config: { open },
    schema: {
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      ...(response && { response: { [status]: response } }),
    },
    handler: (request, reply) => {
      const { viewer, headers, url } = request;
      reply.code(status);
      const answer = (): Promise<unknown> => handler(request as unknown as Call<E>, reply, request);
      if (!viewer) return answer();
      const key = takesIdempotencyKey(endpoint) && headers[IDEMPOTENCY_HEADER];
      const answerOnce = (): Promise<unknown> =>
        runOnce(app.context, viewer.id, `${method} ${url} ${key}`, answer);
      const work = key ? answerOnce : answer;
      return runAtCost(cost, viewer.id, endpoint.gives ? () => whileConnected(reply, work) : work);
    },
  });
}

const networkAt = memoize(1000, (address: string) => normalizeIP(address));

/** The caller's address or, since one home has countless IPv6 addresses, its subnet. Empty if they hung up. */
export const networkOf = (request: FastifyRequest): string => networkAt(request.ip ?? '');
