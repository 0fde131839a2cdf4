/** A native gesture gives its `ScrollView` this `touch-action`, and disabling it hides the overflow. */
function isDisabledScrollView(target: EventTarget): boolean {
  if (!(target instanceof HTMLElement)) return false;
  return target.style.touchAction === 'auto' && getComputedStyle(target).overflowY === 'hidden';
}

/**
 * On a phone, `scrollEnabled={false}` applies to a touch that is already down, which lets a long
 * press turn into a drag. A browser reads `touch-action` only when the touch starts.
 */
export function applyTouchActionDuringTouches(): void {
  document.addEventListener(
    'touchmove',
    (event) => {
      if (event.cancelable && event.composedPath().some(isDisabledScrollView))
        event.preventDefault();
    },
    { passive: false },
  );
}
