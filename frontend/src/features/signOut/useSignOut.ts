import type { SignOutScope } from '@porchlight/common/contracts/signIn';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback';
import { useSession } from '../../contexts/session';
import { revokeSessions } from '../../services/signIn';
import { describeFault } from '../../utils/faults';
import { confirmSignOut } from './confirmSignOut';
import { useForgetUser } from './useForgetUser';

/** Signs out here without asking. It works offline too, since the token is destroyed either way. */
export function useLeaveDevice(): () => Promise<void> {
  const forgetUser = useForgetUser();
  return () => {
    revokeSessions('here').catch(() => undefined);
    return forgetUser();
  };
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
      await (where === 'here' ? leaveDevice() : revokeSessions(where).then(forgetUser));
    } catch (error) {
      showToast(describeFault(error));
    }
  };
}
