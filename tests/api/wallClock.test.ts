import { instantOf, momentOf, wallOf } from '@porchlight/backend/services/repeats/wallClock';
import { expect, test } from 'vitest';

const at = (text: string) => Date.parse(`${text}Z`);

test.each([
  ['the last minute before a change', 'Europe/Berlin', '2027-03-28T01:59', '2027-03-28T00:59'],
  ['the first minute after it', 'Europe/Berlin', '2027-03-28T03:00', '2027-03-28T01:00'],
  ['a doubled time', 'America/New_York', '2027-11-07T01:59', '2027-11-07T05:59'],
  ['the time after a doubled one', 'America/New_York', '2027-11-07T02:00', '2027-11-07T07:00'],
  ['a change of half an hour', 'Australia/Lord_Howe', '2027-10-03T02:30', '2027-10-02T15:30'],
  ['the day after a skipped one', 'Pacific/Apia', '2011-12-31T00:00', '2011-12-30T10:00'],
  ['a change in the last year', 'Europe/Berlin', '2199-03-31T03:00', '2199-03-31T01:00'],
  ['a time before 1970', 'Asia/Tokyo', '1931-02-03T08:30', '1931-02-02T23:30'],
])('%s is read both ways', (_, zone, wall, instant) => {
  expect(momentOf(instantOf(at(wall), zone))).toBe(`${instant}:00.000Z`);
  expect(wallOf(at(instant), zone)).toBe(at(wall));
});
