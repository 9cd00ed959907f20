import { randomUUID } from 'node:crypto';
import { users } from '@porchlight/backend/models/users';
import { chatApi } from '@porchlight/common/contracts/chat';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { profilesApi } from '@porchlight/common/contracts/profiles';
import { DAY, later } from '@porchlight/common/durations';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();

/** Mo has premium for a day, and is writing as the Captain. */
async function asCaptain() {
  const mo = await server.signUp('Mo', { isPremium: true, premiumUntil: later(server.clock.now(), DAY) });
  const ana = await server.signUp('Ana');
  const { id: groupId, activeProfile: first } = await mo.gather('Lake crew', ana);
  const { id } = await mo.call(profilesApi.create, { body: { groupId, nickname: 'The Captain' } });
  await mo.call(profilesApi.activate, { params: { id } });
  const nameShown = async () =>
    (await ana.call(membersApi.list, { params: { id: groupId } })).items[0]!.profile.nickname;
  return { mo, ana, groupId, first: { id: first.id }, captain: { id }, nameShown };
}

test('a free user gets 402 however fast they ask, and premium stops at ten', async () => {
  const { mo, ana, groupId } = await asCaptain();
  for (const [person, made, refusal] of [
    [ana, 0, 402],
    [mo, 8, 409],
  ] as const) {
    const answers = await Promise.all(
      Array.from({ length: 12 }, () =>
        person.attempt(profilesApi.create, { body: { groupId, nickname: 'Extra' } }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(made).fill(201),
      ...Array(12 - made).fill(refusal),
    ]);
  }
});

test("a retry makes one profile, and another's id cannot be taken", async () => {
  const { mo, ana, groupId } = await asCaptain();
  const body = { id: randomUUID(), groupId, nickname: 'Cook' };
  expect(await mo.call(profilesApi.create, { body })).toEqual(await mo.call(profilesApi.create, { body }));
  const { id } = (await ana.call(groupsApi.get, { params: { id: groupId } })).activeProfile;
  expect((await mo.attempt(profilesApi.create, { body: { ...body, id } })).status).toBe(409);
  for (const endpoint of [profilesApi.update, profilesApi.activate, profilesApi.retire]) {
    expect((await mo.attempt(endpoint, { params: { id }, body: {} })).status).toBe(404);
  }
});

test('what I write carries the active profile, but I have one vote', async () => {
  const { mo, groupId, first, captain } = await asCaptain();
  const { id, options } = await startPoll(mo, groupId);
  for (const params of [captain, first]) {
    await mo.call(profilesApi.activate, { params });
    expect(await mo.call(chatApi.send, { params: { id }, body: { text: 'Aye' } })).toMatchObject({
      profileId: params.id,
    });
    const poll = await mo.call(pollsApi.vote, {
      params: { id },
      body: { optionId: options[0]!.id, answer: 'yes' },
    });
    expect(poll.options[0]!.counts.yes).toBe(1);
  }
});

test('on a lapse the first profile is active, and can edit what the read-only ones wrote', async () => {
  const { mo, groupId, captain, nameShown } = await asCaptain();
  const { id, version } = await publish(mo, groupId);
  expect(await nameShown()).toBe('The Captain');

  server.clock.advance(DAY);
  expect(await nameShown()).toBe('Mo');
  expect((await mo.call(profilesApi.list, { query: { groupId } })).items).toMatchObject([
    { nickname: 'Mo', isActive: true, isReadOnly: false },
    { nickname: 'The Captain', isActive: false, isReadOnly: true },
  ]);
  for (const endpoint of [profilesApi.update, profilesApi.activate]) {
    expect((await mo.attempt(endpoint, { params: captain, body: { nickname: 'Skipper' } })).status).toBe(402);
  }
  expect(await mo.call(postsApi.update, { params: { id }, body: { version, title: 'Ahoy' } })).toMatchObject({
    title: 'Ahoy',
    author: captain,
  });

  await server.catchUp();
  await server.db.update(users).set({ isPremium: true, premiumUntil: null }).where(eq(users.id, mo.id));
  expect(await nameShown()).toBe('Mo');
});

test('a removed profile keeps its name on what it wrote, and the first cannot go', async () => {
  const { mo, groupId, first, captain, nameShown } = await asCaptain();
  const { id } = await publish(mo, groupId);
  await mo.call(profilesApi.retire, { params: captain });
  expect(await nameShown()).toBe('Mo');
  expect((await mo.call(postsApi.get, { params: { id } })).author).toMatchObject({ nickname: 'The Captain' });
  expect((await mo.attempt(profilesApi.activate, { params: captain })).status).toBe(404);
  expect((await mo.attempt(profilesApi.retire, { params: first })).status).toBe(409);
});

test('an avatar is my own upload to that group, and goes once it is taken off', async () => {
  const { mo, ana, groupId, first } = await asCaptain();
  const wear = (avatarMediaId: string | null) =>
    mo.attempt(profilesApi.update, { params: first, body: { avatarMediaId } });
  for (const wrong of [
    await uploadPhoto(ana, groupId, 'avatar'),
    await uploadPhoto(mo, (await mo.gather('Flat 4B')).id, 'avatar'),
    await uploadPhoto(mo, groupId, 'flash'),
  ]) {
    expect((await wear(wrong.id)).status).toBe(404);
  }

  const { id } = await uploadPhoto(mo, groupId, 'avatar');
  await wear(id);
  const { avatarUrl } = await mo.call(profilesApi.update, { params: first, body: { nickname: 'Moses' } });
  expect((await ana.fetch(avatarUrl!)).status).toBe(200);
  await wear(null);
  expect((await ana.fetch(avatarUrl!)).status).toBe(404);
});

test('namesakes in a group differ in colour, and each keeps theirs', async () => {
  const sams = await Promise.all([1, 2, 3].map(() => server.signUp('Sam', { isPremium: true })));
  const { id, inviteCode } = await sams[0].gather('The Sams');
  await Promise.all(sams.slice(1).map((sam) => sam.call(groupsApi.join, { body: { inviteCode } })));
  async function colours() {
    const { items } = await sams[0].call(membersApi.list, { params: { id } });
    return Object.fromEntries(items.map(({ userId, profile }) => [userId, profile.colourIndex]));
  }
  const before = await colours();
  expect(Object.values(before).sort()).toEqual([0, 1, 2]);

  await sams[1].call(membersApi.remove, { params: { id, userId: sams[1].id } });
  await sams[1].call(groupsApi.join, { body: { inviteCode } });
  const extra = await sams[2].call(profilesApi.create, { body: { groupId: id, nickname: 'Sam' } });
  await sams[2].call(profilesApi.activate, { params: { id: extra.id } });
  expect(await colours()).toEqual(before);
});
