import { z } from 'zod';
import { author } from './author';
import { endpoint } from './endpoint';
import { byId, id, instant } from './fields';
import { group, role } from './groups';
import { pageOf } from './paging';

export const member = z.object({ userId: id, role, profile: author, joinedAt: instant });
export type Member = z.infer<typeof member>;

export const membersApi = {
  list: endpoint({
    method: 'GET',
    path: '/groups/:id/members',
    summary: "All of a group's members on one page, in the order they joined",
    params: byId,
    response: pageOf(member),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Leave a group, or remove a member from mine, which also changes its invite code',
    params: z.object({ id, userId: id }),
  }),
  makeOwner: endpoint({
    method: 'PUT',
    path: '/groups/:id/owner',
    worksOnce: true,
    summary: 'Hand my group over to another member',
    params: byId,
    body: z.object({ userId: id }),
    response: group,
  }),
};
