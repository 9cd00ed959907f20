import type { SignOutScope } from '@porchlight/common/contracts/signIn';
import { useTranslation } from 'react-i18next';
import { confirm, showError } from '../../components/feedback';
import { useSession } from '../../contexts/session';
import { countUnsent } from '../../services/outbox/useOutbox';
import { endAllSessions, endSession } from '../../services/signOut';
import { countUnsentFlash } from '../../services/transfers/flashUploads';
import { i18n } from '../../utils/i18n';
import { countDraftsAtRisk } from '../posts/useDraftSync';
import { useForgetUser } from './useForgetUser';

/** Asks first, and names any work that exists only on this device. */
export async function confirmSignOut(userId: string, title: string, message: string): Promise<boolean> {
  const { t } = i18n;
  const [drafts, unsent, photos] = await Promise.all([
    countDraftsAtRisk(userId),
    countUnsent(userId),
    countUnsentFlash(userId),
  ]);
  const losses = [
    ...(drafts ? [t('signIn.out.drafts', { count: drafts })] : []),
    ...(unsent ? [t('signIn.out.unsent', { count: unsent })] : []),
    ...(photos ? [t('signIn.out.photos', { count: photos })] : []),
  ];
  return confirm({
    title,
    message: [...losses, message].join('\n\n'),
    action: t(losses.length ? 'signIn.out.anyway' : 'signIn.out.action'),
    danger: true,
  });
}

/** Signs out here without asking. It does not wait for the server, so it works offline too. */
export function useLeaveDevice(): () => Promise<void> {
  const { token } = useSession();
  const forgetUser = useForgetUser();
  return () => forgetUser().finally(() => void endSession(token).catch(() => undefined));
}

/** Asks first, and shows its own failure. */
export function useSignOut(): (where: SignOutScope) => Promise<void> {
  const { t } = useTranslation();
  const { userId } = useSession();
  const forgetUser = useForgetUser();
  const leaveDevice = useLeaveDevice();
  return async (where) => {
    try {
      if (!(await confirmSignOut(userId, t(`signIn.out.title.${where}`), t(`signIn.out.message.${where}`))))
        return;
      await (where === 'here' ? leaveDevice() : endAllSessions().then(forgetUser));
    } catch (error) {
      showError(error);
    }
  };
}
