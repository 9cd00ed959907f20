import type { Member } from '@porchlight/common/contracts/members';
import { answer, type Poll, type PollOption } from '@porchlight/common/contracts/polls';
import { confirmedOption, voterIds } from '@porchlight/common/rules/polls';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSession } from '../../../contexts/session';
import { ProfileAvatar } from '../../../features/account/ProfileAvatar';
import { useMembers } from '../../../services/groups';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';
import { useNow } from '../../../utils/serverClock';
import { OptionLabel } from '../OptionLabel';
import { answerIcons } from './AnswerButtons';

function PeopleLine({ people }: { people: Member[] }): ReactNode {
  return (
    <Row wrap gap={12} style={peopleLineStyles.line}>
      {people.map(({ userId, profile }) => (
        <Row key={userId} gap={6} style={peopleLineStyles.shrinks}>
          <ProfileAvatar author={profile} size={24} />
          <Text variant="meta" tone="text" numberOfLines={1} style={peopleLineStyles.shrinks}>
            {profile.nickname}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const tones = { yes: 'good', maybe: 'muted', no: 'danger' } as const;

/** Who said what to one option. */
function VotesByOption({ option, members }: { option: PollOption; members: Member[] }): ReactNode {
  const { t } = useTranslation();
  const camps = answer.options
    .map((given) => ({ given, people: members.filter(({ userId }) => option.answers[userId] === given) }))
    .filter(({ people }) => people.length > 0);
  return (
    <Card variant="hairline" style={styles.card}>
      <View>
        <OptionLabel option={option} />
      </View>
      {camps.length === 0 && <Text variant="meta">{t('meetups.voters.none')}</Text>}
      {camps.map(({ given, people }) => (
        <Row key={given} style={styles.camp}>
          <Row gap={space.xs} style={styles.answer}>
            <Icon icon={answerIcons[given]} size={16} tone={tones[given]} />
            <Text variant="label" tone={tones[given]}>
              {t(`meetups.answers.${given}`)}
            </Text>
          </Row>
          <PeopleLine people={people} />
        </Row>
      ))}
    </Card>
  );
}

/** A line on who is missing or going, which opens every answer. */
export function Voters({ poll, isVoting }: { poll: Poll; isVoting: boolean }): ReactNode {
  const { t } = useTranslation();
  const myId = useSession().userId;
  const members = useMembers(poll.groupId).data ?? [];
  const [open, setOpen] = useState(false);
  const voted = voterIds(poll, useNow());
  const missing = members.filter(({ userId }) => !voted.has(userId));
  const namesOf = (people: typeof members): string =>
    people.map(({ profile }) => profile.nickname).join(', ');

  function summary(): string {
    if (poll.state === 'cancelled') return '';
    const chosen = confirmedOption(poll);
    if (chosen) {
      const names = namesOf(members.filter(({ userId }) => chosen.answers[userId] === 'yes'));
      return names && t('meetups.voters.saidYes', { names });
    }
    if (missing.length === 0) return members.length > 0 ? t('meetups.voters.everyone') : '';
    if (isVoting && !voted.has(myId)) return t('meetups.needsVote');
    return t(isVoting ? 'meetups.voters.waitingFor' : 'meetups.voters.noVoteFrom', {
      names: namesOf(missing),
    });
  }

  return (
    <>
      <Touchable disabled={members.length === 0} onPress={() => setOpen(true)} style={styles.line}>
        <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.summary}>
          {summary()}
        </Text>
        <Icon icon={Users} size={16} tone="accent" />
        <Text variant="label" tone="accent" maxFontSizeMultiplier={1.4}>
          {t('meetups.voters.title')}
        </Text>
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('meetups.voters.title')}>
        {missing.length > 0 && (
          <Card style={styles.missing}>
            <Text variant="caption">{t('meetups.voters.missing')}</Text>
            <PeopleLine people={missing} />
          </Card>
        )}
        {poll.options.map((option) => (
          <VotesByOption key={option.id} option={option} members={members} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -space.sm,
    borderRadius: radius.sm,
  },
  summary: { flex: 1, marginRight: space.xs },
  missing: { gap: space.sm, padding: 12 },
  card: { gap: space.sm, padding: 12 },
  camp: { alignItems: 'flex-start' },
  answer: { minWidth: 68, minHeight: 24 },
});

const peopleLineStyles = StyleSheet.create({
  line: { flexShrink: 1, rowGap: 6 },
  shrinks: { flexShrink: 1 },
});
