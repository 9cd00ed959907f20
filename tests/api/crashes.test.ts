import { randomUUID } from 'node:crypto';
import { chatApi } from '@porchlight/common/contracts/chat';
import { flashApi } from '@porchlight/common/contracts/flash';
import { mediaApi } from '@porchlight/common/contracts/media';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { HOUR, MINUTE } from '@porchlight/common/durations';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import type { Person } from '../support/person';
import { makePhoto, photoForm, uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { auditFiles, IN_STEP } from '../support/processes/files';
import { COMMIT, linkToDatabase } from '../support/processes/link';
import { holdAt, startSite } from '../support/processes/site';

const site = await startSite();
const link = await linkToDatabase(site.settings.DATABASE_URL);
afterAll(() => site.stop().finally(link.close));

let server = await site.startServer({ DATABASE_URL: link.url });
let mo: Person, ana: Person, groupId: string;

beforeEach(async () => {
  [mo, ana] = await Promise.all([site.signUp(server.url, 'Mo'), site.signUp(server.url, 'Ana')]);
  groupId = (await mo.gather('Lake crew', ana)).id;
});

async function killAndRestart(settings = {}) {
  await server.signal('SIGKILL');
  link.cut();
  link.restore();
  site.at = { push: site.at.push };
  server = await site.startServer({ DATABASE_URL: link.url, ...settings });
  [mo, ana] = [mo.at(server.url), ana.at(server.url)];
}

const inboxOf = async (person: Person) =>
  (await person.call(notificationsApi.list, { query: {} })).items.map(({ kind }) => kind);
const idsIn = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);
const shareFlash = async (id: string) =>
  mo.call(mediaApi.upload, { query: { groupId, purpose: 'flash', id }, body: photoForm(await makePhoto()) });

