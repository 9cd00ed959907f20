import { z } from 'zod';
import { author } from './author';
import { endpoint } from './endpoint';
import { byId, id, instant, line } from './fields';
import { cursor, pageOf } from './paging';

export const pollLimits = {
  title: 80,
  place: 120,
  options: 10,
  shortestMin: 15,
  longestMin: 1440,
  /** Unread messages are counted up to here. */
  unread: 100,
  meetupsPerPage: 200,
} as const;

export const answer = z.enum(['yes', 'maybe', 'no']);
export type Answer = z.infer<typeof answer>;

export const pollOption = z.object({
  id,
  start: instant,
  durationMin: z.int(),
  place: z.string(),
  counts: z.object({ yes: z.int(), maybe: z.int(), no: z.int() }),
  /** What each present member said, by user id. */
  answers: z.record(id, answer),
});
export type PollOption = z.infer<typeof pollOption>;

/** The part of a poll that is the same for every member. */
export const sharedPoll = z.object({
  id,
  groupId: id,
  creatorProfileId: id.nullable(),
  creator: author.nullable(),
  title: z.string(),
  state: z.enum(['open', 'confirmed', 'cancelled']),
  /** Stays set when a confirmed meetup is cancelled. */
  confirmedOptionId: id.nullable(),
  deadline: instant.nullable(),
  createdAt: instant,
  /** Goes up by one with each vote or change. */
  version: z.int(),
  /** Earliest first. */
  options: z.array(pollOption),
});
export type SharedPoll = z.infer<typeof sharedPoll>;

export const poll = sharedPoll.extend({
  /** The `sequence` of the last message that I read; null until I open the poll. */
  readUpTo: z.int().nullable(),
  unreadCount: z.int(),
  /** The `sequence` of the newest message, or 0. */
  lastSequence: z.int(),
});
export type Poll = z.infer<typeof poll>;

export const newOption = z.object({
  id: id.optional(),
  start: instant,
  durationMin: z.int().min(pollLimits.shortestMin).max(pollLimits.longestMin),
  place: line(0, pollLimits.place).default(''),
});
export type NewOption = z.infer<typeof newOption>;

export const newPoll = z.object({
  id: id.optional(),
  groupId: id,
  title: line(1, pollLimits.title),
  options: z.array(newOption).min(1).max(pollLimits.options),
  deadline: instant.nullish(),
});
export type NewPoll = z.infer<typeof newPoll>;

const optionChanges = newOption
  .extend({ place: line(0, pollLimits.place) })
  .partial()
  .extend({ id });

export const pollChanges = z.object({
  title: newPoll.shape.title.optional(),
  /** Null takes the deadline away. */
  deadline: newPoll.shape.deadline,
  addOptions: z.array(newOption).max(pollLimits.options).optional(),
  /** A new time clears that option's votes, and a mended place keeps them. */
  changeOptions: z.array(optionChanges).max(pollLimits.options).optional(),
  removeOptions: z.array(id).max(pollLimits.options).optional(),
});
export type PollChanges = z.infer<typeof pollChanges>;

export const newVote = z.object({
  optionId: id,
  answer,
  /** When the member chose, if the vote waited to be sent. It never replaces a later choice. */
  votedAt: instant.optional(),
});
export type NewVote = z.infer<typeof newVote>;

/** One option with its poll, as a calendar needs it. */
export const meetup = z.object({
  pollId: id,
  optionId: id,
  groupId: id,
  groupName: z.string(),
  title: z.string(),
  start: instant,
  durationMin: z.int(),
  place: z.string(),
});
export type Meetup = z.infer<typeof meetup>;

export const pollsApi = {
  create: endpoint({
    method: 'POST',
    path: '/polls',
    summary: 'Start a poll',
    body: newPoll,
    response: poll,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/polls',
    summary: "A group's polls and meetups, newest first",
    query: z.object({ groupId: id, cursor }),
    response: pageOf(poll),
  }),
  get: endpoint({ method: 'GET', path: '/polls/:id', summary: 'One poll', params: byId, response: poll }),
  update: endpoint({
    method: 'PATCH',
    path: '/polls/:id',
    summary: "Change an open poll's title, options or deadline",
    params: byId,
    body: pollChanges,
    response: poll,
  }),
  vote: endpoint({
    method: 'PUT',
    path: '/polls/:id/vote',
    summary: 'Answer one option',
    params: byId,
    body: newVote,
    response: poll,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/polls/:id/confirm',
    summary: 'Settle an open poll on one option',
    params: byId,
    body: z.object({ optionId: id }),
    response: poll,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/polls/:id/cancel',
    summary: 'Call off a poll or a confirmed meetup',
    params: byId,
    response: poll,
  }),
  meetups: endpoint({
    method: 'GET',
    path: '/meetups',
    summary: 'The confirmed meetups of all my groups, past ones too, earliest first',
    query: z.object({ cursor }),
    response: pageOf(meetup),
  }),
  openOptions: endpoint({
    method: 'GET',
    path: '/open-options',
    summary: 'The coming options of the open polls in all my groups, earliest first',
    query: z.object({ cursor }),
    response: pageOf(meetup),
  }),
};
