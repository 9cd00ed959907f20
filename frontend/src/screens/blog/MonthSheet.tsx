import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { radius, space, TOUCH_SIZE } from '../../theme/scales';
import { twoDigits, useDates } from '../../utils/dates';
import { firstDayOf } from '../../utils/days';

interface Props {
  open: boolean;
  onClose(): void;
  /** Those that have posts, as YYYY-MM, latest first. */
  months: string[];
  chosen?: string;
  onChoose(month: string | undefined): void;
}

const monthsOf = (year: string): string[] =>
  Array.from({ length: 12 }, (_, index) => `${year}-${twoDigits(index + 1)}`);

function Years({ months, chosen, onChoose }: Omit<Props, 'open' | 'onClose'>): ReactNode {
  const dates = useDates();
  const styles = useStyles();
  return [...new Set(months.map((month) => month.slice(0, 4)))].map((year) => (
    <View key={year}>
      <Text variant="caption">{year}</Text>
      <Row wrap gap={0} style={styles.year}>
        {monthsOf(year).map((month) => (
          <Touchable
            key={month}
            role="radio"
            label={dates.month(firstDayOf(month))}
            aria-checked={month === chosen}
            disabled={!months.includes(month)}
            onPress={() => onChoose(month)}
            style={styles.cell}
          >
            <View
              style={[
                styles.month,
                months.includes(month) && styles.written,
                month === chosen && styles.chosen,
              ]}
            >
              <Text
                variant={months.includes(month) ? 'label' : 'meta'}
                tone={month === chosen ? 'ground' : undefined}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {dates.shortMonth(firstDayOf(month))}
              </Text>
            </View>
          </Touchable>
        ))}
      </Row>
    </View>
  ));
}

export function MonthSheet({ open, onClose, months, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();

  function choose(month?: string): void {
    onChoose(month);
    onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('blog.filter.month')}
      actions={
        !!chosen && (
          <Button label={t('blog.filter.latest')} variant="plain" compact onPress={() => choose()} />
        )
      }
    >
      <Years months={months} chosen={chosen} onChoose={choose} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  year: { marginTop: space.xs, marginHorizontal: -2 },
  cell: { width: '16.66%', padding: 2 },
  month: { minHeight: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  written: { backgroundColor: palette.accentWash },
  chosen: { backgroundColor: palette.text },
}));
