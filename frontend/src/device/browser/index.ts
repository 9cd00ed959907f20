import type { Device } from '../Device';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { webTokenVault } from './webTokenVault';

export function browserDevice(serverUrl: string): Device {
  return {
    serverUrl,
    tokenVault: webTokenVault,
    DateTimeInput: BrowserDateTimeInput,
  };
}
