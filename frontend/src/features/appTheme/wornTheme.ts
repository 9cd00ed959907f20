import type { Look } from '@porchlight/common/contracts/look';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface WornTheme {
  /** Null follows the device between light and dark. */
  look: Look | null;
}

/** The app theme last worn here, kept on the device so that the first frame already has it. */
export const useWornTheme = create<WornTheme>()(
  persist((): WornTheme => ({ look: null }), {
    // public/ground.js reads this entry too.
    name: 'appTheme',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
