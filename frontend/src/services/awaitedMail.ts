import { signInLimits } from '@porchlight/common/contracts/signIn';
import { MINUTE } from '@porchlight/common/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { linkedScreenPath } from './arrival';

interface Awaited {
  mail?: {
    email: string;
    sentAt: number;
    /** The screen that its reader came for. The mailed link does not name it. */
    screenPath?: string;
  };
}

const stillWorks = ({ mail }: Awaited = {}): boolean =>
  !!mail && Date.now() - mail.sentAt < signInLimits.minutes * MINUTE;

/** The sign-in mail asked for here. It is stored, since a phone may close the app or tab while its user reads it. */
export const useAwaitedMail = create<Awaited>()(
  persist((): Awaited => ({}), {
    name: 'awaitedMail',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, present) => (stillWorks(stored as Awaited) ? (stored as Awaited) : present),
  }),
);

export function awaitMail(email: string): void {
  useAwaitedMail.setState({ mail: { email, sentAt: Date.now(), screenPath: linkedScreenPath() } });
}

export function stopAwaitingMail(): void {
  useAwaitedMail.setState({ mail: undefined });
}
