import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { folderStorage, pathInFolder } from '@porchlight/backend/gateways/folderStorage';
import { backUp as backUpAt } from '@porchlight/backend/services/backup/backUp';
import { BackupFolder, generationsToKeep } from '@porchlight/backend/services/backup/BackupFolder';
import { fullSizeName } from '@porchlight/backend/services/media/files';
import { chatApi } from '@porchlight/common/contracts/chat';
import { flashApi } from '@porchlight/common/contracts/flash';
import { meApi } from '@porchlight/common/contracts/me';
import { postsApi } from '@porchlight/common/contracts/posts';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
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
import { releases } from '../support/releases';

const run = promisify(execFile);
const [MAIN, BACKUP, RESTORE, CHECK, PREMIUM] = ['main', 'backup', 'restore', 'checkPhotos', 'premium'].map(
  (name) => resolve(`backend/dist/${name}.js`),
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

  test("a media folder that has none of this database's photos", async () => {
    const MEDIA_DIR = join(scratch, 'mistyped');
    expect(await complaintAbout({ MEDIA_DIR })).toEqual([
      expect.stringMatching(/^MEDIA_DIR names a folder that cannot be used: none of this database's photos/),
    ]);
    expect(existsSync(MEDIA_DIR)).toBe(false);
  });

  test('a port that is taken', async () => {
    expect(await complaintAbout({ PORT: new URL(url).port })).toEqual([
      expect.stringMatching(/^HOST and PORT name an address that cannot be used: .*EADDRINUSE/),
    ]);
  });
});

test('once the loss of all photos is accepted, it starts without them', async () => {
  const settings = { MEDIA_DIR: join(scratch, 'new-disk') };
  expect(await site.launch(CHECK, settings).exited).toMatchObject({ code: 1 });
  expect(await site.launch(CHECK, settings, ['--accept-losses']).exited).toMatchObject({ code: 0 });
  const restarted = site.launch(MAIN, settings);
  expect((await fetch(`${await restarted.address()}/health`)).status).toBe(200);
  await restarted.signal('SIGTERM');
});

const toolsVersion = await run('pg_dump', ['--version']).then(
  ({ stdout }) => Number(/\d+/.exec(stdout)),
  () => 0,
);
const serverVersion = parseInt((await site.db.query('show server_version')).rows[0].server_version);

