import { LONG_PRESS_MILLISECONDS, TOUCH_SLOP } from '@/features/tasks/utils/gestureConstants';

function isRowLifted(): boolean {
  return document.querySelector('[data-testid="dragged-row"]') !== null;
}

/** On a device, a gesture that has started cancels the press and the scroll under it. */
export function emulateNativeTouches(): void {
  let pointerDown: PointerEvent | undefined;
  addEventListener('pointerdown', (event) => (pointerDown = event), { capture: true });

  function suppressClickAfterGesture(event: MouseEvent): void {
    const isOnRow =
      event.target instanceof Element && event.target.closest('[data-testid$="-row"]');
    const isFromKeyboard = event.detail === 0;
    if (!pointerDown || !isOnRow || isFromKeyboard) return;
    const distance = Math.hypot(event.x - pointerDown.x, event.y - pointerDown.y);
    const duration = event.timeStamp - pointerDown.timeStamp;
    if (distance > TOUCH_SLOP || duration > LONG_PRESS_MILLISECONDS) event.stopPropagation();
  }
  addEventListener('click', suppressClickAfterGesture, { capture: true });

  // A browser stops reporting a captured pointer when the lifted row scrolls away and unmounts.
  function captureDragOnList({ target, pointerId, buttons }: PointerEvent): void {
    if (buttons === 0 || !isRowLifted() || !(target instanceof Element)) return;
    target.closest('[data-testid$="-list"]')?.setPointerCapture(pointerId);
  }
  addEventListener('pointermove', captureDragOnList);

  // gesture-handler would cancel the drag when the capture moves.
  function hideCaptureChange(event: Event): void {
    if (isRowLifted()) event.stopPropagation();
  }
  addEventListener('lostpointercapture', hideCaptureChange, { capture: true });

  function suppressDuringDrag(event: Event): void {
    if (isRowLifted() && event.cancelable) event.preventDefault();
  }
  addEventListener('touchmove', suppressDuringDrag, { passive: false });
  addEventListener('contextmenu', suppressDuringDrag);
}
