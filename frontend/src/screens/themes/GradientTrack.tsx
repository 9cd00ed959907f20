import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../contexts/palette';

const HEIGHT = 12;

export function GradientTrack({ colours }: { colours: string[] }): ReactNode {
  const id = useId();
  const { hairline } = usePalette();
  return (
    <Svg width="100%" height={HEIGHT}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          {colours.map((colour, index) => (
            <Stop key={index} offset={index / (colours.length - 1)} stopColor={colour} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={`url(#${id})`} stroke={hairline} />
    </Svg>
  );
}
