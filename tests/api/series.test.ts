import { randomUUID } from 'node:crypto';
import { calendarApi } from '@porchlight/common/contracts/calendar';
import { calendarFilesApi } from '@porchlight/common/contracts/calendarFiles';
import { eventsApi, type NewEvent } from '@porchlight/common/contracts/events';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY, HOUR, MINUTE } from '@porchlight/common/durations';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  addEvent,
  calendarFile,
  deleteEntry,
  editEntry,
  entriesOf,
  importFile,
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
const summer = () => entriesOf(mo, '2027-06-20', '2027-09-27');
const starts = async () => (await summer()).map(({ start }) => start.slice(5, 13)).join(' ');
const days = async () => (await summer()).map(({ start }) => start.slice(5, 10)).join(' ');
const titles = async () => (await summer()).map(({ title }) => title).join(' ');
const edit = async (index: number, ...rest) => editEntry(mo, (await summer())[index], rest[0], rest[1]);
const remove = async (index: number, scope) => deleteEntry(mo, (await summer())[index], scope);
const restore = ({ deletionId }) => mo.attempt(eventsApi.restore, { params: { id: deletionId } });
const undo = ({ editId }: { editId?: string }) => mo.attempt(eventsApi.undoEdit, { params: { id: editId } });
const deleted = async () => (await mo.call(eventsApi.deleted, { query: {} })).items;
const detailOf = ({ id, occurrenceStart }) =>
  mo.call(calendarApi.entry, { params: { kind: 'personal', id }, query: { occurrenceStart } });

const weekly = (more: Partial<NewEvent['repeat']> = {}) => ({
  repeat: { frequency: 'weekly' as const, ...more },
});
const fromMonday = (more: Partial<NewEvent['repeat']>) =>
  addEvent(mo, { start: '2027-07-05T17:00:00Z', ...weekly(more) });

async function fiveMondaysSplit() {
  await fromMonday({ count: 5 });
  return edit(2, 'following', { title: 'Laps', ...hourAt('2027-07-19T06:00:00Z') });
}

async function writeAbout({ id, occurrenceStart }) {
  const group = await mo.gather('Lake crew');
  const link = {
    linkedEntryType: 'personal' as const,
    linkedEntryId: id,
    linkedOccurrenceStart: occurrenceStart,
  };
  await mo.call(postsApi.create, {
    body: { groupId: group.id, title: 'Cold', body: { type: 'doc', content: [] }, ...link },
  });
}
const writtenAbout = async () =>
  (await summer()).filter(({ hasStory }) => hasStory).map(({ start }) => start.slice(5, 13));

