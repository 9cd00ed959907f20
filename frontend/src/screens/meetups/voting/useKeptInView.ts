import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

interface KeptInView {
  scroller: Pick<ScrollViewProps, 'onScroll'> & { ref: RefObject<ScrollView | null> };
  item: RefObject<View | null>;
}

/** When another item is chosen, scrolls just far enough to show its foot. */
export function useKeptInView(chosenId: string): KeptInView {
  const ref = useRef<ScrollView>(null);
  const item = useRef<View>(null);
  const scrolled = useRef(0);
  useEffect(() => {
    if (!chosenId) return;
    ref.current?.getNativeScrollRef()?.measureInWindow((_left, top, _width, room) =>
      item.current?.measureInWindow((_x, y, _itemWidth, height) => {
        const distance = y - top + Math.min(0, height - room);
        if (distance > 0) ref.current?.scrollTo({ y: scrolled.current + distance });
      }),
    );
  }, [chosenId]);
  return {
    scroller: { ref, onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y) },
    item,
  };
}
