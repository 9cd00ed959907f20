import Bell from 'lucide-react-native/icons/bell';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { MenuSheet } from '../../../components/MenuSheet';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDevice } from '../../../contexts/device';
import { useWords } from '../../../contexts/words';
import { describeReminder } from '../../../features/events/describeReminder';
import { describeRule, withZoneNamed } from '../../../features/events/describeRepeat';
import { repeatOf, ruleDayOf, withRule, type EventValues } from './eventValues';
import { reminderChoices } from './reminderChoices';
import { RepeatSheet } from './RepeatSheet';

export function EventOptions({ control }: { control: Control<EventValues> }): ReactNode {
  const { t } = useWords();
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
  let repeatWords = repeat
    ? describeRule(repeat, day)
    : t(rule ? 'events.repeat.imported' : 'events.repeat.once');
  if (rule && !when.allDay) repeatWords = withZoneNamed(repeatWords, zone);
  const reminderWords = (minutes: number | null): string =>
    minutes === null ? t('events.reminder.none') : describeReminder(minutes, when.allDay);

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
          glyph={Repeat}
          label={t('events.repeat.title')}
          detail={repeatWords}
          onPress={() => setSheet('repeat')}
        />
        <SettingsRow
          glyph={Bell}
          label={t('events.reminder.title')}
          detail={reminderWords(reminder.value)}
          onPress={() => setSheet('reminder')}
        />
        <SwitchRow
          glyph={CircleDashed}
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
        words={repeatWords}
        onChange={(next) => repeating.onChange(withRule(schedule, next))}
      />
      <MenuSheet
        open={sheet === 'reminder'}
        onClose={close}
        title={t('events.reminder.title')}
        items={[null, ...reminderChoices(when.allDay, reminder.value)].map((minutes) => ({
          label: reminderWords(minutes),
          chosen: minutes === reminder.value,
          onPress: () => reminder.onChange(minutes),
        }))}
      />
    </>
  );
}
