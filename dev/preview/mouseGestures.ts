import { SWIPE_ACTIVATION_DISTANCE } from '../../src/utils/swipe';

const IDLE_ADDRESS_FIELD_SELECTOR = '[aria-label="Address bar"]:not(:focus)';

/** Makes the mouse act as a finger: the address field takes the focus on release, and a swipe is not a tap. */
export function enableMouseGestures(): void {
    let pressPoint = { x: 0, y: 0 };

    const handleMouseDown = (event: MouseEvent): void => {
        pressPoint = event;
        if (event.target instanceof Element && event.target.matches(IDLE_ADDRESS_FIELD_SELECTOR)) {
            event.preventDefault();
        }
    };
    const handleMouseUp = (event: MouseEvent): void => {
        // react-native-web ignores the press of a secondary button, and then warns about its release.
        if (event.button !== 0) {
            event.stopPropagation();
        }
    };
    const handleClick = (event: MouseEvent): void => {
        const distance = Math.hypot(event.x - pressPoint.x, event.y - pressPoint.y);
        // `detail` is 0 for a click by the keyboard.
        if (event.detail > 0 && distance > SWIPE_ACTIVATION_DISTANCE) {
            event.stopPropagation();
        }
    };

    addEventListener('mousedown', handleMouseDown, { capture: true });
    addEventListener('click', handleClick, { capture: true });
    document.body.addEventListener('mouseup', handleMouseUp);
}