describe.skipIf(toolsVersion < serverVersion)('a backup (needs pg_dump, no older than the server)', () => {
  const backUp = (folder: string, settings = {}) =>
    site.launch(BACKUP, { PATH: process.env.PATH, ...settings }, [folder]).exited;

  async function emptySite() {
    const fresh = await startSite({ isMigrated: false });
    onTestFinished(fresh.stop);
    return fresh;
  }

  async function restore(...args: string[]) {
    const fresh = await emptySite();
    expect(await fresh.launch(RESTORE, { PATH: process.env.PATH }, args).exited).toMatchObject({ code: 0 });
    expect(await auditFiles(fresh)).toEqual(IN_STEP);
    return fresh;
  }

  async function contentsOf(folder: string) {
    const entries = await readdir(folder, { recursive: true, withFileTypes: true });
    const paths = entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => join(parentPath, name));
    return Object.fromEntries(
      await Promise.all(paths.map(async (path) => [path, await readFile(path, 'base64')])),
    );
  }

  async function expectPrivate(folder: string) {
    for (const path of await readdir(folder, { recursive: true }))
      expect((await stat(join(folder, path))).mode & 0o077, path).toBe(0);
  }

  async function fileOf({ id }: { id: string }) {
    const { rows } = await site.db.query('select storage_key from media where id = $1', [id]);
    return fullSizeName(rows[0].storage_key);
  }

  test('made while photos come and go restores every record and lasting photo, for its owner alone', async () => {
    const folder = join(scratch, 'nightly');
    const chat = { id: (await startPoll(mo, groupId)).id };
    const first = await mo.call(chatApi.send, { params: chat, body: { text: 'Zażółć 🏮' } });
    const flashFile = await fileOf(await uploadPhoto(mo, groupId, 'flash'));
    const going = await uploadPhoto(mo, groupId);
    const picture = await bytesOf(mo, `/media/${going.id}`);
    const blog = await mo.call(postsApi.list, { query: { groupId } });

    const dumped = link.holdAt(COMMIT, /pg_export_snapshot/);
    const backup = backUp(folder, { DATABASE_URL: link.url });
    const beforeCopying = await dumped;
    await uploadPhoto(mo, groupId);
    await site.db.query('delete from media where id = $1', [going.id]);
    await site.strikeMinute();
    await expect.poll(async () => (await site.db.query('select from graphile_worker.jobs')).rowCount).toBe(0);
    beforeCopying.resume();
    expect(await backup).toMatchObject({ code: 0 });
    await expect.poll(site.eachMinute(() => auditFiles(site))).toEqual(IN_STEP);
    expect(Object.keys(await contentsOf(folder)).join()).not.toContain(flashFile);

    const fresh = await restore(folder);
    await expectPrivate(folder);
    await expectPrivate(fresh.settings.MEDIA_DIR);
    const restored = mo.at(await fresh.launch(MAIN).address());
    expect(await restored.call(postsApi.list, { query: { groupId } })).toEqual(blog);
    expect(await bytesOf(restored, `/media/${going.id}`)).toEqual(picture);
    expect((await restored.call(flashApi.list, { query: { groupId } })).items).toEqual([]);
    const second = await restored.call(chatApi.send, { params: chat, body: { text: 'We are back' } });
    expect((await restored.call(chatApi.list, { params: chat, query: {} })).items).toEqual([second, first]);
    expect(await backUp(folder, fresh.settings)).toMatchObject({ code: 0 });
  });

  test('changes nothing when it fails, or meets an empty database or the wrong storage', async () => {
    const folder = join(scratch, 'weekly');
    expect(await backUp(folder)).toMatchObject({ code: 0 });
    const good = await contentsOf(folder);
    const failure = (words: string) => ({ code: 1, output: expect.stringContaining(words) });

    const dumped = link.holdAt(COMMIT, /pg_export_snapshot/);
    const backup = backUp(folder, { DATABASE_URL: link.url });
    (await dumped).cut();
    expect(await backup).toEqual(failure('The backup failed'));

    const madeAnew = await startSite();
    onTestFinished(madeAnew.stop);
    const { DATABASE_URL, MEDIA_DIR } = madeAnew.settings;
    expect(await backUp(folder, { DATABASE_URL })).toEqual(failure('belongs to another database'));
    expect(await backUp(folder, { MEDIA_DIR })).toEqual(failure("none of this database's photos"));
    expect(await contentsOf(folder)).toEqual(good);
    expect(await madeAnew.launch(RESTORE, {}, [folder]).exited).toEqual(failure('not empty'));
  });

  test('names missing, empty and shortened files, and the check puts them back from it', async () => {
    const folder = join(scratch, 'repairs');
    const names: string[] = [];
    for (let count = 0; count < 3; count++) names.push(await fileOf(await uploadPhoto(mo, groupId)));
    expect(await backUp(folder)).toMatchObject({ code: 0 });
    const whole = await contentsOf(site.settings.MEDIA_DIR);
    const [gone, empty, short] = names.map((name) => pathInFolder(site.settings.MEDIA_DIR, name));
    await Promise.all([rm(gone), truncate(empty), truncate(short, 100)]);

    for (const { code, output } of [await backUp(folder), await site.launch(CHECK).exited]) {
      expect(code).toBe(1);
      for (const [index, damage] of ['missing', 'empty', 'cut short'].entries())
        expect(output).toContain(`${names[index]} is ${damage}`);
    }
    expect(await site.launch(CHECK, {}, ['--repair-from', folder]).exited).toMatchObject({ code: 0 });
    expect(await contentsOf(site.settings.MEDIA_DIR)).toEqual(whole);
  });

  test('keeps a deleted photo until the last generation that has it lapses', async () => {
    const folder = join(scratch, 'fortnight');
    const { DATABASE_URL, MEDIA_DIR } = site.settings;
    const backups = new BackupFolder(folder);
    const backUpOn = (day: number) =>
      backUpAt(DATABASE_URL, folderStorage(MEDIA_DIR), backups, new Date(Date.UTC(2027, 2, day)));
    const photo = await uploadPhoto(mo, groupId);
    const file = await fileOf(photo);
    await backUpOn(1);
    await site.db.query('delete from media where id = $1', [photo.id]);
    for (let day = 2; day < 14; day++)
      await backups.addGeneration(new Date(Date.UTC(2027, 2, day)), async (dump) => {
        await cp(join(folder, 'database.dump'), dump);
        return [];
      });
    await backUpOn(14);

    const { settings } = await restore(folder, '2027-03-01');
    expect(existsSync(pathInFolder(settings.MEDIA_DIR, file))).toBe(true);
    await backUpOn(15);
    expect(await backups.generations()).toHaveLength(14);
    expect(await backups.photos.size(file)).toBeNull();

    const twiceDaily = ['2027-03-01T01', '2027-03-01T13', '2027-03-02T01', '2027-03-02T13'];
    expect(generationsToKeep(twiceDaily)).toEqual(twiceDaily.slice(1));
  });

  test('from release 1.1.0 restores, and stays as a generation without its flash photos when the next is made', async () => {
    const folder = join(scratch, 'earlier');
    const release = releases.find(({ version }) => version === '1.1.0')!;
    const earlier = await emptySite();
    await earlier.db.query(`${release.dump}; reset all`);
    await cp(release.mediaDir, join(folder, 'photo-files'), { recursive: true });
    await run('pg_dump', [
      '--format=custom',
      `--file=${join(folder, 'database.dump')}`,
      earlier.settings.DATABASE_URL,
    ]);
    const photosOf = async ({ db }) => (await db.query('select * from media order by id')).rows;

    const upgraded = await restore(folder);
    expect(await photosOf(upgraded)).toEqual(await photosOf(earlier));
    await upgraded.db.query('delete from media');
    expect(await backUp(folder, upgraded.settings)).toMatchObject({ code: 0 });

    const [oldest, ...later] = await new BackupFolder(folder).generations();
    expect(later).toHaveLength(1);
    const photos = await photosOf(earlier);
    const lasting = photos.filter(({ purpose }) => purpose !== 'flash');
    expect(await photosOf(await restore(folder, oldest))).toEqual(lasting);
    const flash = photos.find(({ purpose }) => purpose === 'flash');
    expect(Object.keys(await contentsOf(folder)).join()).not.toContain(flash.storage_key);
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
