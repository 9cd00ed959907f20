import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(notify: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** How much of the screen a phone's keyboard covers. A browser shrinks the page instead, and gives 0. */
export const useKeyboardHeight = (): number =>
  useSyncExternalStore(subscribe, () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0);

export const useKeyboardShown = (): boolean => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
