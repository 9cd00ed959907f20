import { createContext, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useRequired } from '../../contexts/required';
import type { EditorCommand, EditorEvent } from '../../device/editor';
import type { DraftSession, SessionState } from './DraftSession';

export const DraftSessionProvider = createContext<DraftSession | null>(null);

export const useDraftSession = (): DraftSession => useRequired(DraftSessionProvider, 'DraftSessionProvider');

export const useEditing = <Part>(pick: (state: SessionState) => Part): Part =>
  useStore(useDraftSession().store, pick);

export function usePageEvents(listener: (event: EditorEvent) => void): void {
  const session = useDraftSession();
  const hear = useEffectEvent(listener);
  useEffect(() => session.listen((event) => hear(event)), [session]);
}

/** Sends a command whenever it differs from the last, and again to a page that has reloaded. */
export function useStandingCommand(command: EditorCommand): void {
  const page = useEditing((state) => state.page);
  const text = JSON.stringify(command);
  const send = useEffectEvent(() => page?.send(command));
  useEffect(() => {
    send();
  }, [page, text]);
}
