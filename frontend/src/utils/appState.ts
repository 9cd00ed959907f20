import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import type { StopListening } from './listeners';

export function onAppState(listener: (state: AppStateStatus) => void): StopListening {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const onAppReturn = (listener: () => void): StopListening =>
  onAppState((state) => state === 'active' && listener());

/** Acts now, unless the app is in the background, and again each time that it comes into view. */
export function whenAppInView(act: () => void): StopListening {
  const actIfInView = (): void => void (AppState.currentState !== 'background' && act());
  actIfInView();
  return onAppState(actIfInView);
}

/** Whether the server can be reached, which is more than having a network. */
export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
