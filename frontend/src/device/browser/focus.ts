import type { View } from 'react-native';

/** In milliseconds. Moving the focus costs a slow phone a frame, so it waits for the screen, or for a key. */
const DRAWN_AFTER = 300;

const lastFocused = new WeakMap<HTMLElement, HTMLElement>();

/** The focus goes back to the control that led away from this screen, or else to its top. */
function takeStrayFocus(screen: HTMLElement): void {
  const holder = document.activeElement;
  if (holder && holder !== document.body && !holder.closest('[aria-hidden=true]')) return;
  const before = lastFocused.get(screen);
  lastFocused.delete(screen);
  screen.tabIndex = -1;
  (before?.isConnected ? before : screen).focus({ preventScroll: true });
}

export function holdFocus(view: View): () => void {
  // In a browser, a view's ref is its element.
  const screen = view as unknown as HTMLElement;
  const take = (): void => takeStrayFocus(screen);
  const timer = setTimeout(take, DRAWN_AFTER);
  addEventListener('keydown', take, { capture: true, once: true });
  // A modal is a child of the body. It hands the focus back to what opened it, which may be gone or covered by then.
  const modals = new MutationObserver((changes) => {
    if (changes.some(({ removedNodes }) => removedNodes.length)) take();
  });
  modals.observe(document.body, { childList: true });
  return () => {
    modals.disconnect();
    clearTimeout(timer);
    removeEventListener('keydown', take, true);
    const holder = document.activeElement;
    if (holder instanceof HTMLElement && screen.contains(holder)) lastFocused.set(screen, holder);
  };
}
