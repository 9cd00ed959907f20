import { randomUUID } from 'expo-crypto';

/** Whose meetups they are. One phone may serve several accounts, on several servers. */
export interface Account {
  serverUrl: string;
  userId: string;
}

interface Marker {
  pollId: string;
  /** Tells apart two copies of one meetup, in the same way on every device that shares the calendar. */
  copy: string;
}

const prefixOf = ({ serverUrl, userId }: Account): string =>
  `porchlight:${serverUrl.replace(/^https?:\/\/|\/$/g, '')}/${userId}/`;

/** Goes in a device event's notes, where it outlives a reinstall. */
export const newMarker = (account: Account, pollId: string): string =>
  `${prefixOf(account)}${pollId}/${randomUUID().slice(0, 8)}`;

export function readMarker(account: Account, notes: string): Marker | undefined {
  const [, pollId, copy] = notes.split(prefixOf(account))[1]?.match(/^([\da-f-]{36})\/([\da-f]{8})/) ?? [];
  return pollId && copy ? { pollId, copy } : undefined;
}
