import type { Device } from '../Device';
import { sentryReporter } from '../sentryReporter';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { webTokenVault } from './webTokenVault';

export function browserDevice(serverUrl: string): Device {
  return {
    serverUrl,
    tokenVault: webTokenVault,
    crashReporter: sentryReporter(),
    DateTimeInput: BrowserDateTimeInput,
  };
}
