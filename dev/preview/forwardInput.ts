import type { Unsubscribe } from '../../src/types/subscription';
import type { MouseAction, PageInput, Point, TouchAction } from '../protocol';

const LONG_PRESS_DELAY_MS = 500;
const LONG_PRESS_MAX_DISTANCE = 10;
const MODIFIER_KEYS = ['Alt', 'Control', 'Meta', 'Shift'];
/** The keys that Playwright can press: printable ASCII and editing keys. */
const PRESSABLE_KEY_PATTERN = /^([ -~]|Arrow\w+|Backspace|Delete|End|Enter|Escape|Home|PageDown|PageUp|Tab)$/;

interface InputSource {
    element: HTMLElement;
    sendInput(input: PageInput): void;
    addListener<Type extends keyof HTMLElementEventMap>(
        type: Type,
        listener: (event: HTMLElementEventMap[Type]) => void,
    ): void;
}

function getPoint(event: MouseEvent): Point {
    return { x: event.offsetX, y: event.offsetY };
}

function forwardPointer({ element, sendInput, addListener }: InputSource): void {
    /** Null when no press is in progress, and after a press has become a long-press. */
    let pressPoint: Point | null = null;
    let longPressTimer: number | undefined;

    function sendPointer(event: PointerEvent, mouseAction: MouseAction, touchAction: TouchAction): void {
        const point = getPoint(event);
        if (event.pointerType !== 'touch') {
            const clickCount = mouseAction === 'mouseMoved' ? 0 : 1;
            sendInput({ kind: 'mouse', action: mouseAction, point, isPressed: event.buttons === 1, clickCount });
        } else if (pressPoint) {
            sendInput({ kind: 'touch', action: touchAction, point });
        }
    }

    function endPress(event: PointerEvent, mouseAction: MouseAction, touchAction: TouchAction): void {
        window.clearTimeout(longPressTimer);
        if (pressPoint) {
            sendPointer(event, mouseAction, touchAction);
            pressPoint = null;
        }
    }

    function sendLongPress(event: PointerEvent): void {
        endPress(event, 'mouseMoved', 'touchCancel');
        sendInput({ kind: 'longPress', point: getPoint(event) });
    }

    addListener('pointerdown', event => {
        if (event.button === 2) {
            sendLongPress(event);
        } else if (event.button === 0 && event.isPrimary) {
            element.focus({ preventScroll: true });
            element.setPointerCapture(event.pointerId);
            pressPoint = getPoint(event);
            longPressTimer = window.setTimeout(() => sendLongPress(event), LONG_PRESS_DELAY_MS);
            sendPointer(event, 'mousePressed', 'touchStart');
        }
    });
    addListener('pointermove', event => {
        const { x, y } = getPoint(event);
        if (pressPoint && Math.hypot(x - pressPoint.x, y - pressPoint.y) > LONG_PRESS_MAX_DISTANCE) {
            window.clearTimeout(longPressTimer);
        }
        sendPointer(event, 'mouseMoved', 'touchMove');
    });
    addListener('pointerup', event => endPress(event, 'mouseReleased', 'touchEnd'));
    addListener('lostpointercapture', event => endPress(event, 'mouseMoved', 'touchCancel'));
    addListener('contextmenu', event => event.preventDefault());
    addListener('wheel', event => {
        event.preventDefault();
        sendInput({ kind: 'wheel', point: getPoint(event), deltaX: event.deltaX, deltaY: event.deltaY });
    });
}

function forwardKeyboard({ sendInput, addListener }: InputSource): void {
    addListener('keydown', event => {
        const { key } = event;
        const isShortcut = (event.ctrlKey || event.metaKey) && !event.altKey;
        const isCharacter = [...key].length === 1;
        if (isShortcut && key === 'v') {
            navigator.clipboard.readText().then(text => sendInput({ kind: 'text', text }));
        } else if (isCharacter && (event.altKey || !PRESSABLE_KEY_PATTERN.test(key))) {
            sendInput({ kind: 'text', text: key });
        } else if (PRESSABLE_KEY_PATTERN.test(key)) {
            event.preventDefault();
            const modifiers = MODIFIER_KEYS.filter(modifier => event.getModifierState(modifier));
            sendInput({ kind: 'key', shortcut: [...modifiers, key].join('+') });
        }
    });
}

/** Calls `sendInput` for the mouse, touch, wheel and keyboard input that `element` receives. */
export function forwardInput(element: HTMLElement, sendInput: (input: PageInput) => void): Unsubscribe {
    const controller = new AbortController();
    const source: InputSource = {
        element,
        sendInput,
        addListener: (type, listener) => element.addEventListener(type, listener, { signal: controller.signal }),
    };
    forwardPointer(source);
    forwardKeyboard(source);
    return () => controller.abort();
}
