import type { Entry } from '@porchlight/common/contracts/calendar';
import { showFault } from '../../components/feedback';
import { useWords } from '../../contexts/words';
import { useEventWrites, type OccurrenceName } from '../../services/events';
import { useWrite } from '../../services/useWrite';
import { askScope } from './askScope';
import { offerUndo } from './offerUndo';

/** Deletes a personal entry, asking how much of a series, and offers to undo. */
export function useDeleteEvent(
  entry: OccurrenceName & Pick<Entry, 'repeats'>,
  onDeleted: () => void,
): { start(): void; isPending: boolean } {
  const { t } = useWords();
  const { remove, restore } = useEventWrites();

  async function askAndDelete(): Promise<boolean> {
    const scope = entry.repeats ? await askScope({ title: t('events.scope.deleteTitle') }, 'danger') : 'this';
    if (!scope) return false;
    const { deletionId } = await remove(entry, scope);
    const done = t(scope === 'this' ? 'events.deletedOne' : 'events.deletedSeveral');
    offerUndo(done, () => restore(deletionId), t('events.restored'));
    onDeleted();
    return true;
  }

  const {
    mutate,
    isPending,
    data: isDeleted,
  } = useWrite({ mutationFn: askAndDelete, onError: (error) => showFault(error) });
  return { start: () => isDeleted || mutate(), isPending };
}
