import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { Row } from '../../../components/Row';
import { addDays } from '../../../utils/days';
import { describeFieldError } from '../../../utils/errors';
import { useColumnWidth } from '../../../utils/layout';
import { eventValues } from './eventValues';
import { startingAt, type When } from './when';

const ROOM_FOR_ICONS = 390;

interface Props {
  value: When;
  onChange(value: When): void;
}

export function WhenFields({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { allDay, startDay, startTime, endDay, endTime } = value;
  const bare = useColumnWidth() < ROOM_FOR_ICONS;
  const error = eventValues.shape.when.safeParse(value).error?.issues[0]?.message;
  return (
    <View>
      <Row wrap>
        <DateTimeField
          bare={bare}
          mode="date"
          label={t('events.startDay')}
          value={startDay}
          style={styles.day}
          onChange={(next) => onChange(startingAt(value, { startDay: next }))}
        />
        {!allDay && (
          <DateTimeField
            bare={bare}
            mode="time"
            label={t('events.startTime')}
            value={startTime}
            style={styles.time}
            onChange={(next) => onChange(startingAt(value, { startTime: next }))}
          />
        )}
      </Row>
      <Row wrap>
        <DateTimeField
          bare={bare}
          mode="date"
          label={t('events.endDay')}
          value={endDay}
          style={styles.day}
          onChange={(next) => onChange({ ...value, endDay: next })}
        />
        {!allDay && (
          <DateTimeField
            bare={bare}
            mode="time"
            label={t('events.endTime')}
            value={endTime}
            style={styles.time}
            onChange={(next) => onChange({ ...value, endTime: next })}
          />
        )}
      </Row>
      {!!error && (
        <Banner tone="danger" icon={CircleAlert} text={describeFieldError(error, t)} style={styles.below} />
      )}
      {!!error && endDay === startDay && (
        <Button
          compact
          variant="outlined"
          label={t('events.endNextDay')}
          style={styles.below}
          onPress={() => onChange({ ...value, endDay: addDays(endDay, 1) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The date takes nearly all spare room, so that both rows line up. Large text wraps the time below it.
  day: { flexGrow: 100, maxWidth: '100%' },
  time: { flexGrow: 1, minWidth: '39%' },
  below: { marginBottom: 12 },
});
