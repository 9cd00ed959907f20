import type { Device } from '../Device';
import { sentryReporter } from '../sentryReporter';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { tintBrowser } from './tintBrowser';
import { webTokenVault } from './webTokenVault';

export function browserDevice(serverUrl: string): Device {
  return {
    serverUrl,
    tintSystem: tintBrowser,
    tokenVault: webTokenVault,
    crashReporter: sentryReporter(),
    DateTimeInput: BrowserDateTimeInput,
  };
}
