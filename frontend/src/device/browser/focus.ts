import type { View } from 'react-native';

// In a browser, a view's ref is its element.
const elementOf = (view: View): HTMLElement => view as unknown as HTMLElement;

const lastFocused = new WeakMap<HTMLElement, HTMLElement>();

/** The focus goes back to the control that led away from this screen, or else to its top. */
function takeStrayFocus(screen: HTMLElement): void {
  const holder = document.activeElement;
  if (holder && holder !== document.body && !holder.closest('[inert]')) return;
  const before = lastFocused.get(screen);
  screen.tabIndex = -1;
  (before?.isConnected ? before : screen).focus({ preventScroll: true });
}

export function cover(view: View): void {
  const part = elementOf(view);
  const holder = document.activeElement;
  if (holder instanceof HTMLElement && part.contains(holder)) lastFocused.set(part, holder);
  part.inert = true;
}

export function uncover(view: View): () => void {
  const part = elementOf(view);
  part.inert = false;
  const frame = requestAnimationFrame(() => part.matches('main') && takeStrayFocus(part));
  return () => {
    cancelAnimationFrame(frame);
    cover(view);
  };
}
