import { z } from 'zod';
import { author } from './author';
import { endpoint } from './endpoint';
import { byId, day, id, instant, line, prose, zone } from './fields';
import { cursor, pageOf } from './paging';
import { postSummary } from './posts';
import { repeat } from './repeat';

export const pollLimits = {
  title: 80,
  place: 120,
  note: 2000,
  options: 10,
  shortestMin: 15,
  longestMin: 1440,
  longestDays: 30,
  /** How many coming occurrences of a repeating meetup exist. */
  occurrencesAhead: 3,
  repeatsPerGroup: 20,
  /** Unread messages are counted up to here. */
  unread: 100,
  meetupsPerPage: 200,
} as const;

export const answer = z.enum(['yes', 'maybe', 'no']);
export type Answer = z.infer<typeof answer>;

/** For whole days, `start` and `durationMin` run from midnight to midnight in the poll's zone. */
export const optionTime = z.object({
  start: instant,
  durationMin: z.int(),
  /** The first of `days` whole days, which are the same dates in every zone. */
  day: day.nullish(),
  days: z.int().nullish(),
});
export type OptionTime = z.infer<typeof optionTime>;

export const pollOption = optionTime.extend({
  id,
  place: z.string(),
  /** When it was added to a running poll, or moved so that everyone must answer again. */
  askedAt: instant.nullable(),
  counts: z.object({ yes: z.int(), maybe: z.int(), no: z.int() }),
  /** What each present member said, by user id. */
  answers: z.record(id, answer),
});
export type PollOption = z.infer<typeof pollOption>;

/** Weekly, fortnightly or monthly. The day and the hours come from the meetup. */
export const meetupRepeat = repeat
  .pick({ monthlyBy: true, until: true })
  .extend({ frequency: z.enum(['weekly', 'monthly']), interval: z.int().min(1).max(2).optional() });
export type MeetupRepeat = z.infer<typeof meetupRepeat>;

