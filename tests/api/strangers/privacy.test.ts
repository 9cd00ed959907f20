import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { createLog } from '@porchlight/backend/log';
import { serveBrowserApp } from '@porchlight/backend/plugins/browserApp';
import { subscriptionApi } from '@porchlight/common/contracts/calendarFiles';
import { chatApi } from '@porchlight/common/contracts/chat';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { signInMailTo } from '../../support/mail';
import { uploadPhoto } from '../../support/photos';
import { startPoll } from '../../support/polls';
import { serverPerFile } from '../serverPerFile';

const browserApp = await mkdtemp(join(tmpdir(), 'porchlight-app-'));
await writeFile(join(browserApp, 'index.html'), '<title>Porchlight</title>');
afterAll(() => rm(browserApp, { recursive: true }));

const lines: string[] = [];
const server = await serverPerFile({
  settings: { PUBLIC_URL: 'https://porchlight.test', HOST: '0.0.0.0' },
  log: createLog('info', { write: (line) => void lines.push(line) }),
  async extend(app, { settings }) {
    await serveBrowserApp(app, settings, browserApp);
    app.get(
      '/twice/:secret',
      (_, reply) =>
        void reply.send({}).then(
          () => reply.send({}),
          () => undefined,
        ),
    );
  },
});
const startupLines = lines.join();
const { gateways } = server.context;
const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
const group = await mo.gather('Quince crew', ana);
const poll = await startPoll(mo, group.id, { title: 'Quince picking' });
const photo = await uploadPhoto(mo, group.id);

describe('headers', () => {
  const headersOf = async (path: string) => Object.fromEntries((await mo.fetch(path)).headers);
  const always = { 'x-content-type-options': 'nosniff', 'strict-transport-security': 'max-age=31536000' };

  test.each(['/me', '/nowhere', '/polls/%zz', '/calendar/export', `/media/:id`])(
    'keep %s from running as a page, and out of shared caches',
    async (path) => {
      expect(await headersOf(path.replace(':id', photo.id))).toMatchObject({
        ...always,
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
        'cache-control': expect.stringMatching(/no-store|private/),
      });
    },
  );

  test.each(['/app/', '/app/index.html', '/app/groups/1'])(
    'let %s run only its own scripts, and talk only to its server',
    async (path) => {
      const headers = await headersOf(path);
      expect(headers).toMatchObject({
        ...always,
        'referrer-policy': 'no-referrer',
        'cross-origin-opener-policy': 'same-origin',
      });
      expect(headers['content-security-policy']!.split(';')).toEqual([
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' blob: data:",
        "font-src 'self' data:",
        "connect-src 'self' blob: wss://porchlight.test",
        "manifest-src 'self'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
      ]);
    },
  );

  test("give a link a preview in its sender's language, which is the same for every group", async () => {
    const pageAt = async (path: string, language = 'en-GB') =>
      (await mo.fetch(path, { headers: { 'accept-language': language } })).text();
    const page = await pageAt(`/app/groups/${(await mo.gather('Secret society')).id}?"><script>`);
    expect(page).toBe(await pageAt('/app/'));
    expect(page).toContain('property="og:image" content="https://porchlight.test/app/link-preview.jpg"');
    expect(await pageAt('/app/join')).toContain(
      '"og:title" content="You&#39;re invited to a group on Porchlight"',
    );
    expect(await pageAt('/app/join', 'de, pl;q=0.8')).toContain('Masz zaproszenie do grupy');
  });

  test('let no other site read an answer', async () => {
    const { headers } = await mo.fetch('/me', { headers: { origin: 'https://elsewhere.test' } });
    expect(headers.get('access-control-allow-origin')).toBeNull();
  });
});

