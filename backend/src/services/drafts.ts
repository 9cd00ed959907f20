import { createHash } from 'node:crypto';
import {
  draftLimits,
  type DraftHead,
  type draftsApi,
  type StoredDraft,
} from '@porchlight/common/contracts/drafts';
import type { Parsed } from '@porchlight/common/contracts/endpoint';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, type RowOf } from '../database/sql';
import { found, HttpError } from '../lib/errors';
import type { Serializable } from '../lib/serializable';
import { drafts, isLiveDraft } from '../models/drafts';
import { memberships } from '../models/groups';
import { media } from '../models/media';
import { lockUser, requireAccess } from './access';
import { announceChange } from './announce';
import { keepDraftPhotos } from './posts/photos';
import { lockMembership } from './groups/membership';
import type { Viewer } from './sessions';

// Nested, because Drizzle drops table names from the top level of a one-table selection.
const missing = sql`select wanted from unnest(${drafts.mediaIds}) as wanted where not exists (
  select from ${media} where ${media.id} = wanted and ${media.uploaderId} = ${drafts.userId})`;

const headColumns = {
  id: drafts.id,
  groupId: drafts.groupId,
  digest: drafts.digest,
  savedAt: drafts.savedAt,
  missingMediaIds: sql<string[]>`to_json(array(${missing}))`,
};

const writerIsMember = and(eq(memberships.groupId, drafts.groupId), eq(memberships.userId, drafts.userId));
const isMine = eq(drafts.userId, sql.placeholder('userId'));

const draftsOfUser = prepared('drafts_of_user', (db) =>
  db
    .select(headColumns)
    .from(drafts)
    .innerJoin(memberships, writerIsMember)
    .where(and(isMine, isLiveDraft))
    .orderBy(desc(drafts.savedAt)),
);

const draftById = prepared('draft_by_id', (db) =>
  db
    .select({ ...headColumns, content: drafts.content })
    .from(drafts)
    .innerJoin(memberships, writerIsMember)
    .where(and(isMine, eq(drafts.id, sql.placeholder('id')))),
);

export async function listDrafts(
  { db }: Context,
  viewer: Viewer,
): Promise<{ items: RowOf<typeof draftsOfUser>[] }> {
  return { items: await draftsOfUser(db).execute({ userId: viewer.id }) };
}

export async function getDraft(
  { db }: Context,
  viewer: Viewer,
  id: string,
): Promise<Serializable<StoredDraft>> {
  return found((await draftById(db).execute({ id, userId: viewer.id }))[0]);
}

const stateColumns = {
  userId: drafts.userId,
  groupId: drafts.groupId,
  digest: drafts.digest,
  mediaIds: drafts.mediaIds,
  isLive: sql<boolean>`(${isLiveDraft})`,
};

/** It replaces only the version that its sender knew of, so no device writes over another. A repeat changes nothing. */
export async function saveDraft(
  context: Context,
  viewer: Viewer,
  id: string,
  { groupId, content, mediaIds, savedAt, replaces }: Parsed<typeof draftsApi.save>['body'],
): Promise<Serializable<DraftHead>> {
  await requireAccess(context, viewer, { groupId });
  const userId = viewer.id;
  const digest = createHash('sha256').update(content).digest('hex');
  const version = { content, digest, mediaIds, savedAt: new Date(savedAt) };
  return context.db.transaction(async (tx) => {
    await lockUser(tx, userId);
    // Leaving deletes a member's drafts, so a write either ends before that or is refused.
    await lockMembership(tx, groupId, userId, 'key share');
    const [stored] = await tx.select(stateColumns).from(drafts).where(eq(drafts.id, id));
    if (!stored) {
      const limit = draftLimits.perUser;
      if ((await tx.$count(drafts, and(eq(drafts.userId, userId), isLiveDraft))) >= limit)
        throw new HttpError(409, 'tooManyDrafts', { limit });
    } else if (stored.userId !== userId || stored.groupId !== groupId) throw new HttpError(409, 'idTaken');
    else if (!stored.isLive || ![replaces, digest].includes(stored.digest))
      throw new HttpError(409, 'draftChanged');

    const [head] = await (stored
      ? tx.update(drafts).set(version).where(eq(drafts.id, id)).returning(headColumns)
      : tx
          .insert(drafts)
          .values({ id, userId, groupId, ...version })
          .onConflictDoNothing()
          .returning(headColumns));
    if (!head) throw new HttpError(409, 'idTaken');
    await announceChange(tx, { userId }, 'drafts');
    return head;
  });
}

export async function removeDraft(
  { db, clock }: Context,
  { id: userId }: Viewer,
  id: string,
  digest: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const isOwn = and(eq(drafts.id, id), eq(drafts.userId, userId));
    const stored = found((await tx.select(stateColumns).from(drafts).where(isOwn))[0]);
    await lockMembership(tx, stored.groupId, userId, 'key share');
    if (!stored.isLive) return;
    if (stored.digest !== digest) throw new HttpError(409, 'draftChanged');
    await tx.update(drafts).set({ content: null, mediaIds: [] }).where(isOwn);
    await keepDraftPhotos(tx, userId, stored.mediaIds, clock.now());
    await announceChange(tx, { userId }, 'drafts');
  });
}
