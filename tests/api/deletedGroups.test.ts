import { readdir } from 'node:fs/promises';
import { calendarApi } from '@porchlight/common/contracts/calendar';
import { chatApi } from '@porchlight/common/contracts/chat';
import { deletedGroupsApi } from '@porchlight/common/contracts/deletedGroups';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { membersApi } from '@porchlight/common/contracts/members';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { searchApi } from '@porchlight/common/contracts/search';
import { DAY, HOUR } from '@porchlight/common/durations';
import { expect, test, vi } from 'vitest';
import type { Person } from '../support/person';
import { uploadPhoto } from '../support/photos';
import { confirmFirstOption, optionIn, startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const query = async (text: string, ...values) => (await server.db.$client.query(text, values)).rows;
const inboxOf = async (person: Person) => (await person.call(notificationsApi.list, { query: {} })).items;
const deletedBy = async (person: Person) => (await person.call(deletedGroupsApi.list, { query: {} })).items;

async function lakeCrew() {
  const [mo, ana, kai] = await Promise.all(
    ['Mo', 'Ana', 'Kai'].map((name) => server.signUp(name, { isPremium: true })),
  );
  const group = await mo.gather('Lake crew', ana, kai);
  const poll = await startPoll(ana, group.id, { options: [optionIn(200)] });
  await ana.call(pollsApi.vote, { params: poll, body: { optionId: poll.options[0].id, answer: 'yes' } });
  await ana.call(chatApi.send, { params: poll, body: { text: 'Bring boots' } });
  await confirmFirstOption(mo, await startPoll(ana, group.id, { options: [optionIn(201)] }));
  const photo = await uploadPhoto(ana, group.id);
  const post = await publish(ana, group.id, { body: bodyOf(photoNode(photo.id)) });
  const [{ storage_key: key }] = await query('select storage_key from media where id = $1', photo.id);
  await server.catchUp();

  async function remains() {
    const files = await readdir(server.context.settings.MEDIA_DIR!, { recursive: true });
    const rows = await query(
      'select id from groups where id = $1 union all select id from chat_messages where group_id = $1',
      group.id,
    );
    return [...rows, ...files.filter((file) => file.includes(key))];
  }
  return { mo, ana, kai, group, params: { id: group.id }, poll, post, photo, remains };
}

test("a deleted group is out of everyone's reach, and comes back whole on its last day", async () => {
  const { mo, ana, kai, group, params, poll, post, photo } = await lakeCrew();
  const window = { from: optionIn(199).start, to: optionIn(203).start, zone: 'UTC' };
  const seenBy = async (person: Person) => ({
    records: await Promise.all([
      person.attempt(groupsApi.get, { params }),
      person.attempt(membersApi.list, { params }),
      person.attempt(pollsApi.get, { params: poll }),
      person.attempt(chatApi.list, { params: poll, query: {} }),
      person.attempt(postsApi.get, { params: post }),
      person.fetch(`/media/${photo.id}`).then(({ status }) => ({ status })),
      person.attempt(groupsApi.join, { body: { inviteCode: group.inviteCode } }),
    ]),
    listed: [
      ...(await person.call(groupsApi.list)).items,
      ...(await person.call(calendarApi.list, { query: window })).items,
      ...(await person.call(searchApi.search, { body: { query: 'boots' } })).items,
    ],
  });
  await kai.call(notificationsApi.muteGroup, { params, body: { muted: true } });
  const before = await seenBy(ana);
  expect(before.listed).toHaveLength(4);
  const [socket, deliver] = [await ana.socket(), vi.spyOn(server.push, 'deliver')];

  await mo.call(groupsApi.delete, { params });
  expect((await socket.next('changed')).topics).toContain('groups');
  for (const person of [mo, ana])
    expect(await seenBy(person)).toMatchObject({ records: Array(7).fill({ status: 404 }), listed: [] });
  const text = 'The owner deleted Lake crew';
  for (const person of [ana, kai])
    expect(await inboxOf(person)).toMatchObject([{ kind: 'cancelled', exactKind: 'groupDeleted', text }]);
  await server.catchUp();
  expect(deliver.mock.calls).toEqual([[ana.id, text, expect.anything()]]);

  server.clock.advance(30 * DAY - HOUR);
  await server.catchUp();
  expect(await deletedBy(mo)).toMatchObject([{ id: group.id, name: 'Lake crew' }]);
  expect(await deletedBy(ana)).toEqual([]);
  await Promise.all([1, 2].map(() => mo.call(deletedGroupsApi.restore, { params })));
  server.clock.advance(DAY);
  await server.catchUp();
  expect(await seenBy(ana)).toEqual(before);
  expect(await inboxOf(ana)).toMatchObject([{ text: 'Lake crew is back', path: `groups/${group.id}` }]);
  expect((await kai.call(notificationsApi.settings)).mutedGroupIds).toEqual([group.id]);
  expect((await mo.attempt(deletedGroupsApi.erase, { params })).status).toBe(404);
});

test.each(['30 days pass', 'its owner erases it', "its owner's account goes"])(
  'it is purged when %s, and its members still learn why',
  async (cause) => {
    const { mo, ana, kai, params, poll, remains } = await lakeCrew();
    await query(
      `insert into chat_messages (poll_id, group_id, text, search_words, sent_at)
     select $1, $2, 'Hi', '', now() from generate_series(1, 4500)`,
      poll.id,
      params.id,
    );
    await mo.call(membersApi.remove, { params: { ...params, userId: kai.id } });
    await mo.call(groupsApi.delete, { params });

    if (cause === '30 days pass') server.clock.advance(30 * DAY);
    else if (cause === 'its owner erases it')
      await Promise.all([1, 2].map(() => mo.call(deletedGroupsApi.erase, { params })));
    else await mo.call(meApi.delete, { query: {} });
    expect([401, 404]).toContain((await mo.attempt(deletedGroupsApi.restore, { params })).status);
    await server.catchUp();

    expect(await remains()).toEqual([]);
    expect(await inboxOf(ana)).toMatchObject([{ groupId: params.id, groupName: 'Lake crew' }]);
    expect(await ana.call(deletedGroupsApi.status, { params })).toEqual({ deleted: true });
    expect(await kai.call(deletedGroupsApi.status, { params })).toEqual({ deleted: false });
  },
);

test('a member who deletes their account and posts meanwhile does not come back with it', async () => {
  const { mo, ana, params, post } = await lakeCrew();
  await mo.call(groupsApi.delete, { params });
  await ana.call(meApi.delete, { query: { posts: 'delete' } });
  expect(await query('select from notification_batches where recipient_id = $1', ana.id)).toEqual([]);
  expect(await mo.call(deletedGroupsApi.restore, { params })).toMatchObject({ memberCount: 2 });
  expect((await mo.attempt(postsApi.get, { params: post })).status).toBe(404);
});

test('of bringing back on one device and erasing on another, only one happens', async () => {
  const mo = await server.signUp('Mo');
  const endpoints = [deletedGroupsApi.restore, deletedGroupsApi.erase];
  for (let round = 0; round < 6; round += 1) {
    const params = await mo.gather('Notes');
    await mo.call(groupsApi.delete, { params });
    const answers = await Promise.all(
      endpoints.reverse().map((endpoint) => mo.attempt(endpoint, { params })),
    );
    const [done, refused] = answers.map(({ status }) => status).sort();
    expect(refused).toBe(404);
    expect((await mo.attempt(groupsApi.get, { params })).status).toBe(done === 200 ? 200 : 404);
  }
  expect(await deletedBy(mo)).toEqual([]);
});
