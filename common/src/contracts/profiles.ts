import { z } from 'zod';
import { author } from './author';
import { endpoint } from './endpoint';
import { byId, id, line } from './fields';
import { pageOf } from './paging';

export const profileLimits = { perGroup: 10, nickname: 30 } as const;

/** One of my own profiles. */
export const profile = author.extend({
  groupId: id,
  avatarUrl: z.string().nullable(),
  /** The one that needs no premium. It cannot be removed. */
  isFirst: z.boolean(),
  isActive: z.boolean(),
  /** An extra profile while I have no premium. */
  isReadOnly: z.boolean(),
});
export type Profile = z.infer<typeof profile>;

export const profileFields = z.object({
  nickname: line(1, profileLimits.nickname),
  /** A photo that I uploaded to this group as an avatar. */
  avatarMediaId: id.nullable().optional(),
});
export type ProfileFields = z.infer<typeof profileFields>;

const newProfile = profileFields.extend({ id: id.optional(), groupId: id });
export type NewProfile = z.infer<typeof newProfile>;

export const profilesApi = {
  list: endpoint({
    method: 'GET',
    path: '/profiles',
    summary: 'All my profiles in a group on one page, oldest first',
    query: z.object({ groupId: id }),
    response: pageOf(profile),
  }),
  create: endpoint({
    method: 'POST',
    path: '/profiles',
    summary: 'Add a profile, with premium',
    body: newProfile,
    response: profile,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/profiles/:id',
    summary: "Change a profile's nickname or avatar",
    params: byId,
    body: profileFields.partial(),
    response: profile,
  }),
  activate: endpoint({
    method: 'POST',
    path: '/profiles/:id/activate',
    summary: 'Write as this profile from now on',
    params: byId,
    response: profile,
  }),
  reset: endpoint({
    method: 'POST',
    path: '/profiles/:id/reset',
    summary: "As its group's owner, remove a profile's avatar and give it a plain nickname",
    params: byId,
  }),
  retire: endpoint({
    method: 'DELETE',
    path: '/profiles/:id',
    summary: 'Remove an extra profile. What it wrote keeps its name',
    params: byId,
  }),
};
