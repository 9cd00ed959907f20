import { showToast, useFeedback } from '../../../components/feedback';
import type { PhotoCommand } from '../../../device/editor';
import { i18n } from '../../../utils/i18n';
import type { DraftSession } from '../DraftSession';

/** Runs a sweeping change and offers to take it back, for as long as it is the last thing done. */
export async function runAndOfferUndo(
  session: DraftSession,
  command: PhotoCommand,
  text: string,
): Promise<void> {
  const bodyNow = async (): Promise<unknown> => (await session.collect().catch(() => session.draft)).body;
  const before = await bodyNow();
  session.send(command);
  if ((await bodyNow()) === before) return;
  showToast(text, {
    label: i18n.t('general.undo'),
    onPress: () => session.send({ type: 'act', action: 'undo' }),
  });
  const { toast } = useFeedback.getState();
  const stop = session.listen(({ type }) => {
    if (type !== 'changing' && type !== 'reported') return;
    stop();
    if (useFeedback.getState().toast === toast) useFeedback.setState({ toast: undefined });
  });
}
