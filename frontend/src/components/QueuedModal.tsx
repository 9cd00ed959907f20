import { createContext, use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import pLimit from 'p-limit';

/** A modal that is unmounted reports no dismissal, so the next one waits this many milliseconds. */
const DISMISSING = 100;

const Turns = createContext(pLimit(1));

/** An iPhone drops a modal that opens beside another, as an invite's may. This one waits for its turn. */
export function QueuedModal({ visible = true, onDismiss, children, ...modal }: ModalProps): ReactNode {
  const inTurn = use(Turns);
  const [turnsInside] = useState(() => pLimit(1));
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
      <Turns value={turnsInside}>{children}</Turns>
    </Modal>
  );
}
