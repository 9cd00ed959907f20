import { clashesOf } from '@porchlight/common/rules/clash';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

const event = (start: string, end: string, more = {}) => ({
  id: 'event',
  kind: 'personal',
  busy: true,
  start,
  end,
  ...more,
});
const clashes = (start: string, durationMin: number, entry: ReturnType<typeof event>) =>
  clashesOf({ start, durationMin }, [entry], 'poll').length > 0;

const dinner = event('2027-01-16T18:00:00+01:00', '2027-01-16T20:00:00+01:00');

beforeEach(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterAll(() => void vi.unstubAllEnvs());

test('check 3: an hour from 19:00 clashes with an event from 18:00 to 20:00', () => {
  expect(clashesOf({ start: '2027-01-16T18:00:00Z', durationMin: 60 }, [dinner])).toEqual([dinner]);
});

test.each([
  ['20:00', 60, false],
  ['19:59', 60, true],
  ['17:00', 60, false],
  ['17:00', 61, true],
  ['12:00', 720, true],
])(
  'an option at %s for %i minutes, beside an event from 18:00 to 20:00: clash is %s',
  (time, minutes, clash) => {
    expect(clashes(`2027-01-16T${time}:00+01:00`, minutes, dinner)).toBe(clash);
  },
);

test('a busy day of 25 hours clashes up to its last minute and no further', () => {
  const allDay = event('2027-10-31', '2027-11-01');
  expect(clashes('2027-10-30T23:45:00+02:00', 15, allDay)).toBe(false);
  expect(clashes('2027-10-31T00:00:00+02:00', 15, allDay)).toBe(true);
  expect(clashes('2027-10-31T23:30:00+01:00', 15, allDay)).toBe(true);
  expect(clashes('2027-11-01T00:00:00+01:00', 15, allDay)).toBe(false);
});

test("an all-day event takes up the viewer's own day", () => {
  const allDay = event('2027-05-08', '2027-05-09');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(clashes('2027-05-08T21:00:00-07:00', 60, allDay)).toBe(true);
  vi.stubEnv('TZ', 'Asia/Seoul');
  expect(clashes('2027-05-08T21:00:00-07:00', 60, allDay)).toBe(false);
});

test.each([
  ['another confirmed meetup', { kind: 'meetup' }, true],
  ["an event in my phone's calendar", { kind: 'phone' }, true],
  ['an event shown as free', { busy: false }, false],
  ['an option that is still being voted on', { kind: 'option' }, false],
  ["the poll's own meetup", { kind: 'meetup', id: 'poll' }, false],
])('whether %s counts', (_, fields, counts) => {
  expect(clashes('2027-01-16T19:00:00+01:00', 60, { ...dinner, ...fields })).toBe(counts);
});
