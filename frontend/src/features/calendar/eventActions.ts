import type { Entry } from '@porchlight/common/contracts/calendar';
import type { Scope } from '@porchlight/common/contracts/events';
import { useTranslation } from 'react-i18next';
import { ask, showError, showToast, type Choice, type Question } from '../../components/feedback';
import { useWrite } from '../../services/client/useWrite';
import { useEventWrites, type OccurrenceName } from '../../services/events';
import { describeError, statusOf } from '../../utils/errors';
import { i18n } from '../../utils/i18n';

const { t } = i18n;

/** Says what was done, with an Undo that outlives the screen and can be tried again. */
export function offerUndo(doneText: string, undo: () => Promise<unknown>, undoneText: string): void {
  async function tryUndo(): Promise<void> {
    try {
      await undo();
      showToast(undoneText);
    } catch (error) {
      const isFinal = [404, 409].includes(statusOf(error));
      showToast(describeError(error), isFinal ? undefined : { label: t('general.retry'), onPress: tryUndo });
    }
  }
  showToast(doneText, { label: t('general.undo'), onPress: tryUndo });
}

const everyScope: Scope[] = ['this', 'following', 'all'];

export const askScope = (
  question: Omit<Question<Scope>, 'choices'>,
  variant: Choice<Scope>['variant'],
  scopes = everyScope,
): Promise<Scope | undefined> =>
  ask({
    ...question,
    choices: scopes.map((answer) => ({ answer, variant, label: i18n.t(`events.scope.${answer}`) })),
  });

/** Deletes a personal entry, asking how much of a series, and offers to undo. */
export function useDeleteEvent(
  entry: OccurrenceName & Pick<Entry, 'repeats'>,
  onDeleted: () => void,
): { start(): void; isPending: boolean } {
  const { t } = useTranslation();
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
  } = useWrite({ mutationFn: askAndDelete, onError: (error) => showError(error) });
  return { start: () => isDeleted || mutate(), isPending };
}
