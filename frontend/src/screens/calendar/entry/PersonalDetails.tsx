import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { LinkedText } from '../../../components/LinkedText';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../contexts/device';
import { useWords } from '../../../contexts/words';
import { describeReminder } from '../../../features/events/describeReminder';
import { describeRepeat } from '../../../features/events/describeRepeat';
import { useReminderHindrance } from '../../../services/reminders';
import { useOnline } from '../../../utils/online';

export function PersonalDetails({ entry }: { entry: EntryDetail }): ReactNode {
  const { t } = useWords();
  const { reminders } = useDevice();
  const hindrance = useReminderHindrance();
  const repeat = describeRepeat(entry);
  const reminder = typeof entry.reminderMin === 'number' && describeReminder(entry.reminderMin, entry.allDay);
  // Until its detail arrives, an entry is what the month's list held of it.
  const missingNote = useOnline() ? <Spinner /> : <Text tone="muted">{t('events.noteOffline')}</Text>;
  return (
    <>
      {(!!repeat || !!reminder || !entry.busy) && (
        <SettingsCard>
          {!!repeat && <SettingsRow glyph={Repeat} label={repeat} />}
          {!!reminder && (
            <SettingsRow
              glyph={Bell}
              label={reminder}
              detail={reminders ? undefined : t('calendar.entry.remindsOnPhone')}
            />
          )}
          {!entry.busy && (
            <SettingsRow
              glyph={CircleDashed}
              label={t('calendar.entry.free')}
              detail={t('calendar.entry.freeDetail')}
            />
          )}
        </SettingsCard>
      )}
      {!!reminder && hindrance && (
        <Banner
          glyph={BellOff}
          title={t(`calendar.reminders.${hindrance}`)}
          text={t(`calendar.reminders.${hindrance}Detail`)}
          onPress={() => reminders?.openSettings(hindrance)}
        />
      )}
      {(entry.hasNote || !!entry.note) && (
        <SettingsCard caption={t('calendar.entry.note')}>
          <Card>{entry.note ? <LinkedText text={entry.note} selectable /> : missingNote}</Card>
        </SettingsCard>
      )}
    </>
  );
}
