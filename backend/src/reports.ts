import { config } from 'dotenv';
import { connectDatabase } from './database/connect';
import { causeOf, fail } from './failures';
import { gatewaysFromSettings } from './gateways/fromSettings';
import { createLog } from './log';
import { runReportsCommand } from './services/reports/command';
import { readSettings } from './settings';

config({ quiet: true });

try {
  const settings = readSettings(process.env);
  const log = createLog('silent');
  const db = connectDatabase(settings.DATABASE_URL, log);
  const context = {
    settings,
    log,
    db,
    clock: { now: () => new Date() },
    gateways: gatewaysFromSettings(settings),
  };
  console.log(await runReportsCommand(context, process.argv.slice(2)));
  await db.$client.end();
} catch (error) {
  fail(causeOf(error));
}
