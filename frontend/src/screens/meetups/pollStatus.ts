import type { Poll } from '@porchlight/common/contracts/polls';
import { spanOfOption } from '@porchlight/common/rules/clash';
import { comingOptions, confirmedOption, takesVotes, voterIds } from '@porchlight/common/rules/polls';
import type { TFunction } from 'i18next';
import { describeDeadline } from '../../utils/dates';

/** A poll's state, refined by the time. */
export type Stage = 'voting' | 'closed' | 'confirmed' | 'past' | 'cancelled';

export function stageOf(poll: Poll, now: number): Stage {
  if (poll.state === 'cancelled') return 'cancelled';
  const chosen = confirmedOption(poll);
  if (chosen) return spanOfOption(chosen).to <= now ? 'past' : 'confirmed';
  if (comingOptions(poll.options, now).length === 0) return 'past';
  return takesVotes(poll, now) ? 'voting' : 'closed';
}

/** "5 of 6 voted · closes tomorrow", or "4 going". */
export function describeTurnout(poll: Poll, members: number, now: number, t: TFunction): string {
  const chosen = confirmedOption(poll);
  if (chosen)
    return t('meetups.going', {
      count: Object.values(poll.attendance).filter((answer) => answer === 'yes').length,
    });
  const voted = t('meetups.voted', { voted: voterIds(poll, now).size, members });
  return poll.deadline && takesVotes(poll, now)
    ? `${voted} · ${describeDeadline(poll.deadline, now, t)}`
    : voted;
}

export const titlesOf = (entries: { title: string }[]): string =>
  [...new Set(entries.map(({ title }) => title))].join(', ');
