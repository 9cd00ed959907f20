import type { SignedIn } from '@porchlight/common/contracts/signIn';
import { useSessionState } from '../../contexts/session';
import { useArrival } from '../../services/arrival';
import { stopAwaitingMail } from '../../services/awaitedMail';

export function useEnter(): (signedIn: SignedIn) => Promise<void> {
  const { begin } = useSessionState();
  return ({ sessionToken, user, inviteCode }) => {
    if (inviteCode) useArrival.setState({ inviteCode });
    return begin({ token: sessionToken, userId: user.id }).then(stopAwaitingMail);
  };
}
