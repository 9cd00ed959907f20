import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Sheet } from '../../../components/Sheet';
import { useWords } from '../../../contexts/words';
import { LinkForm, type LinkChoice } from './LinkForm';
import { useDraftSession } from '../sessionContext';

interface Props {
  open: boolean;
  onClose(): void;
}

export function LinkSheet({ open, onClose }: Props): ReactNode {
  const { t } = useWords();
  const { send } = useDraftSession();
  const chosen = useRef<LinkChoice>(undefined);

  function choose(choice: LinkChoice): void {
    chosen.current = choice;
    onClose();
  }

  // The page can take the focus back only once the sheet has let go of it.
  const [due, setDue] = useState<LinkChoice>();
  useEffect(() => {
    if (due) send({ type: 'setLink', ...due });
  }, [send, due]);

  return (
    <Sheet open={open} onClose={onClose} onGone={() => setDue(chosen.current)} title={t('editor.tools.link')}>
      <LinkForm onDone={choose} />
    </Sheet>
  );
}
