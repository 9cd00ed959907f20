import type { GroupSummary } from '@porchlight/common/contracts/groups';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ProfileAvatar } from '../../features/account/ProfileAvatar';
import { radius, space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import type { GroupsTabRoutes } from '../../utils/routes';
import { activityOf, unreadLabelOf, whenOfNext } from './groupLabels';
import { PhotoStrip } from './GroupPhotos';

/** Every cover colour carries white, whatever the app's theme. */
export const COVER_INK = '#FFFFFF';

interface Props {
  group: GroupSummary;
  now: number;
}

export function GroupCover({ group, now }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation<NavigationProp<GroupsTabRoutes>>();
  const { unread, nextMeetup } = group;
  const unreadLabel = unreadLabelOf(unread.meetups + unread.flash + unread.blog, t);
  const others = group.memberCount - group.faces.length;
  const next = nextMeetup && Date.parse(nextMeetup.end) > now ? nextMeetup : undefined;
  return (
    <Touchable
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
      style={[coverStyles.cover, styles.card, { backgroundColor: group.colour }]}
    >
      <PhotoStrip photos={group.photos} />
      <Row spread style={styles.top}>
        <Text variant="heading" numberOfLines={2} style={coverStyles.ink}>
          {group.name}
        </Text>
        {!!unreadLabel && (
          <View style={styles.badge}>
            <Text variant="tag" style={{ color: group.colour }}>
              {unreadLabel}
            </Text>
          </View>
        )}
      </Row>
      <Row>
        <Icon icon={CalendarCheck} size={18} colour={COVER_INK} />
        <Row wrap gap={space.xs} style={styles.meetup}>
          <Text numberOfLines={1} style={[coverStyles.ink, styles.meetupText]}>
            {next ? `${next.title} ·` : t('groups.card.nothingPlanned')}
          </Text>
          {next && <Text style={[coverStyles.ink, styles.meetupText]}>{whenOfNext(next, now, dates)}</Text>}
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
              variant="label"
              maxFontSizeMultiplier={1.3}
              style={[coverStyles.ink, styles.others]}
            >
              {`+${others}`}
            </Text>
          )}
        </Row>
        <Text variant="meta" style={coverStyles.ink}>
          {activityOf(group, now, t)}
        </Text>
      </Row>
    </Touchable>
  );
}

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
  meetup: { flex: 1 },
  meetupText: { maxWidth: '100%', fontSize: 15 },
  foot: { marginTop: 10, rowGap: space.sm },
  faces: { paddingLeft: 6 },
  face: { marginLeft: -space.sm, borderWidth: 2, borderColor: COVER_INK },
  others: { marginLeft: 6 },
});

export const coverStyles = StyleSheet.create({
  cover: { gap: 10, padding: space.md, borderRadius: radius.md },
  ink: { flexShrink: 1, color: COVER_INK },
});
