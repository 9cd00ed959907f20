import type { Answer, Poll } from '@porchlight/common/contracts/polls';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { showToast } from '../../components/feedback';
import { useOutbox } from '../../services/outbox/useOutbox';
import { translator } from '../../utils/language';
import { stampNow } from '../../utils/serverClock';

type Content = { kind: 'message'; text: string } | { kind: 'vote'; optionId: string; answer: Answer };

/** Puts a vote or a message for this poll in the outbox. */
export function useSend({ id: pollId, groupId, title: pollTitle }: Poll): (content: Content) => void {
  const outbox = useOutbox();
  return useCallback(
    (content) => {
      void outbox
        .add({ ...content, id: randomUUID(), groupId, pollId, pollTitle, madeAt: stampNow() })
        .then((isStored) => isStored || showToast(translator.t('chat.notStored')));
    },
    [outbox, groupId, pollId, pollTitle],
  );
}
