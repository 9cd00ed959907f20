import { randomUUID } from 'node:crypto';
import { calendarApi } from '@porchlight/common/contracts/calendar';
import { eventsApi } from '@porchlight/common/contracts/events';
import { HOUR } from '@porchlight/common/durations';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addEvent,
  BERLIN,
  calendarFile,
  deleteEntry,
  editEntry,
  entriesOf,
  importFile,
  startsOf,
  vevent,
} from '../support/calendar';
import type { Person } from '../support/person';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
let mo: Person;
beforeEach(async () => {
  mo = await server.signUp('Mo');
});

const hourAt = (start: string) => ({ start, end: new Date(Date.parse(start) + HOUR).toISOString() });
const summer = () => entriesOf(mo, '2027-06-20', '2027-09-20');
const summerStarts = async () => (await summer()).map(({ start }) => start.slice(5, 13));
const undo = ({ deletionId }) => mo.attempt(eventsApi.restore, { params: { id: deletionId } });

async function fiveMondays() {
  await addEvent(mo, { start: '2027-07-05T17:00:00Z', repeat: { frequency: 'weekly', count: 5 } });
  return summer();
}

describe('repeats', () => {
  test('a weekly event keeps its hour when the clocks change', async () => {
    await addEvent(mo, { start: '2027-03-18T19:00:00+01:00', repeat: { frequency: 'weekly', count: 3 } });
    expect(await startsOf(mo, '2027-03-01', '2027-05-01')).toEqual([
      '2027-03-18T18:00',
      '2027-03-25T18:00',
      '2027-04-01T17:00',
    ]);
  });

  test('a night shift shows on both days, and keeps its hours when the clocks change', async () => {
    await addEvent(mo, {
      start: '2027-03-20T22:00:00+01:00',
      end: '2027-03-21T06:00:00+01:00',
      repeat: { frequency: 'weekly' },
    });
    const shift = [{ start: '2027-03-27T21:00:00.000Z', end: '2027-03-28T04:00:00.000Z' }];
    expect(await entriesOf(mo, '2027-03-27T00:00+01:00', '2027-03-28T00:00+01:00')).toMatchObject(shift);
    expect(await entriesOf(mo, '2027-03-28T00:00+01:00', '2027-03-29T00:00+02:00')).toMatchObject(shift);
  });

  test('an hour that the clocks skip still has its occurrence, and retitling from it moves nothing', async () => {
    await addEvent(mo, { start: '2027-03-27T02:30:00+01:00', repeat: { frequency: 'daily', count: 3 } });
    const starts = ['2027-03-27T01:30', '2027-03-28T01:30', '2027-03-29T00:30'];
    expect(await startsOf(mo, '2027-03-01', '2027-04-01')).toEqual(starts);
    const [, skipped] = await entriesOf(mo, '2027-03-01', '2027-04-01');
    await editEntry(mo, skipped, 'following', { title: 'Feed', start: skipped.start, end: skipped.end });
    expect(await startsOf(mo, '2027-03-01', '2027-04-01')).toEqual(starts);
  });

  test.each([
    ['the 31st', '2027-01-31', { frequency: 'monthly' }, '2027-02-01', ['03-31']],
    [
      'the last day',
      '2027-01-31',
      { frequency: 'monthly', monthlyBy: 'lastDay' },
      '2027-02-01',
      ['02-28', '03-31', '04-30'],
    ],
    ['the 30th', '2027-12-30', { frequency: 'monthly' }, '2028-01-15', ['01-30', '03-30']],
    [
      'the second Tuesday',
      '2027-01-12',
      { frequency: 'monthly', monthlyBy: 'weekday' },
      '2027-02-01',
      ['02-09', '03-09', '04-13'],
    ],
    [
      'the last Friday',
      '2027-01-29',
      { frequency: 'monthly', monthlyBy: 'lastWeekday', interval: 3 },
      '2027-02-01',
      ['04-30'],
    ],
    ['29 February in a common year', '2028-02-29', { frequency: 'yearly' }, '2029-01-01', ['02-28']],
    ['29 February in a leap year', '2028-02-29', { frequency: 'yearly' }, '2032-01-01', ['02-29']],
    ['a birthday from long ago', '1931-02-03', { frequency: 'yearly' }, '2027-01-01', ['02-03']],
    [
      'every third day, up to a date',
      '2027-01-01',
      { frequency: 'daily', interval: 3, until: '2027-01-07' },
      '2027-01-01',
      ['01-01', '01-04', '01-07'],
    ],
    [
      'chosen days of every other week',
      '2027-01-06',
      { frequency: 'weekly', interval: 2, weekdays: [1, 4], count: 3 },
      '2027-01-01',
      ['01-07', '01-18', '01-21'],
    ],
  ] as const)('%s', async (_, first, repeat, from, days) => {
    await addEvent(mo, { start: `${first}T12:00:00Z`, repeat: repeat as never });
    const to = new Date(Date.parse(from) + 92 * 24 * HOUR).toISOString();
    expect((await startsOf(mo, from, to)).map((start) => start.slice(5, 10))).toEqual(days);
  });
});

