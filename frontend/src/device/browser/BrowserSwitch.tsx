import type { CSSProperties, ReactNode } from 'react';
import { usePalette } from '../../contexts/palette';
import { radius, TOUCH_SIZE } from '../../theme/scales';
import type { SwitchProps } from '../Device';

const THUMB = 20;
const RIM = 3;

/** Browsers have no switch of their own. */
export function BrowserSwitch({ label, on, disabled, onChange }: SwitchProps): ReactNode {
  const { accent, onAccent, outline, ground } = usePalette();
  return (
    <button
      type="button"
      role="switch"
      aria-label={label}
      aria-checked={on}
      aria-disabled={disabled}
      onClick={() => disabled || onChange(!on)}
      style={{ ...target, opacity: disabled ? 0.45 : 1 }}
    >
      <span style={{ ...shape, padding: RIM, backgroundColor: on ? accent : outline }}>
        <span
          style={{
            ...shape,
            width: THUMB,
            height: THUMB,
            translate: `${on ? TOUCH_SIZE - THUMB - 2 * RIM : 0}px`,
            backgroundColor: on ? onAccent : ground,
          }}
        />
      </span>
    </button>
  );
}

const target: CSSProperties = {
  flex: 'none',
  width: TOUCH_SIZE,
  height: TOUCH_SIZE,
  padding: 0,
  border: 0,
  borderRadius: radius.md,
  background: 'none',
  cursor: 'pointer',
};
const shape: CSSProperties = { display: 'block', borderRadius: radius.pill, transition: 'translate 120ms' };
