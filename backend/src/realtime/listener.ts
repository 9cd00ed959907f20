import { SECOND } from '@porchlight/common/durations';
import pg from 'pg';
import type { Context } from '../context';
import { ANNOUNCEMENT_CHANNEL, type Announcement } from '../services/announce';

const CHECK_EVERY = SECOND;
const ANSWER_WITHIN = 10 * SECOND;

export interface Listener {
  isListening(): boolean;
  stop(): Promise<void>;
}

interface Handlers {
  onAnnouncement(announcement: Announcement): void;
  /** Announcements may have been missed. */
  onBreak(): void;
}

/** Keeps one LISTEN connection, and replaces it when it breaks or goes silent. */
export async function listenForAnnouncements(
  { settings, log }: Context,
  handlers: Handlers,
): Promise<Listener> {
  let current: pg.Client | undefined;
  let checking: Promise<void> | undefined;

  function drop(client: pg.Client, error: unknown): void {
    void client.end();
    if (client !== current) return;
    current = undefined;
    log.warn({ err: error }, 'The LISTEN connection broke');
    handlers.onBreak();
  }

  async function connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: settings.DATABASE_URL,
      application_name: 'porchlight listener',
      connectionTimeoutMillis: ANSWER_WITHIN,
      query_timeout: ANSWER_WITHIN,
    });
    client.on('error', (error) => drop(client, error));
    client.on('notification', ({ payload = '' }) =>
      handlers.onAnnouncement(JSON.parse(payload) as Announcement),
    );
    try {
      await client.connect();
      await client.query(`listen ${ANNOUNCEMENT_CHANNEL}`);
      current = client;
    } catch (error) {
      drop(client, error);
    }
  }

  async function check(): Promise<void> {
    const client = current;
    if (client) await client.query('select 1').catch((error: unknown) => drop(client, error));
    else await connect();
    checking = undefined;
  }

  await connect();
  const timer = setInterval(() => void (checking ??= check()), CHECK_EVERY);
  return {
    isListening: () => current !== undefined,
    async stop() {
      clearInterval(timer);
      await checking;
      await current?.end();
    },
  };
}
