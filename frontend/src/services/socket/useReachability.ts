import { getHealth } from '@porchlight/common/contracts/health';
import { SECOND } from '@porchlight/common/durations';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onAppReturn, useOnline } from '../../utils/appState';
import { Backoff } from '../../utils/Backoff';
import { stopAll, type StopListening } from '../../utils/listeners';
import { call } from '../client/api';

// Its own probe calls an outside host. Only our server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the app comes to the front or the network changes. */
export function onConnectivityHint(listener: () => void): StopListening {
  let known: string | undefined;
  const stopWatchingNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (known !== undefined && network !== known) listener();
    known = network;
  });
  return stopAll([stopWatchingNetwork, onAppReturn(listener)]);
}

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
    const stopWatching = onConnectivityHint(probeUntilAnswered);
    return () => {
      stopWatching();
      retries.reset();
      probing.abort();
    };
  }, [online]);
}
