import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { usePalette } from '../contexts/palette';

interface Props {
  /** From 0 to 1. */
  share: number;
  label: string;
}

export function ProgressBar({ share, label }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Progress aria-label={label} value={Math.round(Math.min(share, 1) * 100)} size="xs" bg={palette.hairline}>
      <ProgressFilledTrack bg={palette.accent} />
    </Progress>
  );
}
