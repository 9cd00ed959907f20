import type { Poll } from '@porchlight/common/contracts/polls';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { usePollRights } from '../../features/meetups/pollActions';
import { useMembers } from '../../services/groups';
import { usePoll } from '../../services/polls';
import type { Routes, ScreenProps } from '../../utils/routes';
import { MeetupForm } from './editor/MeetupForm';
import { PollForm } from './editor/PollForm';

const skeleton = [48, 300, 48, 48];

interface Props {
  groupId: string;
  pollId: string;
}

/** A poll that is confirmed meanwhile keeps its form, and so what was typed. */
function EditForm({ poll }: { poll: Poll }): ReactNode {
  const [isMeetup] = useState(poll.confirmedOptionId !== null);
  return isMeetup ? <MeetupForm meetup={poll} /> : <PollForm groupId={poll.groupId} edited={poll} />;
}

function EditPoll({ groupId, pollId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePoll(groupId, pollId);
  const { mayEdit } = usePollRights(groupId, query.data);
  const pollTitle = t(mayEdit ? 'meetups.editPoll' : 'meetups.suggestDate');
  return (
    <Screen>
      <Header
        closes
        title={query.data?.confirmedOptionId ? t('meetups.changeMeetup') : pollTitle}
        onBack={navigation.goBack}
      />
      <Loaded query={query} skeleton={skeleton}>
        {(poll) => <EditForm key={poll.id} poll={poll} />}
      </Loaded>
    </Screen>
  );
}

function PlanAgainForm({ groupId, pollId }: Props): ReactNode {
  return (
    <Loaded query={usePoll(groupId, pollId)} skeleton={skeleton}>
      {(poll) => <PollForm groupId={groupId} model={poll} />}
    </Loaded>
  );
}

function BirthdayForm({ groupId, birthdayOf, date }: Routes['PollEditor']): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useMembers(groupId)} skeleton={skeleton}>
      {(members) => {
        const name = members.find(({ userId }) => userId === birthdayOf)?.profile.nickname;
        return (
          <PollForm groupId={groupId} slot={{ date }} title={name && t('sharing.birthday.of', { name })} />
        );
      }}
    </Loaded>
  );
}

export function PollEditorScreen({ navigation, route }: ScreenProps<'PollEditor'>): ReactNode {
  const { t } = useTranslation();
  const { groupId, pollId, againPollId, birthdayOf, ...slot } = route.params;
  if (pollId) return <EditPoll groupId={groupId} pollId={pollId} />;
  return (
    <Screen>
      <Header closes title={t('meetups.newPoll')} onBack={navigation.goBack} />
      {againPollId ? (
        <PlanAgainForm groupId={groupId} pollId={againPollId} />
      ) : birthdayOf ? (
        <BirthdayForm {...route.params} />
      ) : (
        <PollForm groupId={groupId} slot={slot} />
      )}
    </Screen>
  );
}
