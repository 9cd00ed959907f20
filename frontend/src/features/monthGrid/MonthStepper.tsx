import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { useDates } from '../../utils/dates';
import { addMonths, canShow, firstDayOf } from '../../utils/days';
import { capitalised } from '../../utils/words';

interface Props {
  month: string;
  earliest?: string;
  onChange(month: string): void;
}

export function MonthStepper({ month, earliest = '', onChange }: Props): ReactNode {
  const { t } = useWords();
  const dates = useDates();
  const [before, after] = [addMonths(month, -1), addMonths(month, 1)];
  return (
    <Row gap={0}>
      <Text kind="strong" aria-live="polite" style={styles.name}>
        {capitalised(dates.month(firstDayOf(month)))}
      </Text>
      <IconButton
        glyph={ChevronLeft}
        label={t('calendar.previous.month')}
        disabled={before < earliest || !canShow(before)}
        onPress={() => onChange(before)}
      />
      <IconButton
        glyph={ChevronRight}
        label={t('calendar.next.month')}
        disabled={!canShow(after)}
        onPress={() => onChange(after)}
        style={styles.last}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, last: { marginRight: -10 } });
