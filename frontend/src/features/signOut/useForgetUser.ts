import { useDevice } from '../../contexts/device';
import { useSession, useSessionState } from '../../contexts/session';
import { clearUserStorage } from '../../utils/userStorage';

/** Ends the session on this device, and wipes all that it holds of the user. */
export function useForgetUser(): () => Promise<void> {
  const { userId } = useSession();
  const { links, photos } = useDevice();
  const { end } = useSessionState();
  return async () => {
    // The screens go first, so that none of them writes after the wipe.
    await end('signedOut');
    links.clearAddress?.();
    await Promise.all([clearUserStorage(userId), photos.forgetCopies(userId), photos.forgetSeen()]);
  };
}
