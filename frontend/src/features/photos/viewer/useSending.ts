import type { CommentedPhoto } from '@porchlight/common/contracts/comments';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText, showToast } from '../../../components/feedback';
import { useAddComment } from '../../../services/comments';
import { isMissing } from '../../../utils/errors';

export interface Outbound {
  id: string;
  text: string;
}

/** What is written for one photo and not yet saved. It lasts while the viewer is open. */
export interface Unsent {
  text: string;
  /** Sending the same words again reuses this id, in case only the reply was lost. */
  failed?: Outbound;
}

interface Sending {
  outbound: Outbound[];
  send(text: string): Promise<void>;
}

export function useSending(groupId: string, photo: CommentedPhoto, unsent: Unsent): Sending {
  const { t } = useTranslation();
  const { mutateAsync: add } = useAddComment(groupId);
  const [outbound, setOutbound] = useState<Outbound[]>([]);
  const inView = useRef(false);
  useEffect(() => {
    inView.current = true;
    return () => void (inView.current = false);
  }, []);

  async function send(text: string): Promise<void> {
    const comment = unsent.failed?.text === text ? unsent.failed : { id: randomUUID(), text };
    unsent.failed = undefined;
    setOutbound((all) => [...all, comment]);
    try {
      await add({ ...photo, ...comment });
    } catch (error) {
      unsent.failed = comment;
      if (inView.current) throw error;
      const retry = { label: t('general.retry'), onPress: () => void send(text) };
      const copy = {
        label: t('blog.thread.copy'),
        onPress: () => void copyText(text, t('blog.thread.copied')),
      };
      showToast(t('blog.thread.notSent'), isMissing(error) ? copy : retry);
    } finally {
      setOutbound((all) => all.filter((other) => other !== comment));
    }
  }

  return { outbound, send };
}
