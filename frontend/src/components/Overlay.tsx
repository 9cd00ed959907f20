import type { ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FeedbackHost } from './FeedbackHost';
import { QueuedModal } from './QueuedModal';
import { useBrowserBack } from './useWebPage';

const Layer = Platform.OS === 'ios' ? QueuedModal : Modal;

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
    <Layer
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // What is inside makes room only for a keyboard that it saw rise.
      onShow={() => Keyboard.isVisible() && Keyboard.dismiss()}
      {...modal}
    >
      <GestureHandlerRootView onAccessibilityEscape={modal.onRequestClose}>
        {children}
        <FeedbackHost />
      </GestureHandlerRootView>
    </Layer>
  );
}
