import type { Group } from '../contracts/groups';
import type { Answer, OptionTime, PollOption, SharedPoll } from '../contracts/polls';
import { DAY, MINUTE } from '../durations';

type Slot = OptionTime & { place: string };

/** How long after a reminder the next may be sent. */
export const REMINDER_GAP = DAY;

export const hasEnded = (
  { start, durationMin }: Pick<OptionTime, 'start' | 'durationMin'>,
  now: number,
): boolean => Date.parse(start) + durationMin * MINUTE <= now;

/** An occurrence of a repeat asks for an answer only this long before it. */
export const REPEAT_NOTICE = 7 * DAY;

export const hasPassed = (moment: string | null | undefined, now: number): boolean =>
  !!moment && Date.parse(moment) <= now;

/** When an option can no longer be chosen: at its start or, for whole days, once the first is over. */
export const passesAt = ({ start, day }: Pick<OptionTime, 'start' | 'day'>): number =>
  Date.parse(start) + (day ? DAY : 0);

export const isPast = (option: OptionTime, now: number): boolean => passesAt(option) <= now;

export const comingOptions = <Option extends OptionTime>(options: Option[], now: number): Option[] =>
  options.filter((option) => !isPast(option, now));

/** Its start. A whole day that has begun leaves what remains of it. */
export const latestDeadlineFor = (option: OptionTime, now: number): number =>
  hasPassed(option.start, now) ? passesAt(option) : Date.parse(option.start);

/** Whether voting would still be going on when this option comes. */
export const isBeforeDeadline = (
  option: OptionTime,
  deadline: string | null | undefined,
  now: number,
): boolean => !!deadline && latestDeadlineFor(option, now) < Date.parse(deadline);

export const takesVotes = ({ state, deadline }: SharedPoll, now: number): boolean =>
  state === 'open' && !hasPassed(deadline, now);

/** Whether a member may confirm, change or cancel a meetup. */
export const maySettle = (
  { role, membersSettle }: Pick<Group, 'role' | 'membersSettle'>,
  isCreator: boolean,
): boolean => role === 'owner' || (membersSettle && isCreator);

const timeKeyOf = ({ start, durationMin, day, days }: OptionTime): string =>
  day ? `${day} ${days}` : `${Date.parse(start)} ${durationMin}`;

export const isSameTime = (one: OptionTime, other: OptionTime): boolean =>
  timeKeyOf(one) === timeKeyOf(other);

const identityOf = (option: Slot): string => `${timeKeyOf(option)} ${option.place.trim().toLowerCase()}`;

/** What is wrong, if anything, with each option that is being added. */
export function optionErrors(
  added: Slot[],
  existing: Slot[],
  now: number,
): ('timePassed' | 'optionRepeated' | undefined)[] {
  const seen = new Set(existing.map(identityOf));
  return added.map((option) => {
    if (isPast(option, now)) return 'timePassed';
    if (seen.has(identityOf(option))) return 'optionRepeated';
    seen.add(identityOf(option));
    return undefined;
  });
}

const bySupport = ({ counts: a }: PollOption, { counts: b }: PollOption): number =>
  b.yes - a.yes || b.maybe - a.maybe || a.no - b.no;

/** Most yeses, then most maybes, then fewest noes. Several may tie; none that is past or suits nobody leads. */
export function leadingOptions(all: PollOption[], now: number): PollOption[] {
  const options = comingOptions(all, now);
  const [best] = options.filter(({ counts }) => counts.yes + counts.maybe > 0).sort(bySupport);
  return best ? options.filter((option) => bySupport(option, best) === 0) : [];
}

export const confirmedOption = ({ options, confirmedOptionId }: SharedPoll): PollOption | undefined =>
  options.find(({ id }) => id === confirmedOptionId);

/** Those who have answered a coming option, and each one that was added or moved since the poll began. */
export function voterIds({ options }: SharedPoll, now: number): Set<string> {
  const coming = comingOptions(options, now);
  const answered = coming.flatMap(({ answers }) => Object.keys(answers));
  return new Set(answered.filter((id) => coming.every(({ askedAt, answers }) => !askedAt || answers[id])));
}

/** Where a poll stands in a member's agenda: its section, and its place there, lowest first. */
export function agendaPosition(
  poll: SharedPoll,
  group: Pick<Group, 'role' | 'membersSettle'>,
  userId: string,
  now: number,
): { section: 'needsMe' | 'coming' | 'rest'; order: number } {
  const chosen = confirmedOption(poll);
  const next = chosen ?? comingOptions(poll.options, now)[0];
  const start = Date.parse(next?.start ?? poll.createdAt);
  if (!next || poll.state === 'cancelled' || hasEnded(next, now))
    return { section: 'rest', order: -Date.parse(chosen?.start ?? poll.createdAt) };
  const needsMe = chosen
    ? !poll.attendance[userId] && !isPast(chosen, now) && (!poll.repeat || start - now < REPEAT_NOTICE)
    : takesVotes(poll, now)
      ? !voterIds(poll, now).has(userId)
      : maySettle(group, poll.creator?.userId === userId);
  return { section: needsMe ? 'needsMe' : 'coming', order: start };
}

export const withAttendance = <Attended extends SharedPoll>(
  poll: Attended,
  { userId, answer }: { userId: string; answer: Answer },
): Attended => ({ ...poll, attendance: { ...poll.attendance, [userId]: answer } });

/** The poll with one person's answer to one option put in. */
export function withVote<Voted extends SharedPoll>(
  poll: Voted,
  { optionId, userId, answer }: { optionId: string; userId: string; answer: keyof PollOption['counts'] },
): Voted {
  const options = poll.options.map((option) => {
    const before = option.answers[userId];
    if (option.id !== optionId || before === answer) return option;
    const counts = { ...option.counts, [answer]: option.counts[answer] + 1 };
    if (before) counts[before] -= 1;
    return { ...option, counts, answers: { ...option.answers, [userId]: answer } };
  });
  return { ...poll, options };
}
