import { SECOND } from '@porchlight/common/durations';
import type { FastifyInstance } from 'fastify';
import { buildApp, type Extension } from './app';
import type { Context } from './context';
import { migrateDatabase } from './database/migrate';
import { causeOf, fail } from './failures';
import { checkStorage } from './services/media/integrity';
import { reindexStaleRows } from './services/search/reindex';
import { StartupError } from './settings';
import { startWorker } from './tasks/worker';

/** One client's burst can overflow Node's 511, and whoever connects then waits a second to try again. */
const LISTEN_BACKLOG = 4096;
const MAX_DRAIN = 25 * SECOND;
const SHUTDOWN_TIMEOUT = 2 * SECOND;

function failOnSetting(setting: string): (error: unknown) => never {
  return (error) => {
    throw new StartupError(`${setting} that cannot be used: ${causeOf(error)}`);
  };
}

/** Closing alone would wait for sleeping phones, and for connections that are kept alive after their last answer. */
async function drain(app: FastifyInstance): Promise<void> {
  const timers = [
    setInterval(() => app.server.closeIdleConnections(), 100),
    setInterval(() => app.websocketServer.clients.forEach((socket) => socket.terminate()), SHUTDOWN_TIMEOUT),
  ];
  await app.close();
  timers.forEach(clearInterval);
}

/** Migrates, listens and starts the worker. Gives back a function that drains and stops it all. */
export async function startServer(context: Context, extend: Extension): Promise<() => Promise<void>> {
  const { db, settings, log } = context;
  // graphile-worker records a job's outcome without awaiting it, so a lost connection would end the process.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'Work in the background failed'));

  await migrateDatabase(db).catch(failOnSetting('DATABASE_URL names a database'));
  await reindexStaleRows(db).catch(failOnSetting('DATABASE_URL names a database'));
  await checkStorage(context).catch(
    failOnSetting(settings.MEDIA_DIR ? 'MEDIA_DIR names a folder' : 'The S3_* settings name a bucket'),
  );
  const app = await buildApp(context, extend);
  await app.ready();
  await app
    .listen({ host: settings.HOST, port: settings.PORT, backlog: LISTEN_BACKLOG })
    .catch(failOnSetting('HOST and PORT name an address'));
  const stopWorker = await startWorker(context).catch(failOnSetting('DATABASE_URL names a database'));
  return async () => {
    await Promise.all([drain(app), stopWorker()]);
    await db.$client.end();
  };
}

/** Runs an entry point until a signal stops it. A wrong setting ends it with plain words. */
export async function runUntilStopped(
  start: () => Promise<() => Promise<void>>,
  longestDrain = MAX_DRAIN,
): Promise<void> {
  let stop = async (): Promise<void> => undefined;
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(fail, longestDrain, 'The server stopped with work unfinished.');
      stopping ??= stop().then(() => process.exit(0));
    });
  }
  try {
    stop = await start();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    fail(error.message);
  }
}
