import type { ReactNode } from 'react';
import { Deferred } from '../../components/Deferred';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useWords } from '../../contexts/words';
import type { ScreenProps } from '../../utils/routes';
import { PlanFields } from './editor/PlanFields';
import { PlanFromPoll } from './editor/PlanFromPoll';

export function PollEditorScreen({ navigation, route }: ScreenProps<'PollEditor'>): ReactNode {
  const { t } = useWords();
  const { groupId, pollId, againPollId } = route.params;
  const sourceId = pollId ?? againPollId;
  return (
    <Screen>
      <Header closes title={t(pollId ? 'meetups.editPoll' : 'meetups.newPoll')} onBack={navigation.goBack} />
      {sourceId ? (
        <PlanFromPoll groupId={groupId} pollId={sourceId} as={pollId ? 'edited' : 'model'} />
      ) : (
        <Deferred>
          <PlanFields groupId={groupId} />
        </Deferred>
      )}
    </Screen>
  );
}
