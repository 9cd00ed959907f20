import { isUtf8 } from 'node:buffer';
import { once } from 'node:events';
import { limits } from '@porchlight/common/limits';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { HttpError, invalidField, validationError } from '../lib/errors';
import { FairQueue } from '../lib/queues';

export const hasBody = ({ headers }: FastifyRequest): boolean =>
  headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;

/** A large body takes long to check, and many times its size once parsed, so it waits as bytes. */
const largeBodies = new FairQueue({ budgetPerUser: 2 });

/** Bodies are JSON in UTF-8, held to their contracts. An empty one is none, whatever type it is labelled with. */
export function readInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // A parser is not given the reply.
  const replies = new WeakMap<FastifyRequest, FastifyReply>();
  app.addHook('preParsing', (request, reply, _, done) => {
    if (hasBody(request)) replies.set(request, reply);
    done();
  });
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0) return done(null);
    if (!isUtf8(bytes)) return done(new HttpError(400, 'unreadable'));
    const parse = (): void => void parseJson(request, bytes.toString(), done);
    const reply = replies.get(request);
    if (bytes.length <= limits.jsonBodyBytes || !request.viewer || !reply) return parse();
    void largeBodies.run(request.viewer.id, async () => {
      if (reply.raw.destroyed) return;
      parse();
      await once(reply.raw, 'close').catch(() => undefined);
    });
  });
  app.addContentTypeParser('*', (request, _, done) => {
    if (request.is404 || !hasBody(request)) done(null);
    else done(invalidField('content-type', 'badValue'));
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: validationError(error.issues, 'body') } : { value: data };
  });
}
