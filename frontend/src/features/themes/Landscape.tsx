import type { Decor } from '@porchlight/common/contracts/look';
import { blend } from '@porchlight/common/rules/palette';
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { PhotoFrame } from '../photos/PhotoFrame';
import { ThemeFrame } from './ThemeFrame';

interface Props {
  accent: string;
  frame?: Decor['frame'];
  width: number;
  height: number;
  radius?: number;
  topRadius?: number;
}

/** Stands where a photo would in a theme's sample, painted in the theme's own accent. */
export function Landscape({
  accent,
  frame = 'none',
  width,
  height,
  radius = 0,
  topRadius = radius,
}: Props): ReactNode {
  return (
    <ThemeFrame frame={frame} box={{ left: 0, top: 0, width, height, radius, topRadius }}>
      {(picture) => (
        <PhotoFrame {...picture}>
          <Svg width="100%" height="100%" viewBox="0 0 300 110" preserveAspectRatio="xMidYMid slice">
            <Rect width={300} height={110} fill={blend(accent, '#FFFFFF', 0.55)} />
            <Circle cx={142} cy={43} r={15} fill="#FFFFFF" opacity={0.85} />
            <Path d="M0 74 82 32l58 36 66-30 94 36v36H0z" fill={blend(accent, '#3A3A48', 0.3)} />
            <Path d="M0 92c60-22 110-8 160 0s100 4 140-8v26H0z" fill={blend(accent, '#101018', 0.62)} />
          </Svg>
        </PhotoFrame>
      )}
    </ThemeFrame>
  );
}
