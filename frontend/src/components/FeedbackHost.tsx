import { useEffect, useId, type ReactNode } from 'react';
import { PaletteProvider, useAppPalette } from '../contexts/palette';
import { Dialog } from './Dialog';
import { DoubleTapGuard } from './DoubleTapGuard';
import { useFeedback } from './feedback';
import { ToastBar } from './ToastBar';

/** Draws dialogs and toasts. Each modal holds one, since nothing outside a modal can show above it. */
export function FeedbackHost(): ReactNode {
  const id = useId();
  const palette = useAppPalette();
  const { question, uncoveredAt, toast, hosts } = useFeedback();
  useEffect(() => {
    useFeedback.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () => useFeedback.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);
  if (hosts.at(-1) !== id) return null;
  return (
    <PaletteProvider value={palette}>
      {toast && <ToastBar toast={toast} />}
      {!!uncoveredAt && <DoubleTapGuard key={uncoveredAt} since={uncoveredAt} />}
      {question && <Dialog question={question} onAnswer={question.settle} />}
    </PaletteProvider>
  );
}
