import { screen } from '@testing-library/react-native';
import { backdateVisits } from '../fixtures/archive';
import { openLoadedTab } from '../fixtures/browsing';
import { installFakeClock } from '../support/fakeClock';
import { pressControl, renderApp } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

// A virtualized list renders again from a timer, which a real clock can fire outside `act`.
installFakeClock();

/** The limit is the default of 12 hours. */
async function renderWithIdleTab(hourCount: number) {
    const app = await startTestApp();
    const { tabId } = await openLoadedTab(app, 'https://news.example/', 'Old news');
    await openLoadedTab(app, 'https://mail.example/', 'Inbox');
    await backdateVisits(app, [tabId], hourCount);
    await renderApp(app);
}

describe('opening the sidebar', () => {
    it('moves a tab last visited 13 hours ago from Today to the Archive', async () => {
        await renderWithIdleTab(13);

        await pressControl(/^Open sidebar/);

        expect(screen.getByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Old news' })).toBeNull();
        await pressControl('Archive');
        expect(screen.getByRole('button', { name: 'Actions for Old news' })).toBeOnTheScreen();
    });

    it('leaves a tab last visited 11 hours ago in Today', async () => {
        await renderWithIdleTab(11);

        await pressControl(/^Open sidebar/);

        expect(screen.getByRole('button', { name: 'Old news' })).toBeOnTheScreen();
        await pressControl('Archive');
        expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
    });
});
