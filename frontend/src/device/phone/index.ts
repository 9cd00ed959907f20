import Constants from 'expo-constants';
import { getCalendars, Weekday } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform, Share } from 'react-native';
import { mapSearchUrls, type Device, type SetSystemColours, type TokenStore } from '../Device';
import { sentryReporter } from '../sentryReporter';
import { phoneReminders } from './notices';
import { openPhoneSocket } from './openPhoneSocket';
import { phoneAppleSignIn } from './phoneAppleSignIn';
import { phoneCalendar } from './phoneCalendar';
import { PhoneDateTimeInput } from './PhoneDateTimeInput';
import { phoneEditor } from './phoneEditor';
import { phoneFiles } from './phoneFiles';
import { phoneLinks } from './phoneLinks';
import { phonePhotos } from './phonePhotos';
import { guardReload, reloadOnZoneChange } from './zoneChange';

const KEY = 'sessionToken';

export const secureTokenStore: TokenStore = {
  read: () => getItemAsync(KEY),
  // iOS starts the app when a background upload ends. On a locked phone, it would then open signed out.
  write: (token) => setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK }),
  clear: () => deleteItemAsync(KEY),
};

export const setPhoneColours: SetSystemColours = (ground, scheme) => {
  // Keyboards, date pickers and share sheets follow this.
  Appearance.setColorScheme(scheme ?? 'unspecified');
  if (Platform.OS === 'android') NavigationBar.setStyle('auto');
  void setBackgroundColorAsync(ground);
};

export async function phoneShare(message: string): Promise<void> {
  await Share.share({ message });
}

export const phoneFirstWeekday = (): number =>
  (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;

export function phoneDevice(): Device {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') throw new Error('Set PUBLIC_URL when building the phone app.');
  return {
    serverUrl,
    openSocket: openPhoneSocket,
    tokenStore: secureTokenStore,
    links: phoneLinks,
    photos: phonePhotos,
    files: phoneFiles,
    editor: phoneEditor,
    DateTimeInput: PhoneDateTimeInput,
    firstWeekday: phoneFirstWeekday,
    setSystemColours: setPhoneColours,
    guardUnload: guardReload,
    opensWebcal: Platform.OS === 'ios',
    mapSearchUrl: Platform.OS === 'ios' ? mapSearchUrls.apple : mapSearchUrls.android,
    share: phoneShare,
    appleSignIn: phoneAppleSignIn,
    calendar: phoneCalendar,
    reminders: phoneReminders,
    reloadOnZoneChange,
    crashReporter: sentryReporter(),
  };
}
