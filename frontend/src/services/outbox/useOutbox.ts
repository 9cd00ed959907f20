import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession, type Session } from '../../contexts/session';
import type { Unsent } from './format';
import { Outbox } from './Outbox';
import { shelfOf } from './shelf';

const outboxes = new WeakMap<Session, Outbox>();

export function useOutbox(): Outbox {
  const session = useSession();
  let outbox = outboxes.get(session);
  if (!outbox) outboxes.set(session, (outbox = new Outbox(shelfOf(session.userId))));
  return outbox;
}

/** A poll's unsent votes or messages, oldest first. */
export function useUnsent<Kind extends Unsent['kind']>(
  kind: Kind,
  pollId: string,
): Extract<Unsent, { kind: Kind }>[] {
  const belongs = (item: Unsent): item is Extract<Unsent, { kind: Kind }> =>
    item.kind === kind && item.pollId === pollId;
  return useStore(
    useOutbox().items,
    useShallow((items) => items.filter(belongs)),
  );
}
