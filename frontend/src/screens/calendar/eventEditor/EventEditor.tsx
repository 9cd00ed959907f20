import type { EntryDetail } from '@porchlight/common/contracts/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Deferred } from '../../../components/Deferred';
import { FormField } from '../../../components/FormField';
import { Header } from '../../../components/Header';
import { InlineError } from '../../../components/InlineError';
import { ScrollBody } from '../../../components/ScrollBody';
import { SettingsCard } from '../../../components/SettingsCard';
import { SwitchRow } from '../../../components/SwitchRow';
import { useWords } from '../../../contexts/words';
import { useDiscardGuard } from '../../../features/forms/useDiscardGuard';
import { space } from '../../../theme/scales';
import { EventActions } from './EventActions';
import { EventOptions } from './EventOptions';
import type { EventValues } from './eventValues';
import { nearestReminder } from './reminderChoices';
import { useSaveEvent, type SavedEvent } from './useSaveEvent';
import { withAllDay } from './when';
import { WhenFields } from './WhenFields';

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
  const { t } = useWords();
  const { form, write, submit } = useSaveEvent(initial, edited, (entry) => {
    allowLeaving();
    onSaved(entry);
  });
  const { control, formState, getValues, setValue } = form;
  const { field: when } = useController({ control, name: 'when' });
  const [guard, allowLeaving] = useDiscardGuard(formState.isDirty);

  function setAllDay(allDay: boolean): void {
    when.onChange(withAllDay(when.value, allDay));
    const reminder = getValues('reminderMin');
    if (reminder !== null) setValue('reminderMin', nearestReminder(allDay, reminder), { shouldDirty: true });
  }

  function leaveDeleted(): void {
    allowLeaving();
    onDeleted();
  }

  return (
    <>
      <Header closes title={title} subtitle={t('events.private')} onBack={onClose}>
        <Button
          compact
          label={t('general.save')}
          busy={write.isPending}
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
        <Deferred>
          <View style={styles.card}>
            <SettingsCard>
              <SwitchRow glyph={Sun} label={t('events.allDay')} on={when.value.allDay} onChange={setAllDay} />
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
              glyph={MapPin}
              enterKeyHint="done"
            />
            <FormField control={control} name="note" label={t('events.note')} multiline />
          </View>
          {edited && <EventActions entry={edited} hasChanges={formState.isDirty} onDeleted={leaveDeleted} />}
        </Deferred>
      </ScrollBody>
      {guard}
    </>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: 10 },
  error: { marginHorizontal: space.gutter, marginBottom: space.sm },
  card: { marginBottom: 12 },
});
