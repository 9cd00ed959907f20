import { colord } from 'colord';
import { z } from 'zod';
import { codeIn, INVITE_CODE_LENGTH, inviteCodeIn } from '../rules/links';
import { author } from './author';
import { endpoint } from './endpoint';
import { fieldError } from './errors';
import { byId, day, hexColour, id, instant, line } from './fields';
import { picture } from './media';
import { cursor, pageOf } from './paging';
import { photoCropping } from './postBody';
import { postPreview } from './posts';

export const groupLimits = {
  groupsPerUser: 500,
  membersPerGroup: 250,
  groupsPerPage: 50,
  /** Each section's unread count stops here, and looks back over this many posts and polls. */
  unread: 50,
} as const;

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

function nearestCover(colour: string): string {
  const wanted = colord(colour).toRgb();
  const distanceTo = (cover: string): number => {
    const { r, g, b } = colord(cover).toRgb();
    return Math.hypot(r - wanted.r, g - wanted.g, b - wanted.b);
  };
  return coverColours.reduce((best, cover) => (distanceTo(cover) < distanceTo(best) ? cover : best));
}

export const role = z.enum(['owner', 'member']);

export const group = z.object({
  id,
  name: z.string(),
  ownerId: id,
  inviteCode: z.string(),
  colour: hexColour,
  createdAt: instant,
  /** Members may confirm, change and cancel the meetups that they start. */
  membersSettle: z.boolean(),
  role,
  memberCount: z.int(),
  /** The profile that my writing carries here. */
  activeProfile: author,
});
export type Group = z.infer<typeof group>;

/** A group with what its card shows. */
export const groupSummary = group.extend({
  joinedAt: instant,
  /** The first few members. */
  faces: z.array(author),
  /** Posts, polls, messages and flash photos by others, since I joined, that I have not seen. */
  unread: z.object({ meetups: z.int(), flash: z.int(), blog: z.int() }),
  /** The next confirmed meetup that has not ended. */
  nextMeetup: z
    .object({
      pollId: id,
      title: z.string(),
      start: instant,
      end: instant,
      day: day.nullish(),
      days: z.int().nullish(),
    })
    .nullable(),
  /** Open polls that wait for my vote, those that close soonest first. */
  needsVote: z.array(z.object({ pollId: id, title: z.string(), deadline: instant.nullable() })),
  /** Coming meetups that I have not said I am going to or not, soonest first. */
  needsAnswer: z.array(z.object({ pollId: id, title: z.string(), start: instant, day: day.nullable() })),
  /** The first few of friends' birthdays in the two weeks from `today`. */
  birthdays: z.array(z.object({ userId: id, name: z.string(), day })),
  /** Live flash photos, and when the first of them goes. */
  flash: z.object({ count: z.int(), expiresAt: instant }).nullable(),
  lastPostAt: instant.nullable(),
  lastMetAt: instant.nullable(),
  /** That meetup's first date, if it took whole days. */
  lastMetDay: day.nullable(),
  /** Up to three, from the latest posts. */
  photos: z.array(picture.extend({ ...photoCropping.shape, cornerRadius: z.int().optional() })),
  /** A post from about `today` in an earlier year. A fuller, better-loved one has a higher `score`. */
  memory: z.object({ yearsAgo: z.int(), score: z.int(), post: postPreview }).nullable(),
});
export type GroupSummary = z.infer<typeof groupSummary>;

export const newGroup = z.object({
  id: id.optional(),
  name: line(1, 40),
  colour: hexColour
    .overwrite(nearestCover)
    .describe(`Stands for the nearest of ${coverColours.join(', ')}`)
    .optional(),
  membersSettle: z.boolean().optional(),
});
export type NewGroup = z.infer<typeof newGroup>;

const groupChanges = newGroup.omit({ id: true }).partial();
export type GroupChanges = z.infer<typeof groupChanges>;

// In capitals, so that no word beside it passes for one.
const inviteCodeShape = /\b(?!CODE )[A-Z\d]{4}(?:[ \p{Pd}]?[A-Z\d]{4})+\b/gu;

/** As it is typed, or pasted with its link and the message around it. */
export const inviteCode = z
  .string()
  .max(1000, { abort: true })
  .overwrite((typed) => inviteCodeIn(typed) ?? codeIn(typed, inviteCodeShape))
  .regex(new RegExp(`^[A-Z\\d]{${INVITE_CODE_LENGTH}}$`), fieldError('badInviteCode', INVITE_CODE_LENGTH));

export const invite = z.object({ inviteCode });

const invitePreview = group.pick({ id: true, name: true, colour: true, memberCount: true }).extend({
  ownerName: z.string(),
  isMember: z.boolean(),
});
export type InvitePreview = z.infer<typeof invitePreview>;

export const groupsApi = {
  list: endpoint({
    method: 'GET',
    path: '/groups',
    summary: 'My groups, in the order I joined them',
    query: z.object({ cursor, today: day.optional() }),
    response: pageOf(groupSummary),
  }),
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
    body: invite,
    response: group,
  }),
  previewInvite: endpoint({
    method: 'POST',
    path: '/groups/join/preview',
    summary: 'See what an invite code leads to, without joining',
    body: invite,
    response: invitePreview,
  }),
  nameInvite: endpoint({
    method: 'POST',
    path: '/groups/join/name',
    summary: 'The name of the group that an invite code leads to, before signing in',
    open: true,
    body: invite,
    response: group.pick({ name: true, colour: true }),
  }),
  resetInvite: endpoint({
    method: 'POST',
    path: '/groups/:id/reset-invite',
    summary: "Replace my group's invite code",
    params: byId,
    response: group,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Rename or recolour my group',
    params: byId,
    body: groupChanges,
    response: group,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/groups/:id',
    summary: 'Delete my group. I can bring it back for 30 days',
    params: byId,
  }),
};
