import { useNavigation } from '@react-navigation/native';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { ProfileAvatar } from '../../../features/account/ProfileAvatar';
import { CalendarAccessBanner } from '../../../features/calendar/CalendarAccessBanner';
import { useSaveMeetupFile } from '../../../features/calendar/useSaveMeetupFile';
import { useMembers } from '../../../services/groups';
import { usePoll } from '../../../services/polls';
import { radius, space } from '../../../theme/scales';
import { nameOf } from '../../../utils/text';
import { EntrySection } from './EntrySection';

interface AttendeesProps {
  groupId: string;
  pollId: string;
  answer: 'yes' | 'maybe';
}

/** The members who gave this answer to the time that was confirmed. */
function Attendees({ groupId, pollId, answer }: AttendeesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const poll = usePoll(groupId, pollId);
  const members = useMembers(groupId);
  const answers = poll.data?.options.find(({ id }) => id === poll.data.confirmedOptionId)?.answers;
  const attendees = members.data?.filter(({ userId }) => answers?.[userId] === answer) ?? [];
  if (answer === 'maybe' && !attendees.length) return null;
  return (
    <EntrySection
      caption={t(answer === 'yes' ? 'calendar.entry.saidYes' : 'calendar.entry.saidMaybe')}
      query={poll.data ? members : poll}
    >
      {!attendees.length && <Text tone="muted">{t('calendar.entry.nobodyYes')}</Text>}
      <Row wrap style={styles.attendees}>
        {attendees.map(({ userId, profile }) => (
          <View key={userId} style={styles.attendee}>
            <ProfileAvatar author={profile} size={32} />
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {nameOf(profile, t)}
            </Text>
          </View>
        ))}
      </Row>
    </EntrySection>
  );
}

interface Props {
  groupId: string;
  pollId: string;
  title: string;
}

export function MeetupDetails({ groupId, pollId, title }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveFile = useSaveMeetupFile();
  return (
    <>
      <CalendarAccessBanner />
      <Attendees groupId={groupId} pollId={pollId} answer="yes" />
      <Attendees groupId={groupId} pollId={pollId} answer="maybe" />
      <SettingsCard>
        <SettingsRow
          icon={MessagesSquare}
          label={t('calendar.entry.votesAndChat')}
          onPress={() => navigation.navigate('Poll', { groupId, pollId })}
        />
        <SettingsRow
          icon={CalendarArrowDown}
          label={t('calendar.entry.saveFile')}
          detail={t('calendar.entry.saveFileDetail')}
          trailing={null}
          onPress={() => void saveFile({ id: pollId, title })}
        />
      </SettingsCard>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  attendees: { rowGap: space.sm },
  attendee: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingRight: 14,
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  name: { flexShrink: 1 },
}));
