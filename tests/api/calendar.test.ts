import { personalEvents } from '@porchlight/backend/models/events';
import { calendarApi, type Entry } from '@porchlight/common/contracts/calendar';
import { eventLimits, eventsApi, type EventChanges, type Scope } from '@porchlight/common/contracts/events';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { addEvent, BERLIN, deleteEntry, editEntry, entriesOf, startsOf } from '../support/calendar';
import type { Person } from '../support/person';
import { uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
let mo: Person;
beforeEach(async () => {
  server.clock.set('2027-06-01T12:00:00Z');
  mo = await server.signUp('Mo');
});

const optionAt = (start: string) => ({ start, durationMin: 120, place: 'North pier' });
const vote = (person: Person, id: string, optionId: string, answer: 'yes' | 'maybe' | 'no') =>
  person.call(pollsApi.vote, { params: { id }, body: { optionId, answer } });
const lookUp = ({ id, occurrenceStart }: Entry) =>
  mo.call(calendarApi.entry, { params: { kind: 'personal', id }, query: { occurrenceStart } });

describe('what a window holds', () => {
  test('an all-day event made in Seoul is on that day only, in Los Angeles too', async () => {
    await addEvent(mo, { allDay: true, start: '2027-05-08', end: '2027-05-09', zone: 'Asia/Seoul' });
    for (const [zone, offset] of [
      ['America/Los_Angeles', '-07:00'],
      ['Asia/Seoul', '+09:00'],
    ]) {
      const on = (day: number) =>
        startsOf(mo, `2027-05-0${day}T00:00${offset}`, `2027-05-0${day}T24:00${offset}`, zone);
      expect(await Promise.all([7, 8, 9].map(on))).toEqual([[], ['2027-05-08'], []]);
    }
  });

  test('a day of 25 hours is busy to its last minute and no further', async () => {
    await addEvent(mo, { allDay: true, start: '2027-10-31', end: '2027-11-01' });
    expect(await entriesOf(mo, '2027-10-31T23:30+01:00', '2027-10-31T23:45+01:00')).toMatchObject([
      { busy: true },
    ]);
    expect(await entriesOf(mo, '2027-11-01T00:00+01:00', '2027-11-01T00:15+01:00')).toEqual([]);
  });

  test('what only touches the window is left out, and what overlaps it comes unclipped', async () => {
    await addEvent(mo, { title: 'Dinner', start: '2027-06-12T18:00:00Z', end: '2027-06-12T20:00:00Z' });
    await addEvent(mo, { title: 'Pill', start: '2027-06-12T20:00:00Z', end: '2027-06-12T20:00:00Z' });
    await addEvent(mo, { title: 'Week away', start: '2027-06-12T20:30:00Z', end: '2027-06-20T20:30:00Z' });
    await addEvent(mo, { title: 'Sabbatical', allDay: true, start: '2027-01-01', end: '2028-01-01' });
    expect(await entriesOf(mo, '2027-06-12T20:00Z', '2027-06-12T21:00Z')).toMatchObject([
      { title: 'Sabbatical', start: '2027-01-01', end: '2028-01-01' },
      { title: 'Pill' },
      { title: 'Week away' },
    ]);
  });

  test.each([
    [{ to: '2027-04-11T00:00:01Z' }, { to: 'windowTooLong:100' }],
    [{ to: '2026-12-31T00:00:00Z' }, { to: 'endBeforeStart' }],
    [{ zone: 'Moon/Base' }, { zone: 'badZone' }],
    [{ zone: 'SystemV/EST5' }, { zone: 'badZone' }],
    [{ cursor: 'nonsense' }, { cursor: 'badValue' }],
  ])('%j is refused', async (wrong, fields) => {
    const query = { from: '2027-01-01T00:00:00Z', to: '2027-04-11T00:00:00Z', zone: BERLIN, ...wrong };
    expect(await mo.attempt(calendarApi.list, { query })).toMatchObject({
      status: 400,
      body: { error: { fields } },
    });
  });
});

describe('meetups', () => {
  test('my yes and maybe show while the poll is open, then the confirmed one, until it is cancelled', async () => {
    const ana = await server.signUp('Ana');
    const group = await mo.gather('Lake crew', ana);
    const starts = ['2027-11-06T10:00:00-04:00', '2027-11-07T10:00:00-05:00', '2027-11-08T10:00:00-05:00'];
    const { id, options } = await startPoll(mo, group.id, { options: starts.map(optionAt) });
    for (const [index, answer] of (['yes', 'maybe', 'no'] as const).entries())
      await vote(mo, id, options[index].id, answer);
    const november = (person: Person) => entriesOf(person, '2027-11-01', '2027-12-01', 'America/New_York');

    expect(await november(mo)).toMatchObject([
      { kind: 'option', start: '2027-11-06T14:00:00.000Z', myAnswer: 'yes', busy: false },
      { kind: 'option', start: '2027-11-07T15:00:00.000Z', myAnswer: 'maybe' },
    ]);
    expect(await november(ana)).toEqual([]);

    await vote(ana, id, options[0].id, 'yes');
    await mo.call(pollsApi.confirm, { params: { id }, body: { optionId: options[0].id } });
    await publish(ana, group.id, { linkedEntryType: 'meetup', linkedEntryId: id });
    expect(await november(mo)).toMatchObject([
      {
        id,
        kind: 'meetup',
        groupName: 'Lake crew',
        colour: group.colour,
        place: 'North pier',
        goingCount: 2,
        busy: true,
        hasStory: true,
      },
    ]);

    await mo.fetch(`/groups/${group.id}/members/${ana.id}`, { method: 'DELETE' });
    expect(await november(ana)).toEqual([]);
    expect((await ana.attempt(calendarApi.entry, { params: { kind: 'meetup', id } })).status).toBe(404);
    expect(await november(mo)).toMatchObject([{ goingCount: 1 }]);

    await mo.call(pollsApi.cancel, { params: { id } });
    expect(await november(mo)).toEqual([]);
  });

  test("a morning in Seoul is on a New York member's evening before", async () => {
    const { id, options } = await startPoll(mo, (await mo.gather('Far apart')).id, {
      options: [optionAt('2027-06-12T10:00:00+09:00')],
    });
    await vote(mo, id, options[0].id, 'yes');
    const on = (day: string) => startsOf(mo, `${day}T00:00-04:00`, `${day}T24:00-04:00`, 'America/New_York');
    expect([await on('2027-06-11'), await on('2027-06-12')]).toEqual([['2027-06-12T01:00'], []]);
  });
});

describe("a post's link", () => {
  const july = () => entriesOf(mo, '2027-07-01', '2027-08-01');
  const on = (day: string, hour: number) => ({
    start: `2027-07-${day}T${hour}:00:00Z`,
    end: `2027-07-${day}T${hour}:30:00Z`,
  });

  test.each<[string, Scope, EventChanges, string]>([
    ['a new title', 'all', { title: 'Laps' }, '2027-07-19T17'],
    ['a new hour', 'all', on('12', 10), '2027-07-19T10'],
    ['a new weekday', 'all', on('14', 10), '2027-07-21T10'],
    ['a split', 'following', { place: 'Lido' }, '2027-07-19T17'],
    ['a split to a new time', 'following', on('13', 11), '2027-07-20T11'],
    ['a new zone', 'all', { zone: 'Asia/Seoul' }, '2027-07-19T17'],
    ['becoming all-day', 'all', { allDay: true, start: '2027-07-12', end: '2027-07-13' }, '2027-07-19'],
    ['a rule without its day', 'all', { repeat: { frequency: 'monthly' } }, '2027-07-19T17'],
    ['the repeat being turned off', 'all', { repeat: null }, '2027-07-19T17'],
  ])('survives %s', async (_, scope, changes, start) => {
    const group = await mo.gather('Lake crew');
    await addEvent(mo, { start: '2027-07-05T17:00:00Z', repeat: { frequency: 'weekly' } });
    const [, second, third] = await july();
    const post = await publish(mo, group.id, {
      linkedEntryType: 'personal',
      linkedEntryId: third.id,
      linkedOccurrenceStart: third.occurrenceStart,
    });

    await editEntry(mo, second, scope, changes);
    const marked = (await july()).filter(({ hasStory }) => hasStory);
    expect(marked.map((entry) => entry.start.slice(0, 13))).toEqual([start]);
    const query = {
      kind: 'personal',
      entryId: marked[0].id,
      occurrenceStart: marked[0].occurrenceStart,
    } as const;
    expect((await mo.call(postsApi.ofEntry, { query })).items).toMatchObject([{ id: post.id }]);
  });

  test('in a draft still finds its occurrence after several edits, until that is deleted', async () => {
    await addEvent(mo, { start: '2027-07-05T17:00:00Z', repeat: { frequency: 'weekly' } });
    const [first, second, third] = await july();
    await editEntry(mo, first, 'all', on('05', 10));
    await editEntry(mo, second, 'following', on('13', 11));
    await editEntry(mo, second, 'all', on('13', 12));
    expect(await lookUp(third)).toMatchObject({ occurrenceStart: '2027-07-20T12:00:00.000Z' });
    await deleteEntry(mo, third, 'this');
    await expect(lookUp(third)).rejects.toThrow('404');
  });
});

test('the next 60 reminders come soonest first, with all-day ones on my own clock', async () => {
  await addEvent(mo, {
    title: 'Pill',
    start: '2020-01-01T14:05:00+01:00',
    reminderMin: 10,
    repeat: { frequency: 'daily' },
  });
  await addEvent(mo, { title: 'Quiet', start: '2027-06-02T08:00:00Z' });
  await addEvent(mo, {
    title: 'Birthday',
    allDay: true,
    start: '2027-06-03',
    end: '2027-06-04',
    reminderMin: 15 * 60,
  });
  const [muted] = await entriesOf(mo, '2027-06-04', '2027-06-05');
  await editEntry(mo, muted, 'this', { reminderMin: null });

  const { items } = await mo.call(calendarApi.reminders, { query: { zone: 'Asia/Seoul' } });
  expect(items).toHaveLength(60);
  expect(items.slice(0, 4).map(({ title, remindAt }) => `${title} ${remindAt.slice(5, 16)}`)).toEqual([
    'Birthday 06-02T00:00',
    'Pill 06-02T11:55',
    'Pill 06-03T11:55',
    'Pill 06-05T11:55',
  ]);
});

test('a calendar at its cap of series takes no more of them, but still takes single events', async () => {
  const weekly = { start: '2027-07-05T17:00:00Z', repeat: { frequency: 'weekly' } } as const;
  const { id } = await addEvent(mo, weekly);
  await server.db.execute(sql`
    insert into ${personalEvents}
    select copy.* from ${personalEvents} original, generate_series(2, ${eventLimits.seriesPerUser}) n,
      jsonb_populate_record(original, jsonb_build_object('id', gen_random_uuid(), 'uid', n)) copy
    where original.id = ${id}`);
  await expect(addEvent(mo, weekly)).rejects.toThrow('up to 3,000 repeating events');
  expect(await addEvent(mo, { start: weekly.start })).toMatchObject({ repeats: false });
  expect(await entriesOf(mo, '2027-07-05', '2027-07-13')).toHaveLength(2 * eventLimits.seriesPerUser + 1);
});

test('an entry names its first post with a cover, for as long as I can read that', async () => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew', mo);
  const event = await addEvent(mo, { start: '2027-07-05T17:00:00Z' });
  const meetup = await startPoll(ana, groupId, {
    options: [optionAt('2027-07-06T17:00:00Z')],
    confirmed: true,
  });
  const links = [
    { linkedEntryType: 'personal', linkedEntryId: event.id, linkedOccurrenceStart: event.occurrenceStart },
    { linkedEntryType: 'meetup', linkedEntryId: meetup.id },
  ] as const;
  const covered = [];
  for (const link of links) {
    const { id: mediaId } = await uploadPhoto(mo, groupId);
    await publish(mo, groupId, link);
    const { id } = await publish(mo, groupId, { ...link, title: 'Ice', body: bodyOf(photoNode(mediaId)) });
    await publish(mo, groupId, link);
    covered.push({ id, groupId, title: 'Ice', cover: { mediaId } });
  }
  const shown = async () => (await entriesOf(mo, '2027-07-01', '2027-08-01')).map(({ post }) => post);
  expect(await shown()).toMatchObject(covered);
  await ana.fetch(`/groups/${groupId}/members/${mo.id}`, { method: 'DELETE' });
  expect(await shown()).toEqual([undefined]);
});

test("a single event's move can be undone, unless another device has changed it since", async () => {
  const event = await addEvent(mo, { start: '2027-07-05T17:00:00Z' });
  const move = () =>
    editEntry(mo, event, 'all', {
      start: '2027-07-06T08:00:00Z',
      end: '2027-07-06T09:30:00Z',
      undoable: true,
    });
  const undo = (id = '') => mo.attempt(eventsApi.undoEdit, { params: { id } });
  await undo((await move()).editId);
  expect(await lookUp(event)).toEqual(event);

  const moved = await move();
  await editEntry(mo, moved, 'all', { place: 'Lido' });
  expect((await undo(moved.editId)).status).toBe(409);
  expect(await lookUp(moved)).toMatchObject({ start: moved.start, place: 'Lido' });
});
