import { eventSources, personalEvents } from '@porchlight/backend/models/events';
import { loadEvents, saveEvents } from '@porchlight/backend/services/events/store';
import { contentHash } from '@porchlight/backend/services/ics/identity';
import { calendarApi } from '@porchlight/common/contracts/calendar';
import { calendarFilesApi, MAX_IMPORT_BYTES } from '@porchlight/common/contracts/calendarFiles';
import { eventsApi } from '@porchlight/common/contracts/events';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { MINUTE } from '@porchlight/common/durations';
import { eq } from 'drizzle-orm';
import { strToU8, zipSync } from 'fflate';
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
beforeEach(async () => void (mo = await server.signUp('Mo')));

const march = (person = mo) => entriesOf(person, '2027-03-01', '2027-04-01');
const shown = async (person = mo) =>
  (await march(person)).map(({ title, start }) => `${title} ${start.slice(8, 13)}`);
const bring = (...parts: string[]) => importFile(mo, calendarFile(...parts));
async function exportOf(person: Person) {
  server.clock.advance(MINUTE);
  const file = await (await person.fetch(calendarFilesApi.export.path)).text();
  server.clock.advance(MINUTE);
  return file;
}

const [LONG_AGO, LATER_ON] = ['DTSTAMP:20200101T000000Z', 'DTSTAMP:20900101T000000Z'];
const dinner = (title: string, hour: number, ...more: string[]) =>
  vevent(`UID:dinner / SUMMARY:${title} / DTSTART:20270305T${hour}0000Z`, ...more);
const choir = (hour: number, ...more: string[]) =>
  vevent(
    `UID:choir / SUMMARY:Choir / DTSTART:20270301T${hour}0000Z / DURATION:PT1H / RRULE:FREQ=WEEKLY;COUNT=3`,
    ...more,
  );
const secondChoir = (title: string, ...more: string[]) =>
  vevent(`UID:choir / RECURRENCE-ID:20270308T180000Z / SUMMARY:${title} / DTSTART:20270309T180000Z`, ...more);
const weeklySwim = () =>
  addEvent(mo, { start: '2027-03-01T10:00:00Z', repeat: { frequency: 'weekly', count: 4 } });
/** Release 1.1.0 deleted one part of a split series by itself. */
const dropPart = ({ id }: { id: string }) =>
  server.db.$client.query('delete from personal_events where id = $1', [id]);

/** Of a file, release 1.1.0 kept only each event's hash. */
const forgetVersions = (hash?: string) =>
  server.db
    .update(eventSources)
    .set({ hash, matchKey: null, version: null, importedAt: 0 })
    .where(eq(eventSources.userId, mo.id));

