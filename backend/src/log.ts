import { DrizzleQueryError } from 'drizzle-orm';
import { LogController, type FastifyRequest } from 'fastify';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

const MAX_MESSAGE_LENGTH = 400;
const REDACTED = '[redacted]';

/** What the system, PostgreSQL and the mailer say of a fault without quoting any data. */
const safeFields = [
  'code',
  'syscall',
  'folder',
  'signal',
  'exitCode',
  'table',
  'column',
  'constraint',
  'routine',
  'responseCode',
];

/** PostgreSQL quotes values in data exceptions, syntax errors and raised ones, and otherwise only names. */
const quotesValues = /^(22|42601|P0)/;

/** These quote a path, or a name from the schema or the code. */
function quotesOnlyNames(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return !quotesValues.test(error.code ?? '');
  return 'syscall' in error || /^Cannot (read|set) properties of \w+ \(\w+ '\w+'\)$/.test(error.message);
}

/** Takes out where people's words and secrets turn up: query values, quotations, and addresses of mail and pages. */
function redactedMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query.slice(0, MAX_MESSAGE_LENGTH)}`;
  const message = quotesOnlyNames(error)
    ? error.message
    : // To the last mark, since the words may hold marks of their own.
      error.message.replace(/(?<!\w)["'`](.*["'`](?!\w)|.*)/s, REDACTED);
  return message
    .slice(0, MAX_MESSAGE_LENGTH)
    .replace(/\S*(@|:\/\/)\S*/g, REDACTED)
    .replace(/\n.*/s, '');
}

function factsOf(error: Error): object {
  const afterMessage = error.stack?.replace(error.message, '') ?? '';
  return {
    type: error.constructor.name,
    ...Object.fromEntries(safeFields.map((name) => [name, Reflect.get(error, name)])),
    frames: afterMessage.match(/(?<=^ {4}at ).*/gm)?.slice(0, 6),
  };
}

function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return {
    ...factsOf(error),
    message: redactedMessage(error),
    cause: cause ? describeError(cause) : undefined,
  };
}

/** A push service is handed people's words and tokens, and may repeat them in any form. */
const describePushError = (error: unknown): object =>
  error instanceof Error ? factsOf(error) : { type: typeof error };

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      serializers: { err: describeError, pushErr: describePushError },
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
export class ErrorsOnly extends LogController {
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
