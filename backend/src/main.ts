import { config } from 'dotenv';
import { connectDatabase } from './database/connect';
import { appleGateway } from './gateways/apple';
import { gatewaysFromSettings } from './gateways/fromSettings';
import { httpCalendars, isPublicAddress } from './gateways/httpCalendars';
import { createLog, logCrashes } from './log';
import { browserAppFolder } from './paths';
import { serveBrowserApp } from './plugins/browserApp';
import { runUntilStopped, startServer } from './server';
import { readSettings } from './settings';

config({ quiet: true });

await runUntilStopped(async () => {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const context = {
    settings,
    log,
    db: connectDatabase(settings.DATABASE_URL, log),
    clock: { now: () => new Date() },
    gateways: {
      ...gatewaysFromSettings(settings),
      apple: appleGateway(settings),
      calendars: httpCalendars(isPublicAddress),
    },
  };
  const stop = await startServer(context, (app) => serveBrowserApp(app, settings, browserAppFolder));
  logCrashes(log);
  return stop;
});
