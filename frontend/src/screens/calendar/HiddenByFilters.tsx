import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import { useCalendarChoice } from '../../services/calendarChoices';

/** Filters are remembered, so a day says when it only looks free. */
export function HiddenByFilters({ count }: { count: number }): ReactNode {
  const { t } = useWords();
  const [, setHidden] = useCalendarChoice('hiddenSources');
  if (!count) return null;
  return (
    <Row wrap spread>
      <Text kind="meta">{t('calendar.filters.hidden', { count })}</Text>
      <Button compact look="plain" label={t('calendar.filters.showAll')} onPress={() => setHidden([])} />
    </Row>
  );
}
