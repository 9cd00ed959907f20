import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useUnloadGuard } from '../../components/useWebPage';
import { useWords } from '../../contexts/words';
import { confirmDiscard } from './confirmDiscard';

/** Asks before Back or a reload drops what was typed. Call the function it returns before leaving after a save. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useWords();
  const navigation = useNavigation();
  const saved = useRef(false);
  useUnloadGuard(() => hasChanges && !saved.current);
  usePreventRemove(hasChanges, async ({ data }) => {
    const leave = saved.current || (await confirmDiscard(t('general.discard.message')));
    if (leave) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
