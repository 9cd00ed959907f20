import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DateTimeField } from '../../../components/DateTimeField';
import { Row } from '../../../components/Row';
import { SettingsCard } from '../../../components/SettingsCard';
import { SwitchRow } from '../../../components/SwitchRow';
import { useWords } from '../../../contexts/words';
import { describeFieldFault } from '../../../utils/faults';
import { suggestDeadline, type Plan } from './plan';

interface Props {
  deadline: Plan['deadline'];
  /** When the options start. */
  starts: string[];
  fault?: string;
  onChange(deadline: Plan['deadline']): void;
}

export function DeadlineFields({ deadline, starts, fault, onChange }: Props): ReactNode {
  const { t } = useWords();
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
        <Row wrap style={styles.fields}>
          <DateTimeField
            mode="date"
            label={t('meetups.editor.deadlineDay')}
            value={deadline.day}
            onChange={(day) => onChange({ ...deadline, day })}
            error={fault && describeFieldFault(fault)}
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

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1 },
});
