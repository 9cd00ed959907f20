import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Gateways } from '@porchlight/backend/context';
import { connectDatabase } from '@porchlight/backend/database/connect';
import { gatewaysFromSettings } from '@porchlight/backend/gateways/fromSettings';
import { createLog } from '@porchlight/backend/log';
import { serveBrowserApp } from '@porchlight/backend/plugins/browserApp';
import { runUntilStopped, startServer } from '@porchlight/backend/server';
import { readSettings } from '@porchlight/backend/settings';
import { AdjustableClock } from '../../../dev/server/standIns/adjustableClock';

/** The points at which the server waits for the test, which may let it go on, fail it, or kill it. */
export type Step = 'fileWritten' | 'fileOpening' | 'fileReading' | 'fileRemoved' | 'push';
export type Order = { clockOffset: number } | { resume: string; fails: boolean };

const { BROWSER_APP_DIR, CLOCK_OFFSET, MAX_DRAIN } = process.env;
const clock = new AdjustableClock();
clock.offset = Number(CLOCK_OFFSET);

const paused = new Map<string, (fails: boolean) => void>();
process.on('message', (order: Order) => {
  if ('clockOffset' in order) clock.offset = order.clockOffset;
  else paused.get(order.resume)!(order.fails);
});
process.on('disconnect', () => process.exit(1));

const reach = (step: Step, detail?: unknown) =>
  new Promise<void>((resolve, reject) => {
    const id = randomUUID();
    paused.set(id, (fails) => (fails ? reject(new Error(step)) : resolve()));
    process.send!({ id, step, detail });
  });

const stepwise = ({ mailer, storage }: Gateways): Gateways => ({
  mailer,
  storage: {
    put: (name, bytes) => storage.put(name, bytes).then(() => reach('fileWritten')),
    remove: (name) => storage.remove(name).then(() => reach('fileRemoved')),
    size: storage.size,
    async open(name, minBytes) {
      await reach('fileOpening');
      const file = await storage.open(name, minBytes);
      async function* chunks() {
        yield* file!;
        await reach('fileReading');
      }
      return file && Readable.from(chunks(), { objectMode: false });
    },
  },
  push: {
    register: async () => undefined,
    deliver: (userId, text, batch) => reach('push', { userId, text, batch }),
  },
});

await runUntilStopped(
  () => {
    const settings = readSettings(process.env);
    const log = createLog(settings.LOG_LEVEL);
    const db = connectDatabase(settings.DATABASE_URL, log);
    const gateways = stepwise(gatewaysFromSettings(settings));
    return startServer({ settings, log, db, clock, gateways }, async (app) => {
      if (BROWSER_APP_DIR) await serveBrowserApp(app, settings, BROWSER_APP_DIR);
    });
  },
  Number(MAX_DRAIN) || undefined,
);
process.send!('started');