describe('editing', () => {
  test('one occurrence moves alone, under the same name, and shows only where it went', async () => {
    const [, second] = await fiveMondays();
    await editEntry(mo, second, 'this', { title: 'Gala', ...hourAt('2027-12-01T09:00:00Z') });
    expect(await summerStarts()).toEqual(['07-05T17', '07-19T17', '07-26T17', '08-02T17']);
    expect(await entriesOf(mo, '2027-12-01', '2027-12-02')).toMatchObject([
      { title: 'Gala', occurrenceStart: second.occurrenceStart },
    ]);
  });

  test('this and following leaves the earlier ones and the total, also when sent twice', async () => {
    const [, , third] = await fiveMondays();
    await editEntry(mo, third, 'following', hourAt('2027-07-20T06:00:00Z'));
    const again = await editEntry(mo, third, 'following', hourAt('2027-07-20T06:00:00Z'));
    expect(again.repeat).toMatchObject({ weekdays: [2], count: 5 });
    expect(await summerStarts()).toEqual(['07-05T17', '07-12T17', '07-20T06', '07-27T06', '08-03T06']);
  });

  test('editing all keeps what was deleted or changed singly', async () => {
    const [, second, third, fourth] = await fiveMondays();
    await deleteEntry(mo, second, 'this');
    await editEntry(mo, third, 'this', { title: 'Gala' });
    await editEntry(mo, fourth, 'all', { place: 'Lido', ...hourAt('2027-07-27T06:00:00Z') });
    expect(await summerStarts()).toEqual(['07-06T06', '07-20T06', '07-27T06', '08-03T06']);
    expect((await summer()).map(({ title, place }) => `${title} ${place}`)).toEqual([
      'Swim Lido',
      'Gala Lido',
      'Swim Lido',
      'Swim Lido',
    ]);
  });

  test('retitling all from an occurrence that was moved alone moves no other', async () => {
    const [, second] = await fiveMondays();
    const moved = await editEntry(mo, second, 'this', hourAt('2027-07-14T06:00:00Z'));
    await editEntry(mo, moved, 'all', {
      title: 'Laps',
      start: moved.start,
      end: moved.end,
      repeat: moved.repeat,
    });
    expect(await summerStarts()).toEqual(['07-05T17', '07-14T06', '07-19T17', '07-26T17', '08-02T17']);
  });

  test('moving one weekday of a fortnightly pair leaves the other, and the weeks', async () => {
    await addEvent(mo, {
      start: '2027-07-05T17:00:00Z',
      repeat: { frequency: 'weekly', interval: 2, weekdays: [1, 3], count: 4 },
    });
    await editEntry(mo, (await summer())[3], 'all', hourAt('2027-07-23T17:00:00Z'));
    expect(await summerStarts()).toEqual(['07-05T17', '07-09T17', '07-19T17', '07-23T17']);
  });

  test('a repeat can be turned on and off, and a series can become all-day', async () => {
    const once = await addEvent(mo, { start: '2027-07-05T17:00:00Z' });
    const first = await editEntry(mo, once, 'this', { repeat: { frequency: 'daily', count: 3 } });
    await editEntry(mo, first, 'all', { allDay: true, start: '2027-07-05', end: '2027-07-06' });
    expect(await summerStarts()).toEqual(['07-05', '07-06', '07-07']);
    await editEntry(mo, (await summer())[1], 'all', { repeat: null });
    expect(await summer()).toMatchObject([{ start: '2027-07-06', repeats: false }]);
  });

  test('copies of a shift keep its hours, and a retry makes no more', async () => {
    const { id } = await addEvent(mo, {
      start: '2027-03-20T22:00:00+01:00',
      end: '2027-03-21T06:00:00+01:00',
      place: 'Ward 3',
    });
    const body = {
      zone: BERLIN,
      copies: ['2027-03-27', '2027-04-02'].map((day) => ({ id: randomUUID(), day })),
    };
    await mo.call(eventsApi.copy, { params: { id }, body });
    await mo.call(eventsApi.copy, { params: { id }, body });
    expect(await entriesOf(mo, '2027-03-25', '2027-05-01')).toMatchObject([
      { start: '2027-03-27T21:00:00.000Z', end: '2027-03-28T04:00:00.000Z', place: 'Ward 3' },
      { start: '2027-04-02T20:00:00.000Z', end: '2027-04-03T04:00:00.000Z' },
    ]);
  });

  test('a create that is sent twice makes one event, with every field', async () => {
    const fields = { id: randomUUID(), place: 'Lido', note: 'Towel\nCap', busy: false, reminderMin: 30 };
    await Promise.all([1, 2].map(() => addEvent(mo, { ...fields, start: '2027-07-05T17:00:00Z' })));
    expect(await summer()).toHaveLength(1);
    expect(
      await mo.call(calendarApi.entry, { params: { kind: 'personal', id: fields.id }, query: {} }),
    ).toMatchObject(fields);
  });

  test.each([
    [{ end: '2027-07-05T16:00:00Z' }, { end: 'endBeforeStart' }],
    [{ allDay: true, start: '2027-07-05', end: '2027-07-05' }, { end: 'endBeforeStart' }],
    [{ allDay: true }, { start: 'badValue' }],
    [{ zone: 'Moon/Base' }, { zone: 'badZone' }],
    [{ title: ' ' }, { title: 'required' }],
    [{ repeat: { frequency: 'daily', until: '2027-07-01' } }, { 'repeat.until': 'repeatEndsEarly' }],
    [{ repeat: { frequency: 'daily', count: 1000 } }, { 'repeat.count': 'tooHigh:999' }],
    [{ repeat: { frequency: 'daily' }, end: '2127-07-05T18:00:00Z' }, { end: 'tooLongToRepeat' }],
  ])('%j is refused at its field', async (wrong, fields) => {
    const body = { title: 'Swim', zone: BERLIN, ...hourAt('2027-07-05T17:00:00Z'), ...wrong };
    expect(await mo.attempt(eventsApi.create, { body })).toMatchObject({
      status: 400,
      body: { error: { fields } },
    });
  });
});

