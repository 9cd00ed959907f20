import { photoRadiusOf, type Look } from '@porchlight/common/contracts/look';
import { decorOf, quoteStyleOf } from '@porchlight/common/themes/decor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { usePalette } from '../../contexts/palette';
import { Landscape } from '../../features/themes/Landscape';
import { Divider, Paper } from '../../features/themes/Ornaments';
import { useCaptionStyle } from '../../features/themes/PostTheme';
import { QuoteBox } from '../../features/themes/QuoteBox';
import { SampleOpening } from '../../features/themes/SampleOpening';
import { space } from '../../theme/scales';
import { useThemeFaces } from '../../theme/useThemeFaces';
import { useColumnWidth } from '../../utils/layout';

const MARGIN = 10;
const titleType = { fontSize: 17, lineHeight: 22 };

/** Two pages of a post, side by side. They keep one height, so that a choice moves nothing under the finger. */
export function SamplePost({ look }: { look: Look }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const faces = useThemeFaces(look.font);
  const captionStyle = useCaptionStyle(look, palette);
  const quoteStyle = quoteStyleOf(look, palette, false);
  const { paper, frame, divider } = decorOf(look);
  const width = useColumnWidth() / 2 - space.gutter - 1;
  const text = [styles.text, { fontFamily: faces.regular }];
  return (
    <View style={styles.spread}>
      <Paper paper={paper} scale={0.75} />
      <View style={{ width }}>
        <SampleOpening
          look={look}
          title={t('themes.sample.title')}
          type={titleType}
          lines={2}
          width={width}
          height={142}
        />
        <View style={styles.words}>
          <Text allowFontScaling={false} numberOfLines={2} style={text}>
            {t('themes.sample.text')}
          </Text>
          <Text allowFontScaling={false} numberOfLines={1} tone="accent" style={[text, styles.link]}>
            {t('themes.sample.link')}
          </Text>
        </View>
      </View>
      <View style={[styles.second, { borderColor: palette.hairline }]}>
        <View>
          <Landscape
            accent={look.colours.accent}
            frame={frame}
            width={width - 2 * MARGIN}
            height={82}
            radius={photoRadiusOf[look.cornerStyle] * 0.75}
          />
          <Text allowFontScaling={false} numberOfLines={1} centred style={[styles.caption, captionStyle]}>
            {t('themes.sample.caption')}
          </Text>
        </View>
        <Divider divider={divider} scale={0.65} />
        <QuoteBox style={quoteStyle} scale={0.6}>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.text, { fontFamily: faces[quoteStyle.face] }]}
          >
            {t('themes.sample.quote')}
          </Text>
        </QuoteBox>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { height: 204, flexDirection: 'row' },
  words: { flex: 1, justifyContent: 'center', paddingHorizontal: MARGIN },
  second: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: MARGIN,
    paddingVertical: 14,
    borderLeftWidth: 1,
  },
  text: { fontSize: 13, lineHeight: 18 },
  link: { textDecorationLine: 'underline' },
  caption: { marginTop: space.xs },
});
