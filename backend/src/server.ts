import { buildApp, type Extension } from './app';
import type { Context } from './context';
import { migrateDatabase } from './database/migrate';
import { StartupError } from './settings';
import { startWorker } from './tasks/worker';

const causeOf = (error: unknown): string => {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
};

/** Migrates, listens and starts the worker. Gives back a function that drains and stops it all. */
export async function startServer(context: Context, extend: Extension): Promise<() => Promise<void>> {
  const { db, settings } = context;
  await db.$client.query('select 1').catch((error: unknown) => {
    throw new StartupError(`DATABASE_URL names a database that cannot be used: ${causeOf(error)}.`);
  });
  await migrateDatabase(db);
  const app = await buildApp(context, extend);
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch((error: unknown) => {
    throw new StartupError(`HOST and PORT name an address that cannot be used: ${causeOf(error)}.`);
  });
  const worker = await startWorker(context);
  return async () => {
    await Promise.all([app.close(), worker.stop()]);
    await db.$client.end();
  };
}

/** Runs an entry point until a signal stops it. A wrong setting ends it with plain words. */
export async function runUntilStopped(start: () => Promise<() => Promise<void>>): Promise<void> {
  let stop = async (): Promise<void> => undefined;
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (stopping ??= stop().then(() => process.exit(0))));
  }
  try {
    stop = await start();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
