import type { Device } from '../Device';
import { sentryReporter } from '../sentryReporter';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFiles } from './browserFiles';
import { BrowserGlyph } from './BrowserGlyph';
import { browserLinks } from './browserLinks';
import { browserPage, guardUnload } from './browserPage';
import { browserPhotos } from './browserPhotos';
import { browserShare } from './browserShare';
import { BrowserSwitch } from './BrowserSwitch';
import { BrowserTapTarget } from './BrowserTapTarget';
import { answerChoiceKey } from './choiceKeys';
import { clickOnLifting } from './clickOnLifting';
import { browserEditor } from './editor';
import { browserFirstWeekday } from './firstWeekday';
import { fitAboveKeyboard } from './fitAboveKeyboard';
import { openBrowserSocket } from './openBrowserSocket';
import { trackHistory } from './pageHistory';
import { tintBrowser } from './tintBrowser';
import { webTokenVault } from './webTokenVault';

export function browserDevice(serverUrl: string): Device {
  document.addEventListener('keydown', answerChoiceKey);
  clickOnLifting();
  trackHistory();
  fitAboveKeyboard();
  return {
    serverUrl,
    openSocket: openBrowserSocket,
    tokenVault: webTokenVault(serverUrl),
    links: browserLinks,
    photos: browserPhotos,
    files: browserFiles,
    editor: browserEditor,
    DateTimeInput: BrowserDateTimeInput,
    Switch: BrowserSwitch,
    firstWeekday: browserFirstWeekday,
    tintSystem: tintBrowser,
    guardUnload,
    opensWebcal: !navigator.userAgent.includes('Android'),
    share: browserShare,
    webPage: browserPage,
    quickParts: { TapTarget: BrowserTapTarget, Glyph: BrowserGlyph },
    crashReporter: sentryReporter(),
  };
}
