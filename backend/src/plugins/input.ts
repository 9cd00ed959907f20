import { isUtf8 } from 'node:buffer';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { HttpError, invalidField, validationError } from '../lib/errors';

export const hasBody = ({ headers }: FastifyRequest): boolean =>
  headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;

/** Bodies are JSON in UTF-8, held to their contracts. An empty one is none, whatever type it is labelled with. */
export function readInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0) done(null);
    else if (isUtf8(bytes)) void parseJson(request, bytes.toString(), done);
    else done(new HttpError(400, 'unreadable'));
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
