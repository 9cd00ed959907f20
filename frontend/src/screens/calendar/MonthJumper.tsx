import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space, TOUCH_SIZE } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { addMonths, firstDayOf, monthOf, shownYears, useToday, yearOf } from '../../utils/days';

interface Props {
  day: string;
  onChoose(month: string): void;
}

const CELLS = 12;
const places = Array.from({ length: CELLS }, (_, index) => index);
const within = (year: number, last = shownYears.last): number =>
  Math.max(shownYears.first, Math.min(year, last));

function variantOf<Value>(value: Value, shown: Value, present: Value): 'filled' | 'outlined' | 'quiet' {
  if (value === shown) return 'filled';
  return value === present ? 'outlined' : 'quiet';
}

/** A year's months. Tapping the year swaps them for twelve years, to go far quickly. */
export function MonthJumper({ day, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const today = useToday();
  const [year, setYear] = useState(yearOf(day));
  const [listsYears, setListsYears] = useState(false);
  const [stride, unit] = listsYears ? ([CELLS, 'years'] as const) : ([1, 'year'] as const);

  const years = places
    .map((place) => within(year - 4, shownYears.last - CELLS + 1) + place)
    .map((one) => ({
      label: String(one),
      variant: variantOf(one, yearOf(day), yearOf(today)),
      onPress() {
        setYear(one);
        setListsYears(false);
      },
    }));
  const months = places
    .map((place) => addMonths(`${year}-01`, place))
    .map((month) => ({
      label: dates.shortMonth(firstDayOf(month)),
      'aria-label': t('calendar.shortMonth', { month: dates.shortMonth(firstDayOf(month)), year }),
      variant: variantOf(month, monthOf(day), monthOf(today)),
      onPress: () => onChoose(month),
    }));

  return (
    <>
      <Row spread style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          label={t(`calendar.previous.${unit}`)}
          disabled={year <= shownYears.first}
          onPress={() => setYear(within(year - stride))}
        />
        <Touchable
          label={t('calendar.chooseYear', { year })}
          aria-expanded={listsYears}
          onPress={() => setListsYears(!listsYears)}
          style={styles.year}
        >
          <Text variant="heading">{year}</Text>
          <Icon icon={listsYears ? ChevronUp : ChevronDown} size={18} tone="muted" />
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label={t(`calendar.next.${unit}`)}
          disabled={year >= shownYears.last}
          onPress={() => setYear(within(year + stride))}
        />
      </Row>
      <View style={styles.grid}>
        {(listsYears ? years : months).map((cell, place) => (
          <Button key={place} {...cell} style={styles.cell} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -10 },
  year: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexBasis: '30%', flexGrow: 1, paddingHorizontal: space.xs },
});
