import { screen } from '@testing-library/react-native';
import { selectVisibleTabIds } from '../../src/store/tabs/tabSelectors';
import { openLoadedTab } from '../fixtures/browsing';
import { openSplitView } from '../fixtures/splitView';
import { pressControl, renderApp } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

async function addTabToGroup(groupSize: number) {
    const app = await startTestApp();
    const { tabId: extraTabId } = await openLoadedTab(app, 'https://extra.example/', 'Extra');
    const { tabIds } = await openSplitView(app, groupSize);
    await renderApp(app);

    await pressControl('Menu');
    await pressControl('Add to Split View');
    await pressControl('Add Extra');
    return { app, tabIds, extraTabId };
}

it('refuses a fifth tab with a message', async () => {
    const { app, tabIds } = await addTabToGroup(4);

    expect(screen.getByText('Split View holds up to four pages.')).toBeOnTheScreen();
    expect(selectVisibleTabIds(app.getState())).toEqual(tabIds);
});

it('adds a fourth tab', async () => {
    const { app, tabIds, extraTabId } = await addTabToGroup(3);

    expect(selectVisibleTabIds(app.getState())).toEqual([...tabIds, extraTabId]);
    expect(screen.getByLabelText('Split View')).toHaveAccessibilityValue({ text: 'Page 4 of 4' });
});

it('lists a group as one choice that brings all of its pages', async () => {
    const app = await startTestApp();
    await openSplitView(app, 2);
    await openLoadedTab(app, 'https://extra.example/', 'Extra');
    await renderApp(app);

    await pressControl('Menu');
    await pressControl('Add to Split View');

    expect(screen.getByRole('button', { name: /^Add Page/ })).toHaveAccessibilityValue({
        text: 'In Split View: adds 2 pages together',
    });
});
