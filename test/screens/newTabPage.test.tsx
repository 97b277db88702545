import { screen } from '@testing-library/react-native';
import { selectCurrentTab } from '../../src/store/tabs/tabSelectors';
import { addSpace } from '../fixtures/browsing';
import { addSavedPages } from '../fixtures/history';
import { pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { renderWithTwoSpaces } from '../support/spaceScreens';
import { startTestApp } from '../support/testApp';

async function renderWithPin() {
    const app = await startTestApp();
    await addSavedPages(app, [{ url: 'https://mail.example/', title: 'Mail' }]);
    await renderApp(app);
    return app;
}

describe('the new-tab page', () => {
    it('opens a pin as its own tab', async () => {
        const app = await renderWithPin();

        await pressControl('Open Mail');

        expect(selectCurrentTab(app.getState())).toMatchObject({ url: 'https://mail.example/', state: 'pinned' });
    });

    it("omits another Space's pins", async () => {
        const app = await renderWithPin();

        await runAndSettle(() => addSpace(app, 'Work'));

        expect(screen.queryByRole('button', { name: 'Open Mail' })).toBeNull();
    });

    it('leads to the Space Editor while there is one Space', async () => {
        await renderApp(await startTestApp());

        await pressControl('Add a Space for Another Account');

        expect(screen.getByLabelText('Space name')).toBeOnTheScreen();
    });

    it('leads to the import while there is one Space', async () => {
        await renderApp(await startTestApp());

        await pressControl('Import from Another Browser');

        expect(screen.getByRole('button', { name: 'Choose File' })).toBeOnTheScreen();
    });

    it('has no setup rows with two Spaces', async () => {
        await renderWithTwoSpaces();

        expect(screen.queryByRole('button', { name: /^(Add a Space|Import from)/ })).toBeNull();
    });
});
