import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { eventsApi } from '@porchlight/common/contracts/events';
import { membersApi } from '@porchlight/common/contracts/members';
import { postsApi, type Post, type PostChanges } from '@porchlight/common/contracts/posts';
import { themesApi } from '@porchlight/common/contracts/themes';
import { DAY } from '@porchlight/common/durations';
import { blogLooks } from '@porchlight/common/themes/builtIn';
import { describe, expect, test } from 'vitest';
import { uploadPhoto } from '../support/photos';
import { confirmFirstOption, startPoll } from '../support/polls';
import { addPart, bodyOf, draftOf, paragraph, photoNode, publish } from '../support/posts';
import { refusal } from '../support/refusal';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const mo = await server.signUp('Mo');
const ana = await server.signUp('Ana');
const kai = await server.signUp('Kai');
const stranger = await server.signUp('Sam');
const { id: groupId } = await mo.gather('Lake crew', ana, kai);
const choir = await stranger.gather('Choir', ana);

const upload = async () => (await uploadPhoto(ana, groupId, 'post')).id;
const tryPublishing = (fields: object) => ana.attempt(postsApi.create, { body: draftOf(groupId, fields) });
const edit = ({ id, version }: Post, changes: Partial<PostChanges>) =>
  ana.call(postsApi.update, { params: { id }, body: { version, ...changes } });
const mediaStatus = async (id: string, reader = kai) => (await reader.fetch(`/media/${id}`)).status;

describe('publishing', () => {
  test('a member reads the post with its photos, and its card has the chosen cover', async () => {
    const [first, second] = [await upload(), await upload()];
    const body = bodyOf(
      paragraph(`We'll bring "snacks" \\ tea`),
      photoNode(first, { caption: 'The top' }),
      photoNode(second, { size: 'small', cornerRadius: 24, cover: true }),
    );
    const { id } = await publish(ana, groupId, { body, themeId: 'midnight', date: '2199-01-01' });

    expect(await kai.call(postsApi.get, { params: { id } })).toMatchObject({
      version: 1,
      body,
      look: blogLooks.midnight,
      author: { nickname: 'Ana' },
      photos: [
        { mediaId: first, size: 'full', cornerRadius: 12, caption: 'The top', commentCount: 0 },
        { mediaId: second, size: 'small', cornerRadius: 24, caption: '' },
      ],
    });
    expect((await kai.call(postsApi.list, { query: { groupId } })).items[0]).toMatchObject({
      excerpt: `We'll bring "snacks" \\ tea`,
      cover: { mediaId: second, cornerRadius: 24 },
      photoCount: 2,
    });
  });

  test('repeats, even at once, make one post; anyone else learns nothing from its id', async () => {
    const fields = { id: randomUUID(), body: bodyOf(photoNode(await upload())) };
    const [first, ...repeats] = await Promise.all([1, 2, 3, 4].map(() => publish(ana, groupId, fields)));
    expect(repeats).toEqual([first, first, first]);
    expect(await publish(ana, groupId, { ...fields, title: 'Typed on' })).toEqual(first);

    for (const [person, group] of [
      [kai, groupId],
      [stranger, choir.id],
      [ana, choir.id],
    ] as const) {
      const answer = await person.attempt(postsApi.create, { body: draftOf(group, { id: fields.id }) });
      expect(answer).toMatchObject(refusal(409, 'idTaken'));
    }
  });

  test('only my own uploads for posts in this group can be used, and the rest are named', async () => {
    const wrong = [
      (await uploadPhoto(kai, groupId, 'post')).id,
      (await uploadPhoto(ana, choir.id, 'post')).id,
      (await uploadPhoto(ana, groupId, 'flash')).id,
      randomUUID(),
    ];
    const answer = await tryPublishing({
      body: bodyOf(...[await upload(), ...wrong].map((id) => photoNode(id))),
    });
    expect(answer).toMatchObject(refusal(400, 'photosMissing'));
    expect(Object.keys((answer.body as any).error.fields)).toEqual(wrong);
  });

  test('100,000 characters of Korean fit, and one more is refused', async () => {
    const syllable = (index: number) => String.fromCodePoint(0xac00 + (((index * index) % 100_003) % 11_172));
    const text = Array.from({ length: 100_000 }, (_, index) => syllable(index)).join('');
    const body = bodyOf(paragraph(text));
    expect((await publish(ana, groupId, { body })).body).toEqual(body);
    expect(await tryPublishing({ body: bodyOf(paragraph(`${text}가`)) })).toMatchObject(
      refusal(400, 'invalid', { body: 'postTooLong:100000' }),
    );
  });

  test('an excerpt keeps lines apart, and never cuts an emoji in two', async () => {
    await publish(ana, choir.id, {
      body: bodyOf(...['Boots', 'Go.', `${'a'.repeat(185)}👨‍👩‍👧 and more`].map(paragraph)),
    });
    const { items } = await ana.call(postsApi.list, { query: { groupId: choir.id } });
    expect(items[0]?.excerpt).toBe(`Boots · Go. ${'a'.repeat(185)}…`);
  });
});

