import { useSyncExternalStore } from 'react';

function subscribe(notify: () => void): () => void {
  const stop = new AbortController();
  visualViewport?.addEventListener('resize', notify, { signal: stop.signal });
  visualViewport?.addEventListener('scroll', notify, { signal: stop.signal });
  return () => stop.abort();
}

function coveredHeight(): number {
  if (visualViewport?.scale !== 1) return 0;
  return Math.max(0, Math.round(innerHeight - visualViewport.height - visualViewport.offsetTop));
}

/** A phone's browser lays its keyboard over the page, and tells only the visual viewport. */
export const useKeyboardHeight = (): number => useSyncExternalStore(subscribe, coveredHeight);
