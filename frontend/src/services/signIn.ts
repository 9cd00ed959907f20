import { inviteCode } from '@porchlight/common/contracts/groups';
import {
  signInApi,
  type AppleIdentity,
  type Proof,
  type SignedIn,
} from '@porchlight/common/contracts/signIn';
import { MINUTE } from '@porchlight/common/durations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { translator } from '../utils/language';
import { call } from './api';
import { useArrival } from './arrival';

/** The ways in. Each throws a Fault when it is refused. */
interface SignIn {
  requestLink(email: string): Promise<void>;
  verify(proof: Proof): Promise<SignedIn>;
  appleSignIn(identity: AppleIdentity): Promise<SignedIn>;
}

export const signIn: SignIn = {
  requestLink(email) {
    // A mangled invite must not stand in the way of signing in.
    const waiting = inviteCode.safeParse(useArrival.getState().inviteCode).data;
    const body = { email, language: translator.language, inviteCode: waiting };
    // The server waits for the mail server, and says so if that fails.
    return call(signInApi.requestLink, { body }, { timeout: MINUTE });
  },
  verify: (body) => call(signInApi.verify, { body }),
  appleSignIn: (identity) => call(signInApi.apple, { body: { ...identity, language: translator.language } }),
};

export const useLinkPreview = (token: string): UseQueryResult<{ email: string }> =>
  useQuery({
    queryKey: ['signInLink', null, token],
    queryFn: () => call(signInApi.previewLink, { body: { token } }),
    meta: { memoryOnly: true },
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
