import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '@porchlight/backend/app';
import type { Context, Gateways } from '@porchlight/backend/context';
import { connectDatabase } from '@porchlight/backend/database/connect';
import { isMissingReference } from '@porchlight/backend/database/errors';
import { gatewaysFromSettings } from '@porchlight/backend/gateways/fromSettings';
import { createLog } from '@porchlight/backend/log';
import { users } from '@porchlight/backend/models/users';
import { openSession } from '@porchlight/backend/services/sessions';
import { readSettings } from '@porchlight/backend/settings';
import { catchUp } from '@porchlight/backend/tasks/worker';
import type { FastifyInstance } from 'fastify';
import { startStandIns, type StandIns } from '../../dev/server/standIns';
import { CheckedClient, Person } from './person';
import { bundleChildProcesses } from './processes/bundle';
import { cloneDatabase } from './templateDatabase';

export interface TestServerOptions {
  /** Give another server's DATABASE_URL and MEDIA_DIR to run beside it. */
  settings?: Record<string, string>;
  gateways?: Partial<Gateways>;
  log?: Context['log'];
  extend?: (app: FastifyInstance, context: Context, standIns: StandIns) => Promise<void> | void;
}

/** The real server on a loopback port, with a database, a media folder and an SMTP inbox of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = options.settings?.DATABASE_URL ? undefined : await cloneDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'porchlight-media-'));
  await bundleChildProcesses();
  const standIns = await startStandIns();
  const { calendars, clock, inbox, push, store } = standIns;
  const settings = readSettings({
    DATABASE_URL: database?.url,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Porchlight <hello@porchlight.test>',
    MEDIA_DIR: mediaDir,
    ...options.settings,
  });
  const log = options.log ?? createLog('error');
  const db = connectDatabase(settings.DATABASE_URL, log);
  const gateways = {
    ...gatewaysFromSettings(settings),
    calendars,
    push,
    entitlements: store,
    ...options.gateways,
  };
  const context: Context = { settings, db, clock, gateways, log };
  const app = await buildApp(context, async (scope) => {
    // The log redacts error messages, and a failing test needs them whole.
    scope.addHook('onError', async (_request, _reply, error) => {
      if (!options.log && !('status' in error) && !error.statusCode && !isMissingReference(error))
        console.error(error);
    });
    await options.extend?.(scope, context, standIns);
  });
  const url = await app.listen({ host: '127.0.0.1', port: Number(options.settings?.PORT ?? 0) });
  settings.PUBLIC_URL = options.settings?.PUBLIC_URL ?? url;

  return {
    ...standIns,
    url,
    app,
    context,
    db,
    signedOut: new CheckedClient(url),
    /** Runs queued jobs and all work that is due by the clock. */
    catchUp: () => catchUp(context),
    async signUp(name: string, fields: Partial<typeof users.$inferInsert> = {}) {
      const id = randomUUID();
      const email = fields.email ?? `${id.slice(0, 8)}@example.com`;
      await db.insert(users).values({ id, email, displayName: name, createdAt: clock.now(), ...fields });
      return new Person(url, await openSession(context, id), id, name, email);
    },
    /** The same person on another device. */
    async signInAgain({ id, name, email }: Person) {
      return new Person(url, await openSession(context, id), id, name, email);
    },
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await Promise.all([db.$client.end(), inbox.stop(), rm(mediaDir, { recursive: true, force: true })]);
      await database?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
