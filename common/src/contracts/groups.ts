import { z } from 'zod';
import { author } from './author';
import { endpoint } from './endpoint';
import { byId, hexColour, id, instant, line } from './fields';

/** Each carries white text at AA contrast. */
export const coverColours = [
  '#0B7285',
  '#7B3FB5',
  '#C2255C',
  '#2B7A3D',
  '#B25400',
  '#2F5BC4',
  '#B3261E',
  '#6B6400',
] as const;

export const personalColour = '#52606D';

export const group = z.object({
  id,
  name: z.string(),
  ownerId: id,
  inviteCode: z.string(),
  colour: hexColour,
  createdAt: instant,
  role: z.enum(['owner', 'member']),
  memberCount: z.int(),
  /** The profile that my writing carries here. */
  activeProfile: author,
});
export type Group = z.infer<typeof group>;

export const newGroup = z.object({
  id: id.optional(),
  name: line(1, 40),
  colour: hexColour.pipe(z.enum(coverColours)).optional(),
});
export type NewGroup = z.infer<typeof newGroup>;

export const groupsApi = {
  create: endpoint({
    method: 'POST',
    path: '/groups',
    summary: 'Create a group',
    body: newGroup,
    response: group,
    status: 201,
  }),
  get: endpoint({ method: 'GET', path: '/groups/:id', summary: 'One group', params: byId, response: group }),
  join: endpoint({
    method: 'POST',
    path: '/groups/join',
    summary: 'Join by invite code',
    body: z.object({ inviteCode: line(1, 8) }),
    response: group,
  }),
};
