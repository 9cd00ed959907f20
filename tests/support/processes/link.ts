import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type NetConnectOpts, type Socket } from 'node:net';
import pg from 'pg';

export interface Held {
  /** Lets the held packet through, and waits for the answer, which the sender never gets. */
  deliver(): Promise<void>;
  cut(): void;
  resume(): void;
}

/** A TCP proxy on loopback, for breaking one server's line to something that others go on using. */
export async function startLink(target: NetConnectOpts) {
  const lines = new Set<{ ends: Socket[]; isSilent: boolean }>();
  let state: 'up' | 'cut' | 'silent' = 'up';
  let trap: { pattern: RegExp; after?: RegExp; spring(held: Held): void } | undefined;

  const proxy = createServer({ noDelay: true }, (near) => {
    if (state === 'cut') return near.destroy();
    const far = connect(target).setNoDelay();
    const line = { ends: [near, far], isSilent: state === 'silent' };
    const cut = () => lines.delete(line) && line.ends.forEach((end) => end.destroy());
    let transaction = '';
    lines.add(line);
    for (const end of line.ends) end.on('error', () => undefined).on('close', () => line.isSilent || cut());
    far.on('data', (packet) => line.isSilent || near.write(packet));
    near.on('data', (packet) => {
      if (line.isSilent) return;
      const text = packet.toString('latin1');
      transaction = BEGIN.test(text) ? '' : transaction + text;
      if (!trap?.pattern.test(text) || trap.after?.test(transaction) === false) return void far.write(packet);
      line.isSilent = true;
      trap.spring({
        cut,
        resume() {
          line.isSilent = false;
          far.write(packet);
        },
        deliver: async () => void (await Promise.all([once(far, 'data'), far.write(packet)])),
      });
      trap = undefined;
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    for (const { ends } of lines) ends.forEach((end) => end.destroy());
    lines.clear();
  }
  return {
    port: (proxy.address() as AddressInfo).port,
    cut,
    /** Loses every packet, and tells neither end. */
    silence() {
      state = 'silent';
      for (const line of lines) line.isSilent = true;
    },
    /** New connections work again. Those that went silent stay so. */
    restore: () => void (state = 'up'),
    countSilent: () => [...lines].filter(({ isSilent }) => isSilent).length,
    /** Holds back the next packet that matches, in a transaction that has said `after`, and silences its connection. */
    holdAt: (pattern: RegExp, after?: RegExp) =>
      new Promise<Held>((spring) => (trap = { pattern, after, spring })),
    close() {
      cut();
      proxy.close();
    },
  };
}

export async function linkToDatabase(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const link = await startLink(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(link.port));
  return { ...link, url: url.href };
}

export const BEGIN = /begin\0/;
export const COMMIT = /commit\0/;
