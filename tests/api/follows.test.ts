import { randomUUID } from 'node:crypto';
import { HttpError } from '@porchlight/backend/lib/errors';
import { createLog } from '@porchlight/backend/log';
import { personalEvents } from '@porchlight/backend/models/events';
import { calendarApi } from '@porchlight/common/contracts/calendar';
import { calendarFilesApi, subscriptionApi } from '@porchlight/common/contracts/calendarFiles';
import { eventsApi } from '@porchlight/common/contracts/events';
import { followsApi } from '@porchlight/common/contracts/follows';
import { meApi } from '@porchlight/common/contracts/me';
import { HOUR, MINUTE } from '@porchlight/common/durations';
import { eq } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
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
import { confirmFirstOption, startPoll } from '../support/polls';
import { publish } from '../support/posts';
import { refusal } from '../support/refusal';
import { serverPerFile } from './serverPerFile';

const logged: string[] = [];
const server = await serverPerFile({ log: createLog('trace', { write: (line) => void logged.push(line) }) });

const match = (title: string, day: number, ...more: string[]) =>
  vevent(`UID:${title} / SUMMARY:${title} / DTSTART:203103${day}T180000 / DURATION:PT2H`, ...more);

/** A calendar whose answer the test can replace. */
function hosted(...events: string[]) {
  const secret = randomUUID();
  const answer = vi.fn(async () => calendarFile('X-WR-CALNAME:League', ...events));
  const holds = (...next: string[]) => answer.mockResolvedValue(calendarFile(...next));
  return { secret, answer, holds, url: server.calendars.publish(secret, answer) };
}

const follow = (person: Person, url: string) =>
  person.call(followsApi.create, { body: { url, zone: BERLIN } });
const refresh = (person: Person, { id }: { id: string }) =>
  person.call(followsApi.refresh, { params: { id }, idempotencyKey: randomUUID() });
const march = (person: Person) => entriesOf(person, '2031-03-01', '2031-04-01');
const shown = async (person: Person) =>
  (await march(person)).map(({ title, start }) => `${title} ${start.slice(8, 10)}`);

test("a followed calendar's events are shown, found and busy, but cannot be changed, and go with it", async () => {
  const mo = await server.signUp('Mo');
  const league = await follow(
    mo,
    hosted(
      match('Home', 10, 'BEGIN:VALARM / ACTION:DISPLAY / TRIGGER:-PT10M / END:VALARM'),
      vevent('SUMMARY:Undated'),
    ).url,
  );
  expect(league).toMatchObject({ name: 'League', eventCount: 1, skipped: 1, problem: null });
  const [home] = await march(mo);
  const marks = {
    kind: 'personal',
    followId: league.id,
    calendarName: 'League',
    busy: true,
    reminderMin: null,
  };
  expect(home).toMatchObject({ ...marks, start: '2031-03-10T17:00:00.000Z' });
  expect(
    await mo.call(calendarApi.entry, { params: { kind: 'personal', id: home.id }, query: {} }),
  ).toMatchObject(marks);
  expect((await mo.call(calendarApi.search, { body: { query: 'home', zone: BERLIN } })).items).toMatchObject([
    marks,
  ]);
  await expect(editEntry(mo, home, 'all', { title: 'Mine' })).rejects.toThrow(/409.*followedEvent/);
  await expect(deleteEntry(mo, home, 'all')).rejects.toThrow(/409.*followedEvent/);
  expect((await mo.call(calendarFilesApi.imports, { query: {} })).items).toEqual([]);

  await mo.call(followsApi.remove, { params: { id: league.id } });
  expect([await march(mo), (await mo.call(followsApi.list)).items]).toEqual([[], []]);
});

