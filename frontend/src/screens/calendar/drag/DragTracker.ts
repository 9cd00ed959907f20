import isEqual from 'fast-deep-equal';
import { Platform } from 'react-native';
import { Gesture, PointerType, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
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
const EDGE = 48;
/** In points a millisecond, at the very edge. */
const EDGE_SPEED = 0.7;

/** Follows one drag outside React, scrolls while it rests near an edge, and reports only a change of target. */
export class DragTracker<Target> {
  readonly gesture: ComposedGesture;
  private drag?: Drag<Target>;
  private pressed = { x: 0, y: 0, absoluteX: 0, absoluteY: 0 };
  private heights = { view: 0, content: 0 };
  private scrolled = 0;
  private isScrolling = false;
  private frame = 0;

  constructor(private readonly handlers: Handlers<Target>) {
    // Only the hold starts it, however far a quick finger goes.
    const hold = this.pan().activateAfterLongPress(HOLD_MS).minDistance(1000);
    hold.onStart(() => this.begin(false));
    this.gesture = Gesture.Race(hold, ...(Platform.OS === 'web' ? [this.mousePan(hold)] : []));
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
    noteSwipeEnd();
    this.handlers.show(undefined);
    if (isDropped && target !== undefined) this.handlers.drop(target);
  }

  private pan(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin((event) => void (this.pressed = event))
      .onUpdate(({ absoluteX, absoluteY }) => this.moveTo(absoluteX, absoluteY))
      .onEnd((_, completed) => this.end(completed));
  }

  /** A mouse drags at once, and a slow click stays a click. */
  private mousePan(hold: PanGesture): PanGesture {
    hold.onTouchesDown(({ pointerType }, state) => void (pointerType === PointerType.MOUSE && state.fail()));
    return this.pan()
      .manualActivation(true)
      .onTouchesMove(({ pointerType, allTouches: [touch] }, state) => {
        if (pointerType !== PointerType.MOUSE || !touch || this.drag) return;
        const across = Math.abs(touch.absoluteX - this.pressed.absoluteX);
        const down = Math.abs(touch.absoluteY - this.pressed.absoluteY);
        if (Math.max(across, down) < SLOP) return;
        if (this.begin(across > down)) state.activate();
        else state.fail();
      });
  }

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

  private moveTo(screenX: number, screenY: number): void {
    if (!this.drag) return;
    const { start, origin } = this.drag;
    this.drag.pointer = { x: start.x + screenX - origin.x, y: start.y + screenY - origin.y };
    this.aim();
  }

  private aim(): void {
    if (!this.drag) return;
    const { x, y } = this.drag.pointer;
    const target = this.drag.targetAt({ x, y: clamp(y, 0, this.heights.view) + this.scrolled });
    if (!isEqual(target, this.drag.target)) this.handlers.show((this.drag.target = target));
  }

  /** From -1 at the top edge to 1 at the bottom. A drag that begins near an edge must first move towards it. */
  private pullOf({ start, pointer: { y } }: Drag<Target>): number {
    const above = Math.min(EDGE, start.y - SLOP) - y;
    const below = y - Math.max(this.heights.view - EDGE, start.y + SLOP);
    return clamp(below / EDGE, 0, 1) - clamp(above / EDGE, 0, 1);
  }

  private scrollAtEdges(before?: number): void {
    this.frame = requestAnimationFrame((time) => {
      if (!this.drag) return;
      const step = this.pullOf(this.drag) * EDGE_SPEED * (time - (before ?? time));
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
