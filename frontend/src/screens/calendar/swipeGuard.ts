// A drag with a mouse ends in a click on whatever it began on, in the same turn as its release.
let swipeIsEnding = false;

export function noteSwipeEnd(): void {
  swipeIsEnding = true;
  setTimeout(() => (swipeIsEnding = false));
}

/** Wraps what a tap does inside a `Swipeable`. */
export const unlessSwiped =
  <Value = void>(act: (value: Value) => void) =>
  (value: Value): void => {
    if (!swipeIsEnding) act(value);
  };
