import type { View } from 'react-native';

type Undo = () => void;

/** What a browser's page must be told, and a phone sees to by itself. */
export interface WebPage {
  setLanguage(language: string): void;
  /** Names the tab. The latest name holds. */
  entitle(title: string): Undo;
  /** Lets the keyboard into a part of the screen. Once undone, that part is covered and out of reach. */
  uncover(part: View): Undo;
  /** Hands the browser's Back to the latest caller, in place of leaving the screen. */
  catchBack(onBack: () => void): Undo;
  /** Has the browser ask before a reload, or closing the tab, would lose something. */
  guardUnload(wouldLose: () => boolean): Undo;
}