describe('deleting', () => {
  test('two quick deletes both hold, and undoing one leaves the other', async () => {
    const [, second, third] = await fiveMondays();
    const [deletion] = await Promise.all([deleteEntry(mo, second, 'this'), deleteEntry(mo, third, 'this')]);
    expect(await summerStarts()).toEqual(['07-05T17', '07-26T17', '08-02T17']);
    await undo(deletion);
    expect(await summerStarts()).toEqual(['07-05T17', '07-12T17', '07-26T17', '08-02T17']);
  });

  test.each([
    ['this', 4],
    ['following', 2],
    ['all', 0],
  ] as const)('undoing the deletion of %s brings back single changes too', async (scope, left) => {
    const [, , third] = await fiveMondays();
    await editEntry(mo, third, 'this', { title: 'Gala' });
    const before = await summer();
    const deletion = await deleteEntry(mo, third, scope);
    expect(await summer()).toHaveLength(left);
    await undo(deletion);
    expect(await summer()).toEqual(before);
  });
});

test('nobody else can read, change, copy, delete, restore or overwrite my event', async () => {
  const ana = await server.signUp('Ana');
  await mo.gather('Lake crew', ana);
  const [{ id }, second] = await fiveMondays();
  const { deletionId } = await deleteEntry(mo, second, 'this');
  const before = await summer();
  const answers = await Promise.all([
    ana.attempt(calendarApi.entry, { params: { kind: 'personal', id } }),
    ana.attempt(eventsApi.update, { params: { id }, body: { title: 'Mine' } }),
    ana.attempt(eventsApi.copy, { params: { id }, body: { zone: BERLIN, copies: [{ day: '2027-07-01' }] } }),
    ana.attempt(eventsApi.remove, { params: { id } }),
    ana.attempt(eventsApi.restore, { params: { id: deletionId } }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  await expect(addEvent(ana, { id, start: '2027-07-05T17:00:00Z' })).rejects.toThrow('idTaken');
  expect(await entriesOf(ana, '2027-07-01', '2027-09-01')).toEqual([]);
  expect(await summer()).toEqual(before);
});

test('a duplicate keeps an imported rule that the editor has no words for, from its own day on', async () => {
  const rule = 'RRULE:FREQ=MONTHLY;BYMONTHDAY=1,15;COUNT=3';
  await importFile(mo, calendarFile(vevent('DTSTART:20270701T090000Z / DURATION:PT1H', rule)));
  const { id, occurrenceStart } = (await summer())[1];
  const body = {
    title: 'Copy',
    zone: 'UTC',
    ...hourAt('2027-07-15T11:00:00Z'),
    repeatLike: { id, occurrenceStart },
  };
  await mo.call(eventsApi.create, { body });
  expect(await summerStarts()).toEqual(['07-01T09', '07-15T09', '07-15T11', '08-01T09', '08-01T11']);
  expect((await (await server.signUp('Ana')).attempt(eventsApi.create, { body })).status).toBe(404);
});
