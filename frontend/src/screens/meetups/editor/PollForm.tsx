import { pollLimits } from '@porchlight/common/contracts/polls';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { InlineError } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Footer } from '../../../components/Screen';
import { Caption, Text } from '../../../components/Text';
import { usePollRights } from '../../../features/meetups/pollActions';
import { space } from '../../../theme/scales';
import { OptionLabel } from '../OptionLabel';
import { DraftOptionList } from './DraftOptionList';
import { OptionDayPicker } from './OptionDayPicker';
import { DeadlineFields, NoteField, TitleField } from './PollFields';
import type { PollFormValues } from './pollValues';
import { KindFields, SettingFields } from './SettingFields';
import { useOptionEditing } from './useOptionEditing';
import { usePollForm, type PollFormSource } from './usePollForm';

/** Starts or edits a poll. For a member who may not edit it, only the part that adds dates shows. */
export function PollForm(source: PollFormSource): ReactNode {
  const { groupId, edited } = source;
  const { t } = useTranslation();
  const { mayEdit, maySettle } = usePollRights(groupId, edited);
  const scroller = useRef<ScrollView>(null);
  const addedTop = useRef(0);

  function showFirst({ title, options }: FieldErrors<PollFormValues>): void {
    if (!title && !options) return scroller.current?.scrollToEnd();
    scroller.current?.scrollTo({ y: title ? 0 : addedTop.current });
  }

  const { form, current, stored, write, submit } = usePollForm(source, showFirst);
  const { control } = form;
  const editing = useOptionEditing(control, current, stored);
  const kept = editing.all.filter((checked) => checked.stored);
  const added = editing.all.filter((checked) => !checked.stored);
  const lacksDays = useFormState({ control }).isSubmitted && editing.all.length === 0;
  const maySetDate = !edited && maySettle && added.length === 1;
  const optionsCaption = (
    <Caption>{t('meetups.editor.options', { used: editing.all.length, most: pollLimits.options })}</Caption>
  );

  function send(confirmed: boolean): void {
    if (!write.isPending) form.setValue('confirmed', confirmed);
    submit();
  }

  return (
    <>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {mayEdit && <TitleField control={control} />}
        {mayEdit && kept.length > 0 && (
          <View style={styles.part}>
            {optionsCaption}
            <DraftOptionList groupId={groupId} shown={kept} editing={editing} />
          </View>
        )}
        <Caption>{t(edited && mayEdit ? 'meetups.editor.addDates' : 'meetups.editor.days')}</Caption>
        <KindFields setting={current.usual} onChange={editing.changeUsual} />
        <View>
          <Text role={lacksDays ? 'alert' : undefined} variant="meta" tone={lacksDays ? 'danger' : 'muted'}>
            {lacksDays
              ? t('errors.noDayPicked')
              : t(
                  current.usual.kind === 'severalDays'
                    ? 'meetups.editor.firstDaysHint'
                    : 'meetups.editor.daysHint',
                )}
          </Text>
          <OptionDayPicker
            groupId={groupId}
            setting={current.usual}
            picked={added.map(({ option }) => option)}
            others={stored?.options}
            closingDay={current.deadline?.day}
            onToggle={editing.toggleDay}
            onSuggest={editing.addDays}
          />
        </View>
        {/* In a running poll these fields are for new dates alone, so they wait for one. */}
        {(!edited || added.length > 0) && (
          <>
            <Caption>
              {t(
                edited
                  ? 'meetups.editor.newDates'
                  : current.usual.kind === 'times'
                    ? 'meetups.editor.timeAndPlace'
                    : 'meetups.editor.where',
              )}
            </Caption>
            <SettingFields setting={current.usual} onChange={editing.changeUsual} />
          </>
        )}
        <View
          onLayout={({ nativeEvent: { layout } }) => {
            addedTop.current = layout.height > 0 ? layout.y : 0;
          }}
          style={added.length > 0 ? styles.part : styles.noOptions}
        >
          {!edited && added.length > 0 && optionsCaption}
          <DraftOptionList groupId={groupId} shown={added} editing={editing} />
        </View>
        {mayEdit ? (
          <>
            <NoteField control={control} />
            <DeadlineFields control={control} options={editing.all.map(({ option }) => option)} />
          </>
        ) : (
          <>
            {optionsCaption}
            {kept.map(({ option }) => (
              <Card key={option.id} style={styles.kept}>
                <OptionLabel option={option} />
              </Card>
            ))}
          </>
        )}
      </ScrollView>
      <Footer style={styles.foot}>
        <InlineError error={write.error} />
        <Row wrap>
          <Button
            variant={maySetDate ? 'quiet' : 'filled'}
            label={t(edited ? (mayEdit ? 'general.save' : 'meetups.editor.suggest') : 'meetups.editor.start')}
            disabled={!mayEdit && added.length === 0}
            loading={write.isPending && !current.confirmed}
            onPress={() => send(false)}
            style={styles.action}
          />
          {maySetDate && (
            <Button
              label={t('meetups.editor.setDate')}
              loading={write.isPending && current.confirmed}
              onPress={() => send(true)}
              style={styles.action}
            />
          )}
        </Row>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.md },
  part: { gap: space.sm, marginBottom: space.sm },
  noOptions: { marginBottom: -space.md },
  kept: { padding: 13 },
  foot: { gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
