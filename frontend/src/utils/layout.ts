import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../theme/scales';

/** The width that a screen draws in: the window's on a phone, a centred column's on a desktop. */
export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, COLUMN_WIDTH);

export const inRows = <Item>(items: Item[], columns: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );
