import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import Bell from 'lucide-react-native/icons/bell';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { LinkedText } from '../../../components/LinkedText';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../contexts/device';
import { describeReminder, describeRepeat } from '../../../features/calendar/eventLabels';
import { ReminderBlockerBanner } from '../../../features/notifications/ReminderBlockerBanner';
import { useOnline } from '../../../utils/appState';

export function PersonalDetails({ entry }: { entry: EntryDetail }): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useDevice();
  const repeat = describeRepeat(entry, t);
  const reminder =
    typeof entry.reminderMin === 'number' && describeReminder(entry.reminderMin, entry.allDay, t);
  // Until its detail arrives, an entry is what the month's list held of it.
  const missingNote = useOnline() ? <Spinner /> : <Text tone="muted">{t('events.noteOffline')}</Text>;
  return (
    <>
      {(!!repeat || !!reminder || !entry.busy) && (
        <SettingsCard>
          {!!repeat && <SettingsRow icon={Repeat} label={repeat} />}
          {!!reminder && (
            <SettingsRow
              icon={Bell}
              label={reminder}
              detail={reminders ? undefined : t('events.reminder.inBrowser')}
            />
          )}
          {!entry.busy && (
            <SettingsRow
              icon={CircleDashed}
              label={t('calendar.entry.free')}
              detail={t('calendar.entry.freeDetail')}
            />
          )}
        </SettingsCard>
      )}
      {!!reminder && <ReminderBlockerBanner />}
      {(entry.hasNote || !!entry.note) && (
        <SettingsCard caption={t('calendar.entry.note')}>
          <Card>{entry.note ? <LinkedText text={entry.note} selectable /> : missingNote}</Card>
        </SettingsCard>
      )}
    </>
  );
}
