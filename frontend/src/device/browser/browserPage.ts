import './page.css';
import type { WebPage } from '../webPage';
import { holdFocus } from './focus';
import { catchBack, forgetHistory } from './pageHistory';

const SIGN_OUT_KEY = 'lastSignOut';

const plainTitle = document.title;
const titles = new Set<{ title: string }>();

function showTitle(): void {
  const latest = [...titles].at(-1);
  document.title = latest ? `${latest.title} · ${plainTitle}` : plainTitle;
}

let knownSignOut = localStorage.getItem(SIGN_OUT_KEY);

export const browserPage: WebPage = {
  holdFocus,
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
  entitle(title) {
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
