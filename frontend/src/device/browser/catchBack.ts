const catchers = new Set<() => void>();
let doubledEntryKey: string | undefined;

function divertBack(event: NavigateEvent): void {
  const goesBack =
    event.navigationType === 'traverse' && event.destination.index < (navigation.currentEntry?.index ?? 0);
  if (!goesBack || !event.userInitiated) return;
  const onBack = [...catchers].at(-1);
  if (onBack && event.cancelable) {
    event.preventDefault();
    onBack();
  } else if (event.destination.key === doubledEntryKey) {
    addEventListener('popstate', () => history.back(), { once: true });
  }
}

/** A Back that leaves the page cannot be called off. So the page's first entry is doubled, and later skipped. */
function doubleFirstEntry(): void {
  const { index = 0, key } = navigation.currentEntry ?? {};
  if (navigation.entries()[index - 1]?.sameDocument || !navigator.userActivation.hasBeenActive) return;
  doubledEntryKey = key;
  history.pushState(history.state, '');
}

/** Where the Navigation API is missing, Back leaves the screen as usual. */
export function catchBack(onBack: () => void): () => void {
  if (window.navigation) {
    doubleFirstEntry();
    navigation.addEventListener('navigate', divertBack);
  }
  catchers.add(onBack);
  return () => catchers.delete(onBack);
}