describe('a server that is killed', () => {
  test('amid writes loses none that it acknowledged, and sending them all again doubles none', async () => {
    const chat = { id: (await startPoll(mo, groupId)).id };
    const kinds = [
      (id: string) => mo.call(chatApi.send, { params: chat, body: { id, text: 'On my way' } }),
      (id: string) => startPoll(mo, groupId, { id }),
      (id: string) => publish(mo, groupId, { id }),
    ];
    const ids = Array.from({ length: 24 }, () => randomUUID());
    const writeAll = () => ids.map((id, index) => kinds[index % 3](id));
    const stored = async () => [
      ...idsIn(await ana.call(chatApi.list, { params: chat, query: {} })),
      ...idsIn(await ana.call(pollsApi.list, { query: { groupId } })),
      ...idsIn(await ana.call(postsApi.list, { query: { groupId } })),
    ];

    const halfAPoll = link.holdAt(/insert into "poll_options"/);
    const writes = writeAll();
    const outcomes = Promise.allSettled(writes);
    await Promise.all([halfAPoll, Promise.any(writes)]);
    await killAndRestart();
    const acknowledged = (await outcomes).flatMap((one) => (one.status === 'fulfilled' ? one.value.id : []));
    expect(acknowledged.length).toBeLessThan(ids.length);
    expect(await stored()).toEqual(expect.arrayContaining(acknowledged));

    await Promise.all(writeAll());
    expect((await stored()).sort()).toEqual([chat.id, ...ids].sort());
    for (const { options } of (await ana.call(pollsApi.list, { query: { groupId } })).items)
      expect(options).toHaveLength(2);
    site.advanceClock(3 * MINUTE);
    await expect
      .poll(site.eachMinute(async () => (await inboxOf(ana)).sort()))
      .toEqual(['chat', ...Array(9).fill('newPoll'), ...Array(8).fill('newPost')]);
  });

  test('amid an upload leaves no record, and its files are cleared away', async () => {
    const id = randomUUID();
    const writing = holdAt(site, 'fileWritten');
    const upload = shareFlash(id).catch(() => 'lost');
    await writing.reached;
    await killAndRestart();
    expect(await upload).toBe('lost');
    expect(idsIn(await ana.call(flashApi.list, { query: { groupId } }))).toEqual([]);

    await shareFlash(id);
    expect((await auditFiles(site)).orphaned).not.toEqual([]);
    site.advanceClock(HOUR);
    await expect.poll(site.eachMinute(() => auditFiles(site))).toEqual(IN_STEP);
    expect((await ana.fetch(`/media/${id}`)).status).toBe(200);
  });

  test('between recording an upload and answering stores and counts it once', async () => {
    const id = randomUUID();
    const committing = link.holdAt(COMMIT, /insert into "media"/);
    const upload = shareFlash(id).catch(() => 'lost');
    await (await committing).deliver();
    await killAndRestart();
    expect(await upload).toBe('lost');
    expect((await ana.fetch(`/media/${id}`)).status).toBe(200);

    await shareFlash(id);
    expect(idsIn(await ana.call(flashApi.list, { query: { groupId } }))).toEqual([id]);
    expect((await mo.call(flashApi.quota)).used).toBe(1);
    expect(await auditFiles(site)).toEqual(IN_STEP);
  });

  test('amid a clean-up leaves the rest to the next one', async () => {
    const kept = await uploadPhoto(mo, groupId);
    await publish(mo, groupId, { body: bodyOf(photoNode(kept.id)) });
    await shareFlash(randomUUID());
    const removing = holdAt(site, 'fileRemoved');
    site.advanceClock(25 * HOUR);
    await expect.poll(site.eachMinute(removing.isReached)).toBe(true);
    const halfway = await auditFiles(site);
    await killAndRestart();

    expect(halfway.missing).toEqual([]);
    expect(halfway.orphaned).not.toEqual([]);
    await expect.poll(site.eachMinute(() => auditFiles(site))).toEqual(IN_STEP);
    expect((await ana.fetch(`/media/${kept.id}`)).status).toBe(200);
  });

  test('amid a notification, and again amid its push, still tells once', async () => {
    const telling = link.holdAt(COMMIT, new RegExp(`${ana.id}.*newPoll`, 's'));
    await startPoll(mo, groupId);
    await telling;
    site.at.push = () => site.pushes.at(-1)!.userId === ana.id && new Promise(() => undefined);
    await killAndRestart();
    site.advanceClock(3 * MINUTE);
    const pushes = () => site.pushes.filter(({ userId }) => userId === ana.id);
    await expect.poll(site.eachMinute(pushes)).toHaveLength(1);

    await killAndRestart();
    site.at = {};
    site.advanceClock(3 * MINUTE);
    await expect.poll(site.eachMinute(pushes)).toHaveLength(2);
    // The same id lets the gateway drop the repeat.
    expect(pushes()[1]).toEqual(pushes()[0]);
    expect(await inboxOf(ana)).toEqual(['newPoll']);
  });

  test('leaves no job behind for good', async () => {
    const jobs = async () =>
      (await site.db.query('select id from graphile_worker.jobs')).rows.map(({ id }) => id);
    const sweeping = link.holdAt(/delete from "rate_windows"/);
    await site.strikeMinute();
    await sweeping;
    const before = await jobs();
    await killAndRestart();
    site.advanceClock(3 * MINUTE);
    await expect
      .poll(site.eachMinute(async () => (await jobs()).filter((id) => before.includes(id))))
      .toEqual([]);
  });
});

describe('SIGTERM', () => {
  test('closes sockets, takes nothing new, and lets a running request finish', async () => {
    const id = randomUUID();
    const [socket, asleep] = [await ana.socket(), await ana.socket()];
    asleep.ws.pause();
    const writing = holdAt(site, 'fileWritten');
    const upload = shareFlash(id);
    await writing.reached;

    const exit = server.signal('SIGTERM');
    await socket.closed;
    await expect.poll(() => ana.fetch('/health').catch(() => 'refused')).toBe('refused');
    writing.release();
    expect(await upload).toMatchObject({ id });
    expect((await exit).code).toBe(0);

    await killAndRestart({ MAX_DRAIN: '200' });
    expect((await ana.fetch(`/media/${id}`)).status).toBe(200);
  });

  test('gives up on a request that never ends, and says so', async () => {
    const writing = holdAt(site, 'fileWritten');
    const upload = shareFlash(randomUUID()).catch(() => 'lost');
    await writing.reached;
    expect(await server.signal('SIGTERM')).toEqual({
      code: 1,
      output: expect.stringContaining('unfinished'),
    });
    expect(await upload).toBe('lost');
  });
});
