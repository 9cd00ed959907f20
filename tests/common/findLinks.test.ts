import { findLinks } from '@porchlight/frontend/src/utils/findLinks';
import { expect, test } from 'vitest';

test.each([
  ['ここ https://example.com/hut。あとでね', ['https://example.com/hut']],
  [
    '「https://example.com/a」、（https://example.com/b）！',
    ['https://example.com/a', 'https://example.com/b'],
  ],
  ['宿はhttps://example.com/hutを見て', ['https://example.com/hut']],
  ['https://example.com에서 봐요', ['https://example.com']],
  ['看https://example.com/a，然后', ['https://example.com/a']],
  ['„https://example.com/a” i «www.example.com/b»…', ['https://example.com/a', 'www.example.com/b']],
  ['هنا https://example.com/a، حسنا؟', ['https://example.com/a']],
  ['連絡先：mo@example.com。', ['mo@example.com']],
  ['https://ja.example.org/wiki/となりのトトロ。', ['https://ja.example.org/wiki/となりのトトロ']],
  ['https://example.org/w/1박2일', ['https://example.org/w/1박2일']],
  ['(see https://example.org/wiki/Tea_(meal)).', ['https://example.org/wiki/Tea_(meal)']],
  ['ftp://example.com/a javascript:alert(1) 3.5 km', []],
])('the links in %s', (text, links) => {
  expect(findLinks(text).map(({ start, end }) => text.slice(start, end))).toEqual(links);
});