/** The part of a poll that is the same for every member. */
export const sharedPoll = z.object({
  id,
  groupId: id,
  creatorProfileId: id.nullable(),
  creator: author.nullable(),
  title: z.string(),
  note: z.string(),
  zone: z.string().nullable(),
  state: z.enum(['open', 'confirmed', 'cancelled']),
  /** Stays set when a confirmed meetup is cancelled. */
  confirmedOptionId: id.nullable(),
  deadline: instant.nullable(),
  createdAt: instant,
  /** Goes up by one with each vote or change. */
  version: z.int(),
  /** Goes up with each change, but not with answers. It is the SEQUENCE in calendar files. */
  revision: z.int(),
  /** Earliest first. A meetup that moves to another day leaves its votes behind, on a copy of its option. */
  options: z.array(pollOption),
  /** Who is going to a confirmed meetup, by user id. It starts from the votes on its option. */
  attendance: z.record(id, answer),
  /** When those who had not answered were last reminded. */
  remindedAt: instant.nullable(),
  /** How it repeats, until the repeat is ended. */
  repeat: meetupRepeat.nullable(),
  /** Of the first post about it that has one. */
  cover: postSummary.shape.cover,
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

const optionFields = z
  .object({
    start: instant,
    durationMin: z.int().min(pollLimits.shortestMin).max(pollLimits.longestMin),
    day: day.nullable(),
    days: z.int().min(1).max(pollLimits.longestDays).nullable(),
    place: line(0, pollLimits.place),
  })
  .partial();

/** Either `start` and `durationMin`, or `day` and `days`, which is 1 unless given. */
export const newOption = optionFields.extend({
  id: id.optional(),
  place: line(0, pollLimits.place).default(''),
});
export type NewOption = z.infer<typeof newOption>;

export const newPoll = z.object({
  id: id.optional(),
  groupId: id,
  title: line(1, pollLimits.title),
  note: prose(0, pollLimits.note).optional(),
  /** Options of whole days need it. */
  zone: zone.optional(),
  options: z.array(newOption).min(1).max(pollLimits.options),
  /** No later than the first option. */
  deadline: instant.nullish(),
  /** Sets the date without a vote. It takes one option, and someone who may confirm. */
  confirmed: z.boolean().optional(),
});
export type NewPoll = z.infer<typeof newPoll>;

const optionChanges = optionFields.extend({ id });
export type OptionChanges = z.infer<typeof optionChanges>;

export const pollChanges = z.object({
  title: newPoll.shape.title.optional(),
  note: newPoll.shape.note,
  /** For a poll that has none yet. */
  zone: newPoll.shape.zone,
  /** Null takes the deadline away. */
  deadline: newPoll.shape.deadline,
  /** Any member may send these alone, to suggest dates. */
  addOptions: z.array(newOption).max(pollLimits.options).optional(),
  /** A new time clears that option's votes, and a mended place keeps them. A meetup's new day clears its attendance. */
  changeOptions: z.array(optionChanges).max(pollLimits.options).optional(),
  removeOptions: z.array(id).max(pollLimits.options).optional(),
  /** The revision that the edit began from. Changing something that was changed since then gives 409. */
  revision: z.int().min(0).optional(),
  /** The same for each try of one edit, so that a try whose reply was lost is no conflict. */
  editId: z
    .string()
    .max(64)
    .regex(/^[\w-]+$/)
    .optional(),
});
export type PollChanges = z.infer<typeof pollChanges>;

export const newVote = z.object({
  optionId: id,
  answer,
  /** When the member chose, if the vote waited to be sent. It never replaces a later choice. */
  votedAt: instant.optional(),
  /** The option's time as the member saw it. An answer to a date that has moved gives 409. */
  seen: optionTime.optional(),
});
export type NewVote = z.infer<typeof newVote>;

export const newAttendance = z.object({
  answer,
  /** When the member chose, if the answer waited to be sent. It never replaces a later choice. */
  answeredAt: instant.optional(),
  seen: newVote.shape.seen,
});
export type NewAttendance = z.infer<typeof newAttendance>;

/** One option with its poll, as a calendar needs it. */
export const meetup = optionTime.extend({
  pollId: id,
  optionId: id,
  groupId: id,
  groupName: z.string(),
  title: z.string(),
  place: z.string(),
  note: z.string(),
  revision: z.int(),
  /** Whether I am going. Null for an open option. */
  myAnswer: answer.nullable(),
});
export type Meetup = z.infer<typeof meetup>;

const pollsQuery = z.object({
  groupId: id,
  cursor,
  /** `agenda` gives what needs me, then what is coming, each soonest first; then the rest, newest first. */
  order: z.enum(['newest', 'agenda']).optional(),
});
export type PollsQuery = z.infer<typeof pollsQuery>;

export const pollsApi = {
  create: endpoint({
    method: 'POST',
    path: '/polls',
    summary: 'Start a poll, or set a date without one',
    body: newPoll,
    response: poll,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/polls',
    summary: "A group's polls and meetups, newest first unless another order is asked for",
    query: pollsQuery,
    response: pageOf(poll),
  }),
  get: endpoint({ method: 'GET', path: '/polls/:id', summary: 'One poll', params: byId, response: poll }),
  update: endpoint({
    method: 'PATCH',
    path: '/polls/:id',
    summary: 'Change an open poll, or the title, notes, time or place of a confirmed meetup',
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
    body: z.object({ optionId: id, revision: pollChanges.shape.revision }),
    response: poll,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/polls/:id/cancel',
    summary: 'Call off a poll or a confirmed meetup',
    params: byId,
    response: poll,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/polls/:id',
    summary: "As its group's owner, delete an open or cancelled poll, with its votes and chat",
    params: byId,
  }),
  attend: endpoint({
    method: 'PUT',
    path: '/polls/:id/attendance',
    summary: 'Say whether I am going to a confirmed meetup',
    params: byId,
    body: newAttendance,
    response: poll,
  }),
  remind: endpoint({
    method: 'POST',
    path: '/polls/:id/remind',
    summary: 'Nudge those who have not answered a poll or a meetup, at most once a day',
    params: byId,
    response: poll,
  }),
  repeat: endpoint({
    method: 'PUT',
    path: '/polls/:id/repeat',
    summary: 'Repeat a confirmed meetup as it is now. Later occurrences follow it, or are called off',
    params: byId,
    body: z.object({ repeat: meetupRepeat, zone }),
    response: poll,
  }),
  endRepeat: endpoint({
    method: 'DELETE',
    path: '/polls/:id/repeat',
    summary: 'End a repeat, so that no coming occurrence follows this one',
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
