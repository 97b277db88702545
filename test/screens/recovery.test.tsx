import { screen } from '@testing-library/react-native';
import { selectCurrentTab } from '../../src/store/tabs/tabSelectors';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { restartWithDamage } from '../fixtures/damagedFiles';
import { zeroLeafPage } from '../fixtures/zeroLeafPage';
import { captureWarnings } from '../support/expectedWarnings';
import { pressControl, renderApp } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

beforeEach(() => {
    captureWarnings();
});

describe('a launch with a damaged database', () => {
    async function renderConfirmation() {
        const app = await startTestApp();
        await addSpace(app, 'Work');
        await openLoadedTab(app, 'https://mail.example/', 'Mail');
        const damagedApp = await restartWithDamage(app, databasePath => zeroLeafPage(databasePath, 'tabs'));
        await renderApp(damagedApp);
        await pressControl('Recover…');
        return damagedApp;
    }

    it('sets nothing aside when the user cancels', async () => {
        const { services } = await renderConfirmation();

        await pressControl('Cancel');

        expect(await services.databaseQuarantine.hasQuarantinedDatabase()).toBe(false);
    });

    it('says what the recovery lost and kept', async () => {
        await renderConfirmation();

        await pressControl('Recover');

        expect(screen.getByText('Work')).toBeOnTheScreen();
        expect(screen.getByText('1 tab')).toBeOnTheScreen();
        expect(screen.getByText('Cookies and website data 1 visited page')).toBeOnTheScreen();
    });

    it('continues to the browser', async () => {
        await renderConfirmation();
        await pressControl('Recover');

        await pressControl('Continue');

        expect(screen.getByLabelText('Spaces, now in Work')).toBeOnTheScreen();
    });
});

describe('a screen that throws while rendering', () => {
    async function openFailingSettings() {
        jest.spyOn(console, 'error').mockImplementation(() => {});
        const app = await startTestApp();
        Object.defineProperty(app.services.externalApps, 'canBecomeDefaultBrowser', {
            get() {
                throw new Error('Injected rendering failure');
            },
        });
        const { pageId } = await openLoadedTab(app, 'https://private.example/', 'Private', { isPrivate: true });
        await renderApp(app);
        await pressControl('Open sidebar');
        await pressControl('Settings');
        return { app, pageId };
    }

    it('is replaced by an error screen', async () => {
        await openFailingSettings();

        expect(screen.getByText("Atoll couldn't show this screen")).toBeOnTheScreen();
    });

    it('returns to the browser, whose private page has kept running', async () => {
        const { app, pageId } = await openFailingSettings();

        await pressControl('Return to Browser');

        expect(screen.queryByText("Atoll couldn't show this screen")).toBeNull();
        expect(selectCurrentTab(app.getState())?.url).toBe('https://private.example/');
        expect(app.engine.getPage(pageId)).toMatchObject({ isMounted: true, mountCount: 1 });
    });
});
