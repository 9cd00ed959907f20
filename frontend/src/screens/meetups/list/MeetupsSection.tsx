import type { Group } from '@porchlight/common/contracts/groups';
import type { Poll } from '@porchlight/common/contracts/polls';
import { clashesOf } from '@porchlight/common/rules/clash';
import { agendaPosition, isPast } from '@porchlight/common/rules/polls';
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
import { Caption } from '../../../components/Text';
import { useSession } from '../../../contexts/session';
import { CalendarAccessBanner } from '../../../features/calendar/CalendarAccessBanner';
import { useMySchedule } from '../../../features/meetups/useMySchedule';
import { BirthdayBanner } from '../../../features/sharing/BirthdayBanner';
import { useMembers } from '../../../services/groups';
import { usePolls } from '../../../services/polls';
import { space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { useNow } from '../../../utils/serverClock';
import { titlesOf } from '../pollStatus';
import { MeetupCard } from './MeetupCard';

/** The options that I said yes to, and that may still happen. */
const promisedIn = (
  { state, options, confirmedOptionId, attendance }: Poll,
  userId: string,
  now: number,
): Poll['options'] =>
  options.filter(
    (option) =>
      state !== 'cancelled' &&
      option.id === (confirmedOptionId ?? option.id) &&
      (confirmedOptionId ? attendance : option.answers)[userId] === 'yes' &&
      !isPast(option, now),
  );

const sections = ['needsMe', 'coming', 'rest'] as const;
type AgendaRow = Poll | (typeof sections)[number];

/** Sorted here too, since answers and the time move a poll after it was fetched, even onto a second page. */
function agendaOf(polls: Poll[], group: Group, userId: string, now: number): AgendaRow[] {
  const placed = [...new Map(polls.map((poll) => [poll.id, poll])).values()]
    .map((poll) => ({ poll, ...agendaPosition(poll, group, userId, now) }))
    .sort((a, b) => a.order - b.order);
  return sections.flatMap((name) => {
    const inSection = placed.filter(({ section }) => section === name).map(({ poll }) => poll);
    return inSection.length > 0 ? [name, ...inSection] : [];
  });
}

export function MeetupsSection({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const now = useNow();
  const { userId } = useSession();
  const query = usePolls(group.id);
  const { entries } = useMySchedule(query.data?.flatMap((poll) => promisedIn(poll, userId, now)) ?? []);
  const members = useMembers(group.id).data ?? [];

  const describeClashes = (poll: Poll): string =>
    promisedIn(poll, userId, now)
      .flatMap((option) => {
        const titles = titlesOf(clashesOf(option, entries, poll.id));
        return titles ? t('meetups.yesClashes', { day: dates.day(option.day ?? option.start), titles }) : [];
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
          <>
            <BirthdayBanner groupId={group.id} style={[styles.banner, styles.inset]} />
            <EmptyState icon={CalendarHeart} text={t('meetups.empty')} action={startPoll} />
          </>
        ) : (
          <List
            data={agendaOf(polls, group, userId, now)}
            pages={query}
            ListHeaderComponent={
              <>
                <CalendarAccessBanner style={styles.banner} />
                <BirthdayBanner groupId={group.id} style={styles.banner} />
              </>
            }
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <Caption style={styles.heading}>{t(`meetup.sections.${item}`)}</Caption>
              ) : (
                <MeetupCard
                  saved={item}
                  colour={group.colour}
                  members={members}
                  memberCount={members.length || group.memberCount}
                  clashes={describeClashes(item)}
                  now={now}
                />
              )
            }
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: space.sm },
  inset: { marginHorizontal: space.gutter },
  heading: { paddingTop: 12 },
});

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
