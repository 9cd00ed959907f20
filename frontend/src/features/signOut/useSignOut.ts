import type { SignOutScope } from '@porchlight/common/contracts/signIn';
import { showFault } from '../../components/feedback';
import { useSession } from '../../contexts/session';
import { useWords } from '../../contexts/words';
import { endAllSessions, endSession } from '../../services/signOut';
import { confirmSignOut } from './confirmSignOut';
import { useForgetUser } from './useForgetUser';

/** Signs out here without asking. It does not wait for the server, so it works offline too. */
export function useLeaveDevice(): () => Promise<void> {
  const { token } = useSession();
  const forgetUser = useForgetUser();
  return () => forgetUser().finally(() => void endSession(token).catch(() => undefined));
}

/** Asks first, and shows its own failure. */
export function useSignOut(): (where: SignOutScope) => Promise<void> {
  const { t } = useWords();
  const { userId } = useSession();
  const forgetUser = useForgetUser();
  const leaveDevice = useLeaveDevice();
  return async (where) => {
    try {
      if (!(await confirmSignOut(userId, t(`signIn.out.title.${where}`), t(`signIn.out.message.${where}`))))
        return;
      await (where === 'here' ? leaveDevice() : endAllSessions().then(forgetUser));
    } catch (error) {
      showFault(error);
    }
  };
}
