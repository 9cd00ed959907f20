import { chatMessages } from '@porchlight/backend/models/chat';
import { searchWordsOf } from '@porchlight/backend/services/search/words';
import { chatApi } from '@porchlight/common/contracts/chat';
import { membersApi } from '@porchlight/common/contracts/members';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { searchApi, type SearchRequest } from '@porchlight/common/contracts/search';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../support/photos';
import { optionIn, startPoll } from '../support/polls';
import { bodyOf, paragraph, photoNode, publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const mo = await server.signUp('Mo', { isPremium: true });
const ana = await server.signUp('Ana');
const group = await ana.gather('Lake crew', mo);
const poll = await startPoll(ana, group.id, { title: 'Games', options: [optionIn(3, 'Harbour hall')] });

const find = async (query: string, filters: Partial<SearchRequest> = {}) =>
  (await mo.call(searchApi.search, { body: { query, ...filters } })).items;

for (const text of [
  '来週は花見に行こう',
  '花を見た',
  '見花と花火',
  '부산에서 만나자',
  '산부인과',
  'Meet at the Café',
  'decafeinated',
  'zażółć gęślą',
  'I am 100% in',
  '1000 steps, 5% left',
  "it's a\\b & c:*",
  'Pizza 🍕 time',
  'Straße ＷＩＦＩ',
  '夜はカレーにしよう',
  'ばななを買った',
  'เย็นนี้กินข้าวที่บ้านนะ',
  'ໄປຕະຫຼາດນຳກັນ',
  'The old mill is open',
  'A mill, old and grey',
  'Two old millers',
  'Order a 12" base',
]) {
  await ana.call(chatApi.send, { params: poll, body: { text } });
}

test.each([
  ['花見', '来週は花見に行こう', '花見'],
  ['週', '来週は花見に行こう', '週'],
  ['부산', '부산에서 만나자', '부산'],
  ['cafe', 'Meet at the Café', 'Café'],
  ['CAFE\u0301 mee', 'Meet at the Café', 'Mee|Café'],
  ['zazolc', 'zażółć gęślą', 'zażółć'],
  ['100%', 'I am 100% in', '100%'],
  ['it’s a\\b &', "it's a\\b & c:*", "it's|a\\b|&"],
  ['🍕', 'Pizza 🍕 time', '🍕'],
  ['wifi strasse', 'Straße ＷＩＦＩ', 'Straße|ＷＩＦＩ'],
  ['かれー', '夜はカレーにしよう', 'カレー'],
  ['ﾊﾞﾅﾅ', 'ばななを買った', 'ばなな'],
  ['夜「カレー」', '夜はカレーにしよう', '夜|カレー'],
  ['ข้าว', 'เย็นนี้กินข้าวที่บ้านนะ', 'ข้าว'],
  ['ข้าวที', 'เย็นนี้กินข้าวที่บ้านนะ', 'ข้าวที่'],
  ['ຕະຫຼາດ', 'ໄປຕະຫຼາດນຳກັນ', 'ຕະຫຼາດ'],
  ...['"old mill"', '“Old  Mill”', '„old mill”', '« old mill »', '‘old mill’'].map((query) => [
    query,
    'The old mill is open',
    'old mill',
  ]),
  ['two "old mil', 'Two old millers', 'Two|old mil'],
  ['12" base', 'Order a 12" base', '12"|base'],
])('%s finds %s and nothing else', async (query, text, marked) => {
  const hits = await find(query);
  expect(hits).toMatchObject([{ kind: 'message', pollId: poll.id, title: 'Games', snippet: text }]);
  expect(
    hits[0].markedSnippet
      .filter((run) => run.matches)
      .map((run) => run.text)
      .join('|'),
  ).toBe(marked);
});

test('a free user is asked for premium', async () => {
  expect((await ana.attempt(searchApi.search, { body: { query: 'cafe' } })).status).toBe(402);
});

test('titles, text, captions and places are found, and edits and deletions show at once', async () => {
  const photo = photoNode((await uploadPhoto(ana, group.id, 'post')).id, { caption: 'A heron' });
  const body = bodyOf(
    paragraph(`${'We walked on. '.repeat(40)}Then came the harbour lights. ${'More. '.repeat(40)}`),
    photo,
  );
  const post = await publish(ana, group.id, { title: 'Evening ramble', body });
  expect(await find('heron ramble')).toMatchObject([{ kind: 'post', id: post.id }]);
  expect(await find('harb')).toMatchObject([
    { id: post.id, snippet: expect.stringMatching(/^….{0,30}harbour lights.*…$/) },
    { id: poll.id },
  ]);
  expect(await find('harb', { kind: 'meetup' })).toMatchObject([{ id: poll.id }]);

  await ana.call(postsApi.update, { params: post, body: { version: post.version, title: 'Night stroll' } });
  await ana.call(pollsApi.update, { params: poll, body: { addOptions: [optionIn(4, 'The attic')] } });
  expect(
    [await find('ramble'), await find('stroll heron'), await find('attic games')].map((hits) => hits.length),
  ).toEqual([0, 1, 1]);
  await ana.call(postsApi.remove, { params: post });
  expect(await find('stroll')).toEqual([]);
});

test('common and rare words page through a long chat newest first, in my present groups only', async () => {
  const big = await ana.gather('Big', mo);
  const chat = await startPoll(ana, big.id);
  const texts = Array.from({ length: 4000 }, (_, index) => `${index % 90 ? 'chatter' : 'otter'} ${index}`);
  await server.db.insert(chatMessages).values(
    // Four share each millisecond.
    texts.map((text, index) => ({
      text,
      pollId: chat.id,
      groupId: big.id,
      searchWords: searchWordsOf(text),
      sentAt: new Date(1e12 + (index >> 2)),
    })),
  );
  await startPoll(ana, (await ana.gather('Not mine')).id, { title: 'otter' });

  const seen: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await mo.call(searchApi.search, { body: { query: 'otter' }, query: { cursor } });
    seen.push(...page.items.map(({ snippet }) => snippet));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(seen).toEqual(texts.filter((text) => text.startsWith('otter')).reverse());
  expect(await find('chatter')).toHaveLength(20);
  expect(await find('otter', { groupId: group.id })).toEqual([]);

  await mo.call(membersApi.remove, { params: { id: big.id, userId: mo.id } });
  expect(await find('otter')).toEqual([]);
});
