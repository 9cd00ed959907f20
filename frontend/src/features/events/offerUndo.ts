import { showToast } from '../../components/feedback';
import { describeFault, statusOf } from '../../utils/faults';
import { translator } from '../../utils/language';

const { t } = translator;

/** Says what was done, with an Undo that outlives the screen and can be tried again. */
export function offerUndo(doneText: string, undo: () => Promise<unknown>, undoneText: string): void {
  async function tryUndo(): Promise<void> {
    try {
      await undo();
      showToast(undoneText);
    } catch (error) {
      const isFinal = [404, 409].includes(statusOf(error));
      showToast(describeFault(error), isFinal ? undefined : { label: t('general.retry'), onPress: tryUndo });
    }
  }
  showToast(doneText, { label: t('general.undo'), onPress: tryUndo });
}
