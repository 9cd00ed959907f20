import { realtimeProtocol } from '@porchlight/common/contracts/realtime';
import Constants from 'expo-constants';
import { deviceLocale } from '../../utils/dates';
import { mapSearchUrls, type Device, type Links, type OpenSocket } from '../Device';
import { sentryReporter } from '../sentryReporter';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserEditor } from './browserEditor';
import { browserFiles } from './browserFiles';
import { browserPage, guardUnload, setBrowserColours } from './browserPage';
import { browserPhotos } from './browserPhotos';
import { browserShare } from './browserShare';
import { handleChoiceKey } from './choiceKeys';
import { fitAboveKeyboard } from './fitAboveKeyboard';
import { trackHistory } from './pageHistory';
import { webTokenStore } from './webTokenStore';

/** Browsers have this as a method, as a property or not at all. Its days run from 1 for Monday to 7. */
interface WeekFacts {
  getWeekInfo?(): { firstDay: number };
  weekInfo?: { firstDay: number };
}

const MONDAY = 1;

const locale = new Intl.Locale(deviceLocale()) as WeekFacts;
const firstDay = (locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? MONDAY;

const browserFirstWeekday = (): number => firstDay % 7;

const openBrowserSocket: OpenSocket = (url, token) => new WebSocket(url, [realtimeProtocol, token]);

const browserLinks: Links = {
  listen(onLink) {
    const report = (): void => onLink(location.href);
    report();
    addEventListener('hashchange', report);
    return () => removeEventListener('hashchange', report);
  },
  clearAddress: () => history.replaceState(history.state, '', '/app/'),
  openInApp: (path) => location.assign(`${Constants.expoConfig?.scheme}:/${path}`),
};

function mapSearchUrlFor(userAgent: string): string {
  if (userAgent.includes('Android')) return mapSearchUrls.android;
  return userAgent.includes('Mac OS X') ? mapSearchUrls.apple : mapSearchUrls.web;
}

export function browserDevice(serverUrl: string): Device {
  document.addEventListener('keydown', handleChoiceKey, true);
  trackHistory();
  fitAboveKeyboard();
  return {
    serverUrl,
    openSocket: openBrowserSocket,
    tokenStore: webTokenStore(serverUrl),
    links: browserLinks,
    photos: browserPhotos,
    files: browserFiles,
    editor: browserEditor,
    DateTimeInput: BrowserDateTimeInput,
    firstWeekday: browserFirstWeekday,
    setSystemColours: setBrowserColours,
    guardUnload,
    opensWebcal: !navigator.userAgent.includes('Android'),
    mapSearchUrl: mapSearchUrlFor(navigator.userAgent),
    share: browserShare,
    webPage: browserPage,
    crashReporter: sentryReporter(),
  };
}
