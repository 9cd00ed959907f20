import type { BlogPhoto } from '@porchlight/common/contracts/posts';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { PhotoViewer } from '../../features/photos/viewer/PhotoViewer';
import { DraftList } from '../../features/posts/DraftList';
import { useBlogPhotos } from '../../services/blog';
import { radius, space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { inRows, useColumnWidth } from '../../utils/layout';
import { nameOf } from '../../utils/text';
import type { Filtered } from './BlogFilters';
import { EmptyBlog } from './EmptyBlog';
import { byMonth, MonthHeading } from './MonthHeading';
import { PhotoButton } from './PhotoButton';

const ACROSS = 3;

/** A month's heading, or a line of photos. */
type WallRow = string | BlogPhoto[];

const wallRows = (photos: BlogPhoto[]): WallRow[] =>
  byMonth(photos).flatMap(({ key, items }) => [key, ...inRows(items, ACROSS)]);

/** Every photo of the blog, month by month. */
export function PhotoWall(props: Filtered): ReactNode {
  const { groupId, filter } = props;
  const { t } = useTranslation();
  const dates = useDates();
  const navigation = useNavigation();
  const query = useBlogPhotos(groupId, filter);
  const rows = wallRows(query.data ?? []);
  const [openId, setOpenId] = useState<string>();
  const side = (useColumnWidth() - 2 * space.gutter - (ACROSS - 1) * space.xs) / ACROSS;
  const drafts = <DraftList groupId={groupId} />;

  if (!query.data?.length) {
    return (
      <ScrollView contentContainerStyle={styles.bare}>
        <View style={styles.head}>{drafts}</View>
        <Loaded query={query} skeleton={[side, side, side, side]}>
          {() => <EmptyBlog {...props} icon={Images} text={t('blog.noPhotos')} />}
        </Loaded>
      </ScrollView>
    );
  }
  return (
    <>
      <List
        data={rows}
        pages={query}
        ListHeaderComponent={drafts}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <MonthHeading month={item} />
          ) : (
            <Row gap={space.xs} style={styles.line}>
              {item.map((photo, place) => (
                <PhotoButton
                  key={place}
                  photo={photo}
                  width={side}
                  height={side}
                  radius={radius.sm}
                  onOpen={setOpenId}
                />
              ))}
            </Row>
          )
        }
      />
      <PhotoViewer
        groupId={groupId}
        kind="post"
        photos={query.data}
        pages={query}
        openId={openId}
        onClose={() => setOpenId(undefined)}
        describe={({ postTitle, author, credit, date }) => ({
          title: postTitle,
          subtitle: `${credit ? t('flash.photoBy', { name: nameOf(credit.author, t) }) : nameOf(author, t)} · ${dates.date(date)}`,
        })}
        actions={({ postId }, leave) => (
          <IconButton
            icon={BookOpen}
            label={t('blog.viewer.openPost')}
            onPress={() => leave(() => navigation.navigate('Post', { groupId, postId }))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: space.xs },
  bare: { flexGrow: 1 },
  head: { paddingHorizontal: space.gutter },
});
