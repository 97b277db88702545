import { screen } from '@testing-library/react-native';
import { openLoadedTab } from '../fixtures/browsing';
import { renderApp } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

it('shows the same private page after the root mounts again, as when Android recreates the activity', async () => {
    const app = await startTestApp();
    const { pageId } = await openLoadedTab(app, 'https://private.example/', '', { isPrivate: true });
    await renderApp(app);

    screen.unmount();
    await renderApp(app);

    expect(screen.getByTestId(`pageSlot-${pageId}`)).toBeVisible();
});
