import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openSite, SITE_ORIGIN, startCapture } from '../fixtures/prompts';
import { pressControl, pressDialogOpener, renderApp } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

const QUESTION = 'Reload meet.example.com?';

async function renderEditedCapturingPage() {
    const app = await startTestApp();
    const site = await openSite(app);
    await startCapture(app, site, ['camera']);
    app.engine.postScriptMessage(site.pageId, SITE_ORIGIN, { type: 'fieldEdited' });
    await renderApp(app);
    return site;
}

async function pressInSiteSettings(name: string) {
    await pressControl('Menu');
    await pressControl('Site Settings');
    await pressDialogOpener(name);
}

afterEach(() => {
    jest.restoreAllMocks();
});

describe('a permission that a page with typed text holds', () => {
    it.each([
        { answer: 'Cancel', expectedMountCount: 1 },
        { answer: 'Reload', expectedMountCount: 2 },
    ])(
        'has its page mounted $expectedMountCount times after a reset and $answer',
        async ({ answer, expectedMountCount }) => {
            const site = await renderEditedCapturingPage();

            await pressInSiteSettings('Reset Permissions');
            await pressControl(answer);

            expect(site.enginePage.mountCount).toBe(expectedMountCount);
        },
    );

    it.each([
        { name: 'Camera', isAsked: true },
        { name: 'Location', isAsked: false },
    ])('asks before denying $name: $isAsked', async ({ name, isAsked }) => {
        await renderEditedCapturingPage();

        await pressInSiteSettings(name);
        await pressControl('Deny', 'radio');

        expect(screen.queryByText(QUESTION) !== null).toBe(isAsked);
    });

    it.each([
        { platform: 'android', isAsked: true },
        { platform: 'ios', isAsked: false },
    ] as const)('asks before Stop on $platform: $isAsked', async ({ platform, isAsked }) => {
        await renderEditedCapturingPage();
        await pressControl('This page is using your camera');
        jest.replaceProperty(Platform, 'OS', platform);

        await pressControl('Stop Camera');

        expect(screen.queryByText(QUESTION) !== null).toBe(isAsked);
    });
});
