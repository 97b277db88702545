import { fireEvent, screen } from '@testing-library/react-native';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { privateBrowsingShown } from '../../src/store/selection/privateTabsSlice';
import { spaceShown } from '../../src/store/selection/selectionSlice';
import { openLoadedTab } from '../fixtures/browsing';
import { addSavedPages, addVisits } from '../fixtures/history';
import { captureWarnings } from '../support/expectedWarnings';
import { pressControl, renderApp, runAndSettle, typeInAddressBar } from '../support/renderApp';
import { countTaps, startWithTwoSpaces } from '../support/spaceScreens';

/** Personal is on screen. Work and Private Browsing have pages about invoices. */
async function renderWithInvoices() {
    const { app, personalId, workId } = await startWithTwoSpaces();
    await openLoadedTab(app, 'https://a.example/private', 'Private invoice', { isPrivate: true });
    app.dispatch(spaceShown(workId));
    await openLoadedTab(app, 'https://a.example/open', 'Open invoice');
    await addSavedPages(app, [{ url: 'https://a.example/saved', title: 'Saved invoice' }]);
    await addVisits(app, [{ url: 'https://a.example/visited', title: 'Visited invoice' }]);
    app.dispatch(spaceShown(personalId));
    await renderApp(app);
    return { app, workId };
}

describe('Search other Spaces', () => {
    it('shows nothing from another Space before it is pressed', async () => {
        await renderWithInvoices();

        await typeInAddressBar('invoice');

        expect(screen.queryByText(/ invoice$/)).toBeNull();
    });

    it.each([
        ['Open invoice', 'https://a.example/open'],
        ['Saved invoice', 'https://a.example/saved'],
        ['Visited invoice', 'https://a.example/visited'],
    ])('opens %j in its own Space in 3 taps, typed once', async (title, url) => {
        const { app, workId } = await renderWithInvoices();

        const tapCount = await countTaps(async () => {
            fireEvent.press(screen.getByLabelText('Address bar'));
            await typeInAddressBar('invoice');
            await pressControl('Search other Spaces');
            await pressControl(title);
        });

        expect(tapCount).toBe(3);
        expect(selectCurrentPage(app.getState())).toMatchObject({ url, spaceId: workId });
    });

    it("lists results under their Space's name, and no private tab", async () => {
        await renderWithInvoices();
        await typeInAddressBar('invoice');

        await pressControl('Search other Spaces');

        expect(screen.getByRole('heading', { name: 'Work' })).toBeOnTheScreen();
        expect(screen.queryByText('Private invoice')).toBeNull();
    });

    it('says when nothing matches', async () => {
        await renderWithInvoices();
        await typeInAddressBar('receipt');

        await pressControl('Search other Spaces');

        expect(screen.getByText('Nothing in your other Spaces matches.')).toBeOnTheScreen();
    });

    it('reports a failed read instead of no matches', async () => {
        const { app } = await renderWithInvoices();
        await typeInAddressBar('visited');
        captureWarnings();
        jest.spyOn(app.services.sqlConnection, 'executeSql').mockRejectedValue(new Error('disk I/O error'));

        await pressControl('Search other Spaces');

        expect(screen.getByText(/Couldn't read the history of Work/)).toBeOnTheScreen();
    });

    it('is absent in Private Browsing', async () => {
        const { app } = await renderWithInvoices();
        await runAndSettle(() => app.dispatch(privateBrowsingShown()));

        await typeInAddressBar('invoice');

        expect(screen.queryByText('Search other Spaces')).toBeNull();
    });
});