describe('my own export', () => {
  test('leaves later edits, and restores what I deleted with the link of its post', async () => {
    await addEvent(mo, { start: '2027-03-01T10:00:00Z' });
    const { id, occurrenceStart } = await addEvent(mo, { title: 'Dentist', start: '2027-03-02T10:00:00Z' });
    await publish(mo, (await mo.gather('Home')).id, {
      linkedEntryType: 'personal',
      linkedEntryId: id,
      linkedOccurrenceStart: occurrenceStart,
    });
    await bring(dinner('Dinner', 18, LONG_AGO));
    const file = await exportOf(mo);
    const [swim, dentist] = await march();
    await editEntry(mo, swim, 'all', { title: 'Sauna' });
    await deleteEntry(mo, dentist, 'all');
    await bring(dinner('Dinner', 19, 'SEQUENCE:1', LONG_AGO));

    expect(await importFile(mo, file)).toMatchObject({
      added: 1,
      restored: 1,
      updated: 0,
      skipped: 2,
      outdated: 2,
      titles: { restored: ['Dentist'] },
    });
    expect(await shown()).toEqual(['Sauna 01T10', 'Dentist 02T10', 'Dinner 05T19']);
    expect((await march())[1].hasStory).toBe(true);
    expect(await importFile(mo, file)).toMatchObject({ added: 0, updated: 0 });
  });

  test.each([0, 2])('doubles no series that was split and lost its part at occurrence %i', async (index) => {
    await weeklySwim();
    const files = [await exportOf(mo)];
    await editEntry(mo, (await march())[2], 'following', { title: 'Dive' });
    files.push(await exportOf(mo));
    await dropPart((await march())[index]);
    const left = await shown();
    for (const file of files) await importFile(mo, file);
    expect([left.length, await shown()]).toEqual([2, left]);
  });

  test("brings a split series back as one, and keeps a friend's copy up to date", async () => {
    const ana = await server.signUp('Ana');
    await weeklySwim();
    const older = await exportOf(mo);
    await editEntry(mo, (await march())[2], 'following', { title: 'Dive' });
    const [newer, whole] = [await exportOf(mo), await shown()];
    for (const file of [older, newer, older]) await importFile(ana, file);
    expect(await shown(ana)).toEqual(whole);

    for (const entry of await march()) await dropPart(entry);
    expect(await importFile(mo, newer)).toMatchObject({ restored: 2 });
    expect(await shown()).toEqual(whole);
    for (const person of [ana, mo]) {
      expect(await shown(person)).toEqual(whole);
      await deleteEntry(person, (await march(person))[0], 'all');
      expect(await shown(person)).toEqual([]);
    }
  });

  test('brings back no meetup that was cancelled or left behind, though a stranger may add it', async () => {
    const [ana, sam] = [await server.signUp('Ana'), await server.signUp('Sam')];
    const group = await mo.gather('Lake crew', ana);
    const { id, options } = await startPoll(mo, group.id, { title: 'Picnic' });
    await mo.call(pollsApi.confirm, { params: { id }, body: { optionId: options[0].id } });
    const [mine, anas] = [await exportOf(mo), await exportOf(ana)];
    await mo.call(pollsApi.cancel, { params: { id } });
    await mo.fetch(`/groups/${group.id}/members/${ana.id}`, { method: 'DELETE' });

    const skipped = { added: 0, reasons: [{ reason: 'cancelled', titles: ['Picnic'] }] };
    expect(await importFile(mo, mine.replace(/X-PORCHLIGHT.*\r\n/g, ''))).toMatchObject(skipped);
    expect(await importFile(ana, anas)).toMatchObject(skipped);
    expect(await importFile(sam, mine)).toMatchObject({ added: 1 });
  });
});

