import { screen } from '@testing-library/react-native';
import { readLaunchRecords } from '../../src/storage/records';
import { openSearchEnginesScreen } from '../support/historyScreens';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { startTestApp, type TestApp } from '../support/testApp';

const VALID_TEMPLATE = 'https://docs.example/?q=%s';

async function submitNewEngine(template: string) {
    const app = await startTestApp();
    await renderApp(app);
    await openSearchEnginesScreen();
    await pressControl('Add Search Engine');
    await enterText('Name', 'Docs');
    await enterText('Search address', template);
    await pressControl('Save');
    return app;
}

async function readStoredEngines(app: TestApp) {
    return (await readLaunchRecords(app.database)).searchEngines;
}

describe('a custom search engine', () => {
    it.each([
        ['https://docs.example/?q=', /Put %s in the address/],
        ['http://docs.example/?q=%s', /Start the address with https/],
    ])('shows an error and is not saved when its template is %s', async (template, expectedError) => {
        const app = await submitNewEngine(template);

        expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
        expect(await readStoredEngines(app)).toEqual([]);
    });

    it('is saved when its template is valid', async () => {
        const app = await submitNewEngine(` ${VALID_TEMPLATE} `);

        expect(await readStoredEngines(app)).toMatchObject([{ name: 'Docs', template: VALID_TEMPLATE }]);
    });

    it('can be edited', async () => {
        const app = await submitNewEngine(VALID_TEMPLATE);
        await pressControl('Docs');

        await enterText('Search address', 'https://docs.example/find/%s');
        await pressControl('Save');

        expect(await readStoredEngines(app)).toMatchObject([{ template: 'https://docs.example/find/%s' }]);
    });

    it('can be deleted', async () => {
        const app = await submitNewEngine(VALID_TEMPLATE);
        await pressControl('Docs');

        await pressControl('Delete Engine');
        await pressControl('Delete');

        expect(await readStoredEngines(app)).toEqual([]);
    });
});
