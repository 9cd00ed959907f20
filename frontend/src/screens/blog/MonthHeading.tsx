import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';

export function MonthHeading({ month }: { month: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} kind="caption" style={styles.heading}>
      {useDates().month(`${month}-01`)}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm, paddingBottom: 12 } });
