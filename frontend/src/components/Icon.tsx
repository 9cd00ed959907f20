import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { useDevice } from '../contexts/device';
import { usePalette } from '../contexts/palette';
import type { Tone } from '../theme/palettes';

/** Import each one singly, as `lucide-react-native/icons/users`: the barrel holds them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
  /** For grounds outside the palette, such as a group's cover. */
  colour?: string;
  filled?: boolean;
}

const steady = { flexShrink: 0 };

export const Icon = memo(function Icon({
  glyph: Shape,
  size = 24,
  tone = 'text',
  colour,
  filled,
}: Props): ReactNode {
  const palette = usePalette();
  const { quickParts } = useDevice();
  const color = colour ?? palette[tone];
  const look = { size, color, fill: filled ? color : 'none' };
  return quickParts ? (
    <quickParts.Glyph glyph={Shape} {...look} />
  ) : (
    <Shape aria-hidden {...look} style={steady} />
  );
});
