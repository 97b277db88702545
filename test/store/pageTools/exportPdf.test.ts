import { selectCurrentPage } from '../../../src/store/pages/pageSelectors';
import { exportPdf } from '../../../src/store/pageTools/exportPdf';
import { openLoadedTab } from '../../fixtures/browsing';
import { startTestApp } from '../../support/testApp';

async function prepareExport() {
    const app = await startTestApp();
    const { files, sharing } = app.services;
    await openLoadedTab(app, 'https://a.example/', 'Report');
    app.engine.exportPdf = (_pageId, fileName) => files.writeTemporaryFile(fileName, '%PDF');
    const exportPage = () => app.dispatch(exportPdf(selectCurrentPage(app.getState())));
    return { app, exportPage, shareFile: jest.spyOn(sharing, 'shareFile'), temporaryFiles: files.temporaryFiles };
}

describe('exportPdf', () => {
    it('shares a file named after the page', async () => {
        const { exportPage, shareFile } = await prepareExport();

        await exportPage();

        expect(shareFile).toHaveBeenCalledWith('/temporary/Report.pdf', 'application/pdf');
    });

    it('deletes the file only after the share sheet closes', async () => {
        const { exportPage, shareFile, temporaryFiles } = await prepareExport();
        const fileCounts = [];
        shareFile.mockImplementation(async () => fileCounts.push(temporaryFiles.size));

        await exportPage();

        expect([...fileCounts, temporaryFiles.size]).toEqual([1, 0]);
    });

    it('reports a failed share and still deletes the file', async () => {
        const { app, exportPage, shareFile, temporaryFiles } = await prepareExport();
        shareFile.mockRejectedValue(new Error('No share target'));

        await exportPage();

        expect(app.getState().notice.message).toMatch(/Couldn't export/);
        expect(temporaryFiles.size).toBe(0);
    });

    it('shares nothing when the print dialog takes over', async () => {
        const { app, exportPage, shareFile } = await prepareExport();
        app.engine.exportPdf = async () => null;

        await exportPage();

        expect(shareFile).not.toHaveBeenCalled();
        expect(app.getState().notice).toBeNull();
    });
});
