import { limits } from '@porchlight/common/limits';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { usePalette } from '../../contexts/palette';
import { faces, radius, space } from '../../theme/scales';
import type { DateTimeInputProps } from '../Device';

export function BrowserDateTimeInput({ mode, value, label, onChange }: DateTimeInputProps): ReactNode {
  const palette = usePalette();
  // Typing passes through half-made values, which stay here. The input shows itself only meanwhile.
  const [isTyping, setTyping] = useState(false);
  // React would write each keystroke back, at which WebKit forgets the digits typed so far.
  const input = useRef<HTMLInputElement>(null);
  useLayoutEffect(() => {
    if (input.current && !isTyping) input.current.value = value;
  }, [value, isTyping]);
  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      required
      min={mode === 'date' ? `${limits.firstYear}-01-01` : undefined}
      max={mode === 'date' ? `${limits.lastYear}-12-31` : undefined}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      onChange={({ currentTarget }) => {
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
        opacity: isTyping ? 1 : 0,
      }}
    />
  );
}
