import type { Logger } from 'pino';
import type { Database } from './database/connect';
import type { AppleGateway } from './gateways/apple';
import type { CalendarGateway } from './gateways/calendars';
import type { Entitlements } from './gateways/entitlements';
import type { Mailer } from './gateways/mailer';
import type { MediaStorage } from './gateways/mediaStorage';
import type { PushGateway } from './gateways/push';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

export interface Gateways {
  mailer: Mailer;
  storage: MediaStorage;
  /** Without one, Apple sign-in is refused. */
  apple?: AppleGateway;
  /** Without one, no followed calendar can be reached. */
  calendars?: CalendarGateway;
  /** Without one, notifications reach the inbox and mail only. */
  push?: PushGateway;
  /** Without one, premium comes from the operator's command only. */
  entitlements?: Entitlements;
}

/** Everything outside the program. Entry points build it and hand it in. */
export interface Context {
  settings: Settings;
  db: Database;
  clock: Clock;
  gateways: Gateways;
  log: Logger;
}
