import { calendarApi } from '@porchlight/common/contracts/calendar';
import { membersApi } from '@porchlight/common/contracts/members';
import { sharingApi } from '@porchlight/common/contracts/sharing';
import { DAY } from '@porchlight/common/durations';
import { beforeEach, expect, test } from 'vitest';
import {
  addEvent,
  BERLIN,
  calendarFile,
  deleteEntry,
  editEntry,
  entriesOf,
  importFile,
  vevent,
} from '../support/calendar';
import type { Person } from '../support/person';
import { startPoll } from '../support/polls';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
let mo: Person;
beforeEach(async () => {
  server.clock.set('2027-06-01T12:00:00Z');
  mo = await server.signUp('Mo');
});

const search = (query: string, zone = BERLIN) => mo.call(calendarApi.search, { body: { query, zone } });
const found = async (query: string, zone?: string) =>
  (await search(query, zone)).items.map(({ title, start }) => `${title} ${start.slice(0, 10)}`);

test("a free member finds their own events and meetups, coming ones first, and never a friend's", async () => {
  const kai = await server.signUp('Kai');
  const group = await kai.gather('Lake crew', mo);
  await addEvent(kai, { title: 'Dentist', start: '2027-06-03T09:00:00Z' });
  for (const day of ['2025-02-01', '2027-05-01', '2027-06-10', '2029-01-01'])
    await addEvent(mo, { title: 'Dentist', start: `${day}T09:00:00Z` });
  const options = [{ start: '2027-06-05T10:00:00Z', durationMin: 60, place: 'By the dentist' }];
  await startPoll(kai, group.id, { title: 'Brunch', options, confirmed: true });
  await startPoll(kai, group.id, { title: 'Not voted on', options });

  const own = ['Dentist 2027-06-10', 'Dentist 2029-01-01', 'Dentist 2027-05-01', 'Dentist 2025-02-01'];
  expect(await found('DENT')).toEqual(['Brunch 2027-06-05', ...own]);
  await kai.call(membersApi.remove, { params: { id: group.id, userId: mo.id } });
  expect(await found('dent')).toEqual(own);
});

test("a friend's next birthday is found by their name or by the word, in the groups that they chose", async () => {
  const [kai, ana, jo] = [await server.signUp('Kai'), await server.signUp('Ana'), await server.signUp('Jo')];
  const groupIds = [(await mo.gather('Lake crew', kai, ana, jo)).id];
  await kai.call(sharingApi.setBirthday, { body: { birthday: '05-31', groupIds } });
  await ana.call(sharingApi.setBirthday, { body: { birthday: '06-01', groupIds } });
  await jo.call(sharingApi.setBirthday, { body: { birthday: '07-01', groupIds: [] } });
  expect(await found('birthday')).toEqual(['Ana 2027-06-01', 'Kai 2028-05-31']);
  expect(await found('kai')).toEqual(['Kai 2028-05-31']);
});

test('words match titles, places and notes without accents, and signs are only text', async () => {
  const start = '2027-06-10T09:00:00Z';
  await addEvent(mo, { title: 'Café', place: 'Łódź', start });
  await addEvent(mo, { title: 'Sale', place: 'Old cafe', note: '50% off', start });
  await addEvent(mo, { title: '치과예약', start });
  const titles = async (query: string) => (await search(query)).items.map(({ title }) => title).sort();

  expect(await titles('café')).toEqual(['Café', 'Sale']);
  expect(await titles('lodz cafe')).toEqual(['Café']);
  expect(await titles('"old cafe" 50%')).toEqual(['Sale']);
  expect(await titles('예약')).toEqual(['치과예약']);
  for (const query of ['afe', '_', '\\', '""', "'"]) expect(await titles(query)).toEqual([]);
});

test('a series is listed once, at its next date or else its last, and a changed occurrence by its own words', async () => {
  const weekly = { frequency: 'weekly' } as const;
  await addEvent(mo, { start: '2027-05-05T05:00:00Z', repeat: weekly });
  await addEvent(mo, {
    title: 'Swim course',
    start: '2026-01-05T05:00:00Z',
    repeat: { ...weekly, count: 3 },
  });
  const [next, , third, fourth] = await entriesOf(mo, '2027-06-01', '2027-07-01');
  await deleteEntry(mo, next!, 'this');
  await editEntry(mo, third!, 'this', { note: 'Bring the medal' });
  await editEntry(mo, fourth!, 'following', { place: 'Lido' });
  await deleteEntry(mo, (await entriesOf(mo, '2026-01-19', '2026-01-20'))[0]!, 'this');

  expect(await found('swim')).toEqual(['Swim 2027-06-09', 'Swim course 2026-01-12']);
  expect(await found('swim medal')).toEqual(['Swim 2027-06-16']);
  expect(await found('lido')).toEqual(['Swim 2027-06-23']);
});

test("an all-day event is past by the viewer's own clock", async () => {
  await addEvent(mo, { title: 'Off', allDay: true, start: '2027-06-01', end: '2027-06-02' });
  await addEvent(mo, { title: 'Off', allDay: true, start: '2027-06-09', end: '2027-06-10' });
  expect(await found('off')).toEqual(['Off 2027-06-01', 'Off 2027-06-09']);
  expect(await found('off', 'Pacific/Kiritimati')).toEqual(['Off 2027-06-09', 'Off 2027-06-01']);
});

test('of many matches the nearest are listed, and a rare word is found behind them all', async () => {
  const dayAt = (days: number) => new Date(Date.parse('2027-06-01') + days * DAY).toISOString().slice(0, 10);
  const events = Array.from({ length: 1200 }, (_, index) =>
    vevent(`UID:${index} / SUMMARY:Dyżur n${index}x / DTSTART:${dayAt(index - 1000).replaceAll('-', '')}`),
  );
  await importFile(mo, calendarFile(...events));

  const { items, hasMore } = await search('dyzur');
  expect([0, 99, 100, 199].map((place) => items[place]?.start)).toEqual([0, 99, -1, -100].map(dayAt));
  expect([items.length, hasMore]).toEqual([200, true]);
  expect(await search('n0x')).toMatchObject({ items: [{ start: dayAt(-1000) }], hasMore: false });
});
