import { useIsFocused } from '@react-navigation/native';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useBrowserBack } from '../../components/useWebPage';

/** While the caller is mounted, Back in a browser or on Android closes it and not the screen. */
export function useBackToClose(onBack: () => void): void {
  const isOnTop = useIsFocused();
  useBrowserBack(onBack, isOnTop);
  useAndroidBack(onBack, isOnTop);
}
