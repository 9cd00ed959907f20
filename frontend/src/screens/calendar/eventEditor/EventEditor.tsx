import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import { nearestReminder } from '@porchlight/common/rules/reminders';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { ScrollBody } from '../../../components/Screen';
import { SettingsCard } from '../../../components/SettingsCard';
import { SettingsRow, SwitchRow } from '../../../components/SettingsRow';
import { Spinner } from '../../../components/Spinner';
import { FormField } from '../../../components/TextField';
import { CopyToDaysSheet } from '../../../features/calendar/CopyToDaysSheet';
import { useDeleteEvent } from '../../../features/calendar/eventActions';
import { useDiscardGuard } from '../../../features/forms/useDiscardGuard';
import { space } from '../../../theme/scales';
import { EventOptions } from './EventOptions';
import type { EventValues } from './eventValues';
import { useSaveEvent, type SavedEvent } from './useSaveEvent';
import { withAllDay } from './when';
import { WhenFields } from './WhenFields';

interface EventActionsProps {
  entry: EntryDetail;
  /** Copies are made from the saved event, so they wait until changes are saved. */
  hasChanges: boolean;
  onDeleted(): void;
}

function EventActions({ entry, hasChanges, onDeleted }: EventActionsProps): ReactNode {
  const { t } = useTranslation();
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
            icon={Copy}
            label={t('events.duplicate')}
            onPress={() => navigation.dispatch(duplicate)}
          />
        )}
        {!hasChanges && (
          <SettingsRow icon={CalendarPlus} label={t('events.copy.title')} onPress={() => setCopying(true)} />
        )}
        <SettingsRow
          danger
          icon={Trash}
          label={t('events.delete')}
          trailing={deletion.isPending && <Spinner />}
          onPress={deletion.start}
        />
      </SettingsCard>
      <CopyToDaysSheet entry={entry} open={copying} onClose={() => setCopying(false)} />
    </>
  );
}

interface Props {
  title: string;
  initial: EventValues;
  /** Left out for a new event. */
  edited?: EntryDetail;
  onClose(): void;
  onSaved(entry: SavedEvent): void;
  onDeleted(): void;
}

export function EventEditor({ title, initial, edited, onClose, onSaved, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const mayLeave = useRef(false);
  const { form, write, submit } = useSaveEvent(initial, edited, (entry) => {
    mayLeave.current = true;
    onSaved(entry);
  });
  const { control, formState, getValues, setValue } = form;
  const { field: when } = useController({ control, name: 'when' });
  useDiscardGuard(formState.isDirty, mayLeave);

  function setAllDay(allDay: boolean): void {
    when.onChange(withAllDay(when.value, allDay));
    const reminder = getValues('reminderMin');
    if (reminder !== null) setValue('reminderMin', nearestReminder(allDay, reminder), { shouldDirty: true });
  }

  function leaveDeleted(): void {
    mayLeave.current = true;
    onDeleted();
  }

  return (
    <>
      <Header closes title={title} subtitle={t('events.private')} onBack={onClose}>
        <Button
          compact
          label={t('general.save')}
          loading={write.isPending}
          onPress={submit}
          style={styles.save}
        />
      </Header>
      <InlineError error={write.error} style={styles.error} />
      <ScrollBody gap={space.xs}>
        <FormField
          control={control}
          name="title"
          label={t('events.title')}
          autoFocus={!initial.title}
          enterKeyHint="done"
        />
        <View style={styles.card}>
          <SettingsCard>
            <SwitchRow icon={Sun} label={t('events.allDay')} on={when.value.allDay} onChange={setAllDay} />
          </SettingsCard>
        </View>
        <WhenFields value={when.value} onChange={when.onChange} />
        <View style={styles.card}>
          <EventOptions control={control} />
        </View>
        <View>
          <FormField
            control={control}
            name="place"
            label={t('events.place')}
            icon={MapPin}
            enterKeyHint="done"
          />
          <FormField control={control} name="note" label={t('events.note')} multiline />
        </View>
        {edited && <EventActions entry={edited} hasChanges={formState.isDirty} onDeleted={leaveDeleted} />}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: 10 },
  error: { marginHorizontal: space.gutter, marginBottom: space.sm },
  card: { marginBottom: 12 },
});
