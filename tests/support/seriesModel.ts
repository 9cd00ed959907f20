import type { Scope } from '@porchlight/common/contracts/events';

// A series as its owner thinks of it: a list of occurrences. It knows nothing of rules, parts or exceptions.
// Days count from a Monday, and times are minutes on the event's own clock.

export interface Times {
  day: number;
  minute: number;
  length: number;
}

interface Fields {
  title: string;
  place: string;
  times: Times;
}

export interface Occurrence {
  key: number;
  /** What its series says. `weekdays` is left out for a daily one. */
  usual: Fields & { weekdays?: number[] };
  /** What was changed about it alone. */
  own: Partial<Fields>;
  isDeleted: boolean;
}

export interface Series {
  /** In order of their usual days. */
  occurrences: Occurrence[];
  interval: number;
}

export interface Edit {
  title?: string;
  place?: string;
  days?: number;
  minute?: number;
  length?: number;
  count?: number;
  lastDay?: number;
}

/** 0 is Monday. */
export const weekdayOf = (day: number) => ((day % 7) + 7) % 7;
const weekOf = (day: number) => Math.floor(day / 7);
const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export const fieldsOf = ({ usual: { title, place, times }, own }: Occurrence): Fields => ({
  title,
  place,
  times,
  ...own,
});

export const visibleOf = ({ occurrences }: Series) => occurrences.filter(({ isDeleted }) => !isDeleted);

export const selectedOf = ({ occurrences }: Series, from: Occurrence, scope: Scope) =>
  ({ this: [from], following: occurrences.slice(occurrences.indexOf(from)), all: occurrences })[scope];

let lastKey = 0;

/** Ends the series there, going on like its last occurrence if that takes more. */
function endAt(series: Series, { count = Infinity, lastDay = Infinity }: Edit) {
  const { occurrences, interval } = series;
  const { usual } = occurrences.at(-1)!;
  const isDue = (day: number) =>
    usual.weekdays
      ? usual.weekdays.includes(weekdayOf(day)) && (weekOf(day) - weekOf(usual.times.day)) % interval === 0
      : (day - usual.times.day) % interval === 0;
  for (let day = usual.times.day + 1; day <= lastDay && occurrences.length < count; day++) {
    const next = { ...usual, times: { ...usual.times, day } };
    if (isDue(day)) occurrences.push({ key: ++lastKey, usual: next, own: {}, isDeleted: false });
  }
  series.occurrences = occurrences.filter((one, index) => index < count && one.usual.times.day <= lastDay);
}

export function createSeries(usual: Occurrence['usual'], interval: number, count: number): Series {
  const series = { interval, occurrences: [{ key: ++lastKey, usual, own: {}, isDeleted: false }] };
  endAt(series, { count });
  return series;
}

/** Whole weeks move everything. Otherwise that weekday moves, and a stretch that was on another day joins it. */
function moveDay({ usual }: Occurrence, from: number, days: number) {
  const { weekdays, times } = usual;
  const [left, taken] = [weekdayOf(from), weekdayOf(from + days)];
  const weeksOn = times.day + days - (days % 7);
  let day = weeksOn;
  if (!weekdays || weekdayOf(times.day) === left) day = times.day + days;
  else if (weekdays.length === 1 && left !== taken) day = weekOf(weeksOn) * 7 + taken;
  usual.times = { ...times, day };
  usual.weekdays =
    weekdays?.length === 1 ? [weekdayOf(day)] : weekdays?.map((one) => (one === left ? taken : one));
}

/** Gives the reason when the edit must be refused. */
export function editSeries(series: Series, edited: Occurrence, scope: Scope, edit: Edit): string | undefined {
  const was = fieldsOf(edited);
  const {
    title = was.title,
    place = was.place,
    days = 0,
    minute = was.times.minute,
    length = was.times.length,
  } = edit;
  const wanted = { title, place, times: { day: was.times.day + days, minute, length } };
  const from = edited.usual.times.day;

  if (scope !== 'this') {
    if (days % 7 && edited.usual.weekdays?.includes(weekdayOf(from + days))) return 'weekdayTaken';
    const selected = selectedOf(series, edited, scope);
    if ((edit.count ?? Infinity) <= series.occurrences.length - selected.length) return 'countTooLow';
    for (const one of selected) {
      if (title !== was.title) one.usual.title = title;
      if (place !== was.place) one.usual.place = place;
      if (minute !== was.times.minute) one.usual.times = { ...one.usual.times, minute };
      if (length !== was.times.length) one.usual.times = { ...one.usual.times, length };
      if (days) moveDay(one, from, days);
    }
    series.occurrences.sort((a, b) => a.usual.times.day - b.usual.times.day);
    if (edit.count !== undefined || edit.lastDay !== undefined) endAt(series, edit);
  }

  // The edited occurrence is always as it was typed, and follows its series wherever the two agree.
  for (const name of ['title', 'place', 'times'] as const) {
    if (scope !== 'this' && isSame(wanted[name], was[name])) continue;
    if (isSame(wanted[name], edited.usual[name])) delete edited.own[name];
    else Object.assign(edited.own, { [name]: wanted[name] });
  }
}

export function deleteFrom(series: Series, from: Occurrence, scope: Scope) {
  const selected = selectedOf(series, from, scope);
  if (scope === 'this') from.isDeleted = true;
  else series.occurrences = series.occurrences.filter((one) => !selected.includes(one));
}
