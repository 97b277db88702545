import { screen } from '@testing-library/react-native';
import { createScriptedTranslator } from '../../dev/scriptedTranslator';
import { openLoadedTab } from '../fixtures/browsing';
import { FRENCH_TEXT, SPANISH_TEXT } from '../fixtures/scriptedDocument';
import { chooseFromMenu, queryButton, renderWithPage } from '../support/pageMenu';
import { enterText, pressControl, runAndSettle } from '../support/renderApp';

async function renderWithFindResult(matchCount: number, activeMatchIndex = 0) {
    const fixture = await renderWithPage();
    const { app, pageId } = fixture;
    await chooseFromMenu('Find');
    await enterText('Find in page', 'coral');
    await runAndSettle(() => app.engine.emitEvent({ type: 'findResult', pageId, matchCount, activeMatchIndex }));
    return fixture;
}

/** Chooses the target explicitly, because the default one depends on the locale. */
async function openTranslateSheet(targetName = 'English') {
    await chooseFromMenu('Translate');
    await pressControl('Translate to');
    await pressControl(targetName, 'radio');
}

describe('Find', () => {
    it.each([
        [12, 2, '3 of 12'],
        [0, 0, 'No matches'],
    ])('shows matchCount=%i with activeMatchIndex=%i as "%s"', async (matchCount, activeMatchIndex, expectedText) => {
        await renderWithFindResult(matchCount, activeMatchIndex);

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it.each([
        ['Next match', ['findNextMatch', true]],
        ['Previous match', ['findNextMatch', false]],
        ['Done', ['stopFinding']],
    ])('sends the query and then %s to the page', async (label, expectedCommand) => {
        const { enginePage } = await renderWithFindResult(3);

        await pressControl(label);

        expect(enginePage.commands).toEqual([['findInPage', 'coral'], expectedCommand]);
    });

    it('clears the count and the highlights with the query', async () => {
        const { enginePage } = await renderWithFindResult(3);

        await enterText('Find in page', '');

        expect(screen.queryByText('1 of 3')).toBeNull();
        expect(enginePage.commands.at(-1)).toEqual(['stopFinding']);
    });

    it.each([
        ['the page navigates', (app, pageId) => app.engine.finishLoad(pageId, 'https://b.example/')],
        ['another tab is shown', app => openLoadedTab(app, 'https://b.example/')],
    ])('ends when %s', async (_description, leavePage) => {
        const { app, pageId, enginePage } = await renderWithFindResult(3);

        await runAndSettle(() => leavePage(app, pageId));

        expect(screen.queryByLabelText('Find in page')).toBeNull();
        expect(enginePage.commands.at(-1)).toEqual(['stopFinding']);
    });

    it("opens the system's find bar where there is one", async () => {
        const configureServices = ({ webEngine }) => {
            webEngine.initialize = async () => ({ missingFeatures: [], hasSystemFindBar: true });
        };
        const { enginePage } = await renderWithPage({ configureServices });

        await chooseFromMenu('Find');

        expect(enginePage.commands).toEqual([['findInPage', '']]);
        expect(screen.queryByLabelText('Find in page')).toBeNull();
    });
});

describe('Zoom', () => {
    it.each([
        [['Zoom in', 'Zoom in'], 125],
        [['Zoom out'], 90],
        [['Zoom out', 'Reset'], 100],
    ])('applies and shows the result of %j', async (labels, expectedPercent) => {
        const { enginePage } = await renderWithPage();
        await chooseFromMenu('Zoom');

        for (const label of labels) {
            await pressControl(label);
        }

        expect(screen.getByText(`${expectedPercent}%`)).toBeOnTheScreen();
        expect(enginePage.zoomPercent).toBe(expectedPercent);
    });
});

describe('Reader', () => {
    it('is not offered for a page that is no article', async () => {
        await renderWithPage({ isArticle: false });

        await pressControl('Menu');

        expect(queryButton('Reader')).toBeNull();
    });

    it("opens in the tab's own page", async () => {
        const { app, pageId, document } = await renderWithPage();

        await chooseFromMenu('Reader');

        expect(document.isReaderOpen).toBe(true);
        expect([...app.engine.pages.keys()]).toEqual([pageId]);
    });

    it.each([
        ['Done', pressControl],
        ['Hide Reader', chooseFromMenu],
    ])('ends with %s', async (label, activateControl) => {
        const { document } = await renderWithPage();
        await chooseFromMenu('Reader');

        await activateControl(label);

        expect(document.isReaderOpen).toBe(false);
        expect(queryButton('Done')).toBeNull();
    });
});

describe('Translate', () => {
    it('translates from the detected language, and closes the sheet', async () => {
        const { document } = await renderWithPage();
        await openTranslateSheet();

        await pressControl('Translate');

        expect(document.texts).toEqual([`[en] ${SPANISH_TEXT}`]);
        expect(screen.getByText('Spanish to English')).toBeOnTheScreen();
        expect(screen.queryByText('Translate Page')).toBeNull();
    });

    it('restores the text with Show Original', async () => {
        const { document } = await renderWithPage();
        await openTranslateSheet();
        await pressControl('Translate');

        await pressControl('Show Original');

        expect(document.texts).toEqual([SPANISH_TEXT]);
    });

    it.each([
        [SPANISH_TEXT, 'Japanese', "This device can't translate Spanish to Japanese."],
        [SPANISH_TEXT, 'Spanish', 'This page is already in Spanish. Choose another language.'],
        ['Xyzzy', 'English', 'Choose the language to translate from.'],
    ])('explains why %j cannot be translated to %s', async (text, targetName, expectedMessage) => {
        await renderWithPage({ texts: [text] });

        await openTranslateSheet(targetName);

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
        expect(queryButton('Translate')).toBeDisabled();
    });

    it('uses a chosen source language', async () => {
        const { document } = await renderWithPage({ texts: ['Hola'] });
        await openTranslateSheet();

        await pressControl('Translate from');
        await pressControl('Spanish', 'radio');
        await pressControl('Translate');

        expect(document.texts).toEqual(['[en] Hola']);
    });

    it('shows a needed download, and translates when it ends', async () => {
        const configureServices = services => {
            services.translator = createScriptedTranslator({ downloadPollCount: Infinity });
        };
        const { app, document } = await renderWithPage({ texts: [FRENCH_TEXT], configureServices });
        await openTranslateSheet();
        await pressControl('Download and Translate');
        await screen.findByText('Translation starts when the download ends.');

        Object.assign(app.services.translator, createScriptedTranslator({ installedPairs: ['fr>en'] }));
        await screen.findByText('Translated');

        expect(document.texts).toEqual([`[en] ${FRENCH_TEXT}`]);
    });

    it('is reported as unavailable on a device without a translation service', async () => {
        const { app } = await renderWithPage();
        app.services.translator.listLanguages = async () => [];

        await chooseFromMenu('Translate');

        expect(screen.getByText("Translation isn't available")).toBeOnTheScreen();
    });
});
