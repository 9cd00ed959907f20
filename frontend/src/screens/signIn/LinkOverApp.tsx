import type { User } from '@porchlight/common/contracts/me';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Overlay } from '../../components/Overlay';
import { confirmSignOut, useLeaveDevice } from '../../features/account/useSignOut';
import { useClearPendingLink, usePendingLink } from '../../services/stores/pendingLink';
import { LinkScreen } from './LinkScreen';

/** A sign-in link opened while someone is signed in. What they were doing stays as it was beneath. */
export function LinkOverApp({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { signInToken } = usePendingLink();
  const drop = useClearPendingLink('signInToken');
  const leave = useLeaveDevice();
  if (!signInToken) return null;
  const agreesToLeave = (): Promise<boolean> =>
    confirmSignOut(user.id, t('signIn.out.title.here'), t('signIn.link.switches'));
  return (
    <Overlay label={t('signIn.signIn')} onRequestClose={drop}>
      <LinkScreen key={signInToken} token={signInToken} currentUser={{ user, agreesToLeave, leave }} />
    </Overlay>
  );
}
