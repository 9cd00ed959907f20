/** In points, and milliseconds. */
const MAX_DRIFT = 8;
const MAX_TAP = 350;
const STILL_FOR = 200;

const CONTROL = ':is([role=button], [role=tab], [role=radio], [role=checkbox]):not([aria-disabled])';

/**
 * After a tap, a browser plays through the moves of a mouse before it clicks, which takes a slow phone
 * several frames. A tap that can mean nothing else clicks at once. Every other is left to the browser.
 */
export function clickOnLifting(): void {
  let scrolledAt = -Infinity;
  let tap: { control: HTMLElement; from: Touch; at: number } | undefined;

  function begin({ target, touches, timeStamp }: TouchEvent): void {
    const control = target instanceof Element && target.closest<HTMLElement>(CONTROL);
    const [from, another] = touches;
    const stopsScrolling = timeStamp - scrolledAt < STILL_FOR;
    const endsTyping = document.activeElement?.matches(':read-write') || getSelection()?.type === 'Range';
    tap =
      control && from && !another && !stopsScrolling && !endsTyping
        ? { control, from, at: timeStamp }
        : undefined;
  }

  function follow({ changedTouches: [to] }: TouchEvent): void {
    if (tap && to && Math.hypot(to.clientX - tap.from.clientX, to.clientY - tap.from.clientY) > MAX_DRIFT)
      tap = undefined;
  }

  function end(event: TouchEvent): void {
    follow(event);
    if (!tap || !event.cancelable || scrolledAt > tap.at || event.timeStamp - tap.at > MAX_TAP) return;
    event.preventDefault();
    tap.control.click();
  }

  addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), true);
  addEventListener('touchstart', begin, true);
  addEventListener('touchmove', follow, true);
  addEventListener('touchend', end);
}
