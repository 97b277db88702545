import { postToHost } from './postToHost';

const MIN_DIRECTION_DISTANCE = 24;

/** Reports the direction in which the user scrolls the main frame, and the position at which each scroll ends. */
export function observeScrolling(): void {
    if (window !== window.top) {
        return;
    }
    let isUserScrolling = false;
    let reportedDirection: 'up' | 'down' | null = null;
    let startY = 0;

    for (const eventType of ['wheel', 'touchmove']) {
        addEventListener(eventType, () => (isUserScrolling = true), { capture: true, passive: true });
    }
    // A taller view scrolls a page that is at its end. `resize` fires before that `scroll`.
    addEventListener('resize', () => (startY = scrollY));
    addEventListener('scroll', () => {
        if (
            isUserScrolling &&
            (Math.abs(scrollY - startY) >= MIN_DIRECTION_DISTANCE || (scrollY === 0 && startY > 0))
        ) {
            const direction = scrollY > startY ? 'down' : 'up';
            if (direction !== reportedDirection) {
                postToHost({ kind: 'engineEvent', event: { type: 'scrollDirectionChanged', direction } });
            }
            reportedDirection = direction;
            startY = scrollY;
        }
    });
    addEventListener('scrollend', () => {
        isUserScrolling = false;
        reportedDirection = null;
        startY = scrollY;
        postToHost({ kind: 'scrollEnded', scrollY });
    });
}
