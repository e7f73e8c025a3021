/**
 * After a touch, a browser sends a mousedown that takes the focus from a field which that touch has
 * just focused. A phone sends none, so the preview cancels it unless it lands on a field.
 */
export function keepFocusAfterTouch(): void {
  let isTouch = false;
  window.addEventListener(
    'pointerdown',
    ({ pointerType }) => {
      isTouch = pointerType === 'touch';
    },
    { capture: true },
  );
  window.addEventListener(
    'mousedown',
    (event) => {
      if (isTouch && !(event.target instanceof HTMLInputElement)) {
        event.preventDefault();
      }
    },
    { capture: true },
  );
}