describe('editing and deleting', () => {
  test('a photo that stays keeps its comments, and one that is dropped goes with them', async () => {
    const [kept, dropped, added] = [await upload(), await upload(), await upload()];
    const post = await publish(ana, groupId, { body: bodyOf(photoNode(kept), photoNode(dropped)) });
    for (const { id } of post.photos)
      await kai.call(commentsApi.create, { body: { postPhotoId: id, text: 'Wow' } });

    const edited = await edit(post, { body: bodyOf(photoNode(added), photoNode(kept, { size: 'medium' })) });
    expect(edited).toMatchObject({
      version: 2,
      title: post.title,
      photos: [{ mediaId: added }, { id: post.photos[0]!.id, size: 'medium', order: 1, commentCount: 1 }],
    });
    expect((await kai.attempt(commentsApi.list, { query: { postPhotoId: post.photos[1]!.id } })).status).toBe(
      404,
    );
    expect(await mediaStatus(dropped)).toBe(404);
  });

  test('of two edits from the same copy, one wins and the other gets 409', async () => {
    const { id } = await publish(ana, groupId);
    const answers = await Promise.all(
      ['One', 'Two'].map((title) =>
        ana.attempt(postsApi.update, { params: { id }, body: { version: 1, title } }),
      ),
    );
    const [won, lost] = answers.sort((a, b) => a.status - b.status);
    expect(lost).toMatchObject(refusal(409, 'postChanged'));
    expect(await ana.call(postsApi.get, { params: { id } })).toEqual(won!.body);
  });

  test('only the author edits, the owner may also delete, and outsiders find nothing', async () => {
    const jo = await server.signUp('Jo');
    const group = await mo.gather('Flat 4B', ana, kai, jo);
    const params = { id: (await publish(ana, group.id)).id };
    await mo.call(membersApi.remove, { params: { id: group.id, userId: jo.id } });
    const statuses = [];
    for (const person of [stranger, jo, kai, mo]) {
      statuses.push([
        (await person.attempt(postsApi.get, { params })).status,
        (await person.attempt(postsApi.giveHeart, { params })).status,
        (await person.attempt(postsApi.update, { params, body: { version: 1, title: 'Mine' } })).status,
        (await person.attempt(postsApi.remove, { params })).status,
      ]);
    }
    expect(statuses).toEqual([
      [404, 404, 404, 404],
      [404, 404, 404, 404],
      [200, 204, 403, 403],
      [200, 204, 403, 204],
    ]);
  });

  test('a deleted post’s photos are their uploader’s alone for 30 days, and then go unless a post shows them', async () => {
    async function storedFiles() {
      await server.catchUp();
      const all = await readdir(server.context.settings.MEDIA_DIR!, { recursive: true, withFileTypes: true });
      return all.filter((entry) => entry.isFile()).length;
    }
    server.clock.advance(31 * DAY);
    const before = await storedFiles();
    const [dropped, deleted, reused] = [await upload(), await upload(), await upload()];
    const post = await publish(ana, groupId, {
      body: bodyOf(...[dropped, deleted, reused].map((id) => photoNode(id))),
    });
    server.clock.advance(20 * DAY);
    await edit(post, { body: bodyOf(photoNode(deleted), photoNode(reused)) });
    await mo.call(postsApi.remove, { params: { id: post.id } });

    server.clock.advance(29 * DAY);
    await server.catchUp();
    const statuses = (reader: typeof ana) =>
      Promise.all([dropped, deleted, reused].map((id) => mediaStatus(id, reader)));
    expect(await statuses(kai)).toEqual([404, 404, 404]);
    expect(await statuses(ana)).toEqual([200, 200, 200]);
    const again = await publish(ana, groupId, { body: bodyOf(photoNode(reused)) });

    server.clock.advance(2 * DAY);
    expect(await storedFiles()).toBeGreaterThan(before);
    expect(await statuses(ana)).toEqual([404, 404, 200]);
    await mo.call(postsApi.remove, { params: { id: again.id } });
    expect(await statuses(stranger)).toEqual([404, 404, 404]);
    server.clock.advance(31 * DAY);
    expect(await storedFiles()).toBe(before);
    server.clock.offset = 0;
  });

  test('a post keeps its copy of a theme that is changed or deleted', async () => {
    const colours = { bg: '#101820', text: '#FFFFFF', accent: '#FFCC00' };
    const { id: themeId } = await ana.call(themesApi.create, {
      body: { name: 'Night', scope: 'blog', colours },
    });
    expect((await kai.attempt(postsApi.create, { body: draftOf(groupId, { themeId }) })).status).toBe(404);
    let post = await publish(ana, groupId, { themeId });
    const published = post.look;

    await ana.call(themesApi.update, { params: { id: themeId }, body: { font: 'caveat' } });
    post = await edit(post, { themeId });
    expect(post.look).toEqual(published);
    post = await edit(post, { themeId, refreshTheme: true });
    await ana.call(themesApi.remove, { params: { id: themeId } });
    expect(await publish(ana, groupId, { id: post.id, themeId })).toEqual(post);
    expect((await edit(post, { themeId, title: 'Still night' })).look).toEqual({
      ...published,
      font: 'caveat',
    });
  });
});

