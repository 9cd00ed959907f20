import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useMeetupEntry } from '../../services/calendar';
import { usePoll } from '../../services/polls';
import { useOnline } from '../../utils/appState';
import { isMissing } from '../../utils/errors';
import type { ScreenProps } from '../../utils/routes';
import { MeetupHeader } from './meetup/MeetupHeader';
import { OfflineMeetup } from './meetup/OfflineMeetup';
import { PollBoard } from './PollBoard';
import { PollHeader } from './voting/PollHeader';

/** The voting screen, which becomes the meetup's page once a date is confirmed. */
export function PollScreen({ navigation, route: { params } }: ScreenProps<'Poll'>): ReactNode {
  const query = usePoll(params.groupId, params.pollId);
  const saved = isMissing(query.error) ? undefined : query.data;
  const entry = useMeetupEntry(params.pollId);
  const online = useOnline();
  const OwnHeader = saved?.confirmedOptionId ? MeetupHeader : PollHeader;
  return (
    <Screen>
      {saved ? <OwnHeader key={saved.id} saved={saved} /> : <Header onBack={navigation.goBack} />}
      {entry && !online && !query.data ? (
        <OfflineMeetup groupId={params.groupId} entry={entry} />
      ) : (
        <Loaded query={query} skeleton={[112, 112, 120]}>
          {(poll) => (
            <PollBoard key={`${poll.id} ${params.messageId}`} saved={poll} messageId={params.messageId} />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
