import type { ErrorCode } from '@porchlight/common/contracts/errors';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { notifyManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppError, reportIfBug } from '../../utils/errors';
import { call } from '../client/api';
import { acceptPoll } from '../pollCache';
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

/** The cache has the server's record before this resolves, so nothing blinks as the pending copy goes. */
export async function deliver(client: QueryClient, socket: LiveSocket, item: Unsent): Promise<Outcome> {
  if (!onlineManager.isOnline()) return 'tryLater';
  if (item.kind === 'message') {
    const receipt = await socket.sendChat({
      type: 'chat:send',
      pollId: item.pollId,
      clientId: item.id,
      text: item.text,
    });
    if (!receipt) return 'tryLater';
    return receipt.type === 'chat:ack' ? delivered() : outcomeOf(receipt.status, receipt.error.code);
  }
  try {
    const body = { optionId: item.optionId, answer: item.answer, votedAt: item.madeAt };
    acceptPoll(client, await call(pollsApi.vote, { params: { id: item.pollId }, body }));
    return delivered();
  } catch (error) {
    reportIfBug(error);
    return error instanceof AppError ? outcomeOf(error.status, error.code) : 'tryLater';
  }
}
