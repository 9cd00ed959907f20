import { calendarApi, type Entry } from '@porchlight/common/contracts/calendar';
import { eventsApi, type EventChanges, type Scope } from '@porchlight/common/contracts/events';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { addEvent, deleteEntry, entriesOf } from '../support/calendar';
import type { Person } from '../support/person';
import * as model from '../support/seriesModel';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();

/** SERIES_SEED and SERIES_RUNS explore further. */
const parameters = {
  seed: Number(process.env.SERIES_SEED ?? 1),
  numRuns: Number(process.env.SERIES_RUNS ?? 15),
};

/** Each of these zones changes its clocks in the weeks after it. */
const MONDAY = Temporal.PlainDateTime.from('2027-03-08');
const zones = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'];
const dateOf = (day: number) => MONDAY.add({ days: day }).toPlainDate().toString();

const sometimes = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof(fc.constant(undefined), fc.constant(undefined), value);
const minutes = fc.constantFrom(390, 480, 1140, 1380);
const target = {
  pick: fc.nat(11),
  scope: fc.constantFrom<Scope>('this', 'following', 'all'),
  isUndone: sometimes(fc.boolean()),
};
const anEdit = fc.record(
  {
    kind: fc.constant('edit'),
    ...target,
    title: sometimes(fc.constantFrom('Swim', 'Gala', 'Laps')),
    place: sometimes(fc.constantFrom('', 'Lido')),
    days: sometimes(fc.constantFrom(-7, -3, -2, -1, 1, 2, 3, 7, 8)),
    minute: sometimes(minutes),
    length: sometimes(fc.constantFrom(30, 60, 90)),
    ending: sometimes(
      fc.record({ by: fc.constantFrom('count', 'until'), size: fc.integer({ min: 1, max: 8 }) }),
    ),
  },
  { noNullPrototype: true },
);
const steps = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: anEdit },
    {
      weight: 2,
      arbitrary: fc.record({ kind: fc.constant('delete'), ...target }, { noNullPrototype: true }),
    },
    { weight: 1, arbitrary: fc.constant({ kind: 'restore' as const }) },
  ),
  { minLength: 3, maxLength: 10, size: 'max' },
);
type EditStep = typeof anEdit extends fc.Arbitrary<infer Step> ? Step : never;

const usualDays = (occurrences: model.Occurrence[]) => occurrences.map(({ usual }) => usual.times.day);
const keysOf = ({ occurrences }: model.Series) => occurrences.map(({ key }) => key).join();

/** Takes the server and the model through the same steps. */
class Run {
  entries: Entry[] = [];
  private deletions = new Map<number, string>();
  private isSplit = false;
  /** Weekdays have passed one another, so that a count no longer names the last occurrence. */
  private isUneven = false;

  constructor(
    private mo: Person,
    private zone: string,
    private series: model.Series,
  ) {}

  instantOf(day: number, minute: number) {
    return new Date(
      MONDAY.add({ days: day }).add({ minutes: minute }).toZonedDateTime(this.zone).epochMilliseconds,
    ).toISOString();
  }

  timesOf({ day, minute, length }: model.Times) {
    return { start: this.instantOf(day, minute), end: this.instantOf(day, minute + length) };
  }

  async compare() {
    const spans = [-60, 39, 138].map((day) => entriesOf(this.mo, dateOf(day), dateOf(day + 99)));
    const byName = new Map(
      (await Promise.all(spans)).flat().map((one) => [one.id + one.occurrenceStart, one]),
    );
    this.entries = [...byName.values()];
    const lineOf = ({ start, end, title, place }) => [start, end, title, place].join(' ');
    const expected = model.visibleOf(this.series).map(model.fieldsOf);
    expect(this.entries.map(lineOf).sort()).toEqual(
      expected.map((fields) => lineOf({ ...fields, ...this.timesOf(fields.times) })).sort(),
    );
  }

  private pick(series: model.Series, index: number) {
    const visible = model.visibleOf(series);
    const occurrence = visible[index % visible.length];
    const name = this.timesOf(occurrence.usual.times).start;
    return { occurrence, entry: this.entries.find(({ occurrenceStart }) => occurrenceStart === name)! };
  }

  /** The model says nothing of stretches that overlap, or of moving one of several weekdays that differ by stretch. */
  private tryMove({ pick, scope, days }: EditStep): 'even' | 'uneven' | 'unmodelled' {
    if (!days || scope === 'this') return 'even';
    const trial = structuredClone(this.series);
    const { occurrence } = this.pick(trial, pick);
    const selected = [...model.selectedOf(trial, occurrence, scope)];
    const patterns = new Set(selected.map(({ usual }) => usual.weekdays?.toSorted().join()));
    const hasSeveralDays = (occurrence.usual.weekdays?.length ?? 0) > 1;
    if (hasSeveralDays && patterns.size > 1) return 'unmodelled';
    model.editSeries(trial, occurrence, scope, { days });
    const all = usualDays(trial.occurrences);
    const keepsOrder = keysOf(trial) === keysOf(this.series) && new Set(all).size === all.length;
    if (!keepsOrder && (this.isSplit || scope === 'following')) return 'unmodelled';
    const moved = usualDays(selected);
    for (let day = Math.min(...moved); hasSeveralDays && day < Math.max(...moved); day++)
      if (occurrence.usual.weekdays!.includes(model.weekdayOf(day)) && !moved.includes(day)) return 'uneven';
    return 'even';
  }

