import type { ErrorCode } from '@porchlight/common/contracts/errors';
import { inviteCode } from '@porchlight/common/contracts/groups';
import {
  signInApi,
  type AppleIdentity,
  type Proof,
  type SignedIn,
} from '@porchlight/common/contracts/signIn';
import { MINUTE } from '@porchlight/common/durations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { codeOf, Fault } from '../utils/faults';
import { translator } from '../utils/language';
import { call } from './api';
import { useArrival } from './arrival';

/** The ways in. Each throws a Fault when it is refused. */
interface SignIn {
  requestLink(email: string): Promise<void>;
  verify(proof: Proof): Promise<SignedIn>;
  appleSignIn(identity: AppleIdentity): Promise<SignedIn>;
}

/** Puts what still works in place of the server's plain "too fast". */
const explainLimit =
  (code: ErrorCode) =>
  (error: unknown): never => {
    throw codeOf(error) === 'tooFast' ? new Fault(code, 429) : error;
  };

export const signIn: SignIn = {
  requestLink(email) {
    // A mangled invite must not stand in the way of signing in.
    const waiting = inviteCode.safeParse(useArrival.getState().inviteCode).data;
    const body = { email, language: translator.language, inviteCode: waiting };
    // The server waits for the mail server, and says so if that fails.
    return call(signInApi.requestLink, { body }, { timeout: MINUTE }).catch(explainLimit('tooManyMails'));
  },
  verify: (body) =>
    call(signInApi.verify, { body }).catch(explainLimit('code' in body ? 'tooManyCodes' : 'tooFast')),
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
