import { pollLimits } from '@porchlight/common/contracts/polls';
import { randomUUID } from 'expo-crypto';
import { useRef, type ReactNode } from 'react';
import { useController, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { showToast } from '../../../components/feedback';
import { Row } from '../../../components/Row';
import { Footer } from '../../../components/Screen';
import { SettingsCard } from '../../../components/SettingsCard';
import { SwitchRow } from '../../../components/SettingsRow';
import { Caption, Text } from '../../../components/Text';
import { FormField } from '../../../components/TextField';
import { DayPicker } from '../../../features/calendar/DayPicker';
import { space } from '../../../theme/scales';
import { dayOf } from '../../../utils/dates';
import { useToday } from '../../../utils/days';
import { describeFieldError } from '../../../utils/errors';
import { DraftOptionList } from './DraftOptionList';
import { optionOf, suggestDeadline, type DraftOption, type PollFormValues, type Setting } from './pollValues';
import { SettingFields } from './SettingFields';
import { usePollForm, type PollFormSource } from './usePollForm';

interface Props {
  deadline: PollFormValues['deadline'];
  /** When the options start. */
  starts: string[];
  error?: string;
  onChange(deadline: PollFormValues['deadline']): void;
}

function DeadlineFields({ deadline, starts, error, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SettingsCard>
        <SwitchRow
          label={t('meetups.editor.deadline')}
          detail={t('meetups.editor.deadlineHint')}
          on={!!deadline}
          onChange={(on) => onChange(on ? suggestDeadline(starts) : null)}
        />
      </SettingsCard>
      {deadline && (
        <Row wrap style={deadlineFieldsStyles.fields}>
          <DateTimeField
            mode="date"
            label={t('meetups.editor.deadlineDay')}
            value={deadline.day}
            onChange={(day) => onChange({ ...deadline, day })}
            error={error && describeFieldError(error, t)}
            style={deadlineFieldsStyles.field}
          />
          <DateTimeField
            mode="time"
            label={t('meetups.editor.deadlineTime')}
            value={deadline.time}
            onChange={(time) => onChange({ ...deadline, time })}
            style={deadlineFieldsStyles.field}
          />
        </Row>
      )}
    </>
  );
}

export function PollForm(source: PollFormSource): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const scroller = useRef<ScrollView>(null);
  const optionsTop = useRef(0);
  const {
    form: { control, formState },
    current: values,
    existing,
    write,
    submit,
  } = usePollForm(source, showFirst);
  const setOptions = useController({ control, name: 'options' }).field.onChange;
  const setUsual = useController({ control, name: 'usual' }).field.onChange;
  const setDeadline = useController({ control, name: 'deadline' }).field.onChange;
  const { options: offers, usual } = values;
  const changeUsual = (changes: Partial<Setting>): void => setUsual({ ...usual, ...changes });
  const lacksDays = formState.isSubmitted && existing.length + offers.length === 0;

  function addOption(draftOption: Omit<DraftOption, 'id'>): string | undefined {
    if (existing.length + offers.length >= pollLimits.options)
      return void showToast(t('errors.pollFull', { limit: pollLimits.options }));
    const added = { ...draftOption, id: randomUUID() };
    setOptions([
      ...offers.filter(({ day }) => day <= added.day),
      added,
      ...offers.filter(({ day }) => day > added.day),
    ]);
    return added.id;
  }

  function toggleDay(day: string): void {
    const others = offers.filter((draftOption) => draftOption.day !== day);
    if (others.length < offers.length) setOptions(others);
    else addOption({ day });
  }

  function showFirst(errors: FieldErrors<PollFormValues>): void {
    if (errors.title || (errors.options && offers.length === 0)) scroller.current?.scrollTo({ y: 0 });
    else if (errors.options) scroller.current?.scrollTo({ y: optionsTop.current });
    else scroller.current?.scrollToEnd();
  }

  return (
    <>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <FormField
          control={control}
          name="title"
          label={t('meetups.editor.title')}
          placeholder={t('meetups.editor.titleHint')}
          returnKeyType="done"
        />
        <View style={styles.days}>
          <Caption>{t('meetups.editor.days')}</Caption>
          <Text role={lacksDays ? 'alert' : undefined} variant="meta" tone={lacksDays ? 'danger' : 'muted'}>
            {t(lacksDays ? 'errors.noDayPicked' : 'meetups.editor.daysHint')}
          </Text>
          <DayPicker
            chosen={offers.map(({ day }) => day)}
            earliest={today}
            openAt={existing.map(({ start }) => dayOf(start)).find((day) => day >= today)}
            onToggle={toggleDay}
          />
        </View>
        <Caption>{t('meetups.editor.timeAndPlace')}</Caption>
        <SettingFields setting={usual} onChange={changeUsual} />
        <View
          onLayout={({ nativeEvent }) => (optionsTop.current = nativeEvent.layout.y)}
          style={styles.options}
        >
          <DraftOptionList
            existing={existing}
            offers={offers}
            usual={usual}
            onChange={setOptions}
            onAdd={addOption}
          />
        </View>
        <DeadlineFields
          deadline={values.deadline}
          starts={[...existing, ...offers.map((draftOption) => optionOf(draftOption, usual))].map(
            ({ start }) => start,
          )}
          error={formState.errors.deadline?.message}
          onChange={setDeadline}
        />
      </ScrollView>
      <Footer style={styles.foot}>
        <InlineError error={write.error} />
        <Button
          label={t(source.edited ? 'general.save' : 'meetups.editor.start')}
          loading={write.isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.md },
  days: { marginBottom: space.sm },
  options: { gap: space.sm, marginBottom: space.sm },
  foot: { gap: space.sm },
});

const deadlineFieldsStyles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1 },
});
