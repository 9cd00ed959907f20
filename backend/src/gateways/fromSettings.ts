import type { Gateways } from '../context';
import type { Settings } from '../settings';
import { folderStorage } from './folderStorage';
import { smtpMailer } from './mailer';
import { s3Storage } from './s3Storage';

function storageOf(settings: Settings): Gateways['storage'] {
  if (settings.MEDIA_DIR !== undefined) return folderStorage(settings.MEDIA_DIR);
  return s3Storage({
    endpoint: settings.S3_ENDPOINT,
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}

export function gatewaysFromSettings(settings: Settings): Gateways {
  return {
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    storage: storageOf(settings),
  };
}
