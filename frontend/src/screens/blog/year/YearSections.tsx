import type { PhotoSize } from '@porchlight/common/contracts/postBody';
import type { GroupYear } from '@porchlight/common/contracts/years';
import { PHOTO_GAP, placeRow, type PhotoToPlace } from '@porchlight/common/rules/photoLayout';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { ProfileAvatar } from '../../../features/account/ProfileAvatar';
import { Photo, pictureProps } from '../../../features/photos/Photo';
import { radius, space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { inRows, useColumnWidth } from '../../../utils/layout';

type SectionProps<Name extends keyof GroupYear> = Pick<GroupYear, Name> & { groupId: string };

const THUMBNAIL = 56;

export function YearCounts({ counts }: Pick<GroupYear, 'counts'>): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap style={styles.counts}>
      {(['meetups', 'posts', 'photos', 'hearts'] as const).map((name) => (
        <View key={name} accessible style={styles.count}>
          <Text variant="title">{counts[name].toLocaleString(i18n.language)}</Text>
          <Text variant="meta">{t(`year.counts.${name}`, { count: counts[name] })}</Text>
        </View>
      ))}
    </Row>
  );
}

/** The rows take turns: a large photo on the left, three across, a large one on the right, three across. */
const sizeAt = (row: number, place: number): PhotoSize =>
  row % 2 === 0 && place === row % 4 ? 'medium' : 'small';

export function YearPhotos({ groupId, photos }: SectionProps<'photos'>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const columnWidth = useColumnWidth() - 2 * space.gutter;
  // The best loved is already the page's cover, just above.
  const rows = inRows([...photos.slice(1), ...photos.slice(0, 1)], 3).map((row, index) =>
    placeRow(
      row.map((photo, place): PhotoToPlace & typeof photo => ({
        ...photo,
        ...(row.length > 1
          ? { size: sizeAt(index, place), shape: 'square' }
          : { size: 'full', shape: 'wide' }),
        cornerRadius: radius.md,
      })),
      { columnWidth, maxHeight: columnWidth },
    ),
  );
  return (
    <View style={styles.photos}>
      {rows.map((row, index) => (
        <View key={index} style={{ height: row.height }}>
          {row.photos.map(({ photo, box: { left, top, ...box } }) => (
            <Touchable
              key={photo.id}
              label={photo.postTitle}
              onPress={() => navigation.navigate('Post', { groupId, postId: photo.postId })}
              style={[styles.photo, { left, top }]}
            >
              <Photo {...box} {...pictureProps(photo)} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

export function YearFaces({ groupId, faces }: SectionProps<'faces'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.faces}>
      {faces.map(({ author, meetups, posts, postId }) => {
        const lines = [
          meetups > 0 && t('year.meetups', { count: meetups }),
          posts > 0 && t('exporting.page.posts', { count: posts }),
        ];
        const face = (
          <>
            <ProfileAvatar author={author} size={40} />
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
              {author.nickname}
            </Text>
            <Text variant="meta" centred maxFontSizeMultiplier={1.3}>
              {lines.filter(Boolean).join('\n')}
            </Text>
          </>
        );
        return postId ? (
          <Touchable
            key={author.id}
            onPress={() => navigation.navigate('Post', { groupId, postId })}
            style={styles.face}
          >
            {face}
          </Touchable>
        ) : (
          <View key={author.id} accessible style={styles.face}>
            {face}
          </View>
        );
      })}
    </View>
  );
}

/** Leads to the meetup's post, or to the meetup while it has none. */
export function YearMeetup({
  groupId,
  meetup,
}: {
  groupId: string;
  meetup: GroupYear['meetups'][number];
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const navigation = useNavigation();
  const { pollId, post, went } = meetup;
  const facts = [
    dates.dayOfYear(meetup.date),
    went > 0 && t('meetup.went', { count: went }),
    !post && t('meetup.noPost'),
  ];
  return (
    <Touchable
      onPress={() =>
        post
          ? navigation.navigate('Post', { groupId, postId: post.id })
          : navigation.navigate('Poll', { groupId, pollId })
      }
      style={styles.meetup}
    >
      <View style={styles.thumbnail}>
        {post?.cover ? (
          <Photo {...pictureProps(post.cover)} width={THUMBNAIL} height={THUMBNAIL} radius={radius.md} />
        ) : (
          <Icon icon={CalendarCheck} tone="accent" />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {meetup.title}
        </Text>
        <Text variant="meta">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
      <Icon icon={ChevronRight} size={20} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  counts: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: palette.hairline },
  count: { flexGrow: 1, alignItems: 'center' },
  photos: { gap: PHOTO_GAP },
  photo: { position: 'absolute', borderRadius: radius.md },
  faces: { flexDirection: 'row', flexWrap: 'wrap' },
  face: { width: '33.33%', alignItems: 'center', padding: 6, borderRadius: radius.md },
  name: { maxWidth: '100%', marginTop: space.xs },
  meetup: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: palette.accentWash,
  },
  words: { flex: 1 },
}));