describe('a series that was split', () => {
  test.each([0, 4])('is renamed, deleted and restored whole from occurrence %i', async (index) => {
    await fiveMondaysSplit();
    expect((await edit(index, 'all', { title: 'Lido' })).repeat).toMatchObject({ count: 5 });
    expect(await titles()).toBe('Lido Lido Lido Lido Lido');
    expect(await starts()).toBe('07-05T17 07-12T17 07-19T06 07-26T06 08-02T06');
    const before = await summer();
    const deletion = await remove(index, 'all');
    expect(await summer()).toEqual([]);
    await restore(deletion);
    expect(await summer()).toEqual(before);
  });

  test('by release 1.1 is one again, and its old names still lead to their occurrences', async () => {
    const [head, rest] = [randomUUID(), randomUUID()];
    const at = (day: string, hour: number) => Date.parse(`2027-${day}`) + hour * HOUR;
    const mondays = { rule: 'FREQ=WEEKLY;BYDAY=MO', zone: 'UTC', length: HOUR };
    const before = { ...mondays, first: at('07-19', 17), last: at('08-02', 17), count: 3 };
    const after = { ...before, rule: 'FREQ=WEEKLY;BYDAY=TU', first: at('07-20', 6), last: at('08-03', 6) };
    for (const [id, recurrence, moves] of [
      [
        head,
        { ...mondays, first: at('07-05', 17), last: before.first - 1000, count: null },
        [{ before, after, fromSlot: before.first, toSlot: after.first, toId: rest }],
      ],
      [rest, after, []],
    ] as const) {
      await addEvent(mo, { id, zone: 'UTC', start: new Date(recurrence.first).toISOString(), ...weekly() });
      await server.db.$client.query(
        'update personal_events set family_id = $2, recurrence = $3, moves = $4 where id = $1',
        [id, head, recurrence, JSON.stringify(moves)],
      );
    }
    const fourth = await detailOf({ id: head, occurrenceStart: '2027-07-26T17:00:00Z' });
    expect(fourth).toMatchObject({ start: '2027-07-27T06:00:00.000Z', repeat: { count: 5 } });
    await editEntry(mo, fourth, 'all', { title: 'Lido' });
    expect(await titles()).toBe('Lido Lido Lido Lido Lido');
  });

  test('takes a new pace in step across its parts, which keep their own hours', async () => {
    await fiveMondaysSplit();
    await edit(3, 'all', weekly({ interval: 2, count: 5 }));
    expect(await starts()).toBe('07-12T17 07-26T06 08-09T06 08-23T06 09-06T06');
    await edit(1, 'all', { repeat: { frequency: 'monthly', count: 3 } });
    expect(await starts()).toBe('07-26T06 08-26T06 09-26T06');
  });

  test('goes on without end, or stops repeating, from its first part too', async () => {
    await fiveMondaysSplit();
    expect((await edit(0, 'all', weekly())).repeat).not.toHaveProperty('until');
    expect(await titles()).toBe(`Swim Swim${' Laps'.repeat(10)}`);
    await edit(1, 'following', { repeat: null });
    expect(await summer()).toMatchObject([{ repeats: true }, { repeats: false }]);
    await remove(0, 'all');
    expect(await days()).toBe('07-12');
  });
});

