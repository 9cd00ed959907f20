import type { Reminder } from '@porchlight/common/contracts/calendar';
import { reminderKey } from '@porchlight/common/rules/reminders';
import { appPath, screenPath } from '@porchlight/common/rules/screenPaths';
import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback';
import { useDevice } from '../../contexts/device';
import type { Reminders, TimedNotice } from '../../device/reminders';
import { reportDevice } from '../../services/me';
import { useComingReminders } from '../../services/reminders';
import { onAppReturn } from '../../utils/appState';
import { dateFormats } from '../../utils/dates';
import { reportIfBug } from '../../utils/errors';
import { i18n } from '../../utils/i18n';
import { paramsOf, toShown } from '../../utils/shownEntry';
import { joinFacts } from '../../utils/text';
import { whenOf } from '../calendar/entryLabels';

export function noticeOf(reminder: Reminder): TimedNotice {
  const entry = toShown(reminder);
  const { id: pollId, groupId, reminderMin } = reminder;
  return {
    // A meetup has several.
    id: groupId ? `${entry.key} ${reminderMin}` : entry.key,
    at: Date.parse(reminder.remindAt),
    title: entry.title,
    body: joinFacts(whenOf(entry, dateFormats()), entry.place),
    path: appPath(groupId ? screenPath('Poll', { groupId, pollId }) : screenPath('Entry', paramsOf(entry))),
    channel: { id: 'reminders', name: i18n.t('calendar.reminders.channel') },
  };
}

/** The server gives, in the inbox and by mail, whichever reminders no phone will ring. */
async function scheduleAndReport(phone: Reminders, coming: Reminder[]): Promise<void> {
  await phone.schedule(coming.map(noticeOf));
  const ringing = (await phone.blocker()) === 'off' ? [] : coming;
  await reportDevice({ reminders: ringing.map(({ id, remindAt }) => reminderKey(id, Date.parse(remindAt))) });
}

/** Schedules the coming reminders on each opening and each change, and opens what a notification names. */
export function useReminders(): void {
  const { t } = useTranslation();
  const { reminders } = useDevice();
  const { data, dataUpdatedAt, refetch } = useComingReminders();
  const linkTo = useLinkTo();

  useEffect(() => reminders?.onOpen(linkTo), [reminders, linkTo]);

  useEffect(() => reminders && onAppReturn(() => void refetch()), [reminders, refetch]);

  useEffect(() => {
    if (!data || !reminders) return;
    scheduleAndReport(reminders, data).catch((error: unknown) => {
      reportIfBug(error);
      showToast(t('calendar.reminders.failed'));
    });
  }, [reminders, data, dataUpdatedAt, t]);
}
