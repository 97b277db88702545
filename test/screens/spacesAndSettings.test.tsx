import { fireEvent, screen } from '@testing-library/react-native';
import { FIRST_SPACE_ID } from '../../src/constants/recordIds';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { selectCurrentSpace, selectSpaces, selectSpaceTheme } from '../../src/store/spaces/spaceSelectors';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { findSpace, startDeviceBeforeSyncIdChange, syncInOrder } from '../fixtures/syncDevices';
import { enterText, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

async function renderAndPress(...labels: string[]) {
    const app = await startTestApp();
    await renderApp(app);
    for (const label of labels) {
        await pressControl(label);
    }
    return app;
}

describe('the Space Editor', () => {
    async function startSpace(name: string) {
        const app = await renderAndPress('Open sidebar', 'New Space');
        await enterText('Space name', name);
        return app;
    }

    it('closes without a question once an edit is reverted', async () => {
        await startSpace('Work');
        await enterText('Space name', '');

        await pressControl('Back');

        expect(screen.queryByLabelText('Space name', { includeHiddenElements: true })).toBeNull();
    });

    it.each([
        ['   ', 'Give this Space a name.'],
        ['x'.repeat(41), 'Use 40 characters or fewer.'],
    ])('rejects the name %j', async (name, expectedError) => {
        const app = await startSpace(name);

        await pressControl('Save');

        expect(screen.getByText(expectedError)).toBeOnTheScreen();
        expect(app.getState().records.spaces.size).toBe(1);
    });

    it('gives a new Space an unused color and icon', async () => {
        const app = await startSpace('Work');

        await pressControl('Save');

        const [personal, work] = selectSpaces(app.getState());
        expect(work.iconValue).not.toBe(personal.iconValue);
        expect(selectSpaceTheme(app.getState(), work.id).sidebarColor).not.toBe(
            selectSpaceTheme(app.getState(), personal.id).sidebarColor,
        );
    });

    it.each([
        ['Monogram', { iconKind: 'monogram', iconValue: 'SP' }],
        ['Emoji', { iconKind: 'emoji', iconValue: '💼' }],
        ['Symbol', { iconKind: 'symbol', iconValue: 'briefcase' }],
    ])('saves an icon of the kind %s', async (kindLabel, expectedIcon) => {
        const app = await startSpace('side project');
        await pressControl(kindLabel, 'radio');

        await pressControl('Save');

        expect(selectCurrentSpace(app.getState())).toMatchObject(expectedIcon);
    });

    it('saves the blocking level', async () => {
        const app = await startSpace('Work');
        await pressControl('Content blocking');
        await pressControl('Strict', 'radio');

        await pressControl('Save');

        expect(selectCurrentSpace(app.getState()).blockingLevel).toBe('strict');
    });

    it('asks before it discards a typed name', async () => {
        await startSpace('Work');

        await pressControl('Back');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    it('keeps the data store of a renamed Space', async () => {
        const app = await renderAndPress('Spaces, now in Personal', 'Settings for Personal', 'Edit Space');
        const { dataStoreId } = selectCurrentSpace(app.getState());
        await enterText('Space name', ' Home ');

        await pressControl('Save');

        expect(selectCurrentSpace(app.getState())).toMatchObject({ name: 'Home', dataStoreId });
    });
});

describe('the Space Switcher', () => {
    async function openSwitcherInWork() {
        const app = await startTestApp();
        await addSpace(app, 'Work');
        await openLoadedTab(app, 'https://ada:secret@mail.example/inbox');
        await renderApp(app);
        await pressControl('Spaces, now in Work');
        return app;
    }

    it("opens the page, without its credentials, in another Space's store", async () => {
        const app = await openSwitcherInWork();

        await pressControl('Open this page in Personal');

        expect(app.engine.getPage(selectCurrentPage(app.getState())!.id)).toMatchObject({
            dataStoreId: app.getState().records.spaces.get(FIRST_SPACE_ID)!.dataStoreId,
            requestedUrls: ['https://mail.example/inbox'],
        });
    });

    it('reorders Spaces', async () => {
        const app = await openSwitcherInWork();
        const workRow = screen.getByRole('radio', { name: 'Work' });

        await runAndSettle(() => fireEvent(workRow, 'accessibilityAction', { nativeEvent: { actionName: 'Move up' } }));

        expect(selectSpaces(app.getState()).map(space => space.name)).toEqual(['Work', 'Personal']);
    });
});

describe('Theme Studio', () => {
    const openThemeStudio = () => renderAndPress('Spaces, now in Personal', 'Settings for Personal', 'Theme Studio');

    it('saves a template with one part recolored', async () => {
        const app = await openThemeStudio();
        await pressControl('Indigo', 'radio');
        await pressControl('Emblem shape');
        await enterText('Hex color', 'ff8800');

        await pressControl('Save');

        expect(selectSpaceTheme(app.getState(), FIRST_SPACE_ID)).toMatchObject({
            templateName: 'Indigo',
            emblemColors: ['#232A73', '#FF8800', '#FFD66B'],
        });
    });

    it('shares the preview as an image', async () => {
        const app = await openThemeStudio();
        const shareViewImage = jest.spyOn(app.services.sharing, 'shareViewImage');

        await pressControl('Share Preview');

        expect(shareViewImage).toHaveBeenCalledTimes(1);
    });
});

describe('Settings', () => {
    it.each([
        ['Window border', 'windowBorder'],
        ['Borders', 'borders'],
    ])('turns on %s with a tap on its row', async (label, key) => {
        const app = await renderAndPress('Open sidebar', 'Settings', 'Appearance');

        await pressControl(label, 'switch');

        expect(app.getState().settings).toMatchObject({ [key]: true });
    });

    it.each([
        ['Tab corner radius', 'tabCornerRadius', 20],
        ['Default zoom', 'defaultZoom', 150],
    ])('changes the appearance setting %s', async (label, key, value) => {
        const app = await renderAndPress('Open sidebar', 'Settings', 'Appearance');

        await runAndSettle(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));

        expect(app.getState().settings).toMatchObject({ [key]: value });
    });

    it('changes the auto-archive limit', async () => {
        const app = await renderAndPress('Open sidebar', 'Settings', 'Archive unused tabs');

        await pressControl('Never', 'radio');

        expect(app.getState().settings.autoArchiveLimit).toBe('never');
    });

    it('confirms that Atoll became the default browser', async () => {
        await renderAndPress('Open sidebar', 'Settings', 'Set as Default Browser');

        expect(screen.getByText('Atoll is your default browser.')).toBeOnTheScreen();
    });

    it('leads to the license notice of the host lists', async () => {
        await renderAndPress('Open sidebar', 'Settings', 'About Atoll', 'EasyList and EasyPrivacy');

        expect(screen.getByText(/Attribution-ShareAlike/)).toBeOnTheScreen();
    });
});

it('does not offer to open a private page in a Space', async () => {
    const app = await startTestApp();
    await openLoadedTab(app, 'https://private.example/', '', { isPrivate: true });
    await renderApp(app);

    await pressControl(/^Spaces, now in/);

    expect(screen.queryByRole('button', { name: /^Open this page in/ })).not.toBeOnTheScreen();
});

describe("when sync gives a Space's syncId to another Space", () => {
    async function openPersonalSettings() {
        const { device } = await startDeviceBeforeSyncIdChange();
        await addSpace(device, 'School');
        await renderApp(device);
        await pressControl(/^Spaces, now in/);
        await pressControl('Settings for Personal');
        return device;
    }

    it('keeps an open screen on its own Space', async () => {
        const device = await openPersonalSettings();

        await runAndSettle(() => syncInOrder(device));
        await pressControl('Delete Space');

        expect(screen.getByText('Delete Personal?')).toBeOnTheScreen();
    });

    it('applies the choice of an open menu to its own Space', async () => {
        const device = await openPersonalSettings();
        await pressControl(/^Content blocking/);
        await runAndSettle(() => syncInOrder(device));

        await pressControl('Strict', 'radio');

        expect(findSpace(device, 'Personal').blockingLevel).toBe('strict');
    });
});
