/** Whose meetups they are. One phone may serve several accounts, on several servers. */
export interface Account {
  serverUrl: string;
  userId: string;
}

export interface Marker {
  pollId: string;
  /** Tells apart two copies of one meetup, in the same way on every device that shares the calendar. */
  copy: string;
  /** Which state of the meetup was written. Release 1.1.0 wrote none, which reads as the first. */
  version: string;
}

const prefixOf = ({ serverUrl, userId }: Account): string =>
  `porchlight:${serverUrl.replace(/^https?:\/\/|\/$/g, '')}/${userId}/`;

/** Goes in a device event's notes, where it outlives a reinstall. */
export const writeMarker = (account: Account, { pollId, copy, version }: Marker): string =>
  `${prefixOf(account)}${pollId}/${copy}/${version}`;

/** A meetup's notes may hold a marker that was pasted from another event, and must not pass for that event. */
export const withoutMarkers = (account: Account, text: string): string =>
  text.replaceAll(prefixOf(account), '…');

const markerShape = /^([\da-f-]{36})\/([\da-f]{8})(?:\/(\d+(?:-days)?(?:-free)?))?([^]*)/;

/** `ownNotes` is whatever the user has typed below it. */
export function readMarker(account: Account, notes: string): (Marker & { ownNotes: string }) | undefined {
  const [, pollId, copy, version = '0', ownNotes = ''] =
    notes.split(prefixOf(account))[1]?.match(markerShape) ?? [];
  return pollId && copy ? { pollId, copy, version, ownNotes } : undefined;
}
