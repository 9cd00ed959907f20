import { existsSync, realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { config } from 'dotenv';
import { causeOf, fail } from './failures';
import { gatewaysFromSettings } from './gateways/fromSettings';
import { backUp } from './services/backup/backUp';
import { BackupFolder } from './services/backup/BackupFolder';
import { describeDamage } from './services/media/integrity';
import { readSettings } from './settings';

config({ quiet: true });

const isWithin = (inner: string, outer: string): boolean =>
  existsSync(outer) && (realpathSync(inner) + sep).startsWith(realpathSync(outer) + sep);

const folder = process.argv[2] ?? fail('Usage: npm run backup -- <folder>');
try {
  const settings = readSettings(process.env);
  // A backup removes from its folder the photos that no generation lists.
  if (settings.MEDIA_DIR && isWithin(settings.MEDIA_DIR, folder)) fail('The folder must not hold MEDIA_DIR.');
  const { storage } = gatewaysFromSettings(settings);
  const { generation, files, damaged } = await backUp(
    settings.DATABASE_URL,
    storage,
    new BackupFolder(folder),
    new Date(),
  );
  if (damaged.length > 0)
    fail(
      `The backup is written, but the storage has lost files. See \`npm run check-photos\`.\n${damaged.map(describeDamage).join('\n')}`,
    );
  console.log(`Backed up the database and ${files} photo files to ${folder}, as ${generation}.`);
} catch (error) {
  fail(`The backup failed for ${folder}: ${causeOf(error)}`);
}
