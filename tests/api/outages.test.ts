import { randomUUID } from 'node:crypto';
import { connectDatabase } from '@porchlight/backend/database/connect';
import { createLog } from '@porchlight/backend/log';
import { chatApi } from '@porchlight/common/contracts/chat';
import { flashApi } from '@porchlight/common/contracts/flash';
import { getHealth } from '@porchlight/common/contracts/health';
import { mediaApi } from '@porchlight/common/contracts/media';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { closeCodes } from '@porchlight/common/contracts/realtime';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { MINUTE } from '@porchlight/common/durations';
import { LiveSocket } from '@porchlight/frontend/src/services/socket/LiveSocket';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import type { Person } from '../support/person';
import { makePhoto, photoForm, uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, draftOf, photoNode, publish } from '../support/posts';
import { auditFiles, IN_STEP } from '../support/processes/files';
import { BEGIN, COMMIT, linkToDatabase, startLink } from '../support/processes/link';
import { holdAt, startSite } from '../support/processes/site';

/** More than a server has connections or workers, so that any that are not given back run out. */
const MANY = 12;

const site = await startSite();
const database = await linkToDatabase(site.settings.DATABASE_URL);
const mail = await startLink({ host: '127.0.0.1', port: Number(new URL(site.inbox.url).port) });
afterAll(() => site.stop().finally(database.close).finally(mail.close));

// One process lives through every outage in this file.
const server = await site.startServer({
  DATABASE_URL: database.url,
  SMTP_URL: `smtp://127.0.0.1:${mail.port}`,
});
let mo: Person, ana: Person, groupId: string;

beforeEach(async () => {
  site.at = {};
  [mo, ana] = await server.unlessItEnds(
    Promise.all([site.signUp(server.url, 'Mo'), site.signUp(server.url, 'Ana')]),
  );
  groupId = (await mo.gather('Lake crew', ana)).id;
});

const health = async (person = mo) => (await person.attempt(getHealth)).status;
const inboxOf = async (person: Person) =>
  (await person.call(notificationsApi.list, { query: {} })).items.map(({ kind }) => kind);
const fail = () => Promise.reject(new Error('Out of order'));

describe('PostgreSQL', () => {
  test("is cut off and comes back, and so do requests, the app's socket and jobs", async () => {
    const poll = await startPoll(ana, groupId);
    const heard: string[] = [];
    const closes: number[] = [];
    const app = new LiveSocket({
      open: () =>
        new WebSocket(`${server.url}/realtime`, { headers: { authorization: `Bearer ${ana.token}` } })
          .on('error', () => undefined)
          .on('close', (code) => closes.push(code)) as never,
      onFrame: ({ type }) => heard.push(type),
      onSilent() {},
      onRejected() {},
    });
    onTestFinished(() => app.stop());
    const greetings = () => heard.filter((type) => type === 'hello').length;
    app.wake();
    await expect.poll(greetings).toBe(1);

    database.cut();
    await expect.poll(() => closes).toContain(closeCodes.tryAgain);
    expect(await health()).toBe(503);
    // A 401 or 404 would make the app sign out, or forget the group.
    expect((await ana.attempt(pollsApi.get, { params: { id: poll.id } })).status).toBe(500);

    database.restore();
    await expect.poll(greetings).toBe(2);
    await mo.call(chatApi.send, { params: { id: poll.id }, body: { text: 'Back again' } });
    await expect.poll(() => heard).toContain('chat:new');
    site.advanceClock(3 * MINUTE);
    await expect.poll(site.eachMinute(() => inboxOf(ana))).toEqual(['chat']);
  });

  test('drops connections as transactions begin, and the server does not run out of them', async () => {
    for (let drops = 0; drops < MANY; drops += 1) {
      const beginning = database.holdAt(BEGIN);
      const write = mo.attempt(postsApi.create, { body: draftOf(groupId) });
      (await beginning).cut();
      await write;
    }
    expect(await publish(mo, groupId, { title: 'Still here' })).toMatchObject({ title: 'Still here' });
  });

  test.each(['before', 'after'])(
    'drops a connection just %s a commit, and a retry stores once',
    async (when) => {
      const query = { groupId, purpose: 'flash', id: randomUUID() };
      const upload = async () => mo.attempt(mediaApi.upload, { query, body: photoForm(await makePhoto()) });
      const committing = database.holdAt(COMMIT, /insert into "media"/);
      const firstTry = upload();
      const commit = await committing;
      if (when === 'after') await commit.deliver();
      commit.cut();
      expect((await firstTry).status).toBe(500);
      expect((await ana.fetch(`/media/${query.id}`)).status).toBe(when === 'after' ? 200 : 404);

      expect((await upload()).status).toBe(201);
      expect((await mo.call(flashApi.quota)).used).toBe(1);
      expect(await auditFiles(site)).toEqual(IN_STEP);
    },
  );

  test('is cut off in the middle of a job, which is done once it is back', async () => {
    const telling = database.holdAt(COMMIT, new RegExp(`${ana.id}.*newPoll`, 's'));
    await startPoll(mo, groupId);
    await telling;
    database.cut();
    await expect.poll(server.output).toMatch(/"task":"happening".*in the background failed/s);
    expect(await health()).toBe(503);

    database.restore();
    site.advanceClock(3 * MINUTE);
    await expect.poll(site.eachMinute(() => inboxOf(ana))).toEqual(['newPoll']);
  });

  test('is used with time limits, also when its address names none', async () => {
    const pool = connectDatabase(site.settings.DATABASE_URL, createLog('silent')).$client;
    const { rows } = await pool.query('show idle_in_transaction_session_timeout').finally(() => pool.end());
    expect([pool.options.query_timeout, ...Object.values(rows[0])]).toEqual([MINUTE, '30s']);
  });

  test('goes silent on a server that holds a lock, which holds up neither the others nor that server', async () => {
    const link = await linkToDatabase(site.settings.DATABASE_URL);
    const shortLimits = '&query_timeout=3000&idle_in_transaction_session_timeout=3000';
    const other = await site.startServer({ DATABASE_URL: link.url + shortLimits });
    onTestFinished(() => other.signal('SIGKILL').then(link.close));
    const poll = await startPoll(mo, groupId);
    const vote = { params: { id: poll.id }, body: { optionId: poll.options[0].id, answer: 'yes' as const } };

    const committing = link.holdAt(COMMIT, new RegExp(vote.body.optionId));
    let stuck;
    // On a busy machine the short limits may end a try before its commit.
    do stuck = mo.at(other.url).attempt(pollsApi.confirm, vote);
    while ('status' in (await Promise.race([committing, stuck])));
    link.silence();
    expect(await ana.call(pollsApi.vote, vote)).toMatchObject({ state: 'open' });
    link.restore();
    expect((await stuck).status).toBe(500);
    await expect.poll(() => health(mo.at(other.url)), { timeout: MINUTE }).toBe(200);
  });
});

