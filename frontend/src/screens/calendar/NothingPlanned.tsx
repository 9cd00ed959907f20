import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../contexts/words';

/** A free day, which a tap fills. */
export function NothingPlanned({ day }: { day: string }): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('EventEditor', { date: day })} style={styles.row}>
      <Text tone="muted">{t('calendar.nothingPlanned')}</Text>
      <Text kind="strong" tone="accent">
        {t('calendar.addHere')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: 6 },
});
