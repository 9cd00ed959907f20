import { inviteCodeIn, screenPathIn, signInTokenIn } from '@porchlight/common/rules/links';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useDevice } from '../../contexts/device';

interface PendingLink {
  signInToken?: string;
  inviteCode?: string;
  /** The screen that was wanted before a sign-in link took its place. */
  interruptedPath?: string;
}

/** What a link brought that has not been dealt with. An invite waits through sign-in and restarts. */
export const usePendingLink = create<PendingLink>()(
  persist((): PendingLink => ({}), {
    name: 'waitingInvite',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ inviteCode }) => ({ inviteCode }),
    merge: (stored, present) => ({ ...(stored as PendingLink), ...present }),
  }),
);

let latestLink = '';

export const getLatestLink = (): string => latestLink;

export const linkedScreenPath = (): string | undefined => screenPathIn(latestLink);

export function forgetLatestLink(): void {
  latestLink = '';
}

export function noteLink(link: string): void {
  const [signInToken, inviteCode] = [signInTokenIn(link), inviteCodeIn(link)];
  latestLink = link;
  if (signInToken) usePendingLink.setState({ signInToken });
  if (inviteCode) usePendingLink.setState({ inviteCode });
}

export function useClearPendingLink(part: keyof PendingLink): () => void {
  const { links } = useDevice();
  return () => {
    if (!usePendingLink.getState()[part]) return;
    links.clearAddress?.();
    usePendingLink.setState({ [part]: undefined });
  };
}
