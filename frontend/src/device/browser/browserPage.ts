import { catchBack } from './catchBack';
import './page.css';
import type { WebPage } from '../webPage';
import { holdFocus } from './focus';

const plainTitle = document.title;
const titles = new Set<{ title: string }>();

function showTitle(): void {
  const latest = [...titles].at(-1);
  document.title = latest ? `${latest.title} · ${plainTitle}` : plainTitle;
}

export const browserPage: WebPage = {
  holdFocus,
  catchBack,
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
