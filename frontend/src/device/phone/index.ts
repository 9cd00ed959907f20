import Constants from 'expo-constants';
import type { Device } from '../Device';
import { sentryReporter } from '../sentryReporter';
import { openPhoneSocket } from './openPhoneSocket';
import { phoneEditor } from './editor';
import { PhoneDateTimeInput } from './PhoneDateTimeInput';
import { PhoneSwitch } from './PhoneSwitch';
import { phoneFiles } from './phoneFiles';
import { phonePhotos } from './phonePhotos';
import { secureTokenVault } from './secureTokenVault';
import { tintPhone } from './tintPhone';
import { phoneFirstWeekday } from './firstWeekday';
import { phoneReminders } from './notices';
import { phoneCalendar } from './phoneCalendar';
import { phoneAppleSignIn } from './phoneAppleSignIn';
import { phoneLinks } from './phoneLinks';
import { phoneShare } from './phoneShare';

export function phoneDevice(): Device {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') throw new Error('Set PUBLIC_URL when building the phone app.');
  return {
    serverUrl,
    tintSystem: tintPhone,
    openSocket: openPhoneSocket,
    tokenVault: secureTokenVault,
    photos: phonePhotos,
    links: phoneLinks,
    share: phoneShare,
    appleSignIn: phoneAppleSignIn,
    firstWeekday: phoneFirstWeekday,
    files: phoneFiles,
    calendar: phoneCalendar,
    reminders: phoneReminders,
    crashReporter: sentryReporter(),
    editor: phoneEditor,
    Switch: PhoneSwitch,
    DateTimeInput: PhoneDateTimeInput,
  };
}
