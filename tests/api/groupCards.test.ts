import { chatApi } from '@porchlight/common/contracts/chat';
import { flashApi } from '@porchlight/common/contracts/flash';
import { groupLimits, groupsApi } from '@porchlight/common/contracts/groups';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY, HOUR } from '@porchlight/common/durations';
import { afterEach, expect, test } from 'vitest';
import type { Person } from '../support/person';
import { uploadPhoto } from '../support/photos';
import { optionIn, startPoll } from '../support/polls';
import { publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
afterEach(() => server.clock.set(new Date()));

const nothing = { meetups: 0, flash: 0, blog: 0 };
const cardOf = async (person: Person) => (await person.call(groupsApi.list)).items[0]!;
const say = (person: Person, id: string) =>
  person.call(chatApi.send, { params: { id }, body: { text: 'Hello' } });

async function lakeCrew() {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id: groupId, inviteCode } = await mo.gather('Lake crew', ana);
  return { mo, ana, groupId, inviteCode };
}

test('the badge counts what others added since I joined, until I have seen it', async () => {
  const { mo, ana, groupId, inviteCode } = await lakeCrew();
  const post = await publish(ana, groupId);
  const poll = await startPoll(ana, groupId);
  const [first] = [await say(ana, poll.id), await say(ana, poll.id)];
  await uploadPhoto(ana, groupId, 'flash');
  const kai = await server.signUp('Kai');
  await kai.call(groupsApi.join, { body: { inviteCode } });

  expect((await cardOf(mo)).unread).toEqual({ meetups: 3, flash: 1, blog: 1 });
  expect((await cardOf(ana)).unread).toEqual(nothing);
  expect((await cardOf(kai)).unread).toEqual(nothing);

  await mo.call(postsApi.markRead, { params: { id: post.id } });
  await mo.call(chatApi.markRead, { params: { id: poll.id }, body: { sequence: first.sequence } });
  await mo.call(flashApi.markSeen, { body: { groupId, upTo: server.clock.now().toISOString() } });
  await say(ana, poll.id);
  expect((await cardOf(mo)).unread).toEqual({ ...nothing, meetups: 2 });
  expect((await cardOf(kai)).unread).toEqual({ ...nothing, meetups: 1 });
});

test('a busy chat stops the count at its limit, and does not bury a quiet one', async () => {
  const { mo, ana, groupId } = await lakeCrew();
  const [quiet, busy] = [await startPoll(mo, groupId), await startPoll(mo, groupId)];
  await say(ana, quiet.id);
  await Promise.all(Array.from({ length: groupLimits.unread }, () => say(ana, busy.id)));
  const { sequence } = await say(ana, busy.id);
  expect((await cardOf(mo)).unread.meetups).toBe(groupLimits.unread);
  await mo.call(chatApi.markRead, { params: { id: busy.id }, body: { sequence } });
  expect((await cardOf(mo)).unread.meetups).toBe(1);
});

test('flash photos leave the card and its badge after a day', async () => {
  const { mo, ana, groupId } = await lakeCrew();
  const { createdAt } = await publish(mo, groupId);
  await uploadPhoto(ana, groupId, 'flash');
  await uploadPhoto(mo, groupId, 'flash');
  const { expiresAt } = (await mo.call(flashApi.list, { query: { groupId } })).items.at(-1)!;
  expect(await cardOf(mo)).toMatchObject({ flash: { count: 2, expiresAt }, unread: { flash: 1 } });
  server.clock.advance(DAY);
  expect(await cardOf(mo)).toMatchObject({ flash: null, unread: nothing, lastPostAt: createdAt });
});

test('a confirmed meetup is next until it ends, and then it is when we last met', async () => {
  const { mo, groupId } = await lakeCrew();
  async function settle(title: string, days: number) {
    const { id, options } = await startPoll(mo, groupId, { title, options: [optionIn(1), optionIn(days)] });
    return mo.call(pollsApi.confirm, { params: { id }, body: { optionId: options[1]!.id } });
  }
  await settle('Dumpling night', 9);
  const walk = await settle('Winter walk', 5);
  await mo.call(pollsApi.cancel, { params: { id: (await settle('Called off', 2)).id } });

  const { start } = optionIn(5);
  const coming = { nextMeetup: { pollId: walk.id, title: 'Winter walk', start }, lastMetAt: null };
  expect(await cardOf(mo)).toMatchObject(coming);
  server.clock.set(start);
  server.clock.advance(2 * HOUR);
  expect(await cardOf(mo)).toMatchObject(coming);
  server.clock.advance(HOUR);
  expect(await cardOf(mo)).toMatchObject({ nextMeetup: { title: 'Dumpling night' }, lastMetAt: start });
});

test('a poll needs my vote until I give one, it closes, or its dates pass', async () => {
  const { mo, ana, groupId } = await lakeCrew();
  const titles = async (person: Person) => (await cardOf(person)).needsVote.map(({ title }) => title);
  const { id, options } = await startPoll(ana, groupId, { title: 'Cinema' });
  await startPoll(ana, groupId, { title: 'Games', deadline: optionIn(2).start });
  expect(await titles(mo)).toEqual(['Games', 'Cinema']);

  await mo.call(pollsApi.vote, { params: { id }, body: { optionId: options[0]!.id, answer: 'no' } });
  expect(await titles(mo)).toEqual(['Games']);
  server.clock.advance(3 * DAY);
  expect([await titles(mo), await titles(ana)]).toEqual([[], ['Cinema']]);
  server.clock.advance(7 * DAY);
  expect(await titles(ana)).toEqual([]);
});
