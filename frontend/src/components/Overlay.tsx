import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FeedbackHost } from './FeedbackHost';
import { useBrowserBack } from './useWebPage';

interface Props {
  label: string;
  visible?: boolean;
  /** Escape, or Back in a browser or on Android. */
  onRequestClose(): void;
  /** iOS and browsers only. */
  onDismiss?(): void;
  children: ReactNode;
}

/** A layer above the app that holds the focus, with gestures, dialogs and toasts working inside it. */
export function Overlay({ label, children, ...modal }: Props): ReactNode {
  useBrowserBack(modal.onRequestClose, modal.visible);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} {...modal}>
      <GestureHandlerRootView>
        {children}
        <FeedbackHost />
      </GestureHandlerRootView>
    </Modal>
  );
}
