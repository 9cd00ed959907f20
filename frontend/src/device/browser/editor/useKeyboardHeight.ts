import { useEffect, useState } from 'react';

function coveredHeight(): number {
  if (visualViewport?.scale !== 1) return 0;
  return Math.max(0, Math.round(innerHeight - visualViewport.height - visualViewport.offsetTop));
}

/** A phone's browser lays its keyboard over the page, and tells only the visual viewport. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const stop = new AbortController();
    // Asking has the page laid out, so it is done only when the viewport moves.
    for (const type of ['resize', 'scroll'])
      visualViewport?.addEventListener(type, () => setHeight(coveredHeight()), { signal: stop.signal });
    return () => stop.abort();
  }, []);
  return height;
}