  async edit(step: EditStep) {
    const { pick, scope, isUndone, title, place, minute, length } = step;
    const move = this.tryMove(step);
    const days = move === 'unmodelled' ? 0 : (step.days ?? 0);
    const next = structuredClone(this.series);
    const { occurrence, entry } = this.pick(next, pick);
    const { id, occurrenceStart } = entry;
    const { times } = model.fieldsOf(occurrence);
    const edit: model.Edit = { title, place, days, minute, length };
    const wanted = this.timesOf({
      day: times.day + days,
      minute: minute ?? times.minute,
      length: length ?? times.length,
    });
    const body: EventChanges = { occurrenceStart, scope, title, place, ...wanted };

    const detail = await this.mo.call(calendarApi.entry, {
      params: { kind: 'personal', id },
      query: { occurrenceStart },
    });
    const { count, until, ...pattern } = detail.repeat!;
    if (count) expect(count).toBe(next.occurrences.length);
    const movesOneOfSeveral = days !== 0 && (pattern.weekdays?.length ?? 0) > 1;
    if (step.ending && scope !== 'this' && !this.isUneven && !movesOneOfSeveral) {
      const { by, size } = step.ending;
      const lastDay = occurrence.usual.times.day + days + size * 2;
      body.repeat = { ...pattern, ...(by === 'count' ? { count: size } : { until: dateOf(lastDay) }) };
      if (by === 'count') edit.count = size;
      else if (dateOf(lastDay) !== until) edit.lastDay = lastDay;
    }

    const refusal = model.editSeries(next, occurrence, scope, edit);
    const answer = await this.mo.attempt(eventsApi.update, { params: { id }, body });
    if (refusal) return expect(JSON.stringify(answer.body)).toContain(refusal);
    expect(answer).toMatchObject({ status: 200, body: next.occurrences.includes(occurrence) ? wanted : {} });
    if (isUndone)
      return void (await this.mo.call(eventsApi.undoEdit, { params: { id: answer.body.editId } }));
    this.series = next;
    this.isSplit ||= scope === 'following';
    this.isUneven ||= move === 'uneven';
  }

  async delete({ pick, scope, isUndone }: Pick<EditStep, keyof typeof target>) {
    const { occurrence, entry } = this.pick(this.series, pick);
    const { deletionId } = await deleteEntry(this.mo, entry, scope);
    const before = structuredClone(this.series);
    model.deleteFrom(this.series, occurrence, scope);
    if (isUndone || model.visibleOf(this.series).length === 0) {
      await this.compare();
      await this.mo.call(eventsApi.restore, { params: { id: deletionId } });
      this.series = before;
    } else if (scope === 'this') this.deletions.set(occurrence.key, deletionId);
  }

  /** Brings back an occurrence that was deleted alone, however its series has changed since. */
  async restore() {
    const occurrence = this.series.occurrences.find(({ isDeleted }) => isDeleted);
    if (!occurrence) return;
    await this.mo.call(eventsApi.restore, { params: { id: this.deletions.get(occurrence.key)! } });
    occurrence.isDeleted = false;
  }
}

const weekday = fc.nat(6);
const patterns = {
  'a daily series': fc.record({ interval: fc.integer({ min: 1, max: 3 }), weekdays: fc.constant(undefined) }),
  'a weekly series': fc.record({ interval: fc.integer({ min: 1, max: 2 }), weekdays: fc.tuple(weekday) }),
  'a series on several weekdays': fc.record({
    interval: fc.constant(1),
    weekdays: fc.uniqueArray(weekday, { minLength: 2, maxLength: 3 }),
  }),
};
const beginnings = fc.record({
  zone: fc.constantFrom(...zones),
  minute: minutes,
  count: fc.integer({ min: 3, max: 7 }),
  endsByDate: fc.boolean(),
});

test.each(Object.entries(patterns))(
  'any run of edits, deletions and undos leaves %s as a plain list would be',
  async (_, pattern: fc.Arbitrary<{ interval: number; weekdays?: number[] }>) => {
    const property = fc.asyncProperty(
      pattern,
      beginnings,
      steps,
      async ({ interval, weekdays }, beginning, todo) => {
        const { zone, minute, count, endsByDate } = beginning;
        const times = { day: weekdays?.[0] ?? 4, minute, length: 60 };
        const series = model.createSeries({ title: 'Swim', place: '', times, weekdays }, interval, count);
        const mo = await server.signUp('Mo');
        const run = new Run(mo, zone, series);
        await addEvent(mo, {
          ...run.timesOf(times),
          zone,
          repeat: {
            frequency: weekdays ? 'weekly' : 'daily',
            interval,
            weekdays: weekdays?.map((day) => (day + 1) % 7),
            ...(endsByDate ? { until: dateOf(usualDays(series.occurrences).at(-1)!) } : { count }),
          },
        });
        await run.compare();
        for (const step of todo) {
          if (step.kind === 'edit') await run.edit(step);
          else await (step.kind === 'delete' ? run.delete(step) : run.restore());
          await run.compare();
        }
      },
    );
    await fc.assert(property, { ...parameters, endOnFailure: true });
  },
  120_000,
);
