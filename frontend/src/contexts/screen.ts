import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { createContext } from 'react';

interface ScreenPlace {
  navigation?: NavigationProp<ParamListBase>;
  hasTabBar?: boolean;
}

/** Where a screen stands. It is empty at sign-in, which thus loads without React Navigation. */
export const ScreenPlaceProvider = createContext<ScreenPlace>({});
