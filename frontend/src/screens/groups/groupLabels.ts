import { groupLimits, type Group, type GroupSummary } from '@porchlight/common/contracts/groups';
import type { TFunction } from 'i18next';
import { describeBirthday, nextBirthdayIn } from '../../features/sharing/birthdays';
import { dateFormats, daysBetween, describeTimeLeft, type DateFormats } from '../../utils/dates';
import { addDays } from '../../utils/days';

export const headcountOf = ({ memberCount: count }: Group, t: TFunction): string =>
  count === 1 ? t('groups.justYou') : t('groups.friends', { count });

export function unreadLabelOf(count: number, t: TFunction): string | undefined {
  if (count >= groupLimits.unread) return t('groups.card.manyUnread', { most: groupLimits.unread });
  return count ? t('groups.card.unread', { count }) : undefined;
}

/** What will not wait comes first: today's birthday, flash photos, a coming birthday. Then the last post or meetup. */
export function activityOf(group: GroupSummary, now: number, t: TFunction): string {
  const { flash, lastPostAt, lastMetAt } = group;
  const birthday = nextBirthdayIn(group, now);
  const isToday = birthday && daysBetween(now, birthday.day) === 0;
  if (flash && Date.parse(flash.expiresAt) > now && !isToday)
    return `${t('groups.card.flash', { count: flash.count })} · ${describeTimeLeft(flash.expiresAt, now, t)}`;
  if (birthday) return describeBirthday(birthday, now, t);
  if (lastPostAt && lastPostAt > (lastMetAt ?? '')) {
    const recent = [t('groups.card.postToday'), t('groups.card.postYesterday')];
    return (
      recent[Math.abs(daysBetween(lastPostAt, now))] ??
      t('groups.card.lastPost', { date: dateFormats().date(lastPostAt) })
    );
  }
  return lastMetAt
    ? t('groups.card.lastMet', { date: dateFormats().date(group.lastMetDay ?? lastMetAt) })
    : headcountOf(group, t);
}

export function whenOfNext(
  { start, day, days }: NonNullable<GroupSummary['nextMeetup']>,
  now: number,
  dates: DateFormats,
): string {
  if (!day || !days) return `${dates.nearDay(start, now)}, ${dates.time(start)}`;
  return days > 1 ? `${dates.date(day)} – ${dates.date(addDays(day, days - 1))}` : dates.nearDay(day, now);
}
