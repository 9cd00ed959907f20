import type { Member } from '@porchlight/common/contracts/members';
import { pollLimits, type Poll } from '@porchlight/common/contracts/polls';
import { confirmedOption, voterIds } from '@porchlight/common/rules/polls';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../contexts/palette';
import { useSession } from '../../../contexts/session';
import { Faces } from '../../../features/account/Faces';
import { describeInterval } from '../../../features/calendar/eventLabels';
import { answerStyles } from '../../../features/meetups/answerStyles';
import { describeOption } from '../../../features/meetups/optionLabels';
import { Photo, pictureProps } from '../../../features/photos/Photo';
import { radius, space, struckThrough } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { joinFacts } from '../../../utils/text';
import { useWithMyAttendance, useWithMyVotes } from '../pendingWrites';
import { describeTurnout, stageOf } from '../pollStatus';

const COVER_SIDE = 68;
/** In a narrower window, faces and tags take the card's whole width. */
const ROOM_BESIDE_TILE = 360;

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
  const dull = palette.isDark ? palette.fill : palette.ground;
  const backgroundColor = isOver ? dull : start ? colour : palette.accentWash;
  const ink = { color: isOver ? palette.muted : '#FFFFFF' };
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      {start ? (
        <>
          <Text variant="tag" allowFontScaling={false} style={[styles.month, ink]}>
            {dates.shortMonth(start)}
          </Text>
          <Text variant="heading" allowFontScaling={false} style={ink}>
            {dayjs(start).date()}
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
  members: Member[];
  memberCount: number;
  /** In words; empty when nothing clashes with a yes of mine. */
  clashes: string;
  now: number;
}

export function MeetupCard({ saved, colour, members, memberCount, clashes, now }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { isDark } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < ROOM_BESIDE_TILE;
  const { userId } = useSession();
  const { poll: voted, pendingOptionIds } = useWithMyVotes(saved);
  const { poll, isPending } = useWithMyAttendance(voted);
  const { options, unreadCount, attendance, repeat, cover } = poll;
  const mine = attendance[userId];
  const voters = voterIds(poll, now);
  const stage = stageOf(poll, now);
  const isOver = stage === 'past' || stage === 'cancelled';
  const chosen = confirmedOption(poll);

  const [firstDate, ...laterDates] = new Set(options.map(({ day, start }) => dates.date(day ?? start)));
  const summary = chosen
    ? [chosen.day ? describeOption(chosen, dates, t) : dates.when(chosen.start), chosen.place]
    : [t('meetups.options', { count: options.length }), [firstDate, ...laterDates.slice(-1)].join(' – ')];
  const people = members.filter(({ userId: id }) => (chosen ? attendance[id] === 'yes' : voters.has(id)));
  const hasMet = stage === 'past' && people.length > 0;
  const status = isOver
    ? t(`meetups.${stage}`)
    : joinFacts(chosen && t('meetups.confirmed'), describeTurnout(poll, memberCount, now, t));
  const unread =
    unreadCount < pollLimits.unread ? t('chat.unread', { count: unreadCount }) : `${pollLimits.unread - 1}+`;
  const tags = [
    stage === 'voting' && !voters.has(userId) && <Tag key="vote" label={t('meetups.needsVote')} />,
    stage === 'closed' && <Tag key="closed" label={t('meetups.closed')} icon={Lock} tone="muted" />,
    stage === 'confirmed' && (
      <Tag
        key="answer"
        label={t(mine ? `meetup.answers.${mine}` : 'meetup.question')}
        icon={isPending ? Clock : mine && answerStyles[mine].icon}
        tone={mine && answerStyles[mine].ink}
      />
    ),
    stage === 'confirmed' && repeat && (
      <Tag key="repeat" label={describeInterval(repeat, t)} icon={Repeat} tone="muted" />
    ),
    pendingOptionIds.length > 0 && (
      <Tag key="pending" label={t('meetups.voteSending')} icon={Clock} tone="muted" />
    ),
    unreadCount > 0 && <Tag key="unread" label={unread} icon={MessageCircle} />,
  ].filter(Boolean);
  const standing = (
    <View>
      <Row gap={6} style={styles.turnout}>
        {stage !== 'cancelled' && <Faces authors={people.map(({ profile }) => profile)} size={24} />}
        <Text variant="meta" style={styles.words}>
          {hasMet ? t('meetup.went', { count: people.length }) : status}
        </Text>
      </Row>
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
  );

  return (
    <Card
      // A fill dulls a card on a light ground, and lifts it on a dark one.
      variant={isOver === isDark ? 'hairline' : 'filled'}
      onPress={() => navigation.navigate('Poll', { groupId: poll.groupId, pollId: poll.id })}
      style={styles.card}
    >
      <View style={styles.head}>
        <MeetupTile start={chosen?.day ?? chosen?.start} colour={colour} isOver={isOver} />
        <View style={[styles.words, isNarrow && styles.centred]}>
          <Text
            variant="strong"
            tone={isOver ? 'muted' : 'text'}
            numberOfLines={2}
            style={stage === 'cancelled' && struckThrough}
          >
            {poll.title}
          </Text>
          <Text variant="meta" tone={isOver ? 'muted' : 'text'} numberOfLines={2}>
            {joinFacts(...summary)}
          </Text>
          {!isNarrow && standing}
        </View>
        {cover && (
          <Photo {...pictureProps(cover)} width={COVER_SIDE} height={COVER_SIDE} radius={radius.sm} />
        )}
      </View>
      {isNarrow && standing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, marginTop: space.sm, marginBottom: 2, padding: 14 },
  head: { flexDirection: 'row', gap: 14 },
  words: { flex: 1, gap: 1 },
  centred: { justifyContent: 'center' },
  turnout: { marginTop: 3 },
  tags: { marginTop: 6, rowGap: 6 },
  clash: { marginTop: 6, alignItems: 'flex-start' },
  tile: { width: 48, height: 52, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
  month: { textTransform: 'uppercase', fontSize: 11, marginTop: 2, marginBottom: -3 },
});
