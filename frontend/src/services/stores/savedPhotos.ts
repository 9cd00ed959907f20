import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useSession } from '../../contexts/session';
import { userKey } from '../../utils/userStorage';

const MAX_ENTRIES = 3000;

/** The media ids that the signed-in user has saved on this device, oldest first. */
export const useSavedPhotos = create<{ ids: ReadonlySet<string> }>(() => ({ ids: new Set() }));

export const useIsSaved = (mediaId: string): boolean => useSavedPhotos(({ ids }) => ids.has(mediaId));

export function noteSaved(mediaId: string): void {
  useSavedPhotos.setState(({ ids }) => ({ ids: new Set([...ids, mediaId].slice(-MAX_ENTRIES)) }));
}

/** Keeps the marks on the device for as long as their user is signed in. */
export function useStoredSavedMarks(): void {
  const key = userKey(useSession().userId, 'savedPhotos');
  useEffect(() => {
    let isSignedIn = true;
    // On a full device, the marks last until the app closes.
    const stopStoring = useSavedPhotos.subscribe(
      ({ ids }) => void AsyncStorage.setItem(key, [...ids].join()).catch(() => undefined),
    );
    void AsyncStorage.getItem(key).then((stored) => {
      if (stored && isSignedIn) useSavedPhotos.setState({ ids: new Set(stored.split(',')) });
    });
    return () => {
      isSignedIn = false;
      stopStoring();
      useSavedPhotos.setState(useSavedPhotos.getInitialState());
    };
  }, [key]);
}
