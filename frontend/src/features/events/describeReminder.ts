import dayjs from 'dayjs';
import { momentOfInput } from '../../device/dateTimeInput';
import { dateWords } from '../../utils/dates';
import { translator } from '../../utils/language';

const { t } = translator;
const DAY_MIN = 24 * 60;

export function describeReminder(minutes: number, allDay: boolean): string {
  const days = Math.ceil(minutes / DAY_MIN);
  if (allDay) {
    const time = dateWords().time(
      dayjs(momentOfInput('time', '00:00')).add(days * DAY_MIN - minutes, 'minute'),
    );
    return days > 0
      ? t('events.reminder.daysBeforeAt', { count: days, time })
      : t('events.reminder.onTheDay', { time });
  }
  if (minutes === 0) return t('events.reminder.atStart');
  if (minutes > 0 && minutes % DAY_MIN === 0) return t('events.reminder.daysBefore', { count: days });
  return t(minutes > 0 ? 'events.reminder.before' : 'events.reminder.after', {
    length: dateWords().length(Math.abs(minutes)),
  });
}
