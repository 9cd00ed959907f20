import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode, type RefObject } from 'react';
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

/** Arming the guard draws its component a second time, which the form is spared. */
function Guard({ hasChanges, saved }: { hasChanges: boolean; saved: RefObject<boolean> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useUnloadGuard(() => hasChanges && !saved.current);
  usePreventRemove(hasChanges, async ({ data }) => {
    const leave = saved.current || (await confirmDiscard(t('general.discard.message')));
    if (leave) navigation.dispatch(data.action);
  });
  return null;
}

/** Asks before Back or a reload drops what was typed. Draw the guard, and allow leaving after a save. */
export function useDiscardGuard(hasChanges: boolean): [guard: ReactNode, allowLeaving: () => void] {
  const saved = useRef(false);
  return [<Guard hasChanges={hasChanges} saved={saved} />, () => (saved.current = true)];
}
