/**
 * On a phone, `scrollEnabled={false}` applies to a touch that is already down, which lets a long
 * press turn into a drag. A browser reads `touch-action` only when the touch starts.
 */
export function applyTouchActionDuringTouches(): void {
  const isScrollDisabled = (target: EventTarget) =>
    target instanceof Element &&
    getComputedStyle(target).touchAction === 'none' &&
    getComputedStyle(target).overflowY === 'hidden';

  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && event.composedPath().some(isScrollDisabled)) event.preventDefault();
    },
    { passive: false },
  );
}
