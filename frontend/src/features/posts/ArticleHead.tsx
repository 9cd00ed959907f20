import type { Author } from '@porchlight/common/contracts/author';
import type { PostLink } from '@porchlight/common/contracts/posts';
import { postSpacing, postType } from '@porchlight/common/rules/postType';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Face } from '../../theme/fonts';
import { heavy, radius, space, TOUCH_SIZE } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { nameOf } from '../../utils/text';
import { ProfileAvatar } from '../account/ProfileAvatar';
import { isRightToLeft, rightToLeftText } from './articleRows';

export interface ArticleFacts {
  title: string;
  date: string;
  author: Author | null;
  link?: PostLink | null;
  /** Left out when the reader cannot open the linked entry. */
  onLinkPress?(): void;
}

export function ArticleHead({
  title,
  date,
  author,
  link,
  onLinkPress,
  titleFace,
}: ArticleFacts & { titleFace: Face }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const chip = link && <Tag icon={CalendarDays} label={`${link.title} · ${dates.day(link.date)}`} />;
  return (
    <View style={chip ? styles.aboveChip : styles.head}>
      <ScreenTitle
        selectable
        style={[postType.title, heavy, { fontFamily: titleFace }, isRightToLeft(title) && rightToLeftText]}
      >
        {title}
      </ScreenTitle>
      <Row style={styles.byline}>
        <ProfileAvatar author={author} size={32} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {nameOf(author, t)}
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

const styles = StyleSheet.create({
  head: { paddingBottom: postSpacing.block },
  aboveChip: { paddingBottom: space.xs },
  byline: { marginTop: space.sm },
  name: { flexShrink: 1 },
  date: { flexShrink: 0 },
  chip: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: 2,
    borderRadius: radius.pill,
  },
});
