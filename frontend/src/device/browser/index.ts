import type { Device } from '../Device';
import { sentryReporter } from '../sentryReporter';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFiles } from './browserFiles';
import { tintBrowser } from './tintBrowser';
import { openBrowserSocket } from './openBrowserSocket';
import { browserEditor } from './editor';
import { webTokenVault } from './webTokenVault';
import { browserFirstWeekday } from './firstWeekday';

export function browserDevice(serverUrl: string): Device {
  return {
    serverUrl,
    tintSystem: tintBrowser,
    openSocket: openBrowserSocket,
    tokenVault: webTokenVault,
    firstWeekday: browserFirstWeekday,
    files: browserFiles,
    crashReporter: sentryReporter(),
    editor: browserEditor,
    DateTimeInput: BrowserDateTimeInput,
  };
}
