import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { and, eq, inArray, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { groups, memberships } from '../../models/groups';
import { media } from '../../models/media';
import { reports } from '../../models/safety';
import { users } from '../../models/users';
import { deleteAccount } from '../accountDeletion';
import { photoFileName } from '../exports/zip';
import { deleteGroup } from '../groups/deletion';
import { makeOwner } from '../groups/members';
import { openPhotoFile } from '../media/files';
import { isInUse } from '../media/sweep';
import { actingAs, signOut } from '../sessions';
import type { Report } from './operator';
import { findSubject, subjectRules } from './subjects';

/** Closes every open report of the same thing. */
export async function closeReports({ db, clock }: Context, { kind, subjectId }: Report): Promise<void> {
  await db
    .update(reports)
    .set({ closedAt: clock.now(), mailAt: null })
    .where(and(eq(reports.subjectId, subjectId), eq(reports.kind, kind), isNull(reports.closedAt)));
}

/** Writes the photos of what was reported to a folder, and gives their paths. */
export async function savePhotos(context: Context, report: Report, folder: string): Promise<string[]> {
  const mediaIds = (await findSubject(context, report.kind, report.subjectId))?.mediaIds ?? [];
  const paths: string[] = [];
  await mkdir(folder, { recursive: true });
  for (const photo of await context.db.select().from(media).where(inArray(media.id, mediaIds))) {
    const path = join(folder, photoFileName(`report-${report.number}-${paths.length + 1}`, photo));
    await writeFile(path, await openPhotoFile(context, photo, 'full'), { mode: 0o600 });
    paths.push(path);
  }
  return paths;
}

/** Goes the way of the group's owner, so that open apps, search and notifications all follow. */
export async function removeReported(
  context: Context,
  report: Report,
): Promise<'removed' | 'gone' | 'groupDeleted'> {
  const { kind, subjectId } = report;
  const subject = await findSubject(context, kind, subjectId);
  if (subject) {
    const [owner] = await context.db
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(and(eq(memberships.groupId, subject.groupId), eq(memberships.role, 'owner')));
    if (!owner) return 'groupDeleted';
    await subjectRules[kind].remove(context, await actingAs(context, owner.userId), subjectId);
    // A deleted post's photos would otherwise stay with their uploader for 30 days.
    await context.db.delete(media).where(and(inArray(media.id, subject.mediaIds), sql`not (${isInUse})`));
  }
  await closeReports(context, report);
  return subject ? 'removed' : 'gone';
}

export async function setSuspended(context: Context, userId: string, isSuspended: boolean): Promise<void> {
  const suspendedAt = isSuspended ? context.clock.now() : null;
  await context.db.update(users).set({ suspendedAt }).where(eq(users.id, userId));
  if (isSuspended) await signOut(context, await actingAs(context, userId), 'everywhere');
}

/** For someone who cannot sign in. Each group of theirs passes to its longest-standing member, or is deleted. */
export async function deleteAccountOf(
  context: Context,
  userId: string,
  posts: 'keep' | 'delete',
): Promise<void> {
  const { db } = context;
  const viewer = await actingAs(context, userId);
  const owned = await db
    .select({ id: groups.id })
    .from(groups)
    .where(and(eq(groups.ownerId, userId), isNull(groups.purgeAt)));
  for (const { id: groupId } of owned) {
    const [heir] = await db
      .select({ id: users.id })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(and(eq(memberships.groupId, groupId), ne(users.id, userId)))
      .orderBy(isNotNull(users.suspendedAt), memberships.joinedAt)
      .limit(1);
    await (heir ? makeOwner(context, viewer, groupId, heir.id) : deleteGroup(context, viewer, groupId));
  }
  await deleteAccount(context, viewer, { posts });
}
