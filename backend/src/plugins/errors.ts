import { readFieldFault, type ErrorBody } from '@porchlight/common/contracts/errors';
import type { FastifyError, FastifyInstance } from 'fastify';
import pg from 'pg';
import { Refusal } from '../services/refusal';
import { wordsIn } from '../services/translator';

const MOST_FIELDS_REPORTED = 20;
const FOREIGN_KEY_VIOLATION = '23503';

function asRefusal(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const fields = error.validation
      .slice(0, MOST_FIELDS_REPORTED)
      .reverse()
      .map(({ instancePath, message }) => [instancePath.slice(1).replaceAll('/', '.') || 'body', message]);
    return new Refusal(400, 'invalid', { fields: Object.fromEntries(fields) as Record<string, string> });
  }
  if (error.statusCode === 413) return new Refusal(413, 'tooLarge');
  if (error.statusCode && error.statusCode < 500) return new Refusal(400, 'unreadable');
  // What a write points to was deleted while the write ran.
  if (error.cause instanceof pg.DatabaseError && error.cause.code === FOREIGN_KEY_VIOLATION) {
    return new Refusal(404, 'notFound');
  }
  return undefined;
}

export function errorBodyOf({ code, details }: Pick<Refusal, 'code' | 'details'>): ErrorBody {
  const t = wordsIn('en');
  const faults = Object.entries(details.fields ?? {}).map(([field, packed]) => {
    const fault = readFieldFault(packed);
    return `${field}: ${t(`errors.${fault.code}`, { limit: fault.limit })}`;
  });
  const message = faults.join(' ') || t(`errors.${code}`, { limit: details.limit });
  return { error: { code, message, ...details } };
}

export function answerErrors(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'notFound');
  });
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    const refusal = asRefusal(error);
    reply.type('application/json');
    if (refusal) return reply.code(refusal.status).send(errorBodyOf(refusal));
    request.log.error(
      { err: error, route: `${request.method} ${request.routeOptions.url}` },
      'A request failed',
    );
    return reply.code(500).send(errorBodyOf({ code: 'serverFault', details: {} }));
  });
}
