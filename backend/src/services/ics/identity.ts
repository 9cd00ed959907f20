import { crc32 } from 'node:zlib';
import { hashSecret } from '../../lib/secrets';
import type { EventContent, Exception } from '../../models/eventShapes';
import { changesFrom } from '../events/details';
import { occurrenceAt, recurrenceOf } from '../repeats/occurrences';
import { hasSlot } from '../repeats/slots';
import type { Component } from './components';

export const PRODUCT_ID = '-//Porchlight//Calendar//EN';

export const isFromPorchlight = ({ parent }: Component): boolean => parent?.text('prodid') === PRODUCT_ID;

export const meetupUid = (pollId: string): string => `meetup-${pollId}@porchlight`;

export const isMeetupUid = (uid: string): boolean => /^meetup-.*@porchlight$/.test(uid);

/** Tells my own export from a friend's. */
export const ownerMark = (userId: string): string => hashSecret(`calendar of ${userId}`);

/** For an occurrence that came without its series, as an invitation to a single one does. */
export const occurrenceUid = (seriesUid: string, name: number): string => hashSecret(`${seriesUid} ${name}`);

// A list of keys makes JSON leave out all others, and put these in one order at every depth.
const contentKeys = [
  ...['title', 'place', 'note', 'busy', 'reminderMin', 'allDay', 'start', 'end', 'zone'],
  ...['recurrence', 'rule', 'first', 'length', 'last', 'exceptions', 'slot', 'changes', 'timing'],
];

/** Edits can leave an exception that says no more than its series does. */
export function effectiveExceptions(content: EventContent): Exception[] {
  return content.exceptions.flatMap(({ slot, changes }): Exception[] => {
    if (!changes) return [{ slot, changes }];
    const { timing } = occurrenceAt(content, slot, changes);
    const effective = changesFrom(content, slot, { ...content, ...changes, ...timing });
    return Object.keys(effective).length === 0 && hasSlot(recurrenceOf(content), slot)
      ? []
      : [{ slot, changes: effective }];
  });
}

export const contentHash = (content: EventContent): string =>
  hashSecret(JSON.stringify({ ...content, exceptions: effectiveExceptions(content) }, contentKeys));

export const checksum = (value: unknown): number => crc32(JSON.stringify(value, contentKeys));
