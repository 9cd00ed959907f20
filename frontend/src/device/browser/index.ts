import type { Device } from '../Device';
import { sentryReporter } from '../sentryReporter';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { BrowserSwitch } from './BrowserSwitch';
import { browserFiles } from './browserFiles';
import { browserPhotos } from './browserPhotos';
import { tintBrowser } from './tintBrowser';
import { openBrowserSocket } from './openBrowserSocket';
import { browserEditor } from './editor';
import { webTokenVault } from './webTokenVault';
import { browserFirstWeekday } from './firstWeekday';
import { browserLinks } from './browserLinks';
import { browserPage } from './browserPage';
import { answerChoiceKey } from './choiceKeys';
import { browserShare } from './browserShare';

export function browserDevice(serverUrl: string): Device {
  document.addEventListener('keydown', answerChoiceKey);
  return {
    serverUrl,
    tintSystem: tintBrowser,
    openSocket: openBrowserSocket,
    tokenVault: webTokenVault,
    photos: browserPhotos,
    links: browserLinks,
    webPage: browserPage,
    share: browserShare,
    firstWeekday: browserFirstWeekday,
    files: browserFiles,
    crashReporter: sentryReporter(),
    editor: browserEditor,
    Switch: BrowserSwitch,
    DateTimeInput: BrowserDateTimeInput,
  };
}
