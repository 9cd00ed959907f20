import { reminderChoices } from '@porchlight/common/rules/reminders';
import Bell from 'lucide-react-native/icons/bell';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/MenuSheet';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow, SwitchRow } from '../../../components/SettingsRow';
import { useDevice } from '../../../contexts/device';
import { describeReminder, describeRule, withZoneNamed } from '../../../features/calendar/eventLabels';
import { repeatOf, ruleDayOf, withRule, type EventValues } from './eventValues';
import { RepeatSheet } from './RepeatSheet';

export function EventOptions({ control }: { control: Control<EventValues> }): ReactNode {
  const { t } = useTranslation();
  const ringsHere = !!useDevice().reminders;
  const [sheet, setSheet] = useState<'repeat' | 'reminder'>();
  const close = (): void => setSheet(undefined);
  const when = useWatch({ control, name: 'when' });
  const { field: repeating } = useController({ control, name: 'repeating' });
  const { field: reminder } = useController({ control, name: 'reminderMin' });
  const { field: busy } = useController({ control, name: 'busy' });

  const schedule = { when, repeating: repeating.value };
  const { rule, zone } = repeating.value;
  const day = ruleDayOf(schedule);
  const repeat = repeatOf(schedule);
  let repeatLabel = repeat
    ? describeRule(repeat, day, t)
    : t(rule ? 'events.repeat.imported' : 'events.repeat.once');
  if (rule && !when.allDay) repeatLabel = withZoneNamed(repeatLabel, zone, t);
  const reminderLabel = (minutes: number | null): string =>
    minutes === null ? t('events.reminder.none') : describeReminder(minutes, when.allDay, t);

  return (
    <>
      <SettingsCard
        footnote={
          reminder.value === null
            ? undefined
            : t(ringsHere ? 'events.reminder.onPhone' : 'events.reminder.inBrowser')
        }
      >
        <SettingsRow
          icon={Repeat}
          label={t('events.repeat.title')}
          detail={repeatLabel}
          onPress={() => setSheet('repeat')}
        />
        <SettingsRow
          icon={Bell}
          label={t('events.reminder.title')}
          detail={reminderLabel(reminder.value)}
          onPress={() => setSheet('reminder')}
        />
        <SwitchRow
          icon={CircleDashed}
          label={t('events.free')}
          detail={t('events.freeDetail')}
          on={!busy.value}
          onChange={(free) => busy.onChange(!free)}
        />
      </SettingsCard>
      <RepeatSheet
        open={sheet === 'repeat'}
        onClose={close}
        repeat={repeat}
        isImported={rule === 'imported'}
        day={day}
        words={repeatLabel}
        onChange={(next) => repeating.onChange(withRule(schedule, next))}
      />
      <MenuSheet
        open={sheet === 'reminder'}
        onClose={close}
        title={t('events.reminder.title')}
        items={[null, ...reminderChoices(when.allDay, reminder.value)].map((minutes) => ({
          label: reminderLabel(minutes),
          chosen: minutes === reminder.value,
          onPress: () => reminder.onChange(minutes),
        }))}
      />
    </>
  );
}
