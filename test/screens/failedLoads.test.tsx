import { screen } from '@testing-library/react-native';
import { openUrl } from '../../src/store/browsing/openAddress';
import { selectCurrentPage } from '../../src/store/pages/pageSelectors';
import { PAGE_URL, queryButton, renderWithPage } from '../support/pageMenu';
import { pressControl, pressDialogOpener, runAndSettle, submitAddress } from '../support/renderApp';

const TARGET_URL = 'https://shop.example/order';

describe('a form whose submission failed', () => {
    async function renderFailedForm() {
        const { app, pageId, enginePage } = await renderWithPage();
        const failure = { url: TARGET_URL, reason: 'offline', isFormSubmission: true } as const;
        await runAndSettle(() => app.engine.emitEvent({ type: 'loadFailed', pageId, ...failure }));
        return { app, enginePage };
    }

    it('is sent again after Retry is confirmed', async () => {
        const { enginePage } = await renderFailedForm();

        await pressDialogOpener('Retry');
        await pressControl('Send Again');

        expect(enginePage).toMatchObject({ commands: [['resubmitForm']], requestedUrls: [PAGE_URL] });
    });

    it('requests nothing after Retry is cancelled', async () => {
        const { enginePage } = await renderFailedForm();

        await pressDialogOpener('Retry');
        await pressControl('Cancel');

        expect(enginePage).toMatchObject({ commands: [], requestedUrls: [PAGE_URL] });
    });

    it('is offered again by Reload, which requests nothing', async () => {
        const { enginePage } = await renderFailedForm();

        await pressControl('Reload');

        expect(queryButton('Send Again')).toBeOnTheScreen();
        expect(enginePage).toMatchObject({ commands: [], requestedUrls: [PAGE_URL] });
    });

    it('is reported as not sent when the engine no longer has its body', async () => {
        const { app } = await renderFailedForm();
        jest.spyOn(app.engine, 'resubmitForm').mockResolvedValue(false);

        await pressDialogOpener('Retry');
        await pressControl('Send Again');

        expect(screen.getByText(/^The form wasn't sent/)).toBeOnTheScreen();
    });

    it('is opened by going back, which keeps its typed text, when it cannot be sent again', async () => {
        const { app, enginePage } = await renderFailedForm();
        jest.spyOn(app.engine, 'resubmitForm').mockResolvedValue(false);
        await runAndSettle(() =>
            app.engine.emitEvent({ type: 'pageStateChanged', pageId: enginePage.id, canGoBack: true }),
        );
        await pressDialogOpener('Retry');
        await pressControl('Send Again');

        await pressControl('Open Form');

        expect(enginePage).toMatchObject({ commands: [['goBack']], requestedUrls: [PAGE_URL] });
    });
});

it('says that the form of an expired result was already sent', async () => {
    const { app, pageId } = await renderWithPage();
    const failure = { url: TARGET_URL, reason: 'formResultExpired', isFormSubmission: true } as const;

    await runAndSettle(() => app.engine.emitEvent({ type: 'loadFailed', pageId, ...failure }));

    expect(screen.getByText(/^You already sent a form to shop.example/)).toBeOnTheScreen();
});

describe('Retry', () => {
    it('loads a new tab that was stopped before its first document', async () => {
        const { app } = await renderWithPage();
        await runAndSettle(() => app.dispatch(openUrl(TARGET_URL, 'newTab')));

        await pressControl('Stop loading');
        await pressControl('Retry');

        expect(app.engine.getPage(selectCurrentPage(app.getState())!.id).requestedUrls).toEqual([
            TARGET_URL,
            TARGET_URL,
        ]);
    });

    it('loads the requested URL of a pop-up that was stopped', async () => {
        const { app, pageId } = await renderWithPage();
        const popupPageId = await runAndSettle(() => app.engine.requestPopup(pageId, TARGET_URL));

        await pressControl('Stop loading');
        await pressControl('Retry');

        expect(app.engine.getPage(popupPageId).requestedUrls).toEqual([TARGET_URL]);
    });

    it('loads the URL of a pop-up whose first load failed', async () => {
        const { app, pageId: openerPageId } = await renderWithPage();
        const pageId = await runAndSettle(() => app.engine.requestPopup(openerPageId, TARGET_URL));
        await runAndSettle(() =>
            app.engine.emitEvent({ type: 'loadFailed', pageId, url: TARGET_URL, reason: 'offline' }),
        );

        await pressControl('Retry');

        expect(app.engine.getPage(pageId).requestedUrls).toEqual([TARGET_URL]);
    });

    it('is not offered over a stopped page that has a document', async () => {
        const { app, pageId } = await renderWithPage();
        await runAndSettle(() => app.engine.emitEvent({ type: 'pageStateChanged', pageId, isLoading: true }));

        await pressControl('Stop loading');

        expect(queryButton('Retry')).toBeNull();
    });
});

it.each([
    ['handshake', null, /couldn't agree on a secure connection/],
    ['clientCertificate', null, /asks for a certificate from your device/],
    ['redirectLoop', null, /redirected too many times/],
    ['httpError', 403, /error 403. Sign in/],
    ['httpError', 404, /error 404. Check the address/],
    ['httpError', 502, /error 502/],
] as const)('explains reason=%s with httpStatus=%s', async (reason, httpStatus, expectedText) => {
    const { app, pageId } = await renderWithPage();

    await runAndSettle(() => app.engine.emitEvent({ type: 'loadFailed', pageId, url: TARGET_URL, reason, httpStatus }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('an address that is entered on an error page', () => {
    beforeEach(async () => {
        const { app, pageId } = await renderWithPage();
        await runAndSettle(() =>
            app.engine.emitEvent({ type: 'loadFailed', pageId, url: TARGET_URL, reason: 'unreachable' }),
        );
        await submitAddress('https://slow.example/');
    });

    it('replaces the error before it commits', () => {
        expect(queryButton('Retry')).toBeNull();
        expect(screen.getByTestId('addressHost')).toHaveTextContent('slow.example');
    });

    it('is offered again when its load is stopped', async () => {
        await pressControl('Stop loading');

        expect(screen.getByText('Retry to open slow.example.')).toBeOnTheScreen();
    });
});

describe.each(['Go back', 'Go forward'])('%s on the error page of a form', buttonName => {
    async function leaveErrorPage() {
        const { app, pageId, enginePage } = await renderWithPage();
        await runAndSettle(() => {
            app.engine.emitEvent({
                type: 'loadFailed',
                pageId,
                url: TARGET_URL,
                reason: 'offline',
                isFormSubmission: true,
            });
            app.engine.emitEvent({ type: 'pageStateChanged', pageId, canGoBack: true, canGoForward: true });
        });
        await pressControl(buttonName);
        return enginePage;
    }

    it('replaces the error before it commits', async () => {
        await leaveErrorPage();

        expect(queryButton('Retry')).toBeNull();
    });

    it('does not let Reload turn the form into a GET after Stop', async () => {
        const enginePage = await leaveErrorPage();
        await pressControl('Stop loading');

        await pressControl('Reload');

        expect(enginePage.requestedUrls).toEqual([PAGE_URL]);
    });
});
