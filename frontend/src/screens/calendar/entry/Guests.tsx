import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { ProfileAvatar } from '../../../features/people/ProfileAvatar';
import { useMembers } from '../../../services/members';
import { usePoll } from '../../../services/polls';
import { radius, space } from '../../../theme/scales';
import { nameOf } from '../../../utils/nameOf';
import { EntrySection } from './EntrySection';

interface Props {
  groupId: string;
  pollId: string;
  answer: 'yes' | 'maybe';
}

/** The members who gave this answer to the time that was confirmed. */
export function Guests({ groupId, pollId, answer }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const poll = usePoll(groupId, pollId);
  const members = useMembers(groupId);
  const answers = poll.data?.options.find(({ id }) => id === poll.data.confirmedOptionId)?.answers;
  const guests = members.data?.filter(({ userId }) => answers?.[userId] === answer) ?? [];
  if (answer === 'maybe' && !guests.length) return null;
  return (
    <EntrySection
      caption={t(answer === 'yes' ? 'calendar.entry.saidYes' : 'calendar.entry.saidMaybe')}
      query={poll.data ? members : poll}
    >
      {!guests.length && <Text tone="muted">{t('calendar.entry.nobodyYes')}</Text>}
      <Row wrap style={styles.guests}>
        {guests.map(({ userId, profile }) => (
          <View key={userId} style={styles.guest}>
            <ProfileAvatar author={profile} size={32} />
            <Text kind="label" numberOfLines={1} style={styles.name}>
              {nameOf(profile)}
            </Text>
          </View>
        ))}
      </Row>
    </EntrySection>
  );
}

const useStyles = themedStyles((palette) => ({
  guests: { rowGap: space.sm },
  guest: {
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
