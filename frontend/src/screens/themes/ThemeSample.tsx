import { photoRadiusOf, type Look } from '@porchlight/common/contracts/look';
import type { ThemeScope } from '@porchlight/common/contracts/themes';
import { derivePalette, inkOn } from '@porchlight/common/rules/palette';
import { postType } from '@porchlight/common/rules/postType';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { PaletteProvider, usePalette } from '../../contexts/palette';
import { Landscape } from '../../features/themes/Landscape';
import { radius, space } from '../../theme/scales';
import { useThemeFaces } from '../../theme/useThemeFaces';
import { SampleScreen } from './SampleScreen';

// The sample keeps one height, so that choosing a font moves nothing under the finger.
const oneLine = { allowFontScaling: false, numberOfLines: 1 };

function SamplePost({ look: { colours, font, cornerStyle } }: { look: Look }): ReactNode {
  const { t } = useTranslation();
  const faces = useThemeFaces(font);
  return (
    <>
      <Text {...oneLine} style={[postType.heading, { fontFamily: faces.title }]}>
        {t('themes.sample.title')}
      </Text>
      <Landscape colours={colours} height={84} radius={photoRadiusOf[cornerStyle]} />
      <View>
        <Text {...oneLine} style={{ fontFamily: faces.regular }}>
          {t('themes.sample.text')}
        </Text>
        <Text {...oneLine} tone="accent" style={[styles.link, { fontFamily: faces.regular }]}>
          {t('themes.sample.link')}
        </Text>
      </View>
    </>
  );
}

/** The theme at work, with its inks exactly as chosen, so that a poor pair looks poor. */
export function ThemeSample({ scope, look }: { scope: ThemeScope; look: Look }): ReactNode {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const { bg, text, accent } = look.colours;
  const palette = { ...derivePalette({ bg, text, accent }), text, accent, onAccent: inkOn(accent) };
  return (
    <View
      accessible
      role="img"
      aria-label={t('themes.sample.label')}
      style={[styles.sample, { backgroundColor: bg, borderColor: hairline }]}
    >
      <PaletteProvider value={palette}>
        {scope === 'blog' ? <SamplePost look={look} /> : <SampleScreen font={look.font} />}
      </PaletteProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  link: { textDecorationLine: 'underline' },
});
