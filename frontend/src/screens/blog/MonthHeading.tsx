import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/Caption';
import { space } from '../../theme/scales';
import { useDates } from '../../utils/dates';
import { firstDayOf } from '../../utils/days';

export function MonthHeading({ month }: { month: string }): ReactNode {
  return <Caption style={styles.heading}>{useDates().month(firstDayOf(month))}</Caption>;
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm, paddingBottom: 12 } });
