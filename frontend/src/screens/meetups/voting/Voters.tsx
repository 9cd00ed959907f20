import type { Poll } from '@porchlight/common/contracts/polls';
import { confirmedOption, voterIds } from '@porchlight/common/rules/polls';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSession } from '../../../contexts/session';
import { useWords } from '../../../contexts/words';
import { useMembers } from '../../../services/members';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';
import { Ballots } from './Ballots';
import { PeopleLine } from './PeopleLine';

/** A line on who is missing or going, which opens every answer. */
export function Voters({ poll, isVoting }: { poll: Poll; isVoting: boolean }): ReactNode {
  const { t } = useWords();
  const myId = useSession().userId;
  const members = useMembers(poll.groupId).data ?? [];
  const [open, setOpen] = useState(false);
  const voted = voterIds(poll);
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
        <Text kind="meta" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.summary}>
          {summary()}
        </Text>
        <Icon glyph={Users} size={16} tone="accent" />
        <Text kind="label" tone="accent" maxFontSizeMultiplier={1.4}>
          {t('meetups.voters.title')}
        </Text>
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('meetups.voters.title')}>
        {missing.length > 0 && (
          <Card style={styles.missing}>
            <Text kind="caption">{t('meetups.voters.missing')}</Text>
            <PeopleLine people={missing} />
          </Card>
        )}
        {poll.options.map((option) => (
          <Ballots key={option.id} option={option} members={members} />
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
});
