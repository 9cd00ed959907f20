import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { usePoll } from '../../services/polls';
import type { ScreenProps } from '../../utils/routes';
import { PollForm } from './editor/PollForm';

interface Props {
  groupId: string;
  pollId: string;
  as: 'edited' | 'model';
}

function PollFormFromPoll({ groupId, pollId, as }: Props): ReactNode {
  return (
    <Loaded query={usePoll(groupId, pollId)} skeleton={[48, 300, 48, 48]}>
      {(poll) => <PollForm groupId={groupId} {...{ [as]: poll }} />}
    </Loaded>
  );
}

export function PollEditorScreen({ navigation, route }: ScreenProps<'PollEditor'>): ReactNode {
  const { t } = useTranslation();
  const { groupId, pollId, againPollId } = route.params;
  const sourceId = pollId ?? againPollId;
  return (
    <Screen>
      <Header closes title={t(pollId ? 'meetups.editPoll' : 'meetups.newPoll')} onBack={navigation.goBack} />
      {sourceId ? (
        <PollFormFromPoll groupId={groupId} pollId={sourceId} as={pollId ? 'edited' : 'model'} />
      ) : (
        <PollForm groupId={groupId} />
      )}
    </Screen>
  );
}
