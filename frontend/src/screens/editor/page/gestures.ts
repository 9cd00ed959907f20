export interface Gesture<Value> {
  move(value: Value): void;
  /** It is not done when the system took the touch away. */
  end(isDone: boolean): void;
}

/** In points, since the drag began. */
export interface Movement {
  x: number;
  y: number;
}

/** By mouse, pen or finger. A drag that starts on the handle never scrolls the page or moves the caret. */
export function listenForDrag(handle: HTMLElement, start: () => Gesture<Movement> | undefined): void {
  handle.addEventListener('pointerdown', (from) => {
    if (!from.isPrimary || from.button) return;
    const gesture = start();
    const dragging = new AbortController();
    const { signal } = dragging;
    function end({ type }: PointerEvent): void {
      dragging.abort();
      handle.classList.remove('held');
      gesture?.end(type === 'pointerup');
    }
    const move = ({ clientX, clientY }: PointerEvent): void =>
      gesture?.move({ x: clientX - from.clientX, y: clientY - from.clientY });
    handle.setPointerCapture(from.pointerId);
    handle.classList.add('held');
    document.addEventListener('pointermove', move, { signal, capture: true });
    // A second finger makes it a pinch, which on a small photo often starts on a handle.
    for (const type of ['pointerup', 'pointercancel', 'pointerdown'] as const)
      document.addEventListener(type, end, { signal, capture: true });
  });
  // In editable text, `touch-action` alone would leave iOS its magnifier and its selection.
  for (const type of ['touchstart', 'mousedown'])
    handle.addEventListener(type, (event) => event.cancelable && event.preventDefault(), { passive: false });
}

function spanOf(touches: TouchList): number {
  const [one, other] = Array.from(touches);
  return one && other ? Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY) : 0;
}

/** Two fingers, at least one of them on a `selector`. One finger still scrolls, as do two once a scroll has begun. */
export function listenForPinch(
  scroller: HTMLElement,
  selector: string,
  start: (target: Element) => Gesture<number> | undefined,
): void {
  let pinch: { span: number; gesture?: Gesture<number> } | undefined;
  function begin(event: TouchEvent): void {
    const { touches, cancelable } = event;
    if (pinch || touches.length !== 2 || !cancelable) return;
    const [target] = Array.from(touches).flatMap(
      (touch) => (touch.target as Element).closest(selector) ?? [],
    );
    if (!target || !spanOf(touches)) return;
    event.preventDefault();
    pinch = { span: spanOf(touches), gesture: start(target) };
  }
  function move(event: TouchEvent): void {
    if (!pinch) return;
    if (event.cancelable) event.preventDefault();
    pinch.gesture?.move(spanOf(event.touches) / pinch.span);
  }
  function end({ type }: TouchEvent): void {
    const gesture = pinch?.gesture;
    pinch = undefined;
    gesture?.end(type === 'touchend');
  }
  scroller.addEventListener('touchstart', begin, { passive: false });
  scroller.addEventListener('touchmove', move, { passive: false });
  scroller.addEventListener('touchend', end);
  scroller.addEventListener('touchcancel', end);
}
