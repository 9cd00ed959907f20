import type { GroupSummary } from '@porchlight/common/contracts/groups';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../contexts/words';
import { ProfileAvatar } from '../../features/people/ProfileAvatar';
import { radius, space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import type { GroupsTabRoutes } from '../../utils/routes';
import { COVER_INK, coverStyles } from './coverStyles';
import { activityOf, newsOf } from './groupWords';

interface Props {
  group: GroupSummary;
  now: number;
}

export const GroupCover = memo(function GroupCover({ group, now }: Props): ReactNode {
  const { t } = useWords();
  const dates = useDates();
  const navigation = useNavigation<NavigationProp<GroupsTabRoutes>>();
  const { unread, nextMeetup } = group;
  const news = newsOf(unread.meetups + unread.flash + unread.blog, t);
  const others = group.memberCount - group.faces.length;
  const next = nextMeetup && Date.parse(nextMeetup.end) > now ? nextMeetup : undefined;
  return (
    <Touchable
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
      style={[coverStyles.cover, styles.card, { backgroundColor: group.colour }]}
    >
      <Row spread style={styles.top}>
        <Text kind="heading" numberOfLines={2} style={coverStyles.ink}>
          {group.name}
        </Text>
        {!!news && (
          <View style={styles.badge}>
            <Text kind="tag" style={{ color: group.colour }}>
              {news}
            </Text>
          </View>
        )}
      </Row>
      <Row>
        <Icon glyph={CalendarCheck} size={18} colour={COVER_INK} />
        <Row wrap gap={space.xs} style={styles.plan}>
          <Text numberOfLines={1} style={[coverStyles.ink, styles.planText]}>
            {next ? `${next.title} ·` : t('groups.card.nothingPlanned')}
          </Text>
          {next && (
            <Text
              style={[coverStyles.ink, styles.planText]}
            >{`${dates.nearDay(next.start)}, ${dates.time(next.start)}`}</Text>
          )}
        </Row>
      </Row>
      <Row spread wrap style={styles.foot}>
        <Row gap={0} style={styles.faces}>
          {group.faces.map((face) => (
            <ProfileAvatar key={face.id} author={face} style={styles.face} />
          ))}
          {others > 0 && (
            <Text
              aria-hidden
              kind="label"
              maxFontSizeMultiplier={1.3}
              style={[coverStyles.ink, styles.others]}
            >
              {`+${others}`}
            </Text>
          )}
        </Row>
        <Text kind="meta" style={coverStyles.ink}>
          {activityOf(group, now, t)}
        </Text>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 12, paddingBottom: 14 },
  top: { alignItems: 'flex-start' },
  badge: {
    minHeight: 26,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: COVER_INK,
  },
  plan: { flex: 1 },
  planText: { maxWidth: '100%', fontSize: 15 },
  foot: { marginTop: 10, rowGap: space.sm },
  faces: { paddingLeft: 6 },
  face: { marginLeft: -space.sm, borderWidth: 2, borderColor: COVER_INK },
  others: { marginLeft: 6 },
});
