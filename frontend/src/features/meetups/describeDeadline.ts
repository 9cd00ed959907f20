import { dateWords, daysBetween } from '../../utils/dates';
import { translator } from '../../utils/language';

export function describeDeadline(deadline: string, now: number): string {
  const { t } = translator;
  const daysAway = daysBetween(now, deadline);
  if (daysAway === 0) return t('groups.vote.closesToday', { time: dateWords().time(deadline) });
  if (daysAway === 1) return t('groups.vote.closesTomorrow');
  return t('groups.vote.closesOn', { date: dateWords().date(deadline) });
}
