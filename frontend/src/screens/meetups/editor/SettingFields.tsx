import { newOption, pollLimits } from '@porchlight/common/contracts/polls';
import { MINUTES_A_DAY } from '@porchlight/common/durations';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../../components/DateTimeField';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import { describeFieldError } from '../../../utils/errors';
import { endOf, minuteOfDay, type Setting } from './pollValues';

interface Props {
  setting: Setting;
  onChange(changes: Partial<Setting>): void;
}

export function SettingFields({ setting, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const end = endOf(setting);
  const placeError = newOption.shape.place.safeParse(setting.place).error?.issues[0]?.message;
  // An end that is not after the start is on the next day.
  const minutesUntil = (time: string): number =>
    (minuteOfDay(time) - minuteOfDay(setting.time) + MINUTES_A_DAY) % MINUTES_A_DAY || MINUTES_A_DAY;
  return (
    <View>
      <Row wrap style={styles.times}>
        <DateTimeField
          mode="time"
          label={t('meetups.editor.starts')}
          value={setting.time}
          onChange={(time) => onChange({ time })}
          style={styles.time}
        />
        <DateTimeField
          mode="time"
          label={t(end.daysLater ? 'meetups.editor.endsNextDay' : 'meetups.editor.ends')}
          value={end.time}
          onChange={(time) => onChange({ minutes: minutesUntil(time) })}
          error={
            setting.minutes < pollLimits.shortestMin
              ? t('errors.optionTooShort', { limit: pollLimits.shortestMin })
              : undefined
          }
          style={styles.time}
        />
      </Row>
      <TextField
        label={t('meetups.editor.place')}
        icon={MapPin}
        value={setting.place}
        onChangeText={(place) => onChange({ place })}
        error={placeError && describeFieldError(placeError, t)}
        returnKeyType="done"
      />
    </View>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' }, time: { flexGrow: 1 } });
