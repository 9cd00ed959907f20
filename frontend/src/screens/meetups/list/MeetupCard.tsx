import { pollLimits, type Poll } from '@porchlight/common/contracts/polls';
import { confirmedOption, voterIds } from '@porchlight/common/rules/polls';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useSession } from '../../../contexts/session';
import { useWords } from '../../../contexts/words';
import { space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';
import { describeTurnout, stageOf } from '../pollStatus';
import { useWithMyVotes } from '../useWithMyVotes';
import { MeetupTile } from './MeetupTile';

interface Props {
  saved: Poll;
  colour: string;
  memberCount: number;
  /** In words; empty when nothing clashes with a yes of mine. */
  clashes: string;
  now: number;
}

export const MeetupCard = memo(function MeetupCard({
  saved,
  colour,
  memberCount,
  clashes,
  now,
}: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const dates = useDates();
  const { userId } = useSession();
  const { poll, pendingOptionIds } = useWithMyVotes(saved);
  const { options, unreadCount } = poll;
  const stage = stageOf(poll, now);
  const isOver = stage === 'past' || stage === 'cancelled';
  const chosen = confirmedOption(poll);

  const [firstDate, ...laterDates] = new Set(options.map(({ start }) => dates.date(start)));
  const summary = chosen
    ? [dates.when(chosen.start), chosen.place]
    : [t('meetups.options', { count: options.length }), [firstDate, ...laterDates.slice(-1)].join(' – ')];
  const unread =
    unreadCount < pollLimits.unread ? t('chat.unread', { count: unreadCount }) : `${pollLimits.unread - 1}+`;
  const tags = [
    stage === 'voting' && !voterIds(poll).has(userId) && <Tag key="vote" label={t('meetups.needsVote')} />,
    stage === 'closed' && <Tag key="closed" label={t('meetups.closed')} glyph={Lock} tone="muted" />,
    stage === 'confirmed' && <Tag key="confirmed" label={t('meetups.confirmed')} glyph={Check} tone="good" />,
    pendingOptionIds.length > 0 && (
      <Tag key="pending" label={t('meetups.voteSending')} glyph={Clock} tone="muted" />
    ),
    unreadCount > 0 && <Tag key="unread" label={unread} glyph={MessageCircle} />,
  ].filter(Boolean);

  return (
    <Card
      look={isOver ? 'filled' : 'hairline'}
      onPress={() => navigation.navigate('Poll', { groupId: poll.groupId, pollId: poll.id })}
      style={styles.card}
    >
      <MeetupTile start={chosen?.start} colour={colour} isOver={isOver} />
      <View style={styles.words}>
        <Text
          kind="strong"
          tone={isOver ? 'muted' : 'text'}
          numberOfLines={2}
          style={stage === 'cancelled' && styles.struck}
        >
          {poll.title}
        </Text>
        <Text kind="meta" tone={isOver ? 'muted' : 'text'} numberOfLines={2}>
          {joinFacts(...summary)}
        </Text>
        <Text kind="meta">{isOver ? t(`meetups.${stage}`) : describeTurnout(poll, memberCount, now)}</Text>
        {tags.length > 0 && (
          <Row wrap gap={6} style={styles.tags}>
            {tags}
          </Row>
        )}
        {!!clashes && (
          <Row gap={6} style={styles.clash}>
            <Icon glyph={TriangleAlert} size={16} tone="danger" />
            <Text kind="meta" tone="danger" style={styles.words}>
              {clashes}
            </Text>
          </Row>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, marginTop: space.sm, marginBottom: 2, padding: 14 },
  words: { flex: 1, gap: 1 },
  struck: { textDecorationLine: 'line-through' },
  tags: { marginTop: 6, rowGap: 6 },
  clash: { marginTop: 6, alignItems: 'flex-start' },
});
