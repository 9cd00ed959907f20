import { unpackOutbox } from './format';
import { shelfOf } from './shelf';

/** How many votes and messages signing out would lose. */
export const countUnsent = (userId: string): Promise<number> =>
  shelfOf(userId)
    .read()
    .then((text) => unpackOutbox(text).length)
    // What cannot be read may still hold something, and must not stand in the way of signing out.
    .catch(() => 1);
