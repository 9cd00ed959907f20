import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/feedback';
import { useUnloadGuard } from '../../components/useWebPage';
import { i18n } from '../../utils/i18n';

export function confirmDiscard(message: string): Promise<boolean> {
  const { t } = i18n;
  return confirm({
    title: t('general.discard.title'),
    message,
    action: t('general.discard.leave'),
    cancelLabel: t('general.discard.stay'),
    danger: true,
  });
}

/** Asks before Back or a reload drops what was typed. Set `mayLeave` after a save. */
export function useDiscardGuard(hasChanges: boolean, mayLeave: RefObject<boolean>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useUnloadGuard(() => hasChanges && !mayLeave.current);
  usePreventRemove(hasChanges, async ({ data }) => {
    const leave = mayLeave.current || (await confirmDiscard(t('general.discard.message')));
    if (leave) navigation.dispatch(data.action);
  });
}
