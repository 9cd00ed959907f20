import type { EventFields, Scope } from '@porchlight/common/contracts/events';

// Times are epoch milliseconds. A wall time is what a zone's clocks read, counted as though it were UTC.
// A slot is the wall time at which a series starts one of its occurrences.

export type Details = Pick<EventFields, 'title' | 'place' | 'note' | 'busy' | 'reminderMin'>;

/** Two instants, or the UTC midnights of two dates. */
export interface Timing {
  allDay: boolean;
  start: number;
  end: number;
}

export interface Recurrence {
  /** An RRULE without COUNT or UNTIL. Empty when only exceptions add to the first slot. */
  rule: string;
  /** UTC for an all-day series. */
  zone: string;
  first: number;
  /** On the wall clock, so that a night shift keeps its hours when the clocks change. */
  length: number;
  /** No slot comes after this wall time. A count is turned into it on saving, so that reading never counts. */
  last: number | null;
  count: number | null;
}

/** How one occurrence differs from its series. */
export type Changes = Partial<Details> & { timing?: Timing };

/** Null changes delete the occurrence. At a slot that the rule lacks, changes add one. */
export interface Exception {
  slot: number;
  changes: Changes | null;
}

export interface EventContent extends Details, Timing {
  zone: string;
  recurrence: Recurrence | null;
  exceptions: Exception[];
}

/** How far an edit moved each slot: by a time for each weekday from Sunday on, or to another month's slot. */
export type Shift = { byWeekday: number[] } | { months: number };

/**
 * An edit that renamed occurrences, which are now in event `toId`.
 * One stored by release 1.1 knows only where the edited occurrence went.
 */
export type Move = { before: Recurrence; after: Recurrence; toId: string } & (
  { id: string; shift: Shift } | { fromSlot: number; toSlot: number }
);

export interface StoredEvent extends EventContent {
  id: string;
  userId: string;
  /** Its identity in .ics files. */
  uid: string;
  /** Shared by the parts of a series that was split. */
  familyId: string | null;
  importId: string | null;
  /** The latest few, so that a draft or an open page can still find an occurrence by its old name. */
  moves: Move[];
  /** When its owner last changed it, so that an import can tell an older version from a newer one. */
  editedAt: number | null;
}

/** Orders the versions of one event: its SEQUENCE, and then its LAST-MODIFIED or DTSTAMP. */
export interface Revision {
  sequence: number;
  modifiedAt?: number;
}

/** An event as one file gave it. Texts are kept as checksums, since this outlives the event. */
export interface FileVersion extends Revision {
  /** Of each detail, the schedule, and each exception by its slot. */
  fields: Record<string, number | undefined>;
  /** By the instant that names each. */
  overrides?: Record<string, Revision>;
  start?: number;
  repeats: boolean;
  isCancelled: boolean;
  /** Porchlight wrote the file. */
  isExport: boolean;
  hasLastModified: boolean;
  producer: number;
  calendar?: number;
  organizer?: number;
}

export interface Deletion {
  scope: Scope;
  slot: number;
  /** With only the exceptions that the deletion took. */
  before: StoredEvent;
  /** The other parts of a split series that went with it, whole. */
  otherParts?: StoredEvent[];
}

/** A post, and the occurrence that it is about. */
export interface PostLink {
  postId: string;
  groupId: string;
  eventId: string | null;
  occurrenceStart: string | null;
}

export interface Edit {
  /** The events that it replaced or removed. */
  before: StoredEvent[];
  linksBefore: PostLink[];
  /** The events that it saved. */
  savedIds: string[];
  /** Of those and the rest of their series as the edit left them, so that an undo overwrites nothing newer. */
  fingerprint: string;
}
