import type { ReactNode } from 'react';
import { Loaded } from '../../../components/Loaded';
import { usePoll } from '../../../services/polls';
import { PlanFields } from './PlanFields';

interface Props {
  groupId: string;
  pollId: string;
  as: 'edited' | 'model';
}

export function PlanFromPoll({ groupId, pollId, as }: Props): ReactNode {
  return (
    <Loaded query={usePoll(groupId, pollId)} skeleton={[48, 300, 48, 48]}>
      {(poll) => <PlanFields groupId={groupId} {...{ [as]: poll }} />}
    </Loaded>
  );
}
