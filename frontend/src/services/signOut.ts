import { signInApi } from '@porchlight/common/contracts/signIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useEffect } from 'react';
import { useOnline } from '../utils/appState';
import { codeOf, statusOf } from '../utils/errors';
import { call } from './client/api';

const ENDED_SESSION = 'endedSession/';

async function reportEndedSessions(): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (!key.startsWith(ENDED_SESSION)) continue;
    await call(signInApi.endSession, { body: { tokenHash: key.slice(ENDED_SESSION.length) } });
    await AsyncStorage.removeItem(key);
  }
}

/** Until the server has heard, the device keeps the token's hash, with which nobody can sign in. */
export async function endSession(token: string): Promise<void> {
  await AsyncStorage.setItem(
    ENDED_SESSION + (await digestStringAsync(CryptoDigestAlgorithm.SHA256, token)),
    '',
  );
  await reportEndedSessions();
}

/** After a lost reply it asks again, and then a refusal shows that the first request got through. */
export async function endAllSessions(): Promise<void> {
  const send = (): Promise<void> => call(signInApi.signOut, { body: { where: 'everywhere' } });
  await send().catch((lost: unknown) => {
    if (codeOf(lost) !== 'unreachable') throw lost;
    return send().catch((error: unknown) => {
      if (statusOf(error) !== 401) throw error;
    });
  });
}

export async function wasAccountDeleted(userId: string): Promise<boolean> {
  const idHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, userId);
  return (await call(signInApi.accountStatus, { body: { idHash } })).deleted;
}

/** Tells the server of sign-outs made offline. One that fails again waits for the next connection. */
export function useSignOutCatchUp(): void {
  const online = useOnline();
  useEffect(() => {
    if (online) reportEndedSessions().catch(() => undefined);
  }, [online]);
}
