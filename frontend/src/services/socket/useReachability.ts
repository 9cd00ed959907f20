import { getHealth } from '@porchlight/common/contracts/health';
import { SECOND } from '@porchlight/common/durations';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Backoff } from '../../utils/Backoff';
import { useOnline } from '../../utils/online';
import { call } from '../api';
import { onChanceToConnect } from './onChanceToConnect';

const PROBE_TIMEOUT = 8 * SECOND;

/** Every call notes whether the server answered, so making one is all that a probe has to do. */
const probe = (signal: AbortSignal): Promise<unknown> =>
  call(getHealth, undefined, { signal, timeout: PROBE_TIMEOUT }).catch(() => undefined);

/** Keeps the online state true, signed in or not: while offline, it keeps asking whether the server is back. */
export function useReachability(): void {
  const online = useOnline();
  useEffect(() => {
    const probing = new AbortController();
    const retries = new Backoff();
    async function probeUntilAnswered(): Promise<void> {
      await probe(probing.signal);
      if (!probing.signal.aborted && !onlineManager.isOnline()) retries.schedule(probeUntilAnswered);
    }
    if (!online) retries.schedule(probeUntilAnswered);
    const stopWatching = onChanceToConnect(probeUntilAnswered);
    return () => {
      stopWatching();
      retries.reset();
      probing.abort();
    };
  }, [online]);
}
