import { chatApi } from '@porchlight/common/contracts/chat';
import type { ErrorCode } from '@porchlight/common/contracts/errors';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { notifyManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppError, reportIfBug } from '../../utils/errors';
import { acceptMessage } from '../chat';
import { call } from '../client/api';
import { refresh } from '../client/queries';
import { acceptMyAnswer } from '../pollCache';
import type { LiveSocket } from '../socket/LiveSocket';
import type { Unsent } from './format';
import type { Outcome } from './Outbox';

/** An ended session and a rate limit pass; these do not. */
const FINAL_STATUSES = [400, 403, 404, 409, 413];

// A proxy's own error page has a status but no code, which reads as a server fault.
const outcomeOf = (status: number, code: ErrorCode): Outcome =>
  FINAL_STATUSES.includes(status) && code !== 'serverFault' ? { refusal: code } : 'tryLater';

/** Screens hear of a change to the cache a moment after it is made. */
const delivered = (): Promise<Outcome> =>
  new Promise((resolve) => notifyManager.schedule(() => resolve('delivered')));

async function sendByHttp(client: QueryClient, myId: string, item: Unsent): Promise<void> {
  const params = { id: item.pollId };
  switch (item.kind) {
    case 'message': {
      const body = { id: item.id, text: item.text, replyToId: item.replyToId };
      return acceptMessage(client, myId, await call(chatApi.send, { params, body }));
    }
    case 'vote': {
      const body = { optionId: item.optionId, answer: item.answer, votedAt: item.madeAt, seen: item.seen };
      return acceptMyAnswer(client, myId, await call(pollsApi.vote, { params, body }));
    }
    case 'attendance': {
      const body = { answer: item.answer, answeredAt: item.madeAt, seen: item.seen };
      return acceptMyAnswer(client, myId, await call(pollsApi.attend, { params, body }));
    }
  }
}

/** The cache has the server's record before this resolves, so nothing blinks as the pending copy goes. */
export async function deliver(
  client: QueryClient,
  socket: LiveSocket,
  myId: string,
  item: Unsent,
): Promise<Outcome> {
  if (!onlineManager.isOnline()) return 'tryLater';
  if (item.kind === 'message' && socket.isReady) {
    const { id: clientId, pollId, text, replyToId } = item;
    const receipt = await socket.sendChat({ type: 'chat:send', pollId, clientId, text, replyToId });
    if (!receipt) return 'tryLater';
    return receipt.type === 'chat:ack' ? delivered() : outcomeOf(receipt.status, receipt.error.code);
  }
  try {
    await sendByHttp(client, myId, item);
    if (!socket.isReady && item.kind !== 'message') void refresh(client, ['calendar']);
    return delivered();
  } catch (error) {
    reportIfBug(error);
    return error instanceof AppError ? outcomeOf(error.status, error.code) : 'tryLater';
  }
}
