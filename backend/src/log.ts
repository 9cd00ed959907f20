import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedFault {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedFault;
}

/** Leaves the message out: database and mail errors quote query values and addresses in theirs. */
function describeFault(fault: unknown): LoggedFault {
  if (!(fault instanceof Error)) return { type: typeof fault };
  const afterMessage = fault.stack?.replace(fault.message, '') ?? '';
  return {
    type: fault.constructor.name,
    code: 'code' in fault ? fault.code : undefined,
    frames: afterMessage.match(/(?<=^ {4}at ).*/gm)?.slice(0, 6),
    cause: fault.cause ? describeFault(fault.cause) : undefined,
  };
}

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino(
    { level, serializers: { err: describeFault, req: () => undefined, res: () => undefined } },
    destination,
  );
