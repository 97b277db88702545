import { screen } from '@testing-library/react-native';
import { openLoadedTab } from '../fixtures/browsing';
import { performSwipe, renderApp } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

/** The sidebar lists the newest tab first, so the order is first, second, third. */
async function renderThreeTabs() {
    const app = await startTestApp();
    await openLoadedTab(app, 'https://third.example/');
    const second = await openLoadedTab(app, 'https://second.example/');
    await openLoadedTab(app, 'https://first.example/');
    await renderApp(app);
    return { app, second };
}

describe('a swipe on the address bar', () => {
    it('shows the next tab when it goes left', async () => {
        const { app, second } = await renderThreeTabs();

        await performSwipe('addressBarSwipe', { translationX: -150 });

        expect(screen.getByText('second.example')).toBeOnTheScreen();
        expect(app.engine.getPage(second.pageId).isActive).toBe(true);
    });

    it('shows the previous tab when it goes right', async () => {
        await renderThreeTabs();
        await performSwipe('addressBarSwipe', { translationX: -150 });
        await performSwipe('addressBarSwipe', { translationX: -150 });

        await performSwipe('addressBarSwipe', { translationX: 150 });

        expect(screen.getByText('second.example')).toBeOnTheScreen();
    });

    it('keeps the tab when it is too short', async () => {
        await renderThreeTabs();

        await performSwipe('addressBarSwipe', { translationX: -20 });

        expect(screen.getByText('first.example')).toBeOnTheScreen();
    });

    it('opens the sidebar when it goes up', async () => {
        await renderThreeTabs();

        await performSwipe('addressBarSwipe', { translationY: -120 });

        expect(screen.getByRole('button', { name: 'Close sidebar' })).toBeOnTheScreen();
    });
});
