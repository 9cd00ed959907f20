import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { Row } from '../../../components/Row';
import { space } from '../../../theme/scales';
import { addDays } from '../../../utils/days';
import { describeFieldFault } from '../../../utils/faults';
import { eventValues } from './eventValues';
import { startingAt, type When } from './when';

interface Props {
  value: When;
  onChange(value: When): void;
}

export function WhenFields({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { allDay, startDay, startTime, endDay, endTime } = value;
  const fault = eventValues.shape.when.safeParse(value).error?.issues[0]?.message;
  return (
    <View>
      <Row wrap style={styles.pair}>
        <DateTimeField
          mode="date"
          label={t('events.startDay')}
          value={startDay}
          style={styles.day}
          onChange={(next) => onChange(startingAt(value, { startDay: next }))}
        />
        {!allDay && (
          <DateTimeField
            mode="time"
            label={t('events.startTime')}
            value={startTime}
            style={styles.time}
            onChange={(next) => onChange(startingAt(value, { startTime: next }))}
          />
        )}
      </Row>
      <Row wrap style={styles.pair}>
        <DateTimeField
          mode="date"
          label={t('events.endDay')}
          value={endDay}
          style={styles.day}
          error={fault && describeFieldFault(fault)}
          onChange={(next) => onChange({ ...value, endDay: next })}
        />
        {!allDay && (
          <DateTimeField
            mode="time"
            label={t('events.endTime')}
            value={endTime}
            style={styles.time}
            onChange={(next) => onChange({ ...value, endTime: next })}
          />
        )}
      </Row>
      {!!fault && endDay === startDay && (
        <Button
          compact
          look="outlined"
          label={t('events.endNextDay')}
          style={styles.mend}
          onPress={() => onChange({ ...value, endDay: addDays(endDay, 1) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  day: { flexGrow: 3, flexBasis: 144 },
  time: { flexGrow: 1, flexBasis: 128 },
  mend: { marginTop: space.sm, marginBottom: space.md },
});
