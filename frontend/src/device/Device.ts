import type { SignedIn } from '@porchlight/common/contracts/signIn';
import type { ComponentType } from 'react';
import type { AppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { DateTimeInputProps } from './dateTimeInput';
import type { DeviceCalendar } from './deviceCalendar';
import type { EditorHost } from './editor';
import type { Files } from './files';
import type { Links } from './links';
import type { Photos } from './photos';
import type { PushReceiver } from './pushReceiver';
import type { QuickParts } from './quickParts';
import type { Reminders } from './reminders';
import type { OpenSocket } from './socket';
import type { SwitchProps } from './switch';
import type { TintSystem } from './tintSystem';
import type { TokenVault } from './tokenVault';
import type { WebPage } from './webPage';

/** Phones and browsers both have these. */
interface Essentials {
  serverUrl: string;
  openSocket: OpenSocket;
  tokenVault: TokenVault;
  links: Links;
  photos: Photos;
  files: Files;
  editor: EditorHost;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  Switch: ComponentType<SwitchProps>;
  /** The day that weeks start on here, from 0 for Sunday. */
  firstWeekday(): number;
  tintSystem: TintSystem;
  /** Has the device ask before a reload, or closing a tab, would lose something. Gives a way to stop. */
  guardUnload(wouldLose: () => boolean): () => void;
  /** Android has no app for `webcal:` addresses. */
  opensWebcal: boolean;
}

/** Where one is missing, the screen says so or leaves its control out. */
interface PlatformExtras {
  /** Opens the system's share sheet. */
  share?(text: string): Promise<void>;
  appleSignIn?: AppleSignIn;
  calendar?: DeviceCalendar;
  reminders?: Reminders;
  /** Browsers follow a new time zone by themselves. Gives a way to stop. */
  reloadOnZoneChange?(): () => void;
  webPage?: WebPage;
  quickParts?: QuickParts;
}

/** A build has these only when it is given them. */
interface BuildServices {
  crashReporter?: CrashReporter;
  push?: PushReceiver;
  /** Without it, the paywall says that purchases are not available. */
  billingFor?(userId: string): Billing;
  /** Further ways in, drawn below the sign-in form. */
  OtherSignIn?: ComponentType<{ onSignedIn(signedIn: SignedIn): Promise<void> }>;
}

/** What the app needs from outside. An entry point builds it and hands it in. */
export type Device = Essentials & PlatformExtras & BuildServices;