test('a refresh moves, adds and drops events as the file says, whatever their revisions, and posts follow', async () => {
  const mo = await server.signUp('Mo');
  const weekly = 'RRULE:FREQ=WEEKLY;COUNT=2';
  const source = hosted(
    match('Home', 10, 'SEQUENCE:5'),
    match('Away', 11),
    match('Cup', 12),
    match('Drill', 20, weekly, 'EXDATE:20310320T180000'),
  );
  const league = await follow(mo, source.url);
  const [{ id, occurrenceStart }] = await march(mo);
  await publish(mo, (await mo.gather('Lake crew')).id, {
    linkedEntryType: 'personal',
    linkedEntryId: id,
    linkedOccurrenceStart: occurrenceStart,
  });

  source.holds(
    match('Home', 13),
    match('Cup', 12, 'STATUS:CANCELLED'),
    match('Final', 14),
    match('Drill', 20, weekly, 'EXDATE:20310327T180000'),
  );
  await refresh(mo, league);
  expect(await shown(mo)).toEqual(['Home 13', 'Final 14', 'Drill 20']);
  expect((await march(mo))[0]).toMatchObject({ id, hasStory: true });
  expect((await mo.call(eventsApi.deleted, { query: {} })).items).toEqual([]);

  source.holds(match('Home', 13).replace('UID:', 'UID:new '), match('Cup', 12));
  await refresh(mo, league);
  expect(await march(mo)).toMatchObject([{ title: 'Cup' }, { id }]);
});

test('a failed or empty answer keeps the last good copy, and says so until it mends', async () => {
  const mo = await server.signUp('Mo');
  const source = hosted(match('Home', 10));
  const league = await follow(mo, source.url);
  const answers = [
    ['followEmpty', async () => ''],
    ['followEmpty', async () => calendarFile()],
    ['followNotACalendar', async () => '<html>Sign in</html>'],
    ['followNotACalendar', async () => calendarFile(match('Away', 11)).slice(0, -30)],
    ['followUnreachable', () => Promise.reject(new HttpError(400, 'followUnreachable'))],
  ] as const;
  for (const [problem, answer] of answers) {
    source.answer.mockImplementationOnce(answer);
    expect(await refresh(mo, league)).toEqual({ ...league, problem });
  }
  expect(await shown(mo)).toEqual(['Home 10']);
  const mended = await refresh(mo, league);
  expect([mended.problem, mended.refreshedAt > league.refreshedAt]).toEqual([null, true]);
});

test('it refreshes about hourly, once however many servers look', async () => {
  const mo = await server.signUp('Mo');
  const source = hosted(match('Home', 10));
  await follow(mo, source.url);
  source.holds(match('Away', 11));
  server.clock.advance(50 * MINUTE);
  await server.catchUp();
  expect(await shown(mo)).toEqual(['Home 10']);
  server.clock.advance(10 * MINUTE);
  await Promise.all([server.catchUp(), server.catchUp()]);
  expect([await shown(mo), source.answer.mock.calls.length]).toEqual([['Away 11'], 2]);
});

test('a slow download neither undoes a later one nor brings back a removed calendar', async () => {
  const mo = await server.signUp('Mo');
  const source = hosted(match('Home', 10));
  const league = await follow(mo, source.url);
  async function duringDownload(meanwhile: () => Promise<unknown>) {
    source.answer.mockImplementationOnce(async () => {
      server.clock.advance(MINUTE);
      await meanwhile();
      return calendarFile(match('Stale', 12));
    });
    server.clock.advance(HOUR);
    await server.catchUp();
    return shown(mo);
  }
  source.holds(match('Away', 11));
  expect(await duringDownload(() => refresh(mo, league))).toEqual(['Away 11']);
  expect(await duringDownload(() => mo.call(followsApi.remove, { params: { id: league.id } }))).toEqual([]);
});

test('an address is followed once however it is pasted, and ten at most', async () => {
  const mo = await server.signUp('Mo');
  const { url } = hosted(match('Home', 10));
  const pasted = [url, url, ` ${url.replace('https', 'WEBCAL')}\n`, `<${url}>`, `\u200E${url}`];
  expect(new Set((await Promise.all(pasted.map((text) => follow(mo, text)))).map(({ id }) => id)).size).toBe(
    1,
  );
  for (const text of [url.replace('https', 'http'), 'file:///calendar.ics', 'my calendar', 'https://[']) {
    const answer = await mo.attempt(followsApi.create, { body: { url: text, zone: BERLIN } });
    expect(answer).toMatchObject(refusal(400, 'invalid', { url: 'badCalendarAddress' }));
  }
  const more = await Promise.allSettled(Array.from({ length: 10 }, () => follow(mo, hosted().url)));
  expect(more.flatMap((result) => ('reason' in result ? String(result.reason) : []))).toEqual([
    expect.stringContaining('tooManyFollows'),
  ]);
});

