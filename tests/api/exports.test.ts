import { once } from 'node:events';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { ownEventsIn, saveEvents } from '@porchlight/backend/services/events/store';
import { pageSpace } from '@porchlight/backend/services/exports/stylesheet';
import { zipOf } from '@porchlight/backend/services/exports/zip';
import { chatApi } from '@porchlight/common/contracts/chat';
import { commentsApi, postCommentsApi } from '@porchlight/common/contracts/comments';
import { exportsApi } from '@porchlight/common/contracts/exports';
import { flashApi } from '@porchlight/common/contracts/flash';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY } from '@porchlight/common/durations';
import { placeRow, shareCss } from '@porchlight/common/rules/photoLayout';
import { strFromU8, unzipSync } from 'fflate';
import { afterEach, expect, test, vi } from 'vitest';
import { addEvent, deleteEntry, entriesOf, importFile } from '../support/calendar';
import { uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, paragraph, photoNode, publish } from '../support/posts';
import { makeTheme } from '../support/themes';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const { storage } = server.context.gateways;

async function download(person, path: string) {
  const response = await person.fetch(path);
  expect(response.headers.get('content-type')).toBe('application/zip');
  const bytes = new Uint8Array(await response.arrayBuffer());
  const files = unzipSync(bytes);
  const text = (name: string) => strFromU8(files[name]);
  return {
    size: bytes.length,
    names: Object.keys(files),
    files,
    text,
    json: (name: string) => JSON.parse(text(name)),
  };
}

async function blogWithPhotos(count: number) {
  const mo = await server.signUp('Mo');
  const group = await mo.gather('Lake crew');
  const photos = await Promise.all(Array.from({ length: count }, () => uploadPhoto(mo, group.id, 'post')));
  const body = bodyOf(...photos.map(({ id }) => photoNode(id, { size: 'small', cornerRadius: 24 })));
  const post = await publish(mo, group.id, { body, date: '2026-01-03', themeId: 'velvet' });
  return { mo, group, post, path: `/groups/${group.id}/export` };
}

afterEach(() => {
  vi.restoreAllMocks();
  server.clock.offset = 0;
});

