import { pollLimits, type Poll } from '@porchlight/common/contracts/polls';
import { confirmedOption, voterIds } from '@porchlight/common/rules/polls';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../contexts/palette';
import { useSession } from '../../../contexts/session';
import { radius, space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { joinFacts } from '../../../utils/text';
import { useWithMyVotes } from '../pendingWrites';
import { describeTurnout, stageOf } from '../pollStatus';

interface MeetupTileProps {
  /** Left out until a date is chosen. */
  start?: string;
  /** The group's cover colour. */
  colour: string;
  isOver: boolean;
}

/** A calendar leaf for a meetup, or a ballot box for a poll. */
function MeetupTile({ start, colour, isOver }: MeetupTileProps): ReactNode {
  const palette = usePalette();
  const dates = useDates();
  const backgroundColor = isOver ? palette.ground : start ? colour : palette.accentWash;
  const ink = { color: isOver ? palette.muted : '#FFFFFF' };
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      {start ? (
        <>
          <Text variant="tag" allowFontScaling={false} style={[styles.month, ink]}>
            {dates.shortMonth(start)}
          </Text>
          <Text variant="heading" allowFontScaling={false} style={ink}>
            {new Date(start).getDate()}
          </Text>
        </>
      ) : (
        <Icon icon={isOver ? CalendarX : Vote} tone={isOver ? 'muted' : 'accent'} />
      )}
    </View>
  );
}

interface Props {
  saved: Poll;
  colour: string;
  memberCount: number;
  /** In words; empty when nothing clashes with a yes of mine. */
  clashes: string;
  now: number;
}

export function MeetupCard({ saved, colour, memberCount, clashes, now }: Props): ReactNode {
  const { t } = useTranslation();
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
    stage === 'voting' && !voterIds(poll, now).has(userId) && (
      <Tag key="vote" label={t('meetups.needsVote')} />
    ),
    stage === 'closed' && <Tag key="closed" label={t('meetups.closed')} icon={Lock} tone="muted" />,
    stage === 'confirmed' && <Tag key="confirmed" label={t('meetups.confirmed')} icon={Check} tone="good" />,
    pendingOptionIds.length > 0 && (
      <Tag key="pending" label={t('meetups.voteSending')} icon={Clock} tone="muted" />
    ),
    unreadCount > 0 && <Tag key="unread" label={unread} icon={MessageCircle} />,
  ].filter(Boolean);

  return (
    <Card
      variant={isOver ? 'filled' : 'hairline'}
      onPress={() => navigation.navigate('Poll', { groupId: poll.groupId, pollId: poll.id })}
      style={styles.card}
    >
      <MeetupTile start={chosen?.start} colour={colour} isOver={isOver} />
      <View style={styles.words}>
        <Text
          variant="strong"
          tone={isOver ? 'muted' : 'text'}
          numberOfLines={2}
          style={stage === 'cancelled' && styles.struck}
        >
          {poll.title}
        </Text>
        <Text variant="meta" tone={isOver ? 'muted' : 'text'} numberOfLines={2}>
          {joinFacts(...summary)}
        </Text>
        <Text variant="meta">
          {isOver ? t(`meetups.${stage}`) : describeTurnout(poll, memberCount, now, t)}
        </Text>
        {tags.length > 0 && (
          <Row wrap gap={6} style={styles.tags}>
            {tags}
          </Row>
        )}
        {!!clashes && (
          <Row gap={6} style={styles.clash}>
            <Icon icon={TriangleAlert} size={16} tone="danger" />
            <Text variant="meta" tone="danger" style={styles.words}>
              {clashes}
            </Text>
          </Row>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, marginTop: space.sm, marginBottom: 2, padding: 14 },
  words: { flex: 1, gap: 1 },
  struck: { textDecorationLine: 'line-through' },
  tags: { marginTop: 6, rowGap: 6 },
  clash: { marginTop: 6, alignItems: 'flex-start' },
  tile: { width: 48, height: 52, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
  month: { textTransform: 'uppercase', fontSize: 11, marginTop: 2, marginBottom: -3 },
});
