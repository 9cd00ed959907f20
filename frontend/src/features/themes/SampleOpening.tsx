import { photoRadiusOf, type Look } from '@porchlight/common/contracts/look';
import type { TypeSize } from '@porchlight/common/rules/postType';
import { decorOf, titleTypeOf } from '@porchlight/common/themes/decor';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { faces, heavy } from '../../theme/scales';
import { useTitleFace } from '../../theme/useThemeFaces';
import { PhotoShade } from '../photos/PhotoShade';
import { Landscape } from './Landscape';

interface Props {
  look: Look;
  title: string;
  type: TypeSize;
  lines: number;
  width: number;
  height: number;
}

/** A post's opening in small. It is the same size whichever opening the theme has. */
export function SampleOpening({ look, title, type, lines, width, height }: Props): ReactNode {
  const { opening, frame } = decorOf(look);
  const { accent } = look.colours;
  const fontFamily = useTitleFace(look.font) ?? faces.title;
  const margin = Math.round(type.fontSize * 0.6);
  const words = (
    <Text
      allowFontScaling={false}
      numberOfLines={lines}
      centred={opening === 'framed'}
      style={[
        titleTypeOf(look, type),
        heavy,
        { fontFamily, lineHeight: type.lineHeight, marginHorizontal: margin },
      ]}
    >
      {title}
    </Text>
  );
  if (opening === 'cover') {
    return (
      <View style={[styles.cover, { height }]}>
        <View style={StyleSheet.absoluteFill}>
          <Landscape accent={accent} width={width} height={height} />
        </View>
        <PhotoShade fade={height / 4} style={{ paddingBottom: margin / 2 }}>
          {words}
        </PhotoShade>
      </View>
    );
  }

  const titleHeight = lines * type.lineHeight + margin;
  const side = height - titleHeight;
  const radius = photoRadiusOf[look.cornerStyle] / 2;
  const framed =
    look.cornerStyle === 'round'
      ? { width: side, radius: side / 2 }
      : { width: side * 0.8, radius, topRadius: side * 0.4 };
  return (
    <View>
      <View style={[styles.title, { height: titleHeight }]}>{words}</View>
      <View style={styles.photo}>
        <Landscape
          accent={accent}
          frame={frame}
          height={side}
          {...(opening === 'framed' ? framed : { width: width - 2 * margin, radius })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end' },
  title: { justifyContent: 'center' },
  photo: { alignItems: 'center' },
});
