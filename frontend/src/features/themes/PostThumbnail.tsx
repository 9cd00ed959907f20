import { photoRadiusOf, type Look } from '@porchlight/common/contracts/look';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { faces, radius, space } from '../../theme/scales';
import { useTitleFace } from '../../theme/useThemeFaces';
import { Landscape } from './Landscape';

/** A tiny post in a theme's colours, type and corners. */
export function PostThumbnail({ look: { colours, font, cornerStyle } }: { look: Look }): ReactNode {
  const { t } = useTranslation();
  const fontFamily = useTitleFace(font) ?? faces.title;
  return (
    <View style={[styles.page, { backgroundColor: colours.bg }]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.title, { color: colours.text, fontFamily }]}
      >
        {t('themes.sample.short')}
      </Text>
      <Landscape colours={colours} height={38} radius={photoRadiusOf[cornerStyle] / 2} />
      <View style={[styles.line, styles.words, { backgroundColor: colours.text }]} />
      <View style={[styles.line, styles.link, { backgroundColor: colours.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 5, paddingHorizontal: space.sm, paddingTop: 6 },
  title: { fontSize: 14, lineHeight: 20 },
  line: { height: 4, borderRadius: radius.pill },
  words: { marginTop: 2, opacity: 0.35 },
  link: { width: '50%' },
});
