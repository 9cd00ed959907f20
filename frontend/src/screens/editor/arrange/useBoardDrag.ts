import { clamp } from '@porchlight/common/rules/photoLayout';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type ScrollView } from 'react-native';
import { Gesture, PointerType, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { edgePull } from '../../../utils/layout';
import { itemAt, targetAt, type BoardLayout, type DropTarget, type ItemId, type Point } from './boardLayout';

const HOLD_TIME = 250;
/** A pointer that stays this near to where it came down has tapped. */
const TAP_SLOP = 8;
/** A browser ends a drag with a click on what it began on. */
const CLICK_DELAY = 300;
/** In points a millisecond, at the very edge. */
const SCROLL_SPEED = 1.4;

interface Pointer extends Point {
  absoluteX: number;
  absoluteY: number;
  pointerType: PointerType;
}

interface Touch {
  id: ItemId;
  /** Where it came down: in the window, and in the part of the board that shows. */
  down: Point;
  start: Point;
  at: Point;
  hasMoved: boolean;
  isHeld: boolean;
}

export interface Drag {
  id: ItemId;
  target?: DropTarget;
}

interface Options {
  layout: BoardLayout;
  scroller: RefObject<ScrollView | null>;
  viewHeight: number;
  onPress(id: ItemId): void;
  onDrop(id: ItemId, target: DropTarget): void;
}

export interface BoardDrag {
  drag?: Drag;
  /** In the part of the board that shows. */
  pointer: SharedValue<Point>;
  /** For the whole board. A finger must hold first, so that it can also scroll. */
  gesture: ComposedGesture;
  /** For a view whose corner is at this point of the board. It drags at once. */
  gripGesture(corner: Point): PanGesture;
  isHolding(): boolean;
  pressUnlessDragged(id: ItemId): void;
  noteScroll(top: number): void;
  reveal(top: number, bottom: number): void;
}

interface Handlers {
  press(event: Pointer, corner: Point): void;
  follow(event: Pointer): void;
  release(event: Pointer, completed: boolean): void;
}

const panOf = ({ press, follow, release }: Handlers, corner: Point = { x: 0, y: 0 }): PanGesture =>
  Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeCursor('grabbing')
    .onBegin((event) => press(event, corner))
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(release);

export function useBoardDrag({ layout, scroller, viewHeight, onPress, onDrop }: Options): BoardDrag {
  const [drag, setDrag] = useState<Drag>();
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const touchRef = useRef<Touch>(undefined);
  const scrollTopRef = useRef(0);
  const hasJustEndedRef = useRef(false);

  const targetOf = ({ id, at, hasMoved }: Touch): DropTarget | undefined =>
    hasMoved
      ? targetAt(layout, id, { x: at.x, y: clamp(at.y, 0, viewHeight) + scrollTopRef.current })
      : undefined;

  const scrollPullOf = ({ at, start, hasMoved }: Touch): number =>
    hasMoved ? edgePull(start.y, at.y, viewHeight) : 0;

  const scrollTo = useLatestCallback((top: number) => {
    scrollTopRef.current = clamp(top, 0, Math.max(0, layout.height - viewHeight));
    scroller.current?.scrollTo({ y: scrollTopRef.current, animated: false });
  });

  const press = useLatestCallback((event: Pointer, corner: Point) => {
    if (touchRef.current?.isHeld) return;
    const [x, y] = [corner.x + event.x, corner.y + event.y];
    const id = event.pointerType === PointerType.KEY ? undefined : itemAt(layout, { x, y });
    const [down, start] = [
      { x: event.absoluteX, y: event.absoluteY },
      { x, y: y - scrollTopRef.current },
    ];
    touchRef.current =
      id === undefined ? undefined : { id, down, start, at: start, hasMoved: false, isHeld: false };
    hasJustEndedRef.current = false;
  });

  const follow = useLatestCallback(({ absoluteX, absoluteY }: Pointer) => {
    const touch = touchRef.current;
    if (!touch) return;
    const [x, y] = [absoluteX - touch.down.x, absoluteY - touch.down.y];
    const at = { x: touch.start.x + x, y: touch.start.y + y };
    touchRef.current = {
      ...touch,
      at,
      isHeld: true,
      hasMoved: touch.hasMoved || Math.hypot(x, y) > TAP_SLOP,
    };
    pointer.set(at);
    if (!touch.isHeld) setDrag({ id: touch.id });
  });

  const release = useLatestCallback((_: unknown, completed: boolean) => {
    const touch = touchRef.current;
    touchRef.current = undefined;
    setDrag(undefined);
    if (!touch) return;
    if (Platform.OS === 'web') {
      // By a timer, since a slow drop could use up the time before the click is handled.
      hasJustEndedRef.current = true;
      setTimeout(() => (hasJustEndedRef.current = false), CLICK_DELAY);
    }
    const target = targetOf(touch);
    if (completed && target) onDrop(touch.id, target);
    else if (completed && !touch.hasMoved) onPress(touch.id);
  });

  const onFrame = useLatestCallback((elapsed: number) => {
    const touch = touchRef.current;
    if (!touch?.isHeld) return;
    const pull = scrollPullOf(touch);
    if (pull) scrollTo(scrollTopRef.current + pull * SCROLL_SPEED * Math.min(elapsed, 50));
    const target = targetOf(touch);
    if (!isEqual(target, drag?.target)) setDrag({ id: touch.id, target });
  });

  const isDragging = !!drag;
  useEffect(() => {
    if (!isDragging) return;
    let before: number | undefined;
    let frame = 0;
    const tick = (now: number): void => {
      onFrame(now - (before ?? now));
      before = now;
      frame = requestAnimationFrame(tick);
    };
    frame = requestAnimationFrame(tick);
    return () => cancelAnimationFrame(frame);
  }, [isDragging, onFrame]);

  const byHolding = panOf({ press, follow, release })
    .activateAfterLongPress(HOLD_TIME)
    .withTestId('holdAndDrag');
  const byMouse = panOf({ press, follow, release })
    .enabled(Platform.OS === 'web')
    .onTouchesDown(({ pointerType }, state) => pointerType !== PointerType.MOUSE && state.fail());

  return {
    drag,
    pointer,
    gesture: Gesture.Race(byHolding, byMouse),
    gripGesture: (corner) => panOf({ press, follow, release }, corner),
    isHolding: useLatestCallback(() => !!touchRef.current?.isHeld),
    pressUnlessDragged: useLatestCallback((id: ItemId) => {
      if (!touchRef.current?.isHeld && !hasJustEndedRef.current) onPress(id);
    }),
    noteScroll: useLatestCallback((top: number) => {
      // A phone reports a frame late, which would hold the edge's own scrolling back.
      if (!touchRef.current || !scrollPullOf(touchRef.current)) scrollTopRef.current = top;
    }),
    reveal: useLatestCallback((top: number, bottom: number) =>
      scrollTo(clamp(scrollTopRef.current, bottom - viewHeight, top)),
    ),
  };
}
