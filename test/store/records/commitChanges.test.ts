import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import type { RootState } from '../../../src/store/core/types';
import { commitChanges } from '../../../src/store/records/commitChanges';
import { settingsChanged } from '../../../src/store/settings/settingsSlice';
import { selectCurrentSpace } from '../../../src/store/spaces/spaceSelectors';
import { updateSpace } from '../../../src/store/spaces/spaceThunks';
import { captureWarnings } from '../../support/expectedWarnings';
import { startTestApp } from '../../support/testApp';

function appendToName(state: RootState) {
    const space = selectCurrentSpace(state);
    return { spaces: [{ ...space, name: `${space.name}!` }] };
}

describe('commitChanges', () => {
    it('runs each rule against the result of the previous one', async () => {
        const app = await startTestApp();

        await Promise.all([app.dispatch(commitChanges(appendToName)), app.dispatch(commitChanges(appendToName))]);

        expect(selectCurrentSpace(app.getState()).name).toBe('Personal!!');
    });

    it('changes nothing and tells the user when the write fails', async () => {
        captureWarnings();
        const app = await startTestApp();
        app.services.faults.failAfterSteps(1);

        await app.dispatch(updateSpace(FIRST_SPACE_ID, { name: 'Renamed' }));

        expect(selectCurrentSpace(app.getState()).name).toBe('Personal');
        expect(app.getState().notice?.message).toMatch(/Couldn't save/);
    });

    it("stamps an edit above the record's previous stamp when the clock goes back", async () => {
        const app = await startTestApp();
        await app.dispatch(commitChanges(appendToName));
        const { updatedAt } = selectCurrentSpace(app.getState());
        app.dispatch(settingsChanged({ serverClockOffsetMs: -3_600_000 }));

        await app.dispatch(commitChanges(appendToName));

        expect(selectCurrentSpace(app.getState()).updatedAt).toBe(updatedAt + 1);
    });

    it('leaves a passive change unstamped', async () => {
        const app = await startTestApp();

        await app.dispatch(commitChanges(appendToName, { origin: 'passive' }));

        expect(selectCurrentSpace(app.getState())).toMatchObject({ name: 'Personal!', updatedAt: 0 });
    });
});