test('a blog comes as themed pages, with every photo and font that they need', async () => {
  const { mo, group, post, path } = await blogWithPhotos(2);
  for (const themeId of ['sunrise', 'scrapbook', 'typewriter']) await publish(mo, group.id, { themeId });
  const zip = await download(mo, path);

  const page = zip.text('posts/2026-01-03-1/index.html');
  const [{ box }] = placeRow(post.photos, pageSpace).photos;
  expect(page).toContain(`--ground:${post.look.colours.bg}`);
  expect(page).toContain(`width:${shareCss(box.width, pageSpace.columnWidth)}`);
  expect(page).toContain('border-radius:24px');
  const served = await (await mo.fetch(`/media/${post.photos[0].mediaId}`)).arrayBuffer();
  expect(Buffer.from(served).equals(zip.files['posts/2026-01-03-1/photo-1.jpg'])).toBe(true);

  const linked = zip.names
    .filter((name) => /\.(html|css)$/.test(name))
    .flatMap((name) =>
      Array.from(
        zip.text(name).matchAll(/(?:src="|href="|url\()(?!data:|#)([^")]+)/g),
        ([, to]) => new URL(to, `file:///${name}`).href,
      ),
    );
  expect(new Set(linked)).toEqual(
    new Set(zip.names.filter((name) => !name.endsWith('licence.txt')).map((name) => `file:///${name}`)),
  );

  const { bytes } = await mo.call(exportsApi.blogSize, { params: group });
  expect(bytes / zip.size).toBeCloseTo(1, 0);
});

test('a post keeps its decor, parts and thread, on its page and in the book', async () => {
  const { mo, group, post, path } = await blogWithPhotos(2);
  const kai = await server.signUp('Kai');
  await kai.call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
  const part = await kai.call(postsApi.create, {
    body: {
      groupId: group.id,
      partOf: post.id,
      body: bodyOf(
        { type: 'blockquote', attrs: { pull: true }, content: [paragraph('In my shoe')] },
        photoNode((await uploadPhoto(kai, group.id)).id),
      ),
    },
  });
  await mo.call(postCommentsApi.create, { body: { postId: post.id, text: 'Read it twice' } });
  server.clock.advance(1000);
  await mo.call(commentsApi.create, { body: { postPhotoId: part.photos[0].id, text: 'For the fridge' } });
  await publish(mo, group.id, { title: 'Later', date: '2026-03-01' });

  const zip = await download(mo, path);
  expect(zip.names.filter((name) => name.endsWith('.html'))).toHaveLength(4);
  for (const name of ['posts/2026-01-03-1/index.html', 'book.html']) {
    expect(zip.text(name)).toMatch(
      /opening-framed.*Mo and Kai.*Kai&#39;s part.*data-pull.*In my shoe.*photo-3.*Read it twice.*For the fridge.*photo-3/s,
    );
  }
  expect(zip.text('book.html')).toMatch(
    /January 2026 – March 2026.*id="posts-2026-01-03.*id="posts-2026-03-01/s,
  );
});

test('a long blog is bound in volumes that hold each post once', async () => {
  const { mo, group, path } = await blogWithPhotos(0);
  for (let count = 0; count < 150; count += 1) await publish(mo, group.id);
  const zip = await download(mo, path);
  const volumes = zip.text('index.html').match(/book[-\d]*\.html/g);
  expect(volumes.map((name) => zip.text(name).match(/class="chapter"/g).length)).toEqual([150, 1]);
});

test("users' text stays text on every page", async () => {
  const sly = '"><img src=x onerror=a()>&lt;';
  const tom = await server.signUp(sly);
  const group = await tom.gather(sly);
  const photo = await uploadPhoto(tom, group.id, 'post');
  const link = {
    type: 'text',
    text: sly,
    marks: [{ type: 'link', attrs: { href: 'https://example.com/"onfocus="a()' } }],
  };
  const body = bodyOf(
    paragraph(sly),
    { type: 'paragraph', content: [link] },
    photoNode(photo.id, { caption: sly }),
  );
  const post = await publish(tom, group.id, { title: `../${sly}`, body });
  await tom.call(commentsApi.create, { body: { postPhotoId: post.photos[0].id, text: sly } });

  const zip = await download(tom, `/groups/${group.id}/export`);
  for (const name of ['index.html', 'book.html', `posts/${post.date}-1/index.html`]) {
    expect(zip.text(name)).toContain('&quot;&gt;&lt;img src=x onerror=a()&gt;&amp;lt;');
    expect(zip.text(name)).not.toMatch(/<img src=x|"onfocus/);
  }
});

test('only a present member can export a blog', async () => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana', { language: 'pl' })];
  const group = await mo.gather('Lake crew', ana);
  expect((await download(ana, `/groups/${group.id}/export`)).text('index.html')).toContain('0 wpisów');
  await mo.call(membersApi.remove, { params: { id: group.id, userId: ana.id } });
  for (const endpoint of [exportsApi.blog, exportsApi.blogSize]) {
    expect((await ana.attempt(endpoint, { params: group })).status).toBe(404);
  }
});

test('my data holds what I added, and nothing of my friends, of a group I left or that has expired', async () => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const [group, left] = [await ana.gather('Lake crew', mo), await ana.gather('Flat 4B', mo)];
  await publish(mo, left.id, {
    title: 'Secret',
    body: bodyOf(photoNode((await uploadPhoto(mo, left.id, 'post')).id)),
  });
  const settled = await startPoll(ana, left.id);
  await mo.call(pollsApi.vote, { params: settled, body: { optionId: settled.options[0].id, answer: 'yes' } });
  await ana.call(pollsApi.confirm, { params: settled, body: { optionId: settled.options[0].id } });
  await mo.call(membersApi.remove, { params: { id: left.id, userId: mo.id } });
  await uploadPhoto(mo, group.id, 'flash');
  server.clock.advance(DAY);

  const [flash, photo] = [await uploadPhoto(mo, group.id, 'flash'), await uploadPhoto(mo, group.id, 'post')];
  const post = await publish(mo, group.id, { body: bodyOf(photoNode(photo.id)) });
  const poll = await startPoll(ana, group.id, { note: 'Bring dice' });
  await mo.call(pollsApi.vote, { params: poll, body: { optionId: poll.options[0].id, answer: 'maybe' } });
  await ana.call(pollsApi.confirm, { params: poll, body: { optionId: poll.options[0].id } });
  await ana.call(pollsApi.attend, { params: poll, body: { answer: 'yes' } });
  await mo.call(pollsApi.attend, { params: poll, body: { answer: 'no' } });
  const said = Array.from({ length: 105 }, (_, index) => `"${index}" \\ 좋아`);
  for (const text of said) await mo.call(chatApi.send, { params: poll, body: { text } });
  await ana.call(chatApi.send, { params: poll, body: { text: 'Secret' } });
  await ana.call(commentsApi.create, { body: { postPhotoId: post.photos[0].id, text: 'Secret' } });
  await addEvent(mo, { start: poll.options[0].start, title: 'Dentist' });
  await deleteEntry(mo, await addEvent(mo, { start: poll.options[0].start, note: 'Goggles' }), 'all');
  await makeTheme(mo);

  const zip = await download(mo, '/me/export');
  expect(zip.json('account.json')).toMatchObject({ email: mo.email, groups: [{ name: 'Lake crew' }] });
  expect(zip.json('messages.json').map(({ text }) => text)).toEqual(said);
  expect(zip.json('posts.json')).toMatchObject([{ title: post.title, body: post.body }]);
  expect(zip.json('votes.json')).toMatchObject([{ answer: 'maybe' }]);
  expect(zip.json('profiles.json')).toMatchObject([{ groupId: group.id }]);
  expect(zip.json('polls.json')).toMatchObject([{ title: poll.title, note: 'Bring dice' }]);
  expect(zip.json('attendance.json')).toMatchObject([{ pollId: poll.id, answer: 'no' }]);
  expect(zip.json('themes.json')).toMatchObject([{ name: 'Lemonade' }]);
  expect(zip.json('comments.json')).toEqual([]);
  expect(zip.text('calendar.ics')).toContain('SUMMARY:Dentist');
  expect(zip.json('recently-deleted-events.json')).toMatchObject([{ title: 'Swim', note: 'Goggles' }]);
  expect(zip.names.filter((name) => name.startsWith('photos/')).sort()).toEqual(
    [flash, photo].map(({ id }) => `photos/${id}.jpg`).sort(),
  );
  expect(zip.names.map(zip.text).join()).not.toMatch(new RegExp(`Secret|${ana.email}`));
});

test('my data holds how far I have read, in the groups that I am still in', async () => {
  const [kept, left] = await Promise.all([blogWithPhotos(1), blogWithPhotos(1)]);
  const ana = await server.signUp('Ana');
  const pollIds: string[] = [];
  for (const { mo, group, post } of [kept, left]) {
    await ana.call(groupsApi.join, { body: { inviteCode: group.inviteCode } });
    const poll = await startPoll(mo, group.id);
    pollIds.push(poll.id);
    const upTo = server.clock.now().toISOString();
    for (const reader of [ana, mo]) {
      await reader.call(chatApi.markRead, { params: poll, body: { sequence: 0 } });
      await reader.call(postsApi.markRead, { params: post });
      await reader.call(flashApi.markSeen, { body: { groupId: group.id, upTo } });
      await reader.call(commentsApi.markSeen, { body: { postPhotoId: post.photos[0].id, upTo } });
    }
  }
  await left.mo.call(groupsApi.delete, { params: left.group });

  const zip = await download(ana, '/me/export');
  expect(zip.json('chats-read.json')).toMatchObject([{ pollId: pollIds[0] }]);
  expect(zip.json('posts-read.json')).toEqual([{ postId: kept.post.id }]);
  expect(zip.json('flash-photos-read.json')).toMatchObject([{ groupId: kept.group.id }]);
  expect(zip.json('comments-read.json')).toMatchObject([{ postPhotoId: kept.post.photos[0].id }]);
});

test('a zip of 2,000 photos reads no further ahead than its reader', async () => {
  const photo = Buffer.alloc(32 * 1024);
  let opened = 0;
  async function* entries() {
    while (opened < 2000) yield { path: `${opened++}.jpg`, content: Readable.from(photo), compress: false };
  }
  let [received, mostAhead] = [0, 0];
  for await (const chunk of zipOf(entries(), new Date())) {
    await setImmediate();
    received += chunk.length;
    mostAhead = Math.max(mostAhead, opened - received / photo.length);
  }
  expect(received).toBeGreaterThan(2000 * photo.length);
  expect(mostAhead).toBeLessThan(20);
});

test('a client that hangs up frees the open photo, and no other is opened', async () => {
  const { mo, path } = await blogWithPhotos(2);
  const stalled = new Readable({ read() {} });
  const open = vi.spyOn(storage, 'open').mockResolvedValue(stalled);
  const disconnect = new AbortController();
  await mo.fetch(path, { signal: disconnect.signal });
  await expect.poll(() => open.mock.calls).toHaveLength(1);
  disconnect.abort();
  await expect(once(stalled, 'close')).rejects.toThrow('aborted');
  expect(open).toHaveBeenCalledOnce();
});

test('failing storage breaks the download, so a partial zip cannot pass for a whole one', async () => {
  const { mo, path } = await blogWithPhotos(2);
  const { open } = storage;
  vi.spyOn(storage, 'open').mockImplementationOnce(open).mockRejectedValue(new Error('The disk is gone'));
  await expect(mo.fetch(path).then((response) => response.arrayBuffer())).rejects.toThrow();
});

test('a calendar too large for one import comes in parts, which together give the same calendar', async () => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  async function keepDiary(title: string) {
    const repeat = { frequency: 'daily', count: 200 } as const;
    const { id } = await addEvent(mo, { title, start: '2027-01-01T09:00:00Z', zone: 'UTC', repeat });
    const exceptions = Array.from({ length: 180 }, (_, day) => ({
      slot: Date.UTC(2027, 0, 1 + day, 9),
      changes: { title: `${title} ${day}`, note: '가'.repeat(10_000) },
    }));
    await saveEvents(server.db, [{ ...(await ownEventsIn(server.db, mo.id)(id))[0]!, exceptions }]);
  }
  await keepDiary('Garden');
  expect(await mo.call(exportsApi.calendarSize)).toEqual({ fitsOneFile: true });
  await keepDiary('Kitchen');
  expect(await mo.call(exportsApi.calendarSize)).toEqual({ fitsOneFile: false });

  const zip = await download(mo, exportsApi.calendar.path);
  expect(zip.names).toEqual(['calendar.ics', 'calendar-2.ics']);
  for (const name of zip.names) await importFile(ana, zip.text(name));
  const aroundTheCut = async (person) =>
    (await entriesOf(person, '2027-05-01', '2027-08-01')).map(({ title, start }) => `${title} ${start}`);
  expect(await aroundTheCut(mo)).toHaveLength(160);
  expect(await aroundTheCut(ana)).toEqual(await aroundTheCut(mo));
});
