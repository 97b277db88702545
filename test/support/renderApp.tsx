import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AppViews } from '../../App';
import { waitUntilIdle, type TestApp } from './testApp';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1024, height: 768 };

export function setWindowSize(size: { width: number; height: number }) {
    Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
}

/** Runs something that changes a rendered app, such as a thunk or an engine event, and waits for the result. */
export async function runAndSettle<Result>(action: () => Result | Promise<Result>) {
    let result: Result;
    await act(async () => {
        result = await action();
        await waitUntilIdle();
    });
    // Effects of the render that just ended may start more work.
    await act(waitUntilIdle);
    return result!;
}

/** Renders the real screens over a started app. */
export async function renderApp(app: TestApp, windowSize = PHONE_WINDOW) {
    setWindowSize(windowSize);
    render(<AppViews runtime={app} />);
    await act(waitUntilIdle);
}

export async function pressControl(name: string | RegExp, role = 'button') {
    const control = await screen.findByRole(role, { name });
    await runAndSettle(() => fireEvent.press(control));
}

/** For a button whose handler awaits a dialog's answer. `pressControl` would await that handler. */
export function pressDialogOpener(name: string) {
    return runAndSettle(() => {
        fireEvent.press(screen.getByRole('button', { name }));
    });
}

export async function enterText(label: string | RegExp, text: string) {
    const field = await screen.findByLabelText(label);
    await runAndSettle(() => fireEvent.changeText(field, text));
}

/** Focuses the address bar, as a tap on its container does, and types `text`. */
export async function typeInAddressBar(text: string) {
    await runAndSettle(() => screen.getByLabelText('Address bar').props.onFocus());
    await enterText('Address bar', text);
}

export async function submitAddress(text: string) {
    await typeInAddressBar(text);
    await runAndSettle(() => fireEvent(screen.getByLabelText('Address bar'), 'submitEditing'));
}

/** Completes the pan gesture that has `gestureTestId`. */
export function performSwipe(gestureTestId: string, translation: { translationX?: number; translationY?: number }) {
    return runAndSettle(() =>
        fireGestureHandler(getByGestureTestId(gestureTestId), [
            { state: State.BEGAN, translationX: 0, translationY: 0 },
            { state: State.ACTIVE, translationX: 0, translationY: 0 },
            { state: State.ACTIVE, translationX: 0, translationY: 0, ...translation },
            { state: State.END, translationX: 0, translationY: 0, ...translation },
        ]),
    );
}
