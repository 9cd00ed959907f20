import type { ReactNode } from 'react';
import { usePush } from '../features/inbox/usePush';
import { useAppThemeSync } from '../features/appTheme/useAppThemeSync';
import { Paywall } from '../features/paywall/Paywall';
import { usePurchaseCatchUp } from '../services/premium';
import { useLiveUpdates } from '../services/socket/useLiveUpdates';

/** What runs for a signed-in user, whichever screen is open. */
export function BackgroundWork(): ReactNode {
  useAppThemeSync();
  usePurchaseCatchUp();
  useLiveUpdates();
  usePush();
  return <Paywall />;
}
