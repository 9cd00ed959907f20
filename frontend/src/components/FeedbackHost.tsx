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
  const isTopmost = hosts.at(-1) === id;
  return (
    <PaletteProvider value={palette}>
      {isTopmost && toast && <ToastBar toast={toast} />}
      {/* In every host, or there would be a gap between a sheet's going and the next host's taking over. */}
      {!!uncoveredAt && <DoubleTapGuard key={uncoveredAt} since={uncoveredAt} />}
      {isTopmost && question && <Dialog question={question} onAnswer={question.settle} />}
    </PaletteProvider>
  );
}
