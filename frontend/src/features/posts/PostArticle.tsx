import type { Look } from '@porchlight/common/contracts/look';
import type { PostBody } from '@porchlight/common/contracts/postBody';
import { photoSpaceOf } from '@porchlight/common/rules/photoLayout';
import { postSpacing } from '@porchlight/common/rules/postType';
import { decorOf, openingOf } from '@porchlight/common/themes/decor';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { List } from '../../components/List';
import { useColumnWidth } from '../../utils/layout';
import { Paper } from '../themes/Ornaments';
import { PostThemeProvider } from '../themes/PostTheme';
import { ArticleHead, type ArticleFacts } from './ArticleHead';
import { ArticlePhotos, type PhotoDrawing } from './ArticlePhotos';
import { articleRows } from './articleRows';
import { ArticleText } from './ArticleText';
import { useCoverUnderHeader } from './HeaderOverCover';

interface Props extends ArticleFacts, PhotoDrawing {
  look: Look;
  body: PostBody;
  footer?: ReactElement;
}

/** Opening fetches little more than the first screen of pictures. Once the reader scrolls, it looks ahead. */
const drawDistance = { opening: 40, reading: 500 };

/** A post as readers see it. It scrolls by itself, and goes in a `Screen` that has the same look. */
export function PostArticle({ look, body, footer, shapeOf, drawPhoto, ...facts }: Props): ReactNode {
  const opening = openingOf(look, body, photoSpaceOf(useColumnWidth(), useWindowDimensions().height));
  const { underHeader, onScroll } = useCoverUnderHeader(opening.kind === 'cover');
  const rows = articleRows(body);
  const [stage, setStage] = useState<keyof typeof drawDistance>('opening');
  return (
    <PostThemeProvider look={look}>
      <View style={[styles.paper, { marginTop: -underHeader }]}>
        <Paper paper={decorOf(look).paper} />
        <List
          data={rows}
          getItemType={({ type }) => type}
          renderItem={({ item }) =>
            item.type === 'words' ? (
              <ArticleText row={item} />
            ) : (
              <ArticlePhotos photos={item.photos} shapeOf={shapeOf} drawPhoto={drawPhoto} />
            )
          }
          drawDistance={drawDistance[stage]}
          onScroll={({ nativeEvent }) => {
            setStage('reading');
            onScroll(nativeEvent.contentOffset.y);
          }}
          ListHeaderComponent={
            <ArticleHead {...facts} opening={opening} underHeader={underHeader} shapeOf={shapeOf} />
          }
          ListFooterComponent={footer}
          contentContainerStyle={styles.page}
        />
      </View>
    </PostThemeProvider>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1 }, page: { paddingHorizontal: postSpacing.margin } });
