import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useBrowserBack } from '../../components/useWebPage';

/** While the caller is mounted, Back in a browser or on Android closes it and not the screen. */
export function useBackToClose(onBack: () => void): void {
  const isOnTop = useIsFocused();
  useBrowserBack(onBack, isOnTop);
  const close = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isOnTop) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [isOnTop]);
}
