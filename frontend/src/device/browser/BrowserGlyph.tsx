import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import type { GlyphProps } from '../quickParts';

const ids = new Map<GlyphProps['icon'], string>();
const originals: ReactNode[] = [];
const sprites = createRoot(
  document.body.appendChild(Object.assign(document.createElement('div'), { hidden: true })),
);

function idOf(Shape: GlyphProps['icon']): string {
  let id = ids.get(Shape);
  if (id) return id;
  ids.set(Shape, (id = `glyph-${ids.size}`));
  originals.push(<Shape key={id} id={id} fill="inherit" />);
  // After the present render, and before its paint.
  queueMicrotask(() => flushSync(() => sprites.render([...originals])));
  return id;
}

const steady = { flexShrink: 0, pointerEvents: 'none' } as const;

/** Each glyph is drawn once, out of sight, and every icon points at that drawing. */
export function BrowserGlyph({ icon, size, ...inks }: GlyphProps): ReactNode {
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} {...inks} style={steady}>
      <use href={`#${idOf(icon)}`} />
    </svg>
  );
}
