import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { presentWords, translator, type Words } from '../utils/language';

const Spoken = createContext(presentWords());

function onLanguageChange(notify: () => void): () => void {
  translator.on('languageChanged', notify);
  return () => translator.off('languageChanged', notify);
}

export function WordsProvider({ children }: { children: ReactNode }): ReactNode {
  return <Spoken value={useSyncExternalStore(onLanguageChange, presentWords)}>{children}</Spoken>;
}

export const useWords = (): Words => use(Spoken);
