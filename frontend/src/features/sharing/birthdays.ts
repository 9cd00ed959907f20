import type { GroupSummary } from '@porchlight/common/contracts/groups';
import type { TFunction } from 'i18next';
import { dateFormats, daysBetween } from '../../utils/dates';

type Birthday = GroupSummary['birthdays'][number];

/** A stored list may be some days old. */
export const nextBirthdayIn = (
  { birthdays = [] }: Partial<GroupSummary>,
  now: number,
): Birthday | undefined => birthdays.find(({ day }) => daysBetween(now, day) >= 0);

/** Jo's birthday is on Tuesday */
export function describeBirthday({ name, day }: Birthday, now: number, t: TFunction): string {
  const daysAway = daysBetween(now, day);
  if (daysAway < 2) return t(daysAway ? 'sharing.birthday.tomorrow' : 'sharing.birthday.today', { name });
  return t('sharing.birthday.on', { name, day: dateFormats()[daysAway < 7 ? 'weekday' : 'date'](day) });
}
