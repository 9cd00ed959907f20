import { headingType, postSpacing, postType } from '@porchlight/common/rules/postType';
import { quoteStyleOf, titleTypeOf, type QuoteStyle } from '@porchlight/common/themes/decor';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { themedStyles, usePalette } from '../../contexts/palette';
import { heavy, space } from '../../theme/scales';
import { Divider } from '../themes/Ornaments';
import { usePostTheme } from '../themes/PostTheme';
import { QuoteBox } from '../themes/QuoteBox';
import { rightToLeftText, type TextRow } from './articleRows';
import { InlineRuns } from './InlineRuns';

interface Props {
  row: TextRow;
  quoteStyle?: QuoteStyle;
}

const NO_BREAK_SPACE = '\u00A0';
/** Deeper nesting stops indenting, so that the words keep room on a small phone. */
const MAX_GUTTERS = 6;

function Block({ row: { block, quote, rightToLeft }, quoteStyle }: Props): ReactNode {
  const styles = useStyles();
  const { look, decor, faces } = usePostTheme();
  if (block.type === 'horizontalRule') return <Divider divider={decor.divider} />;
  const nodes = block.content ?? [];
  const level = block.type === 'heading' ? block.attrs.level : undefined;
  const face = level ? 'title' : (quoteStyle?.face ?? 'regular');
  const inks = {
    regular: faces,
    italic: { ...faces, regular: faces.italic, bold: faces.boldItalic },
    title: { ...faces, regular: faces.title, bold: faces.title, italic: faces.boldItalic },
  }[face];
  return (
    <Text
      selectable
      {...(level !== undefined && { role: 'heading', 'aria-level': Math.max(level, 2) })}
      style={[
        level ? titleTypeOf(look, headingType(level)) : (quoteStyle?.type ?? postType.text),
        face === 'title' && heavy,
        { fontFamily: inks.regular },
        rightToLeft && rightToLeftText,
        (block.attrs?.centred || quote?.pull) && styles.centred,
      ]}
    >
      <InlineRuns nodes={nodes} faces={inks} />
      {/* An empty last line keeps its height, as it does in the editor. */}
      {nodes.at(-1)?.type !== 'text' && NO_BREAK_SPACE}
    </Text>
  );
}

function IndentedBlock({ row, quoteStyle }: Props): ReactNode {
  const { faces } = usePostTheme();
  const styles = useStyles();
  const { rightToLeft } = row;
  const below = { marginBottom: row.continues ? postSpacing.inner : 0 };
  return (
    <View style={rightToLeft ? styles.mirroredRow : styles.row}>
      {row.gutters.slice(-MAX_GUTTERS).map((gutter, depth) =>
        gutter.type === 'quote' ? (
          <View
            key={depth}
            style={[styles.quote, rightToLeft && styles.mirroredQuote, gutter.ends && below]}
          />
        ) : (
          <Text
            key={depth}
            selectable={false}
            style={[styles.marker, rightToLeft && styles.mirroredMarker, { fontFamily: faces.regular }]}
          >
            {gutter.marker}
          </Text>
        ),
      )}
      <View style={[styles.words, below]}>
        <Block row={row} quoteStyle={quoteStyle} />
      </View>
    </View>
  );
}

export function ArticleText({ row }: { row: TextRow }): ReactNode {
  const { look } = usePostTheme();
  const palette = usePalette();
  const { quote } = row;
  const quoteStyle = quote && quoteStyleOf(look, palette, quote.pull);
  const apart = quote?.pull ? postSpacing.aroundPullQuote : 0;
  const words = <IndentedBlock row={row} quoteStyle={quoteStyle} />;
  return (
    <View
      style={{
        paddingTop: quote?.starts ? apart : 0,
        paddingBottom: row.continues ? 0 : postSpacing.block + apart,
      }}
    >
      {quoteStyle ? (
        <QuoteBox {...quote} style={quoteStyle} rightToLeft={row.rightToLeft}>
          {words}
        </QuoteBox>
      ) : (
        words
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row' },
  words: { flex: 1 },
  quote: {
    width: postSpacing.quoteBar + postSpacing.quoteIndent,
    borderLeftWidth: postSpacing.quoteBar,
    borderColor: palette.accent,
  },
  marker: { ...postType.text, minWidth: postSpacing.listIndent, paddingRight: space.sm, textAlign: 'right' },
  mirroredRow: { flexDirection: 'row-reverse' },
  mirroredQuote: { borderLeftWidth: 0, borderRightWidth: postSpacing.quoteBar },
  mirroredMarker: { paddingRight: 0, paddingLeft: space.sm, textAlign: 'left', writingDirection: 'rtl' },
  centred: { textAlign: 'center' },
}));
