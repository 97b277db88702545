import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { selectColumnWidths } from '../../src/store/splitGroups/splitGroupSelectors';
import { openSplitView } from '../fixtures/splitView';
import { captureWarnings } from '../support/expectedWarnings';
import { performSwipe, renderApp, runAndSettle, TABLET_WINDOW } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

const PAGE_AREA_WIDTH = TABLET_WINDOW.width - 300;

async function renderTwoColumns() {
    const app = await startTestApp();
    const { pages } = await openSplitView(app, 2);
    await renderApp(app, TABLET_WINDOW);
    const getDrawnWidths = () =>
        pages.map(({ id }) => Math.round(parseFloat(getAnimatedStyle(screen.getByTestId(`pageSlot-${id}`)).width)));
    return { app, getDrawnWidths };
}

function dragHandleTo(fraction: number) {
    return performSwipe('columnHandle-0', { translationX: (fraction - 0.5) * PAGE_AREA_WIDTH });
}

it.each([
    [0.9, [0.8, 0.2]],
    [0.05, [0.2, 0.8]],
    [0.6, [0.6, 0.4]],
])('a drag to %d stops at %j', async (fraction, expectedWidths) => {
    const { app, getDrawnWidths } = await renderTwoColumns();

    await dragHandleTo(fraction);

    expect(selectColumnWidths(app.getState())).toEqual(expectedWidths);
    await waitFor(() => expect(getDrawnWidths()).toEqual(expectedWidths.map(width => width * 100)));
});

it('moves the handle by 5% for a screen reader', async () => {
    await renderTwoColumns();
    const handle = screen.getByLabelText('Width of column 1');

    await runAndSettle(() => fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));

    expect(handle).toHaveAccessibilityValue({ text: '55%' });
});

it('returns to the stored widths when the write fails', async () => {
    const { app, getDrawnWidths } = await renderTwoColumns();
    captureWarnings();
    app.services.faults.failAfterSteps(0);

    await dragHandleTo(0.7);

    expect(screen.getByText(/^Couldn't save that change/)).toBeOnTheScreen();
    await waitFor(() => expect(getDrawnWidths()).toEqual([50, 50]));
});