describe('an edit changes only what was changed', () => {
  test('the end of an occurrence that was moved alone', async () => {
    await fromMonday({ count: 3 });
    await edit(1, 'this', hourAt('2027-07-13T06:00:00Z'));
    await edit(1, 'all', { start: '2027-07-13T06:00:00Z', end: '2027-07-13T08:00:00Z' });
    expect(await starts()).toBe('07-05T17 07-13T06 07-19T17');
    expect((await summer()).map(({ end }) => end.slice(11, 13))).toEqual(['19', '08', '19']);
  });

  test('a count is of the whole series', async () => {
    await fromMonday({ count: 5 });
    await edit(3, 'following', weekly({ count: 6 }));
    expect(await days()).toBe('07-05 07-12 07-19 07-26 08-02 08-09');
    await expect(edit(3, 'following', weekly({ count: 3 }))).rejects.toThrow('countTooLow:4');
  });

  const thursday = hourAt('2027-07-15T17:00:00Z');
  test.each([
    ['a day later', '07-28', 'all', thursday, '07-08 07-15 07-22 07-29'],
    ['a day earlier', '08-03', 'all', hourAt('2027-07-13T17:00:00Z'), '07-06 07-13 07-20 07-27'],
    [
      'to another weekday',
      '07-28',
      'all',
      weekly({ weekdays: [4], until: '2027-07-28' }),
      '07-08 07-15 07-22 07-29',
    ],
    [
      'to an earlier weekday',
      '07-28',
      'following',
      weekly({ weekdays: [2], until: '2027-07-28' }),
      '07-07 07-13 07-20 07-27',
    ],
    [
      'to two other weekdays',
      '07-21',
      'following',
      weekly({ weekdays: [2, 4], until: '2027-07-21' }),
      '07-07 07-13 07-15 07-20',
    ],
    [
      'with a new end',
      '07-28',
      'all',
      { ...thursday, ...weekly({ weekdays: [4], until: '2027-07-21' }) },
      '07-08 07-15',
    ],
  ])('Wednesdays that end are moved %s', async (_, until, scope, changes, expected) => {
    await addEvent(mo, { start: '2027-07-07T17:00:00Z', ...weekly({ until: `2027-${until}` }) });
    await edit(1, scope, changes);
    expect(await days()).toBe(expected);
  });

  test('a monthly series that ends moves into the next months, with what was changed singly', async () => {
    await addEvent(mo, {
      start: '2027-06-28T17:00:00Z',
      repeat: { frequency: 'monthly', until: '2027-08-28' },
    });
    await edit(2, 'this', { title: 'Gala' });
    await edit(0, 'all', hourAt('2027-07-20T17:00:00Z'));
    expect([await days(), await titles()]).toEqual(['07-20 08-20 09-20', 'Swim Swim Gala']);
  });

  test('a deleted week takes no occurrence from a series that becomes monthly', async () => {
    await fromMonday({});
    await remove(4, 'this');
    await edit(0, 'all', { repeat: { frequency: 'monthly' } });
    expect(await days()).toBe('07-05 08-05 09-05');
  });

  test('a weekday may pass the others, but not land on one', async () => {
    await fromMonday({ weekdays: [1, 3, 5], count: 6 });
    await expect(edit(0, 'all', hourAt('2027-07-07T17:00:00Z'))).rejects.toThrow('weekdayTaken');
    await edit(2, 'following', hourAt('2027-07-06T17:00:00Z'));
    expect(await days()).toBe('07-05 07-06 07-07 07-12 07-13 07-14');
  });

  test('a fortnightly Monday moves to the Sunday before, and its Friday stays', async () => {
    await fromMonday({ interval: 2, weekdays: [1, 5], count: 4 });
    await expect(edit(2, 'all', hourAt('2027-07-15T17:00:00Z'))).rejects.toThrow('weekdaysApart');
    await edit(2, 'all', hourAt('2027-07-18T17:00:00Z'));
    expect(await days()).toBe('07-04 07-09 07-18 07-23');
  });

  test.each([
    ['an installed app', [1], undefined, '07-06T01 07-13T01 07-20T01'],
    ['an app that says where it is', [1, 2], 'Asia/Tokyo', '07-06T01 07-07T01 07-13T01'],
  ])(
    'from Tokyo, %s gives a London series a new hour and ending, on the same days there',
    async (_, weekdays, viewerZone, expected) => {
      const zone = 'Europe/London';
      await addEvent(mo, { start: '2027-07-05T18:00:00Z', zone, ...weekly({ weekdays }) });
      await edit(0, 'all', {
        ...hourAt('2027-07-06T10:00:00+09:00'),
        zone,
        viewerZone,
        ...weekly({ weekdays, count: 3 }),
      });
      expect(await starts()).toBe(expected);
    },
  );
});

describe('undoing an edit', () => {
  test('brings back what it cut off or cut loose, with the posts about it', async () => {
    await fiveMondaysSplit();
    await writeAbout((await summer())[3]);
    const before = await summer();
    const edited = await edit(1, 'following', { repeat: { frequency: 'daily', count: 3 } });
    expect(await days()).toBe('07-05 07-12 07-13 07-26');
    expect((await undo(edited)).status).toBe(204);
    expect(await summer()).toEqual(before);
    expect((await undo(edited)).status).toBe(404);
  });

  test('is refused to others, after an hour, and once another device has changed the series', async () => {
    const edited = await fiveMondaysSplit();
    const ana = await server.signUp('Ana');
    expect((await ana.attempt(eventsApi.undoEdit, { params: { id: edited.editId } })).status).toBe(404);
    await deleteEntry(await server.signInAgain(mo), edited, 'this');
    expect((await undo(edited)).status).toBe(409);
    const renamed = await edit(0, 'all', { title: 'Lido' });
    server.clock.advance(HOUR);
    expect((await undo(renamed)).status).toBe(404);
    expect(await titles()).toBe('Lido Lido Lido Lido');
  });
});

