import type { Look } from '@porchlight/common/contracts/look';
import type { PostBody } from '@porchlight/common/contracts/postBody';
import { postSpacing } from '@porchlight/common/rules/postType';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '../../components/List';
import { PaletteProvider } from '../../contexts/palette';
import { paletteOf } from '../../theme/palettes';
import { useThemeFaces } from '../../theme/useThemeFaces';
import { ArticleHead, type ArticleFacts } from './ArticleHead';
import { ArticlePhotos, type PhotoDrawing } from './ArticlePhotos';
import { articleRows } from './articleRows';
import { ArticleText } from './ArticleText';

interface Props extends ArticleFacts, PhotoDrawing {
  look: Look;
  body: PostBody;
  footer?: ReactElement;
}

/** Opening fetches little more than the first screen of pictures. Once the reader scrolls, it looks ahead. */
const drawDistance = { opening: 40, reading: 500 };

/** A post as readers see it. It scrolls by itself, and goes in a `Screen` that has the same look. */
export function PostArticle({ look, body, footer, shapeOf, drawPhoto, ...facts }: Props): ReactNode {
  const faces = useThemeFaces(look.font);
  const rows = articleRows(body);
  const [stage, setStage] = useState<keyof typeof drawDistance>('opening');
  return (
    <PaletteProvider value={paletteOf(look.colours)}>
      <List
        data={rows}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'words' ? (
            <ArticleText row={item} faces={faces} />
          ) : (
            <ArticlePhotos photos={item.photos} shapeOf={shapeOf} drawPhoto={drawPhoto} />
          )
        }
        drawDistance={drawDistance[stage]}
        onScroll={() => setStage('reading')}
        ListHeaderComponent={<ArticleHead {...facts} titleFace={faces.title} />}
        ListFooterComponent={footer}
        contentContainerStyle={styles.page}
      />
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({ page: { paddingHorizontal: postSpacing.margin } });
