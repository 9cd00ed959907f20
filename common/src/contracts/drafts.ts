import { z } from 'zod';
import { endpoint } from './endpoint';
import { fieldError } from './errors';
import { byId, day, id, instant, isStorable } from './fields';
import { look } from './look';

/** `bytes` is for one draft. Android can write a larger entry, but cannot read it back. */
export const draftLimits = { perUser: 200, bytes: 2_000_000, photos: 1000 } as const;

/** What every app needs to list a draft. A draft may hold what a post may not, and fields of later releases. */
const listable = z.object({
  title: z.string(),
  body: z.object({ content: z.instanceof(Array) }),
  date: day,
  look,
});

function isListable(text: string): boolean {
  try {
    return isStorable(text) && z.validate(listable, JSON.parse(text));
  } catch {
    return false;
  }
}

/** The SHA-256 of a draft's `content`, in hex. */
const digest = z.string().regex(/^[0-9a-f]{64}$/);

const draftHead = z.object({
  id,
  groupId: id,
  digest,
  savedAt: instant,
  /** Its photos that the server lacks, for a device that has them to upload. */
  missingMediaIds: z.array(id),
});
export type DraftHead = z.infer<typeof draftHead>;

/** One that was published or discarded has no content, and the digest that it had last. */
const storedDraft = draftHead.extend({ content: z.string().nullable() });
export type StoredDraft = z.infer<typeof storedDraft>;

export const draftsApi = {
  list: endpoint({
    method: 'GET',
    path: '/drafts',
    summary: 'My drafts in all my groups, without their content',
    response: z.object({ items: z.array(draftHead) }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/drafts/:id',
    summary: 'One of my drafts, or the record that it has ended',
    params: byId,
    response: storedDraft,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/drafts/:id',
    summary: 'Store a new draft, or replace the version whose digest is `replaces`',
    params: byId,
    body: z.object({
      groupId: id,
      /** JSON, which is kept byte for byte, so that every device gets the same digest. */
      content: z.string().max(draftLimits.bytes, { abort: true }).refine(isListable, fieldError('badValue')),
      mediaIds: z.array(id).max(draftLimits.photos),
      savedAt: instant,
      replaces: digest.optional(),
    }),
    // Quoting JSON can double it.
    bodyLimit: 2.1 * draftLimits.bytes,
    response: draftHead,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/drafts/:id',
    summary: 'End a draft on all my devices, unless it has changed since this digest',
    params: byId,
    query: z.object({ digest }),
  }),
};
