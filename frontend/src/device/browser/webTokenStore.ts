import type { Endpoint, Reply } from '@porchlight/common/contracts/endpoint';
import { READABLE_SESSION_COOKIE, signInApi } from '@porchlight/common/contracts/signIn';
import { SECOND } from '@porchlight/common/durations';
import axios from 'axios';
import pLimit from 'p-limit';
import type { TokenStore } from '../Device';

const KEY = 'sessionToken';

/** The token lives in web storage. The server's cookies only bring it back once a browser has cleared that. */
export function webTokenStore(serverUrl: string): TokenStore {
  // On a change of account, the old cookies must go before the new ones come.
  const inOrder = pLimit(1);
  const send = <E extends Endpoint>({ method, path }: E, token?: string): Promise<Reply<E>> =>
    inOrder(async () => {
      const headers = { authorization: token && `Bearer ${token}`, 'content-type': false };
      return (await axios<Reply<E>>(serverUrl + path, { method, headers, timeout: 10 * SECOND })).data;
    });

  /** What fails now is tried again at the next visit. */
  function backUp(token: string | null): void {
    if (token) void Promise.allSettled([send(signInApi.setCookie, token), navigator.storage?.persist()]);
  }

  async function clear(): Promise<void> {
    document.cookie = `${READABLE_SESSION_COOKIE}=; path=/; max-age=0`;
    localStorage.removeItem(KEY);
    send(signInApi.clearCookie).catch(() => undefined);
  }

  backUp(localStorage.getItem(KEY));
  return {
    clear,
    read: async () => localStorage.getItem(KEY),
    async write(token) {
      localStorage.setItem(KEY, token);
      backUp(token);
    },
    async restore() {
      if (!document.cookie.includes(`${READABLE_SESSION_COOKIE}=`)) return null;
      const { session } = await send(signInApi.restoreSession);
      if (!session) await clear();
      return session;
    },
  };
}
