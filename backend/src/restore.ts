import { config } from 'dotenv';
import { causeOf, fail } from './failures';
import { gatewaysFromSettings } from './gateways/fromSettings';
import { BackupFolder } from './services/backup/BackupFolder';
import { restore } from './services/backup/restore';
import { describeDamage } from './services/media/integrity';
import { readSettings } from './settings';

config({ quiet: true });

const [path = fail('Usage: npm run restore -- <folder> [day or generation]'), when] = process.argv.slice(2);
try {
  const settings = readSettings(process.env);
  const folder = new BackupFolder(path);
  const dump =
    (await folder.findDump(when)) ??
    fail(`There is no such backup. ${path} has: ${(await folder.generations()).join(', ') || 'none'}`);
  const lacking = await restore(settings.DATABASE_URL, gatewaysFromSettings(settings).storage, folder, dump);
  if (lacking.length > 0)
    fail(
      `The rest is restored, but the backup lacks these files:\n${lacking.map(describeDamage).join('\n')}`,
    );
  console.log(`Restored ${dump} and its photos.`);
} catch (error) {
  fail(`The restore failed: ${causeOf(error)}`);
}
