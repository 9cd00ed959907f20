import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { forgetLatestLink, usePendingLink } from '../services/stores/pendingLink';

/** Goes on to the screen that someone came for, when they had to sign in by a mailed link on the way. */
export function useInterruptedLink(): void {
  const linkTo = useLinkTo();
  useEffect(() => {
    const { interruptedPath } = usePendingLink.getState();
    if (!interruptedPath) return;
    usePendingLink.setState({ interruptedPath: undefined });
    linkTo(interruptedPath);
  }, [linkTo]);
  // Whoever signs in next did not come by this user's link.
  useEffect(() => forgetLatestLink, []);
}
