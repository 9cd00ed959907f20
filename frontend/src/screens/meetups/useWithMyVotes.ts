import type { Poll } from '@porchlight/common/contracts/polls';
import { withVote } from '@porchlight/common/rules/polls';
import { useMemo } from 'react';
import { useSession } from '../../contexts/session';
import { useUnsent } from '../../services/outbox/useOutbox';

/** The poll as it will be once my waiting votes arrive, and the options that they are for. */
export function useWithMyVotes(saved: Poll): { poll: Poll; pendingOptionIds: string[] } {
  const { userId } = useSession();
  const unsent = useUnsent('vote', saved.id);
  return useMemo(() => {
    const waiting = unsent.filter(({ refusal }) => !refusal);
    return {
      poll: waiting.reduce((poll, vote) => withVote(poll, { ...vote, userId }), saved),
      pendingOptionIds: waiting.map(({ optionId }) => optionId),
    };
  }, [saved, unsent, userId]);
}
