import { deleteArchivedTab } from '../../../src/store/archive/archiveThunks';
import { archiveItems } from '../../../src/store/sidebar/removalThunks';
import { pressUndo, readOutline, startAppWithOutline } from '../../fixtures/sidebar';

describe('Undo after one of its tabs was deleted from the Archive', () => {
    async function undoAfterDeletion() {
        const { app, spaceId } = await startAppWithOutline({ today: ['a', 'b'] });
        await app.dispatch(archiveItems(spaceId, ['a', 'b']));
        await app.dispatch(deleteArchivedTab(spaceId, 'a'));
        await pressUndo(app);
        return app;
    }

    it('says so', async () => {
        const app = await undoAfterDeletion();

        expect(app.getState().notice?.message).toBe("Couldn't bring back 1 tab that had been deleted since.");
    });

    it('restores the others', async () => {
        expect(readOutline(await undoAfterDeletion())).toEqual({ today: ['b'] });
    });
});
