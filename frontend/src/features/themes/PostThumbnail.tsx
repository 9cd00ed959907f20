import type { Look } from '@porchlight/common/contracts/look';
import { decorOf } from '@porchlight/common/themes/decor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaletteProvider } from '../../contexts/palette';
import { paletteOf } from '../../theme/palettes';
import { space } from '../../theme/scales';
import { Divider, Paper } from './Ornaments';
import { SampleOpening } from './SampleOpening';

const USUAL_WIDTH = 108;
const titleType = { fontSize: 13, lineHeight: 19 };

/** A tiny post, with its theme's opening, paper, frame and divider. */
export function PostThumbnail({ look }: { look: Look }): ReactNode {
  const { t } = useTranslation();
  const { paper, divider } = decorOf(look);
  const [width, setWidth] = useState(USUAL_WIDTH);
  return (
    <PaletteProvider value={paletteOf(look.colours)}>
      <View
        style={[styles.page, { backgroundColor: look.colours.bg }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || USUAL_WIDTH)}
      >
        <Paper paper={paper} scale={0.5} />
        <SampleOpening
          look={look}
          title={t('themes.sample.short')}
          type={titleType}
          lines={1}
          width={width}
          height={76}
        />
        <View style={styles.foot}>
          <Divider divider={divider} scale={0.45} />
        </View>
      </View>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  foot: { flex: 1, justifyContent: 'center', paddingHorizontal: space.sm },
});