test('mail that hangs holds up nothing else, and signing in works once it is back', async () => {
  mail.silence();
  const emails = Array.from({ length: MANY }, (_, index) => `friend${index}@example.com`);
  const requests = Promise.all(emails.map((email) => mo.attempt(signInApi.requestLink, { body: { email } })));
  await expect.poll(mail.countSilent).toBeGreaterThanOrEqual(MANY);
  await publish(mo, groupId);

  mail.cut();
  for (const answer of await requests)
    expect(answer).toMatchObject({ status: 503, body: { error: { code: 'mailFailed' } } });
  mail.restore();
  expect(await site.signUp(server.url, 'Kai', emails[0])).toMatchObject({ email: emails[0] });
});

test.each(['fileOpening', 'fileReading'] as const)(
  'storage that fails at %s never passes off a part of a photo or an export as the whole',
  async (step) => {
    const photo = await uploadPhoto(mo, groupId);
    await publish(mo, groupId, { body: bodyOf(photoNode(photo.id)) });
    const download = (path: string) =>
      mo
        .fetch(path)
        .then(async (response) => (await response.arrayBuffer()) && response.status)
        .catch(() => 'broken off');

    for (const path of [`/media/${photo.id}`, `/groups/${groupId}/export`, '/me/export']) {
      site.at[step] = fail;
      expect(await download(path), path).toBeOneOf([500, 'broken off']);
      site.at = {};
      expect(await download(path), path).toBe(200);
    }
  },
);

test('storage and push that hang do not hold up the inbox, and catch up afterwards', async () => {
  const [removing, pushing] = [holdAt(site, 'fileRemoved'), holdAt(site, 'push')];
  const photo = await uploadPhoto(ana, groupId, 'flash');
  await ana.call(flashApi.remove, { params: { id: photo.id } });
  await expect.poll(site.eachMinute(removing.isReached)).toBe(true);
  for (let polls = 1; polls <= 4; polls += 1) {
    await startPoll(mo, groupId);
    await expect.poll(site.eachMinute(() => inboxOf(ana))).toHaveLength(polls);
  }

  site.at.push = fail;
  removing.release();
  pushing.release();
  const tries = () => site.pushes.filter(({ userId }) => userId === ana.id).map(({ batch }) => batch.id);
  await expect.poll(site.eachMinute(() => new Set(tries()).size)).toBe(4);
  site.at = {};
  site.advanceClock(3 * MINUTE);
  const unsent = 'select from notification_batches where recipient_id = $1 and not sent';
  await expect.poll(site.eachMinute(async () => (await site.db.query(unsent, [ana.id])).rowCount)).toBe(0);
  await expect.poll(site.eachMinute(() => auditFiles(site))).toEqual(IN_STEP);
});
