import type { Group } from '@porchlight/common/contracts/groups';
import type { Poll } from '@porchlight/common/contracts/polls';
import { clashesOf } from '@porchlight/common/rules/clash';
import { hasPassed } from '@porchlight/common/rules/polls';
import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { Loaded } from '../../../components/Loaded';
import { useSession } from '../../../contexts/session';
import { CalendarAccessBanner } from '../../../features/calendar/CalendarAccessBanner';
import { useMySchedule } from '../../../features/meetups/useMySchedule';
import { useMembers } from '../../../services/groups';
import { usePolls } from '../../../services/polls';
import { space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { useNow } from '../../../utils/serverClock';
import { titlesOf } from '../pollStatus';
import { MeetupCard } from './MeetupCard';

/** The options that I said yes to, and that may still happen. */
const promisedIn = (
  { state, options, confirmedOptionId }: Poll,
  userId: string,
  now: number,
): Poll['options'] =>
  options.filter(
    ({ id, answers, start }) =>
      state !== 'cancelled' &&
      id === (confirmedOptionId ?? id) &&
      answers[userId] === 'yes' &&
      !hasPassed(start, now),
  );

export function MeetupsSection({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const now = useNow();
  const { userId } = useSession();
  const query = usePolls(group.id);
  const { entries } = useMySchedule(query.data?.flatMap((poll) => promisedIn(poll, userId, now)) ?? []);
  // Fetched from here, so that a poll opened offline can name its voters.
  const memberCount = useMembers(group.id).data?.length ?? group.memberCount;

  const describeClashes = (poll: Poll): string =>
    promisedIn(poll, userId, now)
      .flatMap((option) => {
        const titles = titlesOf(clashesOf(option, entries, poll.id));
        return titles ? t('meetups.yesClashes', { day: dates.day(option.start), titles }) : [];
      })
      .join('\n');

  const startPoll = {
    label: t('meetups.planFirst'),
    onPress: () => navigation.navigate('PollEditor', { groupId: group.id }),
  };
  return (
    <Loaded query={query} skeleton={[112, 112, 112]}>
      {(polls) =>
        polls.length === 0 ? (
          <EmptyState icon={CalendarHeart} text={t('meetups.empty')} action={startPoll} />
        ) : (
          <List
            data={polls}
            pages={query}
            ListHeaderComponent={<CalendarAccessBanner style={styles.banner} />}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <MeetupCard
                saved={item}
                colour={group.colour}
                memberCount={memberCount}
                clashes={describeClashes(item)}
                now={now}
              />
            )}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: space.sm } });

export function NewPollButton({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Plus}
      label={t('meetups.newPoll')}
      onPress={() => navigation.navigate('PollEditor', { groupId: group.id })}
    />
  );
}
