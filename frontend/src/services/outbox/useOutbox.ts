import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession, type Session } from '../../contexts/session';
import { storeUserEntry, userKey } from '../../utils/userStorage';
import { unpackOutbox, type Unsent } from './format';
import { Outbox, type OutboxStorage } from './Outbox';

export const outboxStorageOf = (userId: string): OutboxStorage => ({
  read: () => AsyncStorage.getItem(userKey(userId, 'outbox')),
  write: (text) => storeUserEntry(userId, 'outbox', text),
});

const outboxes = new WeakMap<Session, Outbox>();

export function useOutbox(): Outbox {
  const session = useSession();
  let outbox = outboxes.get(session);
  if (!outbox) outboxes.set(session, (outbox = new Outbox(outboxStorageOf(session.userId))));
  return outbox;
}

/** What is unsent of one kind, in one poll or in all, oldest first. */
export function useUnsent<Kind extends Unsent['kind']>(
  kind: Kind,
  pollId?: string,
): Extract<Unsent, { kind: Kind }>[] {
  const belongs = (item: Unsent): item is Extract<Unsent, { kind: Kind }> =>
    item.kind === kind && item.pollId === (pollId ?? item.pollId);
  return useStore(
    useOutbox().items,
    useShallow((items) => items.filter(belongs)),
  );
}

/** How many votes and messages signing out would lose. */
export const countUnsent = (userId: string): Promise<number> =>
  outboxStorageOf(userId)
    .read()
    .then((text) => unpackOutbox(text).length)
    // What cannot be read may still hold something, and must not stand in the way of signing out.
    .catch(() => 1);
