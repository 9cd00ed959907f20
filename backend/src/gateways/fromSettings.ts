import type { Gateways } from '../context';
import type { Settings } from '../settings';
import { folderStorage } from './folderStorage';
import { smtpMailer } from './mailer';

export function gatewaysFromSettings(settings: Settings): Gateways {
  return {
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    storage: folderStorage(settings.MEDIA_DIR),
  };
}
