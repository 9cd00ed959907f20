import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow } from '../../../components/SettingsRow';
import { Spinner } from '../../../components/Spinner';
import { useWords } from '../../../contexts/words';
import { CopyToDaysSheet } from '../../../features/events/CopyToDaysSheet';
import { useDeleteEvent } from '../../../features/events/useDeleteEvent';

interface Props {
  entry: EntryDetail;
  /** Copies are made from the saved event, so they wait until changes are saved. */
  hasChanges: boolean;
  onDeleted(): void;
}

export function EventActions({ entry, hasChanges, onDeleted }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const deletion = useDeleteEvent(entry, onDeleted);
  const [copying, setCopying] = useState(false);
  const duplicate = StackActions.replace('EventEditor', {
    copyOf: entry.id,
    occurrenceStart: entry.occurrenceStart,
  });
  return (
    <>
      <SettingsCard>
        {!hasChanges && (
          <SettingsRow
            glyph={Copy}
            label={t('events.duplicate')}
            onPress={() => navigation.dispatch(duplicate)}
          />
        )}
        {!hasChanges && (
          <SettingsRow glyph={CalendarPlus} label={t('events.copy.title')} onPress={() => setCopying(true)} />
        )}
        <SettingsRow
          danger
          glyph={Trash}
          label={t('events.delete')}
          trailing={deletion.isPending && <Spinner />}
          onPress={deletion.start}
        />
      </SettingsCard>
      <CopyToDaysSheet entry={entry} open={copying} onClose={() => setCopying(false)} />
    </>
  );
}
