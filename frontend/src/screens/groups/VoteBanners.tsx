import type { GroupSummary } from '@porchlight/common/contracts/groups';
import { passesAt } from '@porchlight/common/rules/polls';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Vote from 'lucide-react-native/icons/vote';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import type { IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useUnsent } from '../../services/outbox/useOutbox';
import { space, TOUCH_SIZE } from '../../theme/scales';
import { describeDaysUntil, describeDeadline } from '../../utils/dates';
import { capitalised } from '../../utils/text';

const SHOWN_AT_FIRST = 2;

interface Question {
  groupId: string;
  pollId: string;
  icon: IconComponent;
  title: string;
  text: string;
  /** When it is too late to answer. */
  dueAt: number;
}

const questionsOf = (
  { id: groupId, name, needsVote, needsAnswer }: GroupSummary,
  now: number,
  t: TFunction,
): Question[] => [
  ...needsVote.map(({ pollId, title, deadline }) => ({
    groupId,
    pollId,
    title,
    icon: Vote,
    text: `${t('groups.vote.needed')} · ${deadline ? describeDeadline(deadline, now, t) : name}`,
    dueAt: deadline ? Date.parse(deadline) : Number.MAX_SAFE_INTEGER,
  })),
  ...needsAnswer.map(({ pollId, title, start, day }) => ({
    groupId,
    pollId,
    title,
    icon: CalendarCheck,
    text: capitalised(t('meetup.banner', { when: describeDaysUntil(day ?? start, now, t) })),
    dueAt: passesAt({ start, day }),
  })),
];

/** The polls and meetups that wait for my answer, the most pressing first. */
export function VoteBanners({ groups, now }: { groups: GroupSummary[]; now: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const unsent = [...useUnsent('vote'), ...useUnsent('attendance')];
  const waiting = groups
    .flatMap((group) => questionsOf(group, now, t))
    .filter(
      ({ pollId, dueAt }) => dueAt > now && !unsent.some((item) => item.pollId === pollId && !item.refusal),
    )
    .sort((a, b) => a.dueAt - b.dueAt);
  if (waiting.length === 0) return null;
  return (
    <View style={styles.stack}>
      {waiting.slice(0, shown).map(({ groupId, pollId, icon, title, text }) => (
        <Banner
          key={pollId}
          icon={icon}
          title={title}
          text={text}
          onPress={() => navigation.navigate('Poll', { groupId, pollId })}
        />
      ))}
      {waiting.length > shown && (
        <Touchable onPress={() => setShown(shown + 10)} style={styles.more}>
          <Text variant="label" tone="accent" centred>
            {t('groups.vote.more', { count: waiting.length - shown })}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm, marginBottom: space.md },
  more: { minHeight: TOUCH_SIZE, justifyContent: 'center', marginTop: -space.xs, marginBottom: -12 },
});
