import { signInApi } from '@porchlight/common/contracts/signIn';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { useEffect } from 'react';
import { useOnline } from '../utils/online';
import { call } from './api';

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

export const endAllSessions = (): Promise<void> => call(signInApi.signOut, { body: { where: 'everywhere' } });

/** Tells the server of sign-outs made offline. One that fails again waits for the next connection. */
export function useSignOutCatchUp(): void {
  const online = useOnline();
  useEffect(() => {
    if (online) reportEndedSessions().catch(() => undefined);
  }, [online]);
}
