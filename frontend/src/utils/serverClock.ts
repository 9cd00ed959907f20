import { MINUTE, SECOND } from '@porchlight/common/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const drift = create(
  persist(() => ({ offset: 0 }), { name: 'serverClock', storage: createJSONStorage(() => AsyncStorage) }),
);

/** The time by the server's clock, in milliseconds, whatever the device's own says. */
export const serverNow = (): number => Date.now() + drift.getState().offset;

let lastStamp = 0;

/** The time of something that I do. It never runs backwards when the clock is corrected, so my later vote wins. */
export function stampNow(earliest = 0): string {
  lastStamp = Math.max(lastStamp + 1, serverNow(), earliest);
  return new Date(lastStamp).toISOString();
}

export function noteServerTime(serverTime: string): void {
  const offset = Date.parse(serverTime) - Date.now();
  if (Math.abs(offset - drift.getState().offset) > SECOND) drift.setState({ offset });
}

function everySecond(notify: () => void): () => void {
  const timer = setInterval(notify, SECOND);
  return () => clearInterval(timer);
}

/** The server's time, rounded down to `step`. The component draws again when that changes. */
export function useNow(step = MINUTE): number {
  return useSyncExternalStore(everySecond, () => Math.floor(serverNow() / step) * step);
}
