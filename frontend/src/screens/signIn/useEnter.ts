import type { SignedIn } from '@porchlight/common/contracts/signIn';
import { useSessionState } from '../../contexts/session';
import { useArrival } from '../../services/arrival';

export function useEnter(): (signedIn: SignedIn) => Promise<void> {
  const { begin } = useSessionState();
  return ({ sessionToken, user, inviteCode }) => {
    if (inviteCode) useArrival.setState({ inviteCode });
    return begin({ token: sessionToken, userId: user.id });
  };
}
