import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed/build/components/Progress';
import type { ReactNode } from 'react';
import { usePalette } from '../contexts/palette';

interface Props {
  /** From 0 to 1. */
  share: number;
  label: string;
}

// The library gives it an orientation, which ARIA does not allow on a progress bar.
const unoriented = { 'aria-orientation': undefined };

export function ProgressBar({ share, label }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Progress
      {...unoriented}
      aria-label={label}
      value={Math.round(Math.min(share, 1) * 100)}
      style={{ height: 4, backgroundColor: palette.hairline }}
    >
      <ProgressFilledTrack style={{ backgroundColor: palette.accent }} />
    </Progress>
  );
}