describe('versions of a file', () => {
  test.each([
    ['SEQUENCE:2', `SEQUENCE:1 / ${LATER_ON}`],
    ['LAST-MODIFIED:20210101T000000Z', `LAST-MODIFIED:20200101T000000Z / ${LATER_ON}`],
  ])('%s is not undone by %s', async (newer, older) => {
    await bring(dinner('Late dinner', 20, newer));
    expect(await bring(dinner('Dinner', 18, older))).toMatchObject({
      updated: 0,
      titles: { outdated: ['Late dinner'] },
    });
    expect(await bring('METHOD:CANCEL', dinner('Dinner', 18, older))).toMatchObject({ removed: 0 });
    expect(await shown()).toEqual(['Late dinner 05T20']);
  });

  test('a cancellation is reported as removed, and only a newer invitation brings the event back', async () => {
    await bring(dinner('Dinner', 18));
    expect(await bring('METHOD:CANCEL', vevent('UID:dinner / SEQUENCE:1'))).toMatchObject({
      removed: 1,
      skipped: 0,
      titles: { removed: ['Dinner'] },
    });
    expect(await bring(dinner('Dinner', 18))).toMatchObject({ added: 0, reasons: [{ reason: 'cancelled' }] });
    expect(await bring(dinner('Dinner', 18, 'SEQUENCE:2'))).toMatchObject({ restored: 1 });
  });

  test('what a file removed can be brought back from Recently deleted', async () => {
    await bring(dinner('Dinner', 18), choir(18));
    const whole = await shown();
    await bring('METHOD:CANCEL', dinner('Dinner', 18), secondChoir('Choir'));
    expect(await shown()).toEqual(['Choir 01T18', 'Choir 15T18']);
    for (const { id } of (await mo.call(eventsApi.deleted, { query: {} })).items)
      await mo.call(eventsApi.restore, { params: { id } });
    expect(await shown()).toEqual(whole);
  });

  test('removing an import forgets its versions', async () => {
    const { importId } = await bring(dinner('Dinner', 20, 'SEQUENCE:2'));
    await mo.call(calendarFilesApi.removeImport, { params: { id: importId! } });
    expect(await bring(dinner('Dinner', 18))).toMatchObject({ added: 1, restored: 0 });
  });

  test('a newer file changes only what it changed, and what we both changed goes to the later', async () => {
    await bring(choir(18, 'LOCATION:Hall', LONG_AGO));
    await editEntry(mo, (await march())[0], 'all', { note: 'Bring the score', place: 'Side door' });
    await deleteEntry(mo, (await march())[1], 'this');
    const details = async () =>
      mo.call(calendarApi.entry, { params: { kind: 'personal', id: (await march())[0].id }, query: {} });

    expect(await bring(choir(19, 'LOCATION:Church / SEQUENCE:1', LONG_AGO))).toMatchObject({
      titles: { updated: ['Choir'] },
    });
    expect(await shown()).toEqual(['Choir 01T19', 'Choir 15T19']);
    expect(await details()).toMatchObject({ note: 'Bring the score', place: 'Side door' });
    await bring(choir(19, 'LOCATION:School / SEQUENCE:2 / EXDATE:20270315T190000Z', LATER_ON));
    expect(await shown()).toEqual(['Choir 01T19']);
    expect(await details()).toMatchObject({ note: 'Bring the score', place: 'School' });
  });

  test('a series that I split takes new details in each part, and is never doubled', async () => {
    await bring(choir(18, LONG_AGO));
    await editEntry(mo, (await march())[1], 'following', { title: 'Band' });
    await bring(choir(18, 'LOCATION:Hall', LATER_ON));
    expect((await march()).map(({ title, place }) => `${title} ${place}`)).toEqual([
      'Choir Hall',
      'Band Hall',
      'Band Hall',
    ]);

    await dropPart((await march())[0]);
    await bring(choir(18, 'LOCATION:Hall', LATER_ON));
    await bring(choir(19, 'SEQUENCE:1', LONG_AGO));
    expect(await shown()).toEqual(['Band 08T18', 'Band 15T18']);
    await bring(choir(20, 'SEQUENCE:2', LATER_ON));
    expect(await shown()).toEqual(['Choir 01T20', 'Choir 08T20', 'Choir 15T20']);
  });

  test('an occurrence that comes alone has versions of its own', async () => {
    await bring(choir(18), secondChoir('Concert', 'SEQUENCE:2'));
    expect(await bring(secondChoir('Rehearsal', 'SEQUENCE:1'))).toMatchObject({ outdated: 1 });
    expect(await bring(secondChoir('Gala', 'SEQUENCE:3'))).toMatchObject({ updated: 1 });
    await editEntry(mo, (await march())[1], 'this', { title: 'My solo' });
    await bring(secondChoir('Gala', 'SEQUENCE:3'));
    expect(await bring('METHOD:CANCEL', secondChoir('Gala', 'SEQUENCE:4'))).toMatchObject({
      titles: { removed: ['My solo'] },
    });
    await bring(secondChoir('Gala', 'SEQUENCE:3'));
    await bring(choir(18), secondChoir('Concert', 'SEQUENCE:2'));
    expect(await shown()).toEqual(['Choir 01T18', 'Choir 15T18']);
  });

  test("a series' file with an older version of one occurrence leaves that occurrence", async () => {
    await bring(choir(18), secondChoir('Concert', 'SEQUENCE:2'));
    await bring(choir(18), secondChoir('Rehearsal', 'SEQUENCE:1'));
    expect(await shown()).toEqual(['Choir 01T18', 'Concert 09T18', 'Choir 15T18']);
  });
});

describe('careless UIDs', () => {
  const ticket = (title: string, day: number, ...more: string[]) =>
    vevent(`UID:1 / SUMMARY:${title} / DTSTART:202703${day}T190000Z`, ...more);

  test('unrelated files that share one are both kept, once, and cancelled apart', async () => {
    const [play, cut] = [ticket('Play', 10), ticket('Barber', 20)];
    for (const event of [play, cut, cut, play]) await bring(event);
    expect(await shown()).toEqual(['Play 10T19', 'Barber 20T19']);
    await bring(ticket('Barber', 20, 'STATUS:CANCELLED'));
    await bring(ticket('Play', 11));
    expect(await shown()).toEqual(['Play 11T19']);
  });

  test("new ones in each download double nothing, but another calendar's like event is its own", async () => {
    const match = (uid: string, ...more: string[]) =>
      vevent(`UID:${uid} / SUMMARY:Match / DTSTART:20270313T150000Z`, ...more);
    await bring('X-WR-CALNAME:Juniors', match('a'));
    await editEntry(mo, (await march())[0], 'all', { title: 'Final' });
    expect(await bring('X-WR-CALNAME:Juniors', match('b'))).toMatchObject({ added: 0, updated: 0 });
    expect(await bring('X-WR-CALNAME:Juniors', match('c', 'LOCATION:Park'))).toMatchObject({
      added: 0,
      updated: 1,
    });
    await bring('X-WR-CALNAME:Seniors', match('d', 'LOCATION:Arena'));
    expect((await march()).map(({ title, place }) => `${title} ${place}`).sort()).toEqual([
      'Final Park',
      'Match Arena',
    ]);
  });
});

