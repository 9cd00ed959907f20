import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { SHEET_MOTION } from '../../components/SheetPanel';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useBrowserBack } from '../../components/useWebPage';
import { useRequired } from '../../contexts/required';
import type { EditorCommand, EditorEvent } from '../../device/editor';
import type { DraftSession, SessionState } from './DraftSession';

export const DraftSessionProvider = createContext<DraftSession | null>(null);

export const useDraftSession = (): DraftSession => useRequired(DraftSessionProvider, 'DraftSessionProvider');

export const useEditing = <Part>(pick: (state: SessionState) => Part): Part =>
  useStore(useDraftSession().store, pick);

export function usePageEvents(listener: (event: EditorEvent) => void): void {
  const session = useDraftSession();
  const handle = useEffectEvent(listener);
  useEffect(() => session.listen((event) => handle(event)), [session]);
}

/** Sends a command whenever it differs from the last, and again to a page that has reloaded. */
export function useSyncedCommand(command: EditorCommand): void {
  const page = useEditing((state) => state.page);
  const text = JSON.stringify(command);
  const send = useEffectEvent(() => page?.send(command));
  useEffect(() => {
    send();
  }, [page, text]);
}

/** While the caller is mounted, Back in a browser or on Android closes it and not the screen. */
export function useBackToClose(onBack: () => void): void {
  const isOnTop = useIsFocused();
  useBrowserBack(onBack, isOnTop);
  useAndroidBack(onBack, isOnTop);
}

/** For moving the focus: while a sheet is still sliding in, that makes a browser scroll it out of place. */
export function useOnceSheetIsUp(act: () => unknown, subject?: string): void {
  const run = useEffectEvent(act);
  useEffect(() => {
    const timer = setTimeout(() => run(), 2 * SHEET_MOTION.duration);
    return () => clearTimeout(timer);
  }, [subject]);
}
