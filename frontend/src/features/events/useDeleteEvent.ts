import type { Entry } from '@porchlight/common/contracts/calendar';
import { showFault, showToast } from '../../components/feedback';
import { useWords } from '../../contexts/words';
import { useEventWrites, type OccurrenceName } from '../../services/events';
import { useWrite } from '../../services/useWrite';
import { describeFault, statusOf } from '../../utils/faults';
import { askScope } from './askScope';

/** Deletes a personal entry, asking how much of a series, and offers to undo. */
export function useDeleteEvent(
  entry: OccurrenceName & Pick<Entry, 'repeats'>,
  onDeleted: () => void,
): { start(): void; isPending: boolean } {
  const { t } = useWords();
  const { remove, restore } = useEventWrites();

  async function undo(deletionId: string): Promise<void> {
    try {
      await restore(deletionId);
      showToast(t('events.restored'));
    } catch (error) {
      const isFinal = [404, 409].includes(statusOf(error));
      showToast(
        describeFault(error),
        isFinal ? undefined : { label: t('general.retry'), onPress: () => undo(deletionId) },
      );
    }
  }

  async function askAndDelete(): Promise<boolean> {
    const scope = entry.repeats ? await askScope({ title: t('events.scope.deleteTitle') }, 'danger') : 'this';
    if (!scope) return false;
    const { deletionId } = await remove(entry, scope);
    showToast(t(scope === 'this' ? 'events.deletedOne' : 'events.deletedSeveral'), {
      label: t('general.undo'),
      onPress: () => undo(deletionId),
    });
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
