const DRAG_HOLD_DURATION_MS = 200;

/** Stops a touch that is held before it moves from scrolling, because Chromium cancels a pointer that scrolls. */
export function enableTouchDrag(): void {
    let startTime = 0;
    let isDrag: boolean | null = null;

    const handleTouchStart = (event: TouchEvent): void => {
        startTime = event.timeStamp;
        isDrag = null;
    };
    const handleTouchMove = (event: TouchEvent): void => {
        isDrag ??= event.timeStamp - startTime >= DRAG_HOLD_DURATION_MS;
        if (isDrag && event.cancelable) {
            event.preventDefault();
        }
    };
    addEventListener('touchstart', handleTouchStart);
    addEventListener('touchmove', handleTouchMove, { passive: false });
}
