import { messageText } from '@porchlight/common/contracts/chat';
import { truncate } from '@porchlight/common/contracts/fields';
import { groupLimits, inviteCode } from '@porchlight/common/contracts/groups';
import { displayName } from '@porchlight/common/contracts/me';
import { typedCode } from '@porchlight/common/contracts/signIn';
import { limits } from '@porchlight/common/limits';
import { avatarColour, initialOf } from '@porchlight/common/rules/avatars';
import { AA_CONTRAST, contrastOf } from '@porchlight/common/rules/palette';
import { expect, test } from 'vitest';

const family = '👨‍👩‍👧‍👦';

test.each([
  ['mo&ana@example.com', 'mo&ana@example.com'],
  ["O'Neil+lake@Example.com", "o'neil+lake@example.com"],
  ['ola@żółw.example', 'ola@żółw.example'],
  ['mo@例え。テスト', 'mo@例え.テスト'],
  ['mo@xn--r8jz45g.xn--zckzah', 'mo@xn--r8jz45g.xn--zckzah'],
  ['Mo Lind <mo@example.com>', 'mo@example.com'],
  ['"Lind, Mo @ home" <mo@example.com>;', 'mo@example.com'],
  ['mo@example.com <mailto:mo@example.com>', 'mo@example.com'],
  ['MAILTO:mo+lake%40example.com?subject=Hello', 'mo+lake@example.com'],
  ['“mo@example.com”.', 'mo@example.com'],
  ['mo lind@example.com', undefined],
  ['ana@example.com, Mo <mo@example.com>', undefined],
  ['Ana <ana@example.com>, Mo <mo@example.com>', undefined],
  ['mailto:mo@example.com%0D%0ABcc:ana@example.com', undefined],
  ['mo@example', undefined],
])('the address %j reads as %j', (typed, address) => {
  expect(typedCode.shape.email.safeParse(typed).data).toBe(address);
});

test.each([
  ['Code: 123456', '123456'],
  ['“123 456”', '123456'],
  ['Your code is 123-456. It lasts 15 minutes.', '123456'],
  ['コード：１２３４５６', '123456'],
  ['1234567', undefined],
  ['123 456 789', undefined],
  ['123456 or 654321', undefined],
])('the sign-in code %j reads as %j', (typed, code) => {
  expect(typedCode.shape.code.safeParse(typed).data).toBe(code);
});

test.each([
  'abcd efgh',
  '"ABCD-EFGH"',
  '「ABCDEFGH」',
  'Invite code: abcd-efgh',
  'CODE ABCD EFGH',
  'Join with ABCD-EFGH, see you there',
  'https://example.com/app/join#code=ABCD-EFGH',
  'https://example.com/app/join#code=abcd%20efgh',
  'Come in: https://example.com/app/join#code=ABCDEFGH soon',
])('%j holds an invite code', (typed) => expect(inviteCode.parse(typed)).toBe('ABCDEFGH'));

test.each([
  [family.repeat(30), undefined],
  [family.repeat(31), 'tooLong:30'],
  ['🇵🇱'.repeat(30), undefined],
  ['ที่'.repeat(30), undefined],
  [`a${'\u0301'.repeat(600)}`, 'tooLong:30'],
  ['\u200B\u200D', 'required'],
  ['\u3164 \u2800\uFE0F\u202E', 'required'],
])('name %# has the length that a person sees', (name, error) => {
  expect(displayName.safeParse(name).error?.issues[0]?.message).toBe(error);
});

test('a cut splits no character, and the largest message fits a socket frame', () => {
  expect(truncate(`a${family}${family}`, 2)).toBe(`a${family}`);
  const largest = messageText.parse(truncate(family.repeat(2000), 2000));
  expect(Buffer.byteLength(largest)).toBeLessThan(limits.socketFrameBytes / 2);
});

test('an initial is the first character that shows, whole', () => {
  const names = [`${family} Linds`, '🇵🇱 Ola', '\u200Bmo', 'ßeta', 'कि', ''];
  expect(names.map(initialOf)).toEqual([family, '🇵🇱', 'M', 'S', 'कि', '']);
});

test('a full group has a colour for each member, and each carries white text', () => {
  const colours = Array.from({ length: groupLimits.membersPerGroup }, (_, index) => avatarColour(index));
  expect(new Set(colours).size).toBe(colours.length);
  expect(colours.filter((colour) => contrastOf('#FFFFFF', colour) < AA_CONTRAST)).toEqual([]);
});
