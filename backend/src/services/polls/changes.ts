import { fieldError } from '@porchlight/common/contracts/errors';
import type { PollChanges } from '@porchlight/common/contracts/polls';
import { isBeforeDeadline, isSameTime, optionErrors } from '@porchlight/common/rules/polls';
import { HttpError, invalidField } from '../../lib/errors';
import type { FieldEdits } from '../../models/polls';
import { checkDeadline, checkNewOptions, readOption, timeFieldOf, type Option } from './options';
import type { PollRow } from './reading';

export interface ChangedOption {
  /** Its path in the request. */
  field: string;
  before: Option;
  after: Option;
  isMoved: boolean;
}

/** What a request would really change. Whatever it merely repeats is left out. */
export interface PollDiff {
  fields: ('title' | 'note' | 'deadline')[];
  added: Option[];
  changed: ChangedOption[];
  removedIds: string[];
  /** All of them, as they will be. */
  options: Option[];
}

export function diffPoll(poll: PollRow, stored: Option[], changes: PollChanges): PollDiff {
  const { addOptions = [], changeOptions = [], removeOptions = [], revision = poll.revision } = changes;
  const zone = poll.zone ?? changes.zone;
  const options = new Map(stored.map((option) => [option.id, option]));
  const isBehind = revision < poll.revision;

  const removedIds = removeOptions.filter((id) => options.has(id));
  if (removedIds.length < removeOptions.length && !isBehind) throw new HttpError(404, 'notFound');
  for (const id of removedIds) options.delete(id);

  const changed = changeOptions.flatMap((input, index) => {
    const field = `changeOptions.${index}`;
    const before = options.get(input.id);
    if (!before) throw isBehind ? new HttpError(409, 'pollChanged') : new HttpError(404, 'notFound');
    if (!stored.includes(before)) throw invalidField(`${field}.id`, 'optionRepeated');
    const after = readOption(field, input, zone, before);
    const isMoved = !isSameTime(before, after);
    options.set(after.id, after);
    return isMoved || after.place !== before.place ? { field, before, after, isMoved } : [];
  });
  const added = addOptions
    .map((input, index) => readOption(`addOptions.${index}`, input, zone))
    .filter(({ id }) => !options.has(id));

  const { title = poll.title, note = poll.note, deadline = poll.deadline } = changes;
  const differs = {
    title: title !== poll.title,
    note: note !== poll.note,
    deadline: Number(deadline && new Date(deadline)) !== Number(poll.deadline),
  };
  const fields = (['title', 'note', 'deadline'] as const).filter((field) => differs[field]);
  return { fields, added, changed, removedIds, options: [...options.values(), ...added] };
}

export function checkDiff(diff: PollDiff, deadline: string | null | undefined, now: Date): void {
  const { fields, added, changed, options } = diff;
  if (options.length === 0)
    throw new HttpError(400, 'invalid', { fields: { removeOptions: fieldError('tooFew', 1) } });
  const existing = options.filter((option) => !added.includes(option));
  for (const { field, before, after } of changed) {
    // What has begun may still get another end or place.
    const earliest = before.start === after.start ? -Infinity : now.getTime();
    const others = existing.filter((other) => other !== after);
    const [error] = optionErrors([after], others, earliest);
    if (error) throw invalidField(timeFieldOf(field, after), error);
  }
  if (added.length > 0) checkNewOptions('addOptions', added, existing, now);
  if (fields.includes('deadline')) return checkDeadline(deadline, options, now);
  const offered = [
    ...changed.filter(({ isMoved }) => isMoved),
    ...added.map((after, index) => ({ field: `addOptions.${index}`, after })),
  ];
  const early = offered.find(({ after }) => isBeforeDeadline(after, deadline, now.getTime()));
  if (early) throw invalidField(timeFieldOf(early.field, early.after), 'beforeDeadline');
}

/** Notes which fields this edit changes, and refuses it if another edit changed one since it began. */
export function trackEdits(poll: PollRow, diff: PollDiff, { revision, editId }: PollChanges): FieldEdits {
  const edited = [
    ...diff.fields,
    ...diff.added.map(({ id }) => `${id} time`),
    ...diff.changed.flatMap(({ before, after, isMoved }) => [
      ...(isMoved ? [`${after.id} time`] : []),
      ...(before.place === after.place ? [] : [`${after.id} place`]),
    ]),
  ];
  const removed = diff.removedIds.flatMap((id) => [`${id} time`, `${id} place`]);
  for (const name of [...edited, ...removed]) {
    const last = poll.fieldEdits[name];
    if (last && last.revision > (revision ?? Infinity) && !(editId && last.editId === editId))
      throw new HttpError(409, 'pollChanged');
  }
  return Object.fromEntries([
    ...Object.entries(poll.fieldEdits).filter(([name]) => !removed.includes(name)),
    ...edited.map((name) => [name, { revision: poll.revision + 1, editId }]),
  ]);
}
