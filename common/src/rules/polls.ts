import type { NewOption, PollOption, SharedPoll } from '../contracts/polls';

type Slot = Pick<NewOption, 'start' | 'durationMin' | 'place'>;

export const hasPassed = (moment: string | null | undefined, now: number): boolean =>
  !!moment && Date.parse(moment) <= now;

export const takesVotes = ({ state, deadline }: SharedPoll, now: number): boolean =>
  state === 'open' && !hasPassed(deadline, now);

const identityOf = ({ start, durationMin, place }: Slot): string =>
  `${Date.parse(start)} ${durationMin} ${place.trim().toLowerCase()}`;

/** What is wrong, if anything, with each option that is being added. */
export function optionErrors(
  added: Slot[],
  existing: Slot[],
  now: number,
): ('timePassed' | 'optionRepeated' | undefined)[] {
  const seen = new Set(existing.map(identityOf));
  return added.map((option) => {
    if (hasPassed(option.start, now)) return 'timePassed';
    if (seen.has(identityOf(option))) return 'optionRepeated';
    seen.add(identityOf(option));
    return undefined;
  });
}

const bySupport = ({ counts: a }: PollOption, { counts: b }: PollOption): number =>
  b.yes - a.yes || b.maybe - a.maybe || a.no - b.no;

/** Most yeses, then most maybes, then fewest noes. Several may tie; none leads until someone can come. */
export function leadingOptions(options: PollOption[]): PollOption[] {
  const [best] = options.filter(({ counts }) => counts.yes + counts.maybe > 0).sort(bySupport);
  return best ? options.filter((option) => bySupport(option, best) === 0) : [];
}

export const confirmedOption = ({ options, confirmedOptionId }: SharedPoll): PollOption | undefined =>
  options.find(({ id }) => id === confirmedOptionId);

export const voterIds = ({ options }: SharedPoll): Set<string> =>
  new Set(options.flatMap(({ answers }) => Object.keys(answers)));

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
