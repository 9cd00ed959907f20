import isEqual from 'fast-deep-equal';
import { Platform } from 'react-native';
import { Gesture, PointerType, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { edgePull } from '../../../utils/layout';
import { noteSwipeEnd } from '../Swipeable';

export interface Point {
  x: number;
  y: number;
}

/**
 * Takes hold of what lies at a point of the content, and gives where a drop at another point would put it.
 * A mouse needs no hold, so its `sideways` start may be meant as a swipe.
 */
export type Grab<Target> = (start: Point, sideways: boolean) => ((point: Point) => Target) | undefined;

interface Handlers<Target> {
  grab: Grab<Target>;
  show(target: Target | undefined): void;
  drop(target: Target): void;
  scrollTo(y: number): void;
}

interface Drag<Target> {
  targetAt(point: Point): Target;
  target?: Target;
  /** In the scroller's window, as is `pointer`. */
  start: Point;
  pointer: Point;
  /** Where `start` is on the screen. */
  origin: Point;
}

const HOLD_MS = 300;
const SLOP = 5;
/** In points a millisecond, at the very edge. */
const EDGE_SPEED = 0.6;

type Pointer = Point & { absoluteX: number; absoluteY: number };
type TouchHandler = Parameters<PanGesture['onTouchesDown']>[0];

/** A mouse drags at once, so that a slow click stays a click. */
const failForMouse: TouchHandler = ({ pointerType }, state) => {
  if (pointerType === PointerType.MOUSE) state.fail();
};

/** Follows one drag outside React, scrolls while it rests near an edge, and reports only a change of target. */
export class DragTracker<Target> {
  readonly gesture: ComposedGesture;
  private drag?: Drag<Target>;
  private pressed = { x: 0, y: 0, absoluteX: 0, absoluteY: 0 };
  private heights = { view: 0, content: 0 };
  private scrolled = 0;
  private isScrolling = false;
  private frame = 0;

  constructor(
    name: string,
    private readonly handlers: Handlers<Target>,
  ) {
    // Only the hold starts it, however far a quick finger goes.
    const hold = this.pan()
      .activateAfterLongPress(HOLD_MS)
      .minDistance(1000)
      .onStart(this.beginHold)
      .withTestId(name);
    this.gesture =
      Platform.OS === 'web'
        ? Gesture.Race(
            hold.onTouchesDown(failForMouse),
            this.pan().manualActivation(true).onTouchesMove(this.followMouse),
          )
        : Gesture.Race(hold);
  }

  readonly isDragging = (): boolean => !!this.drag;

  noteHeights(heights: { view?: number; content?: number }): void {
    Object.assign(this.heights, heights);
  }

  noteScroll(y: number): void {
    // Reports of its own scrolling come a frame late.
    if (this.isScrolling) return;
    this.scrolled = y;
    this.aim();
  }

  end(isDropped: boolean): void {
    if (!this.drag) return;
    const { target } = this.drag;
    this.drag = undefined;
    this.isScrolling = false;
    cancelAnimationFrame(this.frame);
    this.handlers.show(undefined);
    if (isDropped && target !== undefined) this.handlers.drop(target);
  }

  // Callbacks are fields, since Babel would make worklets of inline ones, and those have no `this`.
  private pan(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(this.press)
      .onUpdate(this.follow)
      .onEnd(this.release);
  }

  private readonly press = (event: Pointer): void => void (this.pressed = event);
  private readonly beginHold = (): void => void this.begin(false);
  private readonly release = (_: unknown, completed: boolean): void => {
    noteSwipeEnd();
    this.end(completed);
  };

  private readonly followMouse: TouchHandler = ({ pointerType, allTouches: [touch] }, state) => {
    if (pointerType !== PointerType.MOUSE || !touch || this.drag) return;
    const across = Math.abs(touch.absoluteX - this.pressed.absoluteX);
    const down = Math.abs(touch.absoluteY - this.pressed.absoluteY);
    if (Math.max(across, down) < SLOP) return;
    const sideways = across > down;
    // Pulling at what cannot move is no click either.
    if (this.begin(sideways) || !sideways) state.activate();
    else state.fail();
  };

  private readonly follow = ({ absoluteX, absoluteY }: Pointer): void => {
    if (!this.drag) return;
    const { start, origin } = this.drag;
    const [x, y] = [absoluteX - origin.x, absoluteY - origin.y];
    // A resting finger trembles.
    this.drag.pointer = Math.hypot(x, y) < SLOP ? start : { x: start.x + x, y: start.y + y };
    this.aim();
  };

  private begin(sideways: boolean): boolean {
    const { x, y, absoluteX, absoluteY } = this.pressed;
    const targetAt = this.handlers.grab({ x, y }, sideways);
    if (!targetAt) return false;
    const start = { x, y: y - this.scrolled };
    this.drag = { targetAt, start, pointer: start, origin: { x: absoluteX, y: absoluteY } };
    this.aim();
    this.scrollAtEdges();
    return true;
  }

  private aim(): void {
    if (!this.drag) return;
    const { x, y } = this.drag.pointer;
    const target = this.drag.targetAt({ x, y: clamp(y, 0, this.heights.view) + this.scrolled });
    if (!isEqual(target, this.drag.target)) this.handlers.show((this.drag.target = target));
  }

  private scrollAtEdges(before?: number): void {
    this.frame = requestAnimationFrame((time) => {
      if (!this.drag) return;
      const step =
        edgePull(this.drag.start.y, this.drag.pointer.y, this.heights.view) *
        EDGE_SPEED *
        (time - (before ?? time));
      const furthest = Math.max(this.scrolled, this.heights.content - this.heights.view);
      const y = clamp(this.scrolled + step, 0, furthest);
      this.isScrolling = y !== this.scrolled;
      if (this.isScrolling) {
        this.handlers.scrollTo((this.scrolled = y));
        this.aim();
      }
      this.scrollAtEdges(time);
    });
  }
}
