import { screen } from '@testing-library/react-native';
import { selectCurrentUrl } from '../../src/store/pages/pageSelectors';
import { chooseFromMenu, PAGE_URL, renderWithPage } from '../support/pageMenu';
import { pressControl, runAndSettle } from '../support/renderApp';

const FALLBACK_URL = 'https://store.example/app';
const INTENT_URL = `intent://open#Intent;scheme=shop;S.browser_fallback_url=${encodeURIComponent(FALLBACK_URL)};end`;

describe('Open in App', () => {
    it("passes the page's URL to the system", async () => {
        const { app } = await renderWithPage();
        const openAppLink = jest.spyOn(app.services.externalApps, 'openAppLink');

        await chooseFromMenu('Open in App');

        expect(openAppLink).toHaveBeenCalledWith(PAGE_URL);
    });

    it("passes a link's URL without its credentials", async () => {
        const { app, pageId } = await renderWithPage();
        const openAppLink = jest.spyOn(app.services.externalApps, 'openAppLink');
        const url = 'https://ada:secret@video.example/1';
        await runAndSettle(() => app.engine.emitEvent({ type: 'linkLongPressed', pageId, url, text: 'Video' }));

        await pressControl('Open in App');

        expect(openAppLink).toHaveBeenCalledWith('https://video.example/1');
    });

    it('says so when no app claims the URL', async () => {
        const { app } = await renderWithPage();
        jest.spyOn(app.services.externalApps, 'openAppLink').mockResolvedValue(false);

        await chooseFromMenu('Open in App');

        expect(screen.getByText('No app on this device can open that link.')).toBeTruthy();
    });
});

describe('an intent link', () => {
    async function tapIntentLink() {
        const { app, pageId } = await renderWithPage();
        const event = { type: 'externalNavigation', pageId, url: INTENT_URL, hasUserGesture: true } as const;
        await runAndSettle(() => app.engine.emitEvent(event));
        return { app, openUrl: jest.spyOn(app.services.externalApps, 'openUrl') };
    }

    it('opens its app after the prompt', async () => {
        const { app, openUrl } = await tapIntentLink();

        await pressControl('Open');

        expect(openUrl).toHaveBeenCalledWith(INTENT_URL);
        expect(selectCurrentUrl(app.getState())).toBe(PAGE_URL);
    });

    it('opens its web fallback when no app handles it', async () => {
        const { app, openUrl } = await tapIntentLink();
        openUrl.mockRejectedValue(new Error('No app handles url'));

        await pressControl('Open');

        expect(selectCurrentUrl(app.getState())).toBe(FALLBACK_URL);
    });

    it('offers its web fallback instead of the app', async () => {
        const { app, openUrl } = await tapIntentLink();

        await pressControl('Open Web Page');

        expect(selectCurrentUrl(app.getState())).toBe(FALLBACK_URL);
        expect(openUrl).not.toHaveBeenCalled();
    });
});