describe('linking to the calendar', () => {
  test("of a personal event, readers get only that occurrence's title and date as on publishing", async () => {
    const zone = 'Asia/Seoul';
    const times = { start: '2030-06-01T07:00:00+09:00', end: '2030-06-01T08:00:00+09:00' };
    const event = await ana.call(eventsApi.create, {
      body: { title: 'Swim', ...times, zone, repeat: { frequency: 'weekly' } },
    });
    const second = '2030-06-08T07:00:00+09:00';
    const linked = {
      linkedEntryType: 'personal',
      linkedEntryId: event.id,
      linkedOccurrenceStart: second,
    } as const;
    const post = await publish(ana, groupId, { ...linked, zone });
    const link = { title: 'Swim', date: '2030-06-08' };
    expect(post).toMatchObject({ link, date: '2030-06-08', linkedEntryId: event.id });
    expect(await kai.attempt(postsApi.create, { body: draftOf(groupId, linked) })).toMatchObject(
      refusal(400, 'entryGone'),
    );

    const postsOf = async (person: typeof ana, occurrenceStart: string) =>
      (
        await person.call(postsApi.ofEntry, {
          query: { kind: 'personal', entryId: event.id, occurrenceStart },
        })
      ).items;
    expect(await postsOf(ana, second)).toMatchObject([{ id: post.id }]);
    expect(await postsOf(ana, times.start)).toEqual([]);
    expect(await postsOf(kai, second)).toEqual([]);

    await ana.call(eventsApi.update, { params: { id: event.id }, body: { title: 'Physio' } });
    await edit(post, { ...linked, title: 'Cold water' });
    expect(await kai.call(postsApi.get, { params: { id: post.id } })).toMatchObject({
      link,
      linkedEntryId: null,
      linkedOccurrenceStart: null,
    });
  });

  test("the blog's list, which PostgreSQL writes, equals the meetup's, which Drizzle reads", async () => {
    const { id: ownGroupId } = await mo.gather('Rowers', ana, kai);
    const poll = await startPoll(mo, ownGroupId);
    await confirmFirstOption(mo, poll);
    const linked = { linkedEntryType: 'meetup', linkedEntryId: poll.id } as const;
    const body = bodyOf(paragraph('C:\\ </b>'), photoNode((await uploadPhoto(ana, ownGroupId, 'post')).id));
    const post = await publish(ana, ownGroupId, { ...linked, title: '"Zażółć" 朝 🚣', body });
    await addPart(mo, post, paragraph('And back.'));
    await publish(kai, ownGroupId, linked);

    const list = await kai.call(postsApi.list, { query: { groupId: ownGroupId } });
    expect(list.items).toHaveLength(2);
    expect(list).toEqual(await kai.call(postsApi.ofEntry, { query: { kind: 'meetup', entryId: poll.id } }));
  });

  test('a meetup of the same group lists the post, until the link is taken away', async () => {
    const poll = await startPoll(mo, groupId);
    await confirmFirstOption(mo, poll);
    const linked = { linkedEntryType: 'meetup', linkedEntryId: poll.id } as const;
    expect(await tryPublishing({ ...linked, groupId: choir.id })).toMatchObject(refusal(400, 'entryGone'));
    expect(await tryPublishing({ linkedEntryId: poll.id })).toMatchObject(
      refusal(400, 'invalid', { linkedEntryType: 'required' }),
    );

    const post = await publish(ana, groupId, linked);
    const query = { kind: 'meetup', entryId: poll.id } as const;
    expect(post.link?.title).toBe('Board game night');
    expect((await kai.call(postsApi.ofEntry, { query })).items).toMatchObject([{ id: post.id, ...linked }]);
    expect((await stranger.call(postsApi.ofEntry, { query })).items).toEqual([]);

    expect(await edit(post, { linkedEntryType: null })).toMatchObject({ link: null, linkedEntryId: null });
    expect((await kai.call(postsApi.ofEntry, { query })).items).toEqual([]);
  });
});
