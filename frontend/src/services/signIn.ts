import type { ErrorCode } from '@porchlight/common/contracts/errors';
import { groupsApi, inviteCode } from '@porchlight/common/contracts/groups';
import {
  signInApi,
  signInLimits,
  type AppleIdentity,
  type Proof,
  type SignedIn,
} from '@porchlight/common/contracts/signIn';
import { MINUTE } from '@porchlight/common/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { AppError, codeOf } from '../utils/errors';
import { i18n } from '../utils/i18n';
import { call } from './client/api';
import { linkedScreenPath, usePendingLink } from './stores/pendingLink';

/** The ways in. Each throws an AppError when it is refused. */
interface SignIn {
  requestLink(email: string): Promise<void>;
  verify(proof: Proof): Promise<SignedIn>;
  appleSignIn(identity: AppleIdentity): Promise<SignedIn>;
}

/** Puts what still works in place of the server's plain "too fast". */
const explainLimit =
  (code: ErrorCode) =>
  (error: unknown): never => {
    throw codeOf(error) === 'tooFast' ? new AppError(code, 429) : error;
  };

export const signIn: SignIn = {
  requestLink(email) {
    // A mangled invite must not stand in the way of signing in.
    const waiting = inviteCode.safeParse(usePendingLink.getState().inviteCode).data;
    const body = { email, language: i18n.language, inviteCode: waiting };
    // The server waits for the mail server, and says so if that fails.
    return call(signInApi.requestLink, { body }, { timeout: MINUTE }).catch(explainLimit('tooManyMails'));
  },
  verify(proof) {
    const { retryKey = randomUUID() } = useAwaitedMail.getState();
    useAwaitedMail.setState({ retryKey });
    return call(signInApi.verify, { body: { ...proof, retryKey } }).catch(
      explainLimit('code' in proof ? 'tooManyCodes' : 'tooFast'),
    );
  },
  appleSignIn: (identity) => call(signInApi.apple, { body: { ...identity, language: i18n.language } }),
};

export const useLinkPreview = (token: string): UseQueryResult<{ email: string }> =>
  useQuery({
    queryKey: ['signInLink', null, token],
    queryFn: () =>
      call(signInApi.previewLink, { body: { token, retryKey: useAwaitedMail.getState().retryKey } }),
    meta: { memoryOnly: true },
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

/** Asked once, since each wrong code counts as a guess. */
export const useInvitingGroup = (code: string): UseQueryResult<{ name: string; colour: string }> =>
  useQuery({
    queryKey: ['invitingGroup', null, code],
    queryFn: () => call(groupsApi.nameInvite, { body: { inviteCode: code } }),
    meta: { memoryOnly: true },
    refetchOnWindowFocus: false,
    retryOnMount: false,
  });

interface Awaited {
  mail?: {
    email: string;
    sentAt: number;
    /** The screen that its reader came for. The mailed link does not name it. */
    screenPath?: string;
  };
  /** Lets this device use a code or link again when the reply was lost. */
  retryKey?: string;
}

const stillWorks = ({ mail }: Awaited = {}): boolean =>
  !!mail && Date.now() - mail.sentAt < signInLimits.minutes * MINUTE;

/** The sign-in mail asked for here. It is stored, since a phone may close the app or tab while its user reads it. */
export const useAwaitedMail = create<Awaited>()(
  persist((): Awaited => ({}), {
    name: 'awaitedMail',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, present) =>
      stillWorks(stored as Awaited)
        ? (stored as Awaited)
        : { retryKey: (stored as Awaited | undefined)?.retryKey, ...present },
  }),
);

export function awaitMail(email: string): void {
  useAwaitedMail.setState({ mail: { email, sentAt: Date.now(), screenPath: linkedScreenPath() } });
}

export function stopAwaitingMail(): void {
  useAwaitedMail.setState({ mail: undefined, retryKey: undefined });
}
