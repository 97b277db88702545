import { deleteSpace } from '../../../src/store/app/spaceDeletion';
import { selectTransfers } from '../../../src/store/downloads/downloadSelectors';
import { transferRemoved } from '../../../src/store/downloads/downloadsSlice';
import { addSpace } from '../../fixtures/browsing';
import { acceptDownload } from '../../fixtures/downloads';
import { openSite, type TestSite } from '../../fixtures/prompts';
import { readStoredText, restartTestApp, startTestApp, waitUntilIdle, type TestApp } from '../../support/testApp';

let app: TestApp;
let site: TestSite;

beforeEach(async () => {
    app = await startTestApp();
    site = await openSite(app);
});

describe('after a kill', () => {
    it('lists a download that was running as interrupted, in its own Space', async () => {
        await acceptDownload(app, site.pageId);
        await addSpace(app, 'Work');

        const restartedApp = await restartTestApp(app);

        expect(selectTransfers(restartedApp.getState())).toMatchObject([
            { ...site.scope, fileName: 'report.pdf', failureReason: 'interrupted' },
        ]);
    });

    it('lists a failed download with its own reason', async () => {
        await (await acceptDownload(app, site.pageId)).failTransfer('notRepeatable');

        const restartedApp = await restartTestApp(app);

        expect(selectTransfers(restartedApp.getState())).toMatchObject([{ failureReason: 'notRepeatable' }]);
    });

    it('omits a failure that was dismissed', async () => {
        const transfer = await acceptDownload(app, site.pageId);
        await transfer.failTransfer('failed');
        app.dispatch(transferRemoved(transfer.requestId));

        const restartedApp = await restartTestApp(app);

        expect(selectTransfers(restartedApp.getState())).toEqual([]);
    });

    it('omits a download that completed before its end was stored', async () => {
        const transfer = await acceptDownload(app, site.pageId);
        jest.spyOn(app.services.keyValueStore, 'setItem').mockResolvedValue();
        await transfer.completeTransfer();

        const restartedApp = await restartTestApp(app);

        expect(selectTransfers(restartedApp.getState())).toEqual([]);
    });
});

it.each([
    [false, true],
    [true, false],
])("with isPrivate=%s, a running download's name has isStored=%s", async (isPrivate, isStored) => {
    const { pageId } = await openSite(app, { isPrivate });

    await acceptDownload(app, pageId, 'diagnosis.pdf');

    expect(readStoredText(app).includes('diagnosis')).toBe(isStored);
});

it("erases a running download's name with its Space", async () => {
    const workId = await addSpace(app, 'Work');
    await acceptDownload(app, (await openSite(app)).pageId, 'payroll.pdf');

    await app.dispatch(deleteSpace(workId));
    await waitUntilIdle();

    expect(readStoredText(app)).not.toContain('payroll');
});
