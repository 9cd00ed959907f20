import './page.css';
import { MAX_UNREAD_COUNT } from '@porchlight/common/contracts/notifications';
import type { View } from 'react-native';
import type { SetSystemColours, WebPage } from '../Device';
import { installMethod, promptInstall } from './homeScreen';
import { catchBack, forgetHistory } from './pageHistory';
import { followReleases, reloadIfOutdated } from './releases';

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

function holdFocus(view: View): () => void {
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

/** A browser reads `touch-action` only as a touch starts, and heeds only a listener that was there by then. */
function lockScroll(view: View, isLocked: () => boolean): () => void {
  const element = view as unknown as HTMLElement;
  const hold = (event: TouchEvent): void => {
    if (event.cancelable && isLocked()) event.preventDefault();
  };
  element.addEventListener('touchmove', hold, { passive: false });
  return () => element.removeEventListener('touchmove', hold);
}

const SIGN_OUT_KEY = 'lastSignOut';

const plainTitle = document.title;
const titles = new Set<{ title: string }>();

let unreadPrefix = '';

function showTitle(): void {
  const latest = [...titles].at(-1);
  document.title = unreadPrefix + (latest ? `${latest.title} · ${plainTitle}` : plainTitle);
}

function setUnread(count: number): void {
  unreadPrefix = count ? `(${count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+`}) ` : '';
  showTitle();
  document
    .querySelector('link[rel=icon]')
    ?.setAttribute('href', count ? '/app/favicon-unread.png' : '/app/favicon.ico');
  navigator.setAppBadge?.(count).catch(() => undefined);
}

let knownSignOut = localStorage.getItem(SIGN_OUT_KEY);

export const browserPage: WebPage = {
  followReleases,
  reloadIfOutdated,
  installMethod,
  promptInstall,
  setUnread,
  holdFocus,
  lockScroll,
  catchBack,
  forgetHistory,
  announceSignOut: () => localStorage.setItem(SIGN_OUT_KEY, (knownSignOut = String(Math.random()))),
  onSignOutElsewhere(listener) {
    const stop = new AbortController();
    function check(): void {
      const latest = localStorage.getItem(SIGN_OUT_KEY);
      if (latest && latest !== knownSignOut) listener();
      knownSignOut = latest;
    }
    // A frozen tab, or a page kept for Back, misses the storage event.
    for (const type of ['storage', 'pageshow', 'visibilitychange'])
      addEventListener(type, check, { signal: stop.signal, capture: true });
    return () => stop.abort();
  },
  reload: () => location.reload(),
  setLanguage(language) {
    document.documentElement.lang = language;
  },
  setTitle(title) {
    const entry = { title };
    if (title !== plainTitle) titles.add(entry);
    showTitle();
    return () => {
      titles.delete(entry);
      showTitle();
    };
  },
};

export function guardUnload(wouldLose: () => boolean): () => void {
  const ask = (event: Event): void => {
    if (wouldLose()) event.preventDefault();
  };
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

const barColour = Object.assign(document.createElement('meta'), { name: 'theme-color' });

export const setBrowserColours: SetSystemColours = (ground, scheme) => {
  Object.assign(document.documentElement.style, {
    backgroundColor: ground,
    colorScheme: scheme ?? 'light dark',
  });
  barColour.content = ground;
  // Of several such tags, a browser takes the first.
  document.head.prepend(barColour);
};