describe('a zip', () => {
  const zipOf = (files: Record<string, string>) =>
    Buffer.from(
      zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])), {
        level: 1,
      }),
    );
  const importZip = (zip: Buffer) => importFile(mo, zip, BERLIN, 'application/zip');

  test('gives the events of all its calendars, each once', async () => {
    const zip = zipOf({
      'Calendar/Home.ics': calendarFile(dinner('Dinner', 20, 'SEQUENCE:1')),
      'Calendar/가족.ICS': calendarFile(dinner('Dinner', 18), vevent('SUMMARY:Fair / DTSTART:20270320')),
      '__MACOSX/Calendar/._Home.ics': 'attributes',
      'index.html': '<p>Your data</p>',
    });
    expect(await importZip(zip)).toMatchObject({ added: 2, reasons: [{ reason: 'duplicate' }] });
    expect(await shown()).toEqual(['Dinner 05T20', 'Fair 20']);
  });

  test('is refused whole when it is damaged, holds no calendar or unpacks too large', async () => {
    const fine = calendarFile(dinner('Dinner', 18));
    const huge = zipOf({ 'a.ics': fine, 'b.ics': fine.padEnd(MAX_IMPORT_BYTES + 1) });
    await expect(importZip(huge)).rejects.toThrow(/413 .*calendarTooLarge/);
    // Its directory now claims a small size.
    huge.writeUInt32LE(500, huge.lastIndexOf('PK\x01\x02') + 24);
    await expect(importZip(huge)).rejects.toThrow(/400 .*calendarZipped/);
    await expect(importZip(zipOf({ 'a.ics': fine }).subarray(0, 60))).rejects.toThrow(/400 .*calendarZipped/);
    await expect(importZip(zipOf({ 'a.txt': 'Hello' }))).rejects.toThrow(/400 .*notACalendar/);
    expect(await shown()).toEqual([]);
  });
});

test.each([false, true])(
  'importing again mends a monthly birthday of release 1.1.0 (edited since: %s)',
  async (isEdited) => {
    const birthday = vevent(
      'UID:gran / SUMMARY:Gran / DTSTART;VALUE=DATE:20200412 / RRULE:FREQ=YEARLY;BYMONTHDAY=12',
      LONG_AGO,
    );
    const spring = () => entriesOf(mo, '2027-03-01', '2027-06-01');
    await bring(birthday);
    const [right] = await loadEvents(server.db, mo.id, eq(personalEvents.title, 'Gran'));
    const wrong = {
      ...right!,
      recurrence: { ...right!.recurrence!, rule: 'FREQ=YEARLY;BYMONTHDAY=12' },
      editedAt: server.clock.now().getTime(),
    };
    await saveEvents(server.db, [wrong]);
    await forgetVersions(contentHash(wrong));
    const monthly = await spring();
    expect(monthly).toHaveLength(3);
    if (isEdited) {
      await deleteEntry(mo, monthly[0]!, 'this');
      await editEntry(mo, monthly[1]!, 'all', { title: 'Granny' });
    }

    await bring(birthday);
    expect(await spring()).toMatchObject([{ title: isEdited ? 'Granny' : 'Gran', start: '2027-04-12' }]);
  },
);

test.each([
  [
    'an unrelated event with its UID',
    'UID:dinner / SUMMARY:Vet / DTSTART:20270320T090000Z',
    ['Dinner 05T18', 'Vet 20T09'],
  ],
  ['a download with a new UID', 'UID:fresh / SUMMARY:Dinner / DTSTART:20270305T180000Z', ['Dinner 05T18']],
  ['a revision', 'UID:dinner / SEQUENCE:1 / SUMMARY:Lunch / DTSTART:20270306T120000Z', ['Lunch 06T12']],
])('an import of release 1.1.0 is neither lost nor doubled by %s', async (_, event, expected) => {
  await bring(dinner('Dinner', 18));
  await forgetVersions();
  await bring(vevent(event));
  await bring(vevent(event));
  expect(await shown()).toEqual(expected);
});
