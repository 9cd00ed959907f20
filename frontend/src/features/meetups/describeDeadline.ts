import { dateFormats, daysBetween } from '../../utils/dates';
import { i18n } from '../../utils/i18n';

export function describeDeadline(deadline: string, now: number): string {
  const { t } = i18n;
  const daysAway = daysBetween(now, deadline);
  if (daysAway === 0) return t('groups.vote.closesToday', { time: dateFormats().time(deadline) });
  if (daysAway === 1) return t('groups.vote.closesTomorrow');
  return t('groups.vote.closesOn', { date: dateFormats().date(deadline) });
}
