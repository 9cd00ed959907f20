import type { ReactNode } from 'react';
import { usePush } from '../features/inbox/usePush';
import { useLiveUpdates } from '../services/socket/useLiveUpdates';

/** What runs for a signed-in user, whichever screen is open. */
export function BackgroundWork(): ReactNode {
  useLiveUpdates();
  usePush();
  return null;
}
