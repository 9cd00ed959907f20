import type { User } from '@porchlight/common/contracts/me';
import type { ReactNode } from 'react';
import { Overlay } from '../../components/Overlay';
import { useWords } from '../../contexts/words';
import { confirmSignOut } from '../../features/signOut/confirmSignOut';
import { useLeaveDevice } from '../../features/signOut/useSignOut';
import { useArrival, useDropArrival } from '../../services/arrival';
import { LinkScreen } from './LinkScreen';

/** A sign-in link opened while someone is signed in. What they were doing stays as it was beneath. */
export function LinkOverApp({ user }: { user: User }): ReactNode {
  const { t } = useWords();
  const { signInToken } = useArrival();
  const drop = useDropArrival('signInToken');
  const leave = useLeaveDevice();
  if (!signInToken) return null;
  const agreesToLeave = (): Promise<boolean> =>
    confirmSignOut(user.id, t('signIn.out.title.here'), t('signIn.link.switches'));
  return (
    <Overlay label={t('signIn.signIn')} onRequestClose={drop}>
      <LinkScreen key={signInToken} token={signInToken} occupant={{ user, agreesToLeave, leave }} />
    </Overlay>
  );
}
