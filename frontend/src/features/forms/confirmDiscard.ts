import { confirm } from '../../components/feedback';
import { translator } from '../../utils/language';

export function confirmDiscard(message: string): Promise<boolean> {
  const { t } = translator;
  return confirm({
    title: t('general.discard.title'),
    message,
    action: t('general.discard.leave'),
    cancelLabel: t('general.discard.stay'),
    danger: true,
  });
}
