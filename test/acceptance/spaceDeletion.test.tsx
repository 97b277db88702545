import { screen } from '@testing-library/react-native';
import { ERASED_SPACE_DATA, FILLED_SPACE_DATA, fillTwoSpaces, readSpaceData } from '../fixtures/usedSpace';
import { pressControl, renderApp } from '../support/renderApp';
import { startTestApp } from '../support/testApp';

async function askToDeleteWork() {
    const app = await startTestApp();
    const spaces = await fillTwoSpaces(app);
    await renderApp(app);
    await pressControl('Spaces, now in Work');
    await pressControl('Settings for Work');
    await pressControl('Delete Space');
    return { app, ...spaces };
}

describe('deleting a Space', () => {
    it('counts what will go before it asks', async () => {
        await askToDeleteWork();

        expect(screen.getByText(/ 1 tab,/)).toBeOnTheScreen();
        expect(screen.getByText(/ 1 saved login,/)).toBeOnTheScreen();
    });

    it('says that its logins are the only copy, and offers to export them', async () => {
        await askToDeleteWork();

        expect(screen.getByText(/only copy/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Export Passwords' })).toBeOnTheScreen();
    });

    it('erases its data and leaves the other Space unchanged', async () => {
        const { app, personal, work } = await askToDeleteWork();

        await pressControl('Delete');

        expect(await readSpaceData(app, work)).toEqual(ERASED_SPACE_DATA);
        expect(await readSpaceData(app, personal)).toEqual(FILLED_SPACE_DATA);
    });

    it('returns to the browser in the remaining Space', async () => {
        await askToDeleteWork();

        await pressControl('Delete');

        expect(screen.getByRole('button', { name: 'Spaces, now in Personal' })).toBeOnTheScreen();
    });

    it('erases nothing when it is cancelled', async () => {
        const { app, work } = await askToDeleteWork();

        await pressControl('Cancel');

        expect(await readSpaceData(app, work)).toEqual(FILLED_SPACE_DATA);
    });

    it('is disabled for the last Space', async () => {
        await renderApp(await startTestApp());

        await pressControl('Spaces, now in Personal');
        await pressControl('Settings for Personal');

        expect(screen.getByRole('button', { name: 'Delete Space' })).toBeDisabled();
    });
});
