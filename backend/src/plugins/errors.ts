import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { readFieldError, type ErrorBody } from '@porchlight/common/contracts/errors';
import type { FastifyBaseLogger, FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isMissingReference } from '../database/errors';
import { isOutOfSpace } from '../gateways/mediaStorage';
import { HttpError } from '../lib/errors';
import { translatorFor } from '../lib/i18n';
import { routeOf } from '../log';

function toHttpError(error: FastifyError | HttpError): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (error.statusCode === 413) return new HttpError(413, 'tooLarge');
  if (error.statusCode && error.statusCode < 500) return new HttpError(400, 'unreadable');
  return undefined;
}

/** Usually a harmless race, but a wrong id from a bug looks the same, so it is logged. */
export function httpErrorOfRace(
  error: unknown,
  log: FastifyBaseLogger,
  route: string,
): HttpError | undefined {
  if (!isMissingReference(error)) return undefined;
  log.warn({ err: error, route }, 'A write pointed to a record that is gone');
  return new HttpError(404, 'notFound');
}

export function errorBodyOf({ code, details }: Pick<HttpError, 'code' | 'details'>): ErrorBody {
  const t = translatorFor('en');
  const errors = Object.entries(details.fields ?? {}).map(([field, packed]) => {
    const error = readFieldError(packed);
    return `${field}: ${t(`errors.${error.code}`, { limit: error.limit })}`;
  });
  const message = errors.join(' ') || t(`errors.${code}`, { limit: details.limit });
  return { error: { code, message, ...details } };
}

export function sendError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const httpError = toHttpError(error) ?? httpErrorOfRace(error, request.log, routeOf(request));
  reply.type('application/json');
  // Fastify would hang up on the rest of the body, and a proxy that is still sending it then reports a fault.
  if (httpError?.status === 413) reply.removeHeader('connection');
  if (httpError) return reply.code(httpError.status).send(errorBodyOf(httpError));
  request.log.error({ err: error, route: routeOf(request) }, 'A request failed');
  if (isOutOfSpace(error))
    return reply.code(507).send(errorBodyOf({ code: 'serverStorageFull', details: {} }));
  return reply.code(500).send(errorBodyOf({ code: 'serverFault', details: {} }));
}

function httpErrorOfBrokenRequest(code: string | undefined): HttpError {
  if (code === 'ERR_HTTP_REQUEST_TIMEOUT') return new HttpError(408, 'tooSlow');
  return code === 'HPE_HEADER_OVERFLOW' ? new HttpError(431, 'tooLarge') : new HttpError(400, 'unreadable');
}

/** For what Node could not read as a request, so that there is only a socket to answer on. */
export function handleClientError({ code }: NodeJS.ErrnoException, socket: Socket): void {
  if (socket.writable) {
    const httpError = httpErrorOfBrokenRequest(code);
    const body = JSON.stringify(errorBodyOf(httpError));
    const head = [
      `HTTP/1.1 ${httpError.status} ${STATUS_CODES[httpError.status]}`,
      'connection: close',
      'content-type: application/json; charset=utf-8',
      `content-length: ${Buffer.byteLength(body)}`,
    ];
    socket.write([...head, '', body].join('\r\n'));
  }
  socket.destroy();
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'notFound');
  });
  app.setErrorHandler(sendError);
}
