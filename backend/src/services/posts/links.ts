import type { PostContent } from '@porchlight/common/contracts/posts';
import type { Context } from '../../context';
import { HttpError, invalidField } from '../../lib/errors';
import type { posts } from '../../models/posts';
import { getEntry } from '../calendar/oneEntry';
import { dateOf, wallOf } from '../repeats/wallClock';
import type { Viewer } from '../sessions';

type LinkField = 'linkedEntryType' | 'linkedEntryId' | 'linkedOccurrenceStart';
export type StoredLink = Pick<typeof posts.$inferSelect, LinkField | 'link'>;
type WantedLink = Pick<PostContent, LinkField | 'zone'>;

export const noLink: StoredLink = {
  linkedEntryType: null,
  linkedEntryId: null,
  linkedOccurrenceStart: null,
  link: null,
};

/** One spelling for each occurrence: a date as it is, and an instant in UTC. */
export const occurrenceKey = (start: string): string =>
  start.includes('T') ? new Date(start).toISOString() : start;

export const dateIn = (zone: string | undefined, moment: Date | string): string =>
  dateOf(wallOf(new Date(moment).getTime(), zone ?? 'UTC'));

/** A link that an edit leaves out or repeats stays as it was published, even if its entry has gone. */
export function keepsLink(stored: StoredLink, wanted: WantedLink): boolean {
  const { linkedEntryType = stored.linkedEntryType, linkedEntryId = stored.linkedEntryId } = wanted;
  const occurrence = linkedEntryType === 'personal' && wanted.linkedOccurrenceStart;
  return (
    linkedEntryType === stored.linkedEntryType &&
    linkedEntryId === stored.linkedEntryId &&
    (!occurrence || occurrenceKey(occurrence) === stored.linkedOccurrenceStart)
  );
}

/** A post may link to a confirmed meetup of its own group, or to one of its author's personal events. */
export async function resolveLink(
  context: Context,
  viewer: Viewer,
  groupId: string,
  { linkedEntryType: kind, linkedEntryId: id, linkedOccurrenceStart, zone }: WantedLink,
): Promise<StoredLink> {
  if (!kind && !id && !linkedOccurrenceStart) return noLink;
  if (!kind || !id) {
    const missing = kind ? 'linkedEntryId' : 'linkedEntryType';
    throw invalidField(missing, 'required');
  }
  const name = { kind, id, occurrenceStart: linkedOccurrenceStart ?? undefined };
  const entry = await getEntry(context, viewer, name).catch((error: unknown) => {
    if (error instanceof HttpError && error.status === 404) return undefined;
    throw error;
  });
  if (!entry || (kind === 'meetup' && entry.groupId !== groupId)) throw new HttpError(400, 'entryGone');
  const date = entry.allDay ? entry.start : dateIn(zone ?? entry.zone, entry.start);
  return {
    linkedEntryType: kind,
    linkedEntryId: entry.id,
    linkedOccurrenceStart: entry.occurrenceStart,
    link: { title: entry.title, date },
  };
}
