import { clientFrame, type ServerFrame } from '@porchlight/common/contracts/realtime';
import { z } from 'zod';
import type { Context } from '../context';
import { HttpError, validationError } from '../lib/errors';
import type { Serializable } from '../lib/serializable';
import { errorBodyOf, httpErrorOfRace } from '../plugins/errors';
import { runAtCost } from '../routes/requestCosts';
import { sendMessage } from '../services/chat/sending';
import { findViewer } from '../services/sessions';

type Answer = Serializable<ServerFrame>;

/** Enough of a frame to say which one is being answered, however wrong the rest is. */
const addressed = z.object({ clientId: z.string().max(100) });

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function errorFrame(
  httpError: Pick<HttpError, 'code' | 'details'> & { status: number },
  sent: unknown,
): Answer {
  const clientId = addressed.safeParse(sent).data?.clientId;
  const body = errorBodyOf(httpError);
  return clientId === undefined
    ? { type: 'error', ...body }
    : { type: 'chat:refused', clientId, status: httpError.status, ...body };
}

async function handleFrame(context: Context, token: string, sent: unknown): Promise<Answer> {
  if (sent === undefined) throw new HttpError(400, 'unreadable');
  const { data: frame, error } = clientFrame.safeParse(sent);
  if (error) throw validationError(error.issues, 'frame');
  if (frame.type === 'ping') return { type: 'pong', serverTime: context.clock.now().toISOString() };

  // Read for each message, since premium decides which profile it carries.
  const viewer = await findViewer(context, token);
  if (!viewer) throw new HttpError(401, 'signedOut');
  const message = await runAtCost('write', viewer.id, () =>
    sendMessage(context, viewer, frame.pollId, { ...frame, id: frame.clientId }),
  );
  return { type: 'chat:ack', ...addressed.parse(sent), message };
}

export const refuseAsTooFast = (text: string): Answer =>
  errorFrame(new HttpError(429, 'tooFast'), readJson(text));

/** Every frame gets exactly one answer. It never throws. */
export async function replyToFrame(context: Context, token: string, text: string): Promise<Answer> {
  const sent = readJson(text);
  try {
    return await handleFrame(context, token, sent);
  } catch (error) {
    const httpError = error instanceof HttpError ? error : httpErrorOfRace(error, context.log, 'socket');
    if (httpError) return errorFrame(httpError, sent);
    context.log.error({ err: error }, 'A socket frame failed');
    return errorFrame({ status: 500, code: 'serverFault', details: {} }, sent);
  }
}