describe('recently deleted', () => {
  test('lists each deletion for 30 days, newest first, to its owner alone', async () => {
    await fiveMondaysSplit();
    await edit(1, 'this', { title: 'Gala', ...hourAt('2027-07-13T06:00:00Z') });
    const first = await remove(1, 'this');
    server.clock.advance(DAY);
    const second = await remove(1, 'following');
    expect(await deleted()).toMatchObject([
      { id: second.deletionId, title: 'Laps', scope: 'following', start: '2027-07-19T06:00:00.000Z' },
      {
        id: first.deletionId,
        title: 'Gala',
        scope: 'this',
        start: '2027-07-13T06:00:00.000Z',
        repeats: true,
      },
    ]);
    expect((await (await server.signUp('Ana')).call(eventsApi.deleted, { query: {} })).items).toEqual([]);

    server.clock.advance(29 * DAY + MINUTE);
    expect(await deleted()).toHaveLength(1);
    expect((await restore(first)).status).toBe(404);
    const answers = await Promise.all([restore(second), restore(second)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 404]);
    expect(await days()).toBe('07-05 07-19 07-26 08-02');
    await server.catchUp();
    const kept = await server.db.$client.query(
      'select from event_deletions where user_id = $1 union all select from event_edits where user_id = $1',
      [mo.id],
    );
    expect(kept.rowCount).toBe(0);
  });

  test('erases one, or all that were seen', async () => {
    await fromMonday({ count: 3 });
    const first = await remove(0, 'this');
    await remove(0, 'this');
    await mo.call(eventsApi.erase, { params: { id: first.deletionId } });
    expect((await restore(first)).status).toBe(404);
    const [{ deletedAt }] = await deleted();
    server.clock.advance(MINUTE);
    const unseen = await remove(0, 'this');
    await mo.call(eventsApi.eraseAll, { query: { upTo: deletedAt } });
    expect(await deleted()).toMatchObject([{ id: unseen.deletionId }]);
  });

  test('after the series has moved, one occurrence follows it, and a stretch comes back as it was', async () => {
    await fromMonday({ count: 5 });
    await Promise.all([1, 4].map(async (index) => writeAbout((await summer())[index])));
    const [tail, one] = [await remove(3, 'following'), await remove(1, 'this')];
    await edit(0, 'all', hourAt('2027-07-06T06:00:00Z'));
    await Promise.all([restore(one), restore(tail)]);
    expect(await starts()).toBe('07-06T06 07-13T06 07-20T06 07-26T17 08-02T17');
    expect(await writtenAbout()).toEqual(['07-13T06', '08-02T17']);
    await edit(0, 'all', { title: 'Lido' });
    expect(await titles()).toBe('Lido Lido Lido Lido Lido');
  });

  test('in any order, everything comes back once', async () => {
    await fiveMondaysSplit();
    const before = await starts();
    const deletions = [
      await remove(1, 'this'),
      await remove(3, 'following'),
      await remove(1, 'following'),
      await remove(0, 'all'),
    ];
    for (const deletion of deletions) expect((await restore(deletion)).status).toBe(204);
    expect(await starts()).toBe(before);
  });

  test('days that the series has again are not doubled', async () => {
    await fromMonday({ count: 5 });
    const [one, tail] = [await remove(3, 'this'), await remove(2, 'following')];
    await edit(0, 'all', weekly({ count: 4 }));
    expect(await restore(one)).toMatchObject({ status: 409, body: { error: { code: 'alreadyOnCalendar' } } });
    await restore(tail);
    expect(await days()).toBe('07-05 07-12 07-19 07-26 08-02');
  });

  test('an event outlives the import that brought it', async () => {
    await importFile(mo, calendarFile(vevent('UID:a / SUMMARY:Choir / DTSTART:20270701T090000Z')));
    const deletion = await remove(0, 'all');
    const [{ id }] = (await mo.call(calendarFilesApi.imports, { query: {} })).items;
    await mo.call(calendarFilesApi.removeImport, { params: { id } });
    await restore(deletion);
    expect(await titles()).toBe('Choir');
  });
});
