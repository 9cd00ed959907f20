import type { Poll } from '@porchlight/common/contracts/polls';
import { meetupReminderMinutes, reminderChoices, theDayBefore } from '@porchlight/common/rules/reminders';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineError } from '../../../components/Banner';
import { Loaded } from '../../../components/Loaded';
import { SettingsCard } from '../../../components/SettingsCard';
import { SwitchRow } from '../../../components/SettingsRow';
import { Sheet } from '../../../components/Sheet';
import { useDevice } from '../../../contexts/device';
import { describeReminder } from '../../../features/calendar/eventLabels';
import { ReminderBlockerBanner } from '../../../features/notifications/ReminderBlockerBanner';
import { useNotificationSettings } from '../../../services/notifications';
import { useChooseMeetupReminders, useMeetupReminders } from '../../../services/reminders';
import { joinFacts } from '../../../utils/text';
import { DetailRow } from './DetailRow';

/** My own reminders of a meetup, and the sheet that changes them. */
export function MeetupReminders({ poll, isAllDay }: { poll: Poll; isAllDay: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useNotificationSettings().data;
  const ringsHere = !!useDevice().reminders;
  const saved = useMeetupReminders(poll);
  const saving = useChooseMeetupReminders(poll);
  const [open, setOpen] = useState(false);
  const choice = saving.isPending ? saving.variables : saved.data;
  const chosen = choice ? meetupReminderMinutes(choice.minutes, isAllDay) : [];
  const labelOf = (minutes: number): string =>
    minutes === theDayBefore(isAllDay) ? t('reminders.dayBefore') : describeReminder(minutes, isAllDay, t);
  const change = { action: t('reminders.change'), actionLabel: t('reminders.changeLabel') };
  if (settings?.kindsOff.includes('meetupReminder') || settings?.mutedGroupIds.includes(poll.groupId)) {
    return (
      <DetailRow
        icon={BellOff}
        text={t('reminders.muted')}
        {...change}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    );
  }
  return (
    <>
      <DetailRow
        icon={choice && chosen.length === 0 ? BellOff : Bell}
        text={joinFacts(...chosen.map(labelOf)) || t(choice ? 'reminders.none' : 'reminders.title')}
        {...change}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('reminders.title')}>
        <ReminderBlockerBanner />
        <InlineError error={saving.error} />
        <Loaded query={saved} skeleton={[208]}>
          {() => (
            <SettingsCard footnote={t(ringsHere ? 'reminders.onPhone' : 'reminders.inBrowser')}>
              {reminderChoices(isAllDay, null)
                .reverse()
                .map((minutes) => (
                  <SwitchRow
                    key={minutes}
                    label={labelOf(minutes)}
                    on={chosen.includes(minutes)}
                    onChange={(on) =>
                      saving.mutate({
                        minutes: on ? [...chosen, minutes] : chosen.filter((other) => other !== minutes),
                      })
                    }
                  />
                ))}
            </SettingsCard>
          )}
        </Loaded>
      </Sheet>
    </>
  );
}
