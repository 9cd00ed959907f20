import type { SignedIn } from '@porchlight/common/contracts/signIn';
import { useSessionState } from '../../contexts/session';
import { stopAwaitingMail } from '../../services/signIn';
import { usePendingLink } from '../../services/stores/pendingLink';

export function useCompleteSignIn(): (signedIn: SignedIn) => Promise<void> {
  const { begin } = useSessionState();
  return ({ sessionToken, user, inviteCode }) => {
    if (inviteCode) usePendingLink.setState({ inviteCode });
    return begin({ token: sessionToken, userId: user.id }).then(stopAwaitingMail);
  };
}
