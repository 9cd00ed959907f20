import { useEffect } from 'react';
import { ask, copyText, useFeedback } from '../../components/feedback';
import type { Unsent } from '../../services/outbox/format';
import type { Outbox } from '../../services/outbox/Outbox';
import { useOutbox } from '../../services/outbox/useOutbox';
import { AppError, describeError } from '../../utils/errors';
import { i18n } from '../../utils/i18n';
import { stopAll } from '../../utils/listeners';

const refusedWith = (outbox: Outbox, { kind, pollId }: Unsent): Unsent[] =>
  outbox.items.getState().filter((item) => item.refusal && item.kind === kind && item.pollId === pollId);

/** Says why a poll's votes, answers or messages were turned down. Text stays until its writer deletes it. */
export async function explainRejectedWrite(outbox: Outbox, refused: Unsent): Promise<void> {
  const { t } = i18n;
  const items = refusedWith(outbox, refused);
  const discard = (): void => items.forEach(({ id }) => outbox.discard(id));
  const title = t(`chat.refused.${refused.kind}`, { title: refused.pollTitle });
  const reason =
    refused.refusal === 'notFound'
      ? t('chat.refused.removed')
      : describeError(new AppError(refused.refusal ?? 'invalid'));
  if (refused.kind !== 'message') {
    await ask({ title, message: reason, choices: [], cancelLabel: t('chat.refused.ok') });
    return discard();
  }
  const text = items.flatMap((item) => (item.kind === 'message' ? item.text : [])).join('\n');
  const answer = await ask({
    title,
    message: reason,
    quote: text,
    choices: [
      { answer: 'copy', label: t('chat.refused.copy') },
      { answer: 'delete', label: t('general.delete'), variant: 'danger' },
    ],
    cancelLabel: t('chat.refused.keep'),
  });
  if (answer === 'delete') discard();
  if (answer === 'copy')
    await copyText(text, t('chat.refused.copied'), { label: t('general.delete'), onPress: discard });
}

/** Reports each refusal once in a run of the app, on any screen: its poll may no longer open. */
export function useRejectedWriteNotices(): void {
  const outbox = useOutbox();
  useEffect(() => {
    const told = new Set<string>();
    function tellNext(): void {
      const items = outbox.items.getState();
      const next = items.find(({ id }) => !told.has(id));
      // Waiting for the queue to empty lets one notice cover all that failed for one reason.
      if (!next || items.some(({ refusal }) => !refusal) || useFeedback.getState().question) return;
      for (const { id } of refusedWith(outbox, next)) told.add(id);
      void explainRejectedWrite(outbox, next);
    }
    // Deferred, since a question that replaces another clears the old one first.
    const soon = (): void => queueMicrotask(tellNext);
    const stops = [outbox.items.subscribe(soon), useFeedback.subscribe(soon)];
    return stopAll(stops);
  }, [outbox]);
}
