import type { Parsed } from '@porchlight/common/contracts/endpoint';
import { id, instant } from '@porchlight/common/contracts/fields';
import {
  flashLimits,
  type flashApi,
  type FlashPhoto,
  type GridPage,
  type UsableFlashPhoto,
} from '@porchlight/common/contracts/flash';
import type { Page } from '@porchlight/common/contracts/paging';
import { and, count, desc, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { literal, prepared } from '../../database/sql';
import { AFTER_ALL, byTimeAndId, LOWEST_ID, readCursor, toPage } from '../../lib/paging';
import type { Serializable } from '../../lib/serializable';
import { photoComments } from '../../models/comments';
import { flashPhotos, listedAt } from '../../models/flash';
import { profiles } from '../../models/groups';
import { media } from '../../models/media';
import { inAccessibleGroup, listWithAccess, viewerValues } from '../access';
import { authorColumns } from '../authors';
import type { Viewer } from '../sessions';
import { isShown } from '../visibility';

const { pageSize } = flashLimits;
const { placeholder } = sql;

/** A photo's place in its roll, then the roll's place among the others. */
const gridKey = z.tuple([instant, id, instant, id]);

const sortAt = listedAt(flashPhotos).mapWith(flashPhotos.createdAt);

const photoColumns = {
  id: flashPhotos.id,
  groupId: flashPhotos.groupId,
  uploaderProfileId: flashPhotos.uploaderProfileId,
  mediaId: flashPhotos.mediaId,
  createdAt: flashPhotos.createdAt,
  expiresAt: flashPhotos.expiresAt,
  sortAt,
  allowsPosts: flashPhotos.allowsPosts,
  width: media.width,
  height: media.height,
  placeholder: media.placeholder,
  commentCount: sql<number>`(select count(*)::int from ${photoComments}
    where ${photoComments.flashPhotoId} = ${flashPhotos.id} and ${isShown(photoComments.profileId)})`,
};

const isLive = gt(flashPhotos.expiresAt, placeholder('now'));
const isPhotoShown = isShown(flashPhotos.uploaderProfileId);
const pastCursor = sql`(${sortAt}, ${flashPhotos.id}) < (${placeholder('before')}, ${placeholder('id')})`;
const newestFirst = sql`${sortAt} desc, ${flashPhotos.id} desc`;

const newestWhere = (name: string, condition?: SQL) =>
  prepared(name, (db) =>
    db
      .select(photoColumns)
      .from(flashPhotos)
      .innerJoin(media, eq(media.id, flashPhotos.mediaId))
      .where(and(inAccessibleGroup(flashPhotos.groupId), isLive, isPhotoShown, pastCursor, condition))
      .orderBy(newestFirst)
      .limit(pageSize + 1),
  );

const photosOfGroup = newestWhere('flash_of_group');
const photosOfProfile = newestWhere(
  'flash_of_profile',
  eq(flashPhotos.uploaderProfileId, placeholder('profileId')),
);

const photosForPosts = prepared('flash_for_posts', (db) => {
  const isUsable = or(flashPhotos.allowsPosts, eq(profiles.userId, placeholder('viewerId')));
  return db
    .select({ ...photoColumns, uploader: authorColumns })
    .from(flashPhotos)
    .innerJoin(media, eq(media.id, flashPhotos.mediaId))
    .innerJoin(profiles, eq(profiles.id, flashPhotos.uploaderProfileId))
    .where(and(inAccessibleGroup(flashPhotos.groupId), isLive, isPhotoShown, pastCursor, isUsable))
    .orderBy(newestFirst)
    .limit(pageSize + 1);
});

/** Counts profile by profile, which the index can do without reading the photos' rows. */
const rollsOfGroup = prepared('flash_rolls', (db) => {
  const live = db
    .select({
      count: count().as('count'),
      endsAt: sql`max(${flashPhotos.expiresAt})`.mapWith(flashPhotos.expiresAt).as('ends_at'),
    })
    .from(flashPhotos)
    .where(and(eq(flashPhotos.uploaderProfileId, profiles.id), isLive))
    .having(sql`count(*) > 0`)
    .as('live');
  return db
    .select({ uploader: authorColumns, count: live.count, endsAt: live.endsAt })
    .from(profiles)
    .crossJoinLateral(live)
    .where(and(inAccessibleGroup(profiles.groupId), isShown(profiles.id)))
    .orderBy(desc(live.endsAt), desc(profiles.id));
});

/** Reads at most a page of each roll, however long the rolls are. */
const photosOfRolls = prepared('flash_of_rolls', (db) => {
  const profileIds = sql`${placeholder('profileIds')}::uuid[]`;
  const most = literal(pageSize + 1);
  const onPage = sql`${flashPhotos.id} = any(array(
    select head.id from unnest(${profileIds}) with ordinality as roll (profile_id, place), lateral (
      select ${flashPhotos.id}, ${sortAt} as sort_at from ${flashPhotos}
      where ${flashPhotos.uploaderProfileId} = roll.profile_id and ${isLive}
        and (${sortAt}, ${flashPhotos.id}) < (
          case roll.profile_id when ${placeholder('profileId')} then ${placeholder('before')}::timestamptz
            else 'infinity' end,
          ${placeholder('id')})
      order by ${newestFirst} limit ${most}
    ) as head order by roll.place, head.sort_at desc, head.id desc limit ${most}))`;
  return db
    .select(photoColumns)
    .from(flashPhotos)
    .innerJoin(media, eq(media.id, flashPhotos.mediaId))
    .where(onPage)
    .orderBy(sql`array_position(${profileIds}, ${flashPhotos.uploaderProfileId})`, newestFirst);
});

export async function listFlashPhotos(
  context: Context,
  viewer: Viewer,
  { groupId, profileId, cursor }: Parsed<typeof flashApi.list>['query'],
): Promise<Page<Serializable<FlashPhoto>>> {
  const [before, lastId] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const query = profileId ? photosOfProfile : photosOfGroup;
  const rows = await listWithAccess(context, viewer, groupId, query, { profileId, before, id: lastId });
  return toPage(rows, pageSize, (last) => [last.sortAt, last.id]);
}

export async function listFlashForPosts(
  context: Context,
  viewer: Viewer,
  { groupId, cursor }: Parsed<typeof flashApi.forPosts>['query'],
): Promise<Page<Serializable<UsableFlashPhoto>>> {
  const [before, lastId] = readCursor(byTimeAndId, cursor) ?? AFTER_ALL;
  const rows = await listWithAccess(context, viewer, groupId, photosForPosts, { before, id: lastId });
  return toPage(rows, pageSize, (last) => [last.sortAt, last.id]);
}

export async function listFlashByUploader(
  context: Context,
  viewer: Viewer,
  { groupId, cursor, limit = pageSize }: Parsed<typeof flashApi.grid>['query'],
): Promise<Serializable<GridPage>> {
  const now = context.clock.now();
  const [before, lastId = LOWEST_ID, rollEndsAt, profileId = LOWEST_ID] = readCursor(gridKey, cursor) ?? [];
  const reached = rollEndsAt ? Date.parse(rollEndsAt) : Infinity;
  const ahead = (await listWithAccess(context, viewer, groupId, rollsOfGroup, { now }))
    .filter(({ uploader, endsAt }) => {
      const end = endsAt.getTime();
      return end < reached || (end === reached && uploader.id <= profileId);
    })
    // The first roll may be used up, and every other has a photo at least.
    .slice(0, pageSize + 2);
  const profileIds = ahead.map(({ uploader }) => uploader.id);
  const rows = await photosOfRolls(context.db).execute({
    profileIds,
    profileId,
    before,
    id: lastId,
    now,
    ...viewerValues(viewer),
  });
  const page = toPage(rows, limit, (last) => [
    last.sortAt,
    last.id,
    ahead[profileIds.indexOf(last.uploaderProfileId)]?.endsAt ?? last.expiresAt,
    last.uploaderProfileId,
  ]);
  return {
    ...page,
    rolls: ahead.map((roll) => ({
      uploader: roll.uploader,
      count: roll.count,
      lastSharedAt: new Date(roll.endsAt.getTime() - flashLimits.lifetime),
    })),
    serverTime: now,
  };
}
