import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { selectCurrentSpace } from '../../../src/store/spaces/spaceSelectors';
import { addSpace } from '../../fixtures/browsing';
import { startTestApp, waitUntilIdle } from '../../support/testApp';

async function startInWork() {
    const app = await startTestApp();
    const personalId = selectCurrentSpace(app.getState()).id;
    await addSpace(app, 'Work');
    return { app, personalId, incomingLinks: app.services.incomingLinks };
}

describe("the app icon's shortcuts", () => {
    it('list the Spaces in order', async () => {
        const { incomingLinks } = await startInWork();

        expect(incomingLinks.getShortcuts()).toMatchObject([{ title: 'Personal' }, { title: 'Work' }]);
    });

    it('omit a deleted Space', async () => {
        const { app, personalId, incomingLinks } = await startInWork();

        await app.dispatch(deleteSpace(personalId));

        expect(incomingLinks.getShortcuts()).toMatchObject([{ title: 'Work' }]);
    });

    it('show the chosen Space', async () => {
        const { app, incomingLinks } = await startInWork();

        incomingLinks.shareText(incomingLinks.getShortcuts()[0].url);
        await waitUntilIdle();

        expect(selectCurrentSpace(app.getState()).name).toBe('Personal');
    });

    it("cannot be forged from the first Space's constant id", async () => {
        const { app, personalId, incomingLinks } = await startInWork();

        incomingLinks.shareText(`atoll://space/${personalId}`);
        await waitUntilIdle();

        expect(selectCurrentSpace(app.getState()).name).toBe('Work');
    });

    it('cannot carry a link', async () => {
        const { app, incomingLinks } = await startInWork();

        incomingLinks.shareText(`${incomingLinks.getShortcuts()[0].url}?url=https://a.example/`);
        await waitUntilIdle();

        expect(app.getState().records.tabs.size).toBe(0);
    });
});
