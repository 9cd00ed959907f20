import type { Decor } from '@porchlight/common/contracts/look';
import { postSpacing } from '@porchlight/common/rules/postType';
import { dividers, ORNAMENT_STROKE, papers, type Ornament } from '@porchlight/common/themes/ornaments';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { usePalette } from '../../contexts/palette';

function Paths({ ornament: { line, solid, opacity } }: { ornament: Ornament }): ReactNode {
  const { accent } = usePalette();
  return (
    <>
      {!!solid && <Path d={solid} fill={accent} fillOpacity={opacity} />}
      {!!line && (
        <Path
          d={line}
          fill="none"
          stroke={accent}
          strokeOpacity={opacity}
          strokeWidth={ORNAMENT_STROKE}
          strokeLinecap="round"
        />
      )}
    </>
  );
}

export function OrnamentView({ ornament, scale = 1 }: { ornament: Ornament; scale?: number }): ReactNode {
  const { width, height } = ornament;
  return (
    <Svg aria-hidden width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      <Paths ornament={ornament} />
    </Svg>
  );
}

interface PaperProps {
  paper: Decor['paper'];
  scale?: number;
  /** Multiplies the opacity, where no words lie on it. */
  strength?: number;
}

/** Fills its parent, behind what follows it. */
export function Paper({ paper, scale = 1, strength = 1 }: PaperProps): ReactNode {
  const id = useId();
  const tile = papers[paper];
  if (!tile) return null;
  const { width, height, opacity = 1 } = tile;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.paper]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={id}
            patternUnits="userSpaceOnUse"
            width={width * scale}
            height={height * scale}
            viewBox={`0 0 ${width} ${height}`}
          >
            <Paths ornament={{ ...tile, opacity: opacity * strength }} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

export function Divider({ divider, scale = 1 }: { divider: Decor['divider']; scale?: number }): ReactNode {
  const { hairline } = usePalette();
  const ornament = dividers[divider];
  const line = { height: 1, marginVertical: postSpacing.divider * scale, backgroundColor: hairline };
  return (
    <View role="separator" style={[styles.divider, !ornament && line]}>
      {ornament && <OrnamentView ornament={ornament} scale={scale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { pointerEvents: 'none' },
  divider: { alignSelf: 'stretch', alignItems: 'center' },
});
