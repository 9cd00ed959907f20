import { randomUUID } from 'node:crypto';
import { chatApi } from '@porchlight/common/contracts/chat';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi, type Poll } from '@porchlight/common/contracts/polls';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { Person } from '../support/person';
import { startPoll } from '../support/polls';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const [mo, ana, kai] = await Promise.all(['Mo', 'Ana', 'Kai'].map((name) => server.signUp(name)));
const group = await mo.gather('Lake crew', ana, kai);

const say = (person: Person, { id }: Poll, text: string, more = {}) =>
  person.call(chatApi.send, { params: { id }, body: { text, ...more } });
const chatOf = async ({ id }: Poll) => (await mo.call(chatApi.list, { params: { id }, query: {} })).items;
const remove = (person: Person, { id }: { id: string }) => person.call(chatApi.remove, { params: { id } });

async function tablesHolding(word: string) {
  const { rows } = await server.db.execute(sql`
    select tablename from pg_tables
    where case when schemaname in ('pg_catalog', 'information_schema') then false
      else query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text ~* ${word} end`);
  return rows.map(({ tablename }) => tablename);
}

test('a reply quotes the start of a message in the same chat, and of no other', async () => {
  const [poll, other] = [await startPoll(mo, group.id), await startPoll(mo, group.id)];
  const { id } = await say(kai, poll, 'Two seats free. '.repeat(50));
  const reply = await say(ana, poll, 'One for me', { replyToId: id });
  expect(reply.replyTo).toMatchObject({
    id,
    author: { nickname: 'Kai' },
    text: 'Two seats free. '.repeat(10),
  });
  expect(await chatOf(poll)).toMatchObject([reply, { replyTo: null }]);
  const body = { text: 'One for me', replyToId: id };
  expect(await ana.attempt(chatApi.send, { params: { id: other.id }, body })).toMatchObject({ status: 404 });
});

test("a deleted message's words leave the whole database, and sending it again does not bring them back", async () => {
  const poll = await startPoll(mo, group.id);
  const secret = { id: randomUUID(), text: 'The door code is quokka' };
  const sendWithKey = (person: Person, body: object) =>
    person.fetch(`/polls/${poll.id}/messages`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'idempotency-key': randomUUID() },
      body: JSON.stringify(body),
    });
  await sendWithKey(ana, secret);
  await sendWithKey(kai, { text: 'Thanks', replyToId: secret.id });
  expect(await tablesHolding('quokka')).toEqual(['chat_messages']);

  await Promise.all([remove(ana, secret), remove(mo, secret)]);
  await say(ana, poll, secret.text, secret);
  await say(kai, poll, 'Too late', { replyToId: secret.id });
  expect(await tablesHolding('quokka')).toEqual([]);
  expect(await chatOf(poll)).toMatchObject([
    { text: 'Too late', replyTo: { text: null } },
    { text: 'Thanks', replyTo: { text: null } },
    { text: 'This message was deleted', event: { kind: 'deleted' } },
  ]);
});

test('a deleted message is no longer unread, nor in the inbox', async () => {
  const poll = await startPoll(mo, group.id);
  const message = await say(ana, poll, 'Wrong chat');
  const news = async () => ({
    unread: (await mo.call(pollsApi.get, { params: { id: poll.id } })).unreadCount,
    notices: (await mo.call(notificationsApi.list, { query: {} })).items.filter(({ path }) =>
      path.includes(poll.id),
    ).length,
  });
  await server.catchUp();
  expect(await news()).toEqual({ unread: 1, notices: 1 });
  await remove(ana, message);
  expect(await news()).toEqual({ unread: 0, notices: 0 });
});
