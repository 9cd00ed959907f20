import { LogController, type FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/** What the system, PostgreSQL and the mailer say of a fault without quoting any data. */
const harmlessFacts = ['code', 'syscall', 'table', 'column', 'constraint', 'routine', 'responseCode'];

/** The only words that the database's driver has for these, and they hold no data either. */
const harmlessMessage =
  /^(Connection terminated( unexpectedly| due to connection timeout)?|timeout exceeded when trying to connect|Query read timeout)$/;

/** Leaves the message out: database and mail errors quote query values and addresses in theirs. */
function describeFault(fault: unknown): object {
  if (!(fault instanceof Error)) return { type: typeof fault };
  const afterMessage = fault.stack?.replace(fault.message, '') ?? '';
  return {
    type: fault.constructor.name,
    message: fault.message.match(harmlessMessage)?.[0],
    ...Object.fromEntries(harmlessFacts.map((name) => [name, Reflect.get(fault, name)])),
    frames: afterMessage.match(/(?<=^ {4}at ).*/gm)?.slice(0, 6),
    cause: fault.cause ? describeFault(fault.cause) : undefined,
  };
}

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      serializers: { err: describeFault },
      // Libraries put a request's address under these.
      redact: { paths: ['req', 'res', 'path'], remove: true },
      hooks: {
        // Given an error and no words, pino would use the error's message.
        logMethod([subject, words = 'Something failed'], write) {
          if (typeof subject === 'string') write.call(this, subject);
          else write.call(this, subject, words);
        },
      },
    },
    destination,
  );

/** The route's pattern. The address itself may hold a secret. */
export const routeOf = ({ method, routeOptions }: FastifyRequest): string => `${method} ${routeOptions.url}`;

/** Fastify's own lines: faults only, and never a request's address. */
export class FaultsOnly extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override streamError(error: NodeJS.ErrnoException, request: FastifyRequest): void {
    const clientLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!clientLeft) request.log.error({ err: error, route: routeOf(request) }, 'A download broke off');
  }

  override headersAlreadySent(_: Error, request: FastifyRequest): void {
    request.log.warn({ route: routeOf(request) }, 'A request was answered twice');
  }
}

/** Node's own report of a crash prints the error whole, with any query values that it carries. */
export function logCrashes(log: Logger): void {
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'The server crashed');
    process.exit(1);
  });
}
