import { createLog } from '@porchlight/backend/log';
import { calendarApi } from '@porchlight/common/contracts/calendar';
import { HOUR, MINUTE } from '@porchlight/common/durations';
import { RRuleTemporal } from 'rrule-temporal';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  addEvent,
  BERLIN,
  calendarFile,
  editEntry,
  entriesOf,
  importFile,
  vevent,
} from '../support/calendar';
import type { Person } from '../support/person';
import { serverPerFile } from './serverPerFile';

const log = createLog('silent');
const server = await serverPerFile({ log });
const START = Date.parse('2027-07-01T00:00:00Z');

let mo: Person;
beforeEach(async () => {
  server.clock.set(new Date(START - 30 * MINUTE).toISOString());
  mo = await server.signUp('Mo');
});
afterEach(() => void vi.restoreAllMocks());

const stamp = (time: number) => new Date(time).toISOString().replace(/[-:]|\.000/g, '');
const times = (count: number, first: number, step: number) =>
  Array.from({ length: count }, (_, index) => first + index * step);
const hourly = (first: number, ...lines: string[]) =>
  vevent(
    `UID:${first} / SUMMARY:Stretch / DTSTART:${stamp(first)} / RRULE:FREQ=HOURLY`,
    ...lines,
    'BEGIN:VALARM / ACTION:DISPLAY / TRIGGER:-PT5M / END:VALARM',
  );
const reminders = async () => (await mo.call(calendarApi.reminders, { query: { zone: BERLIN } })).items;
const startsOf = (entries: { start: string }[]) => entries.map(({ start }) => Date.parse(start));

test('the next reminders of 1,200 hourly series take a few days of each to find', async () => {
  const firsts = times(1200, START, 1000);
  await importFile(mo, calendarFile(...firsts.map((first) => hourly(first))));
  const expansions = vi.spyOn(RRuleTemporal.prototype, 'between');
  for (const answer of await Promise.all([reminders(), reminders(), reminders()]))
    expect(startsOf(answer)).toEqual(firsts.slice(0, 60));
  const slots = expansions.mock.results.reduce((sum, { value }) => sum + value.length, 0);
  expect(slots).toBeGreaterThan(firsts.length);
  expect(slots).toBeLessThan(firsts.length * 100);
});

test('reminders and days look past thousands of deleted occurrences, and find a reminder that one occurrence has alone', async () => {
  const withGap = (first: number) => hourly(first, `EXDATE:${times(3000, first, HOUR).map(stamp).join()}`);
  await importFile(mo, calendarFile(withGap(START), withGap(START + 30 * MINUTE)));
  const swim = await addEvent(mo, {
    start: '2027-07-05T17:00:00Z',
    repeat: { frequency: 'weekly', count: 2 },
  });
  await editEntry(mo, swim, 'this', { reminderMin: 10, note: 'Goggles' });

  const resumed = START + 3000 * HOUR;
  expect(startsOf(await reminders())).toEqual([Date.parse(swim.start), ...times(59, resumed, 30 * MINUTE)]);
  expect((await entriesOf(mo, '2027-07-01', '2027-08-01')).map(({ hasNote }) => hasNote)).toEqual([
    true,
    undefined,
  ]);
  const around = await entriesOf(mo, '2027-10-30', new Date(resumed + HOUR).toISOString());
  expect(startsOf(around)).toEqual(times(2, resumed, 30 * MINUTE));
});

const failOnce = (error: Error) =>
  vi.spyOn(RRuleTemporal.prototype, 'between').mockImplementationOnce(() => {
    throw error;
  });

test('a bug while expanding a series is an error, and leaves no empty month behind', async () => {
  await addEvent(mo, { start: '2027-07-05T17:00:00Z', repeat: { frequency: 'weekly' } });
  failOnce(new TypeError('x is not a function'));
  const march = 'from=2031-03-01T00:00:00Z&to=2031-04-01T00:00:00Z&zone=UTC';
  expect((await mo.fetch(`/calendar?${march}`)).status).toBe(500);
  expect(await entriesOf(mo, '2031-03-01', '2031-04-01')).toHaveLength(5);
});

test('a rule that the library gives up on is logged each time, and the other events still show', async () => {
  const { id } = await addEvent(mo, { start: '2027-07-06T17:00:00Z', repeat: { frequency: 'weekly' } });
  await addEvent(mo, { title: 'Dentist', start: '2032-03-09T09:00:00Z' });
  failOnce(new Error('Maximum iterations (200000) exceeded in all()'));
  const errors = vi.spyOn(log, 'error');
  for (const count of [1, 2]) {
    expect(await entriesOf(mo, '2032-03-08', '2032-03-11')).toMatchObject([{ title: 'Dentist' }]);
    expect(errors).toHaveBeenNthCalledWith(
      count,
      expect.objectContaining({ eventId: id }),
      expect.any(String),
    );
  }
});
