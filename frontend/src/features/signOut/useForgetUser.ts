import { Image } from 'expo-image';
import { useSession, useSessionState } from '../../contexts/session';
import { clearUserStorage } from '../../utils/userStorage';

/** Ends the session on this device, and wipes all that it holds of the user. */
export function useForgetUser(): () => Promise<void> {
  const { userId } = useSession();
  const { end } = useSessionState();
  return async () => {
    // The screens go first, so that none of them writes after the wipe.
    await end('signedOut');
    await Promise.all([clearUserStorage(userId), Image.clearMemoryCache(), Image.clearDiskCache()]);
  };
}
