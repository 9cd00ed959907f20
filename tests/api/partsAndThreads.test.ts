import { randomUUID } from 'node:crypto';
import { photoComments } from '@porchlight/backend/models/comments';
import { posts } from '@porchlight/backend/models/posts';
import { detachParts } from '@porchlight/backend/services/posts/parts';
import { commentsApi, postCommentsApi } from '@porchlight/common/contracts/comments';
import { flashApi } from '@porchlight/common/contracts/flash';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { meApi } from '@porchlight/common/contracts/me';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { photosOf } from '@porchlight/common/contracts/postBody';
import { MAX_PARTS, postsApi, writersOf } from '@porchlight/common/contracts/posts';
import { searchApi } from '@porchlight/common/contracts/search';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { eq, sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import type { Person } from '../support/person';
import { uploadPhoto } from '../support/photos';
import { optionIn } from '../support/polls';
import { addPart, bodyOf, paragraph, photoNode, publish } from '../support/posts';
import { makeTheme } from '../support/themes';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();

async function pass(milliseconds: number) {
  server.clock.advance(milliseconds);
  await server.catchUp();
}

const inboxOf = async (person: Person, kind: string) =>
  (await person.call(notificationsApi.list)).items.filter(({ exactKind }) => exactKind === kind);
const pushesTo = (person: Person) =>
  server.push.pushes.filter(({ userId }) => userId === person.id).map(({ text }) => text);

/** Mo owns the group, Ana wrote the post, and Kai added a part with a photo. */
async function cabinWeekend() {
  const [mo, ana, kai] = [
    await server.signUp('Mo', { isPremium: true }),
    await server.signUp('Ana'),
    await server.signUp('Kai'),
  ];
  const { id: groupId } = await mo.gather('Lake crew', ana, kai);
  const post = await publish(ana, groupId, { title: 'Cabin', date: '2026-01-30', themeId: 'scrapbook' });
  const photo = await uploadPhoto(kai, groupId, 'post');
  const part = await addPart(kai, post, paragraph('The ticket was in my shoe.'), photoNode(photo.id));
  return {
    ...{ mo, ana, kai, groupId, post, part },
    cards: async (filter = {}) => (await mo.call(postsApi.list, { query: { groupId, ...filter } })).items,
    thread: async (postId = post.id) => (await mo.call(postCommentsApi.list, { query: { postId } })).items,
    say: (person: Person, text = 'Lovely') =>
      person.call(postCommentsApi.create, { body: { postId: post.id, text } }),
    sayOnPhoto: (person: Person, text = 'Nice shoe') =>
      person.call(commentsApi.create, { body: { postPhotoId: part.photos[0].id, text } }),
  };
}

test('a part shows inside its post and follows its heading, and the card takes it in', async () => {
  const { mo, ana, kai, post, part, cards } = await cabinWeekend();
  await addPart(kai, post, paragraph('One more thing.'));
  const heading = { title: 'Above the clouds', date: '2026-02-01', themeId: 'gallery' };
  const edited = await ana.call(postsApi.update, { params: post, body: { version: 1, ...heading } });
  expect(edited.parts).toMatchObject([{ id: part.id, body: part.body, photos: part.photos }, {}]);
  expect(await mo.call(postsApi.get, { params: part })).toMatchObject({
    ...heading,
    look: edited.look,
    partOf: post.id,
    version: 1,
  });

  const [card, ...others] = await cards();
  expect(others).toEqual([]);
  expect(card).toMatchObject({ photoCount: 1, cover: { mediaId: part.photos[0].mediaId } });
  expect(writersOf(card).map((writer) => writer.nickname)).toEqual(['Ana', 'Kai']);
  expect(await cards({ authorProfileId: part.authorProfileId })).toMatchObject([{ id: post.id }]);

  const rewrite = {
    params: part,
    body: { version: 1, body: bodyOf(paragraph('No photo.')), date: '2020-01-01' },
  };
  expect((await ana.attempt(postsApi.update, rewrite)).status).toBe(403);
  expect((await ana.attempt(postsApi.remove, { params: part })).status).toBe(403);
  expect(await kai.call(postsApi.update, rewrite)).toMatchObject(heading);
  expect(await cards()).toMatchObject([{ photoCount: 0, cover: null }]);
});

test('a closed, full, deleted or foreign post refuses a part, but a retry still gets its own', async () => {
  const { mo, ana, kai, groupId, post, part } = await cabinWeekend();
  const attempt = (fields = {}, person = kai) =>
    person.attempt(postsApi.create, {
      body: { groupId, partOf: post.id, body: bodyOf(paragraph('Me too')), ...fields },
    });
  const codeOf = async (fields = {}) => (await attempt(fields)).body.error.code;

  await ana.call(postsApi.setClosed, { params: post, body: { closed: true } });
  expect(await codeOf()).toBe('closedToParts');
  expect((await attempt({ id: part.id })).body).toMatchObject({ id: part.id, body: part.body });
  await ana.call(postsApi.setClosed, { params: post, body: { closed: false } });

  const elsewhere = await publish(kai, (await kai.gather('Flat')).id);
  expect(await codeOf({ partOf: elsewhere.id })).toBe('mainPostGone');
  expect(await codeOf({ partOf: randomUUID() })).toBe('mainPostGone');
  expect((await attempt({ partOf: part.id })).status).toBe(400);
  expect((await attempt({ partOf: undefined })).body.error.fields).toEqual({ title: 'required' });

  for (let count = 1; count < MAX_PARTS - 1; count++) await attempt();
  const racing = await Promise.all([mo, ana, kai].map((person) => attempt({}, person)));
  expect(racing.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect((await attempt()).body.error).toMatchObject({ code: 'tooManyParts', limit: 50 });
});

test.each(['detaching', 'deleting the post', "deleting the writer's account and posts"])(
  'after %s, a part stands alone with its photos and their comments',
  async (how) => {
    const { mo, ana, post, part, cards, thread, say, sayOnPhoto } = await cabinWeekend();
    await say(mo);
    await sayOnPhoto(ana);
    await ana.call(postsApi.giveHeart, { params: post });
    if (how === 'detaching') {
      for (let tap = 0; tap < 2; tap++)
        await ana.call(postsApi.detach, { params: post, body: { partId: part.id } });
      expect((await cards())[1]).toMatchObject({
        partAuthors: [],
        photoCount: 0,
        commentCount: 1,
        cover: null,
      });
    } else if (how === 'deleting the post') await ana.call(postsApi.remove, { params: post });
    else {
      await addPart(ana, post, paragraph('Mine goes with me.'));
      await ana.call(meApi.delete, { query: { posts: 'delete' } });
      expect(await cards()).toHaveLength(1);
    }

    expect((await cards())[0]).toMatchObject({
      id: part.id,
      title: 'Cabin',
      themeId: 'scrapbook',
      photoCount: 1,
      commentCount: 1,
    });
    expect(await thread(part.id)).toMatchObject([{ text: 'Nice shoe' }]);
    expect((await mo.call(searchApi.search, { body: { query: 'cabin shoe' } })).items).toMatchObject([
      { postId: part.id },
    ]);
  },
);

test('a part that is added as its post is deleted is either refused or kept', async () => {
  const { ana, kai, groupId, cards } = await cabinWeekend();
  for (let round = 0; round < 5; round++) {
    const post = await publish(ana, groupId);
    const body = { id: randomUUID(), groupId, partOf: post.id, body: bodyOf(paragraph('Wait')) };
    const [added] = await Promise.all([
      kai.attempt(postsApi.create, { body }),
      ana.call(postsApi.remove, { params: post }),
    ]);
    expect(added.status).toBe((await cards()).some(({ id }) => id === body.id) ? 201 : 404);
  }
});

test('a comment that is deleted as its part is detached leaves both cards true', async () => {
  const { mo, part, cards, sayOnPhoto } = await cabinWeekend();
  const { db } = server.context;
  const comment = await sayOnPhoto(mo);
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let deletion: Promise<unknown>;
  await db.transaction(async (tx) => {
    await detachParts(tx, eq(posts.id, part.id));
    deletion ??= db.delete(photoComments).where(eq(photoComments.id, comment.id)).execute();
    await expect.poll(async () => (await db.execute(waiting)).rowCount).toBeGreaterThan(0);
  });
  await deletion;
  expect(await cards()).toMatchObject([{ commentCount: 0 }, { commentCount: 0 }]);
});

test('my data holds my parts, comments on posts, and what I allowed and closed', async () => {
  const { kai, groupId, post, part, say } = await cabinWeekend();
  const comment = await say(kai);
  await kai.call(postCommentsApi.markSeen, { body: { postId: post.id, upTo: comment.createdAt } });
  server.clock.advance(MINUTE);
  await kai.call(postsApi.setClosed, { params: await publish(kai, groupId), body: { closed: true } });
  const flash = await uploadPhoto(kai, groupId, 'flash');
  await kai.call(flashApi.allowPosts, { params: flash, body: { allowsPosts: true } });
  const { decor } = post.look;
  await makeTheme(kai, { decor });

  const files = unzipSync(new Uint8Array(await (await kai.fetch('/me/export')).arrayBuffer()));
  const records = (name: string) => JSON.parse(strFromU8(files[`${name}.json`]));
  expect(records('posts')).toMatchObject([
    { id: part.id, partOf: post.id, closed: false, body: part.body },
    { partOf: null, closed: true },
  ]);
  expect(records('comments')).toMatchObject([{ postId: post.id, postPhotoId: null, text: 'Lovely' }]);
  expect(records('comments-read')).toMatchObject([{ postId: post.id, seenAt: comment.createdAt }]);
  expect(records('flash-photos')).toMatchObject([{ allowsPosts: true }]);
  expect(records('themes')).toMatchObject([{ decor }]);
});

test.each(['keep', 'delete'] as const)(
  "a card stays true when a part's writer deletes their account (%s)",
  async (posts) => {
    const { kai, mo, post, cards, say, sayOnPhoto } = await cabinWeekend();
    await Promise.all([
      say(kai),
      sayOnPhoto(mo),
      kai.call(postsApi.giveHeart, { params: post }),
      mo.call(postsApi.giveHeart, { params: post }),
    ]);
    expect(await cards()).toMatchObject([{ commentCount: 2, heartCount: 2 }]);
    await kai.call(meApi.delete, { query: { posts } });
    const left = {
      keep: { partAuthors: [null], photoCount: 1, commentCount: 2 },
      delete: { partAuthors: [], photoCount: 0, commentCount: 1 },
    };
    expect(await cards()).toMatchObject([{ ...left[posts], heartCount: 1 }]);
  },
);

test('one thread holds comments on the post and on its photos, live and paged', async () => {
  const { mo, ana, kai, groupId, post, part, thread, say, sayOnPhoto } = await cabinWeekend();
  const socket = await ana.socket();
  const texts = Array.from({ length: 23 }, (_, index) => `Comment ${index}`);
  for (const [index, text] of texts.entries()) await (index % 2 ? sayOnPhoto : say)(mo, text);
  await expect
    .poll(() => socket.frames)
    .toContainEqual({ type: 'changed', groupId, topics: ['comments', 'posts'] });

  const first = await ana.call(postCommentsApi.list, { query: { postId: post.id } });
  const second = await ana.call(postCommentsApi.list, {
    query: { postId: part.id, cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(texts.reverse());
  expect(first.items.slice(0, 2)).toMatchObject([
    { photo: null },
    { photo: { mediaId: part.photos[0].mediaId } },
  ]);

  const body = { id: randomUUID(), postId: post.id, text: 'Once' };
  const [mine] = await Promise.all([1, 2].map(() => kai.call(postCommentsApi.create, { body })));
  expect((await ana.attempt(postCommentsApi.create, { body })).status).toBe(409);
  expect((await mo.call(postsApi.get, { params: post })).commentCount).toBe(24);
  expect((await ana.attempt(commentsApi.remove, { params: mine })).status).toBe(403);
  await kai.call(commentsApi.remove, { params: mine });
  expect((await thread())[0].text).toBe('Comment 22');
});

test('writers and those in the thread get one notification for a burst, unless they have read it', async () => {
  const { mo, ana, kai, groupId, post, part, say, sayOnPhoto } = await cabinWeekend();
  await pass(MINUTE);
  expect(await inboxOf(ana, 'newPart')).toMatchObject([
    {
      kind: 'newPost',
      text: 'Kai added a part to “Cabin”',
      path: `groups/${groupId}/posts/${part.id}`,
      read: false,
    },
  ]);
  await ana.call(postsApi.markRead, { params: post });
  expect(await inboxOf(ana, 'newPart')).toMatchObject([{ read: true }]);

  await say(ana);
  await pass(11 * MINUTE);
  expect(await inboxOf(mo, 'comments')).toEqual([]);
  server.push.pushes.length = 0;
  await say(mo);
  await sayOnPhoto(mo);
  const last = await say(mo);
  await kai.call(postCommentsApi.markSeen, { body: { postId: post.id, upTo: last.createdAt } });
  await pass(11 * MINUTE);
  expect([ana, kai, mo].map(pushesTo)).toEqual([['Mo left 3 comments on Cabin'], [], []]);
  expect((await inboxOf(ana, 'comments'))[0].path).toBe(`groups/${groupId}/posts/${post.id}?anchor=thread`);

  await sayOnPhoto(kai);
  await pass(11 * MINUTE);
  expect(pushesTo(mo)).toEqual(['Kai left 1 comment on Cabin']);
  expect((await inboxOf(mo, 'comments'))[0].path).toBe(
    `groups/${groupId}/posts/${part.id}?photoId=${part.photos[0].id}`,
  );
});

test('hearts reach each writer as one notification, without their own or those taken back', async () => {
  const { mo, ana, kai, post } = await cabinWeekend();
  await pass(11 * MINUTE);
  server.push.pushes.length = 0;
  for (const person of [mo, kai, mo]) await person.call(postsApi.giveHeart, { params: post });
  await pass(11 * MINUTE);
  expect([ana, kai, mo].map(pushesTo)).toEqual([
    ['2 friends gave “Cabin” a heart'],
    ['Mo gave “Cabin” a heart'],
    [],
  ]);
  await mo.call(postsApi.takeHeartBack, { params: post });
  expect(await inboxOf(ana, 'hearts')).toMatchObject([{ text: 'Kai gave “Cabin” a heart' }]);
  expect(await inboxOf(kai, 'hearts')).toEqual([]);
});

test('search finds a post once by its title, a part by its words, and comments for apps that ask', async () => {
  const { mo, post, part, sayOnPhoto } = await cabinWeekend();
  const comment = await sayOnPhoto(mo);
  const hitsOf = async (body) => (await mo.call(searchApi.search, { body })).items;
  expect(await hitsOf({ query: 'cabin', withComments: true })).toMatchObject([{ id: post.id }]);
  const partHit = { kind: 'post', id: part.id, postId: post.id, title: 'Cabin' };
  expect(await hitsOf({ query: 'shoe' })).toMatchObject([partHit]);
  expect(await hitsOf({ query: 'shoe', withComments: true })).toMatchObject([
    { ...partHit, kind: 'comment', id: comment.id },
    partHit,
  ]);
});

test('a post ends with who was there and its neighbours, and the owner pins one at a time', async () => {
  const { mo, ana, kai, groupId, post } = await cabinWeekend();
  const meetup = await mo.call(pollsApi.create, {
    body: { groupId, title: 'Swim', options: [optionIn(1)], confirmed: true },
  });
  for (const [person, answer] of [
    [mo, 'yes'],
    [ana, 'yes'],
    [kai, 'no'],
  ] as const)
    await person.call(pollsApi.attend, { params: meetup, body: { answer } });
  const swim = await publish(ana, groupId, {
    title: 'Swim',
    linkedEntryType: 'meetup',
    linkedEntryId: meetup.id,
  });
  expect(await kai.call(postsApi.related, { params: swim })).toMatchObject({
    attendees: [],
    previous: { id: post.id },
    next: null,
  });
  expect(await kai.call(postsApi.related, { params: post })).toMatchObject({
    previous: null,
    next: { title: 'Swim' },
  });
  server.clock.advance(2 * DAY);
  expect((await kai.call(postsApi.related, { params: swim })).attendees).toMatchObject([
    { nickname: 'Ana' },
    { nickname: 'Mo' },
  ]);

  const pin = (params, pinned = true) => mo.call(postsApi.setPinned, { params, body: { pinned } });
  const pinnedId = async () => (await kai.call(postsApi.outline, { query: { groupId } })).pinned?.id;
  await Promise.all([pin(swim), pin(post)]);
  await pin(swim);
  await pin(post, false);
  expect(await pinnedId()).toBe(swim.id);
  await pin(swim, false);
  expect(await pinnedId()).toBeUndefined();
});

test("a post's parts are bounded in size together, since it is read whole", async () => {
  const { kai, groupId, post, part } = await cabinWeekend();
  const marks = [{ type: 'link', attrs: { href: `https://example.com/${'a'.repeat(1900)}` } }];
  const line = { type: 'paragraph', content: [{ type: 'text', text: 'Map', marks }] };
  const body = bodyOf(...Array(230).fill(line));
  const statuses = [];
  for (let count = 0; count < 5; count++)
    statuses.push((await kai.attempt(postsApi.create, { body: { groupId, partOf: post.id, body } })).status);
  expect(statuses).toEqual([201, 201, 201, 201, 413]);
  expect(await kai.attempt(postsApi.update, { params: part, body: { version: 1, body } })).toMatchObject({
    body: { error: { code: 'partsTooLarge' } },
  });
});

test("a friend's part makes its post unread again, once, for all but whoever wrote that part", async () => {
  const { mo, ana, kai, groupId, post } = await cabinWeekend();
  const unread = () =>
    Promise.all(
      [mo, ana, kai].map(async (person) => [
        (await person.call(postsApi.list, { query: { groupId } })).items[0].unread,
        (await person.call(groupsApi.list)).items[0].unread.blog,
      ]),
    );
  const [isNew, isRead] = [
    [true, 1],
    [false, 0],
  ];
  expect(await unread()).toEqual([isNew, isNew, isNew]);
  for (const person of [mo, ana, kai]) await person.call(postsApi.markRead, { params: post });
  expect(await unread()).toEqual([isRead, isRead, isRead]);

  const part = await addPart(kai, post, paragraph('One more thing.'));
  expect(await unread()).toEqual([isNew, isNew, isRead]);
  await kai.call(postsApi.remove, { params: part });
  expect(await unread()).toEqual([isRead, isRead, isRead]);
});

test("a part's corners follow its post's theme, unless its writer set them", async () => {
  const { ana, kai, groupId, post } = await cabinWeekend();
  const photos = await Promise.all(
    [true, false].map(async (themeCorners) =>
      photoNode((await uploadPhoto(kai, groupId, 'post')).id, { cornerRadius: 7, themeCorners }),
    ),
  );
  const setTheme = (version: number, themeId: string) =>
    ana.call(postsApi.update, { params: post, body: { version, themeId } });
  await setTheme(1, 'sunrise');
  const part = await addPart(kai, post, ...photos);
  async function corners() {
    const { photos, body } = await ana.call(postsApi.get, { params: part });
    expect(photosOf(body)).toMatchObject(photos.map(({ cornerRadius }) => ({ cornerRadius })));
    return photos.map(({ cornerRadius }) => cornerRadius);
  }
  expect(await corners()).toEqual([12, 7]);
  await setTheme(2, 'gallery');
  expect(await corners()).toEqual([0, 7]);
  await kai.call(postsApi.update, { params: part, body: { version: 1, body: bodyOf(...photos) } });
  expect(await corners()).toEqual([0, 7]);
});
