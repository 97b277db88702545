import { fireEvent, screen } from '@testing-library/react-native';
import { getCommandedTransfer } from '../fixtures/downloads';
import { LINK_URL, longPressLink } from '../fixtures/links';
import { chooseFromMenu, PAGE_URL, queryButton, renderWithPage } from '../support/pageMenu';
import { pressControl, runAndSettle } from '../support/renderApp';

const IMAGE_URL = 'https://images.example/photo.png';

async function openImageMenu(imageUrl = IMAGE_URL) {
    const { app, pageId } = await renderWithPage();
    await runAndSettle(() => app.engine.emitEvent({ type: 'imageLongPressed', pageId, imageUrl }));
    return { app, pageId };
}

async function renderWithMimeType(mimeType: string | null) {
    const { app, pageId } = await renderWithPage();
    await runAndSettle(() => app.engine.finishLoad(pageId, PAGE_URL, '', 'newDocument', { mimeType }));
    return { app, pageId };
}

describe('the link menu', () => {
    it('downloads the link in its own page', async () => {
        const { app, pageId } = await renderWithPage();
        await longPressLink(app, pageId);

        await pressControl('Download Link');

        expect(getCommandedTransfer(app, pageId).url).toBe(LINK_URL);
    });

    it.each(['mailto:alice@example.com', 'file:///notes.txt'])('offers no download of %s', async url => {
        const { app, pageId } = await renderWithPage();

        await longPressLink(app, pageId, url);

        expect(queryButton('Copy Link')).toBeOnTheScreen();
        expect(queryButton('Download Link')).toBeNull();
    });

    it('saves the image inside the link', async () => {
        const { app, pageId } = await renderWithPage();
        const link = { url: LINK_URL, text: '', imageUrl: IMAGE_URL };
        await runAndSettle(() => app.engine.emitEvent({ type: 'linkLongPressed', pageId, ...link }));

        await pressControl('Save Image');

        expect(getCommandedTransfer(app, pageId).url).toBe(IMAGE_URL);
    });
});

describe('the image menu', () => {
    it('saves the image', async () => {
        const { app, pageId } = await openImageMenu();

        await pressControl('Save Image');
        const filePath = await runAndSettle(() => getCommandedTransfer(app, pageId).completeTransfer('image/png'));

        expect([...app.services.files.savedFiles.keys()]).toEqual([filePath]);
    });

    it('shares the image', async () => {
        const { app, pageId } = await openImageMenu();
        const shareFile = jest.spyOn(app.services.sharing, 'shareFile');

        await pressControl('Share Image');
        const filePath = await runAndSettle(() => getCommandedTransfer(app, pageId).completeTransfer('image/png'));

        expect(shareFile).toHaveBeenCalledWith(filePath, 'image/png');
    });

    it('does not open for a scheme that the engine cannot download', async () => {
        await openImageMenu('content://media/1');

        expect(screen.queryByText('Image')).toBeNull();
    });
});

describe('Save File', () => {
    it('saves the file that the page shows', async () => {
        const { app, pageId } = await renderWithMimeType('application/pdf');
        await pressControl('Menu');

        // Not `pressControl`, which would wait for the transfer that the handler awaits.
        fireEvent.press(queryButton('Save File')!);
        const transfer = getCommandedTransfer(app, pageId, 'story.pdf');
        const filePath = await runAndSettle(() => transfer.completeTransfer());

        expect(transfer.url).toBe(PAGE_URL);
        expect([...app.services.files.savedFiles.keys()]).toEqual([filePath]);
    });

    it('stays after a fragment change', async () => {
        const { app, pageId } = await renderWithMimeType('application/pdf');
        await runAndSettle(() => app.engine.finishLoad(pageId, `${PAGE_URL}#page=2`, '', 'sameDocument'));

        await pressControl('Menu');

        expect(queryButton('Save File')).toBeOnTheScreen();
    });

    it.each(['text/html', 'application/xhtml+xml', null])('is not offered for mimeType=%s', async mimeType => {
        await renderWithMimeType(mimeType);

        await pressControl('Menu');

        expect(queryButton('Save File')).toBeNull();
    });
});

describe('Print', () => {
    it.each([
        [false, 'Story'],
        [true, 'Private page'],
    ])('with isPrivate=%s names the job "%s"', async (isPrivate, expectedJobName) => {
        const { enginePage } = await renderWithPage({ isPrivate });

        await chooseFromMenu('Print');

        expect(enginePage.commands).toContainEqual(['printPage', expectedJobName]);
    });

    it('reports a failure', async () => {
        const { app } = await renderWithPage();
        jest.spyOn(app.engine, 'printPage').mockRejectedValue(new Error('No print service'));

        await chooseFromMenu('Print');

        expect(screen.getByText("Couldn't print this page.")).toBeOnTheScreen();
    });
});
