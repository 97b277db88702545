import { screen } from '@testing-library/react-native';
import { chooseFromMenu, queryButton, renderWithPage } from '../support/pageMenu';
import { pressControl, pressDialogOpener, runAndSettle } from '../support/renderApp';

const ROUTER_URL = 'https://192.168.1.1:8443/status';
const FINGERPRINT = '0f'.repeat(32);
const NEW_FINGERPRINT = 'e4'.repeat(32);

let page: Awaited<ReturnType<typeof renderWithPage>>;

beforeEach(async () => {
    page = await renderWithPage();
});

function refuseCertificate(certificateFingerprint: string | null, url = ROUTER_URL) {
    const { app, pageId } = page;
    return runAndSettle(() =>
        app.engine.emitEvent({ type: 'loadFailed', pageId, url, reason: 'certificate', certificateFingerprint }),
    );
}

async function trustAndLoad(fingerprint: string) {
    await refuseCertificate(fingerprint);
    await pressDialogOpener('Continue Anyway');
    await pressControl('Trust');
    await runAndSettle(() => page.app.engine.finishLoad(page.pageId, ROUTER_URL, 'Router'));
}

it.each([
    ['a public host', FINGERPRINT, 'https://bank.example.com/'],
    ['a certificate that the engine could not read', null, ROUTER_URL],
])('offers no way on for %s', async (_name, fingerprint, url) => {
    await refuseCertificate(fingerprint, url);

    expect(screen.getByText("This connection isn't private")).toBeOnTheScreen();
    expect(queryButton('Continue Anyway')).toBeNull();
});

it('names the Space and the fingerprint in the confirmation', async () => {
    await refuseCertificate(FINGERPRINT);

    await pressDialogOpener('Continue Anyway');

    expect(screen.getByText(/in Personal only.*(0F\s){31}0F$/s)).toBeOnTheScreen();
});

it('trusts nothing after Cancel', async () => {
    await refuseCertificate(FINGERPRINT);

    await pressDialogOpener('Continue Anyway');
    await pressControl('Cancel');

    expect(page.enginePage.certificateExceptions).toEqual([]);
});

it('loads the page with the exception after Trust', async () => {
    await trustAndLoad(FINGERPRINT);

    expect(page.enginePage.certificateExceptions).toEqual([{ host: '192.168.1.1', fingerprint: FINGERPRINT }]);
    expect(page.enginePage.requestedUrls.at(-1)).toBe(ROUTER_URL);
});

it('marks the address of that host only', async () => {
    await trustAndLoad(FINGERPRINT);
    expect(screen.getByLabelText('Certificate not verified')).toBeOnTheScreen();

    await runAndSettle(() => page.app.engine.finishLoad(page.pageId, 'https://192.168.1.10/'));

    expect(screen.queryByLabelText('Certificate not verified')).toBeNull();
});

it('says that a certificate has changed', async () => {
    await trustAndLoad(FINGERPRINT);

    await refuseCertificate(NEW_FINGERPRINT);

    expect(screen.getByText("This site's certificate has changed")).toBeOnTheScreen();
});

it('stops trusting the old certificate when the new one is trusted', async () => {
    await trustAndLoad(FINGERPRINT);

    await trustAndLoad(NEW_FINGERPRINT);

    expect(page.enginePage.certificateExceptions).toEqual([{ host: '192.168.1.1', fingerprint: NEW_FINGERPRINT }]);
});

describe('Stop Trusting in Site Settings', () => {
    beforeEach(async () => {
        await trustAndLoad(FINGERPRINT);
        await chooseFromMenu('Site Settings');
        await pressControl('Stop Trusting');
        await pressControl('Back');
    });

    it('removes the exception and the web view', () => {
        expect(page.enginePage).toMatchObject({ certificateExceptions: [], isMounted: false });
    });

    it('leaves a page that Retry loads in a new view', async () => {
        await pressControl('Retry');

        expect(page.enginePage).toMatchObject({ isMounted: true, mountCount: 2 });
    });
});
