import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { meApi } from '@porchlight/common/contracts/me';
import { signInApi } from '@porchlight/common/contracts/signIn';
import pg from 'pg';
import { startMailInbox } from '../../../dev/server/standIns/mailInbox';
import type { LoggedPush } from '../../../dev/server/standIns/pushLog';
import { signInMailTo } from '../mail';
import { CheckedClient, Person } from '../person';
import { cloneDatabase } from '../templateDatabase';
import { bundleEntry } from './bundle';
import type { Order, Step } from './entry';
import { launch, type Environment } from './launch';

/** What real server processes share: a database, a media folder, a mail server and a clock. */
export async function startSite({ isMigrated = true } = {}) {
  const [database, mediaDir, inbox] = await Promise.all([
    cloneDatabase(isMigrated ? undefined : 'template0'),
    mkdtemp(join(tmpdir(), 'porchlight-media-')),
    startMailInbox(),
  ]);
  const db = new pg.Client(database.url);
  await db.connect();
  const running = new Set<ReturnType<typeof launch>>();
  let bundle: Promise<string> | undefined;
  let clockOffset = 0;
  // A killed server takes no more orders, which is no error.
  const tell = ({ child }: ReturnType<typeof launch>, order: Order) => child.send(order, () => undefined);

  const site = {
    db,
    inbox,
    settings: {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Porchlight <hello@porchlight.test>',
      MEDIA_DIR: mediaDir,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    /** A server that reaches a step waits for its handler, and fails there if the handler throws. */
    at: {} as Partial<Record<Step, () => unknown>>,
    /** Every push that a server tried to send. */
    pushes: [] as LoggedPush[],

    launch(file: string, settings?: Environment, args?: string[]) {
      const launched = launch(file, { ...site.settings, ...settings }, args);
      running.add(launched);
      return launched;
    },

    async startServer(settings?: Environment) {
      const file = await (bundle ??= bundleEntry());
      const server = site.launch(file, { CLOCK_OFFSET: String(clockOffset), ...settings });
      const started = new Promise((resolve) => {
        server.child.on(
          'message',
          async (news: 'started' | { id: string; step: Step; detail: LoggedPush }) => {
            if (news === 'started') return resolve(news);
            if (news.step === 'push') site.pushes.push(news.detail);
            const [{ status }] = await Promise.allSettled([(async () => site.at[news.step]?.())()]);
            tell(server, { resume: news.id, fails: status === 'rejected' });
          },
        );
      });
      await server.unlessItEnds(started);
      return { ...server, url: await server.address() };
    },

    async signUp(url: string, name: string, email = `${randomUUID().slice(0, 8)}@example.com`) {
      const signedOut = new CheckedClient(url);
      await signedOut.call(signInApi.requestLink, { body: { email } });
      const { token } = signInMailTo(inbox, email);
      const { sessionToken, user } = await signedOut.call(signInApi.verify, { body: { token } });
      const person = new Person(url, sessionToken, user.id, name, email);
      await person.call(meApi.update, { body: { displayName: name } });
      return person;
    },

    advanceClock(milliseconds: number) {
      clockOffset += milliseconds;
      for (const server of running) tell(server, { clockOffset });
    },

    /**
     * Queues what the schedule queues at the start of each minute. Tests strike far more often than that, so these
     * jobs keep their place and let all others go first, or a slow machine would never get to the last.
     */
    async strikeMinute() {
      await db.query(`select graphile_worker.add_job(identifier, job_key => identifier, max_attempts => 1,
          job_key_mode => 'preserve_run_at', priority => 10000)
        from graphile_worker._private_known_crontabs`);
    },

    /** For `expect.poll`: lets the minute's work come round before each look. */
    eachMinute:
      <Seen>(look: () => Seen) =>
      async () => {
        await site.strikeMinute();
        await pause(200);
        return look();
      },

    async stop() {
      await Promise.all([...running].map((server) => server.signal('SIGKILL')));
      await Promise.all([db.end(), inbox.stop(), rm(mediaDir, { recursive: true })]);
      await database.drop();
    },
  };
  return site;
}

export type Site = Awaited<ReturnType<typeof startSite>>;

/** Makes servers wait at a step until it is released. */
export function holdAt(site: Site, step: Step) {
  let isReached = false;
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const reached = new Promise<void>((resolve) => {
    site.at[step] = () => {
      isReached = true;
      resolve();
      return released;
    };
  });
  return { reached, isReached: () => isReached, release };
}
