import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** A browser reports a row's size late. If the list has shrunk meanwhile, FlashList's old handler would throw. */
export function ListCell({ onLayout, ...view }: ViewProps): ReactNode {
  return <View {...view} onLayout={useLatestCallback((event: LayoutChangeEvent) => onLayout?.(event))} />;
}