test('a calendar that was also imported shows once, and the import comes back whole afterwards', async () => {
  const mo = await server.signUp('Mo');
  const events = [match('Home', 10), match('Away', 11), match('Cup', 12)];
  await importFile(mo, calendarFile(...events.slice(0, 2)));
  await editEntry(mo, (await march(mo))[1], 'all', { title: 'Away, by bus' });
  const league = await follow(mo, hosted(match('Home', 15), ...events.slice(1)).url);
  await importFile(mo, calendarFile(...events));
  expect(await shown(mo)).toEqual(['Away 11', 'Away, by bus 11', 'Cup 12', 'Home 15']);
  await mo.call(followsApi.remove, { params: { id: league.id } });
  expect(await shown(mo)).toEqual(['Home 10', 'Away, by bus 11', 'Cup 12']);
});

test('an import from release 1.1.0, which kept no edit times, shows once too', async () => {
  const mo = await server.signUp('Mo');
  const events = [match('Home', 10, 'RRULE:FREQ=WEEKLY;COUNT=2'), match('Away', 11)];
  await importFile(mo, calendarFile(...events));
  await editEntry(mo, (await march(mo))[1], 'all', { title: 'Away, by bus' });
  await server.db
    .update(personalEvents)
    .set({ editedAt: Date.now() })
    .where(eq(personalEvents.userId, mo.id));
  await follow(mo, hosted(...events).url);
  expect(await shown(mo)).toEqual(['Home 10', 'Away 11', 'Away, by bus 11', 'Home 17']);
});

test("my feed holds my own events only by choice, and neither it nor my phone's copy of a meetup comes back", async () => {
  const mo = await server.signUp('Mo');
  const meetup = await startPoll(mo, (await mo.gather('Lake crew')).id);
  await confirmFirstOption(mo, meetup);
  await addEvent(mo, { start: '2031-03-05T08:00:00.000Z' });
  const synced = match('Synced', 12, `DESCRIPTION:porchlight:example.com/${mo.id}/${meetup.id}/0a1b2c3d/0`);
  await follow(mo, hosted(match('Home', 10), synced).url);
  const { url } = await mo.call(subscriptionApi.create);
  const feed = async () => (await fetch(url)).text();
  const titles = async () => (await feed()).match(/(?<=^SUMMARY:).*/gm);
  expect(await titles()).toEqual(['Board game night']);

  await mo.call(subscriptionApi.update, { body: { includesPersonal: true } });
  expect(await mo.call(subscriptionApi.get)).toMatchObject({ includesPersonal: true });
  expect(await titles()).toEqual(['Swim', 'Board game night']);
  expect(await follow(mo, server.calendars.publish('own-feed', feed))).toMatchObject({ eventCount: 0 });
  expect(await shown(mo)).toEqual(['Swim 05', 'Home 10']);
  await mo.call(subscriptionApi.update, { body: { includesPersonal: false } });
  expect(await titles()).toEqual(['Board game night']);
});

