import { useRef } from 'react';

interface AfterSheet {
  closeThen(step: () => void): void;
  /** For the sheet's prop of this name. */
  onGone(): void;
}

/** An iPhone shows one modal at a time, so a step that may open another waits until the sheet has gone. */
export function useAfterSheet(close: () => void): AfterSheet {
  const waiting = useRef<() => void>(undefined);
  return {
    closeThen(step) {
      waiting.current = step;
      close();
    },
    onGone() {
      const step = waiting.current;
      waiting.current = undefined;
      step?.();
    },
  };
}
