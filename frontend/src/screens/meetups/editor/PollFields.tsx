import type { OptionTime } from '@porchlight/common/contracts/polls';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateTimeField } from '../../../components/DateTimeField';
import { Row } from '../../../components/Row';
import { SettingsCard } from '../../../components/SettingsCard';
import { SwitchRow } from '../../../components/SettingsRow';
import { FormField } from '../../../components/TextField';
import { describeFieldError } from '../../../utils/errors';
import { serverNow } from '../../../utils/serverClock';
import { suggestDeadline, type PollFormValues, type PollInput } from './pollValues';

interface Props {
  control: Control<PollFormValues, unknown, PollInput>;
}

export function TitleField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="title"
      label={t('meetups.editor.title')}
      placeholder={t('meetups.editor.titleHint')}
      returnKeyType="done"
    />
  );
}

export function NoteField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  return <FormField control={control} name="note" label={t('meetups.editor.note')} multiline />;
}

export function DeadlineFields({ control, options }: Props & { options: OptionTime[] }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: deadline, onChange },
    fieldState: { error },
  } = useController({ control, name: 'deadline' });
  return (
    <>
      <SettingsCard>
        <SwitchRow
          label={t('meetups.editor.deadline')}
          detail={t('meetups.editor.deadlineHint')}
          on={!!deadline}
          onChange={(on) => onChange(on ? suggestDeadline(options, serverNow()) : null)}
        />
      </SettingsCard>
      {deadline && (
        <Row wrap style={styles.fields}>
          <DateTimeField
            mode="date"
            label={t('meetups.editor.deadlineDay')}
            value={deadline.day}
            onChange={(day) => onChange({ ...deadline, day })}
            error={error?.message && describeFieldError(error.message, t)}
            style={styles.field}
          />
          <DateTimeField
            mode="time"
            label={t('meetups.editor.deadlineTime')}
            value={deadline.time}
            onChange={(time) => onChange({ ...deadline, time })}
            style={styles.field}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' }, field: { flexGrow: 1 } });
