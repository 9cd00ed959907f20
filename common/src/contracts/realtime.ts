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
  | 'flash'
  | 'posts'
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

export type ServerFrame = ChangedFrame | { type: 'hello' | 'pong'; serverTime: string };

export type ClientFrame = { type: 'ping' };

export const closeCodes = { signedOut: 4401, tryAgain: 1013 } as const;
