import { calendarApi } from '@porchlight/common/contracts/calendar';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { yearsApi } from '@porchlight/common/contracts/years';
import { DAY } from '@porchlight/common/durations';
import { expect, test } from 'vitest';
import { addEvent } from '../support/calendar';
import { uploadPhoto } from '../support/photos';
import { addPart, bodyOf, photoNode, publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();

async function lakeCrew() {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id: groupId } = await mo.gather('Lake crew', ana);
  async function withPhotos(count: number, fields: object, writer = mo) {
    const uploads = await Promise.all(Array.from({ length: count }, () => uploadPhoto(writer, groupId)));
    return publish(writer, groupId, { body: bodyOf(...uploads.map(({ id }) => photoNode(id))), ...fields });
  }
  const card = async (today?: string) => (await mo.call(groupsApi.list, { query: { today } })).items[0];
  return { mo, ana, groupId, withPhotos, card };
}

const mediaIds = (photos) => photos.map(({ mediaId }) => mediaId);

test("a group's card has the latest posts' covers, and more of their photos while those are few", async () => {
  const { mo, withPhotos, card } = await lakeCrew();
  expect((await card()).photos).toEqual([]);
  const first = await withPhotos(4, { date: '2026-01-01' });
  expect(mediaIds((await card()).photos)).toEqual(mediaIds(first.photos.slice(0, 3)));
  const second = await withPhotos(1, { date: '2026-02-01' });
  expect(mediaIds((await card()).photos)).toEqual(mediaIds([...second.photos, ...first.photos.slice(0, 2)]));
  await mo.call(postsApi.remove, { params: first });
  expect(mediaIds((await card()).photos)).toEqual(mediaIds(second.photos));
});

test('"a year ago" prefers a photo to nearness and hearts to photos, on the card as in the blog', async () => {
  const { mo, ana, groupId, withPhotos, card } = await lakeCrew();
  const today = '2027-06-10';
  async function expectMemory({ id }) {
    const memory = { yearsAgo: 1, post: { id } };
    expect(await card(today)).toMatchObject({ memory });
    expect(await mo.call(postsApi.memory, { query: { groupId, today } })).toMatchObject({ memory });
  }
  const loved = await withPhotos(1, { date: '2026-06-17' });
  await expectMemory(loved);
  await publish(mo, groupId, { date: '2026-06-10' });
  await expectMemory(loved);
  await expectMemory(await withPhotos(2, { date: '2026-06-03' }));
  await ana.call(postsApi.giveHeart, { params: loved });
  await expectMemory(loved);
  expect((await card('2027-09-01')).memory).toBeNull();
  expect((await card()).memory).toBeNull();
});

test('a year holds its begun meetups, who came and wrote, and the best-loved photos', async () => {
  server.clock.set(new Date('2030-12-28T12:00:00Z'));
  const { mo, ana, groupId, withPhotos } = await lakeCrew();
  const meet = (title: string, start: string) =>
    mo.call(pollsApi.create, {
      body: { groupId, title, confirmed: true, options: [{ start, durationMin: 60, place: '' }] },
    });
  const walk = await meet('Walk', '2030-12-29T10:00:00.000Z');
  await meet('Fireworks', '2030-12-31T23:30:00.000Z');
  await meet('Not yet', '2031-02-01T10:00:00.000Z');
  await ana.call(pollsApi.attend, { params: walk, body: { answer: 'yes' } });
  await mo.call(pollsApi.attend, { params: walk, body: { answer: 'no' } });
  server.clock.advance(6 * DAY);

  await publish(mo, groupId, { date: '2027-05-01' });
  const quiet = await withPhotos(1, { date: '2030-03-01' });
  const loved = await withPhotos(1, { linkedEntryType: 'meetup', linkedEntryId: walk.id });
  const part = await withPhotos(1, { partOf: loved.id }, ana);
  await ana.call(postsApi.giveHeart, { params: loved });
  await mo.call(commentsApi.create, { body: { postPhotoId: part.photos[0].id, text: 'This one' } });

  const yearIn = (year: number, zone: string) => mo.call(yearsApi.get, { query: { groupId, year, zone } });
  expect(await yearIn(2030, 'Europe/Warsaw')).toMatchObject({
    counts: { meetups: 1, posts: 2, photos: 3, hearts: 1 },
    photos: [
      { id: part.photos[0].id, postId: loved.id },
      { id: quiet.photos[0].id, postId: quiet.id },
      { id: loved.photos[0].id, postId: loved.id },
    ],
    faces: [
      { author: { nickname: 'Mo' }, meetups: 0, posts: 2, postId: loved.id },
      { author: { nickname: 'Ana' }, meetups: 1, posts: 1, postId: loved.id },
    ],
    meetups: [{ title: 'Walk', date: '2030-12-29', went: 1, post: { id: loved.id } }],
    previous: 2027,
    next: 2031,
  });
  expect(await yearIn(2031, 'Europe/Warsaw')).toMatchObject({
    meetups: [{ title: 'Fireworks', date: '2031-01-01', post: null }],
    next: null,
  });
  expect(await yearIn(2030, 'UTC')).toMatchObject({ counts: { meetups: 2 }, next: null });
});

test('the calendar has each post with a cover on its date, once, and five a day', async () => {
  const { mo, ana, groupId, withPhotos } = await lakeCrew();
  const about = async (writer, start: string) => ({
    date: start.slice(0, 10),
    linkedEntryType: 'personal',
    linkedEntryId: (await addEvent(writer, { start })).id,
  });
  const july = async (posts?: 'true') => {
    const query = { from: '2025-06-30T15:00:00Z', to: '2025-07-31T15:00:00Z', zone: 'Asia/Seoul', posts };
    return (await mo.call(calendarApi.list, { query })).items;
  };
  for (const date of ['2025-06-30', '2025-08-01']) await withPhotos(1, { date });
  const first = await withPhotos(1, { title: 'Strawberries', date: '2025-07-01' }, ana);
  await publish(ana, groupId, { title: 'Only words', date: '2025-07-02' });
  const shared = await publish(ana, groupId, { title: 'Two of us', date: '2025-07-03' });
  await addPart(mo, shared, photoNode((await uploadPhoto(mo, groupId)).id));
  await withPhotos(1, { title: 'Mine', ...(await about(mo, '2025-07-04T08:00:00Z')) });
  await withPhotos(1, { title: 'Hers', ...(await about(ana, '2025-07-05T08:00:00Z')) }, ana);
  for (let count = 0; count < 6; count++) await withPhotos(1, { title: 'Fair', date: '2025-07-31' });

  const items = await july('true');
  expect(items.map(({ kind, start, post }) => `${start.slice(8, 10)} ${kind} ${post?.title}`)).toEqual([
    '01 post Strawberries',
    '03 post Two of us',
    '04 personal Mine',
    '05 post Hers',
    ...Array(5).fill('31 post Fair'),
  ]);
  expect(items[0]).toMatchObject({
    ...{ id: first.id, groupId, groupName: 'Lake crew', end: '2025-07-02', busy: false },
    post: { cover: { mediaId: first.photos[0].mediaId } },
  });
  expect(await july()).toMatchObject([{ kind: 'personal' }]);
});
