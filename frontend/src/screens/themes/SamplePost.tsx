import { photoRadiusOf, type Look } from '@porchlight/common/contracts/look';
import { postType } from '@porchlight/common/rules/postType';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { Landscape } from '../../features/themePicker/Landscape';
import { useThemeFaces } from '../../theme/useThemeFaces';

// The sample keeps one height, so that choosing a font moves nothing under the finger.
const oneLine = { allowFontScaling: false, numberOfLines: 1 };

export function SamplePost({ look: { colours, font, cornerStyle } }: { look: Look }): ReactNode {
  const { t } = useWords();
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

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
