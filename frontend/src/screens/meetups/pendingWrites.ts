import { optionTime, type Answer, type OptionTime, type Poll } from '@porchlight/common/contracts/polls';
import { withAttendance, withVote } from '@porchlight/common/rules/polls';
import { randomUUID } from 'expo-crypto';
import { showToast } from '../../components/feedback';
import { useSession } from '../../contexts/session';
import { useOutbox, useUnsent } from '../../services/outbox/useOutbox';
import { i18n } from '../../utils/i18n';
import { stampNow } from '../../utils/serverClock';

type Content =
  | { kind: 'message'; text: string; replyToId?: string }
  | { kind: 'attendance'; answer: Answer; seen: OptionTime }
  | { kind: 'vote'; optionId: string; answer: Answer };

/** Puts a vote, an answer or a message for this poll in the outbox. */
export function useSend({
  id: pollId,
  groupId,
  title: pollTitle,
  options,
}: Pick<Poll, 'id' | 'groupId' | 'title' | 'options'>): (content: Content) => void {
  const outbox = useOutbox();
  return (content) => {
    // The server refuses an answer from before a date was moved, so a slow clock must not date mine that early.
    const madeAt = stampNow(Math.max(...options.map(({ askedAt }) => (askedAt ? Date.parse(askedAt) : 0))));
    const option =
      content.kind === 'vote'
        ? options.find(({ id }) => id === content.optionId)
        : 'seen' in content && content.seen;
    const time = option && { seen: optionTime.parse(option) };
    void outbox
      .add({ ...content, ...time, id: randomUUID(), groupId, pollId, pollTitle, madeAt })
      .then((isStored) => isStored || showToast(i18n.t('chat.notStored')));
  };
}

/** The poll as it will be once my waiting votes arrive, and the options that they are for. */
export function useWithMyVotes(saved: Poll): { poll: Poll; pendingOptionIds: string[] } {
  const { userId } = useSession();
  const unsent = useUnsent('vote', saved.id);
  const waiting = unsent.filter(({ refusal }) => !refusal);
  return {
    poll: waiting.reduce((poll, vote) => withVote(poll, { ...vote, userId }), saved),
    pendingOptionIds: waiting.map(({ optionId }) => optionId),
  };
}

/** The meetup as it will be once my waiting answer arrives. */
export function useWithMyAttendance(saved: Poll): { poll: Poll; isPending: boolean } {
  const { userId } = useSession();
  const waiting = useUnsent('attendance', saved.id).findLast(({ refusal }) => !refusal);
  return { poll: waiting ? withAttendance(saved, { ...waiting, userId }) : saved, isPending: !!waiting };
}