test('the address is in one column and in no reply, export, job or log, and goes with the account', async () => {
  const mo = await server.signUp('Mo');
  const { url, secret, answer, holds } = hosted();
  holds(`X-WR-CALNAME:${url}`, match('Home', 10));
  const league = await follow(mo, url);
  const replies = [league, await refresh(mo, league), await mo.call(followsApi.list), await march(mo)];
  answer.mockRejectedValue(new Error(`Cannot get ${url}`));
  await expect(refresh(mo, league)).rejects.toThrow('serverFault');
  server.clock.advance(HOUR);
  await server.catchUp();
  const files = unzipSync(new Uint8Array(await (await mo.fetch('/me/export')).arrayBuffer()));
  expect(JSON.parse(strFromU8(files['followed-calendars.json']))).toMatchObject([
    { name: 'Followed calendar' },
  ]);
  expect(logged.join()).toContain('A followed calendar was not refreshed');
  expect(
    JSON.stringify([replies, logged, Object.values(files).map((file) => strFromU8(file))]),
  ).not.toContain(secret);

  async function tablesWithSecret() {
    const { rows } = await server.db.$client.query(
      `with ours as materialized (select * from pg_tables where schemaname in ('public', 'graphile_worker'))
       select tablename from ours
       where query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text like $1`,
      [`%${secret}%`],
    );
    return rows.map(({ tablename }) => tablename);
  }
  expect(await tablesWithSecret()).toEqual(['calendar_follows']);
  await mo.call(meApi.delete, { query: {} });
  expect(await tablesWithSecret()).toEqual([]);
});

async function writeAbout(person: Person, title: string) {
  const { id, occurrenceStart } = (await march(person)).find((entry) => entry.title === title)!;
  const link = {
    linkedEntryType: 'personal' as const,
    linkedEntryId: id,
    linkedOccurrenceStart: occurrenceStart,
  };
  await publish(person, (await person.gather('Lake crew')).id, link);
}

test("a calendar's new address takes over from the old one, with its posts and hidden imports", async () => {
  const mo = await server.signUp('Mo');
  const events = [match('Home', 10), match('Away', 12), match('Cup', 14)];
  await importFile(mo, calendarFile(...events));
  const old = await follow(mo, hosted(...events).url);
  await writeAbout(mo, 'Away');
  await follow(mo, hosted(match('Home', 11), events[1]).url);
  await follow(mo, hosted(match('Choir', 20)).url);
  await mo.call(followsApi.remove, { params: old });
  expect(await shown(mo)).toEqual(['Home 11', 'Away 12', 'Choir 20']);
  expect((await march(mo)).map(({ hasStory }) => hasStory)).toEqual([false, true, false]);
});

test("a partner's calendar that shares an invitation takes over its post, and hides no import", async () => {
  const mo = await server.signUp('Mo');
  const events = [match('Home', 10), match('Away', 12), match('Cup', 14)];
  await importFile(mo, calendarFile(...events));
  const own = await follow(mo, hosted(...events).url);
  await writeAbout(mo, 'Cup');
  await follow(mo, hosted(events[2], match('Yoga', 20)).url);
  await mo.call(followsApi.remove, { params: own });
  expect(await shown(mo)).toEqual(['Home 10', 'Away 12', 'Cup 14', 'Cup 14', 'Yoga 20']);
  expect((await march(mo)).filter(({ hasStory }) => hasStory)).toMatchObject([{ title: 'Cup' }]);
});

test('an event that cannot be read in one refresh keeps its last good copy, and its post', async () => {
  const mo = await server.signUp('Mo');
  const calendar = hosted(match('Home', 10), match('Away', 12));
  const league = await follow(mo, calendar.url);
  await writeAbout(mo, 'Away');
  const before = await march(mo);
  calendar.holds(match('Home', 10), vevent('UID:Away / SUMMARY:Away / DTSTART;TZID=Nowhere:20310312T180000'));
  expect(await refresh(mo, league)).toMatchObject({ skipped: 1 });
  expect(await march(mo)).toEqual(before);
});

test('following an address again corrects its name', async () => {
  const mo = await server.signUp('Mo');
  const body = { url: hosted(match('Home', 10)).url, zone: BERLIN };
  const { id } = await mo.call(followsApi.create, { body: { ...body, name: 'Wrok' } });
  const otherDevice = await mo.socket();
  expect(await mo.call(followsApi.create, { body: { ...body, name: 'Work' } })).toMatchObject({
    id,
    name: 'Work',
  });
  expect((await otherDevice.next('changed')).topics).toEqual(['follows', 'calendar']);
});
