import { create } from 'zustand';

/** The limit that the user met, or `settings` when they came to look. */
export type PremiumReason = 'themes' | 'search' | 'profiles' | 'flash' | 'settings';

interface PaywallState {
  open: boolean;
  reason: PremiumReason;
  settle?(isPremium: boolean): void;
}

export const usePaywall = create<PaywallState>(() => ({ open: false, reason: 'settings' }));

/**
 * Opens the paywall. Once it has gone, gives true if the user has premium, so the caller can carry on.
 * An iPhone shows one sheet at a time, so call it with no other open.
 */
export function openPaywall(reason: PremiumReason): Promise<boolean> {
  usePaywall.getState().settle?.(false);
  return new Promise((settle) => usePaywall.setState({ open: true, reason, settle }));
}
