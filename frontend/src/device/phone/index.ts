import Constants from 'expo-constants';
import type { Device } from '../Device';
import { sentryReporter } from '../sentryReporter';
import { PhoneDateTimeInput } from './PhoneDateTimeInput';
import { secureTokenVault } from './secureTokenVault';

export function phoneDevice(): Device {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') throw new Error('Set PUBLIC_URL when building the phone app.');
  return {
    serverUrl,
    tokenVault: secureTokenVault,
    crashReporter: sentryReporter(),
    DateTimeInput: PhoneDateTimeInput,
  };
}
