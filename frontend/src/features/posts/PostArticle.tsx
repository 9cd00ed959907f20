import type { Look } from '@porchlight/common/contracts/look';
import type { PostBody } from '@porchlight/common/contracts/postBody';
import { photoSpaceOf } from '@porchlight/common/rules/photoLayout';
import { postSpacing } from '@porchlight/common/rules/postType';
import { decorOf, openingOf } from '@porchlight/common/themes/decor';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { List } from '../../components/List';
import { useColumnWidth } from '../../utils/layout';
import { Paper } from '../themes/Ornaments';
import { PostThemeProvider } from '../themes/PostTheme';
import { ArticleHead, type ArticleFacts } from './ArticleHead';
import { ArticlePhotos, type PhotoDrawing } from './ArticlePhotos';
import { articleRows, type ArticleRow } from './articleRows';
import { ArticleText } from './ArticleText';
import { useCoverUnderHeader } from './HeaderOverCover';

interface Props extends ArticleFacts, PhotoDrawing {
  look: Look;
  body: PostBody;
  /** In place of the opening, which a part does not have. */
  head?: ReactElement;
  /** Follow the body in the same list, so that they too are mounted only when near. */
  after?: ArticleRow[];
  /** The key of a row to bring into view, once it is there. */
  scrollTo?: string;
  onNearEnd?(): void;
  onRowsInView?(rows: ArticleRow[]): void;
}

/** Opening fetches little more than the first screen of pictures. Once the reader scrolls, it looks ahead. */
const drawDistance = { opening: 40, reading: 500 };

const keyOf = (row: ArticleRow, index: number): string => ('key' in row ? row.key : String(index));

/** A post as readers see it. It scrolls by itself, and goes in a `Screen` that has the same look. */
export function PostArticle({
  look,
  body,
  head,
  after = [],
  scrollTo,
  onNearEnd,
  onRowsInView,
  shapeOf,
  creditOf,
  drawPhoto,
  ...facts
}: Props): ReactNode {
  const opening = openingOf(look, body, photoSpaceOf(useColumnWidth(), useWindowDimensions().height));
  const { underHeader, onScroll } = useCoverUnderHeader(opening.kind === 'cover');
  const bodyRows = articleRows(body);
  const [stage, setStage] = useState<keyof typeof drawDistance>('opening');
  const rows = [...bodyRows, ...after];

  const list = useRef<FlashListRef<ArticleRow>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const index = rows.findIndex((row) => 'key' in row && row.key === scrollTo);
  const reachableKey = isLaidOut && index >= 0 && scrollTo;
  const reveal = useEffectEvent(() => list.current?.scrollToIndex({ index, viewPosition: 0.2 }));
  useEffect(() => {
    if (reachableKey) void reveal();
  }, [reachableKey]);

  return (
    <PostThemeProvider look={look}>
      <View style={[styles.paper, { marginTop: -underHeader }]}>
        <Paper paper={decorOf(look).paper} />
        <List
          ref={list}
          data={rows}
          keyExtractor={keyOf}
          // A preview holds nothing else that a keyboard could scroll it by.
          tabIndex={after.length ? undefined : 0}
          getItemType={({ type }) => type}
          renderItem={({ item }) =>
            'element' in item ? (
              item.element
            ) : item.type === 'words' ? (
              <ArticleText row={item} />
            ) : (
              <ArticlePhotos
                photos={item.photos}
                shapeOf={shapeOf}
                creditOf={creditOf}
                drawPhoto={drawPhoto}
              />
            )
          }
          drawDistance={drawDistance[stage]}
          onScroll={({ nativeEvent }) => {
            setStage('reading');
            onScroll(nativeEvent.contentOffset.y);
          }}
          ListHeaderComponent={
            head ?? <ArticleHead {...facts} opening={opening} underHeader={underHeader} shapeOf={shapeOf} />
          }
          onLoad={() => setIsLaidOut(true)}
          onEndReached={onNearEnd}
          onEndReachedThreshold={1}
          onViewableItemsChanged={({ viewableItems }) =>
            onRowsInView?.(viewableItems.map(({ item }) => item))
          }
          contentContainerStyle={styles.page}
        />
      </View>
    </PostThemeProvider>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1 }, page: { paddingHorizontal: postSpacing.margin } });
