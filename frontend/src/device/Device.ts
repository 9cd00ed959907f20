import type { AppleIdentity, SignedIn } from '@porchlight/common/contracts/signIn';
import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { Billing } from './billing';
import type { DeviceCalendar } from './deviceCalendar';
import type { EditorHost } from './editor';
import type { Files } from './files';
import type { Photos } from './photos';
import type { Reminders } from './reminders';

type Undo = () => void;

/** By the browser's own prompt, or by hand from its Share button or its menu. */
export type InstallMethod = 'prompt' | 'share' | 'menu';

/** What a browser's page must be told, and a phone sees to by itself. */
export interface WebPage {
  setLanguage(language: string): void;
  reload(): void;
  /** Keeps the app's files for offline starts. Calls back when a newer release is ready and nothing is being typed. */
  followReleases(onReady: () => void): Undo;
  /** Reloads, and gives true, if the server no longer has this tab's release. */
  reloadIfOutdated(): Promise<boolean>;
  /** How the app gets onto the home screen. Undefined if it cannot, or was opened from there. */
  installMethod(): InstallMethod | undefined;
  promptInstall(): void;
  /** Shows the count in the tab's title and on the app's icon. */
  setUnread(count: number): void;
  /** Names the tab. The latest name holds. */
  setTitle(title: string): Undo;
  /** Gives the keyboard's focus to the screen on top. Undoing notes where in it the focus was. */
  holdFocus(screen: View): Undo;
  /** Keeps a finger that is dragging something in this view from scrolling too, which would end the drag. */
  lockScroll(view: View, isLocked: () => boolean): Undo;
  /** Hands the browser's Back to the latest caller, in place of leaving the screen. */
  catchBack(onBack: () => void): Undo;
  /** Back, in any tab, no longer leads to what was shown so far. */
  forgetHistory(): void;
  /** Tells the other tabs that the user has signed out. */
  announceSignOut(): void;
  onSignOutElsewhere(listener: () => void): Undo;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** Gets back a session that the browser, and not its user, cleared away. */
  restore?(): Promise<{ token: string; userId: string } | null>;
}

/** Matches what the system draws around the app to its theme. Without a `scheme`, the device's own holds. */
export type SetSystemColours = (ground: string, scheme?: 'light' | 'dark') => void;

/** Opens a socket that carries the session token in its handshake, and never in its address. */
export type OpenSocket = (url: string, token: string) => WebSocket;

/** The app's end of a push service. The server's end is its PushGateway. */
export interface PushReceiver {
  /** Starts receiving for the signed-in user, and gives a function that stops it. */
  start(handlers: {
    /** Called with the device's token, and again whenever it changes. */
    onToken(token: string): void;
    /** Called with a tapped notification's `path`. */
    onOpen(path: string): void;
  }): () => void;
}

/** The sign-in and invite links that people arrive by. */
export interface Links {
  /** Reports the link that opened the app, and each later one. Gives a function that stops. */
  listen(onLink: (link: string) => void): () => void;
  /** Puts the app's own address back in the address bar. */
  clearAddress?(): void;
  /** Hands a path over to the installed app. */
  openInApp?(path: string): void;
}

/** The platform's own picker, laid invisibly over a field that draws the value. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, on the device's own clock. */
  value: string;
  label: string;
  onChange(value: string): void;
}

/** A time is put on a day when no zone changed its clocks. */
export const momentOfInput = (mode: DateTimeInputProps['mode'], value: string): string =>
  mode === 'date' ? value : `2024-01-10T${value}`;

export const mapSearchUrls = {
  apple: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  /** Other computers have no maps app. */
  web: 'https://www.openstreetmap.org/search?query=',
};

export interface CrashReporter {
  report(error: unknown): void;
}

export interface AppleSignIn {
  /** Apple's own button, as its guidelines ask. */
  Button: ComponentType<{ onPress(): void }>;
  /** Null when the user backs out. */
  identify(): Promise<AppleIdentity | null>;
}

/** Phones and browsers both have these. */
interface Essentials {
  serverUrl: string;
  openSocket: OpenSocket;
  tokenStore: TokenStore;
  links: Links;
  photos: Photos;
  files: Files;
  editor: EditorHost;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** The day that weeks start on here, from 0 for Sunday. */
  firstWeekday(): number;
  setSystemColours: SetSystemColours;
  /** Has the device ask before a reload, or closing a tab, would lose something. Gives a way to stop. */
  guardUnload(wouldLose: () => boolean): () => void;
  /** Android has no app for `webcal:` addresses. */
  opensWebcal: boolean;
  /** With a place's name after it, this opens the device's maps app. */
  mapSearchUrl: string;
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
