import type { Changes, Details, EventContent, FileVersion } from '../../models/eventShapes';
import { detailNames } from '../events/details';
import { nearestSlot } from '../repeats/moves';
import { recurrenceOf } from '../repeats/occurrences';
import { hasSlot } from '../repeats/slots';
import { timeOfDay } from '../repeats/wallClock';
import { checksum, effectiveExceptions } from './identity';

type Checksums = FileVersion['fields'];

export function fieldChecksums(content: EventContent): Checksums {
  const { allDay, start, end, zone, recurrence } = content;
  return Object.fromEntries([
    ...detailNames.map((name) => [name, checksum(content[name])] as const),
    ['schedule', checksum({ allDay, start, end, zone, recurrence })] as const,
    ...effectiveExceptions(content).map(({ slot, changes }) => [String(slot), checksum(changes)] as const),
  ]);
}

export const differsOnlyInDetails = (one: Checksums, other: Checksums): boolean =>
  Object.keys({ ...one, ...other }).every(
    (name) => one[name] === other[name] || detailNames.some((detail) => detail === name),
  );

/** Where an occurrence is in another version of its event: on the same day, or else the nearest new one. */
export function slotInVersion(from: EventContent, to: EventContent, slot: number): number | undefined {
  const [before, after] = [recurrenceOf(from), recurrenceOf(to)];
  return to.recurrence
    ? nearestSlot({ before, after }, slot, timeOfDay(after.first) - timeOfDay(before.first))
    : after.first;
}

/**
 * A three-way merge: each side keeps what it alone changed since `base`, the version last imported.
 * What both changed goes to the newer.
 */
export function mergeContent(
  mine: EventContent,
  theirs: EventContent,
  base: Checksums,
  mineIsNewer: boolean,
): EventContent {
  const [myFields, theirFields] = [fieldChecksums(mine), fieldChecksums(theirs)];
  const winnerOf = (field: string): EventContent =>
    theirFields[field] === base[field] || (mineIsNewer && myFields[field] !== base[field]) ? mine : theirs;
  const detail = <Name extends keyof Details>(name: Name): Details[Name] => winnerOf(name)[name];

  const scheduled = winnerOf('schedule');
  const exceptions = new Map<number, Changes | null>();
  for (const side of mineIsNewer ? [theirs, mine] : [mine, theirs]) {
    const isMoved = side !== scheduled && myFields.schedule !== theirFields.schedule;
    for (const { slot, changes } of scheduled.recurrence ? side.exceptions : []) {
      if (winnerOf(String(slot)) !== side) continue;
      const at = isMoved && hasSlot(recurrenceOf(side), slot) ? slotInVersion(side, scheduled, slot) : slot;
      if (at !== undefined) exceptions.set(at, changes);
    }
  }

  const { allDay, start, end, zone, recurrence } = scheduled;
  return {
    title: detail('title'),
    place: detail('place'),
    note: detail('note'),
    busy: detail('busy'),
    reminderMin: detail('reminderMin'),
    ...{ allDay, start, end, zone, recurrence },
    exceptions: [...exceptions].map(([slot, changes]) => ({ slot, changes })).sort((a, b) => a.slot - b.slot),
  };
}
