import { headingType, postSpacing, postType } from '@porchlight/common/rules/postType';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { themedStyles } from '../../contexts/palette';
import type { ThemeFaces } from '../../theme/fonts';
import { heavy, space } from '../../theme/scales';
import { rightToLeftText, type TextRow } from './articleRows';
import { InlineRuns } from './InlineRuns';

interface Props {
  row: TextRow;
  faces: ThemeFaces;
}

const NO_BREAK_SPACE = '\u00A0';
/** Deeper nesting stops indenting, so that the words keep room on a small phone. */
const MAX_GUTTERS = 6;

function Block({ row: { block, rightToLeft }, faces }: Props): ReactNode {
  const styles = useStyles();
  if (block.type === 'horizontalRule') return <View role="separator" style={styles.divider} />;
  const nodes = block.content ?? [];
  const level = block.type === 'heading' ? block.attrs.level : undefined;
  const inks = level
    ? { ...faces, regular: faces.title, bold: faces.title, italic: faces.boldItalic }
    : faces;
  return (
    <Text
      selectable
      {...(level !== undefined && { role: 'heading', 'aria-level': Math.max(level, 2) })}
      style={[
        level ? [headingType(level), heavy] : postType.text,
        { fontFamily: inks.regular },
        rightToLeft && rightToLeftText,
      ]}
    >
      <InlineRuns nodes={nodes} faces={inks} />
      {/* An empty last line keeps its height, as it does in the editor. */}
      {nodes.at(-1)?.type !== 'text' && NO_BREAK_SPACE}
    </Text>
  );
}

export function ArticleText({ row, faces }: Props): ReactNode {
  const styles = useStyles();
  const { rightToLeft } = row;
  const below = { marginBottom: row.continues ? postSpacing.inner : postSpacing.block };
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
        <Block row={row} faces={faces} />
      </View>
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
  divider: { height: 1, marginVertical: postSpacing.divider, backgroundColor: palette.hairline },
}));
