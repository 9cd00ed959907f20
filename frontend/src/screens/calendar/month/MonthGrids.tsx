import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { usePainted } from '../../../utils/afterPaint';
import { addMonths, canShow, monthOf } from '../../../utils/days';
import { MonthGrid } from './MonthGrid';

interface Props extends Omit<ComponentProps<typeof MonthGrid>, 'month' | 'chosen'> {
  day: string;
  shown: boolean;
}

/** Three grids take the months in turn. Those either side are drawn ahead, so a step has only to show one. */
export function MonthGrids({ day, shown, ...rest }: Props): ReactNode {
  const current = monthOf(day);
  // Out of sight they would only slow the way back.
  const painted = usePainted(useIsFocused() && shown && current);
  const ready = painted ? [-1, 0, 1].map((step) => addMonths(painted, step)).filter(canShow) : [];
  const byGrid = new Map([...ready, current].map((month) => [Number(month.slice(5)) % 3, month]));
  return [...byGrid]
    .sort(([a], [b]) => a - b)
    .map(([grid, month]) => (
      <MonthGrid key={grid} {...rest} month={month} chosen={month === current ? day : undefined} />
    ));
}
