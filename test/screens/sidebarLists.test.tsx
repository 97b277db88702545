import { screen } from '@testing-library/react-native';
import { deleteSpace } from '../../src/store/app/spaceDeletion';
import { commitChanges } from '../../src/store/records/commitChanges';
import { addSpace, openLoadedTab } from '../fixtures/browsing';
import { buildRecords, startAppWithOutline } from '../fixtures/sidebar';
import { pressControl, renderApp, runAndSettle, TABLET_WINDOW } from '../support/renderApp';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

/** Shows Personal, which has the tab Recipe, and then Work. */
async function renderAfterSpaceSwitch() {
    const { app, spaceId: personalId } = await startAppWithOutline({ today: ['Recipe'] });
    await renderApp(app, TABLET_WINDOW);
    await runAndSettle(() => addSpace(app, 'Work'));
    return { app, personalId };
}

describe('a docked sidebar', () => {
    it("hides the previous Space's rows, and keeps them mounted", async () => {
        await renderAfterSpaceSwitch();

        expect(screen.getByText('Recipe', INCLUDING_HIDDEN)).not.toBeVisible();
    });

    it('lists a tab that a Space gained while it was hidden', async () => {
        const { app, personalId } = await renderAfterSpaceSwitch();
        await runAndSettle(() => app.dispatch(commitChanges(() => buildRecords({ today: ['Mail'] }, personalId))));

        await pressControl('Switch to Personal');

        expect(screen.getByText('Mail')).toBeVisible();
    });

    it("unmounts a deleted Space's rows", async () => {
        const { app, personalId } = await renderAfterSpaceSwitch();

        await runAndSettle(() => app.dispatch(deleteSpace(personalId)));

        expect(screen.queryByText('Recipe', INCLUDING_HIDDEN)).not.toBeOnTheScreen();
    });

    it('unmounts the private rows when a Space is shown', async () => {
        const { app } = await renderAfterSpaceSwitch();
        await runAndSettle(() => openLoadedTab(app, 'https://gift.example/', 'Gift', { isPrivate: true }));
        expect(screen.getByText('Gift')).toBeVisible();

        await pressControl('Switch to Personal');

        expect(screen.queryByText('Gift', INCLUDING_HIDDEN)).not.toBeOnTheScreen();
    });
});
