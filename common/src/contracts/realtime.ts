import { z } from 'zod';
import { messageText, type Message } from './chat';
import type { ErrorBody } from './errors';
import { id } from './fields';
import type { Answer, SharedPoll } from './polls';

export const realtimePath = '/realtime';

/** Browsers cannot set headers on a socket, so they offer this subprotocol and then the token as a second. */
export const realtimeProtocol = 'porchlight';

/** A kind of server data. The app's query keys start with one. */
export type Topic =
  | 'me'
  | 'groups'
  | 'members'
  | 'profiles'
  | 'polls'
  | 'messages'
  | 'calendar'
  | 'follows'
  | 'flash'
  | 'posts'
  | 'drafts'
  | 'comments'
  | 'themes'
  | 'notifications'
  | 'search';

/** Data of these kinds is out of date, in one group or for the user as a whole. */
export interface ChangedFrame {
  type: 'changed';
  topics: Topic[];
  groupId?: string;
}

export interface VoteFrame {
  type: 'vote:update';
  groupId: string;
  pollId: string;
  /** The poll's version with this vote in it. */
  version: number;
  optionId: string;
  userId: string;
  answer: Answer;
}

export interface AttendanceFrame extends Omit<VoteFrame, 'type' | 'optionId'> {
  type: 'attendance:update';
}

/** A poll was started, edited, confirmed or cancelled. */
export interface PollFrame {
  type: 'poll:state';
  groupId: string;
  pollId: string;
  state: SharedPoll['state'];
  poll: SharedPoll;
}

/** The answer to one `chat:send`. `status` is what the same refusal has over HTTP. */
export type ChatReceipt =
  | { type: 'chat:ack'; clientId: string; message: Message }
  | ({ type: 'chat:refused'; clientId: string; status: number } & ErrorBody);

export type ServerFrame =
  /** Nothing that happens after `hello` is missed, so that is the moment to fetch what came before. */
  | { type: 'hello' | 'pong'; serverTime: string }
  | { type: 'chat:new'; message: Message }
  | { type: 'chat:deleted'; groupId: string; pollId: string; id: string }
  /** I read a chat this far, here or on another device. */
  | { type: 'chat:read'; groupId: string; pollId: string; readUpTo: number }
  | ChangedFrame
  | VoteFrame
  | AttendanceFrame
  | PollFrame
  | ChatReceipt
  /** A frame with no `clientId` was refused. */
  | ({ type: 'error' } & ErrorBody);

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping') }),
  z.object({
    type: z.literal('chat:send'),
    pollId: id,
    clientId: id,
    text: messageText,
    replyToId: id.optional(),
  }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export const closeCodes = { signedOut: 4401, tooMany: 4429, tryAgain: 1013 } as const;
