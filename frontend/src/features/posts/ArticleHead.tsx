import type { Author } from '@porchlight/common/contracts/author';
import type { PostLink } from '@porchlight/common/contracts/posts';
import type { PhotoBox } from '@porchlight/common/rules/photoLayout';
import { postSpacing, postType } from '@porchlight/common/rules/postType';
import { titleTypeOf, type Opening } from '@porchlight/common/themes/decor';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { heavy, radius, space, TOUCH_SIZE } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { namesOf } from '../../utils/text';
import { Faces } from '../account/Faces';
import { DraftPhoto } from '../photos/LocalPhoto';
import { Photo } from '../photos/Photo';
import { PhotoShade } from '../photos/PhotoShade';
import { usePostTheme } from '../themes/PostTheme';
import { ThemeFrame } from '../themes/ThemeFrame';
import type { PhotoDrawing } from './ArticlePhotos';
import { isRightToLeft, rightToLeftText } from './articleRows';

export interface ArticleFacts {
  title: string;
  date: string;
  writers: (Author | null)[];
  link?: PostLink | null;
  /** Left out when the reader cannot open the linked entry. */
  onLinkPress?(): void;
}

function HeadWords({
  title,
  date,
  writers,
  link,
  onLinkPress,
  centred,
}: ArticleFacts & { centred?: boolean }): ReactNode {
  const { look, faces } = usePostTheme();
  const { t } = useTranslation();
  const dates = useDates();
  const chip = link && <Tag icon={CalendarDays} label={`${link.title} · ${dates.day(link.date)}`} />;
  return (
    <View style={[chip ? styles.aboveChip : styles.head, centred ? styles.centred : styles.flush]}>
      <ScreenTitle
        selectable
        style={[
          styles.title,
          titleTypeOf(look, postType.title),
          { fontFamily: faces.title },
          isRightToLeft(title) && rightToLeftText,
          centred && styles.centredTitle,
        ]}
      >
        {title}
      </ScreenTitle>
      <Row style={styles.byline}>
        <Faces authors={writers} size={32} />
        <Text variant="label" numberOfLines={writers.length} style={styles.name}>
          {namesOf(writers, t)}
        </Text>
        <Text variant="meta" style={styles.date}>
          {dates.date(date)}
        </Text>
      </Row>
      {chip && !onLinkPress && <View style={styles.chip}>{chip}</View>}
      {chip && onLinkPress && (
        <Touchable onPress={() => onLinkPress()} style={styles.chip}>
          {chip}
        </Touchable>
      )}
    </View>
  );
}

interface Props extends ArticleFacts, Pick<PhotoDrawing, 'shapeOf'> {
  opening: Opening;
  /** How much of a cover's top lies under the screen's header. */
  underHeader: number;
}

/** A post's opening: its title over the cover, above the framed cover, or alone. */
export function ArticleHead({ opening: { kind, cover }, underHeader, shapeOf, ...facts }: Props): ReactNode {
  const { decor } = usePostTheme();
  // A long title or large text makes the cover grow.
  const [grownHeight, setGrownHeight] = useState(0);
  const words = <HeadWords {...facts} centred={kind === 'framed'} />;
  if (!cover) return words;

  const { photo, box } = cover;
  const stored = shapeOf?.(photo);
  const draw = ({ left, top, ...frame }: PhotoBox): ReactNode =>
    stored ? (
      <Photo
        {...frame}
        mediaId={photo.mediaId}
        placeholder={stored.placeholder}
        shape={{ ...photo, ...stored }}
      />
    ) : (
      <DraftPhoto {...frame} mediaId={photo.mediaId} shape={photo} />
    );
  if (kind === 'framed') {
    return (
      <>
        {words}
        <View style={styles.framed}>
          <ThemeFrame frame={decor.frame} box={box}>
            {draw}
          </ThemeFrame>
        </View>
      </>
    );
  }
  const minHeight = box.height + underHeader;
  return (
    <View
      style={[styles.cover, { minHeight, paddingTop: underHeader }]}
      onLayout={({ nativeEvent }) => setGrownHeight(nativeEvent.layout.height)}
    >
      <View style={StyleSheet.absoluteFill}>
        {draw({ ...box, height: Math.max(minHeight, grownHeight) })}
      </View>
      <PhotoShade style={styles.overCover}>{words}</PhotoShade>
    </View>
  );
}

const { margin, inner } = postSpacing;

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end', marginHorizontal: -margin, marginBottom: margin },
  overCover: { paddingHorizontal: margin, paddingBottom: inner },
  framed: { alignItems: 'center', marginTop: inner, marginBottom: margin + inner },
  flush: { alignItems: 'flex-start' },
  centred: { alignItems: 'center' },
  title: { ...heavy, alignSelf: 'stretch' },
  centredTitle: { textAlign: 'center' },
  head: { paddingBottom: postSpacing.block },
  aboveChip: { paddingBottom: space.xs },
  byline: { maxWidth: '100%', marginTop: space.sm },
  name: { flexShrink: 1 },
  date: { flexShrink: 0 },
  chip: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    marginTop: 2,
    borderRadius: radius.pill,
  },
});
