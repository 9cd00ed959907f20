import type { ComponentType } from 'react';
import type { CrashReporter } from './crashReporter';
import type { DateTimeInputProps } from './dateTimeInput';
import type { PushReceiver } from './pushReceiver';
import type { TokenVault } from './tokenVault';

/** What the app needs from outside. An entry point builds it and hands it in. */
export interface Device {
  serverUrl: string;
  tokenVault: TokenVault;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  crashReporter?: CrashReporter;
  push?: PushReceiver;
}
