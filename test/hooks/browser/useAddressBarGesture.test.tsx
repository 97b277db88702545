import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useAddressBarGesture } from '../../../src/hooks/browser/useAddressBarGesture';
import { openLoadedTab } from '../../fixtures/browsing';
import { runAndSettle } from '../../support/renderApp';
import { startTestApp, type TestApp } from '../../support/testApp';

/** Resolves the signs of the offsets that the page jumps to, as opposed to those that it animates to. */
async function listJumpSignsAfterLeftSwipe(app: TestApp) {
    const pageOffset = { set: jest.fn() };
    const { result } = renderHook(() => useAddressBarGesture(pageOffset, { set: jest.fn() }, true), {
        wrapper: ({ children }) => <Provider store={app.store}>{children}</Provider>,
    });
    const event = { translationX: -150, translationY: 0, velocityX: 0, velocityY: 0 };
    await runAndSettle(() => result.current.handlers.onEnd(event, true));
    return pageOffset.set.mock.calls.flat().filter(Number.isFinite).map(Math.sign);
}

describe('useAddressBarGesture', () => {
    it('slides the next tab in from the right', async () => {
        const app = await startTestApp();
        await openLoadedTab(app, 'https://second.example/');
        await openLoadedTab(app, 'https://first.example/');

        expect(await listJumpSignsAfterLeftSwipe(app)).toEqual([1]);
    });

    it('slides the page back when there is no next tab', async () => {
        const app = await startTestApp();
        await openLoadedTab(app, 'https://first.example/');

        expect(await listJumpSignsAfterLeftSwipe(app)).toEqual([]);
    });
});
