import { randomUUID } from 'node:crypto';
import { notify } from '@porchlight/backend/notifications/batches';
import { notifyOfActivity } from '@porchlight/backend/notifications/notifyOfActivity';
import { calendarApi } from '@porchlight/common/contracts/calendar';
import { chatApi } from '@porchlight/common/contracts/chat';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { eventsApi } from '@porchlight/common/contracts/events';
import { flashApi } from '@porchlight/common/contracts/flash';
import { meApi } from '@porchlight/common/contracts/me';
import { membersApi } from '@porchlight/common/contracts/members';
import {
  baseKindOf,
  notificationKind,
  notificationsApi,
  type NotificationKind,
} from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY, HOUR, later, MINUTE } from '@porchlight/common/durations';
import { beforeEach, expect, test, vi } from 'vitest';
import type { Person } from '../support/person';
import { uploadPhoto } from '../support/photos';
import { optionIn, startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { startTestServer } from '../support/server';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
beforeEach(() => server.clock.reset());

const pushesTo = (person: Person) => server.push.pushes.filter(({ userId }) => userId === person.id);
const inboxOf = async (person: Person, kind?: NotificationKind) =>
  (await person.call(notificationsApi.list)).items.filter(
    (item) => item.exactKind === (kind ?? item.exactKind),
  );
const textsOf = async (person: Person, kind: NotificationKind) =>
  (await inboxOf(person, kind)).map(({ text }) => text);

async function pass(milliseconds: number) {
  server.clock.advance(milliseconds);
  await server.catchUp();
}

async function friends(name = 'Ben') {
  const [ana, ben, kai] = [await server.signUp('Ana'), await server.signUp(name), await server.signUp('Kai')];
  const group = await ana.gather('Lake crew', ben, kai);
  const photos = [await uploadPhoto(ana, group.id, 'post'), await uploadPhoto(ana, group.id, 'post')];
  const post = await publish(ana, group.id, {
    title: 'Sunrise',
    body: bodyOf(...photos.map(({ id }) => photoNode(id))),
  });
  await pass(11 * MINUTE);
  server.push.pushes.length = 0;
  const comment = (person: Person, photo = 0) =>
    person.call(commentsApi.create, { body: { postPhotoId: post.photos[photo].id, text: 'Lovely' } });
  return { ana, ben, kai, group, post, comment };
}

test("check 10: three comments in five minutes arrive as one notification, in the author's language", async () => {
  const { ana, ben, kai, group, post, comment } = await friends();
  await comment(ben);
  await pass(2 * MINUTE);
  expect(await textsOf(ana, 'comments')).toEqual(['Ben left 1 comment on Sunrise']);
  await comment(ben, 1);
  await pass(3 * MINUTE);
  await comment(ben);
  await pass(9 * MINUTE);
  expect(await inboxOf(ana, 'comments')).toMatchObject([
    { text: 'Ben left 3 comments on Sunrise', count: 3 },
  ]);
  expect(pushesTo(ana)).toEqual([]);

  await ana.call(meApi.update, { body: { language: 'es' } });
  await pass(MINUTE);
  await pass(HOUR);
  expect(pushesTo(ana)).toMatchObject([
    {
      text: 'Ben dejó 3 comentarios en Sunrise',
      batch: { count: 3, path: `groups/${group.id}/posts/${post.id}?photoId=${post.photos[0].id}` },
    },
  ]);
  expect([...pushesTo(ben), ...pushesTo(kai)]).toEqual([]);

  await comment(ben);
  await pass(10 * MINUTE);
  expect(pushesTo(ana).map(({ batch }) => batch.count)).toEqual([3, 1]);
});

test('those who commented on a photo hear of the whole thread, and deleted comments do not count', async () => {
  const { ana, ben, kai, comment } = await friends();
  const kais = await comment(kai);
  const regretted = await comment(ben);
  await comment(ben);
  await comment(ben, 1);
  await pass(MINUTE);
  await ben.call(commentsApi.remove, { params: regretted });
  await pass(10 * MINUTE);
  expect(pushesTo(kai).map(({ text }) => text)).toEqual(['Ben left 2 comments on Sunrise']);
  expect(pushesTo(ben)).toEqual([]);
  await kai.call(commentsApi.remove, { params: kais });
  expect(await textsOf(ana, 'comments')).toEqual(['Ben left 2 comments on Sunrise']);
});

test('comments heard of out of order, or twice, still make one batch', async () => {
  const { ana, ben, group, comment } = await friends();
  const comments = [];
  for (let index = 0; index < 3; index++) {
    comments.push(await comment(ben));
    server.clock.advance(8 * MINUTE);
  }
  for (const { id, profileId } of [comments[2], comments[0], comments[1]]) {
    await notifyOfActivity(server.context, {
      kind: 'photoCommented',
      groupId: group.id,
      actorProfileId: profileId!,
      commentId: id,
    });
  }
  await pass(HOUR);
  expect(pushesTo(ana).map(({ batch }) => batch.count)).toEqual([3]);
});

test('a comment heard of after two later ones were pushed apart joins the first of them', async () => {
  const { ana, ben, group, comment } = await friends();
  const comments = [];
  for (let index = 0; index < 3; index++) {
    comments.push(await comment(ben));
    server.clock.advance(MINUTE);
  }
  await server.context.db.execute(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
  for (const { id, profileId } of [comments[1], comments[2], comments[0]]) {
    const activity = { groupId: group.id, actorProfileId: profileId!, commentId: id };
    await notifyOfActivity(server.context, { ...activity, kind: 'photoCommented' });
    await pass(HOUR);
  }
  expect((await inboxOf(ana, 'comments')).map(({ count }) => count)).toEqual([1, 2]);
});

test('news of a post, poll or profile that was deleted meanwhile is dropped without a fault', async () => {
  const { ana, ben, group, post } = await friends();
  await ana.call(postsApi.remove, { params: post });
  const news = { groupId: group.id, about: post.id, at: server.clock.now(), audience: undefined };
  for (const gone of [{ postId: post.id }, { pollId: randomUUID() }, { actorProfileId: randomUUID() }])
    await notify(server.context, { ...news, ...gone, kind: 'newPost' });
  expect(await inboxOf(ben, 'newPost')).toEqual([]);
});

test('every kind reaches an installed app as one of the eleven that it can draw', () => {
  expect([...new Set(notificationKind.options.map(baseKindOf))].join(' ')).toBe(
    'newPoll deadlineNear deadlinePassed confirmed cancelled chat newPost comments flash flashExpiring newMember',
  );
});

test('comments on a flash photo reach its uploader and those who commented, until it goes', async () => {
  const { ana, ben, kai, group } = await friends();
  const { id: flashPhotoId } = await uploadPhoto(ana, group.id, 'flash');
  for (const person of [kai, ben, ben]) {
    await person.call(commentsApi.create, { body: { flashPhotoId, text: 'Where is this?' } });
    await pass(MINUTE);
  }
  await pass(10 * MINUTE);
  const texts = ['Kai commented on a flash photo', 'Ben left 2 comments on flash photos'];
  expect(pushesTo(ana).map(({ text }) => text)).toEqual(texts);
  expect(await inboxOf(kai, 'flashComments')).toMatchObject([
    { kind: 'comments', text: texts[1], path: `groups/${group.id}/flash?photoId=${flashPhotoId}` },
  ]);
  expect(await inboxOf(ben, 'flashComments')).toEqual([]);

  server.clock.advance(DAY);
  expect(await inboxOf(ana, 'flashComments')).toEqual([]);
});

test('comments that I have read or answered are not news', async () => {
  const { ana, ben, kai, post, comment } = await friends();
  await comment(kai);
  await pass(MINUTE);
  await comment(ana);
  await pass(MINUTE);
  const { createdAt: upTo } = await comment(ben);
  await comment(ben, 1);
  for (const moment of [upTo, post.createdAt])
    await ana.call(commentsApi.markSeen, { body: { postPhotoId: post.photos[0].id, upTo: moment } });
  await pass(11 * MINUTE);
  expect(await inboxOf(ana, 'comments')).toMatchObject([
    { text: 'Ben left 1 comment on Sunrise', read: false, path: expect.stringContaining(post.photos[1].id) },
    { text: 'Kai left 1 comment on Sunrise', read: true },
  ]);
  expect(pushesTo(ana).map(({ text }) => text)).toEqual(['Ben left 1 comment on Sunrise']);
});

test('messages that follow the ones I have read are counted and pushed on their own', async () => {
  const { ana, ben, kai, group } = await friends();
  const poll = await startPoll(ana, group.id, { title: 'Games' });
  async function send(person: Person, count: number) {
    let sequence = 0;
    for (let index = 0; index < count; index++)
      ({ sequence } = await person.call(chatApi.send, { params: poll, body: { text: 'Hi' } }));
    await pass(2 * MINUTE);
    return { params: poll, body: { sequence } };
  }
  await ana.call(chatApi.markRead, await send(ben, 5));
  const eighth = await send(ben, 3);
  expect(await inboxOf(ana, 'chat')).toMatchObject([{ text: '3 new messages in “Games”', read: false }]);
  expect(await textsOf(kai, 'chat')).toEqual(['8 new messages in “Games”']);
  expect(pushesTo(kai).map(({ batch }) => batch.count)).toEqual([1, 5]);

  await ana.call(chatApi.markRead, eighth);
  const ninth = await send(kai, 1);
  // The marker of a slow phone comes after the next message.
  await send(ben, 1);
  await ana.call(chatApi.markRead, ninth);
  await send(ben, 1);
  expect(pushesTo(ana).map(({ text }) => text)).toEqual([
    '5 new messages in “Games”',
    '3 new messages in “Games”',
    'Kai wrote in “Games”',
    '2 new messages in “Games”',
  ]);
  expect(new Set(pushesTo(ana).map(({ batch }) => batch.id)).size).toBe(4);
});

test('flash photos that follow the ones I have seen are counted and pushed on their own', async () => {
  const { ana, ben, group } = await friends();
  await ana.call(notificationsApi.markRead, { body: { upTo: server.clock.now().toISOString() } });
  for (const count of [2, 1]) {
    await ana.call(flashApi.markSeen, {
      body: { groupId: group.id, upTo: server.clock.now().toISOString() },
    });
    for (let index = 0; index < count; index++) await uploadPhoto(ben, group.id, 'flash');
    await pass(3 * MINUTE);
  }
  expect(pushesTo(ana).map(({ text }) => text)).toEqual([
    'Ben shared 2 flash photos',
    'Ben shared a flash photo',
  ]);
  expect(await ana.call(notificationsApi.unread)).toEqual({ hasUnread: true });
  server.clock.advance(DAY);
  expect(await ana.call(notificationsApi.unread)).toEqual({ hasUnread: false });
});

test('when two join and the first leaves, the notice names the one who stayed', async () => {
  const { ana, ben, group } = await friends();
  await ana.call(membersApi.remove, { params: { id: group.id, userId: ben.id } });
  expect(await textsOf(ana, 'newMember')).toEqual(['Kai joined Lake crew']);
});

test("a bystander's news waits for one job of each busy user, in however many groups", async () => {
  const { ana, ben, kai, group } = await friends();
  const other = await ben.gather('Book club', kai);
  const polls = [await startPoll(ben, group.id), await startPoll(ben, other.id)];
  await pass(0);
  for (let index = 0; index < 12; index++)
    await (index < 8 ? ben : kai).call(chatApi.send, { params: polls[index % 2], body: { text: 'Hi' } });
  await publish(ana, group.id);
  const { rows } = await server.context.db.$client.query(
    `select payload ->> 'kind' as kind from graphile_worker._private_jobs order by priority, run_at`,
  );
  expect(rows.map(({ kind }) => kind).indexOf('postPublished')).toBe(2);
  await pass(0);
  expect((await inboxOf(ana, 'chat')).map(({ count }) => count)).toEqual([6]);
});

test("a quiet group's push does not wait for all of a busy group's", async () => {
  const [busy, quiet] = [await friends(), await friends()];
  for (const { group, post } of [...Array<typeof busy>(30).fill(busy), quiet]) {
    const news = { groupId: group.id, postId: post.id, about: randomUUID(), at: server.clock.now() };
    await notify(server.context, { ...news, kind: 'newPost', audience: undefined });
  }
  await pass(0);
  expect(server.push.pushes).toHaveLength(93);
  expect(server.push.pushes.indexOf(pushesTo(quiet.ana)[0])).toBeLessThan(28);
});

test('Polish counts take their plural forms', async () => {
  const { ana, ben, comment } = await friends();
  await ana.call(meApi.update, { body: { language: 'pl' } });
  const seen = [];
  for (let count = 1; count <= 22; count++) {
    await comment(ben);
    if (![1, 3, 5, 21, 22].includes(count)) continue;
    await pass(0);
    seen.push((await textsOf(ana, 'comments'))[0].match(/\d+ \S+/)![0]);
  }
  expect(seen).toEqual(['1 komentarz', '3 komentarze', '5 komentarzy', '21 komentarzy', '22 komentarze']);
});

test.each(['Tom & "Jo" <3', '{{title}} $t(general.you) $&'])(
  'the name %s is shown as typed',
  async (name) => {
    const { ana, ben, comment } = await friends(name);
    await comment(ben);
    await pass(10 * MINUTE);
    expect([pushesTo(ana)[0].text, ...(await textsOf(ana, 'comments'))]).toEqual(
      Array(2).fill(`${name} left 1 comment on Sunrise`),
    );
  },
);

test('two servers push once, to every device, and a retry carries the same id', async () => {
  const { ana, ben, comment } = await friends();
  await pass(0);
  const second = await startTestServer({
    settings: { DATABASE_URL: server.context.settings.DATABASE_URL },
    gateways: { push: server.push },
  });
  await ana.call(notificationsApi.registerDevice, { body: { token: 'phone' } });
  await (await server.signInAgain(ana)).call(notificationsApi.registerDevice, { body: { token: 'tablet' } });
  const onBoth = async (milliseconds: number) => {
    server.clock.advance(milliseconds);
    second.clock.set(server.clock.now());
    await Promise.all([server.catchUp(), second.catchUp()]);
  };

  const failing = vi.spyOn(server.push, 'deliver').mockRejectedValue(new Error('The gateway is down'));
  await comment(ben);
  await onBoth(10 * MINUTE);
  const tried = failing.mock.calls.filter(([userId]) => userId === ana.id).map(([, , batch]) => batch.id);
  failing.mockRestore();
  await onBoth(3 * MINUTE);
  await onBoth(HOUR);
  await second.stop();

  expect(tried).toHaveLength(1);
  expect(pushesTo(ana).map(({ batch }) => [batch.id, batch.tokens.sort()])).toEqual([
    [tried[0], ['phone', 'tablet']],
  ]);
});

test("a poll's life is told to the right people, once", async () => {
  const { ana, ben, kai, group } = await friends();
  const poll = await startPoll(ben, group.id, {
    title: 'Games',
    deadline: later(server.clock.now(), 3 * DAY).toISOString(),
  });
  const body = { optionId: poll.options[0].id };
  await ben.call(pollsApi.vote, { params: poll, body: { ...body, answer: 'yes' } });
  for (const wait of [0, 2 * DAY + HOUR, HOUR, DAY, HOUR]) await pass(wait);
  await ana.call(pollsApi.confirm, { params: poll, body });
  await pass(MINUTE);
  await ana.call(pollsApi.cancel, { params: poll });
  await pass(MINUTE);

  const heard = async (person: Person) =>
    (await inboxOf(person))
      .filter(({ path }) => path.endsWith(poll.id))
      .map(({ kind }) => kind)
      .reverse();
  expect(await heard(ana)).toEqual(['newPoll', 'deadlineNear', 'deadlinePassed']);
  expect(await heard(ben)).toEqual(['confirmed', 'cancelled']);
  expect(await heard(kai)).toEqual(['newPoll', 'deadlineNear', 'confirmed', 'cancelled']);
  expect(pushesTo(kai)).toHaveLength(4);
});

test('bursts of chat, photos and new members are grouped, and a chat that was read is not pushed', async () => {
  const { ana, ben, kai, group } = await friends();
  expect(await textsOf(ana, 'newMember')).toEqual(['2 friends joined Lake crew']);
  expect(await textsOf(ben, 'newMember')).toEqual(['Kai joined Lake crew']);
  expect(await textsOf(kai, 'newPost')).toEqual(['Ana posted “Sunrise”']);

  const poll = await startPoll(ben, group.id, { title: 'Games' });
  for (const text of ['1', '2', '3']) {
    const { sequence } = await ben.call(chatApi.send, { params: poll, body: { text } });
    await kai.call(chatApi.markRead, { params: poll, body: { sequence } });
    await uploadPhoto(ben, group.id, 'flash');
  }
  await pass(3 * MINUTE);
  expect(
    pushesTo(ana)
      .map(({ text }) => text)
      .slice(1),
  ).toEqual(['3 new messages in “Games”', 'Ben shared 3 flash photos']);
  expect(pushesTo(kai)).toHaveLength(2);

  await pass(22 * HOUR);
  await pass(HOUR);
  expect(await textsOf(ana, 'flashExpiring')).toEqual(['3 flash photos in Lake crew disappear soon']);
  expect(await textsOf(ben, 'flashExpiring')).toEqual([]);
  await pass(HOUR);
  expect([...(await textsOf(ana, 'flash')), ...(await textsOf(ana, 'flashExpiring'))]).toEqual([]);
});

test('a switched-off kind and a muted group stay silent', async () => {
  const { ana, ben, kai, group } = await friends();
  await ben.call(notificationsApi.switchKind, { params: { kind: 'newPoll' }, body: { on: false } });
  await kai.call(notificationsApi.muteGroup, { params: group, body: { muted: true } });
  expect(await kai.call(notificationsApi.settings)).toMatchObject({
    kindsOff: [],
    mutedGroupIds: [group.id],
  });
  await startPoll(ana, group.id);
  await publish(ana, group.id, { title: 'Cabin' });
  await pass(MINUTE);
  expect(pushesTo(ben).map(({ text }) => text)).toEqual(['Ana posted “Cabin”']);
  expect(pushesTo(kai)).toEqual([]);
});

test("muting also empties the phone's list of reminders", async () => {
  const mo = await server.signUp('Mo');
  const group = await mo.gather('Lake crew');
  await startPoll(mo, group.id, { options: [optionIn(8)], confirmed: true });
  const { start } = optionIn(9);
  await mo.call(eventsApi.create, {
    body: { title: 'Swim', start, end: start.replace('T18', 'T19'), zone: 'UTC', reminderMin: 5 },
  });
  const onPhone = async () =>
    (await mo.call(calendarApi.reminders, { query: { zone: 'UTC' } })).items.map(({ kind }) => kind);
  expect(await onPhone()).toEqual(['meetup', 'meetup', 'personal']);
  await mo.call(notificationsApi.switchKind, { params: { kind: 'eventReminder' }, body: { on: false } });
  expect(await onPhone()).toEqual(['meetup', 'meetup']);
  await mo.call(notificationsApi.muteGroup, { params: group, body: { muted: true } });
  expect(await onPhone()).toEqual([]);
});

test('nothing reaches, or stays readable by, someone who has left', async () => {
  const { ana, ben, kai, group, comment } = await friends();
  await comment(kai);
  await comment(ben);
  await pass(MINUTE);
  expect(await inboxOf(kai, 'comments')).toHaveLength(1);
  await ana.call(membersApi.remove, { params: { id: group.id, userId: kai.id } });
  await pass(HOUR);
  expect([...(await inboxOf(kai)), ...pushesTo(kai)]).toEqual([]);
});

test('a poll that I have opened and flash photos that I have seen are no longer news', async () => {
  const { ana, ben, group } = await friends();
  const unread = async () => (await inboxOf(ben)).filter(({ read }) => !read).map(({ kind }) => kind);
  await ben.call(notificationsApi.markRead, { body: { upTo: server.clock.now().toISOString() } });
  const { id } = await startPoll(ana, group.id);
  await uploadPhoto(ana, group.id, 'flash');
  await pass(0);
  expect(await unread()).toEqual(['flash', 'newPoll']);
  expect(await ben.call(notificationsApi.unreadCount)).toEqual({ count: 2 });

  await ben.call(chatApi.markRead, { params: { id }, body: { sequence: 0 } });
  await ben.call(flashApi.markSeen, { body: { groupId: group.id, upTo: server.clock.now().toISOString() } });
  expect(await ben.call(notificationsApi.unread)).toEqual({ hasUnread: false });
  await uploadPhoto(ana, group.id, 'flash');
  await pass(0);
  expect(await unread()).toEqual(['flash']);
});

test('the bell clears once the inbox is read, and the inbox pages without gaps', async () => {
  const { ana, ben, group } = await friends();
  for (let index = 0; index < 22; index++) await publish(ana, group.id);
  await pass(0);
  const first = await ben.call(notificationsApi.list);
  const second = await ben.call(notificationsApi.list, { query: { cursor: first.nextCursor! } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(24);
  expect(await ben.call(notificationsApi.unread)).toEqual({ hasUnread: true });
  await ben.call(notificationsApi.markRead, { body: { upTo: first.items[0].lastAt } });
  expect(await ben.call(notificationsApi.unread)).toEqual({ hasUnread: false });
});
