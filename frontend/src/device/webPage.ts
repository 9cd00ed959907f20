import type { View } from 'react-native';

type Undo = () => void;

/** What a browser's page must be told, and a phone sees to by itself. */
export interface WebPage {
  setLanguage(language: string): void;
  reload(): void;
  /** Names the tab. The latest name holds. */
  entitle(title: string): Undo;
  /** Gives the keyboard's focus to the screen on top. Undoing notes where in it the focus was. */
  holdFocus(screen: View): Undo;
  /** Hands the browser's Back to the latest caller, in place of leaving the screen. */
  catchBack(onBack: () => void): Undo;
  /** Back, in any tab, no longer leads to what was shown so far. */
  forgetHistory(): void;
  /** Tells the other tabs that the user has signed out. */
  announceSignOut(): void;
  onSignOutElsewhere(listener: () => void): Undo;
}
