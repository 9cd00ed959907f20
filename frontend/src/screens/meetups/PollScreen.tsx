import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { usePoll } from '../../services/polls';
import { isMissing } from '../../utils/errors';
import type { ScreenProps } from '../../utils/routes';
import { PollHeader } from './voting/PollHeader';
import { VotingBoard } from './voting/VotingBoard';

export function PollScreen({ navigation, route: { params } }: ScreenProps<'Poll'>): ReactNode {
  const query = usePoll(params.groupId, params.pollId);
  return (
    <Screen>
      {query.data && !isMissing(query.error) ? (
        <PollHeader key={query.data.id} saved={query.data} />
      ) : (
        <Header onBack={navigation.goBack} />
      )}
      <Loaded query={query} skeleton={[112, 112, 120]}>
        {(poll) => (
          <VotingBoard key={`${poll.id} ${params.messageId}`} saved={poll} messageId={params.messageId} />
        )}
      </Loaded>
    </Screen>
  );
}
