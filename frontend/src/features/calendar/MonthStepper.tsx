import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDates } from '../../utils/dates';
import { addMonths, canShow, firstDayOf } from '../../utils/days';
import { capitalised } from '../../utils/text';

interface Props {
  month: string;
  earliest?: string;
  onChange(month: string): void;
}

export function MonthStepper({ month, earliest = '', onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const [before, after] = [addMonths(month, -1), addMonths(month, 1)];
  return (
    <Row gap={0}>
      <Text variant="strong" aria-live="polite" style={styles.name}>
        {capitalised(dates.month(firstDayOf(month)))}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previous.month')}
        disabled={before < earliest || !canShow(before)}
        onPress={() => onChange(before)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('calendar.next.month')}
        disabled={!canShow(after)}
        onPress={() => onChange(after)}
        style={styles.last}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, last: { marginRight: -10 } });
