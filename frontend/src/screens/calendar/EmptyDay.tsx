import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCalendarChoice } from '../../services/stores/calendarChoices';

/** A free day, which a tap fills. */
export function EmptyDay({ day }: { day: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('EventEditor', { date: day })} style={styles.row}>
      <Text tone="muted">{t('calendar.nothingPlanned')}</Text>
      <Text variant="strong" tone="accent">
        {t('calendar.addHere')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: 6 },
});

/** Filters are remembered, so a day says when it only looks free. */
export function HiddenByFilters({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const [, setHidden] = useCalendarChoice('hiddenSources');
  if (!count) return null;
  return (
    <Row wrap spread>
      <Text variant="meta">{t('calendar.filters.hidden', { count })}</Text>
      <Button compact variant="plain" label={t('calendar.filters.showAll')} onPress={() => setHidden([])} />
    </Row>
  );
}
