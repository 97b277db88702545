import { fireEvent, screen } from '@testing-library/react-native';
import { LINK_URL, longPressLink } from '../fixtures/links';
import { installFakeClock } from '../support/fakeClock';
import { finishAnimations } from '../support/finishAnimations';
import { chooseFromMenu, queryButton, renderWithPage } from '../support/pageMenu';
import { pressControls } from '../support/passwordScreens';
import { enterText, performSwipe, pressControl, runAndSettle } from '../support/renderApp';

installFakeClock();

async function dragSheet(gestureTestId: string, translationY = 200) {
    await performSwipe(gestureTestId, { translationY });
    await finishAnimations();
}

describe.each(['sheetHandleDrag', 'sheetContentDrag'])('%s', gestureTestId => {
    it.each([
        ['a sheet', ['Menu']],
        ['an action menu', ['Open sidebar', 'Space menu']],
        ['a sheet with a virtualized list', ['Menu', 'Add to Split View']],
    ])('closes %s', async (_sheetKind, labels) => {
        await renderWithPage();
        await pressControls(...labels);

        await dragSheet(gestureTestId);

        expect(queryButton('Close')).toBeNull();
    });

    it('keeps typed text until the user discards it', async () => {
        await renderWithPage();
        await chooseFromMenu('Save to Folder');
        await enterText('Title', 'Reef notes');

        await dragSheet(gestureTestId);
        await pressControl('Keep Editing');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Reef notes');
    });
});

it.each([30, -200])('leaves a sheet open after a drag of %d dp', async translationY => {
    await renderWithPage();
    await pressControl('Menu');

    await dragSheet('sheetHandleDrag', translationY);

    expect(queryButton('Close')).toBeOnTheScreen();
});

it('leaves a drag to content that is scrolled', async () => {
    await renderWithPage();
    await pressControl('Menu');
    await runAndSettle(() =>
        fireEvent.scroll(screen.getByTestId('sheetContent'), { nativeEvent: { contentOffset: { y: 80 } } }),
    );

    await dragSheet('sheetContentDrag');

    expect(queryButton('Close')).toBeOnTheScreen();
});

it('closes Peek by a drag on its header', async () => {
    const { app, pageId } = await renderWithPage();
    await longPressLink(app, pageId, LINK_URL);
    await pressControl('Peek');

    await dragSheet('sheetHandleDrag');

    expect(queryButton('Keep as Tab')).toBeNull();
});
