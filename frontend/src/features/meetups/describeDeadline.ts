import { dateWords, dayOf } from '../../utils/dates';
import { addDays } from '../../utils/days';
import { translator } from '../../utils/language';

export function describeDeadline(deadline: string, now: number): string {
  const { t } = translator;
  if (dayOf(deadline) === dayOf(now))
    return t('groups.vote.closesToday', { time: dateWords().time(deadline) });
  if (dayOf(deadline) === addDays(dayOf(now), 1)) return t('groups.vote.closesTomorrow');
  return t('groups.vote.closesOn', { date: dateWords().date(deadline) });
}
