import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../contexts/device';
import { themedStyles } from '../../../contexts/palette';
import { radius, TOUCH_SIZE } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { addDays } from '../../../utils/days';

const A_SUNDAY = '2024-01-07';

interface Props {
  chosen: number[];
  onChange(weekdays: number[]): void;
}

/** At least one day stays chosen. */
export function WeekdayToggles({ chosen, onChange }: Props): ReactNode {
  const styles = useStyles();
  const dates = useDates();
  const firstWeekday = useDevice().firstWeekday();
  return (
    <Row gap={0} style={styles.week}>
      {Array.from({ length: 7 }, (_, column) => {
        const weekday = (firstWeekday + column) % 7;
        const sample = addDays(A_SUNDAY, weekday);
        const on = chosen.includes(weekday);
        const next = on ? chosen.filter((other) => other !== weekday) : [...chosen, weekday];
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={on}
            label={dates.weekday(sample)}
            onPress={() => next.length > 0 && onChange(next)}
            style={styles.target}
          >
            <View style={[styles.disc, on && styles.on]}>
              <Text kind="label" tone={on ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.4}>
                {dates.weekdayLetter(sample)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  // Reaches into the gutters, so that days are 44 wide on the narrowest phone.
  week: { marginHorizontal: -14, justifyContent: 'space-evenly' },
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 3, borderRadius: radius.pill },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  on: { backgroundColor: palette.accent },
}));
