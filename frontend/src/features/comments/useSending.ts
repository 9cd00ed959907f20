import type { PhotoComment } from '@porchlight/common/contracts/comments';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';
import { copyText, showToast } from '../../components/feedback';
import { idOfSubject, useAddComment, type CommentSubject } from '../../services/comments';
import { isMissing } from '../../utils/errors';

export interface Outbound {
  id: string;
  text: string;
}

/** A thread, and after it my comments that it does not hold yet. */
export const withOutbound = <Stored extends PhotoComment>(
  stored: Stored[] = [],
  outbound: Outbound[],
): (Stored | Outbound)[] => [
  ...stored,
  ...outbound.filter(({ id }) => !stored.some((comment) => comment.id === id)),
];

/** What is written for one photo or post and not yet saved. It lasts while that is open. */
interface Unsent {
  text: string;
  /** The tries whose words came back to the box. Any of them may have lost only its reply. */
  failed?: Outbound[];
  boxKey?: number;
}

/** By the id of the photo or post. */
export type UnsentStore = StoreApi<Record<string, Unsent>>;

interface Sending {
  typed: string;
  outbound: Outbound[];
  /** Changes when the box must start again from `typed`. */
  boxKey: number;
  onChangeText(text: string): void;
  send(text: string): Promise<void>;
}

export function useSending(
  groupId: string,
  subject: CommentSubject,
  store: UnsentStore,
  stored?: PhotoComment[],
): Sending {
  const { t } = useTranslation();
  const { mutateAsync: add } = useAddComment(groupId);
  const [outbound, setOutbound] = useState<Outbound[]>([]);
  const subjectId = idOfSubject(subject);
  const typed = useStore(store, (all) => all[subjectId]?.text ?? '');
  const getUnsent = (): Unsent => store.getState()[subjectId] ?? { text: '' };
  const setUnsent = (changes: Partial<Unsent>): void =>
    store.setState({ [subjectId]: { ...getUnsent(), ...changes } });
  const inView = useRef(false);
  useEffect(() => {
    inView.current = true;
    return () => void (inView.current = false);
  }, []);

  // A comment that turns up in the thread was sent after all, so it leaves the box.
  const boxKey = useStore(store, (all) => all[subjectId]?.boxKey ?? 0);
  const clearIfStored = useEffectEvent(() => {
    const unsent = getUnsent();
    const last = unsent.failed?.at(-1);
    if (last?.text !== unsent.text || !stored?.some(({ id }) => id === last.id)) return;
    setUnsent({ text: '', failed: undefined, boxKey: boxKey + 1 });
  });
  useEffect(() => clearIfStored(), [stored, outbound]);

  async function deliver(comment: Outbound, replaced: Outbound[]): Promise<void> {
    setOutbound((all) => [...all, comment]);
    try {
      await add({ ...subject, ...comment, replacedIds: replaced.map(({ id }) => id) });
    } catch (error) {
      if (inView.current) {
        setUnsent({ failed: [...(getUnsent().failed ?? []), ...replaced, comment] });
        throw error;
      }
      const retry = { label: t('general.retry'), onPress: () => void deliver(comment, replaced) };
      const copy = {
        label: t('blog.thread.copy'),
        onPress: () => void copyText(comment.text, t('blog.thread.copied')),
      };
      showToast(t('blog.thread.notSent'), isMissing(error) ? copy : retry);
    } finally {
      setOutbound((all) => all.filter((other) => other !== comment));
    }
  }

  /** The same words keep their id, and other words take the place of the failed ones. */
  function send(text: string): Promise<void> {
    const { failed = [] } = getUnsent();
    setUnsent({ failed: undefined });
    const comment = failed.find((earlier) => earlier.text === text) ?? { id: randomUUID(), text };
    return deliver(
      comment,
      failed.filter((earlier) => earlier !== comment),
    );
  }

  function onChangeText(text: string): void {
    const unsent = getUnsent();
    // What is typed into an emptied box is another comment, and no correction.
    if (!unsent.text && text !== unsent.failed?.at(-1)?.text) setUnsent({ failed: undefined });
    setUnsent({ text });
  }

  return { typed, outbound, boxKey, onChangeText, send };
}
