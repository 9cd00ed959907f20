import pLimit from 'p-limit';
import { createContext, use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FeedbackHost } from './FeedbackHost';
import { useBrowserBack } from './useWebPage';

/** A modal that is unmounted reports no dismissal, so the next one waits this many milliseconds. */
const DISMISSING = 100;

const ModalQueue = createContext(pLimit(1));

/** An iPhone drops a modal that opens beside another, as an invite's may. This one waits for its turn. */
function QueuedModal({ visible = true, onDismiss, children, ...modal }: ModalProps): ReactNode {
  const inTurn = use(ModalQueue);
  const [innerQueue] = useState(() => pLimit(1));
  const [hasTurn, setHasTurn] = useState(false);
  const isWaiting = useRef(false);
  const giveUp = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (!visible && isWaiting.current) giveUp();
    isWaiting.current = visible;
    if (!visible) return;

    let isWanted = true;
    let endTurn: (() => void) | undefined;
    void inTurn(async () => {
      if (!isWanted) return;
      isWaiting.current = false;
      setHasTurn(true);
      await new Promise<void>((resolve) => (endTurn = resolve));
    });
    return () => {
      isWanted = false;
      setHasTurn(false);
      if (endTurn) setTimeout(endTurn, DISMISSING);
    };
  }, [visible, inTurn]);

  return (
    <Modal {...modal} visible={visible && hasTurn} onDismiss={onDismiss}>
      <ModalQueue value={innerQueue}>{children}</ModalQueue>
    </Modal>
  );
}

const PlatformModal = Platform.OS === 'ios' ? QueuedModal : Modal;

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
    <PlatformModal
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
    </PlatformModal>
  );
}
