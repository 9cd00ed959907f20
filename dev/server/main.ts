import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import cors from '@fastify/cors';
import { connectDatabase } from '@porchlight/backend/database/connect';
import { migrateDatabase } from '@porchlight/backend/database/migrate';
import { gatewaysFromSettings } from '@porchlight/backend/gateways/fromSettings';
import { httpCalendars, isPublicAddress } from '@porchlight/backend/gateways/httpCalendars';
import { createLog } from '@porchlight/backend/log';
import { users } from '@porchlight/backend/models/users';
import { runUntilStopped, startServer } from '@porchlight/backend/server';
import { acceptLosses, checkAllPhotos } from '@porchlight/backend/services/media/integrity';
import { readSettings } from '@porchlight/backend/settings';
import getPort from 'get-port';
import { addDevRoutes } from './addDevRoutes';
import { seedDemo } from './demo/seedDemo';
import { publishDemoCalendar } from './demo/sharing';
import { startExpo } from './expo';
import { databaseUrl, ensureOwnDatabase } from './postgres';
import { startStandIns } from './standIns';
import { CalendarHost } from './standIns/calendarHost';

/** `--host` takes this computer's address on the local network, for a phone's development build. */
const { host } = parseArgs({ options: { host: { type: 'string' } } }).values;

await runUntilStopped(async () => {
  const dataFolder = resolve('.data', await ensureOwnDatabase());
  mkdirSync(dataFolder, { recursive: true });

  const listenOn = host ? '0.0.0.0' : '127.0.0.1';
  const port = Number(process.env.PORT) || (await getPort({ port: 3000, host: listenOn }));
  const expoPort = await getPort({ port: 8081, host: host ? listenOn : 'localhost' });
  const serverUrl = `http://${host ?? 'localhost'}:${port}`;
  const appUrl = `http://${host ?? 'localhost'}:${expoPort}`;
  const expo = startExpo({ port: expoPort, serverUrl, onNetwork: host !== undefined });

  const standIns = await startStandIns();
  const { clock, inbox, push, store } = standIns;
  const clockFile = join(dataFolder, 'clock');
  if (existsSync(clockFile)) clock.offset = Number(readFileSync(clockFile, 'utf8'));
  clock.onChange = () => writeFileSync(clockFile, String(clock.offset));

  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Porchlight <hello@porchlight.test>',
    MEDIA_DIR: join(dataFolder, 'media'),
    HOST: listenOn,
    PORT: String(port),
    LOG_LEVEL: 'warn',
  });
  // Production refuses plain http on a network.
  settings.PUBLIC_URL = serverUrl;
  const log = createLog(settings.LOG_LEVEL);
  const db = connectDatabase(databaseUrl, log);
  // The demo's calendar comes from its stand-in, and any other as in production.
  publishDemoCalendar(standIns.calendars, clock.now());
  const internet = httpCalendars(isPublicAddress);
  const calendars = {
    download: (url: string) =>
      (url.startsWith(CalendarHost.ORIGIN) ? standIns.calendars : internet).download(url),
  };
  const context = {
    settings,
    log,
    db,
    clock,
    gateways: { ...gatewaysFromSettings(settings), calendars, push, entitlements: store },
  };

  await migrateDatabase(db);
  if ((await db.$count(users)) === 0) {
    clock.reset();
    await seedDemo(context);
  } else if (!existsSync(join(dataFolder, 'media'))) {
    // The database was filled from another clone, or .data was deleted.
    const { storage } = context.gateways;
    await acceptLosses(storage, (await checkAllPhotos(db, storage)).damaged);
    console.log(`This database's photos are not in ${dataFolder}. Reset the demo at ${serverUrl}/dev.`);
  }

  const stopServer = await startServer(context, async (app) => {
    await app.register(cors, {
      origin: appUrl,
      methods: 'GET,POST,PUT,PATCH,DELETE',
      exposedHeaders: '*',
      maxAge: 7200,
    });
    addDevRoutes(app, context, standIns);
    // Links in mails and invites point here, while Expo serves the app.
    for (const path of ['/', '/app', '/app/*']) {
      app.get(path, { config: { open: true } }, ({ url }, reply) =>
        reply.redirect(appUrl + (url === '/' ? '/app/' : url)),
      );
    }
  });

  await expo.ready();
  console.log(
    `\nPorchlight is ready at ${appUrl}/app/\nMail, pushes, premium and the clock are at ${serverUrl}/dev`,
  );
  return async () => void (await Promise.all([expo.stop(), stopServer(), inbox.stop()]));
});
