import type { OptionTime } from '@porchlight/common/contracts/polls';
import { spanOfOption } from '@porchlight/common/rules/clash';
import type { TFunction } from 'i18next';
import type { DateFormats } from '../../utils/dates';
import { dayRangeOf } from '../../utils/days';

/** "Sat 16 Jan, 22:00–03:00 next day", "Sat 16 Jan, all day" or "Fri 15 Jan – Sun 17 Jan". */
export function describeOption(option: OptionTime, dates: DateFormats, t: TFunction): string {
  const span = spanOfOption(option);
  const { firstDay, lastDay } = dayRangeOf(span);
  if (option.day) {
    const day = dates.day(firstDay);
    return firstDay === lastDay ? t('meetups.allDayOn', { day }) : `${day} – ${dates.day(lastDay)}`;
  }
  const when = dates.when(span.from, span.to);
  return firstDay === lastDay ? when : t('meetups.untilNextDay', { when });
}
