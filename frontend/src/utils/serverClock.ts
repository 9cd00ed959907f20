import { MINUTE, SECOND } from '@porchlight/common/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const drift = create(
  persist(() => ({ offset: 0 }), { name: 'serverClock', storage: createJSONStorage(() => AsyncStorage) }),
);

/** The time by the server's clock, in milliseconds, whatever the device's own says. */
export const serverNow = (): number => Date.now() + drift.getState().offset;

export function noteServerTime(serverTime: string): void {
  const offset = Date.parse(serverTime) - Date.now();
  if (Math.abs(offset - drift.getState().offset) > SECOND) drift.setState({ offset });
}

/** The server's time, rounded down to `step`. The component draws again when that changes. */
export function useNow(step = MINUTE): number {
  const subscribe = useCallback((notify: () => void) => {
    const timer = setInterval(notify, SECOND);
    return () => clearInterval(timer);
  }, []);
  return useSyncExternalStore(subscribe, () => Math.floor(serverNow() / step) * step);
}
