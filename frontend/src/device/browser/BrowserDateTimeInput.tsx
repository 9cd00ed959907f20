import { limits } from '@porchlight/common/limits';
import { useState, type ReactNode } from 'react';
import { usePalette } from '../../contexts/palette';
import { faces, radius, space } from '../../theme/scales';
import type { DateTimeInputProps } from '../Device';

export function BrowserDateTimeInput({ mode, value, label, onChange }: DateTimeInputProps): ReactNode {
  const palette = usePalette();
  // Typing passes through half-made values, which stay here. The input shows itself only meanwhile.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type={mode}
      aria-label={label}
      required
      min={mode === 'date' ? `${limits.firstYear}-01-01` : undefined}
      max={mode === 'date' ? `${limits.lastYear}-12-31` : undefined}
      value={typed ?? value}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      onFocus={() => setTyped(value)}
      onBlur={() => setTyped(undefined)}
      onChange={({ currentTarget }) => {
        if (typed !== undefined) setTyped(currentTarget.value);
        if (currentTarget.validity.valid) onChange(currentTarget.value);
      }}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        boxSizing: 'border-box',
        padding: `0 ${space.sm + space.xs}px`,
        border: 0,
        borderRadius: radius.pill,
        outline: `2px solid ${palette.accent}`,
        font: `16px ${faces.regular}`,
        color: palette.text,
        background: palette.ground,
        colorScheme: palette.isDark ? 'dark' : 'light',
        cursor: 'pointer',
        opacity: typed === undefined ? 0 : 1,
      }}
    />
  );
}
