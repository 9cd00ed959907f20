import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Device } from '../Device';
import { sentryReporter } from '../sentryReporter';
import { phoneEditor } from './editor';
import { phoneFirstWeekday } from './firstWeekday';
import { phoneReminders } from './notices';
import { openPhoneSocket } from './openPhoneSocket';
import { phoneAppleSignIn } from './phoneAppleSignIn';
import { phoneCalendar } from './phoneCalendar';
import { PhoneDateTimeInput } from './PhoneDateTimeInput';
import { phoneFiles } from './phoneFiles';
import { phoneLinks } from './phoneLinks';
import { phonePhotos } from './phonePhotos';
import { phoneShare } from './phoneShare';
import { PhoneSwitch } from './PhoneSwitch';
import { secureTokenVault } from './secureTokenVault';
import { tintPhone } from './tintPhone';
import { guardReload, reloadOnZoneChange } from './zoneChange';

export function phoneDevice(): Device {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') throw new Error('Set PUBLIC_URL when building the phone app.');
  return {
    serverUrl,
    openSocket: openPhoneSocket,
    tokenVault: secureTokenVault,
    links: phoneLinks,
    photos: phonePhotos,
    files: phoneFiles,
    editor: phoneEditor,
    DateTimeInput: PhoneDateTimeInput,
    Switch: PhoneSwitch,
    firstWeekday: phoneFirstWeekday,
    tintSystem: tintPhone,
    guardUnload: guardReload,
    opensWebcal: Platform.OS === 'ios',
    share: phoneShare,
    appleSignIn: phoneAppleSignIn,
    calendar: phoneCalendar,
    reminders: phoneReminders,
    reloadOnZoneChange,
    crashReporter: sentryReporter(),
  };
}
