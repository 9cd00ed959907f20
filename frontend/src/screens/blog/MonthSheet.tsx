import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDates } from '../../utils/dates';
import { runsOf } from './runsOf';

interface Props {
  open: boolean;
  onClose(): void;
  /** Those that have posts, as YYYY-MM, latest first. */
  months: string[];
  chosen?: string;
  onChoose(month: string | undefined): void;
}

export function MonthSheet({ open, onClose, months, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();

  function choose(month?: string): void {
    onChoose(month);
    onClose();
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('blog.filter.month')}>
      {runsOf(months, (month) => month.slice(0, 4)).map(({ key: year, items }) => (
        <View key={year} role="group" aria-label={year}>
          <Text kind="caption">{year}</Text>
          <Row wrap>
            {[...items].reverse().map((month) => (
              <Chip
                key={month}
                label={dates.shortMonth(`${month}-01`)}
                chosen={month === chosen}
                onPress={() => choose(month)}
              />
            ))}
          </Row>
        </View>
      ))}
      <Button label={t('blog.filter.latest')} look="quiet" onPress={() => choose()} />
    </Sheet>
  );
}
