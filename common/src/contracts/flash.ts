import { z } from 'zod';
import { DAY } from '../durations';
import { author } from './author';
import { endpoint } from './endpoint';
import { byId, id, instant } from './fields';
import { picture, storedMedia } from './media';
import { cursor, pageOf } from './paging';

export const flashLimits = { lifetime: DAY, pageSize: 30 } as const;

const flashPhoto = picture.extend({
  id,
  groupId: id,
  uploaderProfileId: id,
  commentCount: z.int(),
  createdAt: instant,
  expiresAt: instant,
  /** What lists are ordered by: `createdAt`, unless the upload gave its own. */
  sortAt: instant,
  /** Its uploader lets the other members copy it into their posts. */
  allowsPosts: z.boolean(),
});
export type FlashPhoto = z.infer<typeof flashPhoto>;

const usableFlashPhoto = flashPhoto.extend({ uploader: author });
export type UsableFlashPhoto = z.infer<typeof usableFlashPhoto>;

/** All that one profile has live in a group. */
const roll = z.object({ uploader: author, count: z.int(), lastSharedAt: instant });
export type Roll = z.infer<typeof roll>;

const gridPage = pageOf(flashPhoto).extend({ rolls: z.array(roll), serverTime: instant });
export type GridPage = z.infer<typeof gridPage>;

const quota = z.object({ used: z.int(), limit: z.int(), resetsAt: instant });
export type Quota = z.infer<typeof quota>;

export const flashApi = {
  list: endpoint({
    method: 'GET',
    path: '/flash-photos',
    summary: "List a group's live flash photos, or one profile's, newest first",
    query: z.object({ groupId: id, profileId: id.optional(), cursor }),
    response: pageOf(flashPhoto),
  }),
  grid: endpoint({
    method: 'GET',
    path: '/flash-photos/by-uploader',
    summary: "List a group's live flash photos by uploader, starting with whoever shared last",
    query: z.object({
      groupId: id,
      cursor,
      limit: z.coerce.number<number>().int().min(1).max(flashLimits.pageSize).optional(),
    }),
    response: gridPage,
  }),
  forPosts: endpoint({
    method: 'GET',
    path: '/flash-photos/for-posts',
    summary: "List the live flash photos that I may use in a group's posts, newest first",
    query: z.object({ groupId: id, cursor }),
    response: pageOf(usableFlashPhoto),
  }),
  quota: endpoint({
    method: 'GET',
    path: '/flash-photos/quota',
    summary: 'Tell how many flash photos I have shared this UTC month',
    response: quota,
  }),
  markSeen: endpoint({
    method: 'PUT',
    path: '/flash-photos/seen',
    summary: "Note that I have seen a group's flash photos up to a moment",
    body: z.object({ groupId: id, upTo: instant }),
  }),
  keep: endpoint({
    method: 'POST',
    path: '/flash-photos/:id/keep',
    summary: 'Copy a flash photo, my own or one that allows it, into an upload that a post can use',
    params: byId,
    body: z.object({ id: id.optional() }),
    response: storedMedia,
    status: 201,
  }),
  allowPosts: endpoint({
    method: 'PUT',
    path: '/flash-photos/:id/permission',
    summary: 'Say whether others may use my flash photo in their posts from now on',
    params: byId,
    body: flashPhoto.pick({ allowsPosts: true }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/flash-photos/:id',
    summary: "Remove a flash photo early, as its uploader or the group's owner",
    params: byId,
  }),
};
