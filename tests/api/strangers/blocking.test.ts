import { blocks } from '@porchlight/backend/models/safety';
import { chatApi } from '@porchlight/common/contracts/chat';
import { commentsApi, postCommentsApi } from '@porchlight/common/contracts/comments';
import { flashApi } from '@porchlight/common/contracts/flash';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { membersApi } from '@porchlight/common/contracts/members';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { profilesApi } from '@porchlight/common/contracts/profiles';
import { blocksApi } from '@porchlight/common/contracts/safety';
import { sharingApi } from '@porchlight/common/contracts/sharing';
import { DAY, HOUR } from '@porchlight/common/durations';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { addEvent } from '../../support/calendar';
import type { Person } from '../../support/person';
import { uploadPhoto } from '../../support/photos';
import { confirmFirstOption, optionIn, startPoll } from '../../support/polls';
import { addPart, bodyOf, paragraph, photoNode, publish } from '../../support/posts';
import { refusal } from '../../support/refusal';
import { contracts, type Parts } from './requests';
import { rulesOf } from './rules';
import { buildWorld, eventStart, words } from './world';

const world = await buildWorld();
const { server, ids, people } = world;
const { groupId } = ids;

const block = (by: Person, whom: Person) => by.call(blocksApi.block, { params: { userId: whom.id } });
const unblock = (by: Person, whom: Person) => by.call(blocksApi.unblock, { params: { userId: whom.id } });
const upload = async (by: Person, purpose: 'post' | 'flash' | 'avatar', to = groupId) =>
  (await uploadPhoto(by, to, purpose, world.photo)).id;
const signUp = (...names: string[]) =>
  Promise.all(names.map((name) => server.signUp(name, { isPremium: true })));

/** It holds the group's word too, which the table's searches look for. */
const text = `Nettle ${words.group}`;

/** Each read of the access table, as it stands there and again without its filters. */
function readsOf(about: typeof ids): [string, Parts][] {
  return rulesOf({ ...world, ids: about })
    .filter(([route]) => /^GET |search$/.test(route))
    .flatMap(([route, , request = {}]): [string, Parts][] => {
      const unfiltered = Object.entries(request.query ?? {}).filter(
        ([name]) => !/profileId|month|around/i.test(name),
      );
      const query = { ...Object.fromEntries(unfiltered), today: eventStart.slice(0, 10) };
      const taken = (given = {}) => JSON.stringify(contracts[route]!.query?.safeParse(given).data);
      const requests = taken(query) === taken(request.query) ? [request] : [request, { ...request, query }];
      return requests.map((each) => [route, each]);
    });
}

async function read(reader: Person, [route, request]: [string, Parts]) {
  const contract = contracts[route]!;
  if (!contract.gives?.includes('application/zip'))
    return { route, ...(await reader.attempt(contract, request)) };
  const response = await reader.fetch(contract.path.replace(':id', groupId));
  const files = Object.values(unzipSync(new Uint8Array(await response.arrayBuffer())));
  return { route, status: response.status, body: files.map((file) => strFromU8(file, true)).join() };
}

async function readAll(reader: Person, about = ids) {
  const answers = [];
  for (const request of readsOf(about)) answers.push(await read(reader, request));
  return answers;
}

type Answers = Awaited<ReturnType<typeof readAll>>;

/** Files carry the time at which they were made. */
const comparable = (answers: Answers) =>
  answers
    .filter(({ route, body }) => typeof body !== 'string' && route !== 'GET /blocks')
    .map((answer) =>
      JSON.parse(JSON.stringify(answer, (key, value) => (key === 'serverTime' ? undefined : value))),
    );

