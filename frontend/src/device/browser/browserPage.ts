import './page.css';
import type { WebPage } from '../webPage';
import { holdFocus } from './focus';

const plainTitle = document.title;
const titles = new Set<{ title: string }>();
const backCatchers = new Set<() => void>();

function showTitle(): void {
  const latest = [...titles].at(-1);
  document.title = latest ? `${latest.title} · ${plainTitle}` : plainTitle;
}

function divertBack(event: NavigateEvent): void {
  const onBack = [...backCatchers].at(-1);
  const goesBack =
    event.navigationType === 'traverse' && event.destination.index < (navigation.currentEntry?.index ?? 0);
  if (!onBack || !goesBack || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  onBack();
}

export const browserPage: WebPage = {
  holdFocus,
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
  catchBack(onBack) {
    // Where the Navigation API is missing, Back leaves the screen as usual.
    window.navigation?.addEventListener('navigate', divertBack);
    backCatchers.add(onBack);
    return () => backCatchers.delete(onBack);
  },
  guardUnload(wouldLose) {
    const ask = (event: Event): void => {
      if (wouldLose()) event.preventDefault();
    };
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  },
};
