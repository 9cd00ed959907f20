import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, instant } from './fields';
import { group } from './groups';
import { cursor, pageOf } from './paging';

export const DELETED_GROUP_DAYS = 30;

const deletedGroup = group.pick({ id: true, name: true, colour: true }).extend({
  /** When it is erased for good. */
  purgeAt: instant,
});
export type DeletedGroup = z.infer<typeof deletedGroup>;

export const deletedGroupsApi = {
  list: endpoint({
    method: 'GET',
    path: '/deleted-groups',
    summary: 'The groups that I deleted and can still bring back, newest first',
    query: z.object({ cursor }),
    response: pageOf(deletedGroup),
  }),
  status: endpoint({
    method: 'GET',
    path: '/deleted-groups/:id/status',
    summary: 'Whether a group was deleted while I was in it',
    params: byId,
    response: z.object({ deleted: z.boolean() }),
  }),
  restore: endpoint({
    method: 'POST',
    path: '/deleted-groups/:id/restore',
    summary: 'Bring back a group that I deleted, with its members',
    params: byId,
    response: group,
  }),
  erase: endpoint({
    method: 'DELETE',
    path: '/deleted-groups/:id',
    summary: 'Erase a group that I deleted, for good',
    params: byId,
  }),
};
