import type { Poll } from '@porchlight/common/contracts/polls';
import { voterIds } from '@porchlight/common/rules/polls';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSession } from '../../../contexts/session';
import { useMembers } from '../../../services/groups';
import { radius, space, TOUCH_SIZE } from '../../../theme/scales';
import { useNow } from '../../../utils/serverClock';
import type { Stage } from '../pollStatus';
import { RemindButton } from './RemindButton';
import { VoteGrid } from './VoteGrid';

/** A line on who is missing, which opens every answer. */
export function Voters({ poll, stage }: { poll: Poll; stage: Stage }): ReactNode {
  const { t } = useTranslation();
  const myId = useSession().userId;
  const members = useMembers(poll.groupId).data ?? [];
  const [open, setOpen] = useState(false);
  const isVoting = stage === 'voting';
  const voted = voterIds(poll, useNow());
  const missing = members.filter(({ userId }) => !voted.has(userId));

  function summary(): string {
    if (stage === 'cancelled' || stage === 'past') return '';
    if (missing.length === 0) return members.length > 0 ? t('meetups.voters.everyone') : '';
    if (isVoting && !voted.has(myId)) return t('meetups.needsVote');
    return t(isVoting ? 'meetups.voters.waitingFor' : 'meetups.voters.noVoteFrom', {
      names: missing.map(({ profile }) => profile.nickname).join(', '),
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
        <VoteGrid poll={poll} members={members} />
        {isVoting && <RemindButton poll={poll} unanswered={missing} />}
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
});