describe('the log holds no token, code, address or text', () => {
  // Its second line passes for a line of a stack.
  const text = 'Quince jam\n    at Quince farm';
  const secrets = ['Quince', '@example.com', mo.token, ana.token, group.inviteCode];
  const logged = (msg: string) => lines.map((line) => JSON.parse(line)).findLast((line) => line.msg === msg);
  const failure = (facts: object) => Object.assign(new Error(`<${mo.email}> cannot take "${text}"`), facts);

  async function breakTable(table: string) {
    await server.db.$client.query(`alter table ${table} add constraint broken check (false) not valid`);
    onTestFinished(
      async () => void (await server.db.$client.query(`alter table ${table} drop constraint broken`)),
    );
  }

  afterEach(() => {
    vi.restoreAllMocks();
    // A six-digit code may by chance be part of a time.
    const written = lines.join().replace(/"(time|pid)":\d+/g, '');
    expect(secrets.filter((secret) => written.includes(secret))).toEqual([]);
  });

  test('when people sign in, or are refused', async () => {
    await server.signedOut.call(signInApi.requestLink, { body: { email: mo.email } });
    const { token, code } = signInMailTo(server.inbox, mo.email);
    const { sessionToken } = await server.signedOut.call(signInApi.verify, {
      body: { email: mo.email, code },
    });
    const feed = new URL((await mo.call(subscriptionApi.create)).url).pathname;
    secrets.push(token, code, sessionToken, feed);
    for (const path of [feed, `${feed}/more`, `${feed}%zz`, `/twice/${token}`]) await mo.fetch(path);
    await expect
      .poll(() => logged('Something failed'))
      .toMatchObject({ err: { code: 'FST_ERR_REP_ALREADY_SENT' } });
  });

  test('when the database fails, though it says where and why', async () => {
    await mo.call(chatApi.send, { params: poll, body: { text } });
    for (const table of ['chat_messages', 'sign_in_links', 'notification_batches']) await breakTable(table);
    const cause = { code: '23514', constraint: 'broken' };

    expect(await mo.attempt(chatApi.send, { params: { id: poll.id }, body: { text } })).toEqual({
      status: 500,
      body: {
        error: { code: 'serverFault', message: 'Something went wrong on our side. Please try again.' },
      },
    });
    expect(logged('A request failed')).toMatchObject({
      route: 'POST /polls/:id/messages',
      err: {
        frames: expect.arrayContaining([expect.stringContaining('chat/sending.ts')]),
        cause: { ...cause, table: 'chat_messages' },
      },
    });
    await mo.attempt(signInApi.requestLink, { body: { email: mo.email, inviteCode: group.inviteCode } });
    expect(logged('A request failed')).toMatchObject({ route: 'POST /auth/link' });

    const socket = await mo.socket();
    socket.send({ type: 'chat:send', pollId: poll.id, clientId: poll.id, text });
    await socket.next('chat:refused');
    expect(logged('A socket frame failed')).toMatchObject({ err: { cause } });
    await server.catchUp();
    expect(logged('A job failed')).toMatchObject({ err: { cause } });
  });

  test('though it keeps the rest of a message', async () => {
    async function messageOf(fail: () => unknown) {
      await (async () => fail())().catch((err) => server.context.log.error({ err }, 'Tried'));
      return logged('Tried').err.message;
    }
    const rejection =
      (message: string, facts = {}) =>
      () =>
        Promise.reject(Object.assign(new Error(message), facts));
    const { $client: pool } = server.db;
    expect(await messageOf(() => JSON.parse('null').title)).toBe(
      "Cannot read properties of null (reading 'title')",
    );
    expect(await messageOf(rejection('self-signed certificate', { code: 'ESOCKET' }))).toBe(
      'self-signed certificate',
    );
    expect(await messageOf(rejection(`550 <${mo.email}> doesn't exist`))).toBe(
      "550 [redacted] doesn't exist",
    );
    expect(await messageOf(rejection(`No answer from https://example.com/${mo.token}`))).toBe(
      'No answer from [redacted]',
    );
    expect(await messageOf(rejection(`Bad line "it's Quince`))).toBe('Bad line [redacted]');
    expect(await messageOf(() => JSON.parse('Quince'))).toBe('Unexpected token [redacted] is not valid JSON');
    expect(await messageOf(() => pool.query('select $1::uuid', [text]))).toBe(
      'invalid input syntax for type uuid: [redacted]',
    );
    expect(await messageOf(() => pool.query('select from missing'))).toBe(
      'relation "missing" does not exist',
    );
  });

  test('when a write points to a record that is gone', async () => {
    const { $client: pool } = server.db;
    await pool.query(
      'alter table chat_messages add constraint gone foreign key (id) references polls not valid',
    );
    onTestFinished(async () => void (await pool.query('alter table chat_messages drop constraint gone')));
    expect((await mo.attempt(chatApi.send, { params: poll, body: { text } })).status).toBe(404);
    expect(logged('A write pointed to a record that is gone')).toMatchObject({
      level: 40,
      route: 'POST /polls/:id/messages',
      err: { cause: { constraint: 'gone' } },
    });
    const socket = await mo.socket();
    socket.send({ type: 'chat:send', pollId: poll.id, clientId: group.id, text });
    expect((await socket.next('chat:refused')).status).toBe(404);
  });

  test('when mail or push fails', async () => {
    vi.spyOn(gateways.mailer, 'send').mockRejectedValue(
      failure({ code: 'EENVELOPE', responseCode: 550, rejected: [mo.email] }),
    );
    await mo.attempt(signInApi.requestLink, { body: { email: mo.email } });
    expect(logged('A sign-in mail was not sent')).toMatchObject({
      err: { code: 'EENVELOPE', responseCode: 550 },
    });

    vi.spyOn(server.push, 'register').mockRejectedValue(Object.assign(new Error(text), { code: 'BadToken' }));
    vi.spyOn(server.push, 'deliver').mockRejectedValue(text);
    await ana.attempt(notificationsApi.registerDevice, { body: { token: 'Quince' } });
    await startPoll(mo, group.id, { title: 'Quince tasting' });
    await server.catchUp();
    expect(logged('A device was not registered for pushes')).toMatchObject({ pushErr: { code: 'BadToken' } });
    expect(logged('A push failed')).toBeDefined();
  });

  test('when storage fails, also halfway through a download', async () => {
    vi.spyOn(gateways.storage, 'put').mockRejectedValue(failure({ code: 'ENOSPC' }));
    await expect(uploadPhoto(mo, group.id)).rejects.toThrow(/: 50\d/);
    expect(logged('A request failed')).toMatchObject({ route: 'POST /media', err: { code: 'ENOSPC' } });

    const file = new PassThrough();
    file.write('the first bytes');
    vi.spyOn(gateways.storage, 'open').mockResolvedValue(file);
    const download = await mo.fetch(`/media/${photo.id}`);
    file.destroy(failure({ code: 'EIO' }));
    await expect(download.arrayBuffer()).rejects.toThrow();
    expect(logged('A download broke off')).toMatchObject({ route: 'GET /media/:id', err: { code: 'EIO' } });
  });
});

test('a server behind a proxy that it was not told to trust says so', () => {
  expect(startupLines).toContain('TRUST_PROXY is not set');
});
