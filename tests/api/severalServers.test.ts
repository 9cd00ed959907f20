import { randomUUID } from 'node:crypto';
import { chatApi } from '@porchlight/common/contracts/chat';
import { meApi } from '@porchlight/common/contracts/me';
import { membersApi } from '@porchlight/common/contracts/members';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { closeCodes } from '@porchlight/common/contracts/realtime';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { HOUR, MINUTE } from '@porchlight/common/durations';
import { afterAll, expect, test } from 'vitest';
import journal from '../../backend/migrations/meta/_journal.json';
import { signInMailTo } from '../support/mail';
import { CheckedClient } from '../support/person';
import { uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { linkToDatabase } from '../support/processes/link';
import { startSite } from '../support/processes/site';

const site = await startSite({ isMigrated: false });
const link = await linkToDatabase(site.settings.DATABASE_URL);
afterAll(() => site.stop().finally(link.close));

// A first server stalls halfway through migrating. Two more line up behind it, and then it is cut off.
const halfway = link.holdAt(/CREATE TABLE "posts"/);
const firstStart = site.startServer({ DATABASE_URL: link.url }).catch(String);
await halfway;
const starts = Promise.all([site.startServer(), site.startServer()]);
const waiters = `select pg_sleep(0.1), count(*) from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;
while ((await site.db.query(waiters)).rows[0].count < 2);
link.cut();
const [east, west] = await starts;

async function meet() {
  const [mo, ana] = await Promise.all([site.signUp(east.url, 'Mo'), site.signUp(west.url, 'Ana')]);
  const group = await mo.gather('Lake crew', ana);
  return { mo, ana, group, poll: await startPoll(mo, group.id) };
}

test('servers that start together migrate once, also after a migration that was cut short', async () => {
  expect(await firstStart).toContain('DATABASE_URL');
  const { rows } = await site.db.query(
    'select created_at::float from drizzle.__drizzle_migrations order by id',
  );
  expect(rows.map(({ created_at }) => created_at)).toEqual(journal.entries.map(({ when }) => when));
});

test('chat, votes and photos cross between servers, and a message sent to both is kept once', async () => {
  const { mo, ana, group, poll } = await meet();
  const params = { id: poll.id };
  const [moEast, moWest, anaWest] = await Promise.all([mo.socket(), mo.at(west.url).socket(), ana.socket()]);

  const frame = { type: 'chat:send', pollId: poll.id, clientId: randomUUID(), text: 'Friday?' };
  for (const socket of [moEast, moWest]) socket.send(frame);
  const [{ message }, repeat] = await Promise.all([moEast.next('chat:ack'), moWest.next('chat:ack')]);
  expect(repeat.message).toEqual(message);
  expect((await anaWest.next('chat:new')).message).toEqual(message);
  expect((await ana.call(chatApi.list, { params, query: {} })).items).toEqual([message]);

  const body = { optionId: poll.options[0].id, answer: 'yes' as const };
  await Promise.all([mo, ana].map((person) => person.call(pollsApi.vote, { params, body })));
  for (const socket of [moEast, anaWest]) {
    const heard = [await socket.next('vote:update'), await socket.next('vote:update')];
    expect(heard.map(({ userId }) => userId).sort()).toEqual([mo.id, ana.id].sort());
  }
  expect((await mo.call(pollsApi.get, { params })).options[0].counts.yes).toBe(2);

  const photo = await uploadPhoto(mo, group.id, 'flash');
  expect((await ana.fetch(`/media/${photo.id}`)).status).toBe(200);
});

test('someone removed on one server is at once a stranger on the other', async () => {
  const { mo, ana, group, poll } = await meet();
  const params = { id: poll.id };
  const [removed, witness] = await Promise.all([ana.socket(), mo.at(west.url).socket()]);
  await ana.call(pollsApi.get, { params });

  await mo.call(membersApi.remove, { params: { id: group.id, userId: ana.id } });
  expect((await ana.attempt(pollsApi.get, { params })).status).toBe(404);
  await mo.call(chatApi.send, { params, body: { text: 'Just us now' } });
  await witness.next('chat:new');
  removed.send({ type: 'chat:send', pollId: poll.id, clientId: randomUUID(), text: 'Hello?' });
  expect((await removed.next('chat:refused')).status).toBe(404);
  expect(JSON.stringify(removed.frames)).not.toContain('Just us now');
});

test('signing out everywhere on one server ends a session and its socket on the other', async () => {
  const laptop = await site.signUp(east.url, 'Mo');
  const phone = await site.signUp(west.url, 'Mo', laptop.email);
  const socket = await phone.socket();
  await laptop.call(signInApi.signOut, { body: { where: 'everywhere' } });
  expect((await phone.attempt(meApi.get)).status).toBe(401);
  expect(await socket.closed).toBe(closeCodes.signedOut);
});

test('sign-in mails, guesses and links are counted across servers', async () => {
  const doors = [east, west].map(({ url }) => new CheckedClient(url));
  const atOnce = async (times: number, ...call: Parameters<CheckedClient['attempt']>) => {
    const answers = await Promise.all(Array.from({ length: times }, (_, n) => doors[n % 2].attempt(...call)));
    return answers.map(({ status }) => status).sort();
  };
  const email = 'kai@example.com';
  expect(await atOnce(7, signInApi.requestLink, { body: { email } })).toEqual([
    202, 202, 202, 202, 202, 429, 429,
  ]);
  const { token } = signInMailTo(site.inbox, email);
  expect(await atOnce(2, signInApi.verify, { body: { token } })).toEqual([200, 400]);

  const other = 'lena@example.com';
  await atOnce(1, signInApi.requestLink, { body: { email: other } });
  const { code } = signInMailTo(site.inbox, other);
  await atOnce(5, signInApi.verify, {
    body: { email: other, code: code === '000000' ? '111111' : '000000' },
  });
  expect(await atOnce(2, signInApi.verify, { body: { email: other, code } })).toEqual([400, 400]);
});

test('the schedule runs by itself, and two servers do its work once', { timeout: 4 * MINUTE }, async () => {
  const { mo, group } = await meet();
  const poll = await startPoll(mo, group.id, { deadline: new Date(Date.now() + HOUR).toISOString() });
  const pushes = () =>
    site.pushes.filter(({ userId, batch }) => userId === mo.id && batch.path.includes(poll.id));
  site.advanceClock(2 * HOUR);

  await expect.poll(pushes, { timeout: 3 * MINUTE }).not.toEqual([]);
  const { items } = await mo.call(notificationsApi.list, { query: {} });
  expect(items.filter(({ kind }) => kind === 'deadlinePassed')).toHaveLength(1);
  // A server that has drained has nothing more on its way.
  const exits = await Promise.all([east.signal('SIGTERM'), west.signal('SIGTERM')]);
  expect(exits).toMatchObject([{ code: 0 }, { code: 0 }]);
  expect(pushes()).toHaveLength(1);
});
