import type { SignedIn } from '@porchlight/common/contracts/signIn';
import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { DateTimeInputProps } from './dateTimeInput';
import type { Files } from './files';
import type { EditorHost } from './editor';
import type { Photos } from './photos';
import type { PushReceiver } from './pushReceiver';
import type { TintSystem } from './tintSystem';
import type { OpenSocket } from './socket';
import type { TokenVault } from './tokenVault';
import type { DeviceCalendar } from './deviceCalendar';
import type { Reminders } from './reminders';
import type { AppleSignIn } from './appleSignIn';
import type { Links } from './links';
import type { SwitchProps } from './switch';
import type { WebPage } from './webPage';

/** What the app needs from outside. An entry point builds it and hands it in. */
export interface Device {
  serverUrl: string;
  openSocket: OpenSocket;
  tokenVault: TokenVault;
  photos: Photos;
  links: Links;
  webPage?: WebPage;
  /** Opens the system's share sheet. Some browsers have none. */
  share?(text: string): Promise<void>;
  appleSignIn?: AppleSignIn;
  /** Further ways in, drawn below the sign-in form. */
  OtherSignIn?: ComponentType<{ onSignedIn(signedIn: SignedIn): Promise<void> }>;
  /** The day that weeks start on here, from 0 for Sunday. */
  firstWeekday(): number;
  calendar?: DeviceCalendar;
  files: Files;
  reminders?: Reminders;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  Switch: ComponentType<SwitchProps>;
  tintSystem: TintSystem;
  /** Without it, the paywall says that purchases are not available. */
  billingFor?(userId: string): Billing;
  editor: EditorHost;
  crashReporter?: CrashReporter;
  push?: PushReceiver;
}
