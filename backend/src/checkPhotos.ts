import { parseArgs } from 'node:util';
import { config } from 'dotenv';
import { withOwnConnection } from './database/connect';
import { causeOf, fail } from './failures';
import { gatewaysFromSettings } from './gateways/fromSettings';
import { BackupFolder } from './services/backup/BackupFolder';
import { repairFiles } from './services/backup/restore';
import { acceptedLosses, acceptLosses, checkAllPhotos, describeDamage } from './services/media/integrity';
import { readSettings } from './settings';

config({ quiet: true });

const ADVICE = `To put them back: npm run check-photos -- --repair-from <backup folder>
To go on without them: npm run check-photos -- --accept-losses`;

try {
  const { values } = parseArgs({
    options: { 'repair-from': { type: 'string' }, 'accept-losses': { type: 'boolean' } },
  });
  const settings = readSettings(process.env);
  const { storage } = gatewaysFromSettings(settings);
  const { photos, damaged } = await withOwnConnection(settings.DATABASE_URL, (db) =>
    checkAllPhotos(db, storage),
  );

  const backup = values['repair-from'];
  const left = backup ? await repairFiles(storage, new BackupFolder(backup), damaged) : damaged;
  if (values['accept-losses']) await acceptLosses(storage, left);
  const accepted = await acceptedLosses(storage);
  const lost = left.filter(({ mediaId }) => !accepted.has(mediaId));

  console.log(
    `Photos checked: ${photos}. Files repaired: ${damaged.length - left.length}, ` +
      `accepted as lost: ${left.length - lost.length}, damaged: ${lost.length}.`,
  );
  if (lost.length > 0) fail([...lost.map(describeDamage), ADVICE].join('\n'));
} catch (error) {
  fail(`The check failed: ${causeOf(error)}`);
}
