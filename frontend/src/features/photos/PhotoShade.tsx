import { coverShade } from '@porchlight/common/themes/decor';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { PaletteProvider } from '../../contexts/palette';
import { overPhotoPalette } from '../../theme/palettes';

interface Props extends ViewProps {
  /** The height above the words in which the shade fades out. */
  fade?: number;
}

/** Words at the foot of a photo, in white on a shade that keeps them readable on any photo. */
export function PhotoShade({ fade = coverShade.fade, style, children }: Props): ReactNode {
  const id = useId();
  return (
    <View style={{ paddingTop: fade }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={fade}>
              {coverShade.steps.map((share, step, { length }) => (
                <Stop
                  key={step}
                  offset={step / (length - 1)}
                  stopColor="#000000"
                  stopOpacity={share * coverShade.opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      </View>
      <PaletteProvider value={overPhotoPalette}>
        <View style={style}>{children}</View>
      </PaletteProvider>
    </View>
  );
}
