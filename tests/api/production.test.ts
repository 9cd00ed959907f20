import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { pathInFolder } from '@porchlight/backend/gateways/folderStorage';
import { fullSizeName } from '@porchlight/backend/services/media/files';
import { chatApi } from '@porchlight/common/contracts/chat';
import { flashApi } from '@porchlight/common/contracts/flash';
import { meApi } from '@porchlight/common/contracts/me';
import { postsApi } from '@porchlight/common/contracts/posts';
import { afterAll, describe, expect, test } from 'vitest';
import { calendarFile, importFile, startsOf, vevent } from '../support/calendar';
import { signInMailTo } from '../support/mail';
import type { Person } from '../support/person';
import { uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { auditFiles, IN_STEP } from '../support/processes/files';
import { launch } from '../support/processes/launch';
import { COMMIT, linkToDatabase } from '../support/processes/link';
import { startSite } from '../support/processes/site';

const run = promisify(execFile);
const [MAIN, BACKUP, PREMIUM] = ['main', 'backup', 'premium'].map((name) =>
  resolve(`backend/dist/${name}.js`),
);
await run(process.execPath, ['--import', 'tsx', 'build.ts'], { cwd: 'backend' });

const site = await startSite({ isMigrated: false });
const link = await linkToDatabase(site.settings.DATABASE_URL);
const scratch = await mkdtemp(join(tmpdir(), 'porchlight-production-'));
afterAll(async () => {
  link.close();
  await Promise.all([site.stop(), rm(scratch, { recursive: true })]);
});

const server = site.launch(MAIN);
const url = await server.address();
const mo = await site.signUp(url, 'Mo');
const { id: groupId } = await mo.gather('Lake crew');

async function bytesOf(person: Person, path: string) {
  const response = await person.fetch(path);
  expect(response.status, path).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

test('the built server finds its mail picture, its child processes and its fonts', async () => {
  expect(signInMailTo(site.inbox, mo.email).html).toContain('data:image/png');

  const photo = await uploadPhoto(mo, groupId);
  await publish(mo, groupId, { body: bodyOf(photoNode(photo.id)) });
  expect((await bytesOf(mo, `/media/${photo.id}?width=100`)).toString('latin1', 8, 12)).toBe('WEBP');
  expect((await bytesOf(mo, `/groups/${groupId}/export`)).includes('.ttf')).toBe(true);

  await importFile(
    mo,
    calendarFile(vevent('UID:swim / SUMMARY:Swim / DTSTART;TZID=Europe/Berlin:20270301T180000')),
  );
  expect(await startsOf(mo, '2027-03-01', '2027-03-02')).toEqual(['2027-03-01T17:00']);
  expect(String(await bytesOf(mo, '/calendar/export'))).toContain('SUMMARY:Swim');
});

test('the premium command runs with only the address of the database', async () => {
  const { DATABASE_URL } = site.settings;
  const grantTo = (email: string) => launch(PREMIUM, { DATABASE_URL }, ['grant', email]).exited;
  expect(await grantTo(mo.email)).toMatchObject({ code: 0 });
  expect(await mo.call(meApi.get)).toMatchObject({ isPremium: true });
  expect(await grantTo('nobody@example.com')).toEqual({
    code: 1,
    output: expect.stringContaining('No account'),
  });
});

describe('it stops at the start, with plain words and no stack, for', () => {
  async function complaintAbout(settings: Record<string, string | undefined>) {
    const { code, output } = await site.launch(MAIN, { LOG_LEVEL: 'silent', ...settings }).exited;
    expect(code).toBe(1);
    return output.trim().split('\n');
  }

  test('settings that are missing or wrong', async () => {
    const settings = { PUBLIC_URL: 'http://example.com', SMTP_URL: undefined, PORT: 'eighty', MEDIA_DIR: '' };
    const named = (await complaintAbout(settings)).map((line) => /^(\w+) must /.exec(line)?.[1]);
    expect(named).toEqual(Object.keys(settings));
  });

  test('a database that cannot be reached', async () => {
    link.cut();
    const complaint = await complaintAbout({ DATABASE_URL: link.url });
    link.restore();
    expect(complaint).toEqual([
      expect.stringMatching(/^DATABASE_URL names a database that cannot be used: \w/),
    ]);
  });

  test('a media folder that cannot be written', async () => {
    // Permissions would not stop root, but nobody can write below a file.
    await writeFile(join(scratch, 'file'), '');
    expect(await complaintAbout({ MEDIA_DIR: join(scratch, 'file') })).toEqual([
      expect.stringMatching(/^MEDIA_DIR names a folder that cannot be used: ENOTDIR/),
    ]);
  });

  test('a port that is taken', async () => {
    expect(await complaintAbout({ PORT: new URL(url).port })).toEqual([
      expect.stringMatching(/^HOST and PORT name an address that cannot be used: .*EADDRINUSE/),
    ]);
  });
});

const toolsVersion = await run('pg_dump', ['--version']).then(
  ({ stdout }) => Number(/\d+/.exec(stdout)),
  () => 0,
);
const serverVersion = parseInt((await site.db.query('show server_version')).rows[0].server_version);

describe.skipIf(toolsVersion < serverVersion)('a backup (needs pg_dump, no older than the server)', () => {
  const backUp = (folder: string, settings = {}) =>
    site.launch(BACKUP, { PATH: process.env.PATH, ...settings }, [folder]).exited;

  test('made while photos come and go restores every record, and exactly their files', async ({
    onTestFinished,
  }) => {
    const folder = join(scratch, 'nightly');
    const yesterdays = await uploadPhoto(mo, groupId, 'flash');
    expect(await backUp(folder)).toMatchObject({ code: 0 });
    await mo.call(flashApi.remove, { params: { id: yesterdays.id } });

    const chat = { id: (await startPoll(mo, groupId)).id };
    const first = await mo.call(chatApi.send, { params: chat, body: { text: 'Zażółć 🏮' } });
    const fleeting = await uploadPhoto(mo, groupId, 'flash');
    const picture = await bytesOf(mo, `/media/${fleeting.id}`);
    const blog = await mo.call(postsApi.list, { query: { groupId } });

    const dumped = link.holdAt(COMMIT, /pg_export_snapshot/);
    const backup = backUp(folder, { DATABASE_URL: link.url });
    const beforeCopying = await dumped;
    await uploadPhoto(mo, groupId, 'flash');
    await mo.call(flashApi.remove, { params: { id: fleeting.id } });
    await site.strikeMinute();
    await expect.poll(async () => (await site.db.query('select from graphile_worker.jobs')).rowCount).toBe(0);
    beforeCopying.resume();
    expect(await backup).toMatchObject({ code: 0 });
    await expect.poll(site.eachMinute(() => auditFiles(site))).toEqual(IN_STEP);

    const fresh = await startSite({ isMigrated: false });
    onTestFinished(fresh.stop);
    const { DATABASE_URL, MEDIA_DIR } = fresh.settings;
    const options = ['--single-transaction', '--no-owner', '--no-privileges'];
    await run('pg_restore', [...options, '--dbname', DATABASE_URL, join(folder, 'database.dump')]);
    await cp(join(folder, 'photo-files'), MEDIA_DIR, { recursive: true });
    expect(await auditFiles(fresh)).toEqual(IN_STEP);

    const restored = mo.at(await fresh.launch(MAIN).address());
    expect(await restored.call(postsApi.list, { query: { groupId } })).toEqual(blog);
    expect(await bytesOf(restored, `/media/${fleeting.id}`)).toEqual(picture);
    const second = await restored.call(chatApi.send, { params: chat, body: { text: 'We are back' } });
    expect((await restored.call(chatApi.list, { params: chat, query: {} })).items).toEqual([second, first]);
  });

  test('that fails leaves the last one whole, and one that meets a lost file names it', async () => {
    const folder = join(scratch, 'weekly');
    await mkdir(folder);
    await writeFile(join(folder, 'database.dump'), 'last week');
    const dumped = link.holdAt(COMMIT, /pg_export_snapshot/);
    const backup = backUp(folder, { DATABASE_URL: link.url });
    (await dumped).cut();
    expect(await backup).toEqual({ code: 1, output: expect.stringContaining('The backup failed') });
    expect(await readFile(join(folder, 'database.dump'), 'utf8')).toBe('last week');

    const { id } = await uploadPhoto(mo, groupId);
    const { rows } = await site.db.query('select storage_key from media where id = $1', [id]);
    const lost = fullSizeName(rows[0].storage_key);
    await rm(pathInFolder(site.settings.MEDIA_DIR, lost));
    expect(await backUp(folder)).toEqual({ code: 1, output: expect.stringContaining(lost) });
  });

  test('never goes into a folder that holds the live photos', async () => {
    expect(await backUp(site.settings.MEDIA_DIR)).toEqual({
      code: 1,
      output: expect.stringContaining('MEDIA_DIR'),
    });
  });
});

test('SIGTERM ends it cleanly, and it has logged no fault', async () => {
  expect(await server.signal('SIGTERM')).toEqual({
    code: 0,
    output: expect.not.stringContaining('"level":50'),
  });
});
