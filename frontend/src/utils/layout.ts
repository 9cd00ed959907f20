import { clamp } from '@porchlight/common/rules/photoLayout';
import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../theme/scales';

/** The width that a screen draws in: the window's on a phone, a centred column's on a desktop. */
export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, COLUMN_WIDTH);

export const inRows = <Item>(items: Item[], columns: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );

const SCROLL_ZONE = 72;

/**
 * How hard a drag scrolls its view, from -1 at the top edge to 1 at the bottom.
 * What was picked up near an edge must first move towards it.
 */
export function edgePull(startY: number, y: number, viewHeight: number): number {
  const zone = Math.min(SCROLL_ZONE, viewHeight / 4);
  const [top, bottom] = [Math.min(zone, startY), Math.max(viewHeight - zone, startY)];
  const depth = zone && clamp((y - clamp(y, top, bottom)) / zone, -1, 1);
  return depth * Math.abs(depth);
}

function subscribe(notify: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** How much of the screen a phone's keyboard covers. A browser shrinks the page instead, and gives 0. */
export const useKeyboardHeight = (): number =>
  useSyncExternalStore(subscribe, () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0);

export const useKeyboardShown = (): boolean => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
