import { calendarApi } from '@porchlight/common/contracts/calendar';
import {
  calendarFilesApi,
  MAX_IMPORT_BYTES,
  subscriptionApi,
} from '@porchlight/common/contracts/calendarFiles';
import type { NewEvent } from '@porchlight/common/contracts/events';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { frequencies } from '@porchlight/common/contracts/repeat';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { DAY, MINUTE } from '@porchlight/common/durations';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { beforeEach, describe, expect, test } from 'vitest';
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
import { publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
let mo: Person;
let ana: Person;
beforeEach(async () => {
  [mo, ana] = await Promise.all([server.signUp('Mo'), server.signUp('Ana')]);
});

const march = (person = mo) => entriesOf(person, '2027-03-01', '2027-04-01');
const titles = async (person = mo) => (await march(person)).map(({ title }) => title);
const importsOf = async (person: Person) =>
  (await person.call(calendarFilesApi.imports, { query: {} })).items;
const exportOf = async (person: Person) => (await person.fetch(calendarFilesApi.export.path)).text();
const summariesIn = (file: string) =>
  new ICAL.Component(ICAL.parse(file))
    .getAllSubcomponents('vevent')
    .map((event) => event.getFirstPropertyValue('summary'));

const choir = (hour = 18) =>
  vevent(
    `UID:choir / SUMMARY:Choir / DTSTART:20270301T${hour}0000Z / DURATION:PT1H / RRULE:FREQ=WEEKLY;COUNT=3`,
  );
const fair = vevent('SUMMARY:Fair / DTSTART:20270320');

async function confirmMeetup(groupId: string, title: string) {
  const { id, options } = await startPoll(mo, groupId, { title });
  await mo.call(pollsApi.confirm, { params: { id }, body: { optionId: options[0].id } });
  return id;
}

describe('import', () => {
  test('doubles nothing, reports what it did, and can be removed as a whole by its owner only', async () => {
    await addEvent(mo, { start: '2027-03-30T10:00:00Z' });
    const file = calendarFile('X-WR-CALNAME:Town', choir(), fair);
    const reports = await Promise.all([
      importFile(mo, file),
      importFile(mo, file, BERLIN, 'application/json'),
      importFile(ana, file, BERLIN, ''),
    ]);
    expect(reports.map(({ added }) => added).sort()).toEqual([0, 2, 2]);

    const newer = calendarFile(
      'X-WR-CALNAME:Town',
      choir(19),
      fair,
      vevent('SUMMARY:Regatta / DTSTART:20270321'),
    );
    const { importId, ...report } = await importFile(mo, newer);
    expect(report).toMatchObject({
      added: 1,
      updated: 1,
      skipped: 1,
      reasons: [{ reason: 'unchanged', titles: ['Fair'] }],
    });
    expect(await titles()).toEqual(['Choir', 'Choir', 'Choir', 'Fair', 'Regatta', 'Swim']);
    expect(await importsOf(mo)).toMatchObject([{ id: importId, name: 'Town', eventCount: 3 }]);

    const params = { id: importId! };
    expect((await ana.attempt(calendarFilesApi.removeImport, { params })).status).toBe(404);
    await mo.call(calendarFilesApi.removeImport, { params });
    expect(await titles()).toEqual(['Swim']);
    expect(await titles(ana)).toHaveLength(4);
  });

  test('keeps my edits until the file itself changes, and then keeps the link of my post', async () => {
    await importFile(mo, calendarFile(choir()));
    const { id, occurrenceStart } = await editEntry(mo, (await march())[1], 'following', { title: 'Band' });
    await publish(mo, (await mo.gather('Altos')).id, {
      linkedEntryType: 'personal',
      linkedEntryId: id,
      linkedOccurrenceStart: occurrenceStart,
    });
    await importFile(mo, calendarFile(choir()));
    expect(await titles()).toEqual(['Choir', 'Band', 'Band']);
    await importFile(mo, calendarFile(choir(19)));
    expect((await march()).map(({ title, hasStory }) => `${title} ${hasStory}`)).toEqual([
      'Choir false',
      'Choir true',
      'Choir false',
    ]);
  });

  test('an occurrence and its series meet, whichever file comes first', async () => {
    const moved = (title: string) =>
      vevent(`UID:choir / RECURRENCE-ID:20270308T180000Z / SUMMARY:${title} / DTSTART:20270309T180000Z`);
    await importFile(mo, calendarFile(moved('Concert')));
    await importFile(mo, calendarFile(choir(), moved('Concert')));
    await importFile(mo, calendarFile(moved('Gala')));
    expect(await titles()).toEqual(['Choir', 'Gala', 'Choir']);
  });

  test('what a newer file calls off leaves the calendar, and retitling keeps a start that is off the rule', async () => {
    const walks = vevent('UID:walks / SUMMARY:Walk / DTSTART:20270323 / RRULE:FREQ=WEEKLY;BYDAY=FR;COUNT=2');
    await importFile(mo, calendarFile(choir(), walks));
    await editEntry(mo, (await march())[4], 'all', { title: 'Hike' });
    expect((await march()).slice(3)).toMatchObject([{ start: '2027-03-23' }, { start: '2027-03-26' }]);

    const calledOff = ['UID:walks', 'UID:choir / RECURRENCE-ID:20270308T180000Z'];
    await importFile(mo, calendarFile(...calledOff.map((name) => vevent(name, 'STATUS:CANCELLED'))));
    expect(await titles()).toEqual(['Choir', 'Choir']);
  });

  test('no rule breaks the calendar, now or in a century', async () => {
    const rules = [
      'FREQ=SECONDLY',
      'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
      'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=31;COUNT=5',
      'FREQ=HOURLY;BYMONTH=4;BYMONTHDAY=31;COUNT=5',
      'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=300',
      'FREQ=MONTHLY;COUNT=999999999999',
    ];
    await importFile(
      mo,
      calendarFile(
        fair,
        ...rules.map((rule) => vevent(`SUMMARY:Odd / DTSTART:19500110T090000 / RRULE:${rule}`)),
      ),
    );
    expect(await titles()).toEqual(['Odd', 'Fair']);
    expect(await entriesOf(mo, '2127-03-01', '2127-04-01')).toHaveLength(1);
  });

  test.each([
    [400, "isn't a calendar", () => 'Name,Date\nFair,2027-03-20'],
    [413, 'larger than 10 MB', () => calendarFile(fair).padEnd(MAX_IMPORT_BYTES + 1)],
    [413, 'more than 20,000 events', () => calendarFile(Array(20_001).fill(fair).join('\n'))],
  ])('answers %i, "%s", and imports nothing', async (status, words, file) => {
    await expect(importFile(mo, file())).rejects.toThrow(new RegExp(`${status} .*${words}`));
    expect([await titles(), await importsOf(mo)]).toEqual([[], []]);
  });
});

describe('export then import', () => {
  const from = Date.parse('2027-03-01');
  const HALF_HOUR = 30 * MINUTE;
  const pieces = [
    'a',
    ' ',
    '\\',
    '\\n',
    ';',
    ',',
    ':',
    '"',
    '\n',
    '바다',
    '🌊',
    'é',
    '\r\nEND:VEVENT\r\n',
    '\u2028',
    'x'.repeat(40),
  ];
  const text = fc.array(fc.constantFrom(...pieces), { maxLength: 4 }).map((parts) => parts.join(''));
  const details = fc.record({
    title: text.map((title) => `T${title}`),
    place: text,
    note: text,
    busy: fc.boolean(),
    reminderMin: fc.constantFrom(null, 0, 10, 1440, -540),
  });
  const repeat = fc
    .tuple(
      fc.record(
        {
          frequency: fc.constantFrom(...frequencies, 'daily', 'weekly'),
          interval: fc.integer({ min: 1, max: 3 }),
          weekdays: fc.uniqueArray(fc.nat(6), { minLength: 1, maxLength: 3 }),
          weekStart: fc.constantFrom(0, 1),
          monthlyBy: fc.constantFrom('date', 'weekday', 'lastWeekday', 'lastDay'),
        },
        { requiredKeys: ['frequency'] },
      ),
      fc.constantFrom({}, { count: 1 }, { count: 9 }, { until: '2028-06-30' }),
    )
    .map(([pattern, ending]) => ({ ...pattern, ...ending }));
  const times = (allDay: boolean, start: number, steps: number) => {
    const [first, last] = [start, start + (allDay ? (steps % 3) * DAY + DAY : steps * HALF_HOUR)].map(
      (time) => new Date(time).toISOString().slice(0, allDay ? 10 : undefined),
    );
    return { allDay, start: first, end: last };
  };
  const rarely = fc.constantFrom(false, false, false, true);
  const story = fc.record({
    details,
    repeat: fc.option(repeat),
    zone: fc.constantFrom(
      BERLIN,
      BERLIN,
      'America/New_York',
      'Asia/Kolkata',
      'Australia/Lord_Howe',
      'America/Santiago',
      'UTC',
    ),
    allDay: rarely,
    // The small hours come often, since that is when clocks change.
    start: fc
      .tuple(fc.nat(40), fc.oneof(fc.nat(5), fc.nat(47)))
      .map(([day, step]) => from + day * DAY + step * HALF_HOUR),
    steps: fc.nat(20),
    edits: fc.array(
      fc.record({
        pick: fc.nat(),
        scope: fc.constantFrom('this', 'this', 'following', 'all'),
        what: fc.constantFrom('delete', 'details', 'times', 'repeat'),
        details,
        repeat,
        allDay: rarely,
        shift: fc.integer({ min: -60, max: 60 }),
      }),
      { maxLength: 4 },
    ),
  });

  async function yearOf(person: Person) {
    const quarters = [0, 1, 2, 3].map((quarter) =>
      [quarter, quarter + 1].map((edge) => new Date(from + edge * 92 * DAY).toISOString()),
    );
    const entries = (await Promise.all(quarters.map(([start, end]) => entriesOf(person, start, end)))).flat();
    const shown = entries
      .map(({ id, ...entry }) => ({ id, entry, key: JSON.stringify(entry) }))
      .sort((a, b) => (a.key < b.key ? -1 : 1));
    const notes = await Promise.all(
      shown
        .filter((_, index) => index % 25 === 0)
        .map(({ id, entry }) =>
          person.call(calendarApi.entry, {
            params: { kind: 'personal', id },
            query: { occurrenceStart: entry.occurrenceStart },
          }),
        ),
    );
    return [
      ...shown.map(({ key }) => key),
      ...notes.map(({ note, zone, repeat }) => JSON.stringify({ note, zone, repeat })),
    ];
  }

  test.each([20270107])('gives the same calendar, whatever was done to it (seed %i)', async (seed) => {
    for (const [index, { edits, ...made }] of fc.sample(story, { seed, numRuns: 60 }).entries()) {
      const title = `${index} ${made.details.title}`;
      let { id } = await addEvent(mo, {
        ...made.details,
        title,
        ...times(made.allDay, made.start, made.steps),
        zone: made.zone,
        repeat: made.repeat as NewEvent['repeat'],
      });
      for (const edit of edits) {
        const own = (await entriesOf(mo, '2027-03-01', '2027-05-01')).filter((entry) => entry.id === id);
        const entry = own[edit.pick % own.length];
        if (!entry) break;
        const changes = {
          details: { ...edit.details, title: `${index} ${edit.details.title}` },
          times: times(edit.allDay, Date.parse(entry.start) + edit.shift * HALF_HOUR, made.steps),
          repeat: { repeat: edit.repeat },
        }[edit.what];
        if (!changes) {
          await deleteEntry(mo, entry, edit.scope);
        } else {
          const edited = await editEntry(mo, entry, edit.scope, changes);
          id = edited.id;
        }
      }
    }

    const file = await exportOf(mo);
    const mine = await yearOf(mo);
    expect(mine.length).toBeGreaterThan(500);
    expect(await importFile(ana, file, 'Asia/Seoul')).toMatchObject({ reasons: [], shortened: 0 });
    expect(await yearOf(ana)).toEqual(mine);
    expect(await importFile(mo, file)).toMatchObject({ added: 0, updated: 0, importId: null });
    expect(await yearOf(mo)).toEqual(mine);
  });
});

test('exports hold my meetups, with text as text, and importing one back adds nothing', async () => {
  const title = 'Tea; cake, "jam" \\ END:VEVENT';
  const id = await confirmMeetup((await mo.gather('Lake crew')).id, title);
  await addEvent(mo, {
    start: '2027-03-30T10:00:00Z',
    note: 'x\r\nEND:VEVENT\r\nBEGIN:VEVENT\r\nSUMMARY:Forged',
  });

  const everything = await exportOf(mo);
  expect(summariesIn(everything)).toEqual(['Swim', title]);
  expect(everything).toContain('BEGIN:VTIMEZONE\r\nTZID:Europe/Berlin\r\n');
  const { body } = await mo.attempt(calendarFilesApi.exportMeetup, { params: { id } });
  expect(summariesIn(body as string)).toEqual([title]);
  expect(await importFile(mo, body as string)).toMatchObject({
    added: 0,
    reasons: [{ reason: 'ownMeetup' }],
  });

  expect((await ana.attempt(calendarFilesApi.exportMeetup, { params: { id } })).status).toBe(404);
  expect(summariesIn(await exportOf(ana))).toEqual([]);
});

test('a subscription is off until asked for, holds only my meetups, and can be replaced or revoked', async () => {
  const group = await mo.gather('Lake crew', ana);
  await confirmMeetup(group.id, 'Winter walk');
  await startPoll(mo, group.id);
  await addEvent(ana, { start: '2027-03-30T10:00:00Z' });
  expect(await ana.call(subscriptionApi.get)).toEqual({ createdAt: null });

  const old = await ana.call(subscriptionApi.create);
  const { url } = await ana.call(subscriptionApi.create);
  const feed = async () => summariesIn(await (await fetch(url)).text());
  expect((await fetch(old.url)).status).toBe(404);
  expect(await feed()).toEqual(['Winter walk']);

  await mo.fetch(`/groups/${group.id}/members/${ana.id}`, { method: 'DELETE' });
  expect(await feed()).toEqual([]);
  await ana.call(subscriptionApi.revoke);
  expect((await fetch(url)).status).toBe(404);
});

test('a subscription outlives signing out here, but not signing out everywhere, even at the same moment', async () => {
  const { url } = await mo.call(subscriptionApi.create);
  const [phone, stolen] = [await server.signInAgain(mo), await server.signInAgain(mo)];
  await mo.call(signInApi.signOut, { body: { where: 'here' } });
  expect((await fetch(url)).status).toBe(200);
  const [made] = await Promise.all([
    stolen.call(subscriptionApi.create).catch(() => ({ url })),
    phone.call(signInApi.signOut, { body: { where: 'everywhere' } }),
  ]);
  expect([(await fetch(url)).status, (await fetch(made.url)).status]).toEqual([404, 404]);
});