test(
  'every read route answers as if a blocked person had written and shared nothing',
  { timeout: 120_000 },
  async () => {
    const { member: mia, author: ana, owner } = people;
    const [bo] = (await signUp('Bo')) as [Person];
    await mia.call(notificationsApi.switchKind, { params: { kind: 'newMember' }, body: { on: false } });
    await bo.call(groupsApi.join, { body: { inviteCode: world.secrets.inviteCode } });
    await bo.call(pollsApi.vote, {
      params: { id: ids.pollId },
      body: { optionId: ids.optionId, answer: 'yes' },
    });
    const meetup = await confirmFirstOption(owner, await startPoll(owner, groupId));
    const event = await addEvent(mia, { start: eventStart });
    const mine = await publish(mia, groupId, { linkedEntryType: 'personal', linkedEntryId: event.id });
    server.clock.advance(HOUR);
    await server.catchUp();
    const before = await readAll(mia);

    const [mediaId, partMediaId, flashPhotoId, avatarId] = [
      await upload(bo, 'post'),
      await upload(bo, 'post'),
      await upload(bo, 'flash'),
      await upload(bo, 'avatar'),
    ];
    const content = { title: text, body: bodyOf(paragraph(text), photoNode(mediaId, { caption: text })) };
    const post = await publish(bo, groupId, {
      ...content,
      linkedEntryType: 'meetup',
      linkedEntryId: meetup.id,
    });
    await publish(bo, groupId, { ...content, date: optionIn(-362).start.slice(0, 10) });
    await owner.call(postsApi.setPinned, { params: post, body: { pinned: true } });
    // What friends add to his post or photo goes with it.
    await addPart(ana, post, paragraph(words.group), photoNode(await upload(ana, 'post')));
    for (const friend of [mia, ana]) {
      await friend.call(postCommentsApi.create, { body: { postId: post.id, text: words.group } });
      await friend.call(commentsApi.create, { body: { flashPhotoId, text: words.group } });
    }
    // A second profile is the same person.
    const other = await bo.call(profilesApi.create, { body: { groupId, nickname: text } });
    await bo.call(profilesApi.activate, { params: other });
    const message = await bo.call(chatApi.send, { params: { id: ids.pollId }, body: { text } });
    for (const id of [ids.postId, mine.id]) {
      await addPart(bo, { id, groupId }, paragraph(text), photoNode(partMediaId));
      await bo.call(postCommentsApi.create, { body: { postId: id, text } });
      await bo.call(postsApi.giveHeart, { params: { id } });
    }
    await bo.call(commentsApi.create, { body: { postPhotoId: ids.postPhotoId, text } });
    await bo.call(commentsApi.create, { body: { flashPhotoId: ids.flashPhotoId, text } });
    const first = { id: post.authorProfileId! };
    await bo.call(profilesApi.activate, { params: first });
    await bo.call(profilesApi.update, { params: first, body: { avatarMediaId: avatarId } });
    await bo.call(sharingApi.shareFreeTimes, { params: { id: groupId }, body: { shared: true } });
    await bo.call(sharingApi.setBirthday, {
      body: { birthday: optionIn(5).start.slice(5, 10), groupIds: [groupId] },
    });
    await server.catchUp();

    const his = {
      postId: post.id,
      postPhotoId: post.photos[0]!.id,
      messageId: message.id,
      mediaId,
      flashPhotoId,
    };
    const aboutHim = { ...ids, ...his, profileId: first.id, meetupId: meetup.id, unpublishedId: avatarId };
    const traces = new RegExp(['Nettle', ...Object.values(his), partMediaId, avatarId].join('|'));
    const routesShowingHim = (answers: Answers) => [
      ...new Set(answers.filter(({ body }) => traces.test(JSON.stringify(body))).map(({ route }) => route)),
    ];
    const [unblocked, asHeSawIt] = [await readAll(mia), await readAll(bo)];
    expect(routesShowingHim(unblocked).length).toBeGreaterThanOrEqual(17);

    await block(mia, bo);
    const [blocked, directly] = [await readAll(mia), await readAll(mia, aboutHim)];
    // Her own data names the things that she commented on by their ids.
    const exported = blocked.filter(({ route }) => route === 'GET /me/export');
    expect(JSON.stringify(exported)).not.toContain('Nettle');
    expect(routesShowingHim([...blocked, ...directly])).toEqual(['GET /me/export']);
    expect(comparable(blocked)).toEqual(comparable(before));
    expect(
      new Set(directly.filter(({ route }) => route === 'GET /media/:id').map(({ status }) => status)),
    ).toEqual(new Set([404]));
    expect(comparable(await readAll(bo))).toEqual(comparable(asHeSawIt));

    await unblock(mia, bo);
    expect(comparable(await readAll(mia))).toEqual(comparable(unblocked));
  },
);

test('their messages, quotes and covers reach no socket of mine, and their votes do', async () => {
  const [mo, bo, ana] = (await signUp('Mo', 'Bo', 'Ana')) as [Person, Person, Person];
  const group = await ana.gather('Lake crew', mo, bo);
  const [poll, meetup] = [await startPoll(ana, group.id), await startPoll(ana, group.id)];
  await confirmFirstOption(ana, meetup);
  const body = bodyOf(photoNode(await upload(bo, 'post', group.id)));
  await publish(bo, group.id, { body, linkedEntryType: 'meetup', linkedEntryId: meetup.id });
  const [mine, his, hers] = [await mo.socket(), await bo.socket(), await ana.socket()];
  await block(mo, bo);

  const { id: replyToId } = await bo.call(chatApi.send, { params: poll, body: { text } });
  await ana.call(chatApi.send, { params: poll, body: { text: 'Steady on', replyToId } });
  await bo.call(pollsApi.vote, { params: poll, body: { optionId: poll.options[0]!.id, answer: 'yes' } });
  await ana.call(pollsApi.cancel, { params: meetup });

  expect((await mine.next('changed')).topics).toContain('messages');
  expect((await mine.next('chat:new')).message).toMatchObject({ text: 'Steady on', replyTo: null });
  expect(await mine.next('vote:update')).toMatchObject({ userId: bo.id, answer: 'yes' });
  expect((await mine.next('poll:state')).poll.cover).toBeNull();
  expect((await hers.next('chat:new')).message.text).toBe(text);
  expect((await hers.next('poll:state')).poll.cover).not.toBeNull();
  await expect.poll(() => his.frames[0]?.type).toBe('chat:new');
  expect((await mo.call(chatApi.list, { params: poll, query: {} })).items).toMatchObject([{ replyTo: null }]);
  expect(await mo.call(pollsApi.get, { params: poll })).toMatchObject({
    unreadCount: 1,
    options: [{ counts: { yes: 1 } }, {}],
  });
});

