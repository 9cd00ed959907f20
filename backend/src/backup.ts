import { existsSync, realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { config } from 'dotenv';
import { causeOf, fail } from './failures';
import { gatewaysFromSettings } from './gateways/fromSettings';
import { backUp } from './services/backup/backUp';
import { readSettings } from './settings';

config({ quiet: true });

const isWithin = (inner: string, outer: string): boolean =>
  existsSync(outer) && (realpathSync(inner) + sep).startsWith(realpathSync(outer) + sep);

const folder = process.argv[2] ?? fail('Usage: npm run backup -- <folder>');
try {
  const settings = readSettings(process.env);
  // A backup removes from its folder the photos that are newer than its dump.
  if (settings.MEDIA_DIR && isWithin(settings.MEDIA_DIR, folder)) fail('The folder must not hold MEDIA_DIR.');
  const { files, missing } = await backUp(
    settings.DATABASE_URL,
    gatewaysFromSettings(settings).storage,
    folder,
  );
  if (missing.length > 0)
    fail(`The backup is written, but the storage has lost these files:\n${missing.join('\n')}`);
  console.log(`Backed up the database and ${files} photo files to ${folder}.`);
} catch (error) {
  fail(`The backup failed: ${causeOf(error)}`);
}
