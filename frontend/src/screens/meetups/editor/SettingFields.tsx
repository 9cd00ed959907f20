import { newOption, pollLimits } from '@porchlight/common/contracts/polls';
import { MINUTES_A_DAY } from '@porchlight/common/durations';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../../components/DateTimeField';
import { Row } from '../../../components/Row';
import { Segmented } from '../../../components/Segmented';
import { Stepper } from '../../../components/Stepper';
import { TextField } from '../../../components/TextField';
import { space } from '../../../theme/scales';
import { describeFieldError } from '../../../utils/errors';
import { minuteOfDay } from '../../../utils/timeSlot';
import { endOf, optionKinds, type Setting } from './draftOptions';

interface Props {
  setting: Setting;
  onChange(changes: Partial<Setting>): void;
}

/** Times, all day, or several days and how many. */
export function KindFields({ setting: { kind, days }, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.kind}>
      <Segmented
        as="radio"
        label={t('meetups.editor.kind')}
        options={optionKinds.map((value) => ({ value, label: t(`meetups.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => onChange({ kind: value })}
      />
      {kind === 'severalDays' && (
        <Stepper
          label={t('meetups.editor.dayCount')}
          words={t('meetups.editor.dayCount')}
          value={days}
          most={pollLimits.longestDays}
          onChange={(count) => onChange({ days: count })}
        />
      )}
    </View>
  );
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
      {setting.kind === 'times' && (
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
      )}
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

const styles = StyleSheet.create({
  kind: { gap: space.sm },
  times: { alignItems: 'flex-start' },
  time: { flexGrow: 1 },
});
