import type { Socket } from 'node:net';
import { MINUTE, SECOND } from '@porchlight/common/durations';
import { limits } from '@porchlight/common/limits';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from '../lib/errors';
import { hasBody } from './input';

export const clientLimits = {
  headers: 30 * SECOND,
  /** A body has this long, and a second more for each `slowestBytesPerSecond` of it. */
  body: 30 * SECOND,
  slowestBytesPerSecond: 8 * 1024,
  /** With no byte moving either way. A photo may wait this long for its turn. */
  idle: 5 * MINUTE,
  wholeRequest: 30 * MINUTE,
  /** Requests sent on one connection ahead of their answers. */
  pipelined: 100,
  /** Of large bodies still arriving, and large answers not yet taken. */
  heldBytesPerUser: 64 * 1024 * 1024,
} as const;

/** Node would work on all of a connection's requests at once, and keep every answer until it is read. */
function answerInTurn(app: FastifyInstance): void {
  const waiting = new WeakMap<Socket, Set<FastifyReply>>();
  app.addHook('onRequest', ({ socket }, reply, done) => {
    if (reply.raw.socket) return done();
    const line = waiting.get(socket) ?? new Set();
    waiting.set(socket, line.add(reply));
    if (line.size > clientLimits.pipelined) socket.destroy();
    reply.raw.once('socket', () => {
      line.delete(reply);
      setImmediate(done);
    });
  });
}

/** Gives a function that counts bytes against a user until the reply is over, or else refuses them. */
function budgetPerUser(): (bytes: number, reply: FastifyReply) => HttpError | null {
  const held = new Map<string, number>();
  function change(userId: string, bytes: number): void {
    const total = (held.get(userId) ?? 0) + bytes;
    if (total > 0) held.set(userId, total);
    else held.delete(userId);
  }
  return (bytes, { request: { viewer }, raw }) => {
    if (bytes <= limits.jsonBodyBytes || !viewer || raw.destroyed) return null;
    if ((held.get(viewer.id) ?? 0) >= clientLimits.heldBytesPerUser) return new HttpError(429, 'tooFast');
    change(viewer.id, bytes);
    raw.once('close', () => change(viewer.id, -bytes));
    return null;
  };
}

/** A photo goes to disk instead, once its turn has come. */
const isReadIntoMemory = (request: FastifyRequest): boolean =>
  hasBody(request) && request.mediaType !== 'multipart/form-data';

/** Bounds the time and memory that go to a client that sends or reads slowly, or has stopped. */
export function limitSlowClients(app: FastifyInstance): void {
  const hold = budgetPerUser();
  answerInTurn(app);

  app.addHook('preParsing', (request, reply, _, done) => {
    if (!isReadIntoMemory(request)) return done();
    const bytes = Math.min(
      Number(request.headers['content-length'] ?? Infinity),
      request.routeOptions.bodyLimit,
    );
    const giveUp = (): void => {
      if (request.raw.complete || reply.raw.headersSent) return;
      void reply.header('connection', 'close').send(new HttpError(408, 'tooSlow'));
    };
    const timer = setTimeout(
      giveUp,
      clientLimits.body + Math.ceil(bytes / clientLimits.slowestBytesPerSecond) * SECOND,
    ).unref();
    reply.raw.once('close', () => clearTimeout(timer));
    done(hold(bytes, reply));
  });

  app.addHook('onSend', ({ method }, reply, payload, done) => {
    // A write has happened by now, so its answer is never withheld.
    const httpError = method === 'GET' && typeof payload === 'string' && hold(payload.length, reply);
    if (httpError) done(httpError);
    else done();
  });
}