test('nothing that they do is pushed or mailed to me, unless it changes my plans', async () => {
  const [mo, bo, ana] = (await signUp('Mo', 'Bo', 'Ana')) as [Person, Person, Person];
  const group = await bo.gather('Lake crew', ana, mo);
  const sentTo = ({ id, email }: Person) =>
    [
      server.inbox.mails.filter(({ to }) => to === email),
      server.push.pushes.filter(({ userId }) => userId === id),
    ].map((sent) => JSON.stringify(sent));
  await block(mo, bo);
  await bo.call(chatApi.send, { params: await startPoll(bo, group.id, { title: text }), body: { text } });
  await publish(bo, group.id, { title: text });
  await upload(bo, 'flash', group.id);
  for (const wait of [0, 23 * HOUR, DAY]) {
    server.clock.advance(wait);
    await server.catchUp();
  }
  expect(sentTo(ana)).toEqual([expect.stringContaining('Nettle'), expect.stringContaining('Nettle')]);
  expect(sentTo(mo)).toEqual(['[]', '[]']);

  const params = await startPoll(bo, group.id, { title: text, options: [optionIn(9)], confirmed: true });
  await server.catchUp();
  await mo.call(pollsApi.attend, { params, body: { answer: 'yes' } });
  await bo.call(pollsApi.update, { params, body: { note: text } });
  for (const wait of [0, HOUR]) {
    server.clock.advance(wait);
    await server.catchUp();
  }
  expect(sentTo(mo)).toEqual(['[]', '[]']);

  await bo.call(pollsApi.cancel, { params });
  await confirmFirstOption(bo, await startPoll(ana, group.id));
  await server.catchUp();
  await unblock(mo, bo);
  const { items } = await mo.call(notificationsApi.list, { query: {} });
  expect(items.map(({ kind }) => kind).sort()).toEqual(['cancelled', 'confirmed', 'newPoll']);
});

test('a block is listed once, outlives the group and goes with either account', async () => {
  const [mo, bo, ana] = (await signUp('Mo', 'Bo', 'Ana')) as [Person, Person, Person];
  const group = await ana.gather('Lake crew', mo, bo);
  await bo.call(profilesApi.create, { body: { groupId: group.id, nickname: 'Never used' } });
  await Promise.all([block(mo, bo), block(await server.signInAgain(mo), bo), block(bo, mo)]);
  await mo.call(membersApi.remove, { params: { id: group.id, userId: mo.id } });
  await block(mo, bo);
  expect((await mo.call(blocksApi.list)).items).toMatchObject([{ userId: bo.id, name: 'Bo' }]);

  await bo.call(meApi.delete, { query: {} });
  expect(JSON.stringify(await server.db.select().from(blocks))).not.toContain(bo.id);
});

test('I cannot add to what is hidden from me, yet as the owner I can remove it', async () => {
  const [mo, bo] = (await signUp('Mo', 'Bo')) as [Person, Person];
  const group = await mo.gather('Lake crew', bo);
  const post = await publish(bo, group.id);
  const comment = await bo.call(postCommentsApi.create, { body: { postId: post.id, text } });
  const message = await bo.call(chatApi.send, { params: await startPoll(bo, group.id), body: { text } });
  const flash = { id: await upload(bo, 'flash', group.id) };
  await block(mo, bo);

  const part = { groupId: group.id, partOf: post.id, body: bodyOf(paragraph('Me too')) };
  expect(await mo.attempt(postsApi.create, { body: part })).toMatchObject(refusal(404, 'mainPostGone'));
  expect(await mo.attempt(flashApi.keep, { params: flash, body: {} })).toMatchObject(
    refusal(404, 'notFound'),
  );
  for (const [endpoint, { id }] of [
    [commentsApi.remove, comment],
    [postsApi.remove, post],
    [chatApi.remove, message],
    [flashApi.remove, flash],
  ] as const)
    expect((await mo.attempt(endpoint, { params: { id } })).status).toBe(204);
});
