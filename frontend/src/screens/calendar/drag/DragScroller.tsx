import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useScrollLock } from '../../../components/useWebPage';
import { Swipeable } from '../Swipeable';
import { DragTracker, type Grab } from './DragTracker';

interface Props<Target> extends Pick<ScrollViewProps, 'style' | 'onContentSizeChange'> {
  /** Its gesture's test id. */
  name: string;
  scroller?: RefObject<ScrollView | null>;
  /** The content's margin at each side. */
  inset?: number;
  grab: Grab<Target>;
  /** Drawn over the content, which a drag never redraws. */
  renderTarget(target: Target): ReactNode;
  onDrop(target: Target): void;
  onSwipe(by: number): void;
  children: ReactNode;
  /** Scrolls along below the content, but takes no drag. */
  footer?: ReactNode;
}

/** Scrolls up and down, turns the page on a swipe, and drags whatever `grab` finds under a held finger or a mouse. */
export function DragScroller<Target>({
  name,
  scroller: givenScroller,
  inset,
  grab,
  renderTarget,
  onDrop,
  onSwipe,
  children,
  footer,
  ...scrollProps
}: Props<Target>): ReactNode {
  const ownScroller = useRef<ScrollView>(null);
  const scroller = givenScroller ?? ownScroller;
  const [target, setTarget] = useState<Target>();
  const handlers = {
    grab: useLatestCallback(grab),
    drop: useLatestCallback(onDrop),
    scrollTo: useLatestCallback((y: number) => scroller.current?.scrollTo({ y, animated: false })),
    show: setTarget,
  };
  const [tracker] = useState(() => new DragTracker<Target>(name, handlers));
  const area = useScrollLock(tracker.isDragging);
  useEffect(() => () => tracker.end(false), [tracker]);

  return (
    <ScrollView
      {...scrollProps}
      ref={scroller}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => tracker.noteScroll(nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => tracker.noteHeights({ view: nativeEvent.layout.height })}
    >
      <Swipeable onSwipe={onSwipe}>
        <GestureDetector gesture={tracker.gesture} touchAction="pan-y">
          <View
            ref={area}
            collapsable={false}
            style={{ marginHorizontal: inset }}
            onLayout={({ nativeEvent }) => tracker.noteHeights({ content: nativeEvent.layout.height })}
          >
            {children}
            {target !== undefined && (
              <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
                {renderTarget(target)}
              </View>
            )}
          </View>
        </GestureDetector>
      </Swipeable>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
