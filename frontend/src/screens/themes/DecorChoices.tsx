import { decor as decorSchema, type Decor, type Look } from '@porchlight/common/contracts/look';
import { defaultBlogLook } from '@porchlight/common/themes/builtIn';
import { plainDecor, quoteStyleOf } from '@porchlight/common/themes/decor';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles, usePalette } from '../../contexts/palette';
import { Landscape } from '../../features/themes/Landscape';
import { Divider, Paper } from '../../features/themes/Ornaments';
import { useCaptionStyle } from '../../features/themes/PostTheme';
import { QuoteBox } from '../../features/themes/QuoteBox';
import { SampleOpening } from '../../features/themes/SampleOpening';
import { radius, space } from '../../theme/scales';
import { useColumnWidth } from '../../utils/layout';

const COLUMNS = 4;
const EDGE = 2;
const HEIGHT = 56;
const LETTERS = 'Aa';
const titleType = { fontSize: 10, lineHeight: 13 };

function CaptionSwatch({ look }: { look: Look }): ReactNode {
  const captionStyle = useCaptionStyle(look, usePalette());
  return (
    <Text allowFontScaling={false} centred style={[captionStyle, useStyles().letters]}>
      {LETTERS}
    </Text>
  );
}

/** One choice by itself, in the app's colours. */
function Swatch({ part, choice, width }: { part: keyof Decor; choice: string; width: number }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { ground: bg, text, accent } = palette;
  const decor: Decor = { ...plainDecor, [part]: choice };
  const look = { ...defaultBlogLook, colours: { bg, text, accent }, decor };
  switch (part) {
    case 'opening':
      return (
        <SampleOpening
          look={look}
          title={LETTERS}
          type={titleType}
          lines={1}
          width={width}
          height={choice === 'cover' ? HEIGHT : HEIGHT - space.sm}
        />
      );
    case 'paper':
      return <Paper paper={decor.paper} scale={0.5} strength={3} />;
    case 'frame':
      return (
        <View style={styles.centred}>
          <Landscape accent={accent} frame={decor.frame} width={46} height={38} radius={3} />
        </View>
      );
    case 'caption':
      return <CaptionSwatch look={look} />;
    case 'divider':
      return <Divider divider={decor.divider} scale={0.7} />;
    case 'quote':
      return (
        <View style={styles.quote}>
          <QuoteBox style={quoteStyleOf(look, palette, false)} scale={0.5}>
            <View style={styles.words} />
            <View style={styles.words} />
          </QuoteBox>
        </View>
      );
  }
}

interface Props {
  value: Decor;
  onChange(decor: Decor): void;
}

export function DecorChoices({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = Math.floor((useColumnWidth() - 2 * space.gutter + space.sm) / COLUMNS) - space.sm;
  // They stand at the foot of the form, which need not wait for their drawings.
  if (!useDeferredValue(true, false)) return null;
  return decorSchema.keyof().options.map((part) => (
    <View key={part} style={styles.part}>
      <Text variant="caption">{t(`themes.decor.${part}`)}</Text>
      <View role="radiogroup" aria-label={t(`themes.decor.${part}`)} style={styles.choices}>
        {decorSchema.shape[part].options.map((choice) => {
          const chosen = choice === value[part];
          return (
            <Touchable
              key={choice}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange({ ...value, [part]: choice })}
              style={[styles.choice, { width }]}
            >
              <View aria-hidden style={[styles.swatch, chosen && styles.chosen]}>
                <Swatch part={part} choice={choice} width={width - 2 * EDGE} />
              </View>
              <Text
                variant={chosen ? 'tag' : 'meta'}
                tone="text"
                centred
                maxFontSizeMultiplier={1.1}
                style={styles.name}
              >
                {t(`themes.choices.${choice}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {part === 'opening' && <Text variant="meta">{t('themes.coverNote')}</Text>}
    </View>
  ));
}

const useStyles = themedStyles((palette) => ({
  part: { gap: space.sm, marginTop: space.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { gap: space.xs, borderRadius: radius.md },
  swatch: {
    height: HEIGHT + 2 * EDGE,
    justifyContent: 'center',
    borderWidth: EDGE,
    borderRadius: radius.md,
    borderColor: palette.hairline,
    overflow: 'hidden',
  },
  chosen: { borderColor: palette.text },
  name: { fontSize: 12, lineHeight: 16 },
  centred: { alignItems: 'center' },
  letters: { fontSize: 22, lineHeight: 30 },
  quote: { paddingHorizontal: space.sm },
  words: { height: 4, marginVertical: 3, borderRadius: radius.pill, backgroundColor: palette.outline },
}));
