import { FIRST_SPACE_ID } from '../../../src/constants/recordIds';
import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { ERASED_SPACE_DATA, FILLED_SPACE_DATA, fillTwoSpaces, readSpaceData } from '../../fixtures/usedSpace';
import { captureWarnings } from '../../support/expectedWarnings';
import { interruptAtEveryStep, readStoredText, startTestApp } from '../../support/testApp';

describe('deleteSpace', () => {
    it('refuses the last Space', async () => {
        const app = await startTestApp();

        await app.dispatch(deleteSpace(FIRST_SPACE_ID));

        expect(app.getState().records.spaces.size).toBe(1);
    });

    it("leaves none of the Space's text in the stored files", async () => {
        const app = await startTestApp();
        const { personal, work } = await fillTwoSpaces(app);

        await app.dispatch(deleteSpace(work.id));

        expect(readStoredText(app).includes(work.marker)).toBe(false);
        expect(readStoredText(app).includes(personal.marker)).toBe(true);
    });

    it('shows its progress, then its result', async () => {
        const app = await startTestApp();
        const { work } = await fillTwoSpaces(app);
        const notices = new Set();
        app.store.subscribe(() => notices.add(app.getState().notice));

        await app.dispatch(deleteSpace(work.id));

        expect([...notices].slice(-2)).toEqual([
            { message: 'Erasing Work…', isInProgress: true },
            { message: 'Deleted Work' },
        ]);
    });

    it('erases all of the Space or none of it, and nothing else, when interrupted at any step', async () => {
        captureWarnings();
        await interruptAtEveryStep({
            arrange: fillTwoSpaces,
            act: (app, { work }) => app.dispatch(deleteSpace(work.id)),
            async verify(app, { personal, work }, wasAcknowledged) {
                expect(await readSpaceData(app, work)).toEqual(wasAcknowledged ? ERASED_SPACE_DATA : FILLED_SPACE_DATA);
                expect(await readSpaceData(app, personal)).toEqual(FILLED_SPACE_DATA);
            },
        });
    });
});
