import { createSerialQueue } from '../../../src/utils/serialQueue';
import type { PageInput } from '../../protocol';
import type { PageSession } from './pageSession';

async function dispatchInput({ page, cdp }: PageSession, input: PageInput): Promise<unknown> {
    switch (input.kind) {
        case 'mouse':
            return cdp.send('Input.dispatchMouseEvent', {
                ...input.point,
                type: input.action,
                button: input.action === 'mouseMoved' && !input.isPressed ? 'none' : 'left',
                buttons: input.isPressed ? 1 : 0,
                clickCount: input.clickCount,
            });
        case 'touch': {
            const isTouching = input.action === 'touchStart' || input.action === 'touchMove';
            const touchPoints = isTouching ? [input.point] : [];
            return cdp.send('Input.dispatchTouchEvent', { type: input.action, touchPoints });
        }
        case 'longPress':
            return page.mouse.click(input.point.x, input.point.y, { button: 'right' });
        case 'wheel': {
            const { point, deltaX, deltaY } = input;
            return cdp.send('Input.dispatchMouseEvent', { ...point, type: 'mouseWheel', deltaX, deltaY });
        }
        case 'key':
            return page.keyboard.press(input.shortcut);
        case 'text':
            return page.keyboard.insertText(input.text);
    }
}

/** Returns a function that dispatches inputs one at a time. Sent concurrently, a key overtakes the tap before it. */
export function createInputQueue(session: PageSession): (input: PageInput) => Promise<void> {
    const enqueueTask = createSerialQueue();
    return async input => {
        await enqueueTask(() => dispatchInput(session, input));
    };
}
