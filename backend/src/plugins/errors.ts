import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { readFieldFault, type ErrorBody } from '@porchlight/common/contracts/errors';
import type { FastifyBaseLogger, FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isMissingReference } from '../database/errors';
import { isOutOfSpace } from '../gateways/mediaStorage';
import { routeOf } from '../log';
import { Refusal } from '../services/refusal';
import { wordsIn } from '../services/translator';

function asRefusal(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal(413, 'tooLarge');
  if (error.statusCode && error.statusCode < 500) return new Refusal(400, 'unreadable');
  return undefined;
}

/** Usually a harmless race, but a wrong id from a bug looks the same, so it is logged. */
export function refusalOfRace(error: unknown, log: FastifyBaseLogger, route: string): Refusal | undefined {
  if (!isMissingReference(error)) return undefined;
  log.warn({ err: error, route }, 'A write pointed to a record that is gone');
  return new Refusal(404, 'notFound');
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

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = asRefusal(error) ?? refusalOfRace(error, request.log, routeOf(request));
  reply.type('application/json');
  // Fastify would hang up on the rest of the body, and a proxy that is still sending it then reports a fault.
  if (refusal?.status === 413) reply.removeHeader('connection');
  if (refusal) return reply.code(refusal.status).send(errorBodyOf(refusal));
  request.log.error({ err: error, route: routeOf(request) }, 'A request failed');
  if (isOutOfSpace(error))
    return reply.code(507).send(errorBodyOf({ code: 'serverStorageFull', details: {} }));
  return reply.code(500).send(errorBodyOf({ code: 'serverFault', details: {} }));
}

function refusalOfBroken(code: string | undefined): Refusal {
  if (code === 'ERR_HTTP_REQUEST_TIMEOUT') return new Refusal(408, 'tooSlow');
  return code === 'HPE_HEADER_OVERFLOW' ? new Refusal(431, 'tooLarge') : new Refusal(400, 'unreadable');
}

/** For what Node could not read as a request, so that there is only a socket to answer on. */
export function answerBrokenRequest({ code }: NodeJS.ErrnoException, socket: Socket): void {
  if (socket.writable) {
    const refusal = refusalOfBroken(code);
    const body = JSON.stringify(errorBodyOf(refusal));
    const head = [
      `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
      'connection: close',
      'content-type: application/json; charset=utf-8',
      `content-length: ${Buffer.byteLength(body)}`,
    ];
    socket.write([...head, '', body].join('\r\n'));
  }
  socket.destroy();
}

export function answerErrors(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'notFound');
  });
  app.setErrorHandler(answerError);
}
